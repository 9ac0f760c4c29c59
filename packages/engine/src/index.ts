export * from './marking/mark';
export * from './mastery/bands';
export * from './mastery/record-answer';
export * from './progress/watching';
export * from './random';
export * from './syllabus/completion';
export * from './syllabus/outline';
export * from './syllabus/studied';
