import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { CommandError, describeFailure } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import { databaseUnavailable } from './errors';
import { inTurn, only } from './helpers';
import type { Database } from './types';

const EXCLUSIVE_LOCK = 0x7065726b;
// These end before the app's 10 s timeout, so that it gets a 503 rather than silence.
const CONNECT_TIMEOUT_MS = 4000;
const PROBE_EVERY_MS = 10_000;
/** PostgreSQL cancels the statement, so a write that was answered 503 does not commit later. */
const TIMED: pg.PoolConfig = {
  statement_timeout: 4000,
  idle_in_transaction_session_timeout: 10_000,
  // This one only stops waiting, which is all that can be done when the network is silent.
  query_timeout: 5500,
  // On a large table the planner overrates some searches, and compiling one takes longer than running it.
  options: '-c jit=off',
};

/** A dump keeps none of these, and a restore in place makes the table anew. */
const PLACE = `
  select format('%s/%s/%s', system_identifier, oid, 'instance'::regclass::oid) as place
  from pg_control_system(), pg_database where datname = current_database()`;

const PROCESS_NAME = `perks-${randomUUID()}`;

function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    application_name: PROCESS_NAME,
    ...config,
  });
  // A lost connection also fails the query that meets it. Unheard, these events end the process.
  const ignore = () => undefined;
  return pool.on('error', ignore).on('connect', client => client.on('error', ignore));
}

/** Drizzle's own checkout leaks the connection when BEGIN fails. */
async function withConnection<Result>(
  pool: pg.Pool,
  work: (db: ReturnType<typeof drizzle<Record<string, never>, pg.PoolClient>>) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch((cause: unknown) => {
    throw databaseUnavailable(cause);
  });
  let failed = true;
  try {
    const result = await work(drizzle(client));
    failed = false;
    return result;
  } finally {
    client.release(failed);
  }
}

const listenerOn =
  (connectionString: string): Database['listen'] =>
  async (channel, onPayload, onLost) => {
    const client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      ...TIMED,
    });
    let isOver = false;
    async function stop() {
      if (isOver) return;
      isOver = true;
      clearInterval(probing);
      onLost();
      await client.end();
    }
    // A network that has gone silent shows only when it is asked something.
    const probing = setInterval(
      () => void client.query('select').catch(stop),
      PROBE_EVERY_MS,
    ).unref();
    client
      .on('error', () => void stop())
      .on('notification', ({ payload = '' }) => onPayload(payload));
    try {
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
    } catch (cause) {
      void stop();
      throw databaseUnavailable(cause);
    }
    return stop;
  };

export async function openPostgres(connectionString: string): Promise<Database> {
  // With the one that listens, 25 connections in all, as the manual says.
  const requests = createPool({ connectionString, max: 8, ...TIMED });
  const redemptions = createPool({ connectionString, max: 8, ...TIMED });
  const searches = createPool({ connectionString, max: 4, ...TIMED });
  const queue = createPool({ connectionString, max: 3, query_timeout: 60_000 });
  const longJobs = createPool({ connectionString, max: 1 });
  const pools = { requests, redemptions, searches, queue, longJobs };
  const close = async () => {
    await Promise.all(Object.values(pools).map(pool => pool.end()));
  };
  const takeTurn = inTurn();

  try {
    await withConnection(longJobs, async db => {
      await db.execute(sql`select pg_advisory_lock(${EXCLUSIVE_LOCK})`);
      await migrate(db, { migrationsFolder: MIGRATIONS_DIR });
      await db.execute(sql`select pg_advisory_unlock(${EXCLUSIVE_LOCK})`);
    });
  } catch (error) {
    await close();
    throw new CommandError(`Cannot use the database at DATABASE_URL: ${describeFailure(error)}`);
  }

  return {
    db: drizzle(requests),
    redemptions: drizzle(redemptions),
    searches: drizzle(searches),
    transaction: work => withConnection(requests, db => db.transaction(work)),
    exclusively: (work, prepare) =>
      takeTurn(() =>
        withConnection(longJobs, db =>
          db.transaction(async tx => {
            await tx.execute(sql`select pg_advisory_xact_lock(${EXCLUSIVE_LOCK})`);
            await prepare?.(tx);
            return work(tx);
          }),
        ),
      ),
    listen: listenerOn(connectionString),
    place: async () => only((await requests.query<{ place: string }>(PLACE)).rows).place,
    async isShared(tx) {
      const { rows } = await tx.execute(sql`select from pg_stat_activity
        where datname = current_database() and application_name like 'perks-%' and application_name <> ${PROCESS_NAME}`);
      return rows.length > 0;
    },
    pools: () =>
      Object.entries(pools).map(([name, pool]) => ({
        name,
        busy: pool.totalCount - pool.idleCount,
        idle: pool.idleCount,
        awaited: pool.waitingCount,
        max: pool.options.max,
      })),
    queue: { db: { executeSql: (text, values) => queue.query(text, values) } },
    close,
  };
}
