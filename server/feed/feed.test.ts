import { expect, test, vi } from 'vitest';
import { DAY_MS } from '../../contract/calendar';
import { unique } from '../../testing/client';
import { plainPicture } from '../../testing/pictures';
import { keepHouse } from '../housekeeping';
import { advanceClock, refusal, startBackend } from '../testing/backend';

const backend = await startBackend();

const inbox = async person =>
  (await person.all('/notifications')).map(({ type, title }) => `${type}: ${title}`);
const marked = ({ text, mentions }) => mentions.map(({ start, end }) => text.slice(start, end));
const picture = await plainPicture().jpeg().toBuffer();

test('a post reaches colleagues, newest first, and tells those whom it credits', async () => {
  const { asha, ravi } = await backend.team('Asha Rao', 'Ravi Kumar');
  for (let n = 0; n < 21; n++) await ravi.post(`Post ${n}`);
  const post = await asha.post(' We "did" it\r\n🎉\u0000 ', {
    recipientIds: [ravi.user.id, asha.user.id],
  });
  const feed = await ravi.all('/posts');
  expect(feed[0]).toEqual({
    ...{
      id: post.id,
      createdAt: post.createdAt,
      text: 'We "did" it\n🎉',
      photoUrl: null,
      photoRatio: null,
    },
    ...{ likeCount: 0, liked: false, commentCount: 0 },
    author: { id: asha.user.id, name: 'Asha Rao' },
    recipients: [{ id: ravi.user.id, name: 'Ravi Kumar' }],
  });
  expect([feed.length, feed.at(-1).text]).toEqual([22, 'Post 0']);
  expect([await inbox(ravi), await inbox(asha)]).toEqual([
    ['reward: Asha Rao gave you credit in a post.'],
    [],
  ]);
});

test.each([' \n\u200b', 'x'.repeat(2001)])(
  'a blank or overlong text is refused (%#)',
  async text => {
    const { body } = await (await backend.newEmployee()).call('POST', '/posts', { text });
    expect(body.fields).toHaveProperty('text');
  },
);

test('one key makes one post and one comment, however often it is sent', async () => {
  const { asha, ravi } = await backend.team('Asha', 'Ravi');
  const body = { text: 'Once', photoId: (await asha.upload(picture)).body.id };
  const thrice = (person, path, sent) =>
    Promise.all([1, 2, 3].map(() => person.call('POST', path, sent, { 'idempotency-key': 'k' })));
  const posts = await thrice(asha, '/posts', body);
  const comments = await thrice(ravi, `/posts/${posts[0].body.id}/comments`, { text: 'Once' });
  for (const answers of [posts, comments])
    expect(answers).toMatchObject(Array(3).fill({ status: 201, body: { id: answers[0].body.id } }));
  expect([await asha.all('/posts'), await inbox(asha)]).toMatchObject([
    [{ commentCount: 1 }],
    [expect.any(String)],
  ]);
  expect((await thrice(asha, '/posts', { text: 'Other' }))[0]).toMatchObject(
    refusal(422, 'idempotency_key_reused'),
  );
});

test('like, unlike, like, and 20 likes at once from one person, each leave a count of 1', async () => {
  const { asha, ravi } = await backend.team('Asha', 'Ravi');
  const [first, second] = [await asha.post(), await asha.post()];
  for (const method of ['PUT', 'DELETE', 'DELETE', 'PUT'])
    await ravi.do(method, `/posts/${first.id}/like`);
  await Promise.all(Array.from({ length: 20 }, () => ravi.do('PUT', `/posts/${second.id}/like`)));
  expect(await Promise.all([ravi, asha].map(each => each.all('/posts')))).toMatchObject(
    [true, false].map(liked => Array(2).fill({ likeCount: 1, liked })),
  );
});

