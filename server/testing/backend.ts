import { sql } from 'drizzle-orm';
import { afterAll, afterEach, vi } from 'vitest';
import { clientOf } from '../../testing/client';
import { startMailbox } from '../../testing/mailbox';
import { newStorage, OPERATOR_TOKEN, SECRET } from '../../testing/storage';
import { smtpMailer } from '../mail/smtp';
import { recount } from '../recount';
import { startServer } from '../server';

/** The real server for one test file. It runs in this process, so that tests can move its clock. */
export async function startBackend(given, options) {
  const mailbox = await startMailbox();
  const storage = given ?? (await newStorage());
  let app;
  const server = await startServer({
    host: '127.0.0.1',
    port: 0,
    trustProxy: ['127.0.0.1'],
    storage,
    secret: SECRET,
    operatorToken: OPERATOR_TOKEN,
    help: { supportEmail: null, privacyUrl: null },
    mail: smtpMailer(mailbox.url, 'perks@mail.example'),
    allowLoopbackLinks: false,
    upcItemDbUrl: 'https://barcodes.example',
    addRoutes: built => (app = built),
    ...options,
  });
  afterEach(() => vi.useRealTimers());
  afterAll(async () => {
    await server.close();
    await mailbox.stop();
    await storage.remove();
  });

  const { database } = server.context;
  const { catchUp } = server.context.jobs;
  const query = async text => (await database.db.execute(sql.raw(text))).rows;
  // Its first housekeeping would otherwise meet a clock that a test has moved.
  const unfinished = "select from pgboss.job where policy = 'stately' and state < 'completed'";
  await vi.waitUntil(async () => (await query(unfinished)).length === 0, { timeout: 30_000 });
  return {
    ...clientOf(server, mailbox),
    app,
    mailbox,
    database,
    context: server.context,
    query,
    catchUp,
    /** Runs the jobs that are waiting for a later time too. */
    async hurry() {
      await query(
        "update pgboss.job set start_after = now() - interval '1s' where state < 'active'",
      );
      await catchUp();
    },
    /** Every row of every table, as text. */
    async dump() {
      await catchUp('deal-news');
      await catchUp('announcement');
      await recount(database);
      const tables = await query("select tablename from pg_tables where schemaname = 'public'");
      const rows = tables.map(({ tablename }) => `select t::text as row from ${tablename} t`);
      return (await query(`${rows.join(' union all ')} order by 1`))
        .map(({ row }) => row)
        .join('\n');
    },
  };
}

export const setClock = instant => vi.setSystemTime(new Date(instant));
export const advanceClock = ms => setClock(Date.now() + ms);
export const refusal = (status, error) => ({ status, body: { error } });
