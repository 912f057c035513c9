import { expect, test } from 'vitest';
import { DAY_MS } from '../../contract/calendar';
import { DOT, restaurantRow, unique } from '../../testing/client';
import { keepHouse } from '../housekeeping';
import { advanceClock, refusal, startBackend } from '../testing/backend';

const backend = await startBackend();

function haversine(a, b) {
  const [rad, { sin, cos }] = [Math.PI / 180, Math];
  const h =
    sin(((b.lat - a.lat) * rad) / 2) ** 2 +
    cos(a.lat * rad) * cos(b.lat * rad) * sin(((b.lng - a.lng) * rad) / 2) ** 2;
  return 2 * 6_371_008.8 * Math.asin(Math.sqrt(h));
}
const names = list => list.map(({ name }) => name);

test('the order is that of the distance over the ground, from anywhere, searched or not', async () => {
  const cuisine = unique('Global');
  const rows = Array.from({ length: 90 }, (_, n) =>
    restaurantRow({ cuisine, lat: ((n * 37) % 131) - 65.5, lng: ((n * 113) % 359) - 179.5 }),
  );
  await backend.load('restaurants', rows);
  const asha = await backend.newEmployee();
  for (const from of [
    { lat: 43.65, lng: -79.38 },
    { lat: -17, lng: 179.99 },
    { lat: 90, lng: 0 },
    { lat: 0, lng: 0 },
  ]) {
    const expected = rows.map(row => haversine(from, row)).sort((a, b) => a - b);
    for (const filter of [`cuisine=${cuisine}`, `q=${cuisine}`]) {
      const found = await asha.all(`/restaurants?lat=${from.lat}&lng=${from.lng}&${filter}`);
      expect(new Set(names(found)).size).toBe(90);
      found.forEach(({ distanceM }, at) =>
        expect(Math.abs(distanceM - expected[at])).toBeLessThan(1),
      );
    }
  }
  for (const query of ['lat=12', 'lat=91&lng=0', 'lat=x&lng=1', 'cursor=junk&lat=1&lng=1'])
    expect(await asha.call('GET', `/restaurants?${query}`)).toMatchObject(
      refusal(422, 'invalid_input'),
    );
});

test('45 restaurants at one spot are each listed once, while the reader walks or gets a first fix', async () => {
  const cuisine = unique('Court');
  const rows = Array.from({ length: 55 }, (_, n) =>
    restaurantRow({ cuisine, lat: n < 45 ? 12.97 : 12.92 + n / 1000 }),
  );
  await backend.load('restaurants', rows);
  const asha = await backend.newEmployee();
  for (const walk of [
    ['12.9', '12.97', '13.1'],
    ['', '12.97', '13.1'],
    ['13.1', '', ''],
  ]) {
    const [seen, page] = [[], { nextCursor: '' }];
    for (const lat of walk) {
      Object.assign(
        page,
        await asha.get(
          `/restaurants?cuisine=${cuisine}&lat=${lat}&lng=${lat && 77.59}&cursor=${page.nextCursor}`,
        ),
      );
      seen.push(...names(page.items));
    }
    expect([seen.sort(), page.nextCursor]).toEqual([names(rows).sort(), null]);
  }
});

test('filters, search and withdrawal, by name without a position', async () => {
  const [thai, goan] = [unique('Thai'), unique('Goan')];
  const rows = [
    restaurantRow({ name: 'zest', cuisine: `${thai} / ${goan}`, discount_pct: '12.5%' }),
    restaurantRow({
      name: 'Amma’s',
      cuisine: goan.toUpperCase(),
      discount_pct: 20,
      address: 'Indiranagar',
    }),
    restaurantRow({ name: 'Bay', cuisine: thai, discount_pct: '' }),
  ];
  await backend.load('restaurants', rows);
  const asha = await backend.newEmployee();
  const find = async query =>
    names(await asha.all(`/restaurants?cuisine=${thai},${goan}&${query}`));
  expect(await find('')).toEqual(['Amma’s', 'Bay', 'zest']);
  expect(await find('minDiscount=12.5')).toEqual(['Amma’s', 'zest']);
  expect(await find('minDiscount=13&lat=1&lng=1')).toEqual(['Amma’s']);
  expect(await find('q=ammas+indira')).toEqual(['Amma’s']);
  const cuisines = async () =>
    names(await asha.all('/cuisines?limit=200')).map(name => name.toLowerCase());
  expect((await cuisines()).filter(name => name === goan.toLowerCase())).toHaveLength(1);

  const [amma] = await asha.all(`/restaurants?cuisine=${goan}`);
  expect(amma.distanceM).toBeNull();
  expect((await asha.get(`/restaurants/${amma.id}?lat=12.98&lng=77.59`)).distanceM).toBe(1112);
  await backend.load(
    'restaurants',
    rows.slice(0, 2).map(row => ({ ...row, status: 'inactive' })),
  );
  expect(await find('')).toEqual(['Bay']);
  expect(await cuisines()).not.toContain(goan.toLowerCase());
  expect((await asha.call('GET', `/restaurants/${amma.id}`)).status).toBe(404);
  expect(await backend.load('restaurants', rows)).toMatchObject({
    unchanged: 1,
    skipped: [{ line: 2 }, { line: 3 }],
  });
});

