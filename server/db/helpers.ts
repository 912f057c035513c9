import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db } from './types';

export const BATCH_SIZE = 2000;

/** The row of a statement that always returns one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** Slices a long job, and lets waiting requests run between the slices. */
export async function* inBatches<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (let from = 0; from < items.length; from += BATCH_SIZE) {
    yield items.slice(from, from + BATCH_SIZE);
    await nextTurn();
  }
}

/** The same, emptying `items` as it goes, so that a large file is not held in two forms at once. */
export async function* drained<Item>(items: Item[]): AsyncGenerator<Item[]> {
  while (items.length > 0) {
    yield items.splice(0, BATCH_SIZE);
    await nextTurn();
  }
}

/** `column in (…)` with one parameter, however many values there are. */
export function isAnyOf(column: Column, values: readonly unknown[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Runs `find` over the keys, a batch at a time, and indexes the rows found. */
export async function lookUp<Key, Row>(
  keys: Iterable<Key>,
  find: (batch: Key[]) => Promise<Row[]>,
  keyOf: (row: Row) => string,
): Promise<Map<string, Row>> {
  const found = new Map<string, Row>();
  for await (const batch of inBatches([...new Set(keys)])) {
    for (const row of await find(batch)) found.set(keyOf(row), row);
  }
  return found;
}

const list = (parts: string[]) => sql.raw(parts.join(', '));

const fieldsOf = (table: PgTable, row: object) =>
  Object.entries(getTableColumns(table)).filter(([field]) => field in row);

/** A batch travels as one JSON parameter, which is many times quicker than a VALUES list. */
const recordsOf = (rows: unknown[], fields: [string, Column][]) =>
  sql`json_to_recordset(${JSON.stringify(rows)}::text::json)
    as batch(${list(fields.map(([field, column]) => `"${field}" ${column.getSQLType()}`))})`;

/** Sets, in each row that `change` names by its id, the other fields that it gives. */
export async function updateMany<Table extends PgTable & { id: Column }, Item>(
  tx: Db,
  table: Table,
  items: readonly Item[],
  change: (item: Item) => Partial<Table['$inferInsert']> & { id: unknown },
): Promise<void> {
  for await (const batch of inBatches(items)) {
    const rows = batch.map(change);
    const fields = fieldsOf(table, only(rows));
    const set = fields.flatMap(([field, { name }]) =>
      field === 'id' ? [] : `${name} = batch."${field}"`,
    );
    await tx.execute(
      sql`update ${table} set ${list(set)} from ${recordsOf(rows, fields)} where ${table.id} = batch.id`,
    );
  }
}

/**
 * Inserts rows that all have the same fields, and overwrites those that match on `identity`: in
 * all their other fields, or only in `overwrite`.
 */
export async function upsertMany<Table extends PgTable>(
  tx: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  identity: { columns: Column[]; where?: SQL; overwrite?: Column[] },
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const fields = fieldsOf(table, first);
  const written = fields.map(([, column]) => column);
  const changed =
    identity.overwrite ?? written.filter(column => !identity.columns.includes(column));

  for await (const batch of inBatches(rows)) {
    await tx.execute(sql`
      insert into ${table} (${list(written.map(({ name }) => name))})
      select * from ${recordsOf(batch, fields)}
      on conflict (${list(identity.columns.map(({ name }) => name))})
        ${identity.where && sql`where ${identity.where}`}
      do update set ${list(changed.map(({ name }) => `${name} = excluded.${name}`))}`);
  }
}

/** Transactions that lock one name take turns, on all servers. */
export const lockName = (tx: Db, name: string) =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);

/** Returns a function that runs tasks one after another. */
export function inTurn() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
