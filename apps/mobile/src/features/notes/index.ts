export { TopicNotes } from './TopicNotes';
