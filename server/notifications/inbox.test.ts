import { expect, test } from 'vitest';
import { DAY_MS, daysFromToday } from '../../contract/calendar';
import { offerRow } from '../../testing/client';
import { keepHouse } from '../housekeeping';
import { announceDeals } from '../offers/dealNews';
import { advanceClock, refusal, startBackend } from '../testing/backend';

const backend = await startBackend();

async function titles(person, type = 'transaction') {
  await backend.catchUp();
  const all = await person.all('/notifications');
  return all.filter(each => each.type === type).map(({ title }) => title);
}

async function shopper() {
  const asha = await backend.newEmployee();
  const shop = await backend.merchant();
  const click_ref = await asha.click(shop);
  const order = (order_id, status, amount = 2000) => ({ order_id, click_ref, amount, status });
  return { asha, shop, order };
}

test('cashback is told when it is tracked, confirmed or rejected, in the language of the moment', async () => {
  const { asha, shop, order } = await shopper();
  await backend.load('orders', [order('a', 'pending'), order('b', 'pending')]);
  await backend.load('orders', [order('a', 'pending', 2400)]);
  await backend.load('orders', [order('a', 'confirmed', 2400), order('b', 'rejected')]);
  expect(await titles(asha)).toEqual([
    `Cashback confirmed: 1,200 points from 1 order at ${shop}. Cashback rejected: 1,000 points from 1 order at ${shop}.`,
    `Cashback tracked: 2,000 points pending from 2 orders at ${shop}.`,
  ]);

  await asha.do('PATCH', '/me', { locale: 'fr-CA' });
  expect((await titles(asha))[1].replace(/\s/g, ' ')).toBe(
    `Remise en argent enregistrée : 2 000 points en attente pour 2 commandes chez ${shop}.`,
  );
});

test('a refused import, a dry run and a repeat tell nobody anything', async () => {
  const { asha, shop, order } = await shopper();
  const [orders, offers] = [[order('a', 'pending')], [offerRow({ merchant: shop })]];
  await backend.load('orders', orders, '?dryRun=true');
  await backend.load('offers', offers, '?dryRun=true');
  expect((await backend.send('orders', [...orders, order('b', 'what')])).status).toBe(422);
  expect((await backend.send('offers', [...offers, offerRow({ merchant: 'x' })])).status).toBe(422);
  await backend.catchUp();
  expect(await asha.get('/notifications')).toEqual({ items: [], nextCursor: null, unread: 0 });

  await backend.load('orders', orders);
  await backend.load('orders', orders);
  expect(await titles(asha)).toHaveLength(1);
});

test('a card is told once, without its code, and a refused redemption not at all', async () => {
  const asha = await backend.newEmployee();
  await asha.earn(5000);
  const [{ brand }] = await backend.cards(2);
  const { id } = await asha.product(brand);
  for (const key of ['one', 'one', 'two']) await asha.redeem(id, 500, key);
  expect((await titles(asha)).slice(0, -1)).toEqual([`Your ₹500 ${brand} gift card is ready.`]);
});

test("the inbox pages, and marks some, the older ones or all as read, and nobody else's", async () => {
  const { asha, order } = await shopper();
  for (let n = 0; n < 23; n++) await backend.load('orders', [order(`o${n}`, 'pending')]);
  const all = await asha.all('/notifications');
  expect(new Set(all.map(({ id }) => id)).size).toBe(23);
  expect(all[0]).toMatchObject({ type: 'transaction', targetRoute: 'rewards', readAt: null });

  const read = body => asha.do('POST', '/notifications/read', body);
  await (await backend.newEmployee()).do('POST', '/notifications/read', { ids: [all[0].id] });
  expect(await read({ ids: [] })).toEqual({ unread: 23 });
  expect(await read({ ids: [all[5].id, all[6].id] })).toEqual({ unread: 21 });
  expect(await read({ upTo: all[2].id })).toEqual({ unread: 2 });
  const { readAt } = (await asha.all('/notifications'))[5];
  expect(await read()).toEqual({ unread: 0 });
  expect((await asha.all('/notifications'))[5].readAt).toBe(readAt);
  expect(await asha.call('POST', '/notifications/read', { ids: ['x'] })).toMatchObject(
    refusal(422, 'invalid_input'),
  );
});

