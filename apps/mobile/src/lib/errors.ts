import type { ErrorCode } from '@study/shared';
import { t } from 'i18next';

/** The server answered, and refused. Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** No answer came, so the request may or may not have been carried out. */
export class UnreachableError extends Error {
  constructor() {
    super('The server did not answer');
  }
}

/** What to tell the user about a failure. */
export function messageOf(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  return t(error instanceof UnreachableError ? 'common.unreachable' : 'common.failed');
}
