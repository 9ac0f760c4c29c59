export { AnswerReview } from './AnswerReview';
export { Explanation } from './Explanation';
export { QuestionStem, QuestionView } from './QuestionView';
export { ReportMistake } from './ReportMistake';
export { useVoice } from './use-voice';
