export { ExamDateField } from './ExamDateField';
export { ExamSummary } from './ExamSummary';
export { PlanCalendar } from './PlanCalendar';
export { PlanHeadline } from './PlanHeadline';
