import { expect, test } from 'vitest';
import { DAY_MS } from '../../contract/calendar';
import { keepHouse } from '../housekeeping';
import { advanceClock, refusal } from '../testing/backend';
import { startShop } from '../testing/shop';

const { backend, razorpay, customer, webhookOf, sweepAfter, bought } = await startShop();

const idOf = proof => proof.razorpay_payment_id;
const voidIt = ({ id }, reason = 'The code was already spent') =>
  backend.asOperator('POST', `/admin/giftcard-orders/${id}/void`, { reason });
const paymentsWhere = async query =>
  (await backend.asOperator('GET', `/admin/payments?${query}`)).body.items;

test.each([true, false])(
  '₹60 of ₹100 was refunded in the dashboard (told: %s), so a void refunds ₹40',
  async isTold => {
    const { asha, order, proof } = await bought({ denomination: 100, discount: 0 });
    razorpay.refund(idOf(proof), 6000);
    if (isTold) await backend.deliver(webhookOf('refund.created', proof));
    expect((await asha.look(order)).status).toBe('issued');
    await Promise.all([voidIt(order), voidIt(order)]);
    await backend.catchUp();
    expect(razorpay.refundsOf(idOf(proof))).toEqual([6000, 4000]);
    expect(await paymentsWhere(`q=${idOf(proof)}`)).toMatchObject([
      { id: idOf(proof), orderId: order.id, amount: 100, refunded: 100, refundState: 'processed' },
    ]);
  },
);

test('a voided card is dead for good, its points return, and erasure takes the reason', async () => {
  const asha = await customer({ count: 1, balance: 10_000 });
  const { body: card } = await asha.redeem(asha.productId, 1000, 'key');
  expect((await voidIt(card, ' ')).body.fields).toHaveProperty('reason');
  await voidIt(card, 'Asha found it empty');
  const gone = {
    status: 'refunded',
    cause: 'voided',
    code: null,
    pin: null,
    reason: 'Asha found it empty',
  };
  expect([
    await asha.look(card),
    (await asha.redeem(asha.productId, 1000, 'key')).body,
  ]).toMatchObject([gone, gone]);
  await backend.load('giftcards', [{ ...asha.cards[0], status: 'active' }]);
  expect([await asha.balance(), (await asha.stock()).onSale]).toEqual([10_000, 0]);
  expect((await asha.all('/notifications'))[0].title).toMatch(/^We are giving back 10,000 points/);
  expect(await voidIt(await (await customer()).order())).toMatchObject(refusal(409, 'not_issued'));

  await asha.do('POST', '/me/deletion-request');
  advanceClock(15 * DAY_MS);
  await keepHouse(backend.database);
  expect(await backend.dump()).not.toContain('Asha found');
});

test('a full refund in the dashboard kills the card', async () => {
  const { asha, order, proof } = await bought({ balance: 1000 }, 1000);
  razorpay.refund(idOf(proof), 81_000);
  await sweepAfter(2);
  expect([await asha.look(order), await asha.balance()]).toMatchObject([
    { status: 'refunded', code: null },
    1000,
  ]);
});

test.each([
  ['times out', 'after', () => new Promise(() => undefined)],
  [
    'meets a 409',
    'before',
    (_, reply) => reply.code(409).send({ error: { code: 'CONFLICT', description: 'Under way' } }),
  ],
])('a refund that %s and is retried is one refund', async (_, when, fault) => {
  const { asha, order, proof } = await bought();
  razorpay.faults[when] = (request, reply) => request.method === 'POST' && fault(request, reply);
  await voidIt(order);
  await backend.catchUp();
  expect((await asha.look(order)).refund).toEqual({ amount: 900, isSent: false });
  razorpay.faults[when] = undefined;
  await backend.hurry();
  expect([razorpay.refundsOf(idOf(proof)), (await asha.look(order)).refund.isSent]).toEqual([
    [90_000],
    true,
  ]);
});

test.each([true, false])(
  'a refund that fails later (told: %s) is listed as stuck, and can be made again',
  async isTold => {
    const { order, proof } = await bought();
    const stuck = () => paymentsWhere(`refund=stuck&q=${order.id}`);
    razorpay.behaviour.refundStatus = 'pending';
    await voidIt(order);
    await backend.catchUp();
    expect(await stuck()).toEqual([]);

    razorpay.endRefund([...razorpay.refunds.keys()].at(-1), 'failed');
    await (isTold ? backend.deliver(webhookOf('refund.failed', proof)) : backend.hurry());
    expect(await stuck()).toMatchObject([{ refundState: 'failed', refunded: 0 }]);

    razorpay.behaviour.refundStatus = 'processed';
    await backend.asOperator('POST', `/admin/payments/${idOf(proof)}/refund`);
    await backend.catchUp();
    await backend.deliver(webhookOf('refund.failed', proof));
    expect([await stuck(), razorpay.payments.get(idOf(proof)).amount_refunded]).toEqual([
      [],
      90_000,
    ]);
  },
);

test("a refund that Razorpay keeps refusing is stuck after an hour, with Razorpay's reason", async () => {
  const { order } = await bought();
  const error = {
    code: 'BAD_REQUEST_ERROR',
    description: 'Your account does not have enough balance',
  };
  razorpay.faults.before = (request, reply) =>
    request.method === 'POST' && reply.code(400).send({ error });
  await voidIt(order);
  await backend.catchUp();
  advanceClock(3_700_000);
  expect(await paymentsWhere(`refund=stuck&q=${order.id}`)).toMatchObject([
    { refundFault: error.description },
  ]);
});

test('the console finds an order by its brand, its owner or any of its ids, and shows no code', async () => {
  const { asha, order, proof } = await bought();
  for (const q of [asha.brand, asha.user.email, order.id, order.razorpay.orderId, idOf(proof)]) {
    const { body } = await backend.asOperator('GET', `/admin/giftcard-orders?q=${q}`);
    expect(body.items).toMatchObject([
      { id: order.id, email: asha.user.email, price: 900, status: 'issued' },
    ]);
    expect(JSON.stringify(body)).not.toContain(asha.cards[0].code);
  }
  expect(await paymentsWhere(`q=${order.id}&to=2020-01-01`)).toEqual([]);
});
