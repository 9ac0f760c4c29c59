import {
  accountSchema,
  getAccount,
  signOut,
  type Account,
  type Profile,
  type Tokens,
} from '@study/shared';
import { z } from 'zod';
import { create } from 'zustand';
import { call } from '@/lib/api';
import { readSavedTokens, saveTokens, tokenStore } from '@/lib/api/tokens';
import { dropQueryClients } from '@/lib/query';
import { deviceStorage, wipeProfile } from '@/lib/storage';

const SESSION_NAME = 'session';
const sessionSchema = z.object({
  account: accountSchema.nullable(),
  profileId: z.uuid().nullable(),
});
type Session = z.infer<typeof sessionSchema>;

const SIGNED_OUT: Session = { account: null, profileId: null };

/** Who is signed in, and which child is studying. */
export const useSession = create<Session>(() => SIGNED_OUT);

export function activeProfileOf({ account, profileId }: Session): Profile | undefined {
  return account?.profiles.find(({ id }) => id === profileId);
}

/** The child who is studying. For the student's screens, which exist only while there is one. */
export function useProfile(): Profile {
  const profile = useSession(activeProfileOf);
  if (!profile) throw new Error('useProfile was called with no active profile');
  return profile;
}

async function update(session: Session): Promise<void> {
  useSession.setState(session);
  await deviceStorage.write(SESSION_NAME, session);
}

/** Takes the server's word on the account, and wipes the profiles that it no longer has. */
export async function setAccount(account: Account): Promise<void> {
  const before = useSession.getState();
  const ids = account.profiles.map(({ id }) => id);
  const active = account.role === 'student' ? ids[0] : ids.find((id) => id === before.profileId);
  await update({ account, profileId: active ?? null });
  const gone = before.account?.profiles.filter(({ id }) => !ids.includes(id)) ?? [];
  await Promise.all(gone.map(({ id }) => wipeProfile(id)));
}

/** Takes a profile that the server has just created or changed. */
export async function setProfile(profile: Profile): Promise<void> {
  const { account } = useSession.getState();
  if (!account) return;
  const profiles = account.profiles.some(({ id }) => id === profile.id)
    ? account.profiles.map((other) => (other.id === profile.id ? profile : other))
    : [...account.profiles, profile];
  await setAccount({ ...account, profiles });
}

/** `null` leads to the profile picker. */
export function selectProfile(profileId: string | null): Promise<void> {
  return update({ ...useSession.getState(), profileId });
}

export async function startSession({
  account,
  ...tokens
}: Tokens & { account: Account }): Promise<void> {
  await saveTokens(tokens);
  await setAccount(account);
}

/** Opens as the app was left, with no request, so that it starts offline too. */
export async function restoreSession(): Promise<void> {
  const [tokens, session] = await Promise.all([
    readSavedTokens(),
    deviceStorage.read(SESSION_NAME, sessionSchema),
  ]);
  if (!tokens || !session?.account) return;
  tokenStore.setState(tokens, true);
  useSession.setState(session);
}

/** Picks up what changed elsewhere, such as a new role or a profile added on another phone. */
export async function refreshAccount(): Promise<void> {
  const before = useSession.getState().account;
  if (!before) return;
  const account = await call(getAccount);
  const isUntouched = useSession.getState().account === before;
  if (isUntouched && JSON.stringify(account) !== JSON.stringify(before)) await setAccount(account);
}

/** Signs out and wipes the phone's copies, unsent answers included. It works offline too. */
export async function endSession(): Promise<void> {
  const tokens = tokenStore.getState();
  const profiles = useSession.getState().account?.profiles ?? [];
  if (tokens) call(signOut, { body: { refreshToken: tokens.refreshToken } }).catch(() => undefined);
  await saveTokens(null);
  await Promise.all(profiles.map(({ id }) => wipeProfile(id)));
}

// A session that the server refuses wipes nothing, so unsent answers wait for the next sign-in.
tokenStore.subscribe((tokens) => {
  if (tokens) return;
  void update(SIGNED_OUT);
  dropQueryClients();
});
