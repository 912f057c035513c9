import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { CommandError, describeFailure } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import { databaseUnavailable } from './errors';
import type { Database } from './types';

const EXCLUSIVE_LOCK = 0x7065726b;
// Both end before the app's 10 s timeout, so that it gets a 503 rather than silence.
const CONNECT_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 5000;

function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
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

export async function openPostgres(connectionString: string): Promise<Database> {
  const requests = createPool({ connectionString, max: 10, query_timeout: QUERY_TIMEOUT_MS });
  const redemptions = createPool({ connectionString, max: 10, query_timeout: QUERY_TIMEOUT_MS });
  const longJobs = createPool({ connectionString, max: 4 });
  const close = async () => {
    await Promise.all([requests, redemptions, longJobs].map(pool => pool.end()));
  };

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
    transaction: work => withConnection(requests, db => db.transaction(work)),
    exclusively: work =>
      withConnection(longJobs, db =>
        db.transaction(async tx => {
          await tx.execute(sql`select pg_advisory_xact_lock(${EXCLUSIVE_LOCK})`);
          return work(tx);
        }),
      ),
    queue: { db: { executeSql: (text, values) => longJobs.query(text, values) } },
    close,
  };
}
