import { expect, test } from 'vitest';
import { DAY_MS } from '../../contract/calendar';
import { keepHouse } from '../housekeeping';
import { advanceClock, refusal, startBackend } from '../testing/backend';

const backend = await startBackend();

async function market(fields) {
  const team = await backend.team('Asha', 'Ravi', 'Mira');
  return { ...team, ad: await team.asha.advertise(fields) };
}
const unread = async person =>
  (await person.all('/notifications')).flatMap(row => (row.readAt ? [] : row.title));
const offerOf = async (buyer, ad, amount) =>
  (await buyer.messages(await buyer.approach(ad, amount)))[0];
const answer = (person, { id }, how) => person.call('POST', `/messages/${id}/${how}`);
const statuses = async (person, { threadId }) =>
  (await person.messages({ id: threadId })).map(each => each.offerStatus);

test('the first word is mailed once, and later ones keep one unread row', async () => {
  const { asha, ravi, mira, ad } = await market();
  const mails = async () => (await backend.catchUp(), backend.mailbox.to(asha.user.email).slice(1));
  const [thread, same] = await Promise.all([ravi.approach(ad), ravi.approach(ad)]);
  expect(same).toEqual(thread);
  expect(await asha.all('/threads')).toMatchObject([
    { unread: 1, lastMessage: null, other: { name: 'Ravi' }, role: 'seller' },
  ]);
  await ravi.say(thread, 'Hello');
  await ravi.approach(ad, 2500);
  expect(await unread(asha)).toEqual(['Ravi made an offer for “Desk”.']);
  expect(await mails()).toMatchObject([
    { text: expect.stringContaining(`/app/threads/${thread.id}`) },
  ]);

  expect(await asha.do('POST', `/threads/${thread.id}/read`, { upTo: 1 })).toMatchObject({
    unread: 1,
  });
  expect(await asha.get('/threads/unread')).toEqual({ unread: 1 });
  await asha.do('POST', `/threads/${thread.id}/read`);
  expect([await unread(asha), await asha.get('/threads/unread')]).toEqual([[], { unread: 0 }]);
  await Promise.all(['a', 'b', 'c'].map(body => ravi.say(thread, body)));
  expect(await unread(asha)).toEqual(['Ravi wrote to you about “Desk”.']);
  expect([(await asha.all('/threads'))[0].unread, (await ravi.all('/threads'))[0].unread]).toEqual([
    3, 0,
  ]);

  await asha.do('PATCH', '/me', { emailAlerts: false });
  await mira.approach(ad, 100);
  expect([(await mails()).length, (await unread(asha)).length]).toEqual([1, 2]);
});

test("the seller accepts two buyers' offers at once: one is accepted and the other declined", async () => {
  for (let round = 0; round < 3; round++) {
    const { asha, ravi, mira, ad } = await market();
    const offers = [await offerOf(ravi, ad, 2500), await offerOf(mira, ad, 2600)];
    const answers = await Promise.all(offers.map(offer => answer(asha, offer, 'accept')));
    expect(answers.map(({ body }) => body.error ?? body.offerStatus).sort()).toEqual([
      'accepted',
      'offer_closed',
    ]);
    expect((await Promise.all(offers.map(offer => statuses(asha, offer)))).flat().sort()).toEqual([
      'accepted',
      'declined',
    ]);
    expect([...(await unread(ravi)), ...(await unread(mira))].sort()).toEqual([
      'Asha accepted your offer for “Desk”.',
      'Asha declined your offer for “Desk”.',
    ]);
  }
});

