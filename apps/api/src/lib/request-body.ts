import { LIMITS } from '@study/shared';
import type { z } from 'zod';
import { ApiError, invalid } from '#lib/errors';

// PostgreSQL cannot store NUL or half a surrogate pair. JSON can carry them only as escapes.
const UNSTORABLE_ESCAPE = /\\u(0000|d[89a-f])/i;
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

function dropUnstorable(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(UNSTORABLE, '') : value;
}

function checkSize(bytes: number): void {
  if (bytes <= LIMITS.requestBodyBytes) return;
  throw new ApiError('TOO_LARGE', `A request may hold ${LIMITS.requestBodyBytes} bytes at most.`);
}

async function readText(request: Request): Promise<string> {
  checkSize(Number(request.headers.get('content-length')));
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  // Cancelling the stream would cut the connection before the refusal reached the caller.
  const body = request.body?.values({ preventCancel: true }) ?? [];
  for await (const chunk of body as AsyncIterable<Uint8Array>) {
    checkSize((bytes += chunk.length));
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text, UNSTORABLE_ESCAPE.test(text) ? dropUnstorable : undefined);
  } catch {
    throw new ApiError('BAD_REQUEST', 'The body is not readable JSON.');
  }
}

export async function readBody(request: Request, schema: z.ZodType): Promise<unknown> {
  // A form on another site can post plain text here, but not JSON.
  if (!request.headers.get('content-type')?.startsWith('application/json')) {
    throw new ApiError('BAD_REQUEST', 'Send the body as application/json.');
  }
  const parsed = schema.safeParse(parseJson(await readText(request)));
  if (!parsed.success) throw invalid(parsed.error);
  return parsed.data;
}
