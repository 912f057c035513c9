import {
  readHundredths,
  RUPEE_MARK,
  withoutMark,
  type NumberFault,
} from '../../../contract/amounts';
import { nameKey } from '../../../contract/names';
import { MAX_DENOMINATION_RUPEES, MAX_ORDER_PAISE } from '../../limits';
import { quote } from '../../records/change';
import { BadCell } from '../refusal';
import { text } from './text';

const short = text(40);

const FAULTS: Record<NumberFault, string> = {
  ambiguous:
    'is ambiguous: the point may mark thousands or decimals. Write it with two decimals, or with no point',
  notANumber: 'is not a number',
  decimals: 'has more than two decimals',
};

function hundredths(number: string, cell: string): number {
  const read = readHundredths(number);
  if (typeof read === 'string') throw new BadCell(`${quote(cell)} ${FAULTS[read]}`);
  return read;
}

const ONLY_RUPEE_MARK = new RegExp(`^(${RUPEE_MARK.source})\\.?$`);
const FOREIGN_MARK = /(?:us|ca?|au?)?\$|[€£¥]|usd|eur|gbp|cad|aud|sgd|aed/i;

export interface Money {
  paise: number;
  /** The mark of another currency, where the cell carries one. */
  foreign: string | undefined;
}

export function money(cell: string): Money {
  const foreign = FOREIGN_MARK.exec(short(cell))?.[0];
  const signed = withoutMark(short(cell), foreign ? FOREIGN_MARK : RUPEE_MARK);
  const [, minus, bracketed, trailing] = /^[-−–](.+)$|^\((.+)\)$|^(.+)-$/.exec(signed) ?? [];
  const negative = minus ?? bracketed ?? trailing;
  const paise = hundredths((negative ?? signed.replace(/^\+/, '')).trim(), cell);
  if (paise > MAX_ORDER_PAISE) throw new BadCell(`${quote(cell)} is above the limit of ₹10 crore`);
  return { paise: negative ? 0 - paise : paise, foreign };
}

/** The currency's name when it is not the rupee. */
export function foreignCurrency(cell: string): string | undefined {
  const name = short(cell);
  return ONLY_RUPEE_MARK.test(nameKey(name)) ? undefined : name;
}

export function wholeRupees(cell: string): number {
  const { paise, foreign } = money(cell);
  const rupees = paise / 100;
  if (foreign || !Number.isInteger(rupees) || rupees < 1 || rupees > MAX_DENOMINATION_RUPEES) {
    throw new BadCell(`${quote(cell)} is not a whole number of rupees from 1 to 10,00,000`);
  }
  return rupees;
}

export const wholeNumber = (max: number) => (cell: string) => {
  const number = hundredths(short(cell), cell) / 100;
  if (!Number.isInteger(number) || number > max)
    throw new BadCell(`${quote(cell)} is not a whole number from 0 to ${max}`);
  return number;
};

/** A percentage, in basis points. Zero is no rate at all. */
export function rate(cell: string): number | null {
  const basisPoints = hundredths(short(cell).replace(/ ?%$/, ''), cell);
  if (basisPoints > 10_000) throw new BadCell(`${quote(cell)} is not a rate from 0 to 100%`);
  return basisPoints || null;
}

/** A rating such as 4.3 or 4.3/5. Zero is no rating at all. */
export const score = (best: number) => (cell: string) => {
  const value = hundredths(short(cell).replace(new RegExp(` ?/ ?${best}$`), ''), cell) / 100;
  if (value > best) throw new BadCell(`${quote(cell)} is not a rating from 0 to ${best}`);
  return value || null;
};
