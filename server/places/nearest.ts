import { and, getTableName, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Position } from '../../contract/places.rules';
import { id as idSchema, type Page, type PageQuery } from '../../contract/shared';
import type { Db } from '../db/types';
import { decodeCursor, readCursor, rowsToFetch, toPage } from '../http/paging';
import { searchRows, type Search } from '../search/rows';
import { chordBetween, chordOf, metresOf } from './columns';

/** It holds where the first page was read from, so the order stays as it was while the reader walks. */
const sortKey = z.tuple([
  z.number().min(-90).max(90),
  z.number().min(-180).max(180),
  z.number(),
  idSchema,
]);

/** Where a page is measured from. A list that began without a position goes on without one. */
export function originOf(cursor: string | undefined, asked: Position | undefined) {
  if (!cursor) return asked;
  const key = decodeCursor(cursor, sortKey);
  return key && { lat: key[0], lng: key[1] };
}

interface Nearest extends Pick<Search, 'where'> {
  table: Search['table'] & Record<'id' | 'lat' | 'lng', Column>;
  from: Position;
  words?: string[];
  withinM?: number;
}

type Select<Row> = (
  source: ReturnType<Db['with']>,
  parts: { chord: SQL<number>; order: SQL },
) => Promise<Row[]>;

/** `select` reads from the table as usual, in `order`, and sees only the rows of the page. */
export async function readNearest<Row extends { id: string; chord: number }>(
  db: Db,
  { table, from: asked, words = [], withinM, where }: Nearest,
  { cursor, limit }: PageQuery,
  select: Select<Row>,
): Promise<Page<Row & { distanceM: number }>> {
  const [after, from] = [readCursor(cursor, sortKey), originOf(cursor, asked) ?? asked];
  const chord = chordBetween(table, from);
  const [order, rows] = [sql`${chord}, ${table.id}`, rowsToFetch(limit)];
  const range = after && sql`(${chord}, ${table.id}) > (${after[2]}, ${after[3]})`;
  const read = (source: ReturnType<Db['with']>) => select(source, { chord, order });

  // Before PostgreSQL 17 the index serves an order only if nothing follows the distance in it.
  const nearest = sql`select * from (select * from ${table} where ${and(range, where)}
    order by ${chord} fetch first (${rows}) rows with ties) ${table} order by ${order} limit ${rows}`;
  const found = await (words.length > 0
    ? searchRows(db, { table, words, rows, order, lead: chord, range, where }, read)
    : read(db.with(db.$with(getTableName(table), {}).as(nearest))));
  // Given the radius, the planner would read and sort all that lies in it.
  const near = withinM ? found.filter(row => row.chord <= chordOf(withinM)) : found;
  return toPage(
    near,
    limit,
    row => [from.lat, from.lng, row.chord, row.id],
    row => ({ ...row, distanceM: metresOf(row.chord) }),
  );
}
