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
  /** Each has connections of its own, so that neither can starve other requests. */
  redemptions: Db;
  searches: Db;
  transaction: Transact;
  /**
   * A transaction with no time limit. One runs at a time, across all server processes. `prepare` reads
   * first, in the same turn, and on the embedded database other requests go on meanwhile.
   */
  exclusively: <Result>(
    work: (tx: Db) => Promise<Result>,
    prepare?: (db: Db) => Promise<void>,
  ) => Promise<Result>;
  /**
   * Hears a channel of NOTIFY, and resolves to what stops that. After `onLost`, which a failure to start
   * calls too, nothing more is heard.
   */
  listen: (
    channel: string,
    onPayload: (payload: string) => void,
    onLost: () => void,
  ) => Promise<() => Promise<void>>;
  /** Names the place where the data lies. A copy of the data is in another. */
  place: () => Promise<string>;
  /** Whether another of our processes has it open. */
  isShared: (tx: Db) => Promise<boolean>;
  /** The embedded database has none. */
  pools: () => { name: string; busy: number; idle: number; awaited: number; max: number }[];
  /** How the job queue reaches the database. */
  queue: Pick<ConstructorOptions, 'db' | 'backend'>;
  /** Upkeep that the database does not do by itself. */
  maintain?: () => Promise<void>;
  close: () => Promise<void>;
}
