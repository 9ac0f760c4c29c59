import { secondsOn } from '@study/engine';
import { EMPTY_PROGRESS, HOUR_MS, MINUTE_MS } from '@study/shared';
import { outboxOf } from '@/features/sync';
import { noteServerTime, serverNow } from '@/lib/clock';
import { useSession } from '@/stores/session';
import { anAccount, aProfile } from '@/test/fixtures';
import {
  countReading,
  restoreReading,
  startReading,
  stopReading,
  useSittings,
} from './reading-timer';

async function readingFrom(time: string) {
  const profile = aProfile();
  const { id } = profile;
  useSession.setState({ account: anAccount({ profiles: [profile] }), profileId: id });
  const { store, loaded } = outboxOf(id);
  await loaded;
  store.setState({ confirmed: EMPTY_PROGRESS, progress: EMPTY_PROGRESS });
  noteServerTime(Date.parse(`${time}+05:30`), 0);
  await startReading(profile);

  const minutesOn = (day: string) =>
    Math.round(secondsOn(day, store.getState().progress!).read / 60);
  return { id, minutesOn, isRunning: () => !!useSittings.getState()[id] };
}

const pass = (ms: number) => noteServerTime(serverNow() + ms, 0);
const closeApp = () => useSittings.setState({}, true);

test('the timer runs on through a restart, and counts each minute once', async () => {
  const { id, minutesOn, isRunning } = await readingFrom('2027-01-06T17:00:00');
  pass(5 * MINUTE_MS);
  await countReading(id);
  closeApp();
  pass(7 * MINUTE_MS);
  await restoreReading(id);
  expect([minutesOn('2027-01-06'), isRunning()]).toEqual([12, true]);

  await stopReading(id);
  pass(9 * MINUTE_MS);
  await restoreReading(id);
  expect([minutesOn('2027-01-06'), isRunning()]).toEqual([12, false]);
});

test('a forgotten timer stops at the block’s minutes, split at midnight in India', async () => {
  const { id, minutesOn, isRunning } = await readingFrom('2027-01-06T23:50:00');
  closeApp();
  pass(9 * HOUR_MS);
  await restoreReading(id);
  expect([minutesOn('2027-01-06'), minutesOn('2027-01-07'), isRunning()]).toEqual([10, 20, false]);
});
