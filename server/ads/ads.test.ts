import { expect, test } from 'vitest';
import { DOT } from '../../testing/client';
import { refusal, startBackend } from '../testing/backend';

const backend = await startBackend();

const titles = async (person, query = '') =>
  (await person.all(`/ads?${query}`)).map(ad => ad.title);
const patch = (person, { id }, change) => person.call('PATCH', `/ads/${id}`, change);
const served = async ({ photoUrls }) =>
  Promise.all(photoUrls.map(async url => (await backend.call('GET', url)).status));

test('the list is searched and filtered, has reserved ads, and leaves sold ones to their seller', async () => {
  const { asha, ravi } = await backend.team('Asha', 'Ravi');
  const desk = await asha.advertise({ title: 'Teak  desk\n', price: 2500.5 });
  await asha.advertise({ title: 'Novels', description: '', price: 900, category: 'books' });
  await ravi.advertise({
    title: 'Vélo',
    description: '7 gears',
    price: 10_000_000,
    category: 'vehicles',
  });
  await patch(asha, await asha.advertise({ title: 'Gone' }), { status: 'sold' });
  const [offer] = await ravi.messages(await ravi.approach(desk, 2000));
  await asha.do('POST', `/messages/${offer.id}/accept`);

  expect(await ravi.get(`/ads/${desk.id}`)).toMatchObject({
    price: 2500.5,
    status: 'reserved',
    seller: { name: 'Asha' },
  });
  for (const [query, found] of [
    ['q=&category=&minPrice=&maxPrice=', ['Vélo', 'Novels', 'Teak  desk']],
    ['q=velo+gear', ['Vélo']],
    ['category=books,vehicles&limit=1', ['Vélo', 'Novels']],
    ['minPrice=900&maxPrice=2500.5', ['Novels', 'Teak  desk']],
    ['minPrice=9999999999', []],
    ['mine=true', ['Vélo']],
  ])
    expect(await titles(ravi, query), query).toEqual(found);
  expect(await titles(asha, 'mine=true')).toEqual(['Gone', 'Novels', 'Teak  desk']);
  expect(await ravi.call('GET', '/ads?category=pets')).toMatchObject(refusal(422, 'invalid_input'));
});

test('a price, a title and one to six photos of its own are needed, and a refusal uses up no photo', async () => {
  const { asha, ravi } = await backend.team('Asha', 'Ravi');
  const fields = await asha.adFields();
  const seven = await Promise.all(
    Array.from({ length: 7 }, async () => (await asha.upload(DOT)).body.id),
  );
  for (const [field, value] of [
    ['price', 0.99],
    ['price', 10_000_000.01],
    ['price', 1.005],
    ['title', ' \u200b'],
    ['category', 'pets'],
    ['photoIds', []],
    ['photoIds', seven],
    ['photoIds', [seven[0], seven[0]]],
    ['photoIds', [seven[0], (await ravi.upload(DOT)).body.id]],
  ]) {
    const { status, body } = await asha.call('POST', '/ads', { ...fields, [field]: value });
    expect([status, Object.keys(body.fields)], `${field} ${value}`).toEqual([422, [field]]);
  }
  const post = () =>
    asha.call(
      'POST',
      '/ads',
      { ...fields, photoIds: seven.slice(0, 6) },
      { 'idempotency-key': 'k' },
    );
  const [first, again] = await Promise.all([post(), post()]);
  expect([first.status, again.body]).toEqual([201, first.body]);
  expect(await titles(ravi)).toEqual(['Desk']);
});

test('five at once by someone who has 18: two succeed, and a sold one then stays sold', async () => {
  const asha = await backend.newEmployee();
  const sold = await asha.advertise();
  await patch(asha, sold, { status: 'sold' });
  for (let n = 0; n < 18; n++) await asha.advertise();
  const five = await Promise.all(Array.from({ length: 5 }, () => asha.adFields()));
  const answers = await Promise.all(five.map(fields => asha.call('POST', '/ads', fields)));
  expect(answers.map(({ status, body }) => body.error ?? status).sort()).toEqual([
    201,
    201,
    ...Array(3).fill('too_many_ads'),
  ]);
  expect(await patch(asha, sold, { status: 'active' })).toMatchObject(refusal(409, 'too_many_ads'));
  await asha.do('DELETE', `/ads/${answers.find(({ status }) => status === 201).body.id}`);
  expect((await patch(asha, sold, { status: 'active' })).body.status).toBe('active');
});

