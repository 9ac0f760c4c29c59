import { color } from '@/theme';

export const WORLDS = {
  child: { ground: color.cream, top: color.sky, text: color.ink, isDark: false },
  paper: { ground: color.paper, top: color.paper, text: color.ink, isDark: false },
  exam: { ground: color.white, top: color.white, text: color.ink, isDark: false },
  plum: { ground: color.plum, top: color.plum, text: color.white, isDark: true },
  player: { ground: color.night, top: color.night, text: color.white, isDark: true },
} as const;

export type World = keyof typeof WORLDS;
