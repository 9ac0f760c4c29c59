import { mapPassages } from '@study/engine';
import type { Paper, Profile, Question } from '@study/shared';
import type { NamedImage } from '@study/content';
import { notFound } from '#lib/errors';
import type { Runtime } from '#lib/runtime';
import { keepImageSources } from '#services/catalogue/images';
import { publishedMocks, type MockRow } from '#services/mocks/list';
import { questionsOfPaper } from '#services/mocks/read';

/** A paper that is ready to be sat. */
export interface SetPaper {
  title: string;
  subjectId: string;
  durationMin: number;
  paper: Paper;
  questions: Question[];
}

async function typesetMock(runtime: Runtime, mock: MockRow): Promise<SetPaper> {
  const { typeset } = await runtime.load.content();
  const images: NamedImage[] = [];
  const paper = mapPassages(mock.paper, (markup) => {
    const made = typeset(markup);
    images.push(...made.images);
    return made.richText;
  });
  await keepImageSources(runtime.db, images);
  const { title, subjectNodeId: subjectId, durationMin } = mock;
  return {
    title,
    subjectId,
    durationMin,
    paper,
    questions: await questionsOfPaper(runtime, paper),
  };
}

// The rows are read anew when the catalogue changes, and what was made of them is dropped too.
const kept = new WeakMap<MockRow, SetPaper>();

export async function mockPaper(
  runtime: Runtime,
  profile: Profile,
  mockId: string,
): Promise<SetPaper> {
  const mocks = await publishedMocks(runtime, profile.board, profile.classLevel);
  const mock = mocks.find(({ id }) => id === mockId);
  if (!mock) throw notFound('paper');
  const ready = kept.get(mock) ?? (await typesetMock(runtime, mock));
  kept.set(mock, ready);
  return ready;
}
