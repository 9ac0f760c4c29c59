import { MINUTE_MS, startTest, getProgress, EMPTY_PROGRESS } from '@study/shared';
import { act, screen } from '@testing-library/react-native';
import { noteServerTime, serverNow } from '@/lib/clock';
import { newId } from '@/lib/ids';
import { aProfile } from '@/test/fixtures';
import { resetServer, serve } from '@/test/server';
import { shelfOf } from '../packs/shelf';
import { press, questionsOf, servePack, show, TOPIC } from '../test/support';
import { TestFlow } from './TestFlow';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: async () => undefined }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flow = (refId: string | null = null) => (
  <TestFlow request={{ kind: 'practiceTest', refId }} />
);

function serveTest(count: number) {
  serve(getProgress, () => EMPTY_PROGRESS);
  serve(startTest, () => ({ attemptId: newId(), questions: questionsOf(count) }));
}

const submissions = <Item extends { kind: string }>(items: Item[]) =>
  items.filter(({ kind }) => kind === 'testSubmission');

test('a test ends with the score, how mastery moved, the next step and each answer', async () => {
  serveTest(3);
  const { unsent } = show(flow());
  await press(
    'Start',
    'None',
    'Next',
    'Previous question',
    'Half',
    'Next',
    'Skip',
    'Double',
    'Finish',
  );
  expect(screen.getByText('1 question has no answer')).toBeOnTheScreen();
  await press('Finish anyway');

  expect(await screen.findByText('1/3')).toBeOnTheScreen();
  expect(screen.getByText('Mastery 0% to 21%')).toBeOnTheScreen();
  expect(screen.getByText('Watch Sharing rotis')).toBeOnTheScreen();
  expect(submissions(unsent())).toMatchObject([
    { answers: [{ response: '0' }, { response: '' }, { response: '1' }] },
  ]);
  await press('Question 3 · Wrong');
  expect(screen.getByText('Sharing makes less, not more.')).toBeOnTheScreen();
});

test('a test resumes where it was left, and is handed in once when its time is up', async () => {
  serveTest(3);
  const profile = aProfile();
  const first = show(flow(), profile);
  await press('Start', 'Half', 'Next', 'Double');
  first.unmount();
  resetServer();

  const { unsent } = show(flow(), profile);
  expect(await screen.findByText('Question 2 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Double' })).toBeChecked();
  noteServerTime(serverNow() + 10 * MINUTE_MS, 0);
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(await screen.findByText(/Time ran out/)).toBeOnTheScreen();
  expect(submissions(unsent())).toHaveLength(1);
});

test('opening another test hands in the one that was left', async () => {
  serveTest(3);
  const profile = aProfile();
  const first = show(flow(), profile);
  await press('Start', 'Half');
  first.unmount();

  const { unsent } = show(flow(TOPIC), profile);
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(submissions(unsent())).toMatchObject([{ refId: null }]);
});

test('offline, the phone draws the test from its packs, and a young child sees no clock', async () => {
  const profile = aProfile({ classLevel: '1' });
  servePack(questionsOf(12));
  show(flow(TOPIC), profile);
  await shelfOf(profile.id).stock([TOPIC]);
  resetServer();
  await press('Start');
  expect(await screen.findByText('Question 1 of 10')).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('offline and with no packs, it says that it needs the server', async () => {
  show(flow());
  await press('Start');
  expect(await screen.findByText(/couldn’t reach the server/)).toBeOnTheScreen();
});
