import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { ConstructorOptions } from 'pg-boss';

/** What both drivers answer to `execute`. */
interface RowsResult extends PgQueryResultHKT {
  type: { rows: Record<string, unknown>[] };
}

/** A connection or a transaction, of either driver. */
export type Db = PgDatabase<RowsResult>;

type Transact = <Result>(work: (tx: Db) => Promise<Result>) => Promise<Result>;

export interface Database {
  /** Never use it inside a transaction: the embedded database would wait for ever. */
  db: Db;
  /** Connections of their own, so that redemptions that wait on an import's locks cannot starve reads. */
  redemptions: Db;
  transaction: Transact;
  /** A transaction with no time limit. One runs at a time, across all server processes. */
  exclusively: Transact;
  /** How the job queue reaches the database. */
  queue: Pick<ConstructorOptions, 'db' | 'backend'>;
  /** Upkeep that the database does not do by itself. */
  maintain?: () => Promise<void>;
  close: () => Promise<void>;
}