test('an offer of 0, of the price, on one’s own ad, or on a reserved or sold one is refused on its field', async () => {
  const { asha, ravi, mira, ad } = await market();
  const cause = async (person, offerAmount, path = `/ads/${ad.id}/threads`) =>
    (await person.call('POST', path, { offerAmount })).body.fields?.offerAmount;
  expect([
    await cause(ravi, 0),
    await cause(ravi, -1),
    await cause(ravi, 3000),
    await cause(asha, 5),
  ]).toEqual([
    'Must be more than 0',
    'Must be more than 0',
    'Must be below the listed price',
    'This is your own ad',
  ]);
  expect([await asha.all('/threads'), await unread(asha)]).toEqual([[], []]);

  const offer = await offerOf(ravi, ad, 2999.99);
  const inThread = `/threads/${offer.threadId}/messages`;
  expect(await cause(asha, 5, inThread)).toBe('This is your own ad');
  await answer(asha, offer, 'accept');
  expect([await cause(mira, 5), await cause(ravi, 5, inThread)]).toEqual(
    Array(2).fill('This ad is reserved'),
  );
  await asha.do('PATCH', `/ads/${ad.id}`, { status: 'sold' });
  expect(await cause(mira, 5)).toBe('This ad is sold');
  expect(await mira.call('POST', `/ads/${ad.id}/threads`)).toMatchObject(
    refusal(409, 'not_on_sale'),
  );
  expect(await unread(ravi)).toEqual(['Asha marked “Desk” as sold.']);
});

test('a new offer replaces the open one, and an ad that is back on sale has no accepted offer', async () => {
  const { asha, ravi, ad } = await market();
  const [first, second] = [await offerOf(ravi, ad, 2000), await offerOf(ravi, ad, 2200)];
  expect(await ravi.messages({ id: first.threadId })).toMatchObject([
    { offerStatus: 'open', offerAmount: 2200 },
    { offerStatus: 'declined', replaced: true },
  ]);
  expect(await answer(asha, first, 'accept')).toMatchObject(refusal(409, 'offer_closed'));
  await answer(asha, second, 'accept');
  expect(await answer(asha, second, 'decline')).toMatchObject(refusal(409, 'offer_closed'));
  await asha.do('PATCH', `/ads/${ad.id}`, { status: 'active' });
  expect(await unread(ravi)).toEqual([
    'Asha put “Desk” back on sale. Your offer no longer stands.',
  ]);
  await answer(asha, await offerOf(ravi, ad, 2300), 'decline');
  expect(await statuses(ravi, first)).toEqual(Array(3).fill('declined'));
  expect((await ravi.get(`/ads/${ad.id}`)).status).toBe('active');
});

test('a buyer cannot accept their own offer, and a third colleague finds nothing', async () => {
  const { ravi, mira, ad } = await market();
  const offer = await offerOf(ravi, ad, 2500);
  expect(await answer(ravi, offer, 'accept')).toMatchObject(refusal(403, 'forbidden'));
  const thread = `/threads/${offer.threadId}`;
  for (const request of [
    ['GET', thread],
    ['GET', `${thread}/messages`],
    ['POST', `${thread}/messages`, { body: 'Hi' }],
    ['POST', `${thread}/messages`, { offerAmount: 5 }],
    ['POST', `/messages/${offer.id}/accept`],
  ])
    expect((await mira.call(...request)).status, request.join()).toBe(404);
});

test('one message sent twice with its key is one, and "ok" under two keys is two', async () => {
  const { asha, ravi, ad } = await market();
  const thread = await ravi.approach(ad);
  const send = (key, body = { body: 'ok' }, path = `/threads/${thread.id}/messages`) =>
    ravi.call('POST', path, body, { 'idempotency-key': key });
  const [first, again] = await Promise.all([send('a'), send('a'), send('b')]);
  expect([first.status, again.body]).toEqual([201, first.body]);
  expect(await send('a', { body: 'no' })).toMatchObject(refusal(422, 'idempotency_key_reused'));
  for (const body of [{}, { body: ' ' }, { body: 'x', offerAmount: 5 }])
    expect((await send('c', body)).status).toBe(422);
  await Promise.all([1, 2].map(() => send('d', { offerAmount: 5 }, `/ads/${ad.id}/threads`)));
  expect(
    (await asha.all(`/threads/${thread.id}/messages?limit=2`)).map(({ number, body, key }) => [
      number,
      body,
      key,
    ]),
  ).toEqual([
    [3, null, null],
    [2, 'ok', null],
    [1, 'ok', null],
  ]);
});

