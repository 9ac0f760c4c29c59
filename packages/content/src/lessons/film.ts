import type { Canvas2D } from '../drawing';
import { layoutCover, paintTitleCard, type Cover } from './cover';
import { FRAME } from './frame';
import { layoutScene } from './layout';
import { eased, momentOf } from './moment';
import { paintScene } from './paint-scene';
import type { Schedule } from './schedule';
import type { LessonScript } from './script';

export interface Shot {
  /** Equal for two shots that look the same, so that a still picture is painted once. */
  key: string;
  /** Paints the whole of `FRAME`. */
  paint(ctx: Canvas2D): void;
}

const TITLE_SETTLES_SEC = 0.7;

function slideAway(ctx: Canvas2D, cover: Cover, share: number): void {
  if (share === 1) return;
  ctx.save();
  ctx.translate(0, -FRAME.height * share);
  paintTitleCard(ctx, cover, 1);
  ctx.restore();
}

/** Lays the lesson out once, and returns what is on screen at any time. */
export function filmLesson(script: LessonScript, schedule: Schedule): (atSec: number) => Shot {
  const cover = layoutCover(script);
  const layouts = script.scenes.map(layoutScene);
  return (atSec) => {
    const index = schedule.scenes.findLastIndex(({ startSec }) => startSec <= atSec);
    const [layout, timed] = [layouts[index], schedule.scenes[index]];
    if (!layout || !timed) {
      const entered = eased(atSec, 0, TITLE_SETTLES_SEC);
      return { key: String(entered), paint: (ctx) => paintTitleCard(ctx, cover, entered) };
    }
    const moment = momentOf(layout, timed, atSec);
    // The video ends on the last scene, not on an empty board.
    if (index === layouts.length - 1) moment.left = 0;
    return {
      key: JSON.stringify([index, moment], (_, value: unknown) =>
        typeof value === 'number' ? Math.round(value * 500) : value,
      ),
      paint(ctx) {
        paintScene(ctx, layout, moment, (layouts[index - 1] ?? layout).look);
        if (index === 0) slideAway(ctx, cover, moment.entered);
      },
    };
  };
}
