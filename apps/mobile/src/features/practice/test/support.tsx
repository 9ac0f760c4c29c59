import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  fetchPacks,
  type Profile,
  type Progress,
  type Question,
  type RichText,
  type Syllabus,
} from '@study/shared';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from '@/components';
import { newId } from '@/lib/ids';
import { aProfile } from '@/test/fixtures';
import { serve } from '@/test/server';
import { renderStudy } from '@/test/study';

export const [TOPIC, EARLIER, LESSON] = [newId(), newId(), newId()];
const FAMILY = newId();

const topic = { subtopics: [], lessons: [], needs: [], hasPractice: true };
const lesson = {
  id: LESSON,
  title: 'Sharing rotis',
  durationSec: 60,
  poster: '/p',
  subtopicId: null,
};
const topics = [
  { ...topic, id: TOPIC, title: 'Fractions', lessons: [lesson], needs: [EARLIER] },
  { ...topic, id: EARLIER, title: 'Division' },
];
const subject = {
  id: newId(),
  title: 'Maths',
  key: 'maths',
  textbook: null,
  provisional: false,
  hasMocks: false,
};
const syllabus: Syllabus = {
  subjects: [{ ...subject, chapters: [{ id: newId(), title: 'Numbers', weight: null, topics }] }],
};

const rich = (text: string): RichText => [{ type: 'paragraph', content: [{ type: 'text', text }] }];

/** "Half" is right, and "Double" is a known slip. */
export function questionsOf(count: number, changes: Partial<Question> = {}): Question[] {
  return Array.from({ length: count }, () => ({
    id: newId(),
    topicId: TOPIC,
    familyId: FAMILY,
    type: 'mcq',
    marks: 1,
    difficulty: 1,
    stem: rich('Two share a roti.'),
    options: ['Half', 'Double', 'None'].map(rich),
    answerKey: '0',
    form: {},
    spoken: null,
    sourceYear: null,
    hint: rich('Think of tearing it.'),
    solution: rich('Each gets one of two parts.'),
    slips: [{ response: '1', why: rich('Sharing makes less, not more.') }],
    scheme: [],
    scene: { lessonId: LESSON, sceneId: 'tearing' },
    ...changes,
  }));
}

export function servePack(questions: Question[]) {
  return serve(fetchPacks, () => ({
    packs: [{ topicId: TOPIC, questions, moreIn: [], missed: [] }],
  }));
}

const Stack = createNativeStackNavigator();

/** Shows it in a stack whose player only says where it was opened. */
export function show(element: ReactElement, profile: Profile = aProfile(), progress?: Progress) {
  return renderStudy(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Shown">{() => element}</Stack.Screen>
      <Stack.Screen name="Player">
        {({ route }) => <Text>{JSON.stringify(route.params)}</Text>}
      </Stack.Screen>
    </Stack.Navigator>,
    { syllabus, profile, progress },
  );
}

export async function press(...names: string[]) {
  for (const name of names) {
    const target = await waitFor(
      () => screen.queryByRole('radio', { name }) ?? screen.getByRole('button', { name }),
    );
    await userEvent.press(target);
  }
}
