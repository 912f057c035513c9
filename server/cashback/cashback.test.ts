import { expect, test } from 'vitest';
import { merchantRow, offerRow } from '../../testing/client';
import { refusal, startBackend } from '../testing/backend';

const backend = await startBackend();

/** A new employee with a click, and a way to report "order amount status" lines against it. */
async function shopper(rate = 5) {
  const employee = await backend.newEmployee();
  const merchant = await backend.merchant({ cashback_rate_pct: rate });
  const ref = await employee.click(merchant);
  const report = (...lines) =>
    backend.load(
      'orders',
      lines.map(line => {
        const [order_id, amount, status, currency = '', click_ref = ref] = line.split(' ');
        return { order_id, click_ref, amount, status, currency };
      }),
    );
  const ledger = async () =>
    (await employee.all('/points/ledger')).map(e => `${e.status} ${e.orderAmount} ${e.points}`);
  return { employee, merchant, ref, report, ledger };
}
const skippedLines = ({ skipped }) => skipped.map(({ line }) => line);
const NO_CHANGE = { added: 0, updated: 0 };

test("a click's link carries its reference and the encoded destination", async () => {
  const asha = await backend.newEmployee();
  const merchant = await backend.merchant();
  await backend.load('offers', [
    offerRow({ merchant, url: 'https://shop.example/$&?a={clickRef}' }),
  ]);
  const [offer] = await asha.all(`/offers?q=${merchant}`);
  const merchantId = offer.merchant.id;

  for (const [offerId, destination] of [
    [undefined, 'https://shop.example/'],
    [offer.id, 'https://shop.example/$&?a={clickRef}'],
  ]) {
    const { status, body } = await asha.call('POST', '/cashback-clicks', { merchantId, offerId });
    expect(status).toBe(201);
    expect(body.clickRef).toMatch(/^[a-z][a-z0-9]{19}$/);
    expect(Object.fromEntries(new URL(body.url).searchParams)).toEqual({
      sub: body.clickRef,
      to: destination,
    });
  }

  const plain = await asha.merchant(await backend.merchant({ cashback_rate_pct: '' }));
  const click = body => asha.call('POST', '/cashback-clicks', body);
  expect(await click({ merchantId: plain.id })).toMatchObject(refusal(409, 'no_cashback'));
  expect(await click({ merchantId: plain.id, offerId: offer.id })).toMatchObject(
    refusal(404, 'not_found'),
  );
});

test('a click is made only at the expected rate, and once for its key', async () => {
  const asha = await backend.newEmployee();
  const shop = async () =>
    (await asha.merchant(await backend.merchant({ cashback_rate_pct: 7.25 }))).id;
  const merchantId = await shop();
  const click = body => asha.call('POST', '/cashback-clicks', body, { 'idempotency-key': 'key' });
  expect(await click({ merchantId, expectedRatePct: 7.2 })).toMatchObject(
    refusal(409, 'rate_changed'),
  );
  const answers = await Promise.all(
    [1, 2, 3].map(() => click({ merchantId, expectedRatePct: 7.25 })),
  );
  expect(answers).toMatchObject(Array(3).fill({ status: 201, body: answers[0].body }));
  expect(await click({ merchantId: await shop() })).toMatchObject(
    refusal(422, 'idempotency_key_reused'),
  );
});

test('₹1,500 at 2.3% earns 345 points, at the rate stored on the click', async () => {
  const { employee, merchant, report } = await shopper('2.3');
  await backend.load('merchants', [merchantRow({ name: merchant, cashback_rate_pct: 9 })]);
  await report('A 1500 pending');
  expect(await employee.get('/points')).toEqual({ balance: 0, pending: 345, owed: 0 });
  await report('A 1500 validated');
  expect(await employee.get('/points')).toEqual({ balance: 345, pending: 0, owed: 0 });
  expect(await employee.all('/points/ledger?status=confirmed')).toMatchObject([
    {
      type: 'earn',
      points: 345,
      orderAmount: 1500,
      cashbackRatePct: 2.3,
      merchant: { name: merchant },
    },
  ]);
  expect(await employee.all('/points/ledger?status=pending')).toEqual([]);
});

