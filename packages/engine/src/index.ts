export * from './progress/watching';
export * from './syllabus/completion';
export * from './syllabus/outline';
export * from './syllabus/studied';
