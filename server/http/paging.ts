import type { z } from 'zod';
import type { Page } from '../../contract/shared';
import { invalidField } from '../errors';

/** One row more than a page tells whether another page follows. */
export const rowsToFetch = (limit: number) => limit + 1;

/** A cursor is the sort key of a page's last row, so a deep page costs what the first does. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  sortKey: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last ? Buffer.from(JSON.stringify(sortKey(last))).toString('base64url') : null,
  };
}

export const badCursor = () => invalidField('cursor', 'Not a cursor of this list');

/** Undefined for a cursor of another kind of list. */
export function decodeCursor<Key>(cursor: string, key: z.ZodType<Key>): Key | undefined {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return undefined;
  }
}

export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  const decoded = decodeCursor(cursor, key);
  if (decoded === undefined) throw badCursor();
  return decoded;
}
