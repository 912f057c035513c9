/** Which products a request asks for. A page costs about the same in any size of catalog. */
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { PricesQuery } from '../../contract/prices';
import type { Page } from '../../contract/shared';
import type { Db } from '../db/types';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import { holdsWords } from '../search/rows';
import { products } from './tables';
import { categoryOf, MAX_WEIGHT, searchedWords, termOf } from './words';

/** How many products are read in order for each one wanted, before the index is asked. */
const SCANNED_PER_ROW = 25;
/** The rarest words leave next to nothing, and the common ones' long lists would only slow the index. */
const INDEXED_WORDS = 2;
const MAX_ENDINGS = 200;

const small = z.int().min(-32_768).max(32_767);
const sortKey = z.tuple([small, small, z.string().regex(/^[\w-]+$/)]);

export interface Found {
  key: string;
  weight: number;
  rarity: number;
}

/** A word that no title has is taken as the start of the commonest one that does. A number is taken as it is. The rarest comes first. */
async function finished(db: Db, typed: string[]): Promise<string[]> {
  const { rows } = await db.execute(sql`
    select word from unnest(${sql.param(typed)}::text[]) start, lateral (select * from (
        select * from product_words where word collate "C" >= start and word collate "C" < start || chr(1114111)
        order by word collate "C" limit ${MAX_ENDINGS}) endings
      where word = start or start !~ '^[0-9]' order by word <> start, products desc, word limit 1) best
    order by products`);
  return rows.map(({ word }) => word as string);
}

async function matching(
  db: Db,
  typed: string[],
  range: SQL,
  filter: SQL | undefined,
  rows: number,
  from: number,
) {
  const words = await finished(db, typed);
  if (words.length < typed.length) return [];
  const where = and(
    filter,
    holdsWords(
      products.words,
      words.map(word => ` ${word} `),
    ),
  );
  const [columns, order] = [sql`key, weight, rarity, category, words`, sql`weight, rarity, key`];
  const run = async (query: SQL) => (await db.execute(query)).rows as unknown as Found[];

  const common = await run(sql`select key, weight, rarity
    from (select ${columns} from ${products} where ${range} order by ${order} limit ${rows * SCANNED_PER_ROW}) products
    where ${where} order by ${order} limit ${rows}`);
  if (common.length === rows) return common;

  // One weight after another, until the page is full.
  const bands = Array.from({ length: MAX_WEIGHT + 1 - from }, (_, n) => ({
    terms: words.slice(0, INDEXED_WORDS).map(word => termOf(word, from + n)),
  }));
  return run(sql`select * from (
    select band.* from json_to_recordset(${JSON.stringify(bands)}::text::json) as wanted(terms text[]),
    lateral (select key, weight, rarity from (select ${columns} from ${products} where terms @> wanted.terms offset 0) products
      where ${and(range, where)} order by ${order} limit ${rows}) band
    limit ${rows}) page order by ${order}`);
}

export async function findProducts(
  db: Db,
  { q, gtin, category, cursor, limit }: PricesQuery,
): Promise<Page<string>> {
  if (gtin) return { items: [gtin], nextCursor: null };
  const [weight, rarity, key] = readCursor(cursor, sortKey) ?? [1, -32_768, ''];
  const where = category ? eq(products.category, categoryOf(category)) : undefined;
  const [typed, rows] = [searchedWords(q ?? ''), rowsToFetch(limit)];
  if (q?.trim() && typed.length === 0) return { items: [], nextCursor: null };

  const found =
    typed.length > 0
      ? await matching(
          db,
          typed,
          sql`(weight, rarity, key) > (${weight}, ${rarity}, ${key})`,
          where,
          rows,
          Math.max(1, weight),
        )
      : await db
          .select({ key: products.key, weight: products.weight, rarity: products.rarity })
          .from(products)
          .where(and(where, sql`(rarity, key) > (${rarity}, ${key})`))
          .orderBy(products.rarity, products.key)
          .limit(rows);
  return toPage(
    found,
    limit,
    row => [row.weight, row.rarity, row.key],
    row => row.key,
  );
}
