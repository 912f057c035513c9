import { expect, test } from 'vitest';
import { DAY_MS } from '../../contract/calendar';
import { advanceClock, refusal, startBackend } from '../testing/backend';
import { shopperAt } from '../testing/shopper';

const backend = await startBackend();
const shopper = fields => shopperAt(backend, fields);
const answer = ({ id }, verb, body) =>
  backend.asOperator('POST', `/admin/corrections/${id}/${verb}`, body);

// prettier-ignore
test.each([
  ['pending lines add up across files', [['A/a 1500 pending'], ['A/b 500 pending']], [0, 1000, 0]],
  ['so do approved ones, floored once', [['A/a 999 approved'], ['A/b 999 approved']], [999, 0, 0]],
  ['a line replaces only itself', [['A/a 1500 pending', 'A/b 500 pending'], ['A/b 300 pending']], [0, 900, 0]],
  ['an order waits for its last line', [['A/a 500 pending', 'A/b 1500 pending'], ['A/a 500 approved']], [0, 1000, 0]],
  ['and is then confirmed', [['A/a 500 pending', 'A/b 1500 pending'], ['A/a 500 approved'], ['A/b 1500 approved']], [1000, 0, 0]],
  ['a total is approved in parts', [['A 2000 pending'], ['A/a 500 approved'], ['A/b 1500 approved']], [1000, 0, 0]],
  ['a line is split', [['A/a 2000 pending'], ['A/a 500 approved'], ['A/b 1500 approved']], [1000, 0, 0]],
  ['a rejected line drops out', [['A 2000 pending'], ['A/a 500 rejected'], ['A/b 1500 approved']], [750, 0, 0]],
  ["a return under its line's id is taken off once", [['A/a 1500 pending', 'A/b 500 pending'], ['A/b -500 pending'], ['A/b -500 pending', 'B/a 0 new']], [0, 750, 0]],
  ['a whole report of what came by line pays nothing more', [['A/a 1500 approved'], ['A/b 500 approved'], ['A 2000 approved'], ['A/c 200 approved']], [1100, 0, 0]],
  ['nor do the lines of what came whole', [['A 2000 approved'], ['A/a 1500 approved'], ['A/b 500 approved']], [1000, 0, 0]],
  ['an old file changes nothing', [['A/a 1500 pending'], ['A/a 1000 pending'], ['A/a 1500 pending']], [0, 500, 0]],
  ['lines with and without ids are skipped', [['A/a 1500 pending', 'A 500 pending']], [0, 0, 0]],
  ["the networks' own words", [['A 200 new', 'B 200 extended', 'C 200 Approved_But_Stalled', 'D 20 locked', 'E 20 CLOSED']], [20, 300, 0]],
])('%s', async (_, files, expected) => {
  const { report, points, waiting } = await shopper();
  for (const lines of files) await report(...lines);
  expect([await points(), await waiting('corrections')]).toEqual([expected, []]);
});

test('with no line ids the second file replaces the first, and a dry run says so', async () => {
  const { report, points, ref } = await shopper();
  expect(await report('A-1 1500 pending')).toMatchObject({
    points: { added: 750, removed: 0 },
    rupees: { cashbackAdded: 75 },
  });
  const rows = [
    ['A-1', 500],
    ['B', 100],
  ].map(([order_id, amount]) => ({ order_id, click_ref: ref, amount, status: 'pending' }));
  const dry = await backend.load('orders', rows, '?dryRun=true');
  expect(dry).toMatchObject({
    lowered: [{ line: 2, orderId: 'A-1', fromPoints: 750, toPoints: 250 }],
    points: { added: 50, removed: 500 },
    rupees: { cashbackAdded: 5, cashbackRemoved: 50 },
  });
  expect([await backend.load('orders', rows), await points()]).toEqual([dry, [0, 300, 0]]);
});

