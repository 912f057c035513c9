import { afterAll, afterEach, expect, test } from 'vitest';
import { DAY_MS, daysFromToday, HOUR_MS, startOfDay } from '../../contract/calendar';
import { offerRow, unique } from '../../testing/client';
import { fcmStandIn } from '../../testing/fcm';
import { refuse } from '../demo/standIns/fcm';
import { createFcm } from '../outside/fcm';
import { advanceClock, setClock, startBackend } from '../testing/backend';
import { deployment } from '../testing/processes';
import { notify } from './notify';

const fcm = await fcmStandIn();
afterAll(fcm.close);

// Each test has a client of its own, which has been told to wait by no other.
let client;
const newClient = () => void (client = createFcm(fcm.account, fcm.url, 1500));
newClient();
const backend = await startBackend(undefined, { fcm: { send: push => client.send(push) } });
afterEach(async () => {
  fcm.faults.before = undefined;
  newClient();
  await backend.query("delete from pgboss.job where name = 'push'");
});

async function withPhone(person, pushToken = unique('token')) {
  await person.do('POST', '/devices', { pushToken, platform: 'android' });
  const pushed = async () => {
    await backend.catchUp();
    return fcm.to(pushToken).map(({ notification }) => notification.body);
  };
  return { ...person, pushToken, pushed };
}
const newPhone = async () => withPhone(await backend.newEmployee());

const onSend = answer =>
  (fcm.faults.before = (request, reply) => request.url !== '/token' && answer(reply));
const waiting = () =>
  backend.query(`select retry_count as tries, extract(epoch from start_after - now())::int as seconds
    from pgboss.job where name = 'push' and state < 'active'`);
const hasToken = async ({ pushToken }) =>
  (await backend.query(`select from devices where push_token = '${pushToken}'`)).length > 0;

test("a report that confirms 40 of one person's orders is one push, and the same file again is none", async () => {
  const asha = await newPhone();
  const shop = await backend.merchant();
  const click_ref = await asha.click(shop);
  const orders = Array.from({ length: 40 }, (_, n) => ({
    order_id: n,
    click_ref,
    amount: 2000,
    status: 'confirmed',
  }));
  await backend.load('orders', orders);
  await backend.load('orders', orders);
  expect(await asha.pushed()).toEqual([
    `Cashback confirmed: 40,000 points from 40 orders at ${shop}.`,
  ]);
  const [{ id }] = await asha.all('/notifications');
  expect(fcm.to(asha.pushToken)[0].data).toEqual({
    id,
    type: 'transaction',
    targetRoute: 'rewards',
  });
});

test("a card is pushed to each of its owner's phones, with no code or PIN", async () => {
  const first = await backend.newEmployee();
  await first.earn(5000);
  advanceClock(61_000);
  const phones = [await withPhone(first), await withPhone(await backend.signIn(first.user.email))];
  const [{ brand, code, pin }] = await backend.cards(1);
  await first.redeem((await first.product(brand)).id, 500);
  for (const phone of phones)
    expect(await phone.pushed()).toEqual([`Your ₹500 ${brand} gift card is ready.`]);
  expect(JSON.stringify(fcm.messages)).not.toMatch(new RegExp(`${code}|"${pin}| ${pin}`));
});

test("once B has signed in on A's phone, nothing of A's is pushed to it, even what was waiting", async () => {
  const a = await newPhone();
  onSend(reply => refuse(reply, 'UNAVAILABLE'));
  await a.earn(111);
  await backend.catchUp();

  const b = await withPhone(await backend.newEmployee(), a.pushToken);
  fcm.faults.before = undefined;
  await a.earn(222);
  await b.earn(333);
  await backend.hurry();
  expect(await b.pushed()).toEqual([expect.stringContaining('333 points')]);
});

test.each([
  ['signing out', asha => asha.do('POST', '/auth/sign-out')],
  ['a deletion request', asha => asha.do('POST', '/me/deletion-request')],
  ['a new token', asha => withPhone(asha)],
  ['its toggle', asha => asha.do('PATCH', '/me', { notifications: { transaction: false } })],
])('%s stops a push, and the inbox still gets it', async (_, stop) => {
  const asha = await newPhone();
  const click_ref = await asha.click(await backend.merchant());
  await stop(asha);
  await backend.load('orders', [{ order_id: 'a', click_ref, amount: 100, status: 'pending' }]);
  expect(await asha.pushed()).toEqual([]);
  expect(
    await backend.query(`select from notifications where user_id = '${asha.user.id}'`),
  ).toHaveLength(1);
});

test('a title of 1,500 Devanagari characters is cut between characters, and the token is kept', async () => {
  const asha = await newPhone();
  const facts = { brand: 'क्षि'.repeat(375), denomination: 500 };
  await notify(backend.database.db, 'cardIssued', [
    { userId: asha.user.id, facts, targetRoute: 'rewards' },
  ]);
  expect(await asha.pushed()).toEqual([expect.stringMatching(/^Your ₹500 (क्षि){250,}…$/)]);
  expect(await hasToken(asha)).toBe(true);
});

test.each([
  ['UNREGISTERED', false],
  ['INVALID_ARGUMENT', true],
  ['SENDER_ID_MISMATCH', true],
])('%s is final, and keeps the token: %s', async (code, isKept) => {
  const asha = await newPhone();
  onSend(reply => refuse(reply, code));
  await asha.earn(100);
  expect(await asha.pushed()).toEqual([]);
  expect([await waiting(), await hasToken(asha)]).toEqual([[], isKept]);
});

