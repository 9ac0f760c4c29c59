import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session';

/** A browser has no keychain. Its storage is private to our origin, which runs no other's script. */
export const keychain = {
  read: (): Promise<string | null> => AsyncStorage.getItem(KEY),
  write: (secret: string): Promise<void> => AsyncStorage.setItem(KEY, secret),
  clear: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
