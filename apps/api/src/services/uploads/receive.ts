import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { ReadableStream } from 'node:stream/web';
import { PHOTO_LIMITS, uploadFieldsSchema, type UploadFields } from '@study/shared';
import busboy from 'busboy';
import { ApiError, invalid } from '#lib/errors';

/** Room for the fields and the boundaries around the file. */
const ENVELOPE_BYTES = 16 * 1024;

const tooLarge = (): ApiError =>
  new ApiError('TOO_LARGE', `A photo may be ${PHOTO_LIMITS.bytes / 1024 / 1024} MB at most.`);

/** Stops reading at the limit, whatever length the request claimed. */
async function* limited(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
  let bytes = 0;
  for await (const chunk of chunks) {
    if ((bytes += chunk.length) > PHOTO_LIMITS.bytes + ENVELOPE_BYTES) throw tooLarge();
    yield chunk;
  }
}

export async function receiveUpload(request: Request): Promise<UploadFields & { file: Buffer }> {
  const claimedBytes = Number(request.headers.get('content-length'));
  if (claimedBytes > PHOTO_LIMITS.bytes + ENVELOPE_BYTES) throw tooLarge();

  const fields = new Map<string, string>();
  let reading: Promise<Buffer | undefined> | undefined;
  try {
    const form = busboy({
      headers: Object.fromEntries(request.headers),
      limits: { files: 1, fields: 8, fieldSize: 100 },
    });
    form.on('field', (name, value) => fields.set(name, value));
    // A broken file also breaks the form, which reports it.
    form.on('file', (_name, stream) => {
      reading = buffer(stream).catch(() => undefined);
    });
    await pipeline(Readable.fromWeb(request.body as ReadableStream), limited, form);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('BAD_REQUEST', 'Send the photo as whole multipart/form-data.');
  }

  const parsed = uploadFieldsSchema.safeParse(Object.fromEntries(fields));
  if (!parsed.success) throw invalid(parsed.error);
  const file = await reading;
  if (!file) throw new ApiError('INVALID', 'The form holds no photo.');
  return { ...parsed.data, file };
}
