import { expect, test } from 'vitest';
import { DAY_MS, daysFromToday } from '../../contract/calendar';
import { offerRow } from '../../testing/client';
import { advanceClock, startBackend } from '../testing/backend';

const backend = await startBackend();
const merchant = await backend.merchant({ name: 'Kaapi' });

/** A degree of latitude is 111.195 km. */
const at = (lng, km, fields) =>
  offerRow({ merchant, lat: 20 + km / 111.195, lng, discount_text: `${km} km`, ...fields });
const look = (person, lng) => person.all(`/offers/nearby?lat=20&lng=${lng}`);
const areaOf = async ({ user }) =>
  (await backend.query(`select area_lat, area_lng from users where id = '${user.id}'`))[0];

async function newsOf(person, ...offers) {
  await backend.load('offers', offers);
  await backend.catchUp('deal-news');
  return (await person.all('/notifications')).map(({ type, title }) => `${type}: ${title}`);
}

test("only the company's live offers within 10 km, nearest first", async () => {
  const [asha, other] = [await backend.newEmployee(), await backend.company()];
  await backend.load('offers', [
    ...[9.9, -0.5, 10.1, 3].map(km => at(70, km)),
    at(70, 1, { companies: other }),
    at(70, 2, { companies: asha.user.company.name }),
    at(70, 1, { expires_on: daysFromToday(-1) }),
    at(70, 1, { verified_on: '' }),
    at('', 1, { lat: '' }),
    ...Array.from({ length: 45 }, () => at(71, 1)),
  ]);
  expect((await look(asha, 70)).map(({ distanceM }) => distanceM)).toEqual([500, 2000, 3000, 9900]);
  expect(new Set((await look(asha, 71)).map(({ id }) => id)).size).toBe(45);
  expect((await asha.call('GET', '/offers/nearby?lat=&lng=')).status).toBe(422);
  for (const [fields, cause] of [
    [{ lat: 77.59, lng: 12.97 }, 'swapped'],
    [{ lng: '' }, 'both'],
  ])
    expect((await backend.send('offers', [at(70, 1, fields)])).body.message).toContain(cause);
});

test('one area of about 1 km is kept, and none with the alerts off', async () => {
  const asha = await backend.newEmployee();
  await asha.get('/offers/nearby?lat=12.971&lng=77.596');
  await asha.get('/offers/nearby?lat=19.0669&lng=72.8577');
  await asha.get('/restaurants?lat=28.613&lng=77.209');
  expect(await areaOf(asha)).toEqual({ area_lat: 19.07, area_lng: 72.86 });
  await Promise.all([
    look(asha, 70),
    asha.do('PATCH', '/me', { notifications: { nearby: false } }),
    look(asha, 71),
  ]);
  await look(asha, 72);
  expect(await areaOf(asha)).toEqual({ area_lat: null, area_lng: null });
});

test('a new offer nearby is told once, in place of the news of deals, and three times a day at most', async () => {
  await backend.catchUp('deal-news');
  const { asha, ravi } = await backend.team('Asha', 'Ravi');
  await Promise.all([look(asha, 80), look(ravi, 81)]);
  const first = at(80, 2);
  expect(await newsOf(asha, first)).toEqual(['nearby: Near you at Kaapi: 2 km']);
  expect(await newsOf(ravi, { ...first, title: 'Edited' })).toEqual(['deal: New at Kaapi: 2 km']);
  expect(await newsOf(asha, at(80, 1, { companies: await backend.company() }))).toHaveLength(1);
  expect((await newsOf(asha, at(80, 5), at(80, 4)))[0]).toBe(
    'nearby: Near you at Kaapi: 4 km, and 1 more deal',
  );
  await newsOf(asha, at(80, 6));
  const nearby = news => news.filter(title => title.startsWith('nearby'));
  expect(nearby(await newsOf(asha, at(80, 7)))).toHaveLength(3);

  advanceClock(DAY_MS);
  const again = await backend.signIn(asha.user.email);
  await backend.load('offers', [{ ...first, status: 'withdrawn' }]);
  expect(nearby(await newsOf(again, { ...first, status: 'active' }))).toHaveLength(3);
});
