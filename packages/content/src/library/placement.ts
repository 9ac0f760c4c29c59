import { ageBandOf, type ClassLevel } from '@study/shared';
import type { QuestionTemplate } from '../questions/row';
import type { QuestionSource } from '../questions/source';
import { stableId } from './ids';
import { findScenes, type TopicSource } from './topic';

/** A topic as one syllabus teaches it. */
export interface PlacedTopic {
  nodeId: string;
  classLevel: ClassLevel;
  topic: TopicSource;
}

export const lessonIdOf = ({ nodeId }: PlacedTopic, index: number): string =>
  stableId(nodeId, 'lesson', index);

/** Each of a topic's several lessons is a sub-topic. */
export const lessonNodeId = ({ nodeId, topic }: PlacedTopic, index: number): string =>
  topic.lessons.length > 1 ? stableId(nodeId, 'subtopic', index) : nodeId;

/** Ties a question to its topic, its family and the scene that teaches it. */
export function placeQuestion(placed: PlacedTopic, source: QuestionSource): QuestionTemplate {
  const [scene] = source.scene ? findScenes(placed.topic, source.scene) : [];
  return {
    source,
    familyId: stableId(placed.nodeId, 'question', source.id),
    nodeId: scene ? lessonNodeId(placed, scene.lessonIndex) : placed.nodeId,
    topicId: placed.nodeId,
    scene: scene
      ? { lessonId: lessonIdOf(placed, scene.lessonIndex), sceneId: scene.sceneId }
      : null,
    readAloud: ageBandOf(placed.classLevel) === 'early',
    reservesVariants: placed.classLevel === '10' || placed.classLevel === '12',
  };
}

/** For trying a question out, apart from any board or class. */
export function unplacedTemplate(source: QuestionSource, readAloud: boolean): QuestionTemplate {
  const id = stableId(source.id);
  return { source, familyId: id, nodeId: id, topicId: id, scene: null, readAloud };
}
