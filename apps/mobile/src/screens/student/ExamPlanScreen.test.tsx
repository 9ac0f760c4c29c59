import { addDays, updateProfile } from '@study/shared';
import { screen, userEvent } from '@testing-library/react-native';
import { aProfile } from '@/test/fixtures';
import { serve } from '@/test/server';
import { inStack } from '@/test/stack';
import { renderStudy } from '@/test/study';
import { ExamPlanScreen } from './ExamPlanScreen';
import { syllabus, today } from './test/course';

function openPlan(examIn: number) {
  const profile = aProfile({ examDate: addDays(today(), examIn) });
  renderStudy(inStack(ExamPlanScreen), { syllabus, profile });
  return profile;
}

test('when time is short it names what is left out, and what would cover it', () => {
  openPlan(1);
  expect(
    screen.getByText(/leaves 1 out. Covering it too would take 35 minutes a day/),
  ).toBeVisible();
  expect(screen.getByText('Lenses')).toBeVisible();
});

test('a date that could not be saved stays as it was, and can be tried again', async () => {
  const profile = openPlan(10);
  const clear = () => userEvent.press(screen.getByRole('button', { name: 'Clear the date' }));
  await clear();
  expect(await screen.findByText(/couldn’t reach the server/)).toBeVisible();
  expect(screen.getByText('Sit a mock test')).toBeVisible();

  serve(updateProfile, ({ body }) => ({ ...profile, ...body }));
  await clear();
  expect(await screen.findByText('Have an exam coming?')).toBeVisible();
});
