import { expect, test } from 'vitest';
import { KEYS, sign } from '../demo/standIns/razorpayBooks';
import { refusal } from '../testing/backend';
import { startShop } from '../testing/shop';

const { backend, razorpay, customer, pay, webhookOf, sweepAfter, bought } = await startShop();

const idOf = proof => proof.razorpay_payment_id;

test('confirm and the webhook together, then the webhook twice more, issue one card and one receipt', async () => {
  const asha = await customer();
  const order = await asha.order();
  const proof = pay(order);
  const deliver = () => backend.deliver(webhookOf('payment.captured', proof));
  const answers = [
    ...(await Promise.all([asha.confirm(order, proof), deliver()])),
    await deliver(),
    await deliver(),
  ];
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  await sweepAfter(2);
  expect([(await asha.stock()).issued, razorpay.refundsOf(idOf(proof))]).toEqual([1, []]);
  expect(await asha.all('/notifications')).toHaveLength(1);
});

test('the user pays, the app dies and the webhook is lost: the sweep issues the card, even after an outage', async () => {
  const asha = await customer();
  for (const minutes of [1, 60]) {
    const order = await asha.order();
    pay(order);
    await sweepAfter(minutes);
    expect((await asha.look(order)).status).toBe('issued');
  }
});

test('looking at a paid order, or trying to cancel it, issues its card', async () => {
  const asha = await customer();
  const [first, second] = [await asha.order(), await asha.order()];
  [first, second].forEach(order => pay(order));
  expect((await asha.get(`/giftcard-orders/${first.id}`)).status).toBe('issued');
  expect((await asha.cancel(second)).status).toBe('issued');
});

test.each([
  ['the stock is there', () => undefined, { status: 'issued', cause: null, refund: null }, [], 0],
  [
    'the stock is gone',
    asha => backend.load('giftcards', [{ ...asha.cards[0], status: 'withdrawn' }]),
  ],
  [
    'the points were spent',
    async asha =>
      asha.redeem(
        (await asha.product((await backend.cards(1, { denomination: 100 }))[0].brand)).id,
        100,
      ),
    undefined,
    undefined,
    0,
  ],
])(
  'a failed payment is captured three days later, and %s',
  async (_, meanwhile, expected, refunds = [81_000], balance = 1000) => {
    const asha = await customer({ count: 1, balance: 1000 });
    const order = await asha.order(1000);
    const proof = pay(order, 'failed');
    await sweepAfter(16);
    await meanwhile(asha);
    await sweepAfter(3 * 24 * 60);

    razorpay.move(idOf(proof), 'captured');
    await sweepAfter(12 * 60);
    for (const event of ['payment.captured', 'payment.failed'])
      await backend.deliver(webhookOf(event, proof));
    await backend.catchUp();
    expect(await asha.look(order)).toMatchObject(
      expected ?? {
        status: 'refunded',
        cause: 'unfilled',
        code: null,
        refund: { amount: 810, isSent: true },
      },
    );
    expect([razorpay.refundsOf(idOf(proof)), await asha.balance()]).toEqual([refunds, balance]);
  },
);

test('refund.created before payment.captured leaves the order refunded, with no card', async () => {
  const asha = await customer({ balance: 1000 });
  const order = await asha.order(1000);
  const proof = pay(order);
  razorpay.refund(idOf(proof), 81_000);
  for (const event of ['refund.created', 'payment.captured'])
    await backend.deliver(webhookOf(event, proof));
  await backend.catchUp();
  expect(await asha.look(order)).toMatchObject({ status: 'refunded', code: null });
  expect([
    await asha.balance(),
    (await asha.stock()).onSale,
    razorpay.refundsOf(idOf(proof)),
  ]).toEqual([1000, 3, [81_000]]);
});

test("a cheaper order's true signature, a forged one and another person's confirm issue nothing", async () => {
  const asha = await customer({ balance: 9000 });
  const [dear, cheap] = [await asha.order(), await asha.order(9000)];
  const proof = pay(cheap);
  for (const wrong of [
    proof,
    { ...proof, razorpay_order_id: dear.razorpay.orderId },
    { ...pay(dear, 'failed'), razorpay_signature: 'f'.repeat(64) },
  ])
    expect(await asha.confirm(dear, wrong)).toMatchObject(refusal(422, 'invalid_input'));
  expect(await (await customer()).confirm(cheap, proof)).toMatchObject(refusal(404, 'not_found'));
  expect((await asha.stock()).issued).toBe(0);
});

test('a payment that is only authorised gets no card, and cannot be cancelled, until it is captured', async () => {
  const asha = await customer();
  const order = await asha.order();
  const proof = pay(order, 'authorized');
  await backend.deliver(webhookOf('payment.authorized', proof));
  const waiting = { status: 'pending', code: null, isWithBank: true };
  expect([(await asha.confirm(order, proof)).body, await asha.cancel(order)]).toMatchObject([
    waiting,
    waiting,
  ]);
  await sweepAfter(1);
  expect(razorpay.payments.get(idOf(proof)).status).toBe('captured');
  expect(await asha.look(order)).toMatchObject({ status: 'issued', isWithBank: false });
});

test('a webhook is checked as it was sent, and one that is not ours is ignored', async () => {
  const asha = await customer();
  const order = await asha.order();
  const { body } = webhookOf('payment.captured', pay(order));
  const deliver = (text, secret = KEYS.webhookSecret) =>
    backend.deliver({
      body: text,
      headers: { 'content-type': 'application/json', 'x-razorpay-signature': sign(secret, text) },
    });

  expect((await deliver(body, KEYS.keySecret)).status).toBe(422);
  for (const other of [
    body.replace(order.razorpay.orderId, 'order_other'),
    '{"event":"settlement.processed","payload":{}}',
  ])
    expect((await deliver(other)).status).toBe(200);
  expect((await asha.look(order)).status).toBe('pending');

  expect((await deliver(body.replace('{', '{ "note": "a\\/b \\u20b9",\n'))).status).toBe(200);
  expect((await asha.look(order)).status).toBe('issued');
});

test.each([
  ['of another amount', { amount: 100 }],
  ['in another currency', { currency: 'USD' }],
])('a payment %s is refunded', async (_, fields) => {
  const asha = await customer();
  const order = await asha.order();
  const proof = pay(order);
  const { amount } = Object.assign(razorpay.payments.get(idOf(proof)), fields);
  expect((await asha.confirm(order, proof)).body).toMatchObject({ status: 'refunded', code: null });
  await backend.catchUp();
  expect(razorpay.refundsOf(idOf(proof))).toEqual([amount]);
});

test('a second payment for one order is refunded, and the card stays', async () => {
  const { asha, order, proof } = await bought();
  const second = pay(order);
  await sweepAfter(2);
  expect([proof, second].map(each => razorpay.refundsOf(idOf(each)))).toEqual([[], [90_000]]);
  expect(await asha.look(order)).toMatchObject({ status: 'issued', refund: { amount: 900 } });
});
