import { expect, test } from 'vitest';
import { daysFromToday } from '../../contract/calendar';
import { merchantRow, offerRow, unique } from '../../testing/client';
import { refusal, setClock, startBackend } from '../testing/backend';

const backend = await startBackend();
const asha = await backend.newEmployee();
const ashasDomain = asha.user.company.name;

async function publish(rows, merchantFields) {
  const merchant = await backend.merchant(merchantFields);
  await backend.load(
    'offers',
    rows.map(row => offerRow({ merchant, ...row })),
  );
  return `/offers?merchantId=${(await asha.merchant(merchant)).id}`;
}
const titles = async (path, who = asha) => (await who.all(path)).map(offer => offer.title);

test('lists are newest first, 20 a page, with no gap or repeat', async () => {
  const rows = Array.from({ length: 45 }, (_, i) => ({
    title: `n${i}`,
    starts_on: daysFromToday(Math.floor(i / 7) - 10),
  }));
  const path = await publish(rows);
  expect((await asha.get(path)).items).toHaveLength(20);
  expect((await asha.get(`${path}&limit=44`)).items).toHaveLength(44);
  expect((await asha.call('GET', `${path}&limit=201`)).status).toBe(422);
  expect(await titles(path)).toEqual(rows.map(row => row.title).reverse());
  expect(await asha.call('GET', `${path}&cursor=x`)).toMatchObject(refusal(422, 'invalid_input'));
});

test('featured offers can be asked for alone, and one that no other company has is exclusive', async () => {
  const other = (await backend.newEmployee()).user.company.name;
  const path = await publish([
    { title: 'Everyone', featured: 'yes', companies: '' },
    { title: 'Two', featured: '', companies: `${ashasDomain} ${other}` },
    { title: 'Ours', featured: 'yes', companies: ashasDomain },
    { title: 'Theirs', featured: 'yes', companies: other },
  ]);
  const marks = [
    { title: 'Ours', exclusive: true },
    { title: 'Two', exclusive: false },
    { title: 'Everyone', exclusive: false },
  ];
  expect(await asha.all(path)).toMatchObject(marks);
  expect((await asha.get('/offers')).items.slice(0, 3)).toMatchObject(marks);
  expect(await titles(`${path}&featured=true`)).toEqual(['Ours', 'Everyone']);
  expect(await titles(`${path}&featured=false`)).toEqual(['Two']);
});

test('an offer that expires on 31 March is live at 23:59 IST and expired at 00:00 IST', async () => {
  const path = await publish([
    { title: 'March', expires_on: '2031-03-31' },
    { title: 'April', starts_on: '2031-04-01', expires_on: '2031-04-30' },
  ]);
  setClock('2031-03-31T23:59:59+05:30');
  const luc = await backend.newEmployee();
  const { items, edition } = await luc.get(path);
  expect(items).toMatchObject([{ title: 'March', expiresAt: '2031-03-31T18:29:59.999Z' }]);
  expect((await luc.get(`/offers/${items[0].id}`)).expired).toBe(false);

  setClock('2031-04-01T00:00:00+05:30');
  const [april] = await luc.all(path);
  expect((await luc.get(path)).edition).not.toBe(edition);
  expect(await titles(path, luc)).toEqual(['April']);
  expect((await luc.get(`/offers/${items[0].id}`)).expired).toBe(true);
  const click = { merchantId: items[0].merchant.id, offerId: items[0].id };
  expect(await luc.call('POST', '/cashback-clicks', click)).toMatchObject(
    refusal(409, 'offer_expired'),
  );

  setClock('2031-03-31T23:59:59+05:30');
  expect((await luc.call('GET', `/offers/${april.id}`)).status).toBe(404);
});

test('search ignores case and accents, and takes wildcards as text', async () => {
  const all = [
    'Crème Brûlée',
    '50% more',
    'snake_case',
    'back\\slash',
    '<b>{{name}}</b>',
    'L’Œuvre',
  ];
  const path = await publish(
    all.map(title => ({ title, discount_text: 'Deal' })),
    { name: 'Hermès' },
  );
  const search = q => titles(`${path}&q=${encodeURIComponent(q)}`);
  expect(await search('BRULEE  crème')).toEqual(['Crème Brûlée']);
  expect(await search('%')).toEqual(['50% more']);
  expect(await search('_')).toEqual(['snake_case']);
  expect(await search('\\')).toEqual(['back\\slash']);
  expect(await search('LÉ')).toEqual(['Crème Brûlée']);
  expect(await search('0% m')).toEqual(['50% more']);
  expect(await search('<b>')).toEqual(['<b>{{name}}</b>']);
  expect(await search("l'oeuvre")).toEqual(['L’Œuvre']);
  expect(await search('hermes')).toHaveLength(all.length);
  expect((await asha.merchant('HERMES')).name).toBe('Hermès');
  expect(await asha.all('/merchants?q=%25')).toEqual([]);
  expect((await asha.call('GET', '/offers?q=%00')).status).toBe(422);
});

test('an import shows at once, also where it makes an offer private', async () => {
  const merchant = await backend.merchant();
  const row = offerRow({ merchant });
  const path = `/offers?q=${merchant}`;
  expect(await titles(path)).toEqual([]);
  await backend.load('offers', [row]);
  expect(await titles(path)).toEqual([row.title]);
  await backend.load('merchants', [merchantRow({ name: merchant, cashback_rate_pct: '' })]);
  expect(await asha.all(path)).toMatchObject([{ earnsCashback: false }]);
  await backend.load('offers', [{ ...row, companies: await backend.company() }]);
  expect(await titles(path)).toEqual([]);
});

test('merchants and categories are ranked by the offers that this company can see', async () => {
  const category = unique('Pets');
  const other = await backend.company();
  const shops = Array.from({ length: 25 }, (_, i) =>
    merchantRow({ name: `Rank ${10 + i}`, category, cashback_rate_pct: i % 2 ? 5 : '' }),
  );
  await backend.load('merchants', shops);
  const offers = (merchant, count, fields) =>
    Array.from({ length: count }, () => offerRow({ merchant, ...fields }));
  await backend.load('offers', [
    ...offers('Rank 34', 3, { companies: ashasDomain }),
    ...offers('Rank 21', 2),
    ...offers('Rank 12', 5, { companies: other }),
    ...offers('Rank 13', 5, { expires_on: daysFromToday(-1) }),
  ]);

  const ranked = await asha.all('/merchants?q=rank');
  expect(ranked.slice(0, 3).map(m => [m.name, m.liveOffers])).toEqual([
    ['Rank 34', 3],
    ['Rank 21', 2],
    ['Rank 10', 0],
  ]);
  expect(ranked.map(m => m.name).sort()).toEqual(shops.map(shop => shop.name));
  expect(await asha.all('/merchants?q=rank&cashback=true')).toHaveLength(12);
  expect(await asha.all('/categories')).toContainEqual({ name: category, liveOffers: 5 });
  expect(await titles(`/offers?category=${category.toUpperCase()}`)).toHaveLength(5);
});
