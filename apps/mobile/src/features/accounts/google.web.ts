import { maybeCompleteAuthSession } from 'expo-web-browser';
import { newId } from '@/lib/ids';
import { serverUrl } from '@/lib/server-url';
import type { GoogleClient } from './google';

const GOOGLE = { authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth' };

// Google sends its pop-up back to the app, which hands the result to the window that opened it.
maybeCompleteAuthSession();

/** The pop-up needs the browser's cryptography, which plain http on a home network lacks. */
export function canUseGoogle(): boolean {
  return isSecureContext;
}

export async function askGoogle({ webClientId }: GoogleClient): Promise<string | null> {
  const { AuthRequest, Prompt, ResponseType } = await import('expo-auth-session');
  const result = await new AuthRequest({
    clientId: webClientId,
    redirectUri: serverUrl('/app/welcome'),
    responseType: ResponseType.IdToken,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    usePKCE: false,
    extraParams: { nonce: newId() },
  }).promptAsync(GOOGLE);
  if (result.type === 'error') throw result.error ?? new Error('Google refused the sign-in');
  return result.type === 'success' ? (result.params.id_token ?? null) : null;
}
