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
  expect(await asha.get('/points')).toEqual({ balance: 0, pending: 0 });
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
    wrong_code: 5,
    code_expired: 5,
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

test('reads are answered while redemptions wait for a wallet that an import has locked', async () => {
  const { launch, storage } = await deployment();
  const server = await launch();
  const asha = await server.newEmployee();
  await asha.earn(5000);
  const [{ brand }] = await server.cards(2);
  const { id } = await asha.product(brand);

  const importer = new pg.Client(storage.databaseUrl);
  await importer.connect();
  await importer.query('begin; select from wallets for no key update');
  const waiting = Promise.all(Array.from({ length: 20 }, () => asha.redeem(id, 500)));
  const blocked =
    "select from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()";
  await expect
    .poll(() => queryOnce(storage.databaseUrl, blocked), { timeout: 4000 })
    .toHaveLength(10);
  expect(await asha.get('/points')).toEqual({ balance: 5000, pending: 0 });
  await importer.end();
  expect(tally(await waiting)).toEqual({ 201: 1, not_enough_points: 19 });
});
