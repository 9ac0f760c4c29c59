import { layoutText, type TextLayout, type TextStyle } from '../drawing';
import { layoutFigure, type FigureLayout } from '../figures';
import { BOARD, inset, LOOKS, SMALLEST, type Box, type Look } from './frame';
import { linesOf, setColumn, type Column, type Line } from './lines';
import { stepsOf, type Scene } from './script';

export interface SceneFigure {
  /** The step that brings it in; -1 for the scene's own. */
  step: number;
  layout: FigureLayout;
}

interface Arrangement {
  /** Where figures go once there are lines beside them. */
  figureBox: Box;
  column?: Column & { x: number; y: number };
}

export interface SceneLayout extends Arrangement {
  look: Look;
  heading: TextLayout;
  figures: SceneFigure[];
}

export const STAGE = inset(BOARD, 14, 7);
export const HEADING_WIDTH = 440;

const LINE_SIZES = [52, 44, 38, 34, 30, 27, 24, 22, 20, SMALLEST.line];
const HEADING_SIZES = [22, 20, SMALLEST.line];
const COLUMN_SHARES = [0.3, 0.4, 0.5, 0.6];
const LARGEST_SCALE = 3.2;
const GUTTER = 10;
// Past these, larger is no easier to read.
const COMFORTABLE = { line: 28, scale: 1.4 };

export const scaleToFit = ({ width, height }: FigureLayout, box: Box): number =>
  Math.min(LARGEST_SCALE, box.width / width, box.height / height);

/** Text at the first of the sizes that fits, or else at the last. */
export function fitText(
  markup: string,
  sizes: number[],
  room: { width: number; height: number },
  style: Omit<TextStyle, 'size'>,
): TextLayout {
  const [size = SMALLEST.line, ...smaller] = sizes;
  const text = layoutText(markup, { ...style, size, maxWidth: room.width });
  const fits = text.width <= room.width && text.height <= room.height;
  return fits || smaller.length === 0 ? text : fitText(markup, smaller, room, style);
}

export function figuresOf(scene: Scene): SceneFigure[] {
  return [scene, ...stepsOf(scene)].flatMap(({ figure }, index) =>
    figure ? { step: index - 1, layout: layoutFigure(figure) } : [],
  );
}

export const columnFits = ({ width, height }: Column): boolean =>
  width <= STAGE.width && height <= STAGE.height - GUTTER;

const centred = (length: number, start: number, room: number): number =>
  start + (room - length) / 2;

function beside(column: Column, figures: SceneFigure[]): Required<Arrangement> {
  const room = { ...STAGE, width: STAGE.width - column.width - GUTTER };
  const width = Math.max(...figures.map(({ layout }) => layout.width * scaleToFit(layout, room)));
  const spare = (room.width - width) / 3;
  const x = STAGE.x + width + GUTTER + 2 * spare;
  return {
    figureBox: { ...STAGE, x: STAGE.x + spare, width },
    column: { ...column, x, y: centred(column.height, STAGE.y, STAGE.height) },
  };
}

function below(column: Column, figures: SceneFigure[]): Required<Arrangement> {
  const gap = figures.length > 0 ? GUTTER / 2 : 0;
  const room = { ...STAGE, height: STAGE.height - column.height - 2 * gap };
  const heights = figures.map(({ layout }) => layout.height * scaleToFit(layout, room));
  const height = Math.max(0, ...heights);
  const y = centred(height, STAGE.y, room.height);
  const x = centred(column.width, STAGE.x, STAGE.width);
  return { figureBox: { ...STAGE, y, height }, column: { ...column, x, y: y + height + gap } };
}

/** Rewards large lines and a large figure, but first that both can be read at all. */
function merit({ column, figureBox }: Required<Arrangement>, figures: SceneFigure[]): number {
  const upTo = (value: number, enough: number): number =>
    Math.log(Math.min(value, enough)) + 0.2 * Math.log(value);
  const figureMerits = figures.map(({ layout }) => {
    const scale = Math.max(0.01, scaleToFit(layout, figureBox));
    const isLegible = layout.smallestText * scale >= SMALLEST.label;
    return 1.5 * upTo(scale, COMFORTABLE.scale) - (isLegible ? 0 : 10);
  });
  const wrapping = (0.25 * column.wraps) / column.lines.length;
  const lineMerit = upTo(column.size, COMFORTABLE.line) - wrapping;
  const figureMerit = figures.length > 0 ? Math.min(...figureMerits) : 0;
  return columnFits(column) ? lineMerit + figureMerit : -100 - column.size - column.wraps;
}

function arrange(lines: Line[], figures: SceneFigure[], numbered: boolean): Arrangement {
  if (lines.length === 0) return { figureBox: STAGE };
  // Only one or two things on the board may be set as large as a picture.
  const things = lines.length + Math.min(1, figures.length);
  const sizes = LINE_SIZES.filter((size) => things <= 2 || size <= 34);
  const choices = sizes.flatMap((size) => {
    const column = (share: number): Column => setColumn(lines, size, STAGE.width * share, numbered);
    const shares = figures.length > 0 ? COLUMN_SHARES : [];
    return [below(column(0.96), figures), ...shares.map((share) => beside(column(share), figures))];
  });
  return choices.reduce((best, next) =>
    merit(next, figures) > merit(best, figures) ? next : best,
  );
}

/** Throws if a formula, picture or figure in the scene cannot be drawn. */
export function layoutScene(scene: Scene): SceneLayout {
  const figures = figuresOf(scene);
  const lines = linesOf(stepsOf(scene));
  const room = { width: HEADING_WIDTH, height: 36 };
  return {
    look: LOOKS[scene.kind ?? 'plain'],
    heading: fitText(scene.title, HEADING_SIZES, room, { weight: 'bold' }),
    figures,
    ...arrange(lines, figures, scene.kind === 'recap' && lines.length > 1),
  };
}