test('₹24,99,900 typed for ₹24,999 is held, and can be put right', async () => {
  const { report, points, waiting, merchant } = await shopper({ return_window_days: 0 });
  expect(await report('A 2499900 approved', 'B 100000 approved')).toMatchObject({
    notes: [{ line: 2 }],
    points: { added: 1_299_950 },
  });
  expect(await report('A 2499900 locked', 'C 0 new')).toMatchObject({ unchanged: 1 });
  const [held, ...others] = await waiting('cashback-orders', 'show=large');
  expect([await points(), held.isHeld, others]).toEqual([[50_000, 1_249_950, 0], true, []]);
  expect(await waiting('cashback-orders', 'show=due')).toMatchObject([{ orderId: 'C' }]);

  await report('A 24999 approved', 'D/a 60000 approved');
  await report('D/b 60000 approved');
  const late = await backend.asOperator('POST', '/admin/cashback-orders/decide', {
    orders: [held],
    status: 'rejected',
    reason: 'Typo',
  });
  expect([late, await points()]).toMatchObject([refusal(409, 'changed'), [92_499, 30_000, 0]]);
  await backend.decide(`show=large&q=${merchant}`, 'confirmed');
  expect(await points()).toEqual([122_499, 0, 0]);
});

test('orders whose return window has closed are decided in bulk, and say why', async () => {
  const { report, points, waiting, employee, merchant, ref } = await shopper({
    return_window_days: 7,
  });
  await report('A-1 2000 pending', 'B 1000 pending', 'C 400 pending');
  await backend.load('orders', [
    {
      order_id: 'D',
      click_ref: ref,
      amount: 10,
      status: 'declined',
      rejection_reason: 'Other coupon',
    },
  ]);
  const entries = await employee.all('/points/ledger');
  const { confirmsOn, createdAt } = entries.find(({ orderId }) => orderId === 'A-1');
  expect(Math.round((Date.parse(confirmsOn) - Date.parse(createdAt)) / DAY_MS / 7)).toBe(1);
  expect(entries[0]).toMatchObject({ orderId: 'D', reason: 'Other coupon', confirmsOn: null });

  advanceClock(6 * DAY_MS);
  expect(await waiting('cashback-orders')).toEqual([]);
  advanceClock(DAY_MS);
  const due = await waiting('cashback-orders');
  const decide = (orders, status, reason) =>
    backend.asOperator('POST', '/admin/cashback-orders/decide', { orders, status, reason });
  expect((await decide(due, 'rejected')).body.fields).toHaveProperty('reason');
  await report('C 800 pending');
  expect([await decide(due, 'confirmed'), await points()]).toMatchObject([
    refusal(409, 'changed'),
    [0, 1900, 0],
  ]);
  await Promise.all([decide(due.slice(0, 2), 'confirmed'), decide(due.slice(0, 2), 'confirmed')]);
  await backend.decide(`q=${merchant}`, 'rejected', 'Returned');
  expect(await points()).toEqual([1500, 0, 0]);
  const again = await backend.signIn(employee.user.email);
  expect(await again.all('/points/ledger?status=rejected')).toMatchObject([
    {},
    { orderId: 'C', reason: 'Returned' },
  ]);
  expect((await again.all('/notifications'))[1].title).toContain('1,500 points from 2 orders');
});

test('an order that is reversed after its points were spent is owed, and the next points pay that first', async () => {
  const { report, points, waiting, employee, merchant } = await shopper();
  await report('A 2000 approved');
  const [{ brand }] = await backend.cards(1, { denomination: 100 });
  await employee.redeem((await employee.product(brand)).id, 100);
  expect(await report('A 2000 reversed')).toMatchObject({ waiting: 1, skipped: [{ line: 2 }] });
  const [correction] = await waiting('corrections');
  expect([correction, await points()]).toMatchObject([
    { points: -1000, was: { status: 'confirmed', amount: 2000 } },
    [0, 0, 0],
  ]);

  const answers = await Promise.all([answer(correction, 'accept'), answer(correction, 'accept')]);
  expect([answers.map(({ status }) => status).sort(), await points()]).toEqual([
    [200, 409],
    [0, 0, 1000],
  ]);
  const [reversal, , earned] = await employee.all('/points/ledger');
  const reason = `${merchant} reports that order A was cancelled or returned.`;
  expect(reversal).toMatchObject({ type: 'reversal', points: -1000, orderId: 'A', reason });
  expect((await employee.get(`/points/ledger/${earned.id}`)).corrections).toEqual([
    { points: -1000, reason },
  ]);

  expect(await report('A 2000 reversed', 'B 3000 approved')).toMatchObject({
    added: 1,
    unchanged: 1,
  });
  expect([await points(), await employee.get('/savings')]).toEqual([
    [500, 0, 0],
    { cashback: 150, giftCards: 0, total: 150 },
  ]);
});