test("10,000 new offers make one notification a person, and none about another company's", async () => {
  const [asha, luc, outsider] = await Promise.all([1, 2, 3].map(() => backend.newEmployee()));
  const merchant = await backend.merchant();
  const only = ({ user }, fields) =>
    offerRow({ merchant, companies: user.company.name, ...fields });
  await backend.load('offers', [
    only(asha, { discount_text: 'Half price', featured: 'yes' }),
    ...Array.from({ length: 9998 }, () => only(asha, { featured: '' })),
    only(luc, { discount_text: 'Secret', featured: '' }),
  ]);
  expect(await titles(asha, 'deal')).toEqual([
    `New at ${merchant}: Half price, and 9,998 more deals`,
  ]);
  expect(await titles(outsider, 'deal')).toEqual([]);
  const [told] = await luc.all('/notifications');
  expect(told.title).toBe(`New at ${merchant}: Secret`);
  expect((await luc.get(`/${told.targetRoute}`)).discountText).toBe('Secret');

  await backend.load('offers', [offerRow({ merchant })]);
  for (const each of [asha, luc, outsider]) expect(await titles(each, 'deal')).toHaveLength(1);
});

test('an offer is news when it is verified or starts, and never again', async () => {
  const email = await backend.newEmail();
  const merchant = await backend.merchant();
  const companies = email.split('@')[1];
  const waiting = offerRow({ merchant, companies, discount_text: 'Checked', verified_on: '' });
  const later = offerRow({
    merchant,
    companies,
    discount_text: 'Begun',
    starts_on: daysFromToday(1),
  });
  const asha = await backend.signIn(email);
  await backend.load('offers', [waiting, later]);
  expect(await titles(asha, 'deal')).toEqual([]);
  await backend.load('offers', [{ ...waiting, verified_on: daysFromToday(0) }]);
  expect(await titles(asha, 'deal')).toEqual([`New at ${merchant}: Checked`]);

  advanceClock(DAY_MS);
  await announceDeals(backend.database.db);
  advanceClock(DAY_MS);
  await backend.load('offers', [{ ...later, title: 'Edited' }]);
  await announceDeals(backend.database.db);
  const { items } = await (await backend.signIn(email)).get('/notifications');
  expect(items.map(({ title }) => title.split(': ')[1])).toEqual(['Begun', 'Checked']);
});

test("a leaver's inbox keeps only their money", async () => {
  const { asha, shop, order } = await shopper();
  await backend.load('offers', [offerRow({ merchant: shop })]);
  await backend.load('orders', [order('a', 'pending')]);
  expect(await titles(asha, 'deal')).toHaveLength(1);
  await backend.load('people', [{ email: asha.user.email, name: 'Asha', status: 'left' }]);
  expect(await asha.get('/notifications')).toMatchObject({
    items: [{ type: 'transaction' }],
    unread: 1,
  });
});

test('toggles that are sent together all hold, and an unknown one is refused', async () => {
  const asha = await backend.newEmployee();
  expect(asha.user.emailAlerts).toBe(true);
  expect(Object.values(asha.user.notifications)).toEqual(Array(9).fill(true));
  const set = notifications => asha.call('PATCH', '/me', { notifications });
  await Promise.all([set({ deal: false }), set({ news: false }), set({ mention: false })]);
  await set({ news: true, deal: false });
  expect((await asha.get('/me')).notifications).toEqual({
    ...asha.user.notifications,
    deal: false,
    mention: false,
  });
  expect(await set({ spam: false })).toMatchObject(refusal(422, 'invalid_input'));
});

test('erasure takes the inbox and the devices, and 90 days take everyone’s notifications', async () => {
  const [asha, luc] = [await backend.newEmployee(), await backend.newEmployee()];
  await Promise.all([asha.earn(100), luc.earn(100)]);
  await asha.do('POST', '/devices', { pushToken: 'ashas-phone', platform: 'ios' });
  await asha.do('POST', '/me/deletion-request');
  const count = ({ user }) =>
    backend.query(`select from notifications where user_id = '${user.id}'`);

  advanceClock(89 * DAY_MS);
  await keepHouse(backend.database);
  expect([await count(asha), await count(luc)].map(rows => rows.length)).toEqual([0, 1]);
  expect(await backend.dump()).not.toContain('ashas-phone');
  advanceClock(2 * DAY_MS);
  await keepHouse(backend.database);
  expect(await count(luc)).toEqual([]);
});
