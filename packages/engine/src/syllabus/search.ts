import MiniSearch from 'minisearch';
import type { PlacedChapter, PlacedLesson, PlacedTopic, SyllabusIndex } from './outline';

const MAX_RESULTS = 40;
const MAX_QUERY_LENGTH = 100;

export type SearchHit = { id: string; title: string } & (
  | ({ kind: 'chapter' } & PlacedChapter)
  | ({ kind: 'topic' } & PlacedTopic)
  | ({ kind: 'lesson' } & PlacedLesson)
);

// Only Latin accents go. Devanagari vowel signs are marks too, but they spell the word.
function fold(word: string): string {
  return word
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Short words and numbers must be exact: "sin" is not "sun", and 1857 is not 1858. */
function typosAllowed(word: string): number {
  if (word.length < 4 || /\d/.test(word)) return 0;
  return word.length < 7 ? 1 : 2;
}

function entriesOf({ chapters, topics, lessons }: SyllabusIndex): SearchHit[] {
  const hits: SearchHit[] = [];
  for (const [id, place] of chapters) {
    hits.push({ kind: 'chapter', id, title: place.chapter.title, ...place });
  }
  for (const [id, place] of topics) {
    hits.push({ kind: 'topic', id, title: place.topic.title, ...place });
  }
  for (const [id, place] of lessons) {
    // A topic's only lesson often has its name, and would be listed twice.
    if (place.lesson.title === place.topic.title) continue;
    hits.push({ kind: 'lesson', id, title: place.lesson.title, ...place });
  }
  return hits;
}

/** A search of chapter, topic and lesson titles that forgives case, accents and small typos. */
export function createSearch(index: SyllabusIndex): (query: string) => SearchHit[] {
  const entries = entriesOf(index);
  const titles = new MiniSearch({
    fields: ['title', 'parents'],
    processTerm: fold,
    searchOptions: { prefix: true, fuzzy: typosAllowed, combineWith: 'AND', boost: { title: 4 } },
  });
  titles.addAll(
    entries.map(({ title, subject, chapter }, id) => ({
      id,
      title,
      parents: `${subject.title} ${chapter.title}`,
    })),
  );

  return (query) =>
    titles
      .search(query.slice(0, MAX_QUERY_LENGTH))
      .slice(0, MAX_RESULTS)
      .flatMap(({ id }) => entries[id as number] ?? []);
}
