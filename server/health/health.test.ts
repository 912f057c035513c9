import { PgBoss } from 'pg-boss';
import { expect, test } from 'vitest';
import { onPostgres, OPERATOR_TOKEN } from '../../testing/storage';
import { advanceClock, startBackend } from '../testing/backend';

const backend = await startBackend();

const health = async () => (await backend.call('GET', '/health')).body;
async function metrics() {
  const { body, headers } = await backend.call('GET', '/metrics', { token: OPERATOR_TOKEN });
  expect(headers.get('content-type')).toMatch(/^text\/plain; version=0.0.4/);
  const lines = body.split('\n').filter(line => line.startsWith('perks_'));
  return Object.fromEntries(lines.map(line => line.split(/ (?=\S+$)/)).map(([k, v]) => [k, +v]));
}

/** The queue counts its jobs by the database's clock, which a test cannot move. */
async function aMinutePasses() {
  await backend.query('update pgboss.queue set monitor_on = null, monitor_claim_on = null');
  const boss = await new PgBoss({ ...backend.database.queue, registerInstance: false }).start();
  await boss.supervise();
  await boss.stop();
}

test('metrics time requests by route, and hold no id or address', async () => {
  const asha = await backend.newEmployee();
  for (const path of [`/offers/${asha.user.id}`, `/offers/${asha.user.company.id}`, '/asha'])
    await asha.call('GET', path);
  const all = await metrics();
  expect(all).toMatchObject({
    'perks_request_seconds_count{route="GET /offers/:id",status="404"}': 2,
    'perks_mails_total{outcome="sent"}': 1,
    'perks_pushes_total{outcome="failed"}': 0,
    perks_database_up: 1,
  });
  expect(all['perks_pool_connections{pool="requests",state="max"}']).toBe(
    onPostgres ? 8 : undefined,
  );
  expect(JSON.stringify(all)).not.toMatch(new RegExp(`asha|${asha.user.id}`));
});

test('a dead relay shows before anyone tries to sign in, with the mail that waits for it', async () => {
  const asha = await backend.newEmployee();
  expect(await health()).toEqual({ ok: true });
  await backend.mailbox.stop();
  advanceClock(11_000);
  expect(await backend.call('GET', '/health')).toMatchObject({
    status: 200,
    body: { ok: false, mailDown: true },
  });

  await asha.do('POST', '/me/deletion-request');
  await backend.catchUp();
  await backend.query(
    "update pgboss.job set start_after = now() + interval '1 hour' where name = 'deletion-mail'",
  );
  await aMinutePasses();
  await backend.query("update pgboss.job set created_on = now() - interval '90s'");
  const all = await metrics();
  expect(all).toMatchObject({
    perks_mail_up: 0,
    'perks_mails_total{outcome="failed"}': 1,
    'perks_jobs{queue="deletion-mail",state="waiting"}': 1,
    'perks_job_age_seconds{queue="push"}': 0,
  });
  expect(all['perks_job_age_seconds{queue="deletion-mail"}']).toBeCloseTo(90, -1);

  await backend.mailbox.start();
  advanceClock(11_000);
  expect(await health()).toEqual({ ok: true });
});

test('a relay that answers and refuses all mail is down, and one that lacks a mailbox is not', async () => {
  const domain = await backend.company();
  await backend.start(`nobody@${domain}`);
  expect(await health()).toEqual({ ok: true });
  backend.mailbox.relay.refusal = '5.7.1 Daily quota exceeded';
  await backend.start(`asha@${domain}`);
  advanceClock(11_000);
  expect((await health()).mailDown).toBe(true);
  backend.mailbox.relay.refusal = undefined;
  await backend.start(`asha@${domain}`);
  expect(await health()).toEqual({ ok: true });
});

test('a job that was held for the night is as late as the time since morning', async () => {
  await backend.query(`update pgboss.queue set paused_on = now() where name = 'push'`);
  await backend.query(`insert into pgboss.job (name, created_on, start_after)
    values ('push', now() - interval '9 hours', now() - interval '200s'), ('push', now() - interval '9 hours', now() + interval '1 hour')`);
  expect((await metrics())['perks_job_age_seconds{queue="push"}']).toBeCloseTo(200, -1);
});
