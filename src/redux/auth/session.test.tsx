import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  device,
  failWith,
  gone,
  holdReplies,
  launch,
  launchAs,
  openSettings,
  openTab,
  pause,
  relaunch,
  returnToApp,
  saved,
  see,
  setOnline,
  signIn,
  tap,
} from '../../../testing/app/phone';

const REFRESH = 'POST /auth/refresh';
const stored = () => [...device.keychain.keys(), ...device.asyncStorage.keys()];
const withLapsedToken = employee => ({ ...employee, accessToken: 'lapsed' });

async function cardOwner() {
  const asha = await backend.newEmployee();
  await asha.earn(7000);
  const [{ brand }] = await backend.cards(1);
  await asha.redeem((await asha.product(brand)).id, 500);
  return asha;
}

test('ten requests that get a 401 together cause one refresh, and the user stays signed in', async () => {
  const asha = await cardOwner();
  const replies = holdReplies(/^GET/);
  launchAs(withLapsedToken(asha));
  await waitFor(() => expect(replies.held).toBe(10));
  replies.release();
  await screen.findByLabelText('Your balance: 2,000 points');
  await waitFor(() => expect(replies.held).toBe(20));
  expect(device.count(REFRESH)).toBe(1);
  expect(device.keychain.get('perks.v1.tokens')).not.toContain(asha.refreshToken);

  relaunch();
  await see('No offers yet');
  expect(device.count(REFRESH)).toBe(1);
});

test.each([
  ['a 5xx', () => failWith(503, 'database_unavailable')],
  [
    'a lost reply',
    send => send().then(() => Promise.reject(new TypeError('Network request failed'))),
  ],
  ["a proxy's 401", () => Response.json({ error: 'Proxy login needed' }, { status: 401 })],
])('%s to the refresh does not sign the user out', async (_, fault) => {
  device.intercept = (request, send) => (request === REFRESH ? fault(send) : send());
  launchAs(withLapsedToken(await backend.newEmployee()));
  await see('This did not load');
  await pause(300); // Home's other requests fail too.
  device.intercept = undefined;
  await tap('Try again');
  await screen.findByLabelText('Your balance: 0 points');
  expect(stored()).toContain('perks.v1.tokens');
});

test('a refused refresh signs the user out and clears the device', async () => {
  const asha = await cardOwner();
  launchAs(asha);
  await waitFor(() => expect(stored().join()).toContain('perks.v2.card.'));
  await asha.call('POST', '/auth/sign-out');
  returnToApp();
  await see('Your session has ended. Sign in again.');
  await waitFor(() => expect(stored()).toEqual([]));
});

test.each([
  ['data', /^GET/, employee => employee],
  ['token', /refresh/, withLapsedToken],
])(
  'sign-out clears everything, and a late %s reply cannot bring it back',
  async (_, late, holding) => {
    const asha = await cardOwner();
    const replies = holdReplies(late);
    launchAs(holding(asha));
    await openSettings();
    await waitFor(() => expect(replies.held).toBeGreaterThan(0));
    await tap('Sign out');
    await screen.findByLabelText('Work email');
    replies.release();
    await waitFor(async () => expect((await asha.call('GET', '/me')).status).toBe(401));
    await pause(600);
    expect(stored()).toEqual([]);

    await signIn(await backend.newEmail());
    await screen.findByLabelText('Your balance: 0 points');
    await openTab('Rewards');
    await tap('My gift cards');
    await see('No gift cards yet');
  },
);

test('a launch with no session clears what was left behind', async () => {
  device.keychain.set('perks.v1.cards', '[{"code":"LEFT"}]');
  for (const key of ['perks.v1.queries', 'perks.v2.card.1', 'perks.cache.1'])
    device.asyncStorage.set(key, '{}');
  launch();
  await screen.findByLabelText('Work email');
  await waitFor(() => expect(stored()).toEqual([]));
});

test('a keychain that will not open is not taken for an empty one', async () => {
  device.isKeychainLocked = true;
  launchAs(await backend.newEmployee());
  await screen.findByLabelText('Work email');
  device.isKeychainLocked = false;
  relaunch();
  expect(await see('Your perks')).toHaveLength(1);
});

test.each([
  ['offline', () => setOnline(false), () => setOnline(true)],
  [
    'offline, across a restart',
    () => setOnline(false),
    () => ((device.isOnline = true), relaunch()),
  ],
  [
    'during a 502',
    () => (device.intercept = () => new Response('<h1>Bad gateway</h1>', { status: 502 })),
    () => (device.intercept = undefined),
  ],
])("signing out %s still ends the server's session", async (_, cut, mend) => {
  const asha = await cardOwner();
  launchAs(asha);
  await openSettings();
  cut();
  await tap('Sign out');
  await waitFor(() => expect(stored()).toEqual(['perks.v2.toRevoke']));
  expect(device.keychain.get('perks.v2.toRevoke')).toBe(JSON.stringify([asha.revokeToken]));
  await pause(100);
  expect((await asha.call('GET', '/giftcard-orders')).status).toBe(200);

  mend();
  await waitFor(() => expect(stored()).toEqual([]));
  expect((await asha.call('GET', '/giftcard-orders')).status).toBe(401);
});

test('a reinstall, which keeps only the keychain, starts signed out and ends the old session', async () => {
  const asha = await cardOwner();
  launchAs(asha);
  await saved('perks.v2.card.');
  screen.unmount();
  await pause(50);
  device.asyncStorage.clear();
  launch();
  await screen.findByLabelText('Work email');
  await waitFor(async () => expect((await asha.call('GET', '/me')).status).toBe(401));
  await waitFor(() => expect(stored()).toEqual([]));
});

test('a connection that came back while the app was away is noticed on return', async () => {
  launchAs(await backend.newEmployee());
  await see('Your perks');
  setOnline(false);
  await see("You're offline.");
  device.isOnline = true;
  returnToApp();
  await gone("You're offline.");
});
