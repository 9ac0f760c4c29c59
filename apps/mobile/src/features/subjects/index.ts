export { ChapterList } from './ChapterList';
export { CompletionBar } from './Completion';
export { MissingNode, NodeSummary } from './NodeSummary';
export { SearchResults } from './SearchResults';
export { SubjectCards } from './SubjectCards';
export { TopicCard } from './TopicCard';
export { TopicVideos } from './TopicVideos';
