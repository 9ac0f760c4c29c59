export { DayFinished } from './DayFinished';
export { GaugeCard } from './GaugeCard';
export { NextUp } from './NextUp';
export { PracticeTiles } from './PracticeTiles';
export { RepairCard } from './RepairCard';
export { SpokenPrompt } from './SpokenPrompt';
export { TodayPlan } from './TodayPlan';
export { WeekStrip } from './WeekStrip';
