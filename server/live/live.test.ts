import { once } from 'node:events';
import http from 'node:http';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../contract/calendar';
import { listen } from '../../testing/live';
import { advanceClock, startBackend } from '../testing/backend';

const backend = await startBackend();
const server = { url: backend.context.publicUrl() };

async function chatting() {
  const team = await backend.team('Asha', 'Ravi', 'Mira');
  const ad = await team.asha.advertise();
  return { ...team, ad, thread: await team.ravi.approach(ad) };
}

test("a thread's two people hear of it in order, on each device, and a third colleague hears nothing", async () => {
  const { asha, ravi, mira, ad, thread } = await chatting();
  const [phone, tab, own, third] = await Promise.all(
    [asha, asha, ravi, mira].map(person => listen(server, person)),
  );
  await Promise.all(
    Array.from({ length: 20 }, (_, n) => ravi.say(thread, `${n} ${'अ'.repeat(1990)}`)),
  );
  await asha.do('PATCH', `/ads/${ad.id}`, { price: 2000 });
  const sent = (await ravi.messages(thread)).map(({ body }) => body).reverse();
  for (const { events, bodies } of [phone, tab, own]) {
    await expect.poll(() => events.at(-1)).toEqual({ type: 'thread', threadId: thread.id });
    expect(bodies()).toEqual(sent);
  }
  const hers = await mira.approach(ad);
  await expect
    .poll(() => third.events)
    .toEqual([{ type: 'ready' }, { type: 'thread', threadId: hers.id }]);
});

test("a wrong token, a console's, a leaver's and an outsize frame get nothing", async () => {
  const { ravi, domain } = await chatting();
  await backend.load('people', [{ email: ravi.user.email, name: 'Ravi', status: 'left' }]);
  for (const [who, code] of [
    [{ accessToken: 'junk' }, 4401],
    [await backend.admin(domain), 4401],
    [ravi, 4401],
    [{ accessToken: 'x'.repeat(5000) }, 1009],
  ]) {
    const { closed, events } = await listen(server, who);
    expect([await closed, events]).toEqual([code, []]);
  }
});

test("a sign-out closes that session's socket at once, and no other", async () => {
  const { asha, ravi, thread } = await chatting();
  advanceClock(2 * MINUTE_MS);
  const [ended, kept] = [
    await listen(server, asha),
    await listen(server, await backend.signIn(asha.user.email)),
  ];
  await asha.do('POST', '/auth/sign-out');
  expect(await ended.closed).toBe(4401);
  await ravi.say(thread, 'Hello');
  await expect.poll(kept.bodies).toEqual(['Hello']);
  expect(ended.events).toEqual([{ type: 'ready' }]);
});

test('a socket closes as its token runs out, with nothing more on it', async () => {
  const { asha } = await chatting();
  const { exp } = JSON.parse(
    atob(asha.accessToken.split('.')[1].replaceAll('-', '+').replaceAll('_', '/')),
  );
  advanceClock(exp * 1000 - Date.now() - 300);
  const { closed, events } = await listen(server, asha);
  expect([await closed, events]).toEqual([4401, [{ type: 'ready' }]]);
});

test('someone who leaves with a socket open hears no more', async () => {
  const { asha, ravi, ad } = await chatting();
  const { closed, events } = await listen(server, ravi);
  await backend.load('people', [{ email: ravi.user.email, name: 'Ravi', status: 'left' }]);
  await asha.do('PATCH', `/ads/${ad.id}`, { price: 2000 });
  expect([await closed, events]).toEqual([4401, [{ type: 'ready' }]]);
});

test("a person's 21st socket closes their oldest", async () => {
  const asha = await backend.newEmployee();
  const oldest = await listen(server, asha);
  const rest = await Promise.all(Array.from({ length: 20 }, () => listen(server, asha)));
  expect(await oldest.closed).toBe(1008);
  expect(rest.map(({ socket }) => socket.readyState)).toEqual(Array(20).fill(1));
});

test('a client that offers HTTP/2 with its request still has its body read', async () => {
  const { accessToken } = await backend.newEmployee();
  const headers = {
    authorization: `Bearer ${accessToken}`,
    'content-type': 'application/json',
    connection: 'Upgrade, HTTP2-Settings',
    upgrade: 'h2c',
  };
  const request = http
    .request(`${server.url}/me`, { method: 'PATCH', headers })
    .end('{"locale":"fr"}');
  const [response] = await once(request, 'response');
  expect(JSON.parse(Buffer.concat(await response.toArray()))).toMatchObject({ locale: 'fr' });
});
