import { addDays, EMPTY_PROGRESS, type Profile, type Progress } from '@study/shared';
import { screen, userEvent } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { AudienceContext } from '@/components';
import { aProfile } from '@/test/fixtures';
import { inStack } from '@/test/stack';
import { renderStudy } from '@/test/study';
import { HomeScreen } from './HomeScreen';
import { afterAnswers, aMock, lenses, mirrors, syllabus, today } from './test/course';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: async () => undefined }));

const home = inStack(HomeScreen, ['Player', 'PracticeTest', 'Analytics', 'ExamPlan']);

async function openHome(progress: Progress = EMPTY_PROGRESS, profile?: Partial<Profile>) {
  renderStudy(home, { syllabus, progress, profile: aProfile(profile) });
  await screen.findByText('Today’s plan');
}

test('a class with nothing published has no plan', async () => {
  renderStudy(home, { syllabus: { subjects: [] } });
  expect(await screen.findByText('No plan for today yet')).toBeVisible();
});

test('a new child is led to the first lesson, and told which chapter to read', async () => {
  await openHome();
  expect(screen.getByText('Light, in NCERT Science')).toBeVisible();
  await userEvent.press(screen.getByText('Up next'));
  expect(screen.getByText(`Opened Player ${mirrors.lessons[0]!.id}`)).toBeVisible();
});

test('once its lessons are watched, the weakest topic gets a test', async () => {
  await openHome(afterAnswers(19));
  expect(screen.getByText('Convex lenses')).toBeVisible();
  expect(screen.getByText('Answer 1 more question to see the score.')).toBeVisible();
  await userEvent.press(screen.getByRole('button', { name: 'Start the test' }));
  expect(screen.getByText(`Opened PracticeTest ${mirrors.id}`)).toBeVisible();
});

test('the gauge shows the score, one tap from Analytics', async () => {
  await openHome(afterAnswers(20));
  await userEvent.press(screen.getByLabelText('Preparedness 35 out of 100'));
  expect(screen.getByText('Opened Analytics')).toBeVisible();
});

test('the day ends warmly once each block has had its minutes', async () => {
  const sessions: Progress['sessions'] = {
    a: { day: today(), block: 'video', seconds: 1260 },
    b: { day: today(), block: 'test', seconds: 600 },
    c: { day: today(), block: 'read', seconds: 1800 },
  };
  await openHome({ ...EMPTY_PROGRESS, sessions }, { name: 'Asha Rao' });
  expect(screen.getByText('That’s today done, Asha!')).toBeVisible();
  expect(screen.getByText('21 of 20 min')).toBeVisible();
});

test('a mock’s lost marks lead to the lesson that wins them back', async () => {
  await openHome(
    afterAnswers(20, { mocks: [aMock({ lost: { [lenses.id]: 9, [mirrors.id]: 1 } })] }),
  );
  expect(screen.getByText('Win back 10 marks')).toBeVisible();
  await userEvent.press(screen.getByText('+9'));
  expect(screen.getByText(`Opened Player ${lenses.lessons[0]!.id}`)).toBeVisible();
});

test('an exam too close for the topics left is said to be so', async () => {
  await openHome(EMPTY_PROGRESS, { examDate: addDays(today(), 1) });
  expect(screen.getByText('1 day to your exam')).toBeVisible();
  expect(screen.getByText('Time is short')).toBeVisible();
});

test('a child who cannot read yet hears what to do', async () => {
  renderStudy(<AudienceContext value="early">{home}</AudienceContext>, { syllabus });
  await userEvent.press(await screen.findByRole('button', { name: /^Listen/ }));
  expect(Speech.speak).toHaveBeenCalledWith('Let’s watch: Plane mirrors', expect.anything());
});
