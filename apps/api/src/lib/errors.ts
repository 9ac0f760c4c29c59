import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '@study/shared';
import type { Logger } from 'pino';
import type { z } from 'zod';

/** A refusal. Its message is shown to the user. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }

  get body(): ErrorBody {
    return { error: { code: this.code, message: this.message } };
  }
}

/** The same answer for a record that does not exist and for one that is somebody else's. */
export function notFound(what: string): ApiError {
  return new ApiError('NOT_FOUND', `That ${what} was not found.`);
}

export function invalid({ issues }: z.ZodError): ApiError {
  const causes = issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length ? `${path.join('.')}: ${message}` : message));
  return new ApiError('INVALID', causes.join('; '));
}

/** Drizzle wraps the driver's error, in a message that holds the statement's values. */
function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

function codeOf(error: unknown): string {
  const cause = rootCause(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : '';
}

/** The refusal that an error stands for, if the request was at fault and not the server. */
export function refusalOf(error: unknown): ApiError | undefined {
  // By name, since Next's bundle has its own copy of the class.
  if (error instanceof Error && error.name === 'ApiError') return error as ApiError;

  // PostgreSQL's error classes: 22 is a value out of range, and 23 a broken constraint.
  const code = codeOf(error);
  if (code.startsWith('22')) return new ApiError('INVALID', 'A value is out of range.');
  if (code.startsWith('23')) {
    return new ApiError('CONFLICT', 'That clashes with another record, or names a deleted one.');
  }
  return undefined;
}

const OUTAGE_CODES = /^(08|53|57P|ECONNREFUSED|ECONNRESET|ENOSPC)/;

/** What to tell the caller about any error. A fault of the server's is logged. */
export function explain(error: unknown, logger: Logger): ApiError {
  const refusal = refusalOf(error);
  if (refusal) return refusal;
  logger.error({ err: rootCause(error) }, 'A request failed');
  return OUTAGE_CODES.test(codeOf(error))
    ? new ApiError('UNAVAILABLE', 'The server cannot reach its storage. Try again shortly.')
    : new ApiError('INTERNAL', 'Something went wrong on the server. Try again.');
}
