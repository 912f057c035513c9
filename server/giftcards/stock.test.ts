import { expect, test } from 'vitest';
import { daysFromToday } from '../../contract/calendar';
import { cardRow, unique } from '../../testing/client';
import { OPERATOR } from '../audit/log';
import { applyChange } from '../records/change';
import { startBackend } from '../testing/backend';
import { saveCards } from './saveCards';

const backend = await startBackend();
const asha = await backend.newEmployee();
await asha.earn(5_000_000);

const load = (...rows) => backend.load('giftcards', rows);
const skipped = (line, reason) => ({ skipped: [{ line, reason: expect.stringMatching(reason) }] });

/** Buys all that these brands have, and gives the codes. */
async function sellOut(...brands) {
  const codes = [];
  for (const product of (await asha.all('/giftcard-products')).filter(({ brand }) =>
    brands.includes(brand),
  )) {
    for (let card; (card = (await asha.redeem(product.id, 500)).body).code;) codes.push(card.code);
  }
  return codes;
}

test.each([
  ['under two brands', card => ({ brand: `${card.brand}o` })],
  ['with and without its hyphens', card => ({ code: card.code.replaceAll('-', '') })],
  ['with other marks', card => ({ code: card.code.replace('-', '–').toLowerCase() })],
])('one code %s is one card, and the other row names the first', async (_, respell) => {
  const card = cardRow({ brand: unique('Fuel') });
  const twin = { ...card, ...respell(card) };
  expect(await load(card, twin)).toMatchObject({
    added: 1,
    ...skipped(3, /same as that on line 2/),
  });
  expect(await load(twin)).toMatchObject({
    added: 0,
    ...skipped(2, `already stored, as the "${card.brand}" ₹500 card`),
  });
  expect(await sellOut(card.brand, twin.brand)).toEqual([card.code]);
  expect(await load(twin)).toMatchObject({ added: 0, ...skipped(2, /already issued/) });
});

test.each([
  { expires_on: daysFromToday(-1) },
  { expires_on: daysFromToday(0) },
  { status: 'Suspended' },
  { status: 'withdrawn', brand: 'Misspelt' },
])('a card that is withdrawn by %j stays so until a row says active', async change => {
  const [card] = await backend.cards(1);
  expect(await load({ ...card, ...change })).toMatchObject({ updated: 1, skipped: [] });
  expect(await load({ ...card, ...change })).toMatchObject({ unchanged: 1, skipped: [] });
  expect(await load(card)).toMatchObject({ updated: 0, ...skipped(2, /withdrawn.*status active/) });
  expect(await sellOut(card.brand)).toEqual([]);
  expect(await load({ ...card, status: 'active' })).toMatchObject({ updated: 1 });
  expect(await sellOut(card.brand)).toEqual([card.code]);
});

test('what a form withdraws, through the same rules, no file restores', async () => {
  const [card] = await backend.cards(1);
  const byForm = status =>
    applyChange(backend.context, { actor: OPERATOR, source: 'console' }, change =>
      saveCards(change, [{ ...card, line: 0, expiresOn: card.expires_on, status }]),
    );
  await byForm('withdrawn');
  await load({ ...card, status: 'withdrawn' });
  expect(await load({ ...card, status: 'active' })).toMatchObject(skipped(2, /only the console/));
  await byForm('active');
  expect(await sellOut(card.brand)).toEqual([card.code]);
});

test('a new card with 20 days left is listed as one that cannot be sold', async () => {
  expect(await load(cardRow({ expires_on: daysFromToday(20) }))).toMatchObject({
    added: 0,
    ...skipped(2, /cannot be sold/),
  });
});

test('10,000 cards are withdrawn while others redeem, and each is either issued or withdrawn', async () => {
  const cards = await backend.cards(10_000, { denomination: 1 });
  await load(
    ...Array.from({ length: 2000 }, () => ({
      ...cardRow({ brand: cards[0].brand, denomination: 1 }),
      expires_on: daysFromToday(900),
    })),
  );
  const { id } = await asha.product(cards[0].brand);

  let outcome;
  const withdrawing = backend
    .load(
      'giftcards',
      cards.map(card => ({ ...card, expires_on: daysFromToday(0) })),
    )
    .finally(() => (outcome = true));
  const answers = [];
  const redeemMeanwhile = async () => {
    while (!outcome && answers.length < 1900) answers.push(await asha.redeem(id, 1));
  };
  const [{ updated, skipped: issued }] = await Promise.all([
    withdrawing,
    redeemMeanwhile(),
    redeemMeanwhile(),
  ]);

  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([201]));
  const fromThese = answers.filter(({ body }) => body.expiresOn !== daysFromToday(900));
  expect(fromThese.map(({ body }) => body.code).sort()).toEqual(
    issued.map(({ line }) => cards[line - 2].code).sort(),
  );
  expect(new Set(fromThese.map(({ body }) => body.expiresOn))).toEqual(
    new Set([cards[0].expires_on]),
  );
  expect(updated + issued.length).toBe(10_000);
});
