/** Takes a pilot from the embedded database to PostgreSQL. */
import { sql } from 'drizzle-orm';
import { copyTables, tablesIn } from '../db/copy';
import { only } from '../db/helpers';
import { instance } from '../db/tables';
import type { Database, Db } from '../db/types';
import { CommandError } from '../errors';
import { createJobs, defineJob, insertJobs } from '../jobs/queue';

/** No database is ever at this place, so data that has it is taken for a restored copy. */
const ELSEWHERE = 'moved';

async function mustBeEmpty(db: Db): Promise<void> {
  for (const { name } of await tablesIn(db)) {
    const { rows } = await db.execute(sql`select from ${sql.identifier(name)} limit 1`);
    if (name !== 'instance' && rows.length > 0)
      throw new CommandError(
        `The database at DATABASE_URL is not empty: it has ${name}. Nothing was moved.`,
      );
  }
}

interface Queue {
  name: string;
  options: Parameters<typeof defineJob>[1];
  jobs: object[];
}

/** What was queued and is not done, such as a refund or a mail. Scheduled jobs make themselves. */
async function unfinishedJobs(db: Db): Promise<Queue[]> {
  const { rows } = await db.execute(sql`
    select name, json_agg(data order by job.created_on) as jobs,
      json_build_object('retryLimit', queue.retry_limit, 'deleteAfterSeconds', queue.deletion_seconds) as options
    from pgboss.job join pgboss.queue using (name)
    where queue.policy = 'standard' and name !~ '^__' and state not in ('completed', 'cancelled')
    group by name, queue.retry_limit, queue.deletion_seconds`);
  return rows as unknown as Queue[];
}

const totalsIn = async (db: Db) =>
  only(
    (
      await db.execute(sql`select (select count(*) from users)::float8 as people,
        (select coalesce(sum(points), 0) from ledger_entries where status = 'confirmed')::float8 as "confirmed points",
        (select coalesce(sum(points), 0) from ledger_entries where status = 'pending')::float8 as "pending points",
        (select count(*) from gift_cards where issued)::float8 as "issued cards",
        (select count(*) from gift_cards where not issued)::float8 as "other cards"`)
    ).rows as Record<string, number>[],
  );

/** Resolves to the totals that both then have. */
export async function moveData(source: Database, target: Database) {
  await mustBeEmpty(target.db);
  const queues = await unfinishedJobs(source.db);
  const jobs = createJobs(target);
  await jobs.open(
    queues.map(({ name, options }) => defineJob(name, options).worker(() => Promise.resolve())),
    () => undefined,
  );
  await jobs.stop();
  const isOriginal = only(await source.db.select().from(instance)).place === (await source.place());
  const place = isOriginal ? await target.place() : ELSEWHERE;

  const totals = await target.exclusively(async to => {
    await mustBeEmpty(to);
    return source.exclusively(async from => {
      const rows = await copyTables(from, to);
      for (const { name, jobs: all } of queues)
        await to.execute(
          insertJobs(
            defineJob(name),
            sql`select jsonb_array_elements(${JSON.stringify(all)}::text::jsonb)`,
          ),
        );
      await to.update(instance).set({ place, needsScrub: false });
      // If the folder is ever served again, it sells none of the cards that the new database may have issued.
      await from.update(instance).set({ place: ELSEWHERE });
      return { rows, ...(await totalsIn(to)) };
    });
  });
  await target.exclusively(tx => tx.execute(sql`analyze`));
  return totals;
}
