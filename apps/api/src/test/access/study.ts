import * as api from '@study/shared';
import { SHORT_LESSON, stockVideo } from '@study/video/test';
import { accessCase, asChild } from '#test/access/case';
import type { StandIn } from '#test/stand-in';

async function withTopic({ make }: StandIn) {
  const { topic } = await make.branch();
  await make.questions(topic, 10);
  return { owner: await make.family(), topic };
}

export const STUDY_CASES = [
  accessCase(api.getSyllabus, asChild),
  accessCase(api.getProgress, asChild),
  accessCase(api.syncOutbox, async ({ make }) => ({
    owner: await make.family(),
    input: { body: { items: [] } },
  })),
  accessCase(api.getNotes, async (server) => {
    const { owner, topic } = await withTopic(server);
    return { owner, input: { nodeId: topic.id } };
  }),
  accessCase(api.openLesson, async (server) => {
    const { owner, topic } = await withTopic(server);
    const lesson = await server.make.lesson(topic, { script: SHORT_LESSON });
    await stockVideo(server.runtime.videos, lesson.videoAssetId, 300);
    return { owner, input: { lessonId: lesson.id } };
  }),
  accessCase(api.fetchPacks, async (server) => {
    const { owner, topic } = await withTopic(server);
    return { owner, input: { body: { topicIds: [topic.id] } } };
  }),
  accessCase(api.startTest, async (server) => {
    const { owner, topic } = await withTopic(server);
    return { owner, input: { body: { kind: 'practiceTest' as const, refId: topic.id } } };
  }),
];
