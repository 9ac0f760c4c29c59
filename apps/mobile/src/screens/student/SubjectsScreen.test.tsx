import { EMPTY_PROGRESS } from '@study/shared';
import { screen, userEvent } from '@testing-library/react-native';
import { newId } from '@/lib/ids';
import { aProfile } from '@/test/fixtures';
import { inStack } from '@/test/stack';
import { renderStudy } from '@/test/study';
import { ChapterScreen } from './ChapterScreen';
import { SearchScreen } from './SearchScreen';
import { SubjectScreen } from './SubjectScreen';
import { SubjectsScreen } from './SubjectsScreen';
import { completed, lenses, light, mirrors, physics, syllabus } from './test/course';

const progress = { ...EMPTY_PROGRESS, lessons: completed(mirrors.lessons[0]!) };

test('a class with nothing published is told that lessons are coming', () => {
  renderStudy(inStack(SubjectsScreen), { syllabus: { subjects: [] } });
  expect(screen.getByText('Lessons for this class are coming soon')).toBeVisible();
});

test('only the chosen subjects are listed, each with its completion', () => {
  const subjects = [physics, { ...physics, id: newId(), key: 'art', title: 'Art' }];
  const profile = aProfile({ excludedSubjects: ['art'] });
  renderStudy(inStack(SubjectsScreen), { syllabus: { subjects }, progress, profile });
  expect(screen.getByText('33%')).toBeVisible();
  expect(screen.queryByText('Art')).toBeNull();
});

test('a provisional subject says so, and offers a quick check', async () => {
  renderStudy(inStack(SubjectScreen, ['QuickCheck'], { subjectId: physics.id }), {
    syllabus: { subjects: [{ ...physics, provisional: true }] },
  });
  expect(screen.getByText(/follow the usual curriculum/)).toBeVisible();
  expect(screen.getByText('0 of 3 lessons · About 7 marks')).toBeVisible();
  await userEvent.press(screen.getByText('Take a quick check'));
  expect(screen.getByText(`Opened QuickCheck ${physics.id}`)).toBeVisible();
});

test('a chapter shows the completion of each topic and sub-topic', () => {
  renderStudy(inStack(ChapterScreen, [], { chapterId: light.id }), { syllabus, progress });
  const shown = screen.getAllByText(/^\d+%$/).map(({ props }) => props.children);
  expect(shown).toEqual(['33%', '50%', '100%', '0%', '0%', '0%']);
});

test('a chapter that is no longer published is explained', () => {
  renderStudy(inStack(ChapterScreen, [], { chapterId: newId() }), { syllabus });
  expect(screen.getByText('This isn’t available')).toBeVisible();
});

test('search forgives a typo, and opens the lesson', async () => {
  renderStudy(inStack(SearchScreen, ['Player']), { syllabus });
  await userEvent.type(screen.getByLabelText('Chapter, topic or lesson'), 'konvex');
  await userEvent.press(await screen.findByText('Convex lenses'));
  expect(screen.getByText(`Opened Player ${lenses.lessons[0]!.id}`)).toBeVisible();
});
