import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../contract/calendar';
import { offerRow, priceRow, unique } from '../../testing/client';
import { razorpayStandIn } from '../../testing/razorpay';
import { keepHouse } from '../housekeeping';
import { createRazorpay } from '../outside/razorpay';
import { advanceClock, refusal, startBackend } from '../testing/backend';

const razorpay = await razorpayStandIn();
const backend = await startBackend(undefined, { razorpay: createRazorpay(razorpay.settings) });
const asha = await backend.newEmployee();
const shops = await Promise.all(
  [5, '', 10, 5].map(cashback_rate_pct => backend.merchant({ cashback_rate_pct })),
);
const [A, B, C, D] = shops;

let made = 0;
/** A word of letters that no other test's titles have. */
const ownWord = () => `zq${String(++made).replace(/\d/g, digit => 'abcdefghij'[digit])}x`;
const load = (...rows) => backend.load('prices', rows.map(priceRow));
const search = (q, more = '') => asha.all(`/prices?q=${encodeURIComponent(q)}${more}`);
const titles = async (...query) => (await search(...query)).map(({ title }) => title);

test('a barcode is one product in any length, a wrong one is refused, and zeros are none', async () => {
  const word = ownWord();
  const outcome = await load(
    { merchant: A, title: `${word} tissues`, gtin: '036000291452' },
    { merchant: B, title: 'Facial tissue, 85 sheets', gtin: '36000291452' },
    { merchant: C, title: `${word} soap`, gtin: '0000000000000' },
    { merchant: D, title: `${word} comb`, gtin: '0000000000000' },
    { merchant: D, title: `${word} brush`, gtin: '036000291453' },
    { merchant: C, title: 'Soft tissues', gtin: '36000291452.0' },
  );
  expect(outcome).toMatchObject({
    added: 6,
    notes: [{ line: 6, reason: expect.stringContaining('check digit') }],
  });
  const [product, ...others] = await asha.all('/prices?gtin=0036000291452');
  expect([product.productKey, product.quotes.length, others]).toEqual(['00036000291452', 3, []]);
  expect(await search('facial sheets')).toEqual([product]);
  expect(await search(word)).toHaveLength(4);
  expect((await asha.get('/barcodes/036000291452')).productKey).toBe(product.productKey);
  expect(await asha.get('/barcodes/0885909950805')).toEqual({
    productKey: null,
    lookUpUrl: 'https://barcodes.example/prod/trial/lookup?upc=0885909950805',
  });
  for (const path of ['/prices?gtin=036000291453', '/barcodes/000000000000'])
    expect(await asha.call('GET', path)).toMatchObject(refusal(422, 'invalid_input'));
});

test.each([
  [{ price: '1499.00 INR' }, 1499],
  [{ price: '₹1,499' }, 1499],
  [{ price: 'Rs. 1,00,499.50' }, 100_499.5],
  [{ sale_price: '1299 INR' }, 1299],
  [{ sale_price: '1599 INR' }, 1499],
  [{ sale_price: '0' }, 1499],
  [{ sale_price: '19.99 USD' }, 1499],
  [
    { sale_price: '999', sale_price_effective_date: '2020-02-24T13:00-0800/2020-02-29T15:30-0800' },
    1499,
  ],
  [{ sale_price: '999', sale_price_effective_date: '2020-02-24/2099-01-01' }, 999],
  [{ availability: 'In Stock', condition: 'New' }, 1499],
  [{ price: '19.99 USD' }],
  [{ price: '900 JPY' }],
  [{ price: '0' }],
  [{ availability: 'out of stock' }],
  [{ availability: 'pre-order' }],
  [{ condition: 'used' }],
  [{ condition: 'refurbished' }],
])('%o is quoted at %s', async (fields, price) => {
  const row = { merchant: A, id: unique('sku'), title: ownWord() };
  await load({ ...row, price: 1 });
  await load({ ...row, ...fields });
  expect((await search(row.title))[0]?.quotes[0].price).toBe(price);
});

