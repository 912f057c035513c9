/** Copies every table of one database into another that has had the same migrations. The target's owner needs no other rights. */
import { sql, type SQL } from 'drizzle-orm';
import { CommandError } from '../errors';
import { only } from './helpers';
import type { Db } from './types';

const ROWS_AT_ONCE = 2000;
const PICTURES_AT_ONCE = 10;

const rowsOf = async <Row>(db: Db, query: SQL) => (await db.execute(query)).rows as Row[];

interface Table {
  name: string;
  /** Those that can be written, as a list in SQL. */
  columns: string;
  hasBytes: boolean;
}

export const tablesIn = (db: Db) =>
  rowsOf<Table>(
    db,
    sql`select relname as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns, bool_or(atttypid = 'bytea'::regtype) as "hasBytes"
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relnamespace = 'public'::regnamespace and relkind = 'r' and attnum > 0 and not attisdropped and attgenerated = ''
      group by relname order by relname`,
  );

/** It changes with any value of any row, and not with their order. */
const fingerprintOf = async (db: Db, { name }: Table) =>
  only(
    await rowsOf<{ rows: number; sum: string }>(
      db,
      sql`select count(*)::int as rows, coalesce(sum(('x' || left(md5(entry::text), 15))::bit(60)::bigint), 0)::text as sum from ${sql.identifier(name)} entry`,
    ),
  );

async function copyRows(from: Db, to: Db, { name, columns, hasBytes }: Table): Promise<void> {
  const [table, list] = [sql.identifier(name), sql.raw(columns)];
  await from.execute(sql`declare copied cursor for select entry::text from ${table} entry`);
  for (;;) {
    const rows = await rowsOf<{ entry: string }>(
      from,
      sql.raw(`fetch ${hasBytes ? PICTURES_AT_ONCE : ROWS_AT_ONCE} from copied`),
    );
    if (rows.length === 0) break;
    await to.execute(sql`insert into ${table} (${list}) overriding system value
      select ${list} from unnest(${sql.param(rows.map(({ entry }) => entry))}::text[]::${table}[])`);
  }
  await from.execute(sql`close copied`);
}

/** Both are transactions. It throws unless each table then equals its source, and resolves to the number of rows. */
export async function copyTables(from: Db, to: Db): Promise<number> {
  for (const db of [from, to]) await db.execute(sql`set local time zone 'UTC'`);
  const tables = await tablesIn(from);
  // Rows come with the totals that triggers would make, and in no order that foreign keys could accept.
  const keys = await rowsOf<{ drop: string; add: string }>(
    to,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
      from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { drop } of keys) await to.execute(sql.raw(drop));

  let total = 0;
  for (const table of tables) {
    const name = sql.identifier(table.name);
    await to.execute(sql`alter table ${name} disable trigger user`);
    await to.execute(sql`delete from ${name}`);
    await copyRows(from, to, table);
    await to.execute(sql`alter table ${name} enable trigger user`);
    const [source, copy] = [await fingerprintOf(from, table), await fingerprintOf(to, table)];
    if (source.rows !== copy.rows || source.sum !== copy.sum)
      throw new CommandError(`The copy of ${table.name} differs from it. Nothing was moved.`);
    total += source.rows;
  }

  for (const { add } of keys) await to.execute(sql.raw(add));
  const counters = await rowsOf<{ name: string; last: string }>(
    from,
    sql`select quote_ident(sequencename) as name, last_value::text as last from pg_sequences where schemaname = 'public' and last_value is not null`,
  );
  for (const { name, last } of counters)
    await to.execute(sql`select setval(${name}::regclass, ${last}::bigint)`);
  return total;
}
