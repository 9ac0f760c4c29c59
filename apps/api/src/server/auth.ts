import { linkedAccounts, sessions, signInCodes, users } from '@study/db';
import { SECOND_MS, SIGN_IN_CODE_LENGTH } from '@study/shared';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { isAPIError } from 'better-auth/api';
import { betterAuth } from 'better-auth/minimal';
import { emailOTP } from 'better-auth/plugins/email-otp';
import type { JWTVerifyGetKey } from 'jose';
import { ApiError } from '#lib/errors';
import type { Runtime } from '#lib/runtime';
import { sign } from '#lib/tokens';
import { googleTokenCheck } from '#server/google';
import { CODE_LIFETIME_MS, CODE_TRIES } from '#services/accounts/sign-in';

/** better-auth, as the API uses it. A sign-in gives the new session's refresh token. */
export interface Auth {
  createCode: (email: string) => Promise<string>;
  signInWithCode: (email: string, code: string) => Promise<string>;
  signInWithGoogle: (idToken: string) => Promise<string>;
}

/** What the tests' stand-in replaces. No setting reaches these. */
export interface AuthOverrides {
  generateCode?: () => string;
  googleKeys?: JWTVerifyGetKey;
}

const CODE_REFUSALS: Record<string, string> = {
  OTP_EXPIRED: 'That code has expired. Ask for a new one.',
  TOO_MANY_ATTEMPTS: 'That code was tried too many times. Ask for a new one.',
};

export function createAuth(runtime: Runtime, overrides: AuthOverrides): Auth {
  const { config, db, secret, logger } = runtime;
  const googleIds = [config.GOOGLE_WEB_CLIENT_ID, config.GOOGLE_IOS_CLIENT_ID].flatMap(
    (id) => id ?? [],
  );
  const isGoogleToken = googleTokenCheck(runtime, googleIds, overrides.googleKeys);
  const dropIdToken = { before: () => Promise.resolve({ data: { idToken: null } }) };

  const { api } = betterAuth({
    secret,
    // Its own routes are not served, so it makes no links.
    baseURL: 'http://localhost',
    telemetry: { enabled: false },
    logger: { log: (_level, message) => logger.debug(message) },
    advanced: { database: { generateId: 'uuid' } },
    database: drizzleAdapter(db, {
      provider: 'pg',
      schema: {
        user: users,
        session: sessions,
        account: linkedAccounts,
        verification: signInCodes,
      },
    }),
    databaseHooks: { account: { create: dropIdToken, update: dropIdToken } },
    socialProviders: {
      google: {
        enabled: googleIds.length > 0,
        clientId: googleIds,
        verifyIdToken: isGoogleToken,
        // The address is all that is kept of a Google profile.
        mapProfileToUser: () => ({ name: '', image: undefined }),
      },
    },
    plugins: [
      emailOTP({
        otpLength: SIGN_IN_CODE_LENGTH,
        expiresIn: CODE_LIFETIME_MS / SECOND_MS,
        allowedAttempts: CODE_TRIES,
        // Keyed, since a plain hash of six digits is undone in a moment.
        storeOTP: { hash: (code) => Promise.resolve(sign(secret, 'sign-in code', code)) },
        generateOTP: () => overrides.generateCode?.(),
        // We send codes ourselves, because better-auth reports success when a send fails.
        sendVerificationOTP: () => Promise.resolve(),
      }),
    ],
  });

  return {
    createCode: (email) => api.createVerificationOTP({ body: { email, type: 'sign-in' } }),

    async signInWithCode(email, otp) {
      try {
        return (await api.signInEmailOTP({ body: { email, otp } })).token;
      } catch (error) {
        if (!isAPIError(error) || error.statusCode >= 500) throw error;
        const message = CODE_REFUSALS[error.body?.code ?? ''] ?? 'That code is not right.';
        throw new ApiError('INVALID', message);
      }
    },

    async signInWithGoogle(token) {
      const refusal = new ApiError('INVALID', 'Google did not confirm that sign-in. Try again.');
      // better-auth checks too, but would take Google's being out of reach for a bad token.
      if (!(await isGoogleToken(token))) throw refusal;
      try {
        const result = await api.signInSocial({ body: { provider: 'google', idToken: { token } } });
        if ('token' in result && result.token) return result.token;
      } catch (error) {
        if (!isAPIError(error) || error.statusCode >= 500) throw error;
      }
      throw refusal;
    },
  };
}
