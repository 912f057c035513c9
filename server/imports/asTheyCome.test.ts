import { strToU8, zipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { daysFromToday, endOfDay } from '../../contract/calendar';
import { cardRow, merchantRow, offerRow, unique } from '../../testing/client';
import { advanceClock, startBackend } from '../testing/backend';

const backend = await startBackend();
const [asha, merchant] = [await backend.newEmployee(), await backend.merchant()];
const operator = await backend.staff('operator');
const inApp = ({ title }) => asha.all(`/offers?q=${title}`);

const [PERCENT, DATE] = [1, 2];

/** A cell is text, `[number, style]`, or `{ link, text }`. */
function workbook(rows) {
  const ns = 'http://schemas.openxmlformats.org';
  const main = `xmlns="${ns}/spreadsheetml/2006/main" xmlns:r="${ns}/officeDocument/2006/relationships"`;
  const cell = (value, ref) => {
    if (Array.isArray(value)) return `<c r="${ref}" s="${value[1] ?? 0}"><v>${value[0]}</v></c>`;
    if (value.text)
      return `<c r="${ref}" t="str"><f>HYPERLINK("${value.link}","${value.text}")</f><v>${value.text}</v></c>`;
    return `<c r="${ref}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;')}</t></is></c>`;
  };
  const lines = [Object.keys(rows[0]), ...rows.map(Object.values)].map(
    (cells, y) =>
      `<row r="${y + 1}">${cells.map((value, x) => cell(value, String.fromCharCode(65 + x) + (y + 1))).join('')}</row>`,
  );
  const part = (id, type, target) =>
    `<Relationship Id="${id}" Type="${ns}/officeDocument/2006/relationships/${type}" Target="${target}"/>`;
  const parts = {
    'xl/workbook.xml': `<workbook ${main}><sheets><sheet name="A" sheetId="1" r:id="a"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${ns}/package/2006/relationships">${part('a', 'worksheet', 'worksheets/sheet1.xml')}${part('b', 'styles', 'styles.xml')}</Relationships>`,
    'xl/styles.xml': `<styleSheet ${main}><cellXfs><xf numFmtId="0"/><xf numFmtId="9"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    'xl/worksheets/sheet1.xml': `<worksheet ${main}><sheetData>${lines.join('')}</sheetData></worksheet>`,
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))),
  );
}

test.each(['Asia/Kolkata', 'America/Toronto'])(
  'a workbook gives the same as its CSV, under TZ=%s',
  async zone => {
    process.env.TZ = zone;
    onTestFinished(() => (process.env.TZ = 'UTC'));
    const email = `${unique('ravi')}@${asha.user.company.name}`;
    for (const [kind, row, cells] of [
      ['merchants', merchantRow(), { cashback_rate_pct: [0.05, PERCENT] }],
      ['offers', offerRow({ merchant, expires_on: '2099-03-31' }), { expires_on: [72775, DATE] }],
      ['people', { email, name: 'Ravi' }, { email: { link: `mailto:${email}`, text: email } }],
    ]) {
      expect(await backend.load(kind, workbook([{ ...row, ...cells }]))).toMatchObject({
        added: 1,
      });
      expect(await backend.load(kind, [row])).toMatchObject({ unchanged: 1 });
    }
  },
);

test('a 16-digit code that a workbook holds as a number is refused as damaged', async () => {
  const { body } = await backend.send(
    'giftcards',
    workbook([cardRow({ denomination: [500], code: ['6034567890123450'] })]),
  );
  expect(body).toMatchObject({
    line: 2,
    column: 'code',
    message: expect.stringMatching(/damaged/),
  });
});

test.each([
  [30, 30],
  [150, 100],
])('of %i bad cells, %i are listed at once', async (bad, listed) => {
  const rows = Array.from({ length: bad / 2 }, () =>
    cardRow({ denomination: 'lots', expires_on: 'soon' }),
  );
  const { faults } = (await backend.send('giftcards', rows)).body;
  expect(faults).toHaveLength(listed);
  expect(faults.slice(0, 3)).toMatchObject([
    { line: 2, column: 'denomination' },
    { line: 2, column: 'expires_on' },
    { line: 3 },
  ]);
});

test('a workbook that unpacks past the limit is refused', async () => {
  const file = Buffer.from(
    zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(121 * 2 ** 20) }, { level: 1 }),
  );
  expect((await backend.send('people', file)).body.message).toMatch(
    /too large once it is unpacked/,
  );
});

test('a last row of totals is skipped, and named as one', async () => {
  const file = `order_id,click_ref,amount,status\nA1,${await asha.click(merchant)},1000,pending\nTotal,,1000,\n`;
  expect(await backend.load('orders', file)).toMatchObject({
    added: 1,
    skipped: [{ line: 3, reason: expect.stringMatching(/total/) }],
    rupees: { orders: 1000, cashbackPending: 50 },
  });
});

test('an offer that ends at a time ends then, also in a cached list', async () => {
  const end = new Date(Math.round(Date.now() / 1000) * 1000 + 120_000).toISOString();
  const row = offerRow({ merchant, expires_on: end.replace('.000Z', '+00:00') });
  await backend.load('offers', [row]);
  const [offer] = await inApp(row);
  expect(offer.expiresAt).toBe(end);
  advanceClock(122_000);
  expect(await inApp(row)).toEqual([]);
  const click = await asha.call('POST', '/cashback-clicks', {
    merchantId: offer.merchant.id,
    offerId: offer.id,
  });
  expect(click.body.error).toBe('offer_expired');
});

test('a suspended offer is withdrawn', async () => {
  const row = offerRow({ merchant, status: 'Suspended' });
  await backend.load('offers', [row]);
  expect(await inApp(row)).toEqual([]);
  expect(await operator.all(`/admin/offers?q=${row.title}`)).toMatchObject([
    { state: 'withdrawn' },
  ]);
});

test('no end date is open-ended, NOT REQUIRED is no code, and an http logo is left out with a note', async () => {
  const row = offerRow({
    merchant,
    expires_on: '',
    code: 'NOT REQUIRED',
    verified_on: daysFromToday(-10),
  });
  await backend.load('offers', [row]);
  const offer = await asha.get(`/offers/${(await inApp(row))[0].id}`);
  expect(offer).toMatchObject({ code: null, expiresAt: endOfDay(daysFromToday(80)).toISOString() });

  const shop = merchantRow({ logo_url: 'http://shop.example/logo.png' });
  expect(await backend.load('merchants', [shop])).toMatchObject({
    added: 1,
    notes: [{ line: 2, reason: expect.stringMatching(/logo_url/) }],
  });
  expect((await asha.merchant(shop.name)).logoUrl).toBeNull();
});

test.each(['â‚¹300 off', '?300 off'])(
  '%s is refused as a garbled ₹, saying how to save the file',
  async discount_text => {
    const { body } = await backend.send('offers', [offerRow({ merchant, discount_text })]);
    expect(body).toMatchObject({
      column: 'discount_text',
      message: expect.stringMatching(/₹.*UTF-8/),
    });
  },
);
