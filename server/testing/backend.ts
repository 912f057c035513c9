import { sql } from 'drizzle-orm';
import { afterAll, afterEach, vi } from 'vitest';
import { clientOf } from '../../testing/client';
import { startMailbox } from '../../testing/mailbox';
import { newStorage, OPERATOR_TOKEN, SECRET } from '../../testing/storage';
import { smtpMailer } from '../mail/smtp';
import { startServer } from '../server';

/** The real server for one test file. It runs in this process, so that tests can move its clock. */
export async function startBackend(given) {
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
    mailer: smtpMailer(mailbox.url, 'perks@mail.example'),
    allowLoopbackLinks: false,
    addRoutes: built => (app = built),
  });
  afterEach(() => vi.useRealTimers());
  afterAll(async () => {
    await server.close();
    await mailbox.stop();
    await storage.remove();
  });

  const { database } = server.context;
  const query = async text => (await database.db.execute(sql.raw(text))).rows;
  // Its first housekeeping would otherwise meet a clock that a test has moved.
  const unfinished = "select from pgboss.job where name = 'housekeeping' and state < 'completed'";
  await vi.waitUntil(async () => (await query(unfinished)).length === 0, { timeout: 30_000 });
  return {
    ...clientOf(server, mailbox),
    app,
    mailbox,
    database,
    context: server.context,
    query,
    /** Every row of every table, as text. */
    async dump() {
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
