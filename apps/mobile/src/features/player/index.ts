export { LessonPlayer } from './LessonPlayer';
