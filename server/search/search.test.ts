import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { merchantRow, offerRow } from '../../testing/client';
import { startBackend } from '../testing/backend';
import { matches, searchText, searchWords } from './words';

const backend = await startBackend();
const asha = await backend.newEmployee();
const find = (list, q, more = '') => asha.all(`/${list}?q=${encodeURIComponent(q)}${more}`);
const titles = async (q, more) => (await find('offers', q, more)).map(({ title }) => title);

const OFFERS = [
  ['Domino’s', 'Food', 'पिज़्ज़ा रात'],
  ['Marks & Spencer', 'Apparel', 'T-shirts'],
  ['Basket', 'Groceries', '₹1,000 off a basket'],
  ['Corner', 'Grocery', 'पाँच दिन'],
  ['Monsoon', 'Travel', 'कुल बचत'],
  ['Clocks', 'Home', 'कल से Watch'],
];
await backend.load(
  'merchants',
  [...OFFERS, ['Filler', 'Other']].map(([name, category]) => merchantRow({ name, category })),
);
await backend.load(
  'offers',
  OFFERS.map(([merchant, , title]) => offerRow({ merchant, title })),
);

describe.each(['among the newest offers', 'behind 1,500 newer ones'])('%s', where => {
  beforeAll(async () => {
    if (!where.startsWith('behind')) return;
    await backend.load(
      'offers',
      Array.from({ length: 1500 }, () => offerRow({ merchant: 'Filler', title: 'x' })),
    );
  });

  test.each([
    [['dominos', "domino's", 'पिज्जा', 'पिज़्ज़ा'], [0]],
    [['tshirt', 't-shirt', 't shirts', 'marks and spencer', 'Marks & Spencer,'], [1]],
    [['1000', '1,000', '₹1000', '१०००'], [2]],
    [
      ['grocery', 'groceries'],
      [3, 2],
    ],
    [['पांच', 'पाँच'], [3]],
    [['travel', 'travels', 'कुल'], [4]],
    [['कल', 'watches'], [5]],
  ])('%j find their offer and no other', async (queries, expected) => {
    for (const q of queries) expect(await titles(q), q).toEqual(expected.map(at => OFFERS[at][2]));
  });
});

test('brands are found in the same way', async () => {
  expect(await find('merchants', 'dominos')).toMatchObject([{ name: 'Domino’s' }]);
  expect(await find('merchants', 'grocery')).toHaveLength(2);
});

test("a merchant's new category finds its offers, and the old one no longer does", async () => {
  await backend.load('merchants', [{ name: 'Monsoon', category: 'Flights' }]);
  expect([await titles('flight'), await titles('travel')]).toEqual([['कुल बचत'], []]);
  expect([await titles('कुल', '&category=flights'), await titles('कुल', '&category=Food')]).toEqual([
    ['कुल बचत'],
    [],
  ]);
});

test('pages of common, rare and mixed words hold exactly the matches that the company may see', async () => {
  const word = fc.stringMatching(/^[a-f]{1,5}$/);
  const other = await backend.company();
  const audiences = ['', asha.user.company.name, other];
  const rows = fc
    .sample(fc.array(word, { minLength: 2, maxLength: 4 }), { seed: 7, numRuns: 2500 })
    .map((words, i) =>
      offerRow({
        merchant: 'Zip',
        title: `${words.join(' ')} ${i}`,
        discount_text: '-',
        companies: audiences[i % 3],
      }),
    );
  await backend.merchant({ name: 'Zip', category: 'Zoo' });
  await backend.load('offers', rows);

  const sizes = [];
  for (const words of fc.sample(fc.array(word, { minLength: 1, maxLength: 3 }), {
    seed: 11,
    numRuns: 40,
  })) {
    const q = `zip ${words.join(' ')}`;
    const expected = rows.filter(
      row => row.companies !== other && matches(searchText('Zip', row.title), searchWords(q)),
    );
    expect(await titles(q), q).toEqual(expected.map(({ title }) => title).reverse());
    sizes.push(expected.length);
  }
  expect([sizes.some(size => size > 200), sizes.some(size => size > 0 && size < 30)]).toEqual([
    true,
    true,
  ]);
});