test.each([
  [{ lat: 77.59, lng: 12.97 }, 'lat', 'probably swapped'],
  [{ lat: 91.73, lng: 26.14 }, 'lat', 'probably swapped'],
  [{ lat: 0, lng: '0.000' }, 'lat', 'probably missing'],
  [{ lat: '12°58′N' }, 'lat', 'decimal degrees'],
  [{ lng: '12.97 N' }, 'lng', 'decimal degrees'],
  [{ hours: 'Mo-Fr 11am-3pm' }, 'hours', '24-hour clock'],
  [{ phone: '9.18041E+11' }, 'phone', 'spreadsheet'],
  [{ phone: '080 4112 3456 / 98450 12345' }, 'phone', 'one phone number'],
  [{ rating: '8.5' }, 'rating', 'from 0 to 5'],
  [{ menu_image_urls: 'javascript:alert(1)' }, 'menu_image_urls', 'https://'],
])('a file with %o is refused', async (fields, column, cause) => {
  const { body } = await backend.send('restaurants', [restaurantRow(fields)]);
  expect(body).toMatchObject({
    error: 'invalid_file',
    line: 2,
    column,
    message: expect.stringContaining(cause),
  });
});

test('cells as people write them', async () => {
  const menu = ['https://cdn.example/w_900,h_1200/a.jpg', 'https://cdn.example/b.jpg'];
  const place = await backend.restaurant({
    ...{ lat: '43,6532° N', lng: '79.3832 W', rating: '4,3/5', phone: "'+91 (80) 4112-3456" },
    ...{
      address: '1 King St,\nToronto',
      hours: 'Mo-Fr 12:00-15:00\nSa off',
      menu_image_urls: `${menu.join(', ')};`,
    },
  });
  expect(place).toMatchObject({
    ...{ lat: 43.6532, lng: -79.3832, rating: 4.3, phone: '+91 (80) 4112-3456' },
    ...{ address: '1 King St, Toronto', hours: 'Mo-Fr 12:00-15:00; Sa off', menuImageUrls: menu },
  });
});

test('a curator adds a restaurant with an uploaded menu, which a file leaves in place', async () => {
  const curator = await backend.staff('curator');
  const upload = async bytes =>
    curator.call('POST', '/admin/menus', bytes, { 'content-type': 'image/png' });
  expect((await upload(Buffer.from('%PDF-1.7'))).status).toBe(422);
  const { url } = (await upload(DOT)).body;
  const form = {
    name: unique('Cafe'),
    cuisine: 'Cafe',
    address: 'Here',
    lat: '77.59',
    lng: '12.97',
    menuImageUrls: url,
  };
  expect((await curator.call('POST', '/admin/restaurants', form)).body.fields.lat).toContain(
    'swapped',
  );
  const { id } = await curator.do('POST', '/admin/restaurants', {
    ...form,
    lat: '12.97',
    lng: '77.59',
    hours: '24/7',
  });
  await curator.do('PATCH', `/admin/restaurants/${id}`, { discountPct: '10' });
  const stored = async () => (await curator.get(`/admin/restaurants?q=${form.name}`)).items[0];
  expect(await stored()).toMatchObject({ hours: '24/7', discountPct: 10, menuImageUrls: [url] });

  await backend.load('restaurants', [
    restaurantRow({ ref: (await stored()).ref, name: form.name, menu_image_urls: '' }),
  ]);
  advanceClock(2 * DAY_MS);
  await keepHouse(backend.database);
  expect((await backend.call('GET', url)).headers.get('content-type')).toBe('image/jpeg');
  await backend.asOperator('PATCH', `/admin/restaurants/${id}`, { menuImageUrls: '' });
  await keepHouse(backend.database);
  expect((await backend.call('GET', url)).status).toBe(404);
});

