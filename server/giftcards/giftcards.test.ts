import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { daysFromToday } from '../../contract/calendar';
import { cardRow, unique } from '../../testing/client';
import { refusal, startBackend } from '../testing/backend';

const backend = await startBackend();

async function buyer(points, rows) {
  const brand = unique('Brand');
  const cards = rows.map(row => cardRow({ brand, ...row }));
  await backend.load('giftcards', cards);
  const employee = await backend.newEmployee();
  await employee.earn(points);
  const { id } = await employee.product(brand);
  return {
    employee,
    brand,
    cards,
    id,
    redeem: (key, value = 500) => employee.redeem(id, value, key),
  };
}

test('a redemption debits the points and issues a card, stored only encrypted', async () => {
  const { employee, brand, cards, redeem } = await buyer(5000, [{ pin: '0042719' }]);
  const { status, body } = await redeem();
  expect(status).toBe(201);
  const { code, expires_on } = cards[0];
  expect(body).toMatchObject({
    status: 'issued',
    brand,
    code,
    pin: '0042719',
    expiresOn: expires_on,
  });
  expect(await employee.get('/points')).toEqual({ balance: 0, pending: 0, owed: 0 });
  expect(await employee.all('/giftcard-orders')).toEqual([body]);
  expect((await employee.all('/points/ledger'))[0]).toMatchObject({
    type: 'redeem',
    points: -5000,
    brand,
  });
  expect(await backend.dump()).not.toMatch(new RegExp(`${code.slice(5)}|0042719`, 'i'));
});

test('cards go earliest expiry first, among those with 30 days left', async () => {
  const days = [400, 30, 30, 90];
  const { employee, id, cards, redeem } = await buyer(
    50_000,
    days.map(n => ({ expires_on: daysFromToday(n) })),
  );
  const shortened = await backend.load('giftcards', [
    { ...cards[1], expires_on: daysFromToday(29) },
  ]);
  expect(shortened).toMatchObject({
    updated: 1,
    notes: [{ line: 2, reason: expect.stringContaining('cannot be sold') }],
  });
  for (const n of [30, 90, 400]) expect((await redeem()).body.expiresOn).toBe(daysFromToday(n));
  expect(await redeem()).toMatchObject(refusal(409, 'out_of_stock'));
  expect((await employee.get(`/giftcard-products/${id}`)).denominations).toEqual([
    { value: 500, points: 5000, price: null, inStock: false },
  ]);
});

test('a refused redemption writes nothing', async () => {
  const { employee, id, redeem } = await buyer(4990, [{}]);
  const before = await backend.dump();
  expect(await redeem()).toMatchObject(refusal(409, 'not_enough_points'));
  expect(await redeem(undefined, 100)).toMatchObject(refusal(422, 'invalid_input'));
  expect(await redeem(undefined, -500)).toMatchObject(refusal(422, 'invalid_input'));
  expect(await employee.redeem(randomUUID(), 500)).toMatchObject(refusal(404, 'not_found'));
  const keyless = { productId: id, denomination: 500, payMethod: 'points' };
  expect((await employee.call('POST', '/giftcard-orders', keyless)).status).toBe(422);
  expect(await backend.dump()).toBe(before);
});

test('a key gives one order however it is repeated, and another body with it is a 422', async () => {
  const { employee, id, redeem } = await buyer(12_000, [{}, {}, {}, { denomination: 100 }]);
  const answers = await Promise.all(Array.from({ length: 12 }, () => redeem('key')));
  answers.push(await redeem('key'));
  for (const answer of answers)
    expect(answer).toMatchObject({ status: 201, body: answers[0].body });
  expect(await redeem('key', 100)).toMatchObject(refusal(422, 'idempotency_key_reused'));
  expect((await employee.get('/points')).balance).toBe(7000);

  const luc = await backend.newEmployee();
  await luc.earn(5000);
  expect((await luc.redeem(id, 500, 'key')).body.code).toMatch(/^GIFT/);
  expect((await luc.all('/giftcard-orders'))[0].code).not.toBe(answers[0].body.code);
});

test('a rush issues every card once, and charges only those who got one', async () => {
  const { employee, redeem } = await buyer(500_000, Array(25).fill({}));
  const answers = await Promise.all(Array.from({ length: 40 }, () => redeem()));
  expect(answers.filter(({ body }) => body.error === 'out_of_stock')).toHaveLength(15);
  expect(new Set((await employee.all('/giftcard-orders')).map(card => card.code)).size).toBe(25);
  expect((await employee.get('/points')).balance).toBe(375_000);
});

test('the same code under Basket and basket is one card', async () => {
  const row = cardRow({ brand: 'Basket', code: 'ABCD 1234' });
  const twin = { ...row, brand: ' basket', code: 'abcd1234' };
  expect(await backend.load('giftcards', [row, twin])).toMatchObject({ added: 1, unchanged: 1 });
  expect(await backend.load('giftcards', [twin])).toMatchObject({ added: 0, unchanged: 1 });
  expect(await backend.load('giftcards', [{ ...row, brand: 'Baskét.' }])).toMatchObject({
    added: 0,
  });
  const asha = await backend.newEmployee();
  await asha.earn(10_000);
  const { id } = await asha.product('Basket');
  expect((await asha.redeem(id, 500)).body.code).toBe('ABCD 1234');
  expect(await asha.redeem(id, 500)).toMatchObject(refusal(409, 'out_of_stock'));
});

test('a file that lost its leading zeros neither doubles a card nor damages its PIN', async () => {
  const { cards, redeem } = await buyer(5000, [{ code: '00123456' }]);
  const damaged = { ...cards[0], code: '123456', pin: '4271' };
  expect(await backend.load('giftcards', [damaged])).toMatchObject({ added: 0, updated: 0 });
  expect((await redeem()).body).toMatchObject({ code: '00123456', pin: '004271' });
});

test('a card in stock can be corrected; an issued or expired one is skipped and listed', async () => {
  const { employee, brand, cards, redeem } = await buyer(10_000, [{}, {}]);
  const { body: issued } = await redeem();
  const outcome = await backend.load('giftcards', [
    ...cards.map(card => ({ ...card, pin: '9999', denomination: 250 })),
    cardRow({ brand, expires_on: daysFromToday(-1) }),
  ]);
  expect(outcome).toMatchObject({
    added: 0,
    updated: 1,
    skipped: [
      { line: 2, reason: expect.stringContaining('already issued') },
      { line: 4, reason: expect.stringContaining('expired') },
    ],
  });
  expect(await employee.all('/giftcard-orders')).toEqual([issued]);
  expect((await redeem(undefined, 250)).body).toMatchObject({ code: cards[1].code, pin: '9999' });
});

test('the catalog pages through every brand', async () => {
  const brands = Array.from({ length: 30 }, (_, i) => `Paged ${10 + i}`);
  await backend.load(
    'giftcards',
    brands.map(brand => cardRow({ brand })),
  );
  const products = await (await backend.newEmployee()).all('/giftcard-products');
  expect(products.map(p => p.brand).filter(brand => brand.startsWith('Paged'))).toEqual(brands);
});
