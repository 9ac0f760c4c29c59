export * from './markup';
export * from './drawing';
export * from './figures';
export * from './lessons';
export * from './speech';
