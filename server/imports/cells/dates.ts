import { istDay, MINUTE_MS, startOfDay, type Day } from '../../../contract/calendar';
import type { DateOrder } from '../../../contract/imports';
import { quote } from '../../records/change';
import { unaccented } from '../../text';
import { BadCell } from '../refusal';
import { text } from './text';

const short = text(60);

const MONTH_NAMES = ['en', 'fr'].flatMap(language => {
  const format = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, index) => ({
    name: unaccented(format.format(Date.UTC(2000, index))),
    month: index + 1,
  }));
});

const ZONED_INSTANT = /^(\d{4}-\d\d-\d\d)[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const TIME_OF_DAY = /,?[t ]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$/;

function partsOf(cell: string): string[] {
  return unaccented(cell.slice(0, 60))
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(/(?<=\d)(st|nd|rd|th|er)\b/, '')
    .replace(/^(2\d{3})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[-/., ]+/);
}

const isSmallNumber = (part = '') => /^\d\d?$/.test(part);

/** The order of day and month that this date alone proves, if it proves one. */
export function dateOrderShownBy(cell: string): DateOrder | undefined {
  const [first, second] = partsOf(cell);
  if (!isSmallNumber(first) || !isSmallNumber(second)) return undefined;
  if (Number(first) > 12 === Number(second) > 12) return undefined;
  return Number(first) > 12 ? 'dmy' : 'mdy';
}

function yearMonthDay(cell: string, order: DateOrder | undefined): string[] {
  const parts = partsOf(cell);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return [];
  if (/^\d{4}$/.test(first)) return parts;
  if (!isSmallNumber(first)) return [third, first, second];
  if (!isSmallNumber(second)) return [third, second, first];
  if (!order && Number(first) !== Number(second) && Number(first) <= 12 && Number(second) <= 12) {
    throw new BadCell(
      `${quote(cell)} may have the day or the month first, and no other date in the file settles it. Import with --dates dmy or --dates mdy`,
    );
  }
  return order === 'mdy' ? [third, first, second] : [third, second, first];
}

function monthNumber(part: string): number | undefined {
  if (isSmallNumber(part)) return Number(part);
  const months = MONTH_NAMES.filter(({ name }) => part.length >= 3 && name.startsWith(part));
  return months.every(({ month }) => month === months[0]?.month) ? months[0]?.month : undefined;
}

export function readDate(cell: string, { dateOrder }: { dateOrder: DateOrder | undefined }): Day {
  const zonedDay = ZONED_INSTANT.exec(short(cell))?.[1];
  const [year = '', month = '', day = ''] = yearMonthDay(zonedDay ?? cell, dateOrder);
  const written = [
    year.length === 2 ? `20${year}` : year,
    String(monthNumber(month)).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');

  const instant = Date.parse(zonedDay ? cell : written);
  // Date rolls 31 February over into March, so a real date is one that survives the round trip.
  if (!/^[2-9]/.test(written) || Number.isNaN(instant) || istDay(Date.parse(written)) !== written) {
    const order = dateOrder ? ` in ${dateOrder} order` : '';
    throw new BadCell(`${quote(cell)} is not a date${order}. Write it like 2027-03-31`);
  }
  return istDay(instant);
}

/** The last day of something, and the instant that it ends if that is not the day's end. */
export interface Expiry {
  day: Day;
  at: Date | null;
}

/** A time with no zone is Indian. At 00:00 it is taken for none, since spreadsheets give dates one. */
export function readExpiry(cell: string, settings: { dateOrder: DateOrder | undefined }): Expiry {
  const day = readDate(cell, settings);
  if (ZONED_INSTANT.test(cell)) return { day, at: new Date(cell) };
  const [, hours = '0', minutes = '0', seconds = '0', half] =
    /(\d\d?):(\d\d)(?::(\d\d))?[.\d]*\s?([ap])?m?$/i.exec(cell) ?? [];
  if (Number(hours) > 23 || Number(minutes) > 59 || Number(seconds) > 59)
    throw new BadCell(`${quote(cell)} has no real time of day`);
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const sinceMidnightMs = (hour * 60 + Number(minutes)) * MINUTE_MS + Number(seconds) * 1000;
  return {
    day,
    at: sinceMidnightMs === 0 ? null : new Date(startOfDay(day).getTime() + sinceMidnightMs),
  };
}
