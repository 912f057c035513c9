import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../contract/calendar';
import { pushJob } from '../notifications/jobs';
import { deletionMail } from '../people/deletionMail';
import { startBackend } from '../testing/backend';
import { deployment } from '../testing/processes';
import { insertJobs } from './queue';

const backend = await startBackend();

test('a job exists only if its transaction commits', async () => {
  const userId = crypto.randomUUID();
  const attempt = fails =>
    backend.database.transaction(async tx => {
      await backend.context.jobs.enqueue(tx, deletionMail, { userId, event: 'requested' });
      if (fails) throw new Error('Refused');
    });
  await expect(attempt(true)).rejects.toThrow('Refused');
  await attempt(false);
  expect(
    await backend.query(`select from pgboss.job where data->>'userId' = '${userId}'`),
  ).toHaveLength(1);
});

test('housekeeping is on the Indian hour', async () => {
  expect(
    await backend.query("select name, cron from pgboss.schedule where name = 'housekeeping'"),
  ).toEqual([{ name: 'housekeeping', cron: '30 * * * *' }]);
});

test('the planner learns of a rush of jobs as it begins', async () => {
  await backend.database.db.execute(
    insertJobs(pushJob, sql`select '{}'::jsonb from generate_series(1, 150)`),
  );
  await backend.catchUp('push');
  const [{ names }] = await backend.query(
    "select most_common_vals::text as names from pg_stats where tablename = 'job' and attname = 'name'",
  );
  expect(names).toMatch(/^{push\b/);
});

test('a job outlives kill -9, and a start does the housekeeping that is due', async () => {
  const { launch, mailbox } = await deployment();
  let server = await launch();
  const [asha, luc] = [await server.newEmployee(), await server.newEmployee()];
  await luc.earn(500);
  await server.moveClock(-15 * DAY_MS);
  await luc.call('POST', '/me/deletion-request');
  await server.moveClock(15 * DAY_MS);
  await mailbox.stop();
  await asha.call('POST', '/me/deletion-request');
  await server.stop('SIGKILL');

  await mailbox.start();
  server = await launch();
  await expect
    .poll(() => mailbox.to(asha.user.email).at(-1).subject, { timeout: 100_000 })
    .toMatch(/will be erased/);
  await server.moveClock(61_000);
  expect((await (await server.signIn(luc.user.email)).get('/points')).balance).toBe(0);
}, 120_000);
