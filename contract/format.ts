/** Uses only the part of Intl that Hermes has on both phones: plain number and date formats. */
import { endOfDay, istDay, istTime } from './calendar';
import { INTL_LOCALES, type Locale } from './rules';

export const endsWithItsDay = (iso: string) =>
  endOfDay(istDay(Date.parse(iso))).getTime() === Date.parse(iso);

function createFormat(locale: Locale) {
  const tag = INTL_LOCALES[locale];
  const plain = new Intl.NumberFormat(tag, { maximumFractionDigits: 2 });
  const withPaise = new Intl.NumberFormat(tag, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const dates = new Intl.DateTimeFormat(tag, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const shortDates = new Intl.DateTimeFormat(tag, {
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  const weekdays = new Intl.DateTimeFormat(tag, { weekday: 'short', timeZone: 'UTC' });
  const shortDay = (date: string) => shortDates.format(new Date(date)).replace(/ /g, '\u00a0');
  const weekday = (date: string) => weekdays.format(new Date(date));

  /** The Indian day of an instant or a date, wherever the reader is. */
  const day = (iso: string) =>
    dates.format(new Date(istDay(Date.parse(iso)))).replace(/ /g, '\u00a0');
  const moment = (iso: string) => `${day(iso)}, ${istTime(Date.parse(iso))}\u00a0IST`;

  return {
    number: (value: number) => plain.format(value),
    percent: (value: number) => `${plain.format(value)}${locale === 'en' ? '' : '\u00a0'}%`,
    rupees(value: number) {
      const digits = (Number.isInteger(value) ? plain : withPaise).format(value);
      return locale === 'en' ? `₹${digits}` : `${digits}\u00a0₹`;
    },
    day,
    /** Of a date, with no year. */
    shortDay,
    weekday,
    /** A time in the coming weeks, by the Indian clock. */
    slot(iso: string) {
      const date = istDay(Date.parse(iso));
      return `${weekday(date)} ${shortDay(date)}, ${istTime(Date.parse(iso))}\u00a0IST`;
    },
    moment,
    /** With its time only where it comes before the end of its day. */
    deadline: (iso: string) => (endsWithItsDay(iso) ? day(iso) : moment(iso)),
  };
}

const formats: Partial<Record<Locale, ReturnType<typeof createFormat>>> = {};

export const formatFor = (locale: Locale) => (formats[locale] ??= createFormat(locale));

export function initials(name: string): string {
  const words = name.split(/\s+/).filter(word => /[^\s&+'’.-]/.test(word));
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
