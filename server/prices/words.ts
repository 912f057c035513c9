/** How a product's title is compared and searched. This is a stored format. */
import { createHash } from 'node:crypto';
import type { ProductCategory } from '../../contract/prices.rules';
import { fold, singular } from '../search/words';

const MAX_WORD_LENGTH = 40;
const LONGEST_TITLE = 20;
export const MAX_WEIGHT = 2 * LONGEST_TITLE;

/** Letters and numbers part, so 128GB is 128 GB. A plus is a word, since an S24+ is no S24. */
export const wordsIn = (title: string): string[] =>
  fold(title)
    .replaceAll('+', ' plus ')
    .match(/[\p{L}\p{M}]+|\p{N}+(?:\.\p{N}+)?/gu) ?? [];

export const searchedWords = (text: string) => [
  ...new Set(
    wordsIn(text).map(word => Array.from(singular(word)).slice(0, MAX_WORD_LENGTH).join('')),
  ),
];

export const keyOf = (kind: 'm' | 't', ...parts: string[]) =>
  kind + createHash('sha256').update(JSON.stringify(parts)).digest('base64url').slice(0, 20);

const ACCESSORY =
  /\b(accessor|compatible|replacement|tempered|(case|cover|protector|guard|skin|sleeve|bag|strap|stand|holder|charger|cable|adapter)s?\b)/i;

/** Of the titles that hold all of a query's words, the shortest says least besides. What is made for a thing comes after it. */
export function weightOf(title: string): number {
  const [itself = ''] = title.split(/\bwith\b/i);
  const isAccessory = ACCESSORY.test(itself) || /\bfor\b/i.test(itself);
  return (
    Math.max(1, Math.min(wordsIn(title).length, LONGEST_TITLE)) + (isAccessory ? LONGEST_TITLE : 0)
  );
}

/** A word's key in the index differs with the weight, so that a search reads the lightest products' keys first and stops. */
export const termOf = (word: string, weight: number) => `${weight} ${word}`;

const KINDS: [ProductCategory, RegExp][] = [
  ['other', ACCESSORY],
  ['phones', /\b((smart|cell|mobile|i) ?)?phones?\b|\b(mobiles?|tablets?|ipads?)\b/i],
  [
    'computers',
    /\b(computers?|computing|laptops?|notebooks?|desktops?|monitors?|macbooks?|pcs?)\b/i,
  ],
  [
    'appliances',
    /\b(appliances?|refrigerators?|fridges?|washing machines?|microwaves?|air conditioners?|dishwashers?|vacuums?|purifiers?|mixers?)\b/i,
  ],
  [
    'storage',
    /\b(storage|ssds?|hdds?|(hard|pen|flash|usb|solid state) ?(drive|disk)s?|(memory|sd) cards?)\b/i,
  ],
];

/** The narrowest step of a path such as `Electronics > Computers > Storage` that names one, or else the title. */
export function categoryOf(path: string, title = ''): ProductCategory {
  if (/furniture|health|stationery|kitchen.*storage/i.test(path)) return 'other';
  for (const step of [...path.split('>').reverse(), title]) {
    const [category] =
      KINDS.find(([, pattern]) => pattern.test(step.replace(/(&|and) accessories/i, ''))) ?? [];
    if (category) return category;
  }
  return 'other';
}
