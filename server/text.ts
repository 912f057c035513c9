import { nameKey } from '../contract/names';

/** Like `nameKey`, and an all-digit code also matches its twin that lost its leading zeros. */
export function codeKey(code: string): string {
  return nameKey(code).replace(/^0+(?=\d+$)/, '');
}

/** What search compares: no case, no accents, and one kind of space and apostrophe. */
export function searchable(text: string): string {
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

/** A code under two spellings of its brand would be issued twice, so accents and marks do not count. */
export function brandKey(brand: string): string {
  return nameKey(searchable(brand)).replace(/[.,'®-]/g, '') || brand;
}

/** A search matches a text that holds each of these words. */
export function searchWords(query = ''): string[] {
  return [...new Set(searchable(query).split(' '))].filter(Boolean);
}
