import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { DatabaseInUseError, openDatabase } from './open';
import { subscriptions, users } from './schema';

const root = fs.mkdtempSync(join(tmpdir(), 'study-db-'));
const folder = join(root, 'data', 'records');
afterAll(() => fs.rmSync(root, { recursive: true }));

test('a folder has one user at a time, syncs each commit to disk and keeps it', async () => {
  const first = await openDatabase({ folder });
  await expect(openDatabase({ folder })).rejects.toThrow(DatabaseInUseError);

  const fsync = vi.spyOn(fs, 'fsyncSync');
  const [user] = await first.db.insert(users).values({ email: 'asha@example.com' }).returning();
  expect(fsync).toHaveBeenCalled();

  const expiresAt = Date.parse('2027-02-05T18:29:59.123Z');
  const subscription = { userId: user.id, productId: 'monthly', status: 'active', expiresAt };
  await first.db.insert(subscriptions).values(subscription);
  await first.close();

  const second = await openDatabase({ folder });
  await second.executeSql(`set time zone 'Asia/Kolkata'`);
  expect(await second.db.select().from(subscriptions)).toEqual([subscription]);
  await second.close();
}, 120_000);
