import { chaptersOf, drawChapterTest, shuffle, sumOf } from '@study/engine';
import {
  BANDS,
  CHAPTER_TEST,
  type Chapter,
  type Paper,
  type Profile,
  type Question,
  type Topic,
} from '@study/shared';
import { ApiError, notFound } from '#lib/errors';
import type { Runtime } from '#lib/runtime';
import { syllabusFor } from '#services/catalogue/syllabus';
import type { SetPaper } from '#services/mocks/mock-paper';
import { readFinished } from '#services/practice/finished';
import { practicePool } from '#services/practice/pool';
import { readProgress } from '#services/progress/read-progress';

interface Wanted {
  chapterIds: string[];
  size: number;
}

/** No more topics than there are questions, taken from each chapter in turn. */
function topicsToAsk(chapters: Chapter[], size: number): Topic[] {
  return shuffle(chapters, Math.random)
    .flatMap(({ topics }) =>
      shuffle(
        topics.filter(({ hasPractice }) => hasPractice),
        Math.random,
      ).map((topic, turn) => ({ topic, turn })),
    )
    .sort((a, b) => a.turn - b.turn)
    .slice(0, size)
    .map(({ topic }) => topic);
}

function paperOf(questions: Question[]): Paper {
  const items = questions.map(({ id, marks }) => ({
    type: 'question' as const,
    questionId: id,
    marks,
  }));
  const section = { title: 'Chapter test', instructions: '', choose: null, items };
  return { instructions: [], readingMin: 0, sections: [section] };
}

export async function chapterTestPaper(
  runtime: Runtime,
  profile: Profile,
  { chapterIds, size }: Wanted,
): Promise<SetPaper> {
  const { syllabus } = await syllabusFor(runtime, profile);
  const places = chaptersOf(syllabus.subjects).filter(({ chapter }) =>
    chapterIds.includes(chapter.id),
  );
  const [first] = places;
  if (!first || places.length < new Set(chapterIds).size) throw notFound('chapter');
  if (places.some(({ subject }) => subject !== first.subject)) {
    throw new ApiError('INVALID', 'Choose chapters of one subject.');
  }

  const chapters = places.map(({ chapter }) => chapter);
  const topics = topicsToAsk(chapters, size);
  const history = { progress: await readProgress(runtime, profile.id), now: runtime.clock.now() };
  // A topic that gives only a question or two need not mint in every band.
  const needsAllBands = topics.length * BANDS.length <= size;
  const { candidates: pool } = await practicePool(runtime, {
    profileId: profile.id,
    topics,
    history,
    bandsOf: (topic) =>
      BANDS.filter((_, index) => needsAllBands || index === topics.indexOf(topic) % BANDS.length),
  });
  const drawn = drawChapterTest({ ...history, chapters, pool, size, random: Math.random });
  if (drawn.length === 0) throw new ApiError('NOT_FOUND', 'Those chapters have no questions yet.');

  const questions = await readFinished(
    runtime,
    drawn.map(({ id }) => id),
  );
  const others = chapters.length > 1 ? ` and ${chapters.length - 1} more` : '';
  return {
    title: first.chapter.title + others,
    subjectId: first.subject.id,
    durationMin: Math.ceil(sumOf(questions, ({ marks }) => marks) * CHAPTER_TEST.minutesPerMark),
    paper: paperOf(questions),
    questions,
  };
}
