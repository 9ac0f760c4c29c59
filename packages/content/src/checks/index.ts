export { checkLibrary } from './check-library';
export { questionSheet } from './question-sheet';
export { countProvisionalChapters, libraryReport, type LibraryReport } from './report';