test.each([
  [['A 2000 approved'], 'A 1200 approved', 600],
  [['A 2000 approved'], 'A 3000 approved', 1500],
  [['A 2000 approved'], 'A 500 reversed', 750],
  [['A 2000 approved'], 'A -500 approved', 750],
  [['A 2000 approved'], 'A -2000 reversed', 0],
  [['A 2000 approved'], 'A 1200 pending', 600],
  [['A 2000 declined'], 'A 2000 approved', 1000],
  [['A/a 1500 approved', 'A/b 500 approved'], 'A/b 500 reversed', 750],
  [['A/a 1500 approved', 'A/b 500 approved'], 'A/b -500 approved', 750],
])('%j, then "%s", is corrected once to %i points', async (first, later, balance) => {
  const { report, points, waiting } = await shopper();
  await report(...first);
  for (const other of ['X 0 new', 'Y 0 new']) {
    await report(later, other);
    for (const correction of await waiting('corrections')) await answer(correction, 'accept');
    expect(await points()).toEqual([balance, 0, 0]);
  }
});

test('a correction is replaced by a later word, stays dismissed, and can undo another', async () => {
  const { report, points, waiting } = await shopper();
  await report('A 2000 approved');
  await report('A 2000 pending');
  await report('A 3000 pending');
  expect(await waiting('corrections')).toEqual([]);
  await report('A 1000 approved');
  const [stale] = await waiting('corrections');
  await report('A 3000 approved');
  expect(await answer(stale, 'accept')).toMatchObject(refusal(409, 'already_answered'));
  await answer((await waiting('corrections'))[0], 'accept');
  await report('A 100 approved');
  await answer((await waiting('corrections'))[0], 'dismiss');
  await report('A 100 approved', 'B 0 new');
  await report('A 1000 approved');
  expect([await waiting('corrections'), await points()]).toEqual([[], [1500, 0, 0]]);
  await report('A 0 cancelled');
  await answer((await waiting('corrections'))[0], 'accept');
  expect(await points()).toEqual([0, 0, 0]);
});

test('an order with an unknown click is matched to a person, and its later reports follow', async () => {
  const { employee, merchant, points } = await shopper();
  const send = (status, click_ref = 'mangled') =>
    backend.load('orders', [{ order_id: `U-${merchant}`, click_ref, amount: 2000, status }]);
  const waiting = async () =>
    (await backend.asOperator('GET', `/admin/unmatched-orders?q=${merchant}`)).body.items;
  const match = ({ id }, email) =>
    backend.asOperator('POST', `/admin/unmatched-orders/${id}/match`, { email, merchant });
  expect(await send('pending')).toMatchObject({ added: 0, waiting: 1, skipped: [{ line: 2 }] });
  await backend.merchant({ name: merchant, cashback_rate_pct: 1 });
  const [order] = await waiting();
  expect((await match(order, 'nobody@nowhere.example')).body.fields).toHaveProperty('email');
  expect([
    (await match(order, employee.user.email)).status,
    (await match(order, employee.user.email)).status,
  ]).toEqual([200, 409]);
  expect(await send('approved')).toMatchObject({ updated: 1, skipped: [] });
  expect([await points(), await waiting()]).toEqual([[1000, 0, 0], []]);

  await send('approved', '');
  const [twin] = await waiting();
  expect((await match(twin, (await backend.newEmployee()).user.email)).body.message).toContain(
    "another person's click",
  );
  await backend.asOperator('POST', `/admin/unmatched-orders/${twin.id}/dismiss`);
  expect(await waiting()).toEqual([]);
});

test('an adjustment is made once for its key, and its person sees the reason', async () => {
  const { employee, points } = await shopper();
  const operator = await backend.staff('operator');
  const adjust = (amount, key) =>
    operator.call(
      'POST',
      '/admin/adjustments',
      { email: employee.user.email, points: amount, reason: 'Paid twice' },
      { 'idempotency-key': key },
    );
  expect(
    (
      await Promise.all([adjust(-300, 'a'), adjust(-300, 'a'), adjust(0, 'b'), adjust(1.5, 'c')])
    ).map(({ status }) => status),
  ).toEqual([201, 201, 422, 422]);
  expect(await points()).toEqual([0, 0, 300]);
  expect(await employee.all('/points/ledger')).toMatchObject([
    { type: 'adjustment', points: -300, reason: 'Paid twice' },
  ]);
  expect((await employee.all('/notifications'))[0].title).toBe('300 points taken back. Paid twice');
});
