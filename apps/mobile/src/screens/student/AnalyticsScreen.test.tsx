import { EMPTY_PROGRESS, getProgress, getSyllabus } from '@study/shared';
import { screen, userEvent } from '@testing-library/react-native';
import { useSession } from '@/stores/session';
import { anAccount, aProfile } from '@/test/fixtures';
import { serve } from '@/test/server';
import { inStack } from '@/test/stack';
import { renderStudy } from '@/test/study';
import { AnalyticsScreen } from './AnalyticsScreen';
import { afterAnswers, aMock, mirrors, syllabus, today } from './test/course';

const analytics = inStack(AnalyticsScreen, ['Practice']);

test('the score comes with its three parts, and is provisional while a mock waits', () => {
  renderStudy(analytics, {
    syllabus,
    progress: afterAnswers(20, { mocks: [aMock({ provisional: true })] }),
  });
  expect(screen.getByLabelText('Preparedness 45 out of 100')).toBeVisible();
  for (const part of ['15 of 50', '20 of 30', '10 of 20'])
    expect(screen.getByText(part)).toBeVisible();
  expect(screen.getByText(/waiting for a teacher’s marks/)).toBeVisible();
});

test('before 20 answers no part of the score is shown', async () => {
  renderStudy(analytics, { syllabus, progress: afterAnswers(19) });
  await userEvent.press(screen.getByText('Physics'));
  expect(screen.getAllByText('Not enough data')).toHaveLength(2);
  expect(screen.queryByText(/ of 50$/)).toBeNull();
  expect(screen.getByText('Lenses')).toBeVisible();
});

test('a weak topic shows its answers and accuracy, and leads to practice', async () => {
  const days = { [today()]: { answers: 8, credit: 2, seconds: 90 } };
  renderStudy(analytics, { syllabus, progress: afterAnswers(20, { days }) });
  expect(screen.getAllByText('20 answers · 75% right')).toHaveLength(2);
  expect(screen.getByLabelText(/: 25%$/)).toBeVisible();
  await userEvent.press(screen.getByText('Practise ›'));
  expect(screen.getByText(`Opened Practice ${mirrors.id}`)).toBeVisible();
});

test('a parent reads another child’s page without changing who is studying', async () => {
  const [asha, ravi] = [aProfile(), aProfile({ name: 'Ravi' })];
  serve(getSyllabus, () => syllabus);
  serve(getProgress, ({ url }) => (url.includes(ravi.id) ? afterAnswers(20) : EMPTY_PROGRESS));
  const account = anAccount({ role: 'parent', profiles: [asha, ravi] });
  renderStudy(analytics, { syllabus, profile: asha, account });

  await userEvent.press(screen.getByRole('radio', { name: 'Ravi' }));
  expect(await screen.findByLabelText('Preparedness 35 out of 100')).toBeVisible();
  expect(screen.queryByText('Practise ›')).toBeNull();
  expect(useSession.getState().profileId).toBe(asha.id);
});
