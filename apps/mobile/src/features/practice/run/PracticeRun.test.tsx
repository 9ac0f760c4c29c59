import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { speak } from 'expo-speech';
import { outboxOf } from '@/features/sync';
import { aProfile } from '@/test/fixtures';
import { resetServer } from '@/test/server';
import { Notebook } from '../Notebook';
import { LESSON, press, questionsOf, servePack, show, TOPIC } from '../test/support';
import { PracticeRun } from './PracticeRun';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: async () => undefined }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: async () => undefined,
  notificationAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const practice = <PracticeRun focus={{ kind: 'topic', topicId: TOPIC }} />;
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function check() {
  await press('Check');
  await wait(50);
}

async function answerInTurn(...options: string[]) {
  for (const [turn, option] of options.entries()) {
    if (turn > 0) await press('Next');
    await press(option);
    await check();
    await wait(400);
  }
}

test('a known slip gets its own explanation, then the solution and the lesson scene', async () => {
  servePack(questionsOf(3));
  const { unsent } = show(practice);
  await answerInTurn('Double');

  expect(screen.getByText('Sharing makes less, not more.')).toBeOnTheScreen();
  expect(screen.getByText('Each gets one of two parts.')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenLastCalledWith('warning');
  expect(unsent()).toMatchObject([{ kind: 'answer', response: '1', correct: false }]);
  await press('Watch this part');
  expect(
    screen.getByText(JSON.stringify({ lessonId: LESSON, sceneId: 'tearing' })),
  ).toBeOnTheScreen();
});

test('a hinted answer is right, and is followed by one like it', async () => {
  servePack(questionsOf(3));
  const { unsent } = show(practice);
  await press('Hint');
  expect(screen.getByText('Think of tearing it.')).toBeOnTheScreen();
  await answerInTurn('Half');
  expect(unsent()).toMatchObject([{ correct: true, hinted: true }]);
  await press('Try one like it');
  expect(screen.getByText('Here is one like it')).toBeOnTheScreen();
});

test('a double tap on Check does not skip the feedback', async () => {
  servePack(questionsOf(3));
  show(practice);
  await press('Half');
  await check();
  await press('Next');
  expect(screen.getByText('How to solve it')).toBeOnTheScreen();
});

test('an unreadable answer is asked for again, and neither it nor a skip costs anything', async () => {
  servePack(questionsOf(3, { type: 'numeric', options: [], answerKey: '-1/2' }));
  const { unsent } = show(practice);
  await press('Skip', 'Minus', '2', 'Fraction', 'Check');
  expect(screen.getByText(/doesn’t read as one number/)).toBeOnTheScreen();
  expect(unsent()).toEqual([]);
  await press('4');
  await check();
  expect(unsent()).toMatchObject([{ response: '-2/4', correct: true }]);
});

test('three misses running bring the lesson and the weak prerequisite', async () => {
  servePack(questionsOf(5));
  show(practice);
  await answerInTurn('None', 'None', 'None');
  expect(screen.getByRole('button', { name: 'See it explained' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Practise Division first' })).toBeOnTheScreen();
});

test('a topic that becomes secure is celebrated, with a way on', async () => {
  servePack(questionsOf(5));
  show(practice);
  await answerInTurn('Half', 'Half', 'Half', 'Half');
  expect(screen.getByText('Fractions is secure!')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Move on to Division' })).toBeOnTheScreen();
});

test('a young child hears the question, its options and the verdict, and sees stars', async () => {
  servePack(
    questionsOf(3, {
      spoken: { stem: 'Two friends share.', options: ['A half', 'Two', 'Nothing'] },
    }),
  );
  show(practice, aProfile({ classLevel: 'KG' }));
  await answerInTurn('Half');
  const said = jest.mocked(speak).mock.calls.map(([line]) => line);
  expect(said).toEqual([
    'Two friends share.',
    'A half',
    'Two',
    'Nothing',
    'A half',
    'That’s right, Asha!',
  ]);
  expect(screen.getByLabelText('1 of 10 stars')).toBeOnTheScreen();
});

test('a reported mistake is queued with its reason', async () => {
  const [question] = questionsOf(1);
  servePack([question!]);
  const { unsent } = show(practice);
  await answerInTurn('Half');
  await press('Report a mistake', 'It’s hard to understand', 'Send to the editors');
  expect(unsent()).toContainEqual(
    expect.objectContaining({ kind: 'mistakeReport', subjectId: question!.id, reason: 'unclear' }),
  );
});

test('offline, a child reads their own mistake, and their sibling gets none of their packs', async () => {
  const asha = aProfile();
  servePack(questionsOf(3));
  const run = show(practice, asha);
  await answerInTurn('None');
  run.unmount();
  resetServer();

  const notebook = show(<Notebook />, asha, outboxOf(asha.id).store.getState().progress!);
  await press('Two share a roti.');
  expect(screen.getByText('Due tomorrow')).toBeOnTheScreen();
  expect(screen.getByText('Each gets one of two parts.')).toBeOnTheScreen();
  notebook.unmount();

  show(practice, aProfile({ name: 'Kabir' }));
  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});
