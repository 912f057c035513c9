import { expect, test } from 'vitest';
import { plainPicture } from '../../testing/pictures';
import { refusal, startBackend } from '../testing/backend';

const backend = await startBackend();

test("a block hides two people's posts and comments from each other, and stops their mentions", async () => {
  const { asha, ravi, mira } = await backend.team('Asha', 'Ravi', 'Mira');
  const [hers, his, third] = [await asha.post(), await ravi.post(), await mira.post()];
  await asha.comment(third, 'By Asha');
  const comment = await ravi.comment(third, 'By Ravi, @Asha', asha);
  for (let times = 0; times < 2; times++) await asha.do('PUT', `/blocks/${ravi.user.id}`);

  for (const [person, own, hidden, other] of [
    [asha, hers, his, ravi],
    [ravi, his, hers, asha],
  ]) {
    expect(await person.all('/posts')).toMatchObject([
      { id: third.id, commentCount: 1 },
      { id: own.id },
    ]);
    expect(await person.all(`/posts/${third.id}/comments`)).toMatchObject([
      { author: { id: person.user.id } },
    ]);
    expect((await person.all('/colleagues')).map(({ name }) => name)).toEqual(['Mira']);
    for (const [method, path, body] of [
      ['GET', ''],
      ['GET', '/comments'],
      ['PUT', '/like'],
      ['POST', '/comments', { text: 'Hi' }],
    ])
      expect(await person.call(method, `/posts/${hidden.id}${path}`, body)).toMatchObject(
        refusal(404, 'not_found'),
      );
    expect((await person.comment(third, `@${other.user.name}`, other)).mentions).toEqual([]);
    await person
      .post('Thanks', { recipientIds: [other.user.id] })
      .then(({ id }) => person.do('DELETE', `/posts/${id}`));
    await person.do(
      'DELETE',
      `/comments/${(await person.all(`/posts/${third.id}/comments`))[1].id}`,
    );
  }
  await mira.comment(his, '@Asha cannot open this', asha);
  expect([await asha.all('/notifications'), await ravi.all('/blocks')]).toEqual([[], []]);
  expect((await mira.all('/posts'))[0].commentCount).toBe(2);

  await ravi.do('DELETE', `/blocks/${asha.user.id}`);
  expect(await asha.all('/blocks')).toEqual([{ id: ravi.user.id, name: 'Ravi' }]);
  await asha.do('DELETE', `/blocks/${ravi.user.id}`);
  expect((await asha.get(`/comments/${comment.id}`)).text).toBe('By Ravi, @Asha');
});

test('reports wait for their own admin, who keeps or removes what they are about', async () => {
  const { domain, asha, ravi, mira } = await backend.team('Asha', 'Ravi', 'Mira');
  const [admin, stranger] = [
    await backend.admin(domain),
    await backend.admin(await backend.company()),
  ];
  const { body: photo } = await ravi.upload(await plainPicture().jpeg().toBuffer());
  const post = await ravi.post('Buy my crypto', { photoId: photo.id });
  const comment = await ravi.comment(post, 'You too, @Mira', mira);
  for (const person of [asha, asha, mira])
    await person.do('POST', '/reports', { type: 'comment', id: comment.id, reason: 'harassment' });
  await asha.do('POST', '/reports', { type: 'post', id: post.id, reason: 'spam' });

  const queue = await admin.all('/admin/reports');
  expect(queue).toMatchObject([
    ...Array(2).fill({
      type: 'comment',
      targetId: comment.id,
      author: ravi.user.email,
      text: 'You too, @Mira',
    }),
    { type: 'post', reason: 'spam', photoUrls: [post.photoUrl] },
  ]);
  expect(JSON.stringify(queue)).not.toMatch(new RegExp(`${asha.user.id}|${asha.user.email}`));
  for (const list of ['reports', 'posts', 'comments'])
    expect(await stranger.all(`/admin/${list}`)).toEqual([]);
  for (const path of [`reports/${queue[0].id}`, `posts/${post.id}`, `comments/${comment.id}`])
    expect(await stranger.call('DELETE', `/admin/${path}`)).toMatchObject(
      refusal(404, 'not_found'),
    );

  await admin.do('DELETE', `/admin/reports/${queue[0].id}`);
  expect([
    await admin.all('/admin/reports'),
    await admin.all('/admin/comments?q=too'),
  ]).toMatchObject([[{ type: 'post' }], [{ id: comment.id }]]);
  expect([
    await admin.all('/admin/posts?q=crypto'),
    await admin.all('/admin/posts?q=other'),
  ]).toMatchObject([[{ id: post.id }], []]);
  await admin.do('DELETE', `/admin/comments/${comment.id}`);
  await admin.do('DELETE', `/admin/posts/${post.id}`);
  expect([
    await admin.all('/admin/reports'),
    await asha.all('/posts'),
    (await backend.call('GET', post.photoUrl)).status,
  ]).toEqual([[], [], 404]);
  const { body: log } = await backend.asOperator('GET', '/admin/audit?action=post.remove');
  expect(log.items).toMatchObject([{ actor: admin.user.email, subject: ravi.user.email }]);
});
