import { randomUUID } from 'node:crypto';
import * as api from '@study/shared';
import { accessCase, asChild } from '#test/access/case';
import { googleToken } from '#test/google';
import { TEST_CODE, type StandIn } from '#test/stand-in';

const email = 'asha@example.com';

const withRefreshToken = async ({ make, signedOut }: StandIn) => ({
  owner: signedOut,
  input: { body: { refreshToken: (await make.user('parent')).refreshToken } },
});

export const ACCOUNT_CASES = [
  accessCase(api.getSignInOptions, async ({ signedOut }) => ({ owner: signedOut })),
  accessCase(api.requestSignInCode, async ({ signedOut }) => ({
    owner: signedOut,
    input: { body: { email } },
  })),
  accessCase(api.verifySignInCode, async ({ signedOut }) => {
    await signedOut.call(api.requestSignInCode, { body: { email } });
    return { owner: signedOut, input: { body: { email, code: TEST_CODE } } };
  }),
  accessCase(api.signInWithGoogle, async ({ signedOut }) => ({
    owner: signedOut,
    input: { body: { idToken: await googleToken(email) } },
  })),
  accessCase(api.refreshSession, withRefreshToken),
  accessCase(api.signOut, withRefreshToken),
  accessCase(api.getAccount, asChild),
  accessCase(api.deleteAccount, asChild),
  accessCase(api.chooseRole, async ({ make }) => ({
    owner: await make.user(null),
    input: { body: { role: 'parent' as const } },
  })),
  accessCase(api.createProfile, async ({ make }) => {
    const { profile } = await make.student();
    return { owner: await make.user('parent'), input: { body: { ...profile, id: randomUUID() } } };
  }),
  accessCase(api.updateProfile, async ({ make }) => ({
    owner: await make.family(),
    input: { body: { name: 'Kabir' } },
  })),
  accessCase(api.deleteProfile, asChild),
];
