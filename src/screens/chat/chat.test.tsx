import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../../contract/calendar';
import {
  backend,
  device,
  gone,
  holdReplies,
  launchAs,
  list,
  loseReplies,
  openSettings,
  pause,
  relaunch,
  returnToApp,
  see,
  setOnline,
  tap,
  type,
} from '../../../testing/app/phone';

/** Asha, the seller, has the thread open. */
async function chatting(link) {
  const team = await backend.team('Asha', 'Ravi');
  const ad = await team.asha.advertise();
  const thread = await team.ravi.approach(ad);
  device.launchUrl = `perks://${link ?? `threads/${thread.id}`}`;
  launchAs(team.asha);
  await see('Ravi is interested.');
  return { ...team, ad, thread };
}
const shown = () =>
  list()
    .props.data.map(({ body }) => body)
    .reverse();
const shows = bodies => waitFor(() => expect(shown()).toEqual(bodies));
const openSockets = () => device.sockets.filter(socket => socket.readyState === 1);
const isLive = () => waitFor(() => expect(openSockets()).toHaveLength(1));
async function send(text) {
  await type('Message', text);
  await tap('Send the message');
}

test('messages arrive live, are marked read, and never reach plain storage', async () => {
  const { asha, ravi, thread } = await chatting('threads');
  await isLive();
  await ravi.say(thread, 'Secret one');
  await ravi.say(thread, 'Secret two');
  await tap(/Secret two.*Unread: 2/);
  await shows(['Secret one', 'Secret two']);
  await waitFor(async () => expect(await asha.get('/notifications/unread')).toEqual({ unread: 0 }));

  // With every read held back, only the socket can bring it.
  const reads = holdReplies(/^GET|POST .*messages/);
  await ravi.say(thread, 'Secret three');
  await see('Secret three');
  reads.release();
  await send('Secret four');
  await see(/^Sent · /);
  await pause(600);
  expect(device.plainText()).not.toMatch(/Secret|threads\/:id/);
  await tap('Back');
  await screen.findByRole('button', { name: /Secret four(?!.*Unread)/ });
});

test('a message shows as sending, then failed, survives a restart, and is sent once', async () => {
  device.blocksSockets = true;
  const { ravi, thread } = await chatting();
  let fail;
  device.intercept = (request, go) =>
    /POST .*messages/.test(request) ? new Promise((_, failed) => (fail = failed)) : go();
  await send('Is 5 fine?');
  await see('Sending…');
  await waitFor(() => fail(new TypeError('Lost')));
  await see('Not sent');
  expect(device.plainText()).not.toContain('Is 5 fine');

  loseReplies(/POST .*messages/);
  relaunch();
  await tap('Send again');
  await see(/^Sent · /);
  await shows(['Is 5 fine?']);
  device.intercept = undefined;
  await send('ok');
  await send('ok');
  await waitFor(async () =>
    expect((await ravi.messages(thread)).map(({ body }) => body)).toEqual([
      'ok',
      'ok',
      'Is 5 fine?',
    ]),
  );
  await shows(['Is 5 fine?', 'ok', 'ok']);
});

test('after a lost connection it catches up, past a page, with nothing missing or doubled', async () => {
  const { ravi, thread } = await chatting();
  await isLive();
  await ravi.say(thread, '0');
  await shows(['0']);
  setOnline(false);
  await send('Offline');
  await see('Not sent');
  await tap('Discard the message');
  const bodies = Array.from({ length: 26 }, (_, n) => String(n));
  for (const body of bodies.slice(1, 25)) await ravi.say(thread, body);
  setOnline(true);
  await isLive();
  act(() => openSockets()[0].terminate());
  await ravi.say(thread, '25');
  await shows(bodies.slice(6));
  await tap('Show more');
  await shows(bodies);
  await isLive();
});

test('where a proxy blocks the socket, messages and answers still arrive', async () => {
  device.blocksSockets = true;
  const { ravi, ad, thread } = await chatting();
  await ravi.approach(ad, 2000);
  await tap('Decline');
  await see('Declined');
  await ravi.approach(ad, 2500);
  await tap('Accept');
  await see('Accepted');
  await see('Reserved · Desk');
  expect((await ravi.get(`/threads/${thread.id}`)).lastMessage.offerStatus).toBe('accepted');
  expect(openSockets()).toEqual([]);
});

test('what arrives while the app is in the background stays unread', async () => {
  const { asha, ravi, thread } = await chatting();
  await waitFor(async () => expect(await asha.get('/threads/unread')).toEqual({ unread: 0 }));
  await isLive();
  AppState.currentState = 'background';
  await ravi.say(thread, 'Hello');
  await see('Hello');
  await pause(400);
  expect(await asha.get('/notifications/unread')).toEqual({ unread: 1 });
  AppState.currentState = 'active';
  returnToApp();
  await waitFor(async () => expect(await asha.get('/notifications/unread')).toEqual({ unread: 0 }));
});

test('the thread says when its ad is deleted and its other person has left, and a message can be reported', async () => {
  const { asha, ravi, ad, thread, domain } = await chatting();
  await ravi.say(thread, 'Rude');
  await tap('Report or block: Ravi’s message');
  await tap('Report');
  await tap('Bullying or harassment');
  await see('Reported. Thank you.');
  expect(await (await backend.admin(domain)).all('/admin/reports')).toMatchObject([
    { text: 'Rude' },
  ]);
  await asha.do('DELETE', `/ads/${ad.id}`);
  await see('This ad was deleted.');
  await backend.load('people', [{ email: ravi.user.email, name: 'Ravi', status: 'left' }]);
  returnToApp();
  await see('Ravi has left the company.');
  expect([shown(), screen.queryByLabelText('Message')]).toEqual([['Rude'], null]);
});

test('the socket closes with the screen, and a sign-out takes unsent messages with it', async () => {
  await chatting();
  await isLive();
  device.intercept = (request, go) =>
    /POST .*messages/.test(request) ? Promise.reject(new TypeError('Lost')) : go();
  await send('Unsent');
  await see('Not sent');
  await tap('Back');
  await waitFor(() => expect(openSockets()).toEqual([]));
  expect(device.keychain.get('perks.v2.outbox')).toContain('Unsent');
  await openSettings();
  await tap('Sign out');
  await gone('Settings');
  await waitFor(() => expect(device.keychain.has('perks.v2.outbox')).toBe(false));
});

test('a token that has run out is renewed, and the socket opens again', async () => {
  const { ravi, thread } = await chatting();
  await isLive();
  const [first] = openSockets();
  await backend.moveClock(16 * MINUTE_MS);
  await (await backend.signIn(ravi.user.email)).say(thread, 'Later');
  await see('Later');
  await isLive();
  expect([first.readyState, device.count('POST /auth/refresh')]).toEqual([3, 1]);
});
