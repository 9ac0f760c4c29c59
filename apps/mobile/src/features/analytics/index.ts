export { AnswersToGo, Gauge } from './Gauge';
export { BLOCK_LOOKS, masteryTone, percentOf } from './looks';
export { Report } from './Report';
export { SiblingReport } from './SiblingReport';
