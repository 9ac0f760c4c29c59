import type { FigureState } from '../figures';
import type { SceneLayout } from './layout';
import type { LineMoment } from './lines';
import type { TimedScene, TimedStep } from './schedule';

/** All that moves in a scene, from 0 to 1. Two equal moments make the same picture. */
export interface SceneMoment {
  entered: number;
  left: number;
  lines: LineMoment[];
  figures: (FigureState & { shown: number })[];
  /** How far the figure has moved aside for the lines. */
  aside: number;
  timer?: { secondsLeft: number; share: number };
}

// In seconds.
const MOTION = { enter: 0.45, leave: 0.25, line: 0.4, part: 0.6, glow: 0.3, stagger: 0.3 };

/** Eases from 0 to 1, quickly at first. */
export function eased(atSec: number, startSec: number, seconds: number): number {
  const share = Math.min(1, Math.max(0, (atSec - startSec) / seconds));
  return 1 - (1 - share) ** 3;
}

function figureState(steps: TimedStep[], atSec: number): FigureState {
  const reveal: Record<string, number> = {};
  const highlight: Record<string, number> = {};
  for (const { step, startSec, endSec } of steps) {
    const parts = step.reveal ?? [];
    const stagger = Math.min(MOTION.stagger, (endSec - startSec) / 2 / parts.length);
    parts.forEach((part, index) => {
      reveal[part] ??= eased(atSec, startSec + index * stagger, MOTION.part);
    });
    // A part lit in two steps running stays lit, as one glow fades just as the next grows.
    const glow = eased(atSec, startSec, MOTION.glow) - eased(atSec, endSec, MOTION.glow);
    for (const part of step.highlight ?? []) highlight[part] = (highlight[part] ?? 0) + glow;
  }
  return { reveal, highlight };
}

function timerAt(steps: TimedStep[], atSec: number): SceneMoment['timer'] {
  for (const { step, endSec } of steps) {
    const left = endSec - atSec;
    if (step.pause && left > 0 && left <= step.pause) {
      return { secondsLeft: Math.ceil(left), share: left / step.pause };
    }
  }
  return undefined;
}

export function momentOf(layout: SceneLayout, scene: TimedScene, atSec: number): SceneMoment {
  const { steps } = scene;
  const lines = layout.column?.lines ?? [];
  /** How far a motion that starts with a step has come. One with no such step never starts. */
  const since = (step: number | undefined, seconds: number, delay = 0): number => {
    const startSec = steps[step ?? steps.length]?.startSec;
    return startSec === undefined ? 0 : eased(atSec, startSec + delay, seconds);
  };
  const firstLine = lines[0]?.step;
  const opensWithLines =
    firstLine !== undefined && firstLine <= Math.max(0, layout.figures[0]?.step ?? 0);
  return {
    entered: eased(atSec, scene.startSec, MOTION.enter),
    left: eased(atSec, scene.endSec - MOTION.leave, MOTION.leave),
    aside: opensWithLines ? 1 : since(firstLine, MOTION.line),
    lines: lines.map(({ step, style }, index) => {
      const { startSec = 0, endSec = 0 } = steps[step] ?? {};
      // The first line waits for the figure to make room, and a wrong one is read before it is struck.
      const delay = index === 0 && !opensWithLines ? MOTION.line / 2 : 0;
      return {
        shown: since(step, MOTION.line, delay),
        current: 1 - since(lines[index + 1]?.step, MOTION.line),
        struck: style === 'wrong' ? since(step, MOTION.part, (endSec - startSec) * 0.6) : 0,
      };
    }),
    figures: layout.figures.map(({ step }, index) => {
      const next = layout.figures[index + 1]?.step;
      const arrived = step < 0 ? 1 : since(step, MOTION.line);
      const state = figureState(steps.slice(Math.max(0, step), next), atSec);
      return { ...state, shown: arrived - since(next, MOTION.line) };
    }),
    timer: timerAt(steps, atSec),
  };
}
