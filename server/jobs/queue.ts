/** Work for later, kept in the database. A job runs at least once, so it must be safe to repeat. */
import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss, type QueueOptions } from 'pg-boss';
import type { Database, Db } from '../db/types';
import { loggable } from '../errors';

const MINUTE_S = 60;
const HOUR_S = 60 * MINUTE_S;
const DAY_S = 24 * HOUR_S;
const STOP_TIMEOUT_MS = 3000;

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

export type Jobs = ReturnType<typeof createJobs>;

export function createJobs(database: Database) {
  const boss = new PgBoss({ ...database.queue, registerInstance: false });

  return {
    /** The job exists if and only if the transaction commits. */
    async enqueue<Data extends object>(tx: Db, job: Job<Data>, data: NoInfer<Data>): Promise<void> {
      await boss.send(job.name, data, { db: fromDrizzle(tx, sql) });
    },

    async retry(tx: Db, name: string, id: string): Promise<void> {
      await boss.retry(name, id, { db: fromDrizzle(tx, sql) });
    },

    async start(workers: Worker[], report: (what: string, error: unknown) => void): Promise<void> {
      boss.on('error', error => report('the job queue failed', error));
      // Of two servers that make the queue's tables at once, one fails and finds them on its next try.
      await boss.start({ attempts: 3 });
      for (const {
        name,
        options: { cron, ...options },
        run,
      } of workers) {
        // Of a scheduled job, one runs and at most one waits.
        await boss.createQueue(name, { ...options, policy: cron ? 'stately' : 'standard' });
        if (cron) {
          await boss.schedule(name, cron);
          await boss.send(name);
        }
        await boss.work<never>(name, { burstWhenReadyExceeds: 1 }, async jobs => {
          try {
            for (const { data } of jobs) await run(data);
          } catch (error) {
            report(`the job ${name} failed`, error);
            // What is thrown is stored with the job, and a message may quote an address.
            throw new Error(JSON.stringify({ ...loggable(error), stack: undefined }));
          }
        });
      }
    },

    stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }),
  };
}
