import type { Board, ClassLevel, Profile } from '@study/shared';
import { t } from 'i18next';

export function hasStreams(classLevel: ClassLevel | undefined): boolean {
  return classLevel === '11' || classLevel === '12';
}

/** The ICSE board calls its last two classes ISC. */
export function isIsc(board: Board | undefined, classLevel: ClassLevel): boolean {
  return board === 'ICSE' && hasStreams(classLevel);
}

export function className(level: ClassLevel): string {
  return level === 'KG' ? t('profiles.kindergarten') : t('profiles.classLevel', { level });
}

/** Such as "Class 10 · CBSE". */
export function schoolOf({ board, classLevel }: Pick<Profile, 'board' | 'classLevel'>): string {
  return `${className(classLevel)} · ${t(`profiles.boards.${isIsc(board, classLevel) ? 'ISC' : board}`)}`;
}
