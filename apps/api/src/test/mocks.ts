import { randomUUID } from 'node:crypto';
import { mockTests } from '@study/db';
import { questionIdsOf, totalMarks } from '@study/engine';
import type { Paper, PaperItem, Sitting, SyncItemOf } from '@study/shared';
import { startSitting, submitSitting, uploadPhoto } from '@study/shared';
import sharp from 'sharp';
import type { Runtime } from '#lib/runtime';
import { editCatalogue } from '#services/catalogue/edit';
import type { RowOf } from '#services/catalogue/upsert';
import type { TestNode } from '#test/catalogue';
import type { TestChild } from '#test/people';

type Item = PaperItem<string> | { id: string; marks: number };
type Save = Partial<SyncItemOf<'mockSave'>>;

const itemOf = (item: Item): PaperItem<string> =>
  'id' in item ? { type: 'question', questionId: item.id, marks: item.marks } : item;

/** Sub-parts, or any `choose` of them. */
export function groupOf(
  items: Item[],
  choose: number | null = null,
  passage: string | null = null,
) {
  return { type: 'group' as const, passage, choose, items: items.map(itemOf) };
}

/** One section for each list. Questions are rows from `make.questions`. */
export function paperOf(...sections: Item[][]): Paper<string> {
  return {
    instructions: ['Answer every question.'],
    readingMin: 0,
    sections: sections.map((items, index) => ({
      title: `Section ${'ABCDEFGHIJKL'[index]}`,
      instructions: '',
      choose: null,
      items: items.map(itemOf),
    })),
  };
}

export function mockFixtures(runtime: () => Runtime) {
  /** Starts a mock, and gives the means to answer and submit it. */
  async function sitting(child: TestChild, mock: { id: string }) {
    const body = { kind: 'mock' as const, attemptId: randomUUID(), mockId: mock.id };
    const started: Sitting = await child.call(startSitting, { body });
    const { attemptId } = started;
    const blank = { kind: 'mockSave' as const, attemptId, photoIds: [], flagged: false };
    return {
      ...started,
      /** Resolves to the refusals. */
      answer: ({ id: questionId }: { id: string }, response: string, changes?: Save) =>
        child.sync({ ...blank, questionId, response, timeSpentSec: 30, ...changes }),
      submit: () => child.call(submitSitting, { attemptId }),
    };
  }

  /** A published 30-minute paper of those questions, or of that layout. */
  async function mock(
    { id: subjectNodeId, board, classLevel }: TestNode,
    layout: Item[] | Paper<string>,
    changes?: Partial<RowOf<typeof mockTests>>,
  ) {
    const paper = Array.isArray(layout) ? paperOf(layout) : layout;
    const row = {
      id: randomUUID() as string,
      board,
      classLevel,
      subjectNodeId,
      title: 'Practice paper',
      year: 2027,
      durationMin: 30,
      paper,
      questionIds: paper.sections.flatMap(questionIdsOf),
      totalMarks: totalMarks(paper),
      published: true,
      ...changes,
    };
    await editCatalogue(runtime(), 'editor', (edit) => edit.save(mockTests, [row]));
    return row;
  }

  /** Uploads a blank page, or `file`. Resolves to the reply as it came. */
  async function photo(
    child: TestChild,
    { id = randomUUID(), file }: { id?: string; file?: Buffer } = {},
  ) {
    const page = { width: 300, height: 400, channels: 3, background: 'ivory' } as const;
    const bytes = file ?? (await sharp({ create: page }).jpeg().toBuffer());
    const body = new FormData();
    body.set('id', id);
    body.set('profileId', child.profile.id);
    body.set('photo', new Blob([new Uint8Array(bytes)]), 'answer.jpg');
    return child.fetch(uploadPhoto.path, { method: 'POST', body });
  }

  return { mock, sitting, photo };
}
