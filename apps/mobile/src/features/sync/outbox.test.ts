import AsyncStorage from '@react-native-async-storage/async-storage';
import { applySyncItems } from '@study/engine';
import { EMPTY_PROGRESS, getProgress, syncOutbox, type SyncItem } from '@study/shared';
import { UnreachableError } from '@/lib/api';
import { newId } from '@/lib/ids';
import { resetServer, serve } from '@/test/server';
import { Outbox, type SyncDraft } from './outbox';

const [profileId, topicId, lessonId, attemptId] = [newId(), newId(), newId(), newId()];

function anAnswer(): SyncDraft {
  const ids = { attemptId, topicId, questionId: newId(), familyId: newId() };
  return { kind: 'answer', ...ids, response: '1', correct: true, hinted: false, timeSpentSec: 9 };
}

function scriptServer({ losesReply = false, refusedResponse = '' } = {}) {
  const refuses = (item: SyncItem) => item.kind === 'answer' && item.response === refusedResponse;
  resetServer();
  serve(getProgress, () => applySyncItems(EMPTY_PROGRESS, [...received.values()]));
  return serve(syncOutbox, ({ body }) => {
    const items = body.items as SyncItem[];
    items.filter((item) => !refuses(item)).forEach((item) => received.set(item.id, item));
    if (losesReply) throw new UnreachableError();
    return {
      refused: items
        .filter(refuses)
        .map(({ id }) => ({ id, code: 'NOT_FOUND' as const, message: 'Gone' })),
    };
  });
}

const received = new Map<string, SyncItem>();
let outbox: Outbox;
const answersShown = () => outbox.store.getState().progress?.topics[topicId]?.answers;

async function relaunch() {
  outbox?.close();
  outbox = new Outbox(profileId);
  await outbox.loaded;
}

beforeEach(async () => {
  received.clear();
  scriptServer();
  await relaunch();
  await outbox.refresh();
});
afterEach(() => outbox.close());

test('answers given offline count at once, survive a kill and arrive once', async () => {
  resetServer();
  await Promise.all([anAnswer(), anAnswer(), anAnswer()].map((draft) => outbox.enqueue(draft)));
  await expect(outbox.flush()).rejects.toThrow(UnreachableError);
  await relaunch();
  expect(answersShown()).toBe(3);

  scriptServer();
  await outbox.refresh();
  expect([received.size, answersShown()]).toEqual([3, 3]);
  await relaunch();
  expect(outbox.store.getState().unsent).toEqual([]);
});

test('an answer whose reply was lost is never counted twice', async () => {
  scriptServer({ losesReply: true });
  await outbox.enqueue(anAnswer());
  await expect(outbox.refresh()).rejects.toThrow(UnreachableError);
  expect([received.size, answersShown()]).toEqual([1, 1]);

  scriptServer();
  await outbox.refresh();
  expect([received.size, answersShown()]).toEqual([1, 1]);
});

test('a kill between confirming an answer and dropping it doubles nothing', async () => {
  await outbox.enqueue(anAnswer());
  jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('killed'));
  await outbox.flush();
  await relaunch();
  expect(answersShown()).toBe(1);
});

test('a refused item is dropped and blocks no other', async () => {
  scriptServer({ refusedResponse: 'bad' });
  await outbox.enqueue({ ...anAnswer(), response: 'bad' } as SyncDraft);
  await outbox.enqueue(anAnswer());
  await outbox.flush();
  expect([received.size, answersShown(), outbox.store.getState().unsent]).toEqual([1, 1, []]);
});

test('a lesson’s saves become one item that keeps every watched range', async () => {
  const save = { kind: 'lessonProgress', lessonId, durationSec: 300 } as const;
  await outbox.enqueue({ ...save, positionSec: 10, watched: [[0, 10]] });
  await outbox.enqueue({ ...save, positionSec: 60, watched: [[50, 60]] });
  await relaunch();
  expect(outbox.store.getState().unsent).toMatchObject([
    {
      positionSec: 60,
      watched: [
        [0, 10],
        [50, 60],
      ],
    },
  ]);
});

test('a long time offline goes in several requests', async () => {
  const sync = scriptServer();
  await Promise.all(Array.from({ length: 250 }, () => outbox.enqueue(anAnswer())));
  await outbox.flush();
  expect([received.size, sync.mock.calls.length]).toEqual([250, 3]);
});

test('a full phone says so, and still sends the answer', async () => {
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error('full'))
    .mockRejectedValueOnce(new Error('full'));
  await outbox.enqueue(anAnswer());
  expect(outbox.store.getState().isPhoneFull).toBe(true);
  await outbox.flush();
  expect([received.size, outbox.store.getState().isPhoneFull]).toEqual([1, false]);
});
