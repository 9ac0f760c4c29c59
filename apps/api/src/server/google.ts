import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { ApiError } from '#lib/errors';
import type { Runtime } from '#lib/runtime';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** Checks an ID token's signature, issuer, audience, expiry and address. The keys are cached. */
export function googleTokenCheck(
  { clock, logger }: Runtime,
  clientIds: string[],
  keys: JWTVerifyGetKey = createRemoteJWKSet(new URL(GOOGLE_KEYS_URL)),
): (token: string) => Promise<boolean> {
  const findKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await keys(header, token);
    } catch (err) {
      if (err instanceof errors.JWKSNoMatchingKey) throw err;
      if (err instanceof errors.JWKSMultipleMatchingKeys) throw err;
      logger.error({ err }, "Google's keys could not be fetched");
      throw new ApiError('UNAVAILABLE', 'Google cannot be reached. Try again, or use a code.');
    }
  };

  return async (token) => {
    try {
      const { payload } = await jwtVerify(token, findKey, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: clientIds,
        requiredClaims: ['exp', 'sub', 'email'],
        currentDate: new Date(clock.now()),
      });
      return payload.email_verified === true;
    } catch (error) {
      if (error instanceof errors.JOSEError) return false;
      throw error;
    }
  };
}
