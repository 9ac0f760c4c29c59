import {
  claimScript,
  gradeAnswer,
  zeroBlankAnswers,
  type RichText,
  type WaitingAnswer,
} from '@study/shared';
import { screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '@/lib/api';
import { newId } from '@/lib/ids';
import { anAccount } from '@/test/fixtures';
import { renderScreen } from '@/test/render';
import { serve } from '@/test/server';
import { inStack } from '@/test/stack';
import { ScriptScreen } from './ScriptScreen';

const words = (text: string): RichText => [
  { type: 'paragraph', content: [{ type: 'text', text }] },
];

function anAnswer(label: string, response: string): WaitingAnswer {
  const question: WaitingAnswer['question'] = {
    ...{ id: newId(), topicId: newId(), familyId: newId(), difficulty: 3, marks: 5 },
    ...{ options: [], form: {}, spoken: null, sourceYear: null, answerKey: null },
    ...{ hint: [], slips: [], scene: null },
    type: 'subjective',
    stem: words('Why is the sky blue?'),
    solution: words('Air scatters blue light most.'),
    scheme: [{ step: words('Names scattering'), marks: 5 }],
  };
  return { label, passages: [], question, response, photos: [], blank: response === '' };
}

async function openScript(answers: WaitingAnswer[]) {
  const attemptId = newId();
  const about = { attemptId, title: 'Paper 1', subject: 'Physics', submittedAt: 1, waiting: 1 };
  serve(claimScript, () => ({
    ...about,
    board: 'CBSE' as const,
    classLevel: '10' as const,
    answers,
  }));
  renderScreen(inStack(ScriptScreen, [], { attemptId }), {
    profile: null,
    account: anAccount({ role: 'teacher' }),
  });
  await screen.findByText('Names scattering');
}

const marksField = () => screen.getByLabelText('Marks out of 5');

async function award(marks: string) {
  await userEvent.paste(marksField(), marks);
  await userEvent.press(screen.getByRole('button', { name: /^Save/ }));
}

test.each(['6', '-1', '2.3', ' ', 'four'])('“%s” is not sent as marks out of 5', async (marks) => {
  const sent = serve(gradeAnswer, () => ({ waiting: 0 }));
  await openScript([anAnswer('1', 'Scattering')]);
  await award(marks);
  expect(screen.getByText('Enter marks from 0 to 5, in steps of 0.5.')).toBeVisible();
  expect(sent).not.toHaveBeenCalled();
});

test('saving moves to the next answer, and the blanks are zeroed at once', async () => {
  const sent = serve(gradeAnswer, () => ({ waiting: 2 }));
  serve(zeroBlankAnswers, () => ({ waiting: 0 }));
  await openScript([anAnswer('1', ''), anAnswer('2', 'Scattering'), anAnswer('3', '')]);
  await award('3.5');

  expect(await screen.findByText('Question 1')).toBeVisible();
  expect(sent.mock.calls[0][0].body).toEqual({ marks: 3.5, comment: '' });
  expect(marksField()).toHaveDisplayValue('');
  await userEvent.press(screen.getByText('Give 0 to all 2 blank answers'));
  expect(await screen.findByText('This paper is marked')).toBeVisible();
});

test('a lapsed claim keeps what was typed', async () => {
  serve(gradeAnswer, () => Promise.reject(new ApiError('CONFLICT', 'Open the paper again.')));
  await openScript([anAnswer('1', 'Scattering')]);
  await award('4');
  await userEvent.press(await screen.findByText('Reopen the paper'));
  expect(marksField()).toHaveDisplayValue('4');
  expect(screen.queryByText('Open the paper again.')).toBeNull();
});
