/** Numbers as people write them, read as integer hundredths with no floating point. */

/** Each gives the whole part, then the fraction. Grouping is by threes, or in the Indian way. */
const NUMBER_FORMS = [
  /^([1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d+))?$/, // 1,00,000.00
  /^([1-9]\d{0,2}(?:[. ]\d{2,3})*[. ]\d{3})(?:,(\d+))?$/, // 100.000,00
  /^(\d+)(?:[.,](\d+))?$/, // 2000,50
  /^()\.(\d+)$/, // .5
];

export type NumberFault = 'ambiguous' | 'notANumber' | 'decimals';

export function readHundredths(number: string): number | NumberFault {
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(number)) return 'ambiguous';
  const [, whole, fraction = ''] = NUMBER_FORMS.map(form => form.exec(number)).find(Boolean) ?? [];
  if (whole === undefined) return 'notANumber';
  if (/[1-9]/.test(fraction.slice(2))) return 'decimals';
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0').slice(0, 2));
}

export const RUPEE_MARK = /₹|₨|inr|rupees?|rs\.?/i;

export const withoutMark = (amount: string, mark = RUPEE_MARK) =>
  amount.replace(mark, '').replace(/\/-$/, '').trim();

export const toPaise = (rupees: number) => Math.round(rupees * 100);
