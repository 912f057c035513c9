import pg from 'pg';
import { expect, test } from 'vitest';
import { offerRow } from '../../testing/client';
import { queryOnce } from '../../testing/storage';
import { deployment } from '../testing/processes';

/** Both start at once on an empty database, so they also race to migrate it. */
async function twoServers() {
  const { launch, mailbox } = await deployment();
  const servers = await Promise.all([launch(), launch()]);
  const atOnce = (count, request) =>
    Promise.all(Array.from({ length: count }, (_, i) => request(servers[i % 2])));
  return { servers, mailbox, atOnce, asha: await servers[0].newEmployee() };
}

const tally = answers =>
  answers.reduce((counts, { status, body }) => {
    const outcome = body.error ?? status;
    return { ...counts, [outcome]: (counts[outcome] ?? 0) + 1 };
  }, {});

test('50 simultaneous ₹500 redemptions of 5,000 points issue one card', async () => {
  const { servers, atOnce, asha } = await twoServers();
  await asha.earn(5000);
  const [{ brand }] = await servers[0].cards(60);
  const { id } = await asha.product(brand);
  const answers = await atOnce(50, server => server.actingAs(asha).redeem(id, 500));
  expect(tally(answers)).toEqual({ 201: 1, not_enough_points: 49 });
  expect(await asha.all('/giftcard-orders')).toHaveLength(1);
  expect(await asha.get('/points')).toEqual({ balance: 0, pending: 0, owed: 0 });
});

test('sign-in limits hold across both', async () => {
  const { servers, mailbox, atOnce } = await twoServers();
  const email = await servers[0].newEmail();
  expect(tally(await atOnce(10, server => server.start(email)))).toEqual({
    200: 1,
    resend_too_soon: 9,
  });
  const wrong = mailbox.codeFor(email) === '000000' ? '000001' : '000000';
  expect(tally(await atOnce(30, server => server.verify(email, wrong)))).toEqual({
    wrong_code: 10,
    too_many_attempts: 20,
  });
});

test('one report imported twice at once applies once', async () => {
  const { servers, atOnce, asha } = await twoServers();
  const click_ref = await asha.click(await servers[0].merchant());
  const report = Array.from({ length: 3000 }, (_, i) => ({
    order_id: i,
    click_ref,
    amount: 20,
    status: 'confirmed',
  }));
  const outcomes = await atOnce(2, server => server.load('orders', report));
  expect(outcomes.map(({ added }) => added).sort()).toEqual([0, 3000]);
  expect((await asha.get('/points')).balance).toBe(30_000);
});

test("an import or a sign-out on one server shows at once in the other's cached pages", async () => {
  const { servers, asha } = await twoServers();
  const elsewhere = servers[1].actingAs(asha);
  expect(await elsewhere.all('/offers')).toEqual([]);
  await servers[0].load('offers', [offerRow({ merchant: await servers[0].merchant() })]);
  expect(await elsewhere.all('/offers')).toHaveLength(1);
  await asha.call('POST', '/auth/sign-out');
  expect((await elsewhere.call('GET', '/offers')).status).toBe(401);
});

/** A server, a buyer, and a transaction of the test's own that holds some locks. */
async function withLocks(statement) {
  const { launch, storage } = await deployment();
  const server = await launch();
  const asha = await server.newEmployee();
  await asha.earn(5000);
  const [{ brand }] = await server.cards(2);
  const { id } = await asha.product(brand);
  const holder = new pg.Client(storage.databaseUrl);
  await holder.connect();
  await holder.query(`begin; ${statement}`);
  const sessions = condition =>
    queryOnce(
      storage.databaseUrl,
      `select from pg_stat_activity where datname = current_database() and ${condition}`,
    );
  return { server, asha, id, holder, sessions };
}

test('a redemption that waits too long is cancelled, starves no read, and never commits later', async () => {
  const { asha, id, holder, sessions } = await withLocks('select from wallets for no key update');
  const waiting = Promise.all(Array.from({ length: 30 }, () => asha.redeem(id, 500)));
  await expect.poll(() => sessions("wait_event_type = 'Lock'"), { timeout: 3000 }).toHaveLength(8);
  expect(await asha.get('/points')).toEqual({ balance: 5000, pending: 0, owed: 0 });
  expect(tally(await waiting)).toEqual({ database_unavailable: 30 });
  expect(await sessions("wait_event_type = 'Lock'")).toEqual([]);
  await holder.end();
  expect(await asha.all('/giftcard-orders')).toEqual([]);
});

test("a report that is half written does not hold up its own people's redemptions", async () => {
  // The report's last write waits on this lock, so all its entries are written and not committed.
  const { server, asha, id, holder, sessions } = await withLocks(
    'lock applied_reports in share mode',
  );
  const click_ref = await asha.click(await server.merchant());
  const report = [{ order_id: 'A', click_ref, amount: 2000, status: 'confirmed' }];
  const imports = Promise.all([1, 2, 3, 4, 5, 6].map(() => server.load('orders', report)));
  await expect
    .poll(() => sessions("wait_event_type = 'Lock'"), { timeout: 10_000 })
    .toHaveLength(1);
  expect((await asha.redeem(id, 500)).status).toBe(201);
  expect(await server.load('orders', report, '?dryRun=true')).toMatchObject({ added: 1 });
  await holder.end();
  await imports;
  expect((await asha.get('/points')).balance).toBe(1000);
});
