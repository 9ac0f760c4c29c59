import { createCanvas } from '@napi-rs/canvas';
import {
  estimateSchedule,
  filmLesson,
  layoutText,
  paintPoster,
  type Canvas2D,
  type LessonScript,
  type QuestionRow,
} from '@study/content';
import { PALETTE } from '@study/shared';
import { questionCard, type Tile } from './question-card';
import { createSurface, widthFor } from './surface';

// Frames are shown at the lowest quality, pixel for pixel: what reads here reads on any phone.
const FRAME_HEIGHT = 240;
const TILE_WIDTH = widthFor(FRAME_HEIGHT);
const COLUMNS = 4;
const GAP = 12;
/** Just before a step ends, all its motion is over and its highlights are still on. */
const BEFORE_END_SEC = 0.01;

function frameTile(label: string, paint: (ctx: Canvas2D) => void): Tile {
  const caption = layoutText(label, { size: 15, maxWidth: TILE_WIDTH, colour: PALETTE.white });
  return {
    height: FRAME_HEIGHT + caption.height,
    draw(sheet) {
      const { canvas, ctx } = createSurface(FRAME_HEIGHT);
      paint(ctx);
      sheet.drawImage(canvas, 0, 0);
      caption.draw(sheet, 0, FRAME_HEIGHT + 2);
    },
  };
}

/** The title card, the poster, and each scene at its end and before each change of figure. */
function lessonTiles(script: LessonScript): Tile[] {
  const schedule = estimateSchedule(script);
  const shotAt = filmLesson(script, schedule);
  const frameBefore = (label: string, sec: number): Tile =>
    frameTile(label, (ctx) => shotAt(sec - BEFORE_END_SEC).paint(ctx));
  const scenes = schedule.scenes.flatMap(({ steps }, scene) =>
    steps.flatMap(({ endSec }, index) => {
      const next = steps[index + 1];
      const label = `${script.scenes[scene]?.id}${next ? ', before its next figure' : ''}`;
      return !next || next.step.figure ? frameBefore(label, endSec) : [];
    }),
  );
  return [
    frameBefore(`About ${schedule.durationSec} s`, schedule.scenes[0]?.startSec ?? 0),
    ...scenes,
    frameTile('Poster', (ctx) => paintPoster(ctx, script)),
  ];
}

/** A PNG of the lessons' scenes and then the questions, for their writer to look over. */
export function drawContactSheet(lessons: LessonScript[], questions: QuestionRow[]): Buffer {
  const cards = questions.map((question) => questionCard(question, TILE_WIDTH));
  const rows = [...lessons.map(lessonTiles), cards].flatMap((tiles) =>
    tiles.flatMap((_, index) =>
      index % COLUMNS === 0 ? [tiles.slice(index, index + COLUMNS)] : [],
    ),
  );
  const heightOf = (row: Tile[]): number =>
    Math.ceil(Math.max(...row.map((tile) => tile.height))) + GAP;
  const height = rows.reduce((sum, row) => sum + heightOf(row), GAP);
  const canvas = createCanvas(COLUMNS * (TILE_WIDTH + GAP) + GAP, height);
  const ctx = canvas.getContext('2d');
  ctx.fillStyle = PALETTE.night;
  ctx.fillRect(0, 0, canvas.width, height);
  let top = GAP;
  for (const row of rows) {
    row.forEach((tile, column) => {
      ctx.setTransform(1, 0, 0, 1, GAP + column * (TILE_WIDTH + GAP), top);
      tile.draw(ctx);
    });
    top += heightOf(row);
  }
  return canvas.encodeSync('png');
}
