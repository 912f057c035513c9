/**
 * A search is a LIKE for each word, which a trigram index speeds up. That index is no help for a word
 * such as "tv" or "%", so each offer also lists its single characters and pairs, as small hashes.
 */
import { and, arrayContains, like, type SQL } from 'drizzle-orm';
import { searchable, searchWords } from '../text';
import { offers } from './tables';

const HAS_TRIGRAM = /[a-z0-9]{3}/;

const gramAt = (text: string, at: number, length: 1 | 2) =>
  (text.charCodeAt(at) + (length === 2 ? 251 * text.charCodeAt(at + 1) : 0)) % 32_749;

const gramsOf = (word: string, length: 1 | 2) =>
  Array.from({ length: word.length - length + 1 }, (_, at) => gramAt(word, at, length));

export function searchColumns(text: string) {
  const grams = searchWords(text).flatMap(word => [...gramsOf(word, 1), ...gramsOf(word, 2)]);
  return { searchText: searchable(text), searchGrams: [...new Set(grams)] };
}

export function matchesSearch(query: string | undefined): SQL | undefined {
  const words = searchWords(query);
  const conditions = words.map(word =>
    like(offers.searchText, `%${word.replace(/[\\%_]/g, '\\$&')}%`),
  );
  if (words.length > 0 && !words.some(word => HAS_TRIGRAM.test(word))) {
    const grams = words.flatMap(word => gramsOf(word, word.length > 1 ? 2 : 1));
    conditions.push(arrayContains(offers.searchGrams, grams));
  }
  return and(...conditions);
}