test('an edit changes only what it names, and photos go with their place in the ad', async () => {
  const { asha, ravi } = await backend.team('Asha', 'Ravi');
  const [a, b, c] = await Promise.all([1, 2, 3].map(async () => (await asha.upload(DOT)).body.id));
  const ad = await asha.advertise({ photoIds: [a, b] });
  const { body: edited } = await patch(asha, ad, { photoIds: [c, a], title: 'Table' });
  expect(edited).toMatchObject({
    photoIds: [c, a],
    title: 'Table',
    description: 'Teak',
    price: 3000,
  });
  expect([await served(ad), await served(edited)]).toEqual([
    [200, 404],
    [200, 200],
  ]);
  expect([await titles(ravi, 'q=table+teak'), await titles(ravi, 'q=desk')]).toEqual([
    ['Table'],
    [],
  ]);
  expect(await patch(ravi, ad, { price: 1 })).toMatchObject(refusal(403, 'forbidden'));
  expect((await patch(asha, ad, { status: 'reserved' })).status).toBe(422);

  await asha.do('DELETE', `/ads/${ad.id}`);
  expect([await served(edited), await titles(asha, 'mine=true')]).toEqual([[404, 404], []]);
  expect((await patch(asha, ad, { status: 'active' })).status).toBe(404);
});

test("an admin sees reported ads and messages, no other message, and removes only their own company's", async () => {
  const { asha, ravi, domain } = await backend.team('Asha', 'Ravi');
  const [admin, stranger] = [
    await backend.admin(domain),
    await backend.admin(await backend.company()),
  ];
  const ad = await asha.advertise({ title: 'Stolen desk' });
  const thread = await ravi.approach(ad, 100);
  const [kind, rude] = [await asha.say(thread, 'Private'), await asha.say(thread, 'Idiot')];
  await ravi.do('POST', '/reports', { type: 'ad', id: ad.id, reason: 'spam' });
  await ravi.do('POST', '/reports', { type: 'message', id: rude.id, reason: 'harassment' });
  const third = await backend.signIn(`mira@${domain}`);
  expect(
    (await third.call('POST', '/reports', { type: 'message', id: kind.id, reason: 'spam' })).status,
  ).toBe(404);
  expect(await admin.all('/admin/reports')).toMatchObject([
    { type: 'ad', text: 'Stolen desk\nTeak\n₹3,000', photoUrls: ad.photoUrls },
    { type: 'message', text: 'Idiot', author: asha.user.email },
  ]);
  expect(await admin.all('/admin/ads?q=stolen')).toMatchObject([{ id: ad.id }]);

  const remove = async (who, path) => (await who.call('DELETE', `/admin/${path}`)).status;
  const paths = [`ads/${ad.id}`, `messages/${rude.id}`];
  for (const path of paths)
    expect([
      await remove(stranger, path),
      await remove(admin, path),
      await remove(admin, path),
    ]).toEqual([404, 200, 404]);
  expect(await remove(admin, `messages/${kind.id}`)).toBe(404);
  expect([await admin.all('/admin/reports'), await admin.all('/admin/ads')]).toEqual([[], []]);
  expect(await ravi.messages(thread)).toMatchObject([
    { body: 'Private' },
    { offerStatus: 'declined' },
  ]);
  expect((await ravi.get(`/threads/${thread.id}`)).ad).toMatchObject({
    title: '',
    status: 'deleted',
  });
  expect((await ravi.all('/notifications')).map(({ title }) => title)).toEqual([
    'Asha no longer lists an ad.',
  ]);
});