test('a thread outlives its ad, and says so', async () => {
  const { asha, ravi, ad } = await market();
  const offer = await offerOf(ravi, ad, 2500);
  await asha.do('DELETE', `/ads/${ad.id}`);
  expect(await ravi.all('/threads')).toMatchObject([
    {
      ad: { title: 'Desk', status: 'deleted', photoUrl: null },
      lastMessage: { offerStatus: 'declined' },
      canWrite: true,
    },
  ]);
  expect(await unread(ravi)).toEqual(['Asha no longer lists “Desk”.']);
  expect(
    (await ravi.call('POST', `/threads/${offer.threadId}/messages`, { offerAmount: 5 })).body
      .fields,
  ).toEqual({ offerAmount: 'This ad was deleted' });
});

test("a leaver's ads are withdrawn, their offer cannot be accepted, and their threads stay readable", async () => {
  const { asha, ravi, ad } = await market();
  const [offer, lamp] = [await offerOf(ravi, ad, 2500), await ravi.advertise({ title: 'Lamp' })];
  const thread = await asha.approach(lamp);
  await ravi.say(thread, 'Yes');
  await backend.load('people', [{ email: ravi.user.email, name: 'Ravi', status: 'left' }]);
  expect(await asha.all('/ads')).toMatchObject([{ title: 'Desk' }]);
  expect(await asha.get(`/threads/${thread.id}`)).toMatchObject({
    ...{ ad: { status: 'deleted' }, other: { hasLeft: true } },
    ...{ canWrite: false, lastMessage: { body: 'Yes' } },
  });
  expect(await asha.call('POST', `/threads/${thread.id}/messages`, { body: 'Hi' })).toMatchObject(
    refusal(409, 'thread_closed'),
  );
  expect(await answer(asha, offer, 'accept')).toMatchObject(refusal(409, 'thread_closed'));
});

test('a block hides ads and stops messages and news, both ways, until it is undone', async () => {
  const { asha, ravi, ad } = await market();
  const thread = await ravi.approach(ad, 100);
  await asha.do('PUT', `/blocks/${ravi.user.id}`);
  expect([
    await ravi.all('/ads'),
    await ravi.all('/threads'),
    await asha.all('/threads'),
    await unread(asha),
  ]).toEqual([[], [], [], []]);
  for (const person of [asha, ravi])
    expect(
      (await person.call('POST', `/threads/${thread.id}/messages`, { body: 'Hi' })).status,
    ).toBe(404);
  await asha.do('PATCH', `/ads/${ad.id}`, { status: 'sold' });
  expect(await unread(ravi)).toEqual([]);
  await asha.do('DELETE', `/blocks/${ravi.user.id}`);
  expect(await ravi.messages(thread)).toMatchObject([{ offerStatus: 'declined' }]);
});

test("erasure takes a person's ads and messages, and leaves the other their own", async () => {
  const { asha, ravi, ad } = await market({ title: 'Zanzibar chest' });
  const thread = await ravi.approach(ad);
  await ravi.say(thread, 'Mine');
  await asha.say(thread, 'Quillfeather street');
  async function erase(person) {
    await person.do('POST', '/me/deletion-request');
    advanceClock(15 * DAY_MS);
    await keepHouse(backend.database);
  }
  await erase(asha);
  const later = await backend.signIn(ravi.user.email);
  expect(await later.all('/threads')).toMatchObject([
    { ad: null, other: null, canWrite: false, unread: 0, lastMessage: { body: 'Mine' } },
  ]);
  expect(await backend.dump()).not.toMatch(
    new RegExp(`zanzibar|quillfeather|${ad.photoIds[0]}|${asha.user.id}`, 'i'),
  );
  await erase(later);
  expect(await backend.dump()).not.toContain(thread.id);
});
