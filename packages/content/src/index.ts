export * from './markup';
export * from './drawing';
export * from './figures';
