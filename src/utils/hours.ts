import { addDays, istDay, type Day } from '../../contract/calendar';
import { MAX_DAYS_AHEAD, slotFault, slotsOf } from '../../contract/dining.rules';
import type { Span, Week } from '../../contract/hours.rules';

const twoDigits = (value: number) => String(value).padStart(2, '0');
const clock = (minutes: number) =>
  `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;

export const spanText = ([from, to]: Span) =>
  `${clock(from)}–${to === 24 * 60 ? '24:00' : clock(to)}`;

const A_MONDAY = '2024-01-01';

/** Neighbouring days with the same hours, each given as a date that falls on it. */
export function runsOf(week: Week) {
  const runs: { first: Day; last: Day; spans: string[] }[] = [];
  week.forEach((each, weekday) => {
    const [day, spans, run] = [
      addDays(A_MONDAY, weekday),
      each.map(spanText),
      runs[runs.length - 1],
    ];
    if (run?.spans.join() === spans.join()) run.last = day;
    else runs.push({ first: day, last: day, spans });
  });
  return runs;
}

export const freeSlots = (day: Day, week: Week, now: number) =>
  slotsOf(day).filter(slot => !slotFault(slot, week, now));

export const bookableDays = (week: Week, now: number): Day[] =>
  Array.from({ length: MAX_DAYS_AHEAD + 1 }, (_, ahead) => addDays(istDay(now), ahead)).filter(
    day => slotsOf(day).some(slot => !slotFault(slot, week, now)),
  );
