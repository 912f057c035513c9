import { expect, test } from 'vitest';
import { DAY_MS, daysFromToday, HOUR_MS } from '../../contract/calendar';
import { keepHouse } from '../housekeeping';
import { advanceClock, refusal, startBackend } from '../testing/backend';
import { shopperAt } from '../testing/shopper';

const backend = await startBackend();
const answer = ({ id }, verb, body) =>
  backend.asOperator('POST', `/admin/claims/${id}/${verb}`, body);

/** Someone whose click lies this far back. */
async function claimant(agoMs = 4 * DAY_MS, fields = { return_window_days: 3 }) {
  const shopper = await shopperAt(backend, fields);
  await backend.query(
    `update clicks set created_at = '${new Date(Date.now() - agoMs).toISOString()}' where ref = '${shopper.ref}'`,
  );
  const claim = (more, key) =>
    shopper.employee.call(
      'POST',
      '/cashback-claims',
      {
        clickRef: shopper.ref,
        orderId: '#402-1234',
        amount: 2000,
        orderedOn: daysFromToday(-3),
        ...more,
      },
      key && { 'idempotency-key': key },
    );
  return {
    ...shopper,
    claim,
    visit: () => shopper.employee.get(`/cashback-clicks/${shopper.ref}`),
  };
}

test.each([
  [71.9 * HOUR_MS, {}, 'too_early'],
  [72.1 * HOUR_MS, {}, 'open'],
  [59.9 * DAY_MS, {}, 'open'],
  [60.1 * DAY_MS, {}, 'too_late'],
  [4 * DAY_MS, { orderedOn: daysFromToday(-5) }, 'invalid_input'],
  [4 * DAY_MS, { orderedOn: daysFromToday(1) }, 'invalid_input'],
  [4 * DAY_MS, { amount: 0 }, 'invalid_input'],
  [4 * DAY_MS, { amount: 1.001 }, 'invalid_input'],
  [4 * DAY_MS, { orderId: '# -' }, 'invalid_input'],
  [4 * DAY_MS, { clickRef: 'nosuchclick' }, 'not_found'],
])('%i ms after the click, a claim with %o is %s', async (agoMs, fields, outcome) => {
  const { body } = await (await claimant(agoMs)).claim(fields);
  expect(body.error ?? body.status).toBe(outcome);
});

test.each([
  ['402-1234 2000 approved', []],
  ['4021234 2000 approved', []],
  ['402-1234/a 1500 approved,402-1234/b 500 pending', []],
  ['402-1234 200 pending', [{ points: -900 }]],
])('an approved claim is paid once when a report then says %s', async (lines, corrections) => {
  const { claim, report, points, waiting, employee, visit, merchant } = await claimant();
  const [first, ...repeats] = await Promise.all([claim({}, 'tap'), claim({}, 'tap'), claim()]);
  expect(repeats).toMatchObject([{ body: first.body }, { body: first.body }]);
  expect(await claim({ orderId: '7' })).toMatchObject(refusal(409, 'already_claimed'));
  expect(await visit()).toMatchObject({
    tracked: false,
    claim: { status: 'open', orderId: '402-1234', points: 1000 },
  });

  await answer(first.body, 'approve');
  await report(...lines.split(','));
  expect([await points(), await waiting('corrections')]).toMatchObject([[1000, 0, 0], corrections]);
  expect(await employee.all('/cashback-clicks')).toMatchObject([
    {
      tracked: true,
      cashbackRatePct: 5,
      merchant: { name: merchant },
      claim: { status: 'approved' },
    },
  ]);
  expect(await claim({ orderId: '402 1234' })).toMatchObject(refusal(409, 'already_tracked'));
});

test('a claim that can still be returned is pending, at the amount that the curator gives', async () => {
  const { claim, report, points, employee } = await claimant(4 * DAY_MS, {});
  await answer((await claim({ amount: 20_000 })).body, 'approve', {
    amount: '₹2,000',
    reason: 'Without delivery.',
  });
  await backend.catchUp('alert-mail');
  expect(await points()).toEqual([0, 1000, 0]);
  expect(backend.mailbox.to(employee.user.email).at(-1).subject).toMatch(
    /approved: 1,000 points, pending .* Without delivery.$/,
  );
  await report('4021234 2000 approved');
  expect(await points()).toEqual([1000, 0, 0]);
});

test('a report that comes first answers the claim itself', async () => {
  const { claim, report, points, waiting, visit } = await claimant();
  const { body } = await claim();
  await report('4021234 2000 approved');
  expect([await waiting('claims'), (await visit()).claim.status]).toEqual([[], 'tracked']);
  expect([await answer(body, 'approve'), await points()]).toMatchObject([
    refusal(409, 'already_answered'),
    [1000, 0, 0],
  ]);
});

test('of two people who claim one order, one is paid, and neither learns of the other', async () => {
  const first = await claimant();
  const second = await claimant(4 * DAY_MS, { name: first.merchant, return_window_days: 3 });
  const claims = [(await first.claim()).body, (await second.claim({ orderId: '4021234' })).body];
  expect(await first.waiting('claims')).toMatchObject([
    { isContested: true },
    { isContested: true },
  ]);
  const answers = await Promise.all(claims.map(claim => answer(claim, 'approve')));
  expect(answers.map(({ body }) => body.error).sort()).toEqual(['order_taken', undefined]);
  for (const each of [first, second]) await each.report('402-1234 2000 approved');
  expect([(await first.points())[0], (await second.points())[0]].sort()).toEqual([0, 1000]);
});

test('of two answers at once, one holds, and a refused claim can be made again', async () => {
  const { claim, points, employee, visit } = await claimant();
  expect((await answer((await claim()).body, 'reject', {})).status).toBe(422);
  await answer((await visit()).claim, 'reject', { reason: 'Asha, the shop has no such order.' });
  expect((await visit()).claim).toMatchObject({
    status: 'rejected',
    reason: 'Asha, the shop has no such order.',
  });

  const { body } = await claim({ orderId: '402-1243' });
  const [approval, rejection] = await Promise.all([
    answer(body, 'approve'),
    answer(body, 'reject', { reason: 'No' }),
  ]);
  expect([approval.status, rejection.status].sort()).toEqual([200, 409]);
  expect([(await points())[0], (await employee.all('/notifications')).length]).toEqual([
    approval.status === 200 ? 1000 : 0,
    2,
  ]);

  await employee.do('POST', '/me/deletion-request');
  advanceClock(15 * DAY_MS);
  await keepHouse(backend.database);
  expect(await backend.dump()).not.toContain('Asha, the shop');
});
