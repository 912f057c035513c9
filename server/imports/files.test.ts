import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { cardRow, merchantRow, offerRow, unique } from '../../testing/client';
import { refusal, startBackend } from '../testing/backend';

const backend = await startBackend();
const asha = await backend.newEmployee();
await backend.merchant({ name: 'Hermès' });

describe('a file as people save it says what the clean one says', async () => {
  const rows = [
    offerRow({
      merchant: 'Hermès',
      title: 'L’œuvre, "à" 5 €; vite',
      terms: 'One\nTwo',
      expires_on: '2031-03-31',
    }),
    offerRow({ merchant: 'Hermès', code: '0042', expires_on: '2031-04-03' }),
  ];
  const clean = Papa.unparse(rows, { newline: '\n' });
  const withDates = (first, second) =>
    clean.replace('2031-03-31', first).replace('2031-04-03', second);
  await backend.load('offers', clean);

  test.each(
    Object.entries({
      semicolons: Papa.unparse(rows, { delimiter: ';' }),
      tabs: Papa.unparse(rows, { delimiter: '\t' }),
      'all cells quoted': Papa.unparse(rows, { quotes: true }),
      'a BOM': `\ufeff${clean}`,
      'UTF-16 LE': iconv.encode(clean, 'utf-16le', { addBOM: true }),
      'UTF-16 BE': iconv.encode(clean, 'utf-16be', { addBOM: true }),
      'Windows-1252': iconv.encode(clean, 'windows-1252'),
      'decomposed accents': clean.normalize('NFD'),
      CRLF: clean.replaceAll('\n', '\r\n'),
      CR: clean.replaceAll('\n', '\r'),
      'a title': `Offers, March, "final\n\n${clean}`,
      'a separator hint': `sep=;\n${Papa.unparse(rows, { delimiter: ';' })}`,
      'empty rows': `\n\n${clean.replace('\n', '\n,,,\n\n')}\n , ,\n`,
      'other headers': clean
        .replace('discount_text', ' Discount Text ')
        .replace('expires_on', 'EXPIRES-ON'),
      'another order, and unknown columns': Papa.unparse(
        rows.map(row => Object.fromEntries([['notes', 'x'], ...Object.entries(row).reverse()])),
      ),
      'names in another case': clean.replaceAll('Hermès', ' HERMÈS '),
      'day first': withDates('31/03/2031', '03/04/2031'),
      'month first': withDates('3/31/31', '4/3/31'),
      'month names': withDates('31-Mar-2031', '03-Apr-31'),
    }),
  )('%s', async (_, file) => {
    expect(await backend.load('offers', file)).toEqual({
      added: 0,
      updated: 0,
      unchanged: 2,
      skipped: [],
    });
  });

  test('semicolons, where the cells hold more commas than the rows hold semicolons', async () => {
    const file = 'name;email_domains\nA;a1.example,a2.example,a3.example,a4.example';
    expect(await backend.load('companies', file)).toMatchObject({ added: 1 });
    expect((await backend.start('x@a4.example')).status).toBe(200);
  });
});

const offer = fields => offerRow({ merchant: 'Hermès', ...fields });
const company = email_domains => ({ name: unique('Firm'), email_domains });
const GOOD = {
  offers: offer,
  merchants: merchantRow,
  giftcards: cardRow,
  companies: () => company(`${unique('ok')}.example`),
};

