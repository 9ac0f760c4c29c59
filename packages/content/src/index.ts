export * from './drawing';
export * from './figures';
export * from './lessons';
export * from './library';
export * from './markup';
export * from './questions';
export * from './speech';
export * from './typeset';
