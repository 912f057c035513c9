/** What is measured when the metrics are read. */
import { sql } from 'drizzle-orm';
import { Gauge } from 'prom-client';
import type { Context } from '../context';

interface QueueRow {
  name: string;
  due: number;
  waiting: number;
  running: number;
  failed: number;
  oldestDueSeconds: number;
}

/** The counts are the queue's own, which it makes each minute. The age is live, so a queue that has stopped still shows. */
const QUEUES = sql`
  select name, ready_count as due, deferred_count as waiting, active_count as running, failed_count as failed,
    extract(epoch from now() - least(now(),
      (select min(start_after) from pgboss.job where name = queue.name and state = 'created' and not blocked),
      (select min(created_on) from (
        select created_on from pgboss.job where name = queue.name and state in ('retry', 'active') offset 0) begun)
    ))::float8 as "oldestDueSeconds"
  from pgboss.queue where name not like '\\_\\_%'`;

export function createGauges({ database, mailer, metrics: { registry } }: Context) {
  const gauge = <Label extends string>(name: string, help: string, ...labelNames: Label[]) =>
    new Gauge({ name, help, labelNames, registers: [registry] });
  const mailUp = gauge('perks_mail_up', 'Whether the relay takes mail');
  const databaseUp = gauge('perks_database_up', 'Whether the database answers');
  const pools = gauge('perks_pool_connections', "PostgreSQL's connections", 'pool', 'state');
  const depth = gauge('perks_jobs', 'Jobs that are not done, on all servers', 'queue', 'state');
  const age = gauge('perks_job_age_seconds', 'The age of the oldest job that is overdue', 'queue');

  return async function measure(): Promise<void> {
    for (const { name: pool, ...states } of database.pools()) {
      for (const [state, count] of Object.entries(states)) pools.set({ pool, state }, count);
    }
    // The other figures matter most when the database is the trouble.
    const [isMailUp, queues] = await Promise.all([
      mailer.isUp(),
      database.searches.execute(QUEUES).catch(() => undefined),
    ]);
    mailUp.set(Number(isMailUp));
    databaseUp.set(Number(queues !== undefined));
    for (const each of [depth, age]) each.reset();
    for (const row of (queues?.rows ?? []) as unknown as QueueRow[]) {
      const { name: queue, oldestDueSeconds, ...states } = row;
      for (const [state, count] of Object.entries(states)) depth.set({ queue, state }, count);
      age.set({ queue }, oldestDueSeconds);
    }
  };
}
