export { Exam } from './exam/Exam';
export { ChapterTestForm } from './list/ChapterTestForm';
export { MockShelf } from './list/MockShelf';
export { PaperCover } from './list/PaperCover';
export { mocksQuery, resultsQuery } from './queries';
export { AnswerPage } from './results/AnswerPage';
export { Results } from './results/Results';
