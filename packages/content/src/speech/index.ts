export { default as LEXICON } from './lexicon.json';
export { sentencesOf, speakMarkup, unspeakableIn, type Sentence } from './markup';
