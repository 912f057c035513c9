import { act, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '../../../contract/calendar';
import {
  backend,
  button,
  device,
  gone,
  launchAs,
  list,
  moveClock,
  relaunch,
  saved,
  see,
  setOnline,
  tap,
  type,
} from '../../../testing/app/phone';
import { offerRow, priceRow } from '../../../testing/client';

const PHONE = 'Phone X (128 GB)';
const UNLISTED = '0885909950805';

beforeAll(async () => {
  const [plain, generous] = [
    await backend.merchant({ name: 'Plain', cashback_rate_pct: '' }),
    await backend.merchant({ name: 'Generous', cashback_rate_pct: 10 }),
  ];
  await backend.load('offers', [offerRow({ merchant: generous })]);
  await backend.cards(1, { brand: generous });
  await backend.load('giftcard-brands', [{ brand: generous, discount_pct: 4 }]);
  await backend.load(
    'prices',
    [
      {
        merchant: generous,
        title: PHONE,
        price: '10,499',
        gtin: '036000291452',
        link: 'https://generous.example/x',
      },
      { merchant: plain, title: PHONE, price: '9,999', link: 'https://plain.example/x' },
      { merchant: plain, title: 'Case for Phone X 128 GB' },
      { merchant: plain, title: 'Apple iPhone 6 (16 GB)' },
    ].map(priceRow),
  );
});
afterEach(() => {
  backend.upcItemDb.faults.before = undefined;
  backend.upcItemDb.quota.left = 100;
});

const listed = titles =>
  waitFor(() => expect(list().props.data?.map(({ title }) => title)).toEqual(titles));
async function at(link) {
  device.launchUrl = link && `perks://${link}`;
  launchAs(await backend.newEmployee());
}
async function scan(...codes) {
  await waitFor(() => expect(device.camera).toBeDefined());
  for (const rawValue of codes) act(() => device.camera.onBarcodeScanned([{ rawValue }]));
}

test('a search leads to the best price, the best after cashback, and a tracked visit', async () => {
  await at();
  await tap('Price compare');
  await tap('Storage', 'radio');
  await see('No product matches');
  await tap('All', 'radio');
  await type('Search products', 'phone x 128gb');
  await listed([PHONE, 'Case for Phone X 128 GB']);
  await tap(`${PHONE}, From ₹9,999 at 2 shops, ₹9,449.10 after cashback`);
  await button('Gift card at 4% off');
  await button('1 offer · Cashback terms');
  await tap('Plain, ₹9,999, Best price, Checked just now');
  await tap('Generous, ₹10,499, ₹9,449.10 after cashback, Best after cashback, Checked just now');
  await waitFor(() =>
    expect(device.opened).toEqual([
      'https://plain.example/x',
      expect.stringMatching(/^https:\/\/track.example.*generous.example%2Fx$/),
    ]),
  );
  expect(device.count('POST /cashback-clicks')).toBe(1);
});

test('a scan finds our own quotes first, and a misread is passed over', async () => {
  await at('prices');
  await tap('Scan a barcode');
  await scan('0036000291453', '0036000291452');
  await button(/^Plain, ₹9,999/);
  expect([device.asked, device.count('GET /prod/trial/lookup'), device.camera]).toEqual([
    ['camera'],
    0,
    undefined,
  ]);
  await tap('Back');
  await see('Recently compared');
});

test("UPCitemdb's title becomes the search, and again after it was typed over", async () => {
  await at('prices');
  for (let scans = 1; scans <= 2; scans++) {
    await tap('Scan a barcode');
    await scan(UNLISTED);
    await screen.findByDisplayValue('Apple iPhone 6 16GB');
    await listed(['Apple iPhone 6 (16 GB)']);
    expect(device.count('GET /prod/trial/lookup')).toBe(scans);
    await type('Search products', 'case');
  }
});

test.each([
  ['no match', '4006381333931', () => undefined, 'That barcode is not known'],
  ['a 429', UNLISTED, ({ quota }) => (quota.left = 0), 'No more barcodes can be looked up for now'],
  [
    'an error page',
    UNLISTED,
    ({ faults }) => (faults.before = (_, reply) => reply.code(502).send('<html>')),
    'The barcode look-up did not answer',
  ],
  [
    'no answer',
    UNLISTED,
    ({ faults }) => (faults.before = () => new Promise(() => undefined)),
    'The barcode look-up did not answer',
  ],
])('with %s from UPCitemdb, the name is asked for', async (_, code, arrange, message) => {
  arrange(backend.upcItemDb);
  await at('scan');
  await scan(code);
  await see(message);
  await type('Search products', 'iphone');
  await listed(['Apple iPhone 6 (16 GB)']);
  await gone(message);
});

test('with the camera denied, a picture or the typed digits will do', async () => {
  device.answers.camera = 'blocked';
  await at('scan');
  await see('The camera is not allowed');
  device.picks.gallery = ['file:///cache/shelf.jpg'];
  await tap('Choose a picture');
  await see('No product barcode could be read in that picture.');
  device.barcodes['file:///cache/shelf.jpg'] = '036000291452';
  await tap('Choose a picture');
  await button(/^Plain, ₹9,999/);

  relaunch();
  await type('Digits under the barcode', '036000291453');
  await tap('Look it up');
  await see(/One of these is wrong or missing/);
  await type('Digits under the barcode', '0 36000 29145 2');
  await tap('Look it up');
  await button(/^Plain, ₹9,999/);
});

test('offline, a recent comparison opens with its age, and a tracked visit is blocked', async () => {
  await at('prices');
  await type('Search products', '128gb');
  await listed([PHONE, 'Case for Phone X 128 GB']);
  await tap(/^Phone X/);
  await saved('savings');
  setOnline(false);
  moveClock(9 * HOUR_MS);
  relaunch();
  await see('Recently compared');
  await type('Search products', 'phone');
  await see('Connect to the internet to see this.');
  await tap(/^Phone X/);
  await see('Updated 9 hours ago');
  await tap(/^Generous.*Checked 9 h ago/);
  await waitFor(() => expect(screen.getAllByText("You're offline.").length).toBeGreaterThan(1));
  expect(device.opened).toEqual([]);
});
