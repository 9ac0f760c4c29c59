import { EMPTY_PROGRESS, getNotes } from '@study/shared';
import { screen, userEvent } from '@testing-library/react-native';
import { newId } from '@/lib/ids';
import { serve } from '@/test/server';
import { inStack } from '@/test/stack';
import { renderStudy } from '@/test/study';
import { completed, mirrors, syllabus } from './test/course';
import { TopicScreen } from './TopicScreen';

function open(params?: object) {
  const progress = { ...EMPTY_PROGRESS, lessons: completed(mirrors.lessons[0]!) };
  const stack = inStack(TopicScreen, ['Player'], { topicId: mirrors.id, ...params });
  renderStudy(stack, { syllabus, progress });
}

test('the large card opens the first lesson still to watch', async () => {
  open();
  expect(screen.getByText('50%')).toBeVisible();
  expect(screen.getByText('About Plane mirrors')).toBeVisible();
  await userEvent.press(screen.getByText('Continue watching'));
  expect(screen.getByText(`Opened Player ${mirrors.lessons[1]!.id}`)).toBeVisible();
});

test('a tip shows under its own tab, in a page that leads nowhere', async () => {
  const body = [{ type: 'paragraph' as const, content: [{ type: 'text' as const, text: '1<x' }] }];
  serve(getNotes, () => ({
    notes: [{ id: newId(), topicId: mirrors.id, kind: 'tip' as const, body }],
  }));
  open({ tab: 'notes' });
  expect(await screen.findByText('No notes here yet')).toBeVisible();
  await userEvent.press(screen.getByText('Tips & Formulae'));
  const { props } = await screen.findByTestId('note');
  expect(props.source.html).toContain('<p>1&#60;x</p>');
  expect(props.onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
});

test('an unknown topic is explained', () => {
  open({ topicId: newId() });
  expect(screen.getByText('This isn’t available')).toBeVisible();
});
