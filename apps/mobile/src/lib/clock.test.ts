import { HOUR_MS, MINUTE_MS } from '@study/shared';
import { noteAppHidden, noteAppShown, noteServerTime, restoreClock, serverNow } from './clock';

const NOON = Date.parse('2027-03-01T12:00:00+05:30');

/** The phone's own clock moves and the monotonic one does not, as in sleep or in its settings. */
function movePhoneClock(ms: number) {
  jest.setSystemTime(Date.now() + ms);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOON - 3 * HOUR_MS });
  await restoreClock();
  noteServerTime(NOON, 0);
});
afterEach(() => jest.useRealTimers());

it.each([5, -5])('ignores the phone’s clock moving %i hours', (hours) => {
  movePhoneClock(hours * HOUR_MS);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(serverNow()).toBe(NOON + MINUTE_MS);
});

it('is not turned back by a slow response', () => {
  jest.advanceTimersByTime(8000);
  noteServerTime(NOON + 100, 8000);
  expect(serverNow()).toBe(NOON + 8000);
});

it('follows a server whose clock was put back', () => {
  noteServerTime(NOON - HOUR_MS, 50);
  expect(serverNow()).toBe(NOON - HOUR_MS);
});

it('never jumps when the clock was set forward while the app was hidden', async () => {
  noteAppHidden();
  movePhoneClock(5 * HOUR_MS);
  await noteAppShown(async () => {
    expect(serverNow()).toBe(NOON);
    noteServerTime(NOON + 10, 0);
  });
  expect(serverNow()).toBe(NOON + 10);
});

it('counts the time asleep once, when the server cannot be asked', async () => {
  noteAppHidden();
  movePhoneClock(8 * HOUR_MS);
  await Promise.all([noteAppShown(async () => {}), noteAppShown(async () => {})]);
  expect(serverNow()).toBe(NOON + 8 * HOUR_MS);
});

it('corrects the phone’s clock as before on an offline start', async () => {
  movePhoneClock(HOUR_MS);
  await restoreClock();
  expect(serverNow()).toBe(NOON + HOUR_MS);
});
