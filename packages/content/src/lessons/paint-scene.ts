import { PALETTE } from '@study/shared';
import { drawPicture, layoutText, type Canvas2D } from '../drawing';
import type { FigureLayout, FigureState } from '../figures';
import { BOARD, faded, fillBox, fillDisc, mix, paintCard, paintGround } from './frame';
import type { Box, Look } from './frame';
import { scaleToFit, STAGE, type SceneLayout } from './layout';
import { paintColumn } from './lines';
import type { SceneMoment } from './moment';

const HEADING_MIDDLE = BOARD.y / 2 + 1;
const BOARD_RIGHT = BOARD.x + BOARD.width;

/** Draws a figure as large as fits, in the middle of the box. */
export function paintFigure(
  ctx: Canvas2D,
  figure: FigureLayout,
  box: Box,
  state?: FigureState,
): void {
  const scale = scaleToFit(figure, box);
  ctx.save();
  ctx.translate(box.x + box.width / 2, box.y + box.height / 2);
  ctx.scale(scale, scale);
  ctx.translate(-figure.width / 2, -figure.height / 2);
  figure.draw(ctx, state);
  ctx.restore();
}

/** A pill at the right of the heading, with room on its left for a dial. Returns that spot. */
function paintPill(ctx: Canvas2D, words: string, colour: string, room: number): number {
  const label = layoutText(words, { size: 15, weight: 'bold', colour: PALETTE.white });
  const width = label.width + 24 + room;
  const x = BOARD_RIGHT - width;
  fillBox(ctx, { x, y: HEADING_MIDDLE - 13, width, height: 26 }, 13, colour);
  label.draw(ctx, x + 12 + room, HEADING_MIDDLE - label.height / 2);
  return x + room / 2;
}

function paintTimer(ctx: Canvas2D, timer: NonNullable<SceneMoment['timer']>, look: Look): void {
  const x = paintPill(ctx, 'Think', look.strong, 26);
  fillDisc(ctx, x, HEADING_MIDDLE, 20, PALETTE.white);
  Object.assign(ctx, { strokeStyle: look.strong, lineWidth: 4, lineCap: 'round' });
  ctx.beginPath();
  ctx.arc(x, HEADING_MIDDLE, 16, -Math.PI / 2, (2 * timer.share - 0.5) * Math.PI);
  ctx.stroke();
  const count = layoutText(String(timer.secondsLeft), { size: 18, weight: 'bold' });
  count.draw(ctx, x - count.width / 2, HEADING_MIDDLE - count.height / 2);
}

function paintHeading(ctx: Canvas2D, { look, heading }: SceneLayout, moment: SceneMoment): void {
  fillDisc(ctx, BOARD.x + 17, HEADING_MIDDLE, 17, PALETTE.white);
  drawPicture(ctx, look.picture, BOARD.x + 5, HEADING_MIDDLE - 12, 24);
  heading.draw(ctx, BOARD.x + 43, HEADING_MIDDLE - heading.height / 2);
  if (moment.timer) paintTimer(ctx, moment.timer, look);
  else if (look.label) paintPill(ctx, look.label, look.strong, 0);
}

function paintBoard(ctx: Canvas2D, layout: SceneLayout, moment: SceneMoment): void {
  const { figureBox, column } = layout;
  const moved = (side: keyof Box): number => mix(STAGE[side], figureBox[side], moment.aside);
  const box = { x: moved('x'), y: moved('y'), width: moved('width'), height: moved('height') };
  layout.figures.forEach((figure, index) => {
    const state = moment.figures[index];
    faded(ctx, state?.shown ?? 0, () => paintFigure(ctx, figure.layout, box, state));
  });
  if (!column) return;
  ctx.translate(column.x, column.y);
  paintColumn(ctx, column, moment.lines, layout.look);
}

/** `before` is the look of the scene before, which this one's ground fades in over. */
export function paintScene(
  ctx: Canvas2D,
  layout: SceneLayout,
  moment: SceneMoment,
  before: Look,
): void {
  if (moment.entered < 1) paintGround(ctx, before);
  faded(ctx, moment.entered, () => paintGround(ctx, layout.look));
  paintCard(ctx, BOARD);
  faded(ctx, moment.entered - moment.left, () => {
    paintHeading(ctx, layout, moment);
    paintBoard(ctx, layout, moment);
  });
}
