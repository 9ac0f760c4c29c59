import { randomUUID } from 'node:crypto';
import { sessions, users } from '@study/db';
import type { Profile, Role, SyncItem } from '@study/shared';
import { syncOutbox } from '@study/shared';
import type { Runtime } from '#lib/runtime';
import { issueToken } from '#lib/tokens';
import { addProfile, changeProfile } from '#services/profiles/profiles';
import { createClient } from '#test/client';

type Unstamped<Item> = Item extends SyncItem
  ? Omit<Item, 'id' | 'updatedAt'> & Partial<Pick<Item, 'id' | 'updatedAt'>>
  : never;

export function peopleFixtures(runtime: () => Runtime, url: string) {
  /** A signed-in user. Its token is made afresh for each call, so moving the clock keeps it in. */
  async function user(role: Role | null, subjectKeys: string[] = []) {
    const { db } = runtime();
    const [userId, sessionId, refreshToken] = [randomUUID(), randomUUID(), randomUUID()];
    const email = `${role ?? 'new'}-${userId.slice(0, 8)}@example.com`;
    const expiresAt = new Date('2200-01-01');
    await db.insert(users).values({ id: userId, email, emailVerified: true, role, subjectKeys });
    await db.insert(sessions).values({ id: sessionId, userId, token: refreshToken, expiresAt });
    const token = () => issueToken(runtime(), sessionId);
    return { ...createClient(url, token), userId, email, token, refreshToken };
  }

  /** Adds a profile (CBSE class 10 unless told), and gives a client whose calls are for it. */
  async function child(owner: Awaited<ReturnType<typeof user>>, changes: Partial<Profile> = {}) {
    const added = await addProfile(runtime(), owner.userId, {
      id: randomUUID(),
      name: 'Asha',
      avatar: 'tiger',
      board: 'CBSE',
      classLevel: '10',
      examDate: null,
      excludedSubjects: [],
    });
    const profile = await changeProfile(runtime(), added, changes);
    const client = createClient(url, owner.token, profile.id);

    /** Sends outbox items, stamping any that lack an id or a time. Returns the refusals. */
    async function sync(...items: Unstamped<SyncItem>[]) {
      const updatedAt = runtime().clock.now();
      const stamped = items.map((item) => ({ id: randomUUID(), updatedAt, ...item }));
      return (await client.call(syncOutbox, { body: { items: stamped } })).refused;
    }
    return { ...owner, ...client, profile, sync };
  }

  return {
    user,
    child,
    /** A student account with its one profile. */
    student: async (profile?: Partial<Profile>) => child(await user('student'), profile),
    /** A parent account with one child. `child(family)` adds another. */
    family: async (profile?: Partial<Profile>) => child(await user('parent'), profile),
    teacher: (subjectKeys?: string[]) => user('teacher', subjectKeys),
    editor: () => user('editor'),
  };
}

type People = ReturnType<typeof peopleFixtures>;
export type TestUser = Awaited<ReturnType<People['user']>>;
export type TestChild = Awaited<ReturnType<People['child']>>;
