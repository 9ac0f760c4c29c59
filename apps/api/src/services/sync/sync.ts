import type { Profile, ResponseOf, SyncItem, syncOutbox } from '@study/shared';
import { syncItemSchema } from '@study/shared';
import { invalid, refusalOf, type ApiError } from '#lib/errors';
import type { Runtime } from '#lib/runtime';
import { lockProfile } from '#services/profiles/lock';
import { SYNC_HANDLERS } from '#services/sync/handlers';
import type { SyncContext, SyncHandler } from '#services/sync/types';

type Refused = ResponseOf<typeof syncOutbox>['refused'];

function refusal({ id }: { id: string }, { code, message }: ApiError): Refused[number] {
  return { id, code, message };
}

/** Stores items in one transaction. */
async function store(runtime: Runtime, profile: Profile, items: SyncItem[]): Promise<Refused> {
  const refused: Refused = [];
  const followUps: (() => Promise<void>)[] = [];

  await runtime.db.transaction(async (tx) => {
    await lockProfile(tx, profile.id);
    const context: SyncContext = {
      runtime,
      tx,
      profile,
      now: runtime.clock.now(),
      refuse: (item, reason) => refused.push(refusal(item, reason)),
      afterCommit: (work) => followUps.push(work),
    };
    for (const kind of new Set(items.map((item) => item.kind))) {
      const handler = SYNC_HANDLERS[kind] as SyncHandler<typeof kind>;
      await handler(
        context,
        items.filter((item) => item.kind === kind),
      );
    }
  });

  for (const work of followUps) {
    await work().catch((err: unknown) => runtime.logger.error({ err }, 'Work after a sync failed'));
  }
  return refused;
}

/** Finds the items that spoiled a batch. If the fault is the server's, the phone must send again. */
async function storeSingly(
  runtime: Runtime,
  profile: Profile,
  items: SyncItem[],
): Promise<Refused> {
  const refused: Refused = [];
  const faults: unknown[] = [];
  for (const item of items) {
    try {
      refused.push(...(await store(runtime, profile, [item])));
    } catch (error) {
      const reason = refusalOf(error);
      if (reason && reason.status < 500) refused.push(refusal(item, reason));
      else faults.push(error);
    }
  }
  if (faults.length > 0) throw faults[0];
  return refused;
}

export async function syncItems(
  runtime: Runtime,
  profile: Profile,
  sent: { id: string }[],
): Promise<Refused> {
  const now = runtime.clock.now();
  const unreadable: Refused = [];
  const byId = new Map<string, SyncItem>();
  for (const item of sent) {
    const { data, error } = syncItemSchema.safeParse(item);
    if (data) byId.set(data.id, { ...data, updatedAt: Math.min(data.updatedAt, now) });
    else unreadable.push(refusal(item, invalid(error)));
  }
  if (byId.size === 0) return unreadable;

  const items = [...byId.values()].sort((a, b) => a.updatedAt - b.updatedAt);
  const refused = await store(runtime, profile, items).catch(() =>
    storeSingly(runtime, profile, items),
  );
  return [...unreadable, ...refused];
}
