import type { Day } from '@study/shared';

const LONG_DATE = { day: 'numeric', month: 'long', year: 'numeric' } as const;

/** As India writes it, such as "6 March 2027". */
export function formatDay(day: Day, parts: Intl.DateTimeFormatOptions = LONG_DATE): string {
  return new Date(day).toLocaleDateString('en-IN', { ...parts, timeZone: 'UTC' });
}
