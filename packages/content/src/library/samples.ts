import { mintVariant } from '../questions/mint';
import type { QuestionRow } from '../questions/row';
import { writtenRow } from '../questions/written';
import { stableId } from './ids';
import { placeQuestion } from './placement';
import type { TopicSource } from './topic';

/** Up to `count` of a topic's questions as a child would get them, spread over the whole list. */
export function sampleQuestions(topic: TopicSource, count: number, seed: number): QuestionRow[] {
  const placed = { nodeId: stableId('sample'), classLevel: '10', topic } as const;
  const share = Math.min(1, count / topic.questions.length);
  return topic.questions
    .filter((_, index) => Math.ceil(index * share) !== Math.ceil((index + 1) * share))
    .map((source) => placeQuestion(placed, source))
    .map((template) => (template.source.pick ? mintVariant(template, seed) : writtenRow(template)));
}
