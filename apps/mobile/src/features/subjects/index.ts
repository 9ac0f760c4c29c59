export { ChapterList } from './ChapterList';
export { MissingNode, NodeSummary } from './NodeSummary';
export { SearchResults } from './SearchResults';
export { SubjectCards } from './SubjectCards';
export { TopicCard } from './TopicCard';
