export { checkLesson } from './check';
export { paintPoster } from './cover';
export { filmLesson, type Shot } from './film';
export { FRAME } from './frame';
export {
  estimateDuration,
  estimateSchedule,
  scheduleLesson,
  speechOf,
  timelineOf,
  type Schedule,
} from './schedule';
export { lessonScriptSchema, narrationOf, type LessonScript } from './script';
