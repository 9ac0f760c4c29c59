import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

const CLIENT_ID = 'web-client.apps.example.com';
const { publicKey, privateKey } = await generateKeyPair('RS256');

/** Stand-in options under which the server trusts `googleToken`. */
export const LOCAL_GOOGLE = {
  env: { GOOGLE_WEB_CLIENT_ID: CLIENT_ID },
  googleKeys: createLocalJWKSet({ keys: [{ ...(await exportJWK(publicKey)), kid: 'local' }] }),
};

export function googleToken(email: string, changes: JWTPayload = {}, key = privateKey) {
  const now = Math.floor(Date.now() / 1000);
  return new SignJWT({
    iss: 'https://accounts.google.com',
    aud: CLIENT_ID,
    sub: `id-of-${email}`,
    email,
    email_verified: true,
    iat: now,
    exp: now + 3600,
    ...changes,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'local' })
    .sign(key);
}
