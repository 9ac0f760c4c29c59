export * from './chapter-test';
export {
  isEitherOr,
  mapPassages,
  marksOf,
  passagesOf,
  placeQuestions,
  questionIdsOf,
  totalMarks,
  type ItemList,
  type PlacedQuestion,
} from './layout';
export * from './scoring';
export * from './sitting';
export * from './timing';
