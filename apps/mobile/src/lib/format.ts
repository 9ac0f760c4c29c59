import type { Day } from '@study/shared';

const LONG_DATE = { day: 'numeric', month: 'long', year: 'numeric' } as const;

/** As India writes it, such as "6 March 2027". */
export function formatDay(day: Day, parts: Intl.DateTimeFormatOptions = LONG_DATE): string {
  return new Date(day).toLocaleDateString('en-IN', { ...parts, timeZone: 'UTC' });
}

/** A length of time as a clock shows it, such as "4:05" or "1:04:05". */
export function formatClock(totalSeconds: number): string {
  const [hours, minutes] = [Math.floor(totalSeconds / 3600), Math.floor(totalSeconds / 60) % 60];
  const padded = (value: number): string => String(value).padStart(2, '0');
  const seconds = padded(Math.floor(totalSeconds) % 60);
  return hours > 0 ? `${hours}:${padded(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
