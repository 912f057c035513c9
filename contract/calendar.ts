/** The product's days are those of Indian Standard Time, which has no daylight saving. */

/** A calendar day, as YYYY-MM-DD. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const IST_OFFSET_MS = 330 * MINUTE_MS;

export function istDay(epochMs: number): Day {
  return new Date(epochMs + IST_OFFSET_MS).toISOString().slice(0, 10);
}

/** As HH:MM. */
export const istTime = (epochMs: number) =>
  new Date(epochMs + IST_OFFSET_MS).toISOString().slice(11, 16);

export function daysFromToday(days: number): Day {
  return istDay(Date.now() + days * DAY_MS);
}

export const addDays = (day: Day, days: number): Day => istDay(Date.parse(day) + days * DAY_MS);

export function startOfDay(day: Day): Date {
  return new Date(Date.parse(day) - IST_OFFSET_MS);
}

export function endOfDay(day: Day): Date {
  return new Date(startOfDay(day).getTime() + DAY_MS - 1);
}

/** Monday is 0. */
export const weekdayOf = (day: Day) => (new Date(day).getUTCDay() + 6) % 7;

export const mondayOf = (day: Day, weeksBack = 0): Day =>
  addDays(day, -weekdayOf(day) - 7 * weeksBack);
