import {
  EMPTY_PROGRESS,
  getProgress,
  getSitting,
  MINUTE_MS,
  submitSitting,
  syncOutbox,
  type Sitting,
} from '@study/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { aProfile } from '@/test/fixtures';
import { serve } from '@/test/server';
import { inStack } from '@/test/stack';
import { renderStudy } from '@/test/study';
import { aSitting, QUESTIONS, SYLLABUS } from '../test/papers';
import { AnswerSheet } from './answer-sheet';
import { Exam } from './Exam';

jest.mock('expo-image-picker');

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

async function sit(sitting: Sitting, profile = aProfile()) {
  serve(getSitting, () => sitting);
  serve(getProgress, () => EMPTY_PROGRESS);
  const Screen = () => <Exam attemptId={sitting.attemptId} />;
  const { unsent, unmount } = renderStudy(inStack(Screen, ['MockResult']), {
    syllabus: SYLLABUS,
    profile,
  });
  await screen.findByText('Section A');
  const responses = () =>
    unsent().flatMap((item) => (item.kind === 'mockSave' && item.response) || []);
  return { responses, unmount };
}

test('the palette tells each question’s state', async () => {
  await sit(aSitting());
  fireEvent.press(screen.getByText('Right one'));
  press('Next');
  press('Next');
  press('Review');
  press('All questions');
  for (const name of [
    '1, answered',
    '2, seen, blank',
    '3(A), marked for review',
    '3(B), unvisited',
  ]) {
    expect(screen.getByRole('button', { name: `Question ${name}` })).toBeTruthy();
  }
});

test('a paper reopens at its question, with answers that the server has not had', async () => {
  const [sitting, profile] = [aSitting(), aProfile()];
  const { unmount } = await sit(sitting, profile);
  press('Next');
  fireEvent.press(screen.getByText('Wrong one'));
  unmount();
  await new Promise((resolve) => setTimeout(resolve));

  await sit(sitting, profile);
  expect(screen.getByText('Question 2')).toBeTruthy();
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Wrong one/);
});

test('submitting waits until every answer has been sent', async () => {
  const sitting = aSitting();
  const submitted = serve(submitSitting, () => Object.assign(sitting, { submittedAt: Date.now() }));
  await sit(sitting);
  fireEvent.press(screen.getByText('Right one'));
  press('All questions');
  press('Finish the paper');
  expect(screen.getByText(/attempted 1 of 5 marks\./)).toBeTruthy();
  press('Submit');
  await screen.findByText(/There is no connection/);
  expect(submitted).not.toHaveBeenCalled();

  serve(syncOutbox, () => ({ refused: [] }));
  press('Submit');
  await screen.findByText(`Opened MockResult ${sitting.attemptId}`);
});

test('the camera is asked for only on a tap, and a refusal leaves typing', async () => {
  const ask = jest.mocked(ImagePicker.requestCameraPermissionsAsync);
  ask.mockResolvedValue({ granted: false } as never);
  const { responses } = await sit(aSitting());
  press('Next');
  press('Next');
  expect(ask).not.toHaveBeenCalled();

  press('Take photo');
  await screen.findByText(/The camera is off/);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'x = 3');
  expect(responses()).toEqual(['x = 3']);
});

test('no answer is taken in the reading time', async () => {
  const { responses } = await sit(aSitting({ writingStartsAt: Date.now() + 10 * MINUTE_MS }));
  fireEvent.press(screen.getByText('Right one'));
  expect(responses()).toEqual([]);
  expect(screen.getByText('to read')).toBeTruthy();
});

test('a kindergarten paper shows no clock and no pace', async () => {
  await sit(aSitting(), aProfile({ classLevel: 'KG' }));
  expect(screen.queryByText(/left|pace|on this question/)).toBeNull();
});

test('a change after the deadline does not replace the answer that was in time', () => {
  const [{ id }] = QUESTIONS;
  const sitting = aSitting();
  const sheet = new AnswerSheet(aProfile().id, sitting, undefined);
  sheet.change(id, { response: '0' });
  sheet.follow({ ...sitting, deadline: Date.now() - MINUTE_MS });
  sheet.change(id, { response: '1' });
  expect(sheet.draftOf(id).response).toBe('0');
});
