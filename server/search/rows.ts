/**
 * A page of a table's rows that match a search, in a time that does not hang on the planner's guess of
 * how common the words are. Common words fill a page from the first rows in order. Others are rare
 * enough to fetch through the index and sort.
 */
import { and, getTableName, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../db/types';
import { gramsOfWords } from './columns';

/** How many rows are read in order for each one wanted, so "common" is 2% of rows or more. */
const SCANNED_PER_ROW = 50;

export interface Search {
  table: PgTable & { searchText: Column; searchGrams: Column };
  words: string[];
  rows: number;
  order: SQL;
  /** The start of the order, where its index serves only that much. */
  lead?: SQL;
  /** The conditions that the order's own index serves, such as the cursor. */
  range: SQL | undefined;
  /** All the others. */
  where: SQL | undefined;
  /** Adds to the condition on the grams whatever its indexes need, where they are partial. */
  indexed?: (hasGrams: SQL) => SQL;
}

/** A value that the planner cannot look into. It spends no time on it, and always takes its index. */
const unseen = (values: unknown[], type: string) =>
  sql`(select ${sql.param(values)}::${sql.raw(type)})::${sql.raw(type)}`;

export function holdsWords(text: SQL | Column, words: string[]): SQL | undefined {
  const patterns = words.map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return words.length > 0 ? sql`${text} like all(${unseen(patterns, 'text[]')})` : undefined;
}

/** `select` reads from the table as usual, and sees only the rows that were found. */
export async function searchRows<Row>(
  db: Db,
  { table, words, rows, order, lead = order, range, where, indexed = hasGrams => hasGrams }: Search,
  select: (source: ReturnType<Db['with']>) => Promise<Row[]>,
): Promise<Row[]> {
  const isMatch = and(holdsWords(table.searchText, words), range, where);
  const among = (candidates: SQL) => {
    const found = sql`select * from (select * from ${table} ${candidates}) ${table}
      where ${isMatch} order by ${order} limit ${rows}`;
    return select(db.with(db.$with(getTableName(table), {}).as(found)));
  };

  const common = await among(
    sql`where ${range ?? sql`true`} order by ${lead} fetch first (${rows * SCANNED_PER_ROW}) rows with ties`,
  );
  if (common.length === rows) return common;
  const grams = unseen(gramsOfWords(words), 'smallint[]');
  return among(sql`where ${indexed(sql`${table.searchGrams} @> ${grams}`)} offset 0`);
}