test("an amended order is one entry, and last week's file changes nothing", async () => {
  const { report, ledger, ref } = await shopper();
  await report('A 2000 pending', 'B 100 pending');
  expect(await report('a 1200 pending')).toMatchObject({ added: 0, updated: 1 });
  expect(await ledger()).toEqual(['pending 100 50', 'pending 1200 600']);

  const resaved = `Status;Order ID;Click Ref;Amount\r\nPending;B;${ref};100,00\r\nPending;A;${ref};₹2,000\r\n`;
  expect(await backend.load('orders', resaved)).toMatchObject(NO_CHANGE);
  expect(await ledger()).toEqual(['pending 100 50', 'pending 1200 600']);

  await report('A 1200 confirmed');
  expect(await report('A 2000 pending', 'B 100 pending')).toMatchObject(NO_CHANGE);
  expect(await ledger()).toEqual(['pending 100 50', 'confirmed 1200 600']);
});

test('two lines of one order both count, floored once, and the same file again changes nothing', async () => {
  const { report, ledger } = await shopper();
  expect(await report('A 999 approved', 'A 999 approved')).toMatchObject({ added: 1 });
  expect(await report('A 999 approved', 'A 999 approved')).toEqual({
    ...NO_CHANGE,
    unchanged: 1,
    skipped: [],
  });
  expect(await ledger()).toEqual(['confirmed 1998 999']);
});

test.each([
  [['A 2000 approved', 'A -500 approved'], 'confirmed 1500 750'],
  [['A 2000 approved', 'A 500 declined'], 'confirmed 2000 1000'],
  [['A 2000 approved', 'A 500 pending'], 'pending 2500 1250'],
  [['A 1500 cancelled', 'A 500 reversed'], 'rejected 2000 1000'],
  [['A 0 cancelled'], 'rejected 2000 1000'],
  [['A 2000 approved', 'A -2000 approved'], 'confirmed 0 0'],
])('a pending ₹2,000 order reported as %j becomes "%s"', async (lines, entry) => {
  const { report, ledger, employee } = await shopper();
  await report('A 2000 pending');
  await report(...lines);
  expect(await ledger()).toEqual([entry]);
  const [status, , points] = entry.split(' ');
  expect(await employee.get('/points')).toEqual({
    balance: status === 'confirmed' ? Number(points) : 0,
    pending: status === 'pending' ? Number(points) : 0,
    owed: 0,
  });
  expect(await report(...lines)).toMatchObject({ unchanged: 1 });
});

test.each([
  [['A 2000 approved', 'A -2000 reversed'], /negative/],
  [['A -500 approved'], /below zero/],
  [['A 500 cancelled'], /less than the pending/],
  [['A 2000 approved', 'A 20 approved USD'], /currency/],
  [['A $20 approved'], /currency/],
])('the lines %j are skipped and listed, and the rest applies', async (lines, reason) => {
  const { report, ledger } = await shopper();
  await report('A 2000 pending');
  const { skipped } = await report(...lines, 'B 100 approved INR');
  expect(skipped).toEqual(
    lines.map((_, i) => ({ line: i + 2, reason: expect.stringMatching(reason) })),
  );
  expect(await ledger()).toEqual(['confirmed 100 50', 'pending 2000 1000']);
});

test('final orders, unknown clicks and orders claimed by two people are skipped', async () => {
  const { report, ledger, merchant } = await shopper();
  const luc = await backend.newEmployee();
  const lucsRef = await luc.click(merchant);
  await report('A 2000 approved', 'B 100 pending');
  const outcome = await report(
    'A 2000 cancelled',
    'C 10 approved INR nosuchclick',
    'D 10 approved INR ',
    `B 100 approved INR ${lucsRef}`,
  );
  expect(skippedLines(outcome)).toEqual([2, 3, 4, 5]);
  expect(await ledger()).toEqual(['pending 100 50', 'confirmed 2000 1000']);
  expect(await luc.get('/points')).toEqual({ balance: 0, pending: 0, owed: 0 });
});

test('an order id is one order per merchant, even after a spreadsheet drops its zeros', async () => {
  const [first, second] = [await shopper(), await shopper()];
  await first.report('00417 100 approved');
  await second.report('00417 200 approved');
  expect(await first.report('417 100 approved', '418 100 approved')).toMatchObject({
    added: 1,
    unchanged: 1,
  });
  expect(await second.ledger()).toEqual(['confirmed 200 100']);
});
