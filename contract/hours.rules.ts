/** Opening hours, in the weekly part of OpenStreetMap's notation: `Mo-Fr 12:00-15:00,19:00-23:00; Sa 18:00-02:00`. */
import { addDays, istDay, MINUTE_MS, startOfDay, weekdayOf } from './calendar';

/** Minutes from the start of the day on which it opens, so a night's end is past 1,440. */
export type Span = [from: number, to: number];

/** Each day's spans, from Monday. */
export type Week = Span[][];

const DAY_MINUTES = 24 * 60;
const DAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const EVERY_DAY = DAYS.map((_, day) => day);

const dayNamed = (word: string) => DAYS.findIndex(day => word.length > 1 && day.startsWith(word));

function readDays(list: string | undefined): number[] | undefined {
  if (list === undefined || list === 'daily') return EVERY_DAY;
  const days: number[] = [];
  // Public holidays are not known here. The restaurant declines a request for one.
  for (const range of list.split(',').filter(word => word !== 'ph')) {
    const [first = -1, last = first, ...more] = range.split('-').map(dayNamed);
    if (first < 0 || last < 0 || more.length > 0) return undefined;
    days.push(...EVERY_DAY.slice(0, ((last - first + 7) % 7) + 1).map(n => (first + n) % 7));
  }
  return days;
}

function readSpans(list: string): Span[] | undefined {
  if (list === 'off' || list === 'closed') return [];
  const spans: Span[] = [];
  for (const span of list.split(',')) {
    const parts = /^(\d\d?):([0-5]\d)-(\d\d?):([0-5]\d)$/.exec(span);
    if (!parts) return undefined;
    const minutesAt = (at: number) => Number(parts[at]) * 60 + Number(parts[at + 1]);
    const [from, to] = [minutesAt(1), minutesAt(3)];
    // 7:00-11:00 may be an evening, and 11:00-3:00 a lunch.
    const mayBeTwelveHour = /(^|-)[1-9]:/.test(span) && !/(^|-)(0\d?|1[3-9]|[2-4]\d):/.test(span);
    if (mayBeTwelveHour || from >= DAY_MINUTES || to > from + DAY_MINUTES) return undefined;
    spans.push([from, to > from ? to : to + DAY_MINUTES]);
  }
  return spans;
}

/** The week, or the first rule that cannot be read. No hours means any time. */
export function readHours(text: string | null): Week | string {
  const week: Week = DAYS.map(() => (text ? [] : [[0, DAY_MINUTES]]));
  for (const typed of (text ?? '').split(/[;\n]/).filter(rule => rule.trim() !== '')) {
    const rule = typed
      .toLowerCase()
      .replace('24/7', '00:00-24:00')
      .replace(/[–—]/g, '-')
      .replace(/\s*([,-])\s*/g, '$1')
      .trim();
    // A rule replaces what earlier ones said of its days. One after a comma adds to that.
    for (const [at, part] of rule
      .replace(/(\d|off|closed),([a-z])/g, '$1;$2')
      .split(';')
      .entries()) {
      const [, named, times = ''] = /^(?:([a-z,-]+):?\s+)?(\S+)$/.exec(part) ?? [];
      const [days, spans] = [readDays(named), readSpans(times)];
      if (!days || !spans) return typed.trim();
      for (const day of days)
        week[day] = [...(at > 0 && spans.length > 0 ? (week[day] ?? []) : []), ...spans];
    }
  }
  return week;
}

/** Of hours that were checked when they were saved. */
export const weekOf = (hours: string | null) => readHours(hours) as Week;

/** By the Indian clock. A night's hours belong to the day on which they began. */
export function isOpenAt(week: Week, epochMs: number): boolean {
  const today = istDay(epochMs);
  return [today, addDays(today, -1)].some(day => {
    const minute = (epochMs - startOfDay(day).getTime()) / MINUTE_MS;
    return week[weekdayOf(day)]?.some(([from, to]) => from <= minute && minute < to);
  });
}
