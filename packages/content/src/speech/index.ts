export { sentencesOf, speakMarkup, unspeakableIn, type Sentence } from './markup';