test('a colleague who is mentioned three times is told once, oneself never, and an author only of the mention', async () => {
  const { asha, ravi, mira } = await backend.team('Asha Rao', 'Ravi', 'Mira');
  const post = await asha.post();
  const comment = await ravi.comment(
    post,
    '@Mira @Mira @Ravi @Asha Rao @Mira',
    mira,
    mira,
    ravi,
    asha,
    mira,
  );
  expect(marked(comment)).toEqual(['@Mira', '@Mira', '@Asha Rao', '@Mira']);
  await mira.comment(post, 'No names');
  await asha.comment(post, 'Thanks');
  const mention = 'mention: Ravi mentioned you in a comment.';
  expect([await inbox(mira), await inbox(ravi), await inbox(asha)]).toEqual([
    [mention],
    [],
    ['comment: Mira commented on your post.', mention],
  ]);
  expect((await mira.all('/notifications'))[0].targetRoute).toBe(
    `posts/${post.id}?comment=${comment.id}`,
  );
  const texts = async order =>
    (await asha.all(`/posts/${post.id}/comments?limit=2&order=${order}`)).map(({ text }) => text);
  expect([await texts('oldest'), (await texts('newest')).reverse()]).toEqual(
    Array(2).fill([comment.text, 'No names', 'Thanks']),
  );
});

test('11 colleagues, someone from another company and a leaver cannot be named', async () => {
  const { domain, asha, ravi } = await backend.team('Asha', 'Ravi');
  await backend.load(
    'people',
    [...'abcdefghijk'].map(name => ({ email: `${name}@${domain}`, name: `P ${name}` })),
  );
  const eleven = (await asha.all('/colleagues?q=p')).map(({ id }) => id);
  await backend.load('people', [{ email: ravi.user.email, name: 'Ravi', status: 'left' }]);
  const post = await asha.post();
  for (const ids of [eleven, [(await backend.newEmployee()).user.id], [ravi.user.id]]) {
    const { body } = await asha.call('POST', `/posts/${post.id}/comments`, {
      text: 'Hi',
      mentionUserIds: ids,
    });
    expect(body.fields).toHaveProperty('mentionUserIds');
    expect(
      (await asha.call('POST', '/posts', { text: 'Hi', recipientIds: ids })).body.fields,
    ).toHaveProperty('recipientIds');
  }
  expect((await asha.post('Hi', { recipientIds: eleven.slice(1) })).recipients).toHaveLength(10);
});

test('colleagues are found by the start of a name in any script, and the right text is marked', async () => {
  const namesake = mailbox => ({ name: 'Asha Rao', mailbox });
  const { ravi, hindi, one, two } = await backend.team(
    'Ravi',
    'Farah',
    { name: 'आशा राव', mailbox: 'hindi' },
    namesake('one'),
    namesake('two'),
  );
  const found = async q =>
    (await ravi.all(`/colleagues?q=${encodeURIComponent(q)}`))
      .map(({ email }) => email.split('@')[0])
      .sort();
  expect([await found('आश'), await found('ra'), await found('asha r'), await found('hin')]).toEqual(
    [['hindi'], ['one', 'two'], ['one', 'two'], ['hindi']],
  );

  const text = '👩‍💻@आशा राव, x@Asha Rao, @Asha Raos, @Asha Rao and @Asha Rao\ufffc';
  const comment = await ravi.comment(await ravi.post(), text, hindi, two, one);
  expect(marked(comment)).toEqual(['@आशा राव', '@Asha Rao', '@Asha Rao']);
  expect([comment.text, comment.mentions.map(({ userId }) => userId)]).toEqual([
    text.slice(0, -1),
    [hindi, two, one].map(({ user }) => user.id),
  ]);
});

test('a comment or a like that meets the deletion of its post is made before it or is a 404, with no notification', async () => {
  const { asha, ravi } = await backend.team('Asha', 'Ravi');
  let made = 0;
  for (let round = 0; round < 12; round++) {
    const post = await asha.post();
    const own = await ravi.comment(post, 'Mine');
    const deleting = new Promise(go => setTimeout(go, round - 2)).then(() =>
      asha.call('DELETE', `/posts/${post.id}`),
    );
    if (round === 0) await deleting;
    const answers = await Promise.all([
      ravi.call('POST', `/posts/${post.id}/comments`, { text: 'Late' }),
      ravi.call('PUT', `/posts/${post.id}/like`),
      ravi.call('DELETE', `/comments/${own.id}`),
    ]);
    expect((await deleting).status).toBe(200);
    for (const { status } of answers)
      expect(round === 0 ? [404] : [200, 201, 404]).toContain(status);
    made += await backend
      .query(`select from notifications where target_route like 'posts/${post.id}%'`)
      .then(rows => rows.length - 1);
    if (answers[0].status === 201) made--;
  }
  expect(made).toBe(0);
});

