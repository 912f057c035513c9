/** Uses only the part of Intl that Hermes has on both phones: plain number and date formats. */
import { DAY_MS, HOUR_MS, istDay, MINUTE_MS } from '../../contract/calendar';
import { INTL_LOCALES, type Locale } from '../../contract/rules';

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

  return {
    number: (value: number) => plain.format(value),
    percent: (value: number) => `${plain.format(value)}${locale === 'en' ? '' : '\u00a0'}%`,
    rupees(value: number) {
      const digits = (Number.isInteger(value) ? plain : withPaise).format(value);
      return locale === 'en' ? `₹${digits}` : `${digits}\u00a0₹`;
    },
    /** The Indian day of an instant or a date, wherever the phone is. */
    day: (iso: string) => dates.format(new Date(istDay(Date.parse(iso)))).replace(/ /g, '\u00a0'),
  };
}

const formats: Partial<Record<Locale, ReturnType<typeof createFormat>>> = {};

export const formatFor = (locale: Locale) => (formats[locale] ??= createFormat(locale));

export function age(ms: number): { unit: 'minutes' | 'hours' | 'days'; count: number } {
  if (ms >= DAY_MS) return { unit: 'days', count: Math.floor(ms / DAY_MS) };
  if (ms >= HOUR_MS) return { unit: 'hours', count: Math.floor(ms / HOUR_MS) };
  return { unit: 'minutes', count: Math.max(0, Math.floor(ms / MINUTE_MS)) };
}

export function initials(name: string): string {
  const words = name.split(/\s+/).filter(word => /[^\s&+'’.-]/.test(word));
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** The parts of a control, as a screen reader should say them. */
export const spoken = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(', ');
