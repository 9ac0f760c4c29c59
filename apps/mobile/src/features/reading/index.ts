export { ReadingClock } from './ReadingClock';
export { useReadingTimer } from './use-reading-timer';
