import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** JSON values under one prefix of AsyncStorage. */
export interface Store {
  /** Undefined when nothing is stored, or what is stored no longer fits the schema. */
  read<T>(name: string, schema: z.ZodType<T>): Promise<T | undefined>;
  write(name: string, value: unknown): Promise<void>;
  remove(...names: string[]): Promise<void>;
  names(startingWith?: string): Promise<string[]>;
}

export function parseStored<T>(json: string | null, schema: z.ZodType<T>): T | undefined {
  try {
    return json === null ? undefined : schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

export function createStore(
  prefix: string,
  save: (key: string, json: string) => Promise<void>,
): Store {
  return {
    read: async (name, schema) => parseStored(await AsyncStorage.getItem(prefix + name), schema),
    write: (name, value) => save(prefix + name, JSON.stringify(value)),
    remove: (...names) => removeKeys(names.map((name) => prefix + name)),
    names: async (startingWith = '') =>
      (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(prefix + startingWith))
        .map((key) => key.slice(prefix.length)),
  };
}

export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