const page = (reply, status) => reply.code(status).type('text/html').send('<h1>Error</h1>');
const hang = () => new Promise(() => undefined);

test.each([
  ['INTERNAL', () => onSend(reply => refuse(reply, 'INTERNAL'))],
  ['UNAVAILABLE', () => onSend(reply => refuse(reply, 'UNAVAILABLE'))],
  ['THIRD_PARTY_AUTH_ERROR', () => onSend(reply => refuse(reply, 'THIRD_PARTY_AUTH_ERROR'))],
  ['a 502 page', () => onSend(reply => page(reply, 502))],
  ['a 404 page', () => onSend(reply => page(reply, 404))],
  ['silence', () => onSend(hang)],
  [
    'a refused key',
    () => (fcm.faults.before = (_, reply) => reply.code(400).send({ error: 'invalid_grant' })),
  ],
  ['silence about the key', () => (fcm.faults.before = hang)],
])('after %s the push goes later, with a longer wait each time', async (_, fail) => {
  const asha = await newPhone();
  fail();
  await asha.earn(100);
  await backend.catchUp();
  const [first] = await waiting();
  for (let tries = 0; tries < 3; tries++) await backend.hurry();
  expect((await waiting())[0].seconds).toBeGreaterThan(first.seconds);

  fcm.faults.before = undefined;
  await backend.hurry();
  expect(await asha.pushed()).toHaveLength(1);
});

test('one access token serves many pushes, and is replaced when it expires or is refused', async () => {
  const asha = await newPhone();
  fcm.accessTokens.clear();
  const push = () => client.send({ token: asha.pushToken, title: 'Hello', data: { id: '1' } });
  await Promise.all([push(), push(), push()]);
  expect(fcm.accessTokens.size).toBe(1);
  advanceClock(HOUR_MS);
  await push();
  expect(fcm.accessTokens.size).toBe(2);
  fcm.accessTokens.clear();
  await expect(push()).rejects.toThrow('UNAUTHENTICATED');
  expect(await push()).toEqual({ outcome: 'sent' });
});

test.each([
  [() => '600', 600],
  [() => new Date(Date.now() + 300_000).toUTCString(), 300],
  [() => undefined, 60],
])('a 429 holds every push back for as long as it says (%#)', async (retryAfter, seconds) => {
  const asha = await newPhone();
  let asked = 0;
  onSend(reply => (asked++, refuse(reply.header('retry-after', retryAfter()), 'QUOTA_EXCEEDED')));
  for (const points of [100, 200]) {
    await asha.earn(points);
    await backend.catchUp();
  }
  expect(asked).toBe(1);
  for (const job of await waiting()) expect(job.seconds).toBeCloseTo(seconds, -1.3);

  fcm.faults.before = undefined;
  advanceClock(seconds * 1000);
  await backend.hurry();
  expect(await asha.pushed()).toHaveLength(2);
});

test('a push that has waited a day is dropped', async () => {
  const asha = await newPhone();
  onSend(reply => page(reply, 502));
  await asha.earn(100);
  await backend.catchUp();
  advanceClock(DAY_MS + 60_000);
  await backend.hurry();
  expect(await waiting()).toEqual([]);
});

test('a deal waits for 08:00, and money does not', async () => {
  const morning = startOfDay(daysFromToday(0)).getTime() + 8 * HOUR_MS;
  setClock(morning - 3 * HOUR_MS);
  const asha = await newPhone();
  const companies = asha.user.company.name;
  await backend.load('offers', [offerRow({ merchant: await backend.merchant(), companies })]);
  await asha.earn(100);
  expect(await asha.pushed()).toEqual([expect.stringMatching(/^Cashback/)]);
  expect((await waiting())[0].seconds).toBeCloseTo(3 * 3600, -1.3);

  setClock(morning + 13 * HOUR_MS);
  await backend.hurry();
  expect((await waiting())[0].seconds).toBeCloseTo(11 * 3600, -1.3);
  setClock(morning);
  await backend.hurry();
  expect((await asha.pushed())[1]).toMatch(/^New at/);
});

test('while FCM hangs, people sign in and other jobs run', async () => {
  const asha = await newPhone();
  client = createFcm(fcm.account, fcm.url, 600_000);
  const held = [];
  onSend(() => new Promise(release => held.push(release)));
  await asha.earn(100);
  await expect.poll(() => held.length, { timeout: 20_000 }).toBe(1);

  const luc = await backend.newEmployee();
  await luc.do('POST', '/me/deletion-request');
  await expect.poll(() => backend.mailbox.to(luc.user.email).length, { timeout: 20_000 }).toBe(2);
  held[0]();
  expect(await asha.pushed()).toHaveLength(1);
});

test('kill -9 just after a commit leaves one inbox row, and its push goes after the restart', async () => {
  const { launch } = await deployment();
  // Its first tries could reach FCM before the kill does.
  fcm.faults.before = (_, reply) => page(reply, 502);
  let server = await launch(fcm.env);
  const asha = await withPhone(await server.newEmployee());
  await asha.earn(100);
  await server.stop('SIGKILL');

  fcm.faults.before = undefined;
  server = await launch(fcm.env);
  await expect.poll(() => fcm.to(asha.pushToken).length, { timeout: 170_000 }).toBe(1);
  expect(await server.actingAs(asha).all('/notifications')).toHaveLength(1);
}, 200_000);
