/** What any search compares. A text matches when it holds each word of the query, anywhere. */
import { asMeant } from '../../contract/typed';
import { unaccented } from '../text';

const CONNECTORS = new Set(['and', '&', 'et']);

export function fold(text: string): string {
  return (
    unaccented(asMeant(text.replace(/(?<=\d)[\u00a0\u202f](?=\d{3})/g, '')))
      // Hindi is typed with and without the nukta, and with either nasal mark. Vowel signs do count.
      .replaceAll('\u093c', '')
      .replaceAll('\u0901', '\u0902')
      // 1,000 and 1,00,000
      .replace(/(?<=\d),(?=(\d\d,)*\d{3})/g, '')
      // Domino's, T-shirt, Dr.Oetker
      .replace(/(?<=[\p{L}\p{M}])['.\u2010-](?=[\p{L}\p{N}])|(?<=\p{N})['\u2010-](?=\p{L})/gu, '')
  );
}

/** The form in which a record's fields are searched. This is a stored format. */
export function searchText(...fields: string[]): string {
  const text = fold(fields.join(' '));
  // Other plurals hold their singular. These two do not, so each brings the other along.
  const twins = [...text.matchAll(/\b([a-z]+[^aeiou\W])(y|ies)\b/g)].map(
    ([, stem = '', ending]) => stem + (ending === 'y' ? 'ies' : 'y'),
  );
  return [text, ...twins].join(' ');
}

export const singular = (word: string) =>
  word.replace(/(?<=[a-z](ch|sh|x|ss))es$|(?<=[a-z]{2}[a-hj-rtv-z])s$/, '');

export function searchWords(query = ''): string[] {
  const words = fold(query)
    .split(' ')
    .map(word => singular(word.replace(/^['"(.,-]+|['").,;:!?-]+$/g, '') || word))
    .filter(Boolean);
  const telling = words.filter(word => !CONNECTORS.has(word));
  return [...new Set(telling.length > 0 ? telling : words)];
}

export const matches = (text: string, words: string[]) => words.every(word => text.includes(word));