test('cheapest first as numbers, with ties, and the price after cashback', async () => {
  const title = ownWord();
  await load(
    ...[
      [C, '10,499'],
      [A, '9,999'],
      [B, '9,999'],
      [A, '12,000'],
    ].map(([merchant, price]) => ({
      merchant,
      price,
      title,
      link: 'https://shop.example/p?a=1&b=2',
    })),
  );
  const [{ quotes, productKey }] = await search(title);
  expect(
    quotes.map(quote => [
      quote.merchant.name,
      quote.price,
      quote.best,
      quote.priceAfterCashback,
      quote.bestAfterCashback,
    ]),
  ).toEqual([
    [A, 9999, true, 9499.1, false],
    [B, 9999, true, 9999, false],
    [C, 10_499, false, 9449.1, true],
  ]);

  const click = { merchantId: quotes[0].merchant.id, quoteId: quotes[0].id };
  expect((await asha.do('POST', '/cashback-clicks', click)).url).toMatch(
    /^https:\/\/track.example\/\?sub=\w+&to=https%3A%2F%2Fshop.example%2Fp%3Fa%3D1%26b%3D2$/,
  );
  expect(
    (await asha.call('POST', '/cashback-clicks', { ...click, quoteId: quotes[2].id })).status,
  ).toBe(404);

  await backend.load('offers', [
    offerRow({ merchant: A }),
    offerRow({ merchant: A, companies: await backend.company() }),
  ]);
  await backend.cards(1, { brand: C });
  await backend.load(
    'giftcard-brands',
    [C, B].map(brand => ({ brand, discount_pct: 4 })),
  );
  const { savings, ...product } = await asha.get(`/prices/${productKey}`);
  expect(savings).toMatchObject([
    { liveOffers: 1, giftCard: null },
    { giftCard: null },
    { liveOffers: 0, giftCard: { discountPct: 4 } },
  ]);
  expect(product.quotes).toEqual(quotes);
});

test('the thing itself comes before what is made for it, and 128 GB is not 256 GB', async () => {
  const long = 'Acme Phone X (128 GB), midnight black, 6.1-inch display with 20 W charger';
  await load(
    ...[
      'Case for Phone X 128 GB',
      'Phone X 128GB cover',
      long,
      'Phone X (128 GB)',
      'Phone X (256 GB)',
      'Phone X+ (128 GB)',
      'Phone XL 1280 GB',
    ].map(title => ({ merchant: A, title })),
    { merchant: B, title: 'PHONE X, 128gb' },
  );
  const found = await search('phone x 128gb');
  expect(found[0].quotes).toHaveLength(2);
  expect(found.slice(1).map(({ title }) => title)).toEqual([
    'Phone X+ (128 GB)',
    long,
    'Phone X 128GB cover',
    'Case for Phone X 128 GB',
  ]);
  expect(await titles('acme midn')).toEqual([long]);
  for (const q of ['phone x 12', 'phone x 512gb', '%', `'"\\`]) expect(await titles(q)).toEqual([]);
});

test('every match is listed once, however rare, and categories follow the product type', async () => {
  const [common, rare] = [ownWord(), ownWord()];
  const types = [
    'Electronics > Mobile Phones',
    'Computers & Accessories > Storage > SSD',
    'Electronics > Computers > Laptops',
    'Home Appliances',
    'Phones > Cases',
  ];
  await load(
    ...Array.from({ length: 900 }, (_, n) => ({
      merchant: A,
      product_type: types[n % 5],
      title: `${common} ${n} ${'very '.repeat(n % 7)}${n % 20 === 1 ? rare : ''}`,
    })),
  );
  for (const [q, count] of [
    [common, 900],
    [rare, 45],
  ]) {
    const found = await titles(q);
    expect([found.length, new Set(found).size]).toEqual([count, count]);
    const lengths = found.map(title => title.split(' ').length);
    expect(lengths).toEqual(lengths.toSorted((a, b) => a - b));
  }
  for (const category of ['phones', 'storage', 'computers', 'Home appliances', 'other'])
    expect(await titles(common, `&limit=200&category=${category}`)).toHaveLength(180);
  expect(await asha.all('/prices?category=storage')).toHaveLength(180);
  expect(
    [await titles(rare, '&category=storage'), await titles(rare, '&category=phones')].map(
      all => all.length,
    ),
  ).toEqual([45, 0]);
});

