import { color } from './tokens';

/** The colours of the mascot, the avatars and the subjects. Never for text. */
export const paint = {
  ...color,
  feather: '#58BF63',
  featherDark: '#35A04F',
  featherLight: '#CDEE9B',
  beak: '#E85A41',
  beakDark: '#9E2F22',
  rose: '#F79AAE',
  lilac: '#C5B1F0',
  tiger: '#F59433',
  elephant: '#A9B6CC',
  elephantDark: '#8E9DB8',
  peacock: '#2678C8',
  monkey: '#9A6743',
  monkeyFace: '#FBDDBA',
} as const;
