/**
 * A searched table keeps its text, and small hashes of that text's runs of one, two and three
 * characters. A GIN index on those finds a word of any length, in any script.
 */
import { sql } from 'drizzle-orm';
import { index, smallint, text, type ExtraConfigColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../db/types';
import { searchText } from './words';

export const searchColumns = () => ({
  searchText: text('search_text').notNull(),
  searchGrams: smallint('search_grams').array().notNull(),
});

export const searchIndex = (name: string, table: { searchGrams: ExtraConfigColumn }) =>
  index(name).using('gin', table.searchGrams);

/** These indexes queue new entries, which suits an import, but every search would then scan the queue. */
export async function mergeQueuedEntries(tx: Db, ...indexes: string[]): Promise<void> {
  await tx.execute(
    sql`select gin_clean_pending_list(name) from unnest(${sql.param(indexes)}::text[]::regclass[]) name`,
  );
}

function hashOf(text: string, from: number, length: number): number {
  let hash = length;
  for (let at = from; at < from + length; at++)
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x9e3779b1);
  return hash >> 16;
}

/** The values of `searchColumns` for a record's fields. This is a stored format. */
export function searchValues(...fields: string[]) {
  const text = searchText(...fields);
  const grams = new Set<number>();
  for (let from = 0; from < text.length; from++) {
    for (let to = from; to < Math.min(from + 3, text.length) && text[to] !== ' '; to++) {
      grams.add(hashOf(text, from, to + 1 - from));
    }
  }
  return { searchText: text, searchGrams: [...grams] };
}

/** The index's time grows with each gram, and three or four already leave next to nothing. */
const RARE_ENOUGH = 170;
const COMMONEST_FIRST = 'eoatisnrflcdhupmgbywkvxjzq';

/** A guess at how few texts hold these characters. */
function rarity(run: string): number {
  const ranks = run.split('').map(letter => COMMONEST_FIRST.indexOf(letter));
  return ranks.reduce((sum, rank) => sum + 10 + (rank < 0 ? 18 : rank), 0);
}

/** Some grams that any text with these words must have, taken from each word in turn. */
export function gramsOfWords(words: string[]): number[] {
  const runs = words.flatMap(word => {
    const length = Math.min(word.length, 3);
    return Array.from({ length: word.length - length + 1 }, (_, from) =>
      word.slice(from, from + length),
    )
      .sort((a, b) => rarity(b) - rarity(a))
      .map((run, turn) => ({ run, turn }));
  });
  runs.sort((a, b) => a.turn - b.turn || rarity(b.run) - rarity(a.run));
  const grams = [];
  let total = 0;
  for (const { run } of runs) {
    grams.push(hashOf(run, 0, run.length));
    total += rarity(run);
    if (total >= RARE_ENOUGH) break;
  }
  return grams;
}
