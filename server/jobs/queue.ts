/** Work for later, kept in the database. A job runs at least once, so it must be safe to repeat. */
import { sql, type SQL } from 'drizzle-orm';
import {
  fromDrizzle,
  PgBoss,
  type JobInsert,
  type JobResult,
  type JobWithMetadata,
  type QueueOptions,
} from 'pg-boss';
import type { Database, Db } from '../db/types';
import { loggable } from '../errors';

const MINUTE_S = 60;
const HOUR_S = 60 * MINUTE_S;
export const DAY_S = 24 * HOUR_S;
const STOP_TIMEOUT_MS = 3000;
/** A batch of this many has a backlog behind it. */
const RUSH = 100;

/** A failed job is tried again for about a day. A dead server's job is noticed by its silence. */
const DEFAULTS: QueueOptions = {
  retryLimit: 32,
  retryDelay: 5,
  retryBackoff: true,
  retryDelayMax: HOUR_S,
  heartbeatSeconds: 30,
  deleteAfterSeconds: 7 * DAY_S,
};

interface Options extends QueueOptions {
  /** For a job that nothing queues: it runs on this schedule, in UTC, and when a server starts. */
  cron?: string;
  /** How many of these one server runs together. Each kind has its own turn, and waits for no other. */
  atOnce?: number;
}

export interface Worker {
  name: string;
  options: Options;
  run: (data: never) => Promise<void>;
}

export interface Job<Data> {
  name: string;
  worker: (run: (data: Data) => Promise<void>) => Worker;
}

/** A kind of job. Its name and its data are a stored format. The data holds ids, never personal text. */
export function defineJob<Data extends object>(name: string, options?: Options): Job<Data> {
  return { name, worker: run => ({ name, options: { ...DEFAULTS, ...options }, run }) };
}

/** Thrown by a job whose time has not come. That is no failure, and uses up no try. */
export class Later extends Error {
  constructor(readonly waitMs: number) {
    super('Not yet');
  }
}

const QUEUE_SETTINGS = sql.raw(`name, policy, retry_limit, retry_delay, retry_backoff,
  retry_delay_max, expire_seconds, deletion_seconds, heartbeat_seconds`);

/** A statement that queues a job for each row of `data`, to be part of a larger statement. */
export const insertJobs = <Data>(job: Job<Data>, data: SQL, priority = 0) => sql`
  insert into pgboss.job (data, priority, ${QUEUE_SETTINGS})
  select given.*, ${priority}, ${QUEUE_SETTINGS} from (${data}) given, pgboss.queue where name = ${job.name}`;

type Report = (what: string, error: unknown) => void;

export type Jobs = ReturnType<typeof createJobs>;

export function createJobs(database: Database) {
  const boss = new PgBoss({
    ...database.queue,
    registerInstance: false,
    maintenanceIntervalSeconds: HOUR_S,
  });

  // A planner that has not seen a rush coming reads all of it for each job that it takes.
  let analyzedAt = -Infinity;
  async function showPlannerTheRush() {
    if (performance.now() - analyzedAt < MINUTE_S * 1000) return;
    analyzedAt = performance.now();
    await boss.getDb().executeSql('analyze (skip_locked) pgboss.job');
  }

  async function runBatch({ name, run }: Worker, jobs: JobWithMetadata[], report: Report) {
    if (jobs.length >= RUSH) await showPlannerTheRush();
    const later: JobInsert[] = [];
    const failures: unknown[] = [];
    const results = await Promise.all(
      jobs.map(async ({ id, data, priority }): Promise<JobResult> => {
        try {
          await run(data as never);
        } catch (error) {
          if (!(error instanceof Later)) {
            failures.push(error);
            // This is stored with the job, and the error's own message may quote an address.
            const message = JSON.stringify({ ...loggable(error), stack: undefined });
            return { id, status: 'failed', output: { message } };
          }
          later.push({ data, priority, startAfter: Math.ceil(error.waitMs / 1000) });
        }
        return { id, status: 'completed' };
      }),
    );
    if (later.length > 0) await boss.insert(name, later);
    if (failures.length > 0) report(`the job ${name} failed`, failures[0]);
    return results;
  }

  return {
    /** The job exists if and only if the transaction commits. */
    async enqueue<Data extends object>(tx: Db, job: Job<Data>, data: NoInfer<Data>): Promise<void> {
      await boss.send(job.name, data, { db: fromDrizzle(tx, sql) });
    },

    async retry(tx: Db, name: string, id: string): Promise<void> {
      await boss.retry(name, id, { db: fromDrizzle(tx, sql) });
    },

    /** From now on, these workers' jobs can be queued. */
    async open(workers: Worker[], report: Report): Promise<void> {
      boss.on('error', error => report('the job queue failed', error));
      // Of two servers that make the queue's tables at once, one fails and finds them on its next try.
      await boss.start({ attempts: 3 });
      for (const { name, options } of workers) {
        // Of a scheduled job, one runs and at most one waits.
        await boss.createQueue(name, { ...options, policy: options.cron ? 'stately' : 'standard' });
        if (!options.cron) continue;
        await boss.schedule(name, options.cron);
        await boss.send(name);
      }
    },

    async work(workers: Worker[], report: Report): Promise<void> {
      for (const worker of workers) {
        const options = {
          batchSize: worker.options.atOnce ?? 1,
          burstWhenReadyExceeds: 1,
          burstWhenBatchFull: true,
          perJobResults: true,
          includeMetadata: true,
        } as const;
        await boss.work<object, unknown, typeof options>(worker.name, options, jobs =>
          runBatch(worker, jobs, report),
        );
      }
    },

    /** Runs what is due, of one kind or of all, without waiting for the next look at the queue. */
    async catchUp(name?: string): Promise<void> {
      await (name ? boss.drain(name) : boss.drain());
    },

    stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }),
  };
}