test.each([
  ['offers', offer({ url: 'javascript:alert(1)' }), 'url', /https/],
  ['offers', offer({ url: 'https://shop.example@other.example/' }), 'url', /user name/],
  ['offers', offer({ companies: 'typo.example' }), 'companies', /no company has the domain typo/],
  ['offers', offer({ companies: ';' }), 'companies', /not a domain/],
  ['offers', offer({ merchant: 'Nobody' }), 'merchant', /not an imported merchant/],
  ['offers', offer({ kind: 'constructor' }), 'kind', /corporate, coupon/],
  ['offers', offer({ title: '' }), 'title', /empty/],
  ['offers', offer({ title: 'x'.repeat(201) }), 'title', /limit is 200/],
  ['offers', offer({ expires_on: '03/04/2027' }), 'expires_on', /--dates/],
  ['offers', offer({ starts_on: '2040-01-01' }), 'expires_on', /before it starts/],
  [
    'merchants',
    merchantRow({ tracking_url_template: 'https://t.example/' }),
    'tracking_url_template',
    /\{clickRef\}/,
  ],
  [
    'merchants',
    merchantRow({ tracking_url_template: 'https://{url}/{clickRef}' }),
    'tracking_url_template',
    /https/,
  ],
  ['merchants', merchantRow({ url: '' }), 'url', /\{url\}/],
  ['giftcards', cardRow({ code: '8.09092E+15' }), 'code', /spreadsheet/],
  ['giftcards', cardRow({ pin: '4271.0' }), 'pin', /decimals or commas/],
  ['giftcards', cardRow({ denomination: '99.50' }), 'denomination', /whole number/],
  ['companies', company('Gmail.com'), 'email_domains', /public mail/],
  ['companies', company('yahoo.co.in'), 'email_domains', /public mail/],
  ['companies', company(asha.user.company.name), 'email_domains', /belongs to/],
])(
  'bad %s row %# refuses the file, naming line, column and cause',
  async (kind, row, column, cause) => {
    const before = await backend.dump();
    const { status, body } = await backend.send(kind, [GOOD[kind](), row]);
    expect({ status, ...body }).toMatchObject({
      status: 422,
      error: 'invalid_file',
      line: 3,
      column,
    });
    expect(body.message).toMatch(new RegExp(`^Line 3, column ${column}: .*${cause.source}`));
    expect(await backend.dump()).toBe(before);
  },
);

const HEADER = 'order_id,click_ref,amount,status';
const oneOffer = Papa.unparse([offer()]);

test.each([
  ['orders', '', /empty/],
  ['orders', `${HEADER}\n\n${','.repeat(200_001)}\n`, /^Line 3: .*longer than 200,000/],
  ['orders', `Report\n\n${HEADER}\n"a\nb",c,1,pending\n\nd,c,x,pending`, /^Line 7, column amount/],
  ['orders', `${HEADER}\na,c,2,000,pending`, /^Line 2.*more cells/],
  ['orders', `${HEADER}\na,"c,2,pending\nb,c,2,pending`, /^Line 2, column click_ref.*quote/],
  ['orders', `${HEADER},Amount\n`, /amount: the header has this column twice/],
  ['orders', `${HEADER}\n4.03E+16,c,1,pending`, /order_id: a spreadsheet/],
  ['orders', `${HEADER}\n403.0,c,1,pending`, /order_id: a spreadsheet/],
  ['orders', `${HEADER},line_id\nA,c,1,pending,1.0`, /line_id: a spreadsheet/],
  ['offers', oneOffer.replace(',companies', ',company'), /companies: the header lacks/],
  ['offers', oneOffer.replace(/,$/, ''), /companies: the row ends before/],
  ['offers', oneOffer.replace('Offer', 'Of\0fer'), /title: .*control character/],
  [
    'offers',
    [offer({ expires_on: '31/03/2031' }), offer({ expires_on: '03/31/2031' })],
    /opposite order/,
  ],
  [
    'offers',
    [offer({ ref: 'Twin' }), offer({ ref: 'twin' })],
    /^Line 3, column title: .*repeats line 2/,
  ],
  [
    'offers',
    Buffer.concat([
      Buffer.from('PK\x03\x04\x14\0\0\0\x08\0'),
      Buffer.alloc(16),
      Buffer.from('\x0f\0\0\0xl/workbook.xml'),
    ]),
    /not an Excel workbook that can be read/,
  ],
  [
    'offers',
    Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(504)]),
    /Excel.*save it as CSV/,
  ],
])('malformed %s file %# is refused', async (kind, file, cause) => {
  const { status, body } = await backend.send(kind, file);
  expect([status, body.message]).toEqual([422, expect.stringMatching(cause)]);
});

