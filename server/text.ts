import { createHash } from 'node:crypto';
import { nameKey } from '../contract/names';

/** Like `nameKey`, and an all-digit code also matches its twin that lost its leading zeros. */
export function codeKey(code: string): string {
  return nameKey(code).replace(/^0+(?=\d+$)/, '');
}

/** No case, no accents, and one kind of space and apostrophe. */
export function unaccented(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae')
    .replaceAll('ß', 'ss')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A gift card's brand matches whatever its accents and marks. */
export function brandKey(brand: string): string {
  return nameKey(unaccented(brand)).replace(/[.,'®-]/g, '') || brand;
}

/** An id that follows from a text, written as the database writes it. This is a stored format. */
export const idOfText = (text: string) =>
  createHash('sha256')
    .update(text)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
