import { expect, test } from 'vitest';
import { DAY_MS, daysFromToday } from '../../contract/calendar';
import { remindOfExpiry } from '../giftcards/reminders';
import { advanceClock, refusal } from '../testing/backend';
import { deployment } from '../testing/processes';
import { startShop } from '../testing/shop';

const { backend, razorpay, customer, pay, sweepAfter } = await startShop();

const hang = () => new Promise(() => undefined);

test.each([
  [1000, 7, 930, 93_000],
  [250, 3.33, 241.68, 24_168],
])(
  '₹%i at %f%% off is listed at ₹%f, and Razorpay is asked for %i paise',
  async (denomination, discount, price, paise) => {
    const asha = await customer({ denomination, discount });
    expect(await asha.product(asha.brand)).toMatchObject({
      discountPct: discount,
      denominations: [{ price }],
    });
    const { status, body } = await asha.buy(asha.productId, denomination, price);
    expect([status, body]).toMatchObject([
      201,
      { status: 'pending', amountPaid: price, code: null, razorpay: { amountPaise: paise } },
    ]);
    expect(razorpay.orders.get(body.razorpay.orderId)).toMatchObject({
      amount: paise,
      receipt: body.id,
    });
  },
);

test('a purchase with points issues one card, and mails a receipt without its code', async () => {
  const asha = await customer({ balance: 3000 });
  const order = await asha.order(2500);
  expect([order.amountPaid, await asha.balance(), await asha.all('/giftcard-orders')]).toEqual([
    675,
    500,
    [],
  ]);

  const { body: card } = await asha.confirm(order, pay(order));
  expect(card).toMatchObject({
    status: 'issued',
    code: asha.cards[0].code,
    pointsUsed: 2500,
    razorpay: null,
  });
  expect(await asha.all('/giftcard-orders')).toEqual([card]);
  expect(await asha.stock()).toMatchObject({ onSale: 2, reserved: 0, issued: 1 });
  expect((await asha.all('/points/ledger'))[0]).toMatchObject({
    points: -2500,
    isPartPayment: true,
  });

  await backend.catchUp();
  const receipt = backend.mailbox.to(asha.user.email).at(-1);
  expect(receipt.text).toContain('You paid ₹675 and 2,500 points.');
  expect(receipt.text).toContain(`/app/my-gift-cards/${order.id}`);
  expect(JSON.stringify(receipt)).not.toContain(card.code);
});

test.each([
  ['a price that has changed', { expectedPrice: 850 }, 409, 'price_changed'],
  ['points that are not there', { points: 3010, expectedPrice: 629.1 }, 409, 'not_enough_points'],
  ['points that are no multiple of 10', { points: 15 }, 422, 'invalid_input'],
  ['points that leave under ₹1', { points: 9990, expectedPrice: 0.9 }, 422, 'invalid_input'],
  ['more points than the card', { points: 20_000, expectedPrice: -900 }, 422, 'invalid_input'],
  ['a value that the brand lacks', { denomination: 7 }, 422, 'invalid_input'],
])('%s is refused, and nothing is held', async (_, fields, status, error) => {
  const asha = await customer({ balance: 3000 });
  const body = {
    productId: asha.productId,
    denomination: 1000,
    payMethod: 'card',
    expectedPrice: 900,
    ...fields,
  };
  expect(
    await asha.call('POST', '/giftcard-orders', body, { 'idempotency-key': 'k' }),
  ).toMatchObject(refusal(status, error));
  expect([await asha.balance(), (await asha.stock()).onSale]).toEqual([3000, 3]);
});

