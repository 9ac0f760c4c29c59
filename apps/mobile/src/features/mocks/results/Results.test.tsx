import {
  EMPTY_PROGRESS,
  getProgress,
  openResults,
  syncOutbox,
  type SittingResults,
} from '@study/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { enqueue } from '@/features/sync';
import { queryClientOf } from '@/lib/query';
import { aProfile } from '@/test/fixtures';
import { serve } from '@/test/server';
import { inStack } from '@/test/stack';
import { renderStudy } from '@/test/study';
import { resultsQuery } from '../queries';
import { LESSON_ID, QUESTIONS, resultsOf, SYLLABUS } from '../test/papers';
import { AnswerPage } from './AnswerPage';
import { Results } from './Results';

const press = (name: string | RegExp, role = 'button') =>
  fireEvent.press(screen.getByRole(role, { name }));

const awaitingTeacher = () =>
  resultsOf([
    { response: '0', awarded: 1 },
    { response: '1', timeSpentSec: 5 },
    { response: 'My proof' },
  ]);

async function show(results: SittingResults, profile = aProfile(), answerId?: string) {
  const Screen = () => (
    <>
      <Results results={results} />
      {answerId && <AnswerPage results={results} questionId={answerId} onTurn={jest.fn()} />}
    </>
  );
  renderStudy(inStack(Screen, ['Player']), { syllabus: SYLLABUS, profile });
  await act(() => new Promise((resolve) => setTimeout(resolve, 10)));
}

test('ticking the scheme gives an estimate, and leaves the score alone', async () => {
  await show(awaitingTeacher(), aProfile(), QUESTIONS[2].id);
  expect(screen.getByText('Written answers worth 3 marks are with a teacher.')).toBeTruthy();
  press(/Method/, 'checkbox');
  expect(await screen.findByText(/^Your estimate: 3 \/ 5\./)).toBeTruthy();
  expect(screen.getByLabelText('Score')).toHaveTextContent('50%');
});

test('marks to win back lead to the scene that teaches the miss', async () => {
  await show(awaitingTeacher());
  expect(screen.getByText('Win back 1 mark')).toBeTruthy();
  press('Watch');
  expect(screen.getByText(`Opened Player ${LESSON_ID} split`)).toBeTruthy();
});

test('a quick wrong answer is named as rushed, and an extra answer as not counted', async () => {
  await show(
    resultsOf([
      {},
      { response: '1', timeSpentSec: 5 },
      { response: 'A', awarded: 1 },
      { response: 'B', awarded: 2.5 },
    ]),
  );
  press('Time', 'tab');
  expect(screen.getByText('Rushed')).toBeTruthy();
  expect(screen.getByText('Took 0:05; its marks allow 6:00')).toBeTruthy();
  press('Answers', 'tab');
  expect(screen.getByRole('button', { name: /3\(A\)/ })).toHaveTextContent(/Not counted/);
  expect(screen.getByText('2.5 / 5')).toBeTruthy();
});

test('results are not opened while an answer is held back', async () => {
  const [results, profile] = [awaitingTeacher(), aProfile()];
  const { attemptId } = results;
  await show(results, profile);
  serve(getProgress, () => EMPTY_PROGRESS);
  const opened = serve(openResults, () => results);
  const answer = { response: '0', photoIds: [], flagged: false, timeSpentSec: 1 };
  const open = () => queryClientOf(profile.id).fetchQuery(resultsQuery(profile.id, attemptId));

  await act(async () => {
    await enqueue(profile.id, {
      kind: 'mockSave',
      attemptId,
      questionId: QUESTIONS[0].id,
      ...answer,
    });
    await expect(open()).rejects.toThrow();
    expect(opened).not.toHaveBeenCalled();
    serve(syncOutbox, () => ({ refused: [] }));
    expect((await open()).attemptId).toBe(attemptId);
  });
});
