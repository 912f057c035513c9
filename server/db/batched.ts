/** For the reads that every user makes. Most of a small query's cost is in sending it, so requests that arrive together share one. */
import DataLoader from 'dataloader';
import { sql, type SQL, type SQLWrapper, type Table } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Db } from './types';

/** Enough to spread that cost, and few enough that the server writes one batch's replies while the database reads the next. */
export const MOST_AT_ONCE = 8;

type Types = Record<'uuid' | 'text' | 'date' | 'timestamptz', string> &
  Record<'int' | 'bigint', number>;
type Fields = Record<string, keyof Types>;

export const READER = { userId: 'uuid', companyId: 'uuid' } as const;

/** Drizzle leaves the table off a column's name, unless it lies in SQL within SQL. */
export const nested = <Value>(value: SQL<Value>) => sql<Value>`${value}`;

/**
 * `answer` is one value for one request, whose fields it is given as columns. A value that its type cannot
 * hold would fail the others too, so each must have been checked.
 */
export function batched<const Ask extends Fields, Answer>(
  db: Db,
  name: string,
  fields: Ask,
  answer: (ask: Record<keyof Ask, SQL>) => SQL<Answer>,
) {
  type Values = { [Name in keyof Ask]: Types[Ask[Name]] | undefined };
  const entries = Object.entries(fields);
  const columns = Object.fromEntries(entries.map(([field]) => [field, sql.raw(`ask."${field}"`)]));
  const record = sql.raw(entries.map(([field, type]) => `"${field}" ${type}`).join());
  // With its values out of the planner's sight, the statement is planned once.
  const asks = sql`(select ${sql.placeholder('asks')}::text::json)`;
  const statement = db
    .select({ answer: nested(answer(columns as Record<keyof Ask, SQL>)) })
    .from(sql`rows from (json_to_recordset(${asks}) as (${record})) with ordinality as ask`)
    .orderBy(sql`ordinality`)
    .prepare(name);
  const loader = new DataLoader(
    async (all: readonly Values[]) =>
      (await statement.execute({ asks: JSON.stringify(all) })).map(row => row.answer),
    { cache: false, maxBatchSize: MOST_AT_ONCE },
  );
  return (values: Values) => loader.load(values);
}

type Columns = Record<string, SQLWrapper>;

const named = (columns: Columns) =>
  sql.join(
    Object.entries(columns).map(([name, column]) => sql`${column} as ${sql.identifier(name)}`),
    sql`, `,
  );

/** It changes with every change of the row. */
export const versionOf = (table: Table) => sql<string>`${table}.xmin::text`;

/** Columns as one value, which the driver reads in much less time than many. Instants must be given as text. */
export const rowOf = <Wanted extends Columns>(columns: Wanted) =>
  sql<SelectResultFields<Wanted>>`(select to_json(one) from (select ${named(columns)}) one)`;

/** A query's rows as one value. `rest` is the query from its `from` on. Instants must be given as text. */
export const rowsOf = <Wanted extends Columns>(columns: Wanted, rest: SQL) =>
  sql<
    SelectResultFields<Wanted>[]
  >`(select coalesce(json_agg(page), '[]') from (select ${named(columns)} ${rest}) page)`;

/** The same, as a line of JSON each, for rows that go out as they are. JSON escapes its own line breaks. */
export const linesOf = (columns: Columns, rest: SQL) =>
  sql<
    string | null
  >`(select string_agg(to_json(page)::text, chr(10)) from (select ${named(columns)} ${rest}) page)`;
