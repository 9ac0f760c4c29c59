export { ApiError, messageOf, UnreachableError } from '../errors';
export { call } from './call';