test('only its author deletes a post or a comment', async () => {
  const { asha, ravi } = await backend.team('Asha', 'Ravi');
  const post = await asha.post();
  const comment = await ravi.comment(post, 'Mine');
  expect([
    await ravi.call('DELETE', `/posts/${post.id}`),
    await asha.call('DELETE', `/comments/${comment.id}`),
  ]).toMatchObject(Array(2).fill(refusal(403, 'forbidden')));
  await ravi.do('DELETE', `/comments/${comment.id}`);
  expect((await asha.get(`/posts/${post.id}`)).commentCount).toBe(0);
});

test('a new name shows at once, and erasure leaves no name, text, like or photo', async () => {
  const { asha, ravi } = await backend.team('Asha Quillfeather', 'Ravi');
  const [{ body: photo }] = [await asha.upload(picture), await asha.upload(picture)];
  await asha.post('My zanzibar trip', { photoId: photo.id, recipientIds: [ravi.user.id] });
  const post = await ravi.post('Ours', { recipientIds: [asha.user.id] });
  await asha.comment(post, 'Some zanzibar words');
  await asha.do('PUT', `/posts/${post.id}/like`);
  await ravi.comment(post, 'Thanks @Asha Quillfeather!', asha);
  await asha.do('POST', '/reports', { type: 'post', id: post.id, reason: 'Not zanzibar' });
  const seen = async person => [
    await person.all('/posts'),
    await person.all(`/posts/${post.id}/comments`),
  ];
  await seen(ravi);

  await backend.load('people', [{ email: asha.user.email, name: 'Asha Inkwell' }]);
  expect(JSON.stringify([await seen(ravi), await inbox(ravi)]).match(/Asha \w+/g)).toEqual(
    Array(6).fill('Asha Inkwell'),
  );

  await asha.do('POST', '/me/deletion-request');
  advanceClock(15 * DAY_MS);
  const later = await backend.signIn(ravi.user.email);
  await seen(later);
  await keepHouse(backend.database);
  expect(await seen(later)).toMatchObject([
    [{ recipients: [], likeCount: 0, commentCount: 1 }],
    [{ text: 'Thanks @…!', mentions: [] }],
  ]);
  expect(await backend.dump()).not.toMatch(
    new RegExp(`quillfeather|inkwell|zanzibar|${photo.id}`, 'i'),
  );
  expect(await backend.query(`select from photos where owner_id = '${asha.user.id}'`)).toEqual([]);
});

test('a page costs the same number of queries whatever it holds', async () => {
  const { asha, ravi } = await backend.team('Asha', 'Ravi');
  const { $client } = backend.database.db;
  async function queriesFor(path) {
    const spy = vi.spyOn($client, 'query');
    await ravi.get(path);
    const count = spy.mock.calls.filter(([query]) => !/pgboss/.test(query.text ?? query)).length;
    spy.mockRestore();
    return count;
  }
  const first = await asha.post();
  await asha.comment(first, 'Alone');
  await ravi.get('/me');
  const countOnce = async () => [
    // A new name outdates what the server keeps of each post.
    await backend
      .load('people', [{ email: asha.user.email, name: unique('Asha ') }])
      .then(() => queriesFor('/posts')),
    await queriesFor('/posts'),
    await queriesFor(`/posts/${first.id}/comments`),
  ];
  // A scheduled job shares the connection, and can add a query of its own to one count.
  async function pages() {
    const [once, again] = [await countOnce(), await countOnce()];
    return once.map((count, at) => Math.min(count, again[at]));
  }
  const few = await pages();
  for (let n = 0; n < 20; n++) {
    const post = await asha.post('Rich', {
      photoId: (await asha.upload(picture)).body.id,
      recipientIds: [ravi.user.id],
    });
    await Promise.all([
      ravi.do('PUT', `/posts/${post.id}/like`),
      asha.comment(first, '@Ravi', ravi),
    ]);
  }
  expect([few, await pages()]).toEqual(Array(2).fill([3, 2, 3]));
});

test('the 61st post in an hour is refused', async () => {
  const asha = await backend.newEmployee();
  for (let n = 0; n < 60; n++) await asha.post();
  const { status, headers } = await asha.call('POST', '/posts', { text: 'More' });
  expect([status, Number(headers.get('retry-after')) > 3000]).toEqual([429, true]);
});
