import { narrationOf, type LessonScript } from '../../lessons';
import { proseWords } from '../passages';
import type { LibraryRule } from '../rule';

const PHRASE_WORDS = 5;
const MOST_SHARED = 0.4;

/** No lesson is another with a few words or numbers changed. */
export const nearCopies: LibraryRule = (topics) => {
  const lessonsWith = new Map<string, string[]>();
  return topics.flatMap((file) =>
    file.data.lessons.flatMap((lesson, index) => {
      const name = `"${lesson.title}" in ${file.id}`;
      const phrases = phrasesOf(lesson);
      const shared = new Map<string, number>();
      for (const phrase of phrases) {
        const others = lessonsWith.get(phrase) ?? [];
        for (const other of others) shared.set(other, (shared.get(other) ?? 0) + 1);
        lessonsWith.set(phrase, [...others, name]);
      }
      const [original] = [...shared].find(([, count]) => count > phrases.size * MOST_SHARED) ?? [];
      const message = `This lesson is nearly a copy of ${original}. Share that topic, or write this one afresh.`;
      return original ? [file.problem(['lessons', index], message)] : [];
    }),
  );
};

function phrasesOf(lesson: LessonScript): Set<string> {
  const words = narrationOf(lesson).flatMap(proseWords);
  return new Set(
    words.slice(PHRASE_WORDS - 1).map((_, at) => words.slice(at, at + PHRASE_WORDS).join(' ')),
  );
}
