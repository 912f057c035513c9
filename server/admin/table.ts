/** A page of one of the console's tables. Each sort has an index, so a page costs the same in any size of table. */
import { and, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgTable, SelectedFields } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { z } from 'zod';
import type { Page, PageQuery } from '../../contract/shared';
import { isBadValue } from '../db/errors';
import type { Database, Db } from '../db/types';
import { badCursor, readCursor, rowsToFetch, toPage } from '../http/paging';
import { holdsWords, searchRows, type Search } from '../search/rows';
import { searchWords } from '../search/words';

type Order = 'asc' | 'desc';

type Table<Columns, Sort extends string> = {
  /** Breaks ties. */
  id: Column;
  columns: Columns;
  /** What each sort goes by, which is never null. */
  sorts: Record<Sort, { by: SQLWrapper; order?: Order }>;
  /** The conditions that the sorts' indexes serve. */
  scope?: SQL;
  where?: SQL;
} & (
  | { table: Search['table']; searchIn?: undefined }
  /** For few rows, such as one person's: searchable text that needs no index. */
  | { table: PgTable; searchIn: SQL }
);

interface TableQuery<Sort> extends PageQuery {
  q?: string;
  sort: Sort;
  order?: Order;
}

/** An instant, as replies write it. */
export const iso = (instant: SQLWrapper) =>
  sql<string>`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export async function readTable<Columns extends SelectedFields, Sort extends string>(
  { searches: db }: Database,
  { id, columns, sorts, scope, where, ...source }: Table<Columns, NoInfer<Sort>>,
  { q, sort, order: asked, cursor, limit }: TableQuery<Sort>,
): Promise<Page<SelectResultFields<Columns>>> {
  const { by, order: usual = 'asc' } = sorts[sort];
  const way = asked ?? usual;
  const keys = by === id ? [id] : [by, id];
  const list = (parts: SQLWrapper[]) => sql.join(parts, sql`, `);

  const after = readCursor(
    cursor,
    z
      .tuple([z.literal(`${sort} ${way}`)], z.string())
      .refine(key => key.length === keys.length + 1),
  );
  const isAhead =
    after &&
    sql`(${list(keys)}) ${sql.raw(way === 'asc' ? '>' : '<')} (${list(after.slice(1).map(value => sql`${value}`))})`;
  const [range, order] = [and(scope, isAhead), list(keys.map(key => sql`${key} ${sql.raw(way)}`))];
  const [words, rows] = [searchWords(q), rowsToFetch(limit)];

  const fields: SelectedFields = {
    ...columns,
    sortKey: sql`array[${list(keys.map(key => sql`(${key})::text`))}]`,
  };
  const select = (from: Pick<ReturnType<Db['with']>, 'select'>) =>
    from.select(fields).from(source.table).orderBy(order).$dynamic();
  const reading =
    words.length > 0 && !source.searchIn
      ? searchRows(db, { table: source.table, words, rows, order, range, where }, select)
      : select(db)
          .where(and(range, where, source.searchIn && holdsWords(source.searchIn, words)))
          .limit(rows);

  const found = await reading.catch((error: unknown) => {
    throw after && isBadValue(error) ? badCursor() : error;
  });
  return toPage(
    found,
    limit,
    row => [`${sort} ${way}`, ...(row.sortKey as string[])],
    row => row as SelectResultFields<Columns>,
  );
}
