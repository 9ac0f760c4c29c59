import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// India has one time zone and no daylight saving.
const INDIA_OFFSET_MS = 5.5 * HOUR_MS;

/** Milliseconds since 1970, by the server's clock. */
export const instantSchema = z.int().min(0).max(8.64e15);
export type Instant = number;

/** A calendar date, `YYYY-MM-DD`. */
export const daySchema = z.iso.date();
export type Day = string;

/** The date in India at that instant. */
export function dayOf(instant: Instant): Day {
  return new Date(instant + INDIA_OFFSET_MS).toISOString().slice(0, 10);
}

/** Midnight in India at the start of that date. */
export function startOfDay(day: Day): Instant {
  return Date.parse(day) - INDIA_OFFSET_MS;
}

export function addDays(day: Day, count: number): Day {
  return dayOf(startOfDay(day) + count * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