test('one key is one order, at the price that it was placed at, and serves no other request', async () => {
  const asha = await customer({ balance: 20_000 });
  const answers = await Promise.all([1, 2, 3].map(() => asha.ask(100, 'key')));
  await backend.load('giftcard-brands', [{ brand: asha.brand, discount_pct: 2 }]);
  answers.push(await asha.ask(100, 'key'));
  expect(new Set(answers.map(({ body }) => `${body.id} ${body.razorpay.orderId}`)).size).toBe(1);
  expect(await asha.balance()).toBe(19_900);
  for (const other of [await asha.ask(0, 'key'), await asha.redeem(asha.productId, 1000, 'key')])
    expect(other).toMatchObject(refusal(422, 'idempotency_key_reused'));
});

test('when creating the order times out and is retried, Razorpay has one order', async () => {
  const asha = await customer();
  razorpay.faults.after = hang;
  expect(await asha.ask(0, 'key')).toMatchObject(refusal(503, 'payment_unavailable'));
  razorpay.faults.after = undefined;
  const { body } = await asha.ask(0, 'key');
  const made = [...razorpay.orders.values()].filter(({ receipt }) => receipt === body.id);
  expect(made.map(({ id }) => id)).toEqual([body.razorpay.orderId]);
});

test('when Razorpay refuses our keys, nothing stays held', async () => {
  const asha = await customer({ balance: 100 });
  razorpay.faults.before = (_, reply) =>
    reply.code(401).send({ error: { code: 'BAD_REQUEST_ERROR', description: 'No' } });
  expect(await asha.ask(100)).toMatchObject(refusal(503, 'payment_unavailable'));
  expect([await asha.balance(), (await asha.stock()).onSale]).toEqual([100, 3]);
});

test('two people buy the last card while a third redeems it: one gets it, and the others are told', async () => {
  const [luc, mira] = [await backend.newEmployee(), await backend.newEmployee()];
  await mira.earn(50_000);
  for (let round = 0; round < 3; round++) {
    const asha = await customer({ count: 1 });
    const tries = [
      () => asha.ask(),
      () => luc.buy(asha.productId, 1000, 900),
      () => mira.redeem(asha.productId, 1000),
    ];
    const answers = await Promise.all(
      tries.map((attempt, at) =>
        new Promise(go => setTimeout(go, at === 2 ? round * 5 : 0)).then(attempt),
      ),
    );
    expect(answers.map(({ body }) => body.error ?? 'got it').sort()).toEqual([
      'got it',
      'out_of_stock',
      'out_of_stock',
    ]);
  }
});

test('a person holds three orders, and buys ₹50,000 a day, however fast they ask', async () => {
  const asha = await customer({ count: 9, denomination: 10_000 });
  const rush = async () =>
    (await Promise.all([1, 2, 3, 4].map(() => asha.ask()))).map(({ body }) => body);
  const first = await rush();
  expect(first.flatMap(({ error }) => error ?? [])).toEqual(['too_many_pending']);
  for (const order of first.filter(({ id }) => id)) await asha.confirm(order, pay(order));
  expect((await rush()).flatMap(({ error }) => error ?? [])).toEqual([
    'daily_limit',
    'daily_limit',
  ]);
  await sweepAfter(24 * 60);
  expect((await asha.ask()).status).toBe(201);
});

test('a cancelled or lapsed order gives back its card and its points, once', async () => {
  const asha = await customer({ balance: 3000 });
  const [cancelled, lapsed] = [await asha.order(1000), await asha.order(2000)];
  pay(cancelled, 'failed');
  await Promise.all([asha.cancel(cancelled), asha.cancel(cancelled)]);
  await sweepAfter(14);
  expect([await asha.balance(), (await asha.stock()).onSale]).toEqual([1000, 2]);

  razorpay.faults.before = (_, reply) => reply.code(502).send('Bad gateway');
  await sweepAfter(2);
  expect([await asha.balance(), (await asha.stock()).onSale]).toEqual([3000, 3]);
  expect([await asha.look(cancelled), await asha.look(lapsed)]).toMatchObject([
    { status: 'failed', cause: 'declined' },
    { status: 'failed', cause: 'lapsed' },
  ]);
});

