import type { getSignInOptions, ResponseOf } from '@study/shared';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';

export type GoogleClient = NonNullable<ResponseOf<typeof getSignInOptions>['google']>;

/** Expo Go lacks Google's native module, and iOS needs a client id of its own. */
export function canUseGoogle({ iosClientId }: GoogleClient): boolean {
  if (Constants.executionEnvironment === ExecutionEnvironment.StoreClient) return false;
  return Platform.OS !== 'ios' || iosClientId !== null;
}

/** The ID token of the account that the user picks, or null if they back out. */
export async function askGoogle({
  webClientId,
  iosClientId,
}: GoogleClient): Promise<string | null> {
  const { GoogleSignin } = await import('@react-native-google-signin/google-signin');
  GoogleSignin.configure({ webClientId, iosClientId: iosClientId ?? undefined });
  await GoogleSignin.hasPlayServices();
  // A family shares a phone, so Google must ask which account each time.
  await GoogleSignin.signOut();
  return (await GoogleSignin.signIn()).data?.idToken ?? null;
}
