import { questions, questionTemplates } from '@study/db';
import {
  bandOfDifficulty,
  inBand,
  lastSeen,
  PACK_BAND_SIZE,
  type Candidate,
  type Learner,
} from '@study/engine';
import type { Band, Topic } from '@study/shared';
import { and, eq, sql } from 'drizzle-orm';
import { anyOf } from '#lib/any-of';
import type { Runtime } from '#lib/runtime';
import { canMint, mintVariants, type Order } from '#services/practice/minting';
import { isOpenToPractice } from '#services/practice/released';

/** So that a miss can always be followed by one like it. */
const LEAST_OF_A_FAMILY = 2;

export interface PoolRequest {
  profileId: string;
  topics: Topic[];
  history: Pick<Learner, 'progress' | 'now'>;
  /** The bands of a topic to top up with fresh variants. */
  bandsOf: (topic: Topic) => readonly Band[];
}

export interface Pool {
  candidates: Candidate[];
  /** Whether a template can still add to that topic and band. */
  canGrow: (topic: Topic, band: Band) => boolean;
}

function holdersOf({ id, subtopics }: Topic): string[] {
  return [id, ...subtopics.map((subtopic) => subtopic.id)];
}

function readQuestions(
  { db }: Runtime,
  profileId: string,
  nodeIds: string[],
): Promise<(Candidate & { isOpen: boolean })[]> {
  const { id, topicId, familyId, difficulty } = questions;
  return db
    .select({
      id,
      topicId,
      familyId,
      difficulty,
      isOpen: sql<boolean>`${isOpenToPractice(profileId)}`,
    })
    .from(questions)
    .where(
      and(
        anyOf(questions.nodeId, nodeIds),
        eq(questions.published, true),
        eq(questions.retired, false),
      ),
    );
}

/** The questions that a child may practise in those topics, minting where fresh ones run low. */
export async function practicePool(runtime: Runtime, request: PoolRequest): Promise<Pool> {
  const { profileId, topics, history, bandsOf } = request;
  const nodeIds = topics.flatMap(holdersOf);
  const { id, nodeId, difficulty, published } = questionTemplates;
  const templates = await runtime.db
    .select({ id, nodeId, difficulty })
    .from(questionTemplates)
    .where(and(anyOf(nodeId, nodeIds), eq(published, true)));
  let rows = await readQuestions(runtime, profileId, nodeIds);

  const variantsOf = (templateId: string): typeof rows =>
    rows.filter(({ familyId }) => familyId === templateId);
  const mintable = (topic: Topic, band: Band): typeof templates =>
    templates.filter(
      (template) =>
        holdersOf(topic).includes(template.nodeId) &&
        bandOfDifficulty(template.difficulty) === band &&
        canMint(runtime, template.id, variantsOf(template.id).length),
    );
  const isFresh = (row: (typeof rows)[number]): boolean =>
    row.isOpen && lastSeen(history, row.id) === 0;

  /** A band's templates share the work, so that a pack mixes them. */
  function ordersFor(topic: Topic, band: Band): Order[] {
    const sharing = mintable(topic, band);
    const fresh = inBand(rows, band).filter((row) => row.topicId === topic.id && isFresh(row));
    const fromOthers = fresh.filter(
      ({ familyId }) => !sharing.some((template) => template.id === familyId),
    );
    const share = Math.max(
      LEAST_OF_A_FAMILY,
      Math.ceil((PACK_BAND_SIZE - fromOthers.length) / sharing.length),
    );
    return sharing.flatMap(({ id: templateId }) => {
      const variants = variantsOf(templateId);
      const count = share - variants.filter(isFresh).length;
      return count > 0
        ? [{ templateId, count, knownIds: variants.map((variant) => variant.id) }]
        : [];
    });
  }

  // A template that proves spent leaves its share to the others, in one more round.
  for (let round = 0; round < 2; round++) {
    const orders = topics.flatMap((topic) =>
      bandsOf(topic).flatMap((band) => ordersFor(topic, band)),
    );
    if (orders.length === 0) break;
    await mintVariants(runtime, orders);
    rows = await readQuestions(runtime, profileId, nodeIds);
  }
  return {
    candidates: rows.filter(({ isOpen }) => isOpen),
    canGrow: (topic, band) => mintable(topic, band).length > 0,
  };
}
