export { Notebook } from './Notebook';
export { PackKeeper } from './packs/PackKeeper';
export { PracticeRun } from './run/PracticeRun';
export { TestFlow } from './tests/TestFlow';
export { TopicPractice } from './TopicPractice';
