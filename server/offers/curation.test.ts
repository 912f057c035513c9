import sharp from 'sharp';
import { expect, test } from 'vitest';
import { daysFromToday, endOfDay } from '../../contract/calendar';
import { offerRow, unique } from '../../testing/client';
import { refusal, startBackend } from '../testing/backend';

const backend = await startBackend();
const [curator, asha] = [await backend.staff('curator'), await backend.newEmployee()];
const curated = async (title, state = '') =>
  (await curator.all(`/admin/offers?q=${title}${state && `&state=${state}`}`))[0];
const inApp = title => asha.all(`/offers?q=${title}`);
const verify = ({ id, revision }) =>
  curator.call('POST', `/admin/offers/${id}/verify`, { revision });

async function imported(fields) {
  const row = offerRow({ merchant: await backend.merchant(), ...fields });
  await backend.load('offers', [row]);
  return row;
}

test('a new offer is made once, shows nowhere until verified, and is verified only as it was seen', async () => {
  const title = unique('Offer');
  const form = {
    merchant: await backend.merchant(),
    kind: 'coupon',
    title,
    discountText: '5% off',
    url: 'https://shop.example/',
    companies: '',
  };
  const make = () =>
    curator.call('POST', '/admin/offers', form, { 'idempotency-key': 'a-lost-reply' });
  const { id } = (await make()).body;
  expect((await make()).body.id).toBe(id);
  expect(await inApp(title)).toEqual([]);
  expect((await asha.call('GET', `/offers/${id}`)).status).toBe(404);

  const seen = await curated(title, 'waiting');
  await curator.do('PATCH', `/admin/offers/${id}`, {
    url: 'https://other.example/',
    featured: true,
  });
  expect(await verify(seen)).toMatchObject(refusal(409, 'changed'));
  await verify(await curated(title));
  expect(await inApp(title)).toMatchObject([
    { featured: true, expiresAt: endOfDay(daysFromToday(90)).toISOString() },
  ]);
});

test('an offer goes stale after 90 days, and a verification in the future is refused', async () => {
  const [fresh, stale] = [
    await imported({ verified_on: daysFromToday(-90) }),
    await imported({ verified_on: daysFromToday(-91) }),
  ];
  expect(await curated(fresh.title, 'stale')).toBeUndefined();
  await verify(await curated(stale.title, 'stale'));
  await backend.load('offers', [stale]);
  expect((await curated(stale.title)).verifiedOn).toBe(daysFromToday(0));
  const { body } = await backend.send('offers', [{ ...fresh, verified_on: daysFromToday(1) }]);
  expect(body).toMatchObject({ error: 'invalid_file', column: 'verified_on' });
});

test('what a curator withdraws only a curator restores', async () => {
  const row = await imported();
  const set = async status =>
    curator.do('PATCH', `/admin/offers/${(await curated(row.title)).id}`, { status });
  await set('withdrawn');
  expect((await backend.load('offers', [{ ...row, status: 'active' }])).skipped).toHaveLength(1);
  expect(await inApp(row.title)).toEqual([]);
  await set('active');
  expect(await inApp(row.title)).toHaveLength(1);
});

test('a renamed merchant keeps its offers and its files, and a retired one leaves the app', async () => {
  const row = await imported();
  const { id } = await asha.merchant(row.merchant);
  const name = unique('Renamed');
  await curator.do('PATCH', `/admin/merchants/${id}`, { name });
  expect(await backend.load('offers', [row])).toMatchObject({ unchanged: 1 });
  expect(await inApp(name)).toMatchObject([{ merchant: { id, name, cashbackRatePct: 5 } }]);

  await curator.do('PATCH', `/admin/merchants/${id}`, { retired: true });
  expect([await inApp(row.title), await asha.merchant(name)]).toEqual([[], undefined]);
  expect((await asha.call('POST', '/cashback-clicks', { merchantId: id })).status).toBe(404);
  await curator.do('PATCH', `/admin/merchants/${id}`, { retired: false });
  expect(await inApp(row.title)).toHaveLength(1);
});

test('a logo is stored as a PNG of our own making, and anything else is refused', async () => {
  const upload = bytes =>
    curator.call('POST', '/admin/logos', bytes, { 'content-type': 'image/jpeg' });
  const photo = await sharp({ create: { width: 900, height: 600, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  const { url } = (await upload(photo)).body;
  const { id, name } = await asha.merchant(await backend.merchant());
  await curator.do('PATCH', `/admin/merchants/${id}`, { logoUrl: url });
  expect((await asha.merchant(name)).logoUrl).toBe(url);
  expect((await backend.call('GET', url)).headers.get('content-type')).toBe('image/png');
  expect(
    (await upload(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')))
      .status,
  ).toBe(422);
});
