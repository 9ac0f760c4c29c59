import { PALETTE } from '@study/shared';
import { drawPicture, type Canvas2D, type TextLayout } from '../drawing';
import { layoutFigure, type FigureLayout } from '../figures';
import { faded, fillBox, fillDisc, FRAME, inset, LOOKS, paintCard, paintGround } from './frame';
import { paintHill } from './frame';
import { fitText } from './layout';
import { paintFigure } from './paint-scene';
import { stepsOf, type LessonScript, type SceneKind } from './script';

export interface Cover {
  title: TextLayout;
  figure?: FigureLayout;
}

const TITLE_ROOM = { width: 300, height: 200 };
const TITLE_SIZES = [46, 40, 35, 30, 26, 22];
const PICTURE_CARD = { x: 362, y: 66, width: 246, height: 206 };
const WORDY_KINDS = ['table', 'journal'];
const POSTER_LOOKS = [LOOKS.idea, LOOKS.hook, LOOKS.try, LOOKS.recap, LOOKS.mistake];

/** How well a scene's figure stands for the whole lesson. */
const APTNESS: Record<SceneKind, number> = {
  idea: 1,
  hook: 0.9,
  recap: 0.8,
  example: 0.7,
  try: 0.5,
  mistake: 0.1,
};

/** The figure of the main idea, unless it is mostly words or would be a thin strip. */
function bestFigure(script: LessonScript): FigureLayout | undefined {
  const ranked = script.scenes.flatMap((scene) =>
    [scene, ...stepsOf(scene)].flatMap(({ figure }) => {
      if (!figure) return [];
      const layout = layoutFigure(figure);
      const shape = layout.width / layout.height / (FRAME.width / FRAME.height);
      const isWordy = WORDY_KINDS.some((kind) => kind in figure);
      const filled = Math.sqrt(Math.min(shape, 1 / shape));
      return { layout, rank: APTNESS[scene.kind ?? 'example'] * filled * (isWordy ? 0.3 : 1) };
    }),
  );
  return ranked.sort((a, b) => b.rank - a.rank)[0]?.layout;
}

export const layoutTitle = (title: string): TextLayout =>
  fitText(title, TITLE_SIZES, TITLE_ROOM, { weight: 'bold' });

export const titleFits = ({ width, height }: TextLayout): boolean =>
  width <= TITLE_ROOM.width && height <= TITLE_ROOM.height;

export const layoutCover = (script: LessonScript): Cover => ({
  title: layoutTitle(script.title),
  figure: bestFigure(script),
});

function paintCloud(ctx: Canvas2D, x: number, y: number, size: number): void {
  fillBox(ctx, { x, y, width: size * 3.4, height: size }, size / 2, PALETTE.white);
  fillDisc(ctx, x + size * 1.2, y + size * 0.1, size * 0.7, PALETTE.white);
  fillDisc(ctx, x + size * 2.2, y + size * 0.2, size * 0.55, PALETTE.white);
}

/** The card that opens the video. `entered` runs from 0 to 1 as its words and picture settle. */
export function paintTitleCard(ctx: Canvas2D, { title, figure }: Cover, entered: number): void {
  fillBox(ctx, { x: 0, y: 0, ...FRAME }, 0, PALETTE.skyLight);
  faded(ctx, 0.4, () => fillDisc(ctx, 590, 56, 64, PALETTE.sunTint));
  fillDisc(ctx, 590, 56, 44, PALETTE.sun);
  paintCloud(ctx, 44, 30, 18);
  paintCloud(ctx, 290, 26, 12);
  paintHill(ctx, 300, -50, PALETTE.grassTint);
  paintHill(ctx, 326, 44, PALETTE.grass);

  const rise = (1 - entered) * 16;
  const top = 160 - title.height / 2 + rise;
  title.draw(ctx, 40, top);
  const rule = { x: 40, y: top + title.height + 8, width: 8 + 56 * entered, height: 8 };
  fillBox(ctx, rule, 4, PALETTE.white);
  const card = { ...PICTURE_CARD, y: PICTURE_CARD.y + 2 * rise };
  paintCard(ctx, card);
  if (figure) paintFigure(ctx, figure, inset(card, 12));
  else drawPicture(ctx, 'books', card.x + (card.width - 150) / 2, card.y + 28, 150);
}

/** The lesson's best figure, large enough for a thumbnail. Lists print the title beside it. */
export function paintPoster(ctx: Canvas2D, script: LessonScript): void {
  const cover = layoutCover(script);
  if (!cover.figure) return paintTitleCard(ctx, cover, 1);
  const card = inset({ x: 0, y: 0, ...FRAME }, 40, 24);
  // Any steady choice will do: it only keeps a list of posters from being all one colour.
  const look = POSTER_LOOKS[script.title.length % POSTER_LOOKS.length] ?? LOOKS.plain;
  paintGround(ctx, look);
  faded(ctx, 0.35, () => fillBox(ctx, { x: 0, y: 0, ...FRAME }, 0, look.soft));
  paintCard(ctx, card);
  paintFigure(ctx, cover.figure, inset(card, 16));
}
