export { Notebook } from './Notebook';
export { PackKeeper } from './packs/PackKeeper';
export { imagesIn } from './rich-words';
export { PracticeRun } from './run/PracticeRun';
export { TestFlow } from './tests/TestFlow';
export { TopicPractice } from './TopicPractice';
