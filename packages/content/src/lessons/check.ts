import { closest } from 'fastest-levenshtein';
import { layoutText } from '../drawing';
import { figureProblems, layoutFigure, type FigureLayout } from '../figures';
import { speakMarkup, unspeakableIn } from '../speech';
import { layoutTitle, titleFits } from './cover';
import { SMALLEST } from './frame';
import { columnFits, HEADING_WIDTH, layoutScene, scaleToFit, STAGE } from './layout';
import { LINE_STYLES, type LessonScript, type Scene, type Step } from './script';

type Path = (string | number)[];

export interface LessonProblem {
  /** From the lesson, such as `['scenes', 2, 'steps', 0, 'say']`. */
  path: Path;
  message: string;
}

/** The problems that `find` names, or the one that it throws. */
function at(path: Path, find: () => string | string[] | false): LessonProblem[] {
  try {
    return [find() || []].flat().map((message) => ({ path, message }));
  } catch (error) {
    return [{ path, message: (error as Error).message }];
  }
}

function unspeakable(line: string, script: LessonScript): string | false {
  const signs = unspeakableIn(speakMarkup(line, script.pronounce));
  const quoted = signs.map((sign) => `"${sign}"`).join(', ');
  return (
    signs.length > 0 &&
    `The voice cannot say ${quoted}. Write it in words, or add it to the lesson's \`pronounce\`.`
  );
}

/** A scene's own fields, which are those of a step, then its steps. */
function entriesOf(scene: Scene, path: Path): { step: Step; path: Path }[] {
  const steps = (scene.steps ?? []).map((step, index) => ({
    step,
    path: [...path, 'steps', index],
  }));
  return [{ step: scene, path }, ...steps];
}

function wordProblems(step: Step, path: Path, script: LessonScript): LessonProblem[] {
  const { say, figure } = step;
  return [
    ...at([...path, 'say'], () => say !== undefined && unspeakable(say, script)),
    ...at([...path, 'figure'], () => figure !== undefined && figureProblems(figure)),
    ...LINE_STYLES.flatMap((style) =>
      at([...path, style], () => {
        layoutText(step[style] ?? '', { size: SMALLEST.line });
        return false;
      }),
    ),
  ];
}

function unknownPart(name: string, figure: FigureLayout | undefined): string | [] {
  if (!figure) return `There is no figure here to hold the part "${name}".`;
  if (figure.parts.includes(name)) return [];
  if (figure.parts.length === 0) return `This figure has no named parts, so no "${name}".`;
  const near = closest(name, figure.parts);
  return `The figure has no part "${name}". Did you mean "${near}"? It has: ${figure.parts.join(', ')}.`;
}

function partProblems(scene: Scene, scenePath: Path): LessonProblem[] {
  let figure: FigureLayout | undefined;
  let seen = new Set<string>();
  return entriesOf(scene, scenePath).flatMap(({ step, path }) => {
    if (step.figure) [figure, seen] = [layoutFigure(step.figure), new Set()];
    const { reveal = [], highlight = [] } = step;
    const late = reveal.filter((name) => seen.has(name));
    for (const name of [...reveal, ...highlight]) seen.add(name);
    return [
      ...at([...path, 'reveal'], () => [
        ...reveal.flatMap((name) => unknownPart(name, figure)),
        ...late.map((name) => `An earlier step already uses "${name}". Reveal it once, first.`),
      ]),
      ...at([...path, 'highlight'], () => highlight.flatMap((name) => unknownPart(name, figure))),
    ];
  });
}

function frameProblems(scene: Scene): string[] {
  const { heading, column, figures, figureBox } = layoutScene(scene);
  const problems = new Set<string>();
  if (heading.lineCount > 1 || heading.width > HEADING_WIDTH) {
    problems.add('The title does not fit on one line. Shorten it.');
  }
  if (figures.length === 0 && !column) {
    problems.add('The board is empty. Give the scene a figure, or a step that shows a line.');
  }
  if (column && !columnFits(column)) {
    const mend =
      column.width > STAGE.width ? 'Break the longest formula in two' : 'Split the scene';
    return [...problems, `The lines overflow the frame. ${mend}, or show less.`];
  }
  for (const { layout } of figures) {
    const { smallestText, width, height } = layout;
    const isLegible = (scale: number): boolean =>
      scale >= Math.max(0.5, SMALLEST.label / smallestText);
    if (isLegible(scaleToFit(layout, figureBox))) continue;
    const tallest = Math.floor(STAGE.height / Math.max(0.5, SMALLEST.label / smallestText));
    problems.add(
      isLegible(scaleToFit(layout, STAGE))
        ? 'The lines leave the figure too small to read at 240p. Shorten them, or move some to a new scene.'
        : `The figure (${width} by ${height}) is too small to read at 240p. Show less, and keep it under ${tallest} high.`,
    );
  }
  return [...problems];
}

function sceneProblems(scene: Scene, path: Path, script: LessonScript): LessonProblem[] {
  const words = entriesOf(scene, path).flatMap((entry) =>
    wordProblems(entry.step, entry.path, script),
  );
  try {
    return [
      ...words,
      ...partProblems(scene, path),
      ...frameProblems(scene).map((message) => ({ path, message })),
    ];
  } catch (error) {
    // What cannot be drawn has been reported at its own path, unless it is in the scene's title.
    return words.length > 0
      ? words
      : [{ path: [...path, 'title'], message: (error as Error).message }];
  }
}

/** All that would make the lesson's video wrong, hard to read or badly spoken. */
export function checkLesson(script: LessonScript): LessonProblem[] {
  return [
    ...at(['title'], () =>
      titleFits(layoutTitle(script.title))
        ? unspeakable(script.title, script)
        : 'The title does not fit its card. Shorten it.',
    ),
    ...script.scenes.flatMap((scene, index) => sceneProblems(scene, ['scenes', index], script)),
  ];
}