test("colleagues see each other's reviews, and the rating is everyone's", async () => {
  const { id } = await backend.restaurant({ rating: 3.9 });
  const [{ asha, ravi, domain }, outsider] = [
    await backend.team('Asha', 'Ravi'),
    await backend.newEmployee(),
  ];
  const write = (person, stars, text) =>
    person.do('PUT', `/restaurants/${id}/review`, { stars, text });
  const rating = async () => (await ravi.get(`/restaurants/${id}`)).rating;
  const seenBy = async person =>
    (await person.all(`/restaurants/${id}/reviews`)).map(({ text }) => text);
  expect(await rating()).toBe(3.9);
  for (const stars of [0, 6, 2.5])
    expect((await asha.call('PUT', `/restaurants/${id}/review`, { stars })).status).toBe(422);

  await Promise.all([
    write(asha, 1, 'Cold'),
    write(asha, 1, 'Cold'),
    write(outsider, 5, 'Theirs'),
    write(ravi, 4, ' '),
  ]);
  const review = await write(asha, 2, 'Rude');
  expect([await rating(), await seenBy(ravi), await seenBy(outsider)]).toEqual([
    3.7,
    ['Rude', ''],
    ['Theirs'],
  ]);
  expect(await asha.get(`/restaurants/${id}/review`)).toEqual({ review });
  expect((await ravi.call('DELETE', `/reviews/${review.id}`)).status).toBe(403);
  const report = { type: 'review', id: review.id, reason: 'spam' };
  expect((await outsider.call('POST', '/reports', report)).status).toBe(404);

  // An edit does not shake off a report, and new words can be reported after the old were let stand.
  const admin = await backend.admin(domain);
  await ravi.do('POST', '/reports', report);
  await write(asha, 2, 'Ruder');
  const [waiting] = await admin.all('/admin/reports');
  expect(waiting.text).toContain('★★\nRuder');
  await admin.do('DELETE', `/admin/reports/${waiting.id}`);
  await write(asha, 2, 'Rudest');
  await ravi.do('POST', '/reports', report);
  expect(await admin.all('/admin/reports')).toHaveLength(1);
  await ravi.do('PUT', `/blocks/${asha.user.id}`);
  expect(await seenBy(ravi)).toEqual(['']);
  await admin.do('DELETE', `/admin/reviews/${review.id}`);
  expect(await rating()).toBe(4.5);

  for (const person of [ravi, outsider]) await person.do('POST', '/me/deletion-request');
  advanceClock(15 * DAY_MS);
  await keepHouse(backend.database);
  expect(await (await backend.newEmployee()).get(`/restaurants/${id}`)).toMatchObject({
    rating: 3.9,
    reviewCount: 0,
  });
  expect(await backend.dump()).not.toContain('Theirs');
});

test('a discount is news once, and at most one a day', async () => {
  await backend.catchUp('dining-news');
  const email = await backend.newEmail();
  const row = restaurantRow({ name: 'Zest' });
  async function newsAfter(days, discount_pct) {
    advanceClock(days * DAY_MS + 61_000);
    const asha = await backend.signIn(email);
    await backend.load('restaurants', [{ ...row, discount_pct }]);
    await backend.catchUp('dining-news');
    return (await asha.all('/notifications'))
      .filter(({ type }) => type === 'dining')
      .map(({ title }) => title);
  }
  expect(await newsAfter(0, 10)).toEqual(['10% off at Zest']);
  expect(await newsAfter(0, 15)).toHaveLength(1);
  expect(await newsAfter(1, '')).toHaveLength(1);
  expect(await newsAfter(1, 15)).toHaveLength(1);
  expect(await newsAfter(1, 30)).toEqual(['30% off at Zest', '10% off at Zest']);
});
