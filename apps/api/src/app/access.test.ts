import * as shared from '@study/shared';
import { expect, test } from 'vitest';
import { ACCOUNT_CASES } from '#test/access/accounts';
import { MOCK_CASES } from '#test/access/mocks';
import { STUDY_CASES } from '#test/access/study';
import type { Client } from '#test/client';
import { LOCAL_GOOGLE } from '#test/google';
import { testServer } from '#test/server';
import { routeFiles } from '#test/source-routes';

const CASES = [...ACCOUNT_CASES, ...STUDY_CASES, ...MOCK_CASES];

const WRONG_ROLES: Record<shared.Access, (shared.Role | null)[]> = {
  public: [],
  account: [],
  family: [null, 'teacher', 'editor'],
  profile: [null, 'teacher', 'editor'],
  teacher: [null, 'student', 'parent', 'editor'],
  editor: [null, 'student', 'parent', 'teacher'],
};

const server = await testServer(LOCAL_GOOGLE);
const { make, signedOut } = server;

const nameOf = ({ method, path }: shared.Endpoint) => `${method} ${path}`;
const covered = CASES.map(({ endpoint }) => nameOf(endpoint)).sort();

test('every declared endpoint has a case in test/access', () => {
  const declared = Object.values<unknown>(shared).filter(
    (value): value is shared.Endpoint => value instanceof Object && 'access' in value,
  );
  expect(covered).toEqual(declared.map(nameOf).sort());
});

test('every route on disk has a case in test/access', async () => {
  const served = await Promise.all(
    routeFiles().map(async ({ path, load }) =>
      Object.keys(await load()).map((method) => `${method} ${path}`),
    ),
  );
  expect(covered).toEqual(served.flat().sort());
});

test.each(CASES.map((each) => [nameOf(each.endpoint), each] as const))(
  '%s serves its owner and nobody else',
  async (_name, { endpoint, arrange }) => {
    const { owner, input, send } = await arrange(server);
    const statusAs = async (caller: Client, profileId = owner.profile?.id) =>
      (await (send?.(caller) ?? caller.send(endpoint, { ...input, profileId }))).status;

    if (endpoint.access !== 'public') expect(await statusAs(signedOut), 'signed out').toBe(401);
    for (const role of WRONG_ROLES[endpoint.access]) {
      expect(await statusAs(await make.user(role)), `as ${role}`).toBe(403);
    }
    if (owner.profile && endpoint.access !== 'account') {
      const stranger = await make.family();
      expect(await statusAs(stranger), 'as another family').toBe(404);
      if (endpoint.path.includes(':attemptId')) {
        expect(await statusAs(stranger, stranger.profile.id), 'under its own profile').toBe(404);
      }
    }
    // Last, since the call may use up what was arranged.
    expect(await statusAs(owner), 'as the owner').toBe(200);
  },
);