test('ten 16-digit codes that all end in 0 are refused, and nine are not', async () => {
  const rounded = (count, brand) =>
    Array.from({ length: count }, (_, i) => cardRow({ brand, code: `80909212345678${i}0` }));
  const sound = cardRow({ brand: 'Sound', code: '8090921234567891' });
  for (const rows of [rounded(10, 'Ten'), [sound, ...rounded(10, 'Ten')]]) {
    expect((await backend.send('giftcards', rows)).body.message).toMatch(
      /code: a spreadsheet has damaged/,
    );
  }
  expect(await backend.load('giftcards', rounded(9, 'Nine'))).toMatchObject({ added: 9 });
});

test.each([
  ['dmy', '2031-04-03'],
  ['mdy', '2031-03-04'],
])('dates=%s reads 03/04/2031 as %s', async (order, day) => {
  const row = offer({ expires_on: '03/04/2031' });
  await backend.load('offers', [row], `?dates=${order}`);
  expect((await asha.all(`/offers?q=${row.title}`))[0].expiresAt).toBe(`${day}T18:29:59.999Z`);
});

test('a dry run reports the outcome and changes nothing, and a misspelt one is refused', async () => {
  const click_ref = await asha.click('Hermès');
  const report = [{ order_id: 'dry', click_ref, amount: 100, status: 'confirmed' }];
  const before = await backend.dump();
  expect(await backend.load('orders', report, '?dryRun=true')).toMatchObject({ added: 1 });
  expect((await backend.send('orders', report, '?dry-run=true')).status).toBe(422);
  expect(await backend.dump()).toBe(before);
  expect(await backend.load('orders', report)).toMatchObject({ added: 1 });
});

test('an absent column keeps what is stored, and an empty cell clears it', async () => {
  const name = await backend.merchant();
  await backend.load('merchants', [{ name, category: 'Travel' }]);
  expect(await asha.merchant(name)).toMatchObject({ category: 'Travel', cashbackRatePct: 5 });
  await backend.load('merchants', [{ name, category: 'Travel', cashback_rate_pct: '' }]);
  expect((await asha.merchant(name)).cashbackRatePct).toBeNull();
});

test("a domain that moves takes its people's points along and ends their sessions", async () => {
  const luc = await backend.newEmployee();
  await luc.earn(300);
  const domain = luc.user.company.name;
  const file = [
    { name: domain, email_domains: 'left.example' },
    { name: 'Buyer', email_domains: domain },
  ];
  expect(await backend.load('companies', file)).toMatchObject({ added: 1, updated: 1 });
  expect(await backend.load('companies', file)).toMatchObject({ unchanged: 2 });
  expect((await luc.call('GET', '/offers')).status).toBe(401);
  expect((await asha.call('GET', '/offers')).status).toBe(200);

  await backend.query('delete from rate_counters');
  const moved = await backend.signIn(luc.user.email);
  expect([moved.user.company.name, (await moved.get('/points')).balance]).toEqual(['Buyer', 300]);
});

test('a file may have 200,000 rows and 20 MB, and JSON 64 KB', async () => {
  const lines = count => `${HEADER}\n${'a,,1,pending\n'.repeat(count)}`;
  expect((await backend.load('orders', lines(200_000))).skipped).toHaveLength(200_000);
  expect((await backend.send('orders', lines(200_001))).body.message).toMatch(/200,000 rows/);
  const tooLarge = refusal(413, 'too_large');
  expect(await backend.send('orders', Buffer.alloc(20 * 1024 * 1024 + 1, 'a'))).toMatchObject(
    tooLarge,
  );
  expect(await backend.start('a'.repeat(64 * 1024))).toMatchObject(tooLarge);
});