test('a card that a file withdraws while it is held is not the one that is issued', async () => {
  const asha = await customer({ count: 2 });
  const order = await asha.order();
  expect(
    await backend.load('giftcards', [{ ...asha.cards[0], status: 'withdrawn' }]),
  ).toMatchObject({ updated: 1 });
  expect((await asha.confirm(order, pay(order))).body.code).toBe(asha.cards[1].code);
});

test('an admin and a leaver redeem, and do not buy', async () => {
  for (const [fields, error] of [
    [{ role: 'admin' }, 'read_only'],
    [{ status: 'left' }, 'left_company'],
  ]) {
    const asha = await customer({ balance: 10_000 });
    await backend.load('people', [{ email: asha.user.email, name: 'Asha', ...fields }]);
    expect(await asha.ask()).toMatchObject(refusal(403, error));
    expect((await asha.redeem(asha.productId, 1000)).status).toBe(201);
  }
});

test('the catalog is searched and filtered, and a brand may come before its cards', async () => {
  const asha = await backend.newEmployee();
  const brand = { brand: 'Café Nord', discount_pct: '7.5 %', use: 'In store', terms: 'One\nTwo' };
  expect((await backend.load('giftcard-brands', [brand])).notes).toHaveLength(1);
  expect(await backend.load('giftcard-brands', 'brand,discount_pct\nTotal,12\n```')).toMatchObject({
    added: 0,
  });
  expect(await asha.all('/giftcard-products?q=nord')).toEqual([]);

  await backend.cards(1, { brand: 'CAFE NORD', category: 'Coffee' });
  const found = [{ brand: 'Café Nord', discountPct: 7.5, use: 'store', terms: 'One\nTwo' }];
  expect(await asha.all('/giftcard-products?q=cafe')).toMatchObject(found);
  expect(await asha.all('/giftcard-products?category=coffee')).toMatchObject(found);
  expect(await asha.all('/giftcard-categories')).toContainEqual({ name: 'Coffee' });
  expect(await backend.load('giftcard-brands', [brand])).toMatchObject({ unchanged: 1 });
  expect(
    (await backend.send('giftcard-brands', [{ ...brand, discount_pct: 75 }])).body.column,
  ).toBe('discount_pct');
});

test('the owner of an unused card is reminded once, a week before it expires', async () => {
  const asha = await backend.newEmployee();
  await asha.earn(10_000);
  const [{ brand }] = await backend.cards(2, { expires_on: daysFromToday(40) });
  const { id } = await asha.product(brand);
  const [used, unused] = [(await asha.redeem(id, 500)).body, (await asha.redeem(id, 500)).body];
  const marked = await asha.do('PATCH', `/giftcard-orders/${used.id}`, { used: true });
  expect([marked.usedAt !== null, marked.revision]).toEqual([true, used.revision + 1]);

  const reminders = [];
  for (const days of [32, 1, 0, 1]) {
    advanceClock(days * DAY_MS);
    await remindOfExpiry(backend.database.db);
    reminders.push(
      await backend.query(
        `select target_route from notifications where wording = 'cardExpiring' and user_id = '${asha.user.id}'`,
      ),
    );
  }
  expect(reminders).toEqual([
    [],
    ...Array(3).fill([{ target_route: `my-gift-cards/${unused.id}` }]),
  ]);
});

test('without keys Buy is not offered, and with some of them the server does not start', async () => {
  const { launch } = await deployment();
  await expect(launch({ RAZORPAY_KEY_ID: 'rzp' })).rejects.toThrow(/together, or none/);
  await expect(launch({ ...razorpay.env, RAZORPAY_URL: 'http://pay.example' })).rejects.toThrow(
    /https/,
  );
  const server = await launch();
  const asha = await server.newEmployee();
  const product = await asha.product((await server.cards(1))[0].brand);
  expect(product.denominations[0].price).toBeNull();
  expect((await asha.buy(product.id, 500, 500)).body.fields).toHaveProperty('payMethod');
});
