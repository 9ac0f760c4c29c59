import type { Library } from '../../library/load';
import { findScenes, type TopicSource } from '../../library/topic';
import { flag, type Finding, type TopicRule } from '../rule';

/** A topic is in a syllabus, its prerequisites exist and never lead back, and its scenes exist. */
export const links: TopicRule = (topic, { library, id, classLevels }) => [
  ...flag(
    classLevels.length === 0,
    ['title'],
    `No syllabus lists this topic. Add ${id} to a chapter's \`topics\`.`,
  ),
  ...topic.needs.flatMap((need, index) => {
    const at = ['needs', index];
    if (!library.topics.has(need))
      return flag(true, at, `There is no topic ${need}. Mend the name, or remove it.`);
    const loop = pathTo(id, need, library, new Set());
    return flag(
      loop,
      at,
      `The prerequisites go in a circle: ${id} → ${loop?.join(' → ')}. Remove one.`,
    );
  }),
  ...topic.questions.flatMap(({ scene }, index) => sceneFindings(topic, scene, index)),
];

function sceneFindings(topic: TopicSource, scene: string | undefined, index: number): Finding[] {
  const at = ['questions', index, 'scene'];
  const found = scene === undefined ? [] : findScenes(topic, scene);
  const ids = topic.lessons.flatMap((lesson) => lesson.scenes.map(({ id }) => id));
  return [
    ...flag(
      found.length === 0,
      at,
      `Set \`scene\` to the scene that teaches this: ${ids.join(', ')}.`,
    ),
    ...flag(
      found.length > 1,
      at,
      `Several lessons have this scene. Write 1/${scene} or 2/${scene}.`,
    ),
  ];
}

function pathTo(
  goal: string,
  from: string,
  library: Library,
  seen: Set<string>,
): string[] | undefined {
  if (from === goal) return [goal];
  if (seen.has(from) || !library.topics.has(from)) return undefined;
  seen.add(from);
  for (const need of library.topics.openIfSound(from)?.data.needs ?? []) {
    const rest = pathTo(goal, need, library, seen);
    if (rest) return [from, ...rest];
  }
  return undefined;
}
