import { act, screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  button,
  device,
  gone,
  launch,
  launchAs,
  openSettings,
  pause,
  relaunch,
  returnToApp,
  see,
  setOnline,
  signIn,
  tap,
} from '../../../testing/app/phone';
import { unique } from '../../../testing/client';

const OFFER = 'Get told when this cashback is tracked.';

beforeEach(() => void (device.pushToken = unique('token')));

async function registered(count = 1) {
  await waitFor(() => expect(device.count('POST /devices')).toBe(count));
  await pause(300);
}

/** What FCM would hand this phone for these points. */
async function pushFor(person, points) {
  await person.earn(points);
  return waitFor(() => {
    const message = backend.fcm.to(device.pushToken).at(-1);
    expect(message.notification.body).toContain(`${points} points`);
    return message;
  });
}

async function atBrand() {
  const asha = await backend.newEmployee();
  device.launchUrl = `perks://brands/${(await asha.merchant(await backend.merchant())).id}`;
  launchAs(asha);
  await button('Activate Deal');
  expect(screen.queryByText(OFFER)).toBeNull();
  await tap('Activate Deal');
  await see(OFFER);
  expect(device.asked).toEqual([]);
  return asha;
}

test('push is offered after Activate Deal, and one that arrives in front opens its screen from a banner', async () => {
  const asha = await atBrand();
  await tap('Turn on alerts');
  await gone(OFFER);
  await registered();

  const message = await pushFor(asha, 120);
  act(() => device.emit('push', message));
  await tap(message.notification.body);
  await see('Available points');
  await waitFor(async () => expect((await asha.get('/notifications')).unread).toBe(0));

  const second = await pushFor(asha, 130);
  act(() => device.emit('push', second));
  await see('250');
  expect(screen.queryByText(second.notification.body)).toBeNull();
});

test('"Not now" is remembered, and the inbox still offers it', async () => {
  await atBrand();
  await tap('Not now');
  relaunch();
  await tap('Activate Deal');
  await waitFor(() => expect(device.opened).toHaveLength(2));
  expect(screen.queryByText(OFFER)).toBeNull();
  await tap('Back');
  await tap('Notifications');
  await button('Turn on alerts');
});

test("with push refused the inbox works, and leads to the phone's settings", async () => {
  device.answers.notifications = 'blocked';
  const asha = await atBrand();
  await tap('Turn on alerts');
  await gone(OFFER);
  await asha.earn(100);
  await tap('Back');
  await tap('Notifications, 1 unread');
  await see(/^Cashback confirmed/);
  await tap('Open phone settings');
  await waitFor(() => expect(device.opened).toContain('settings'));
  expect(device.count('POST /devices')).toBe(0);

  device.permissions.notifications = 'granted';
  returnToApp();
  await gone('This phone shows no alerts.');
  await registered();
});

test("a build without Firebase's files starts, and offers no push", async () => {
  device.hasFirebase = false;
  device.launchUrl = 'perks://notifications';
  launchAs(await backend.newEmployee());
  await see('Nothing yet');
  expect(screen.queryByText('Turn on alerts')).toBeNull();
  expect(screen.queryByTestId('toast')).toBeNull();
});

describe('with push allowed', () => {
  beforeEach(() => void (device.permissions.notifications = 'granted'));

  test('a tap opens its route from the background, from a killed app, and across a sign-in', async () => {
    const asha = await backend.newEmployee();
    launchAs(asha);
    await registered();
    const message = await pushFor(asha, 120);
    await openSettings();
    act(() => device.emit('pushTap', message));
    await see('Available points');

    device.launchPush = message;
    relaunch();
    await see('Available points');

    await openSettings();
    await tap('Sign out');
    await see('Send code');
    await backend.moveClock(61_000);
    relaunch();
    await signIn(asha.user.email);
    await see('Available points');
  });

  test('a token that could not be had, or has changed, is registered when it can be', async () => {
    const asha = await backend.newEmployee();
    device.pushToken = undefined;
    launchAs(asha);
    await see('Your perks');
    device.pushToken = unique('token');
    returnToApp();
    await registered();
    returnToApp();

    device.pushToken = unique('token');
    act(() => device.emit('pushToken', device.pushToken));
    await registered(2);
    await pushFor(asha, 120);
  });

  test("A signs out offline and B signs in with the same token: nothing of A's is pushed", async () => {
    const [a, email] = [await backend.newEmployee(), await backend.newEmail()];
    const { pushToken } = device;
    launchAs(a);
    await registered();
    await openSettings();
    setOnline(false);
    await tap('Sign out');
    await see('Send code');
    screen.unmount();

    device.isOnline = true;
    device.intercept = request =>
      request === 'POST /auth/revoke' ? Promise.reject(new TypeError('Lost')) : undefined;
    launch();
    await signIn(email);
    await registered(2);
    await a.earn(111);
    await pushFor(backend.actingAs(JSON.parse(device.keychain.get('perks.v1.tokens'))), 222);
    expect(backend.fcm.to(pushToken)).toHaveLength(1);
  });
});