const CODES = ['4006381333931', '5901234123457'];

test.each([
  [
    'a part number joins its one barcode',
    [
      { gtin: CODES[0], mpn: 'AB-1' },
      { mpn: 'ab 1', title: 'other' },
    ],
    1,
  ],
  [
    'two barcodes stay apart, and so does what could be either',
    [{ gtin: CODES[0], mpn: 'AB1' }, { gtin: CODES[1], mpn: 'AB1' }, { mpn: 'AB1' }, {}],
    4,
  ],
  ['a title joins its one product', [{ mpn: 'AB1' }, {}, { brand: '' }], 1],
  [
    'two brands with one title or part number stay apart',
    [{}, { brand: 'Other' }, { title: 'a', mpn: '7' }, { title: 'b', mpn: '7', brand: 'Other' }],
    4,
  ],
  [
    'a filler is no part number',
    [{ mpn: 'Does not apply' }, { mpn: 'Does not apply', title: 'other' }],
    2,
  ],
])('%s', async (_, differences, count) => {
  const word = ownWord();
  const rows = differences.map(({ title = '', ...rest }, n) => ({
    merchant: shops[n],
    id: word,
    brand: word,
    title: `${word} ${title}`,
    ...rest,
  }));
  for (const row of rows) await load(row);
  expect(await search(word)).toHaveLength(count);
  await load(...rows.map(row => ({ ...row, price: 0 })));
  expect(await search(word)).toEqual([]);
});

test('the products are the same whatever came and went before', async () => {
  const row = fc.record({
    merchant: fc.constantFrom(...shops),
    gtin: fc.constantFrom('', '', ...CODES),
    mpn: fc.constantFrom('', 'p', 'q'),
    title: fc.constantFrom('Kettle', 'Steel kettle'),
    price: fc.constantFrom(5, 5, 0),
  });
  const state = async () => [
    await search('kettle'),
    await backend.query("select * from product_words where word in ('kettle', 'steel') order by 1"),
  ];
  const shape = ([found, words]) => [
    found.map(({ productKey, title, quotes }) => [
      productKey,
      title,
      quotes.map(({ id }) => id).sort(),
    ]),
    words,
  ];
  const put = rows => load(...rows.map(each => ({ ...each, id: 'kettle', brand: 'Boil' })));
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 3, maxLength: 8 }), async steps => {
      for (const step of steps) await put([step]);
      const stepwise = shape(await state());
      const clear = () => put(shops.map(merchant => ({ merchant, price: 0 })));
      await clear();
      await put([...new Map(steps.map(step => [step.merchant, step])).values()]);
      expect(shape(await state())).toEqual(stepwise);
      await clear();
    }),
    { seed: 15, numRuns: 15 },
  );
});

test("a file's quote is dropped after 7 days, unless a file repeats it", async () => {
  const word = ownWord();
  const [kept, left] = ['kept', 'left'].map(id => ({
    merchant: A,
    id: `${word}${id}`,
    title: `${word} ${id}`,
  }));
  await load(kept, left);
  advanceClock(6 * DAY_MS);
  expect(await load(kept)).toMatchObject({ unchanged: 1 });
  advanceClock(1.1 * DAY_MS);
  expect(
    (await (await backend.newEmployee()).all(`/prices?q=${word}`)).map(({ title }) => title),
  ).toEqual([kept.title]);
  await keepHouse(backend.database);
  expect(await backend.query('select title from products')).toEqual([{ title: kept.title }]);
  await razorpay.close();
});
