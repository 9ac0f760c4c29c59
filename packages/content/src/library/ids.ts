import { createHash } from 'node:crypto';
import { v5 as nameBasedUuid } from 'uuid';

// Children's histories hang on these ids. Changing how any is made cuts that history loose.
const NAMESPACE = '5d0f6c1e-8a43-4b7e-9c52-31e7a9b4d608';

/** The same parts always give the same UUID. */
export function stableId(...parts: (string | number)[]): string {
  return nameBasedUuid(parts.join('\n'), NAMESPACE);
}

export function contentHash(content: unknown): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 32);
}

export const subjectNodeId = (syllabusId: string): string => stableId('subject', syllabusId);

/** Leaves the chapter out, so that a topic can move between chapters. */
export const topicNodeId = (syllabusId: string, topicId: string): string =>
  stableId('topic', syllabusId, topicId);
