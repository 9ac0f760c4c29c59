import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { parseStored, removeKeys } from './store';

// Android's AsyncStorage holds 6 MB in all and cannot read back a value of about 2 MB. A browser
// holds about 5 MB. Caches leave the rest to what must never be lost.
export const CACHE_BUDGET = 3_000_000;
const LARGEST_CACHED = 1_000_000;

const LEDGER_KEY = 'cache-ledger';
/** Every cached value of every profile, the least recently saved first. */
const ledgerSchema = z.array(z.object({ key: z.string(), length: z.int() }));
type Ledger = z.infer<typeof ledgerSchema>;

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes take turns, so that none works from a ledger that another is rewriting. */
function withLedger(change: (ledger: Ledger) => Promise<void>): Promise<void> {
  const turn = lastChange.then(async () =>
    change(parseStored(await AsyncStorage.getItem(LEDGER_KEY), ledgerSchema) ?? []),
  );
  lastChange = turn.catch(() => undefined);
  return turn;
}

async function shrink(ledger: Ledger, kept: Ledger): Promise<void> {
  const keptKeys = new Set(kept.map(({ key }) => key));
  await removeKeys(ledger.map(({ key }) => key).filter((key) => !keptKeys.has(key)));
  await AsyncStorage.setItem(LEDGER_KEY, JSON.stringify(kept));
}

function newestWithinBudget(ledger: Ledger): Ledger {
  let total = ledger.reduce((sum, { length }) => sum + length, 0);
  return ledger.filter(({ length }) => {
    const fits = total <= CACHE_BUDGET;
    total -= length;
    return fits;
  });
}

export function evictCached(chosen: (key: string) => boolean): Promise<void> {
  return withLedger((ledger) =>
    shrink(
      ledger,
      ledger.filter(({ key }) => !chosen(key)),
    ),
  );
}

/** Never rejects: the server still has whatever a full phone could not keep. */
export function saveCached(key: string, json: string): Promise<void> {
  return withLedger(async (ledger) => {
    const others = ledger.filter((entry) => entry.key !== key);
    if (json.length > LARGEST_CACHED) return shrink(ledger, others);
    await shrink(ledger, newestWithinBudget([...others, { key, length: json.length }]));
    await AsyncStorage.setItem(key, json);
  }).catch(() => undefined);
}

/** On a full phone the caches make way. Rejects only when that is not enough. */
export async function saveForGood(key: string, json: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, json);
  } catch {
    await evictCached(() => true);
    await AsyncStorage.setItem(key, json);
  }
}
