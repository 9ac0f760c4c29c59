export { estimateDuration, scheduleLesson, speechOf, timelineOf, type Schedule } from './schedule';
export { lessonScriptSchema, narrationOf, type LessonScript } from './script';
