export * from './accounts';
export * from './attempts';
export * from './catalogue';
export * from './columns';
export * from './doubts';
export * from './mocks';
export * from './progress';
export * from './sign-in';
