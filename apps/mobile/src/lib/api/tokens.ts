import { refreshSession, type Tokens } from '@study/shared';
import { create } from 'zustand';
import { parseStored } from '../storage/store';
import { keychain } from './keychain';

/** Null when signed out, which the session store follows back to Welcome. */
export const tokenStore = create<Tokens | null>(() => null);

export async function readSavedTokens(): Promise<Tokens | null> {
  return parseStored(await keychain.read(), refreshSession.response) ?? null;
}

export async function saveTokens(tokens: Tokens | null): Promise<void> {
  tokenStore.setState(tokens, true);
  await (tokens ? keychain.write(JSON.stringify(tokens)) : keychain.clear());
}
