import { emailDomain, isEmail, normalizeEmail } from '../../../contract/auth.rules';
import { nameKey } from '../../../contract/names';
import { storedDomain } from '../../domains';
import { quote } from '../../records/change';
import { BadCell } from '../refusal';

const INVISIBLE = /[\u200b\u2060\ufeff]/g;

/** Text that may run over several lines. */
export const paragraphs = (maxLength: number) => (cell: string) => {
  if (cell.length > maxLength) {
    throw new BadCell(`the text has ${cell.length} characters, and the limit is ${maxLength}`);
  }
  const visible = cell.replace(INVISIBLE, '').trim();
  if (visible === '') throw new BadCell('the cell holds only invisible characters');
  return visible.normalize('NFC');
};

export function text(maxLength: number) {
  const read = paragraphs(maxLength);
  return (cell: string) => read(cell).replace(/\s+/g, ' ');
}

/** UTF-8 that was read as Windows-1252, or a ₹ that the file's encoding had no place for. */
const GARBLED = /â‚[¹¬]|â€|Ã[\u00a0-\u00bf]|(^|[\s(])\?\d/;

/** Text that people will read. */
export const prose = (read: (cell: string) => string) => (cell: string) => {
  if (GARBLED.test(cell)) {
    throw new BadCell(
      `${quote(cell)} holds a garbled ₹ or other character. Mend it, and save the file as "CSV UTF-8" or as .xlsx`,
    );
  }
  return read(cell);
};

/** Taken as text, 123.0 would be another order than 123, and be paid again. */
const AS_A_NUMBER = /^\d+([.,]00?|(,\d{2,3})+(\.00?)?)$/;

/** A code, PIN or reference. It is never quoted in a message, since it may be a secret. */
export function code(maxLength: number) {
  const read = text(maxLength);
  return (cell: string) => {
    // ="004271" and '004271 are how people stop a spreadsheet from dropping the zeros.
    const value = read(cell).replace(/^="(.+)"$|^'(\d+)$/, '$1$2');
    if (/^\d([.,]\d+)?E\+\d+$/i.test(value)) {
      throw new BadCell(
        'a spreadsheet has damaged this value by turning it into a number such as 8.09092E+15. Use the original file, or format the column as text before opening it',
      );
    }
    if (AS_A_NUMBER.test(cell))
      throw new BadCell(
        'a spreadsheet seems to have given this value decimals or commas, as in 123.0. Use the original file, or write ="123.0" if that is meant',
      );
    return value;
  };
}

export function oneOf<Value>(meanings: Record<string, Value>) {
  const known = new Map(Object.entries(meanings));
  return (cell: string): Value => {
    const value = known.get(nameKey(cell));
    if (value === undefined) {
      throw new BadCell(`${quote(cell)} is not one of ${[...known.keys()].join(', ')}`);
    }
    return value;
  };
}

export const status = oneOf({
  active: 'active',
  withdrawn: 'withdrawn',
  suspended: 'withdrawn',
  inactive: 'withdrawn',
} as const);

export const personStatus = oneOf({
  active: 'active',
  left: 'left',
  inactive: 'left',
  terminated: 'left',
  resigned: 'left',
} as const);

export const yesOrNo = oneOf({
  yes: true,
  y: true,
  true: true,
  1: true,
  no: false,
  n: false,
  false: false,
  0: false,
});

/** Also as a mail program copies it: `Asha <asha@acme.example>`, or with `mailto:`. */
export function email(cell: string): string {
  const typed = normalizeEmail(
    text(400)(cell).replace(/^(?:mailto:|[^<>@]*<(?=.*>$))([^<>]*)>?$/i, '$1'),
  );
  const domain = isEmail(typed) && storedDomain(emailDomain(typed));
  if (!domain) throw new BadCell(`${quote(cell)} is not an email address`);
  return typed.replace(/@.*/, `@${domain}`);
}

export function domains(cell: string): string[] {
  const typed = paragraphs(100_000)(cell)
    .split(/[\s,;]+/)
    .filter(Boolean);
  const names = (typed.length > 0 ? typed : [cell]).map(name => {
    const domain = storedDomain(name.replace(/^@/, ''));
    if (!domain) throw new BadCell(`${quote(name)} is not a domain such as acme.example`);
    return domain;
  });
  return [...new Set(names)].sort();
}
