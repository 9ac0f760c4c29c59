import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { deleteAccount, deleteProfile, HOUR_MS, PHOTO_LIMITS, photoSchema } from '@study/shared';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { photosFolder } from '#services/uploads/files';
import { testServer } from '#test/server';

const server = await testServer();
const { make, clock, signedOut } = server;

const page = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'ivory' } });
const urlOf = async (reply: Response) => photoSchema.parse(await reply.json()).url!;
const metadataAt = async (url: string) =>
  sharp(await (await signedOut.fetch(url)).arrayBuffer()).metadata();

test('a photo is turned upright, shrunk and stripped of where it was taken', async () => {
  const file = await page(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '19/1 4/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(file).metadata()).exif).toBeDefined();

  const stored = await metadataAt(await urlOf(await make.photo(await make.student(), { file })));
  expect(stored).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(stored.exif).toBeUndefined();
});

test('a retry keeps the first photo, and another family cannot take its id', async () => {
  const [child, id] = [await make.student(), randomUUID()];
  await make.photo(child, { id });
  const retry = await make.photo(child, { id, file: await page(50, 50).png().toBuffer() });

  expect((await metadataAt(await urlOf(retry))).width).toBe(300);
  expect((await make.photo(await make.student(), { id })).status).toBe(409);
});

test('only an unexpired, unaltered link shows a photo, and no shared cache keeps it', async () => {
  const url = await urlOf(await make.photo(await make.student()));
  expect((await signedOut.fetch(url)).headers.get('cache-control')).toMatch(/^private/);
  expect((await signedOut.fetch(url.split('?')[0]!)).status).toBe(404);
  expect((await signedOut.fetch(url.replace('expires=', 'expires=9'))).status).toBe(404);
  await clock.advance(2 * HOUR_MS);
  expect((await signedOut.fetch(url)).status).toBe(404);
});

test('a photo cannot be put in another family’s profile', async () => {
  const [child, other] = [await make.student(), await make.student()];
  expect((await make.photo({ ...child, profile: other.profile })).status).toBe(404);
});

test.each([
  ['text', Buffer.from('my answer'), 422],
  ['a drawing', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 422],
  ['an empty file', Buffer.alloc(0), 422],
  ['a file past the limit', Buffer.alloc(PHOTO_LIMITS.bytes + 100_000), 413],
])('%s is refused', async (_, file, status) => {
  expect((await make.photo(await make.student(), { file })).status).toBe(status);
});

test('a body that is not a whole form is refused', async () => {
  const child = await make.student();
  const cutShort = '--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc';
  for (const type of ['application/json', 'multipart/form-data; boundary=x']) {
    const request = { method: 'POST', headers: { 'content-type': type }, body: cutShort };
    expect((await child.fetch('/uploads', request)).status).toBe(400);
  }
});

test('photos go with their profile, and with their account', async () => {
  const first = await make.family();
  const second = await make.child(first);
  await Promise.all([make.photo(first), make.photo(second)]);
  const onDisk = () =>
    [first, second].map(({ profile }) =>
      existsSync(join(photosFolder(server.runtime), profile.id)),
    );

  await first.call(deleteProfile);
  expect(onDisk()).toEqual([false, true]);
  await second.call(deleteAccount);
  expect(onDisk()).toEqual([false, false]);
});
