import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  button,
  device,
  failWith,
  gone,
  launchAs,
  list,
  openSettings,
  relaunch,
  saved,
  scrollTo,
  see,
  setOnline,
  tap,
} from '../../../testing/app/phone';
import { offerRow } from '../../../testing/client';

const isOn = name => screen.getByRole('switch', { name }).props.accessibilityState.checked;

test('the bell counts, a tap opens Rewards and reads that one, and the rest are marked together', async () => {
  const asha = await backend.newEmployee();
  for (const points of [100, 200, 300]) await asha.earn(points);
  launchAs(asha);
  await tap('Notifications, 3 unread');
  await tap(/^Cashback confirmed: 200 points.*Unread, Just now$/);
  await see('Available points');
  await waitFor(async () => expect((await asha.get('/notifications')).unread).toBe(2));

  relaunch();
  await tap('Notifications, 2 unread');
  await button('Mark all as read');
  await waitFor(() => expect(screen.getAllByText(/^Unread/)).toHaveLength(2));
  await asha.earn(400);
  await tap('Mark all as read');
  await button(/^Cashback confirmed: 400 points.*Unread/);
  expect(screen.getAllByText(/^Unread/)).toHaveLength(1);
  await tap('Mark all as read');
  await gone('Mark all as read');
  await tap('Back');
  await button('Notifications');
});

test('the inbox pages, and opens offline after a restart', async () => {
  const asha = await backend.newEmployee();
  for (let points = 1; points <= 22; points++) await asha.earn(points);
  device.launchUrl = 'perks://notifications';
  launchAs(asha);
  await scrollTo();
  expect(list().props.data).toHaveLength(22);
  await saved('confirmed: 1 point from');

  device.isOnline = false;
  relaunch();
  await tap(/^Cashback confirmed: 22 points/);
  await see('Rewards');
  expect(device.count('POST /notifications/read')).toBe(0);
});

test('a deal that was withdrawn says so, and so does a route that this version lacks', async () => {
  const asha = await backend.newEmployee();
  const offer = offerRow({ merchant: await backend.merchant(), companies: asha.user.company.name });
  await backend.load('offers', [offer]);
  await waitFor(async () => expect((await asha.get('/notifications')).unread).toBe(1));
  await backend.load('offers', [{ ...offer, status: 'withdrawn' }]);
  device.launchUrl = 'perks://notifications';
  device.intercept = async (request, send) => {
    if (request !== 'GET /notifications') return send();
    const page = await (await send()).json();
    page.items.push({ ...page.items[0], id: '0', type: 'quiz', title: 'New', targetRoute: 'quiz' });
    return Response.json(page);
  };
  launchAs(asha);
  await tap(/^New, /);
  await see('This is no longer available.');
  await tap(/^New at/);
  await see('Not available');
});

test('titles follow a change of language', async () => {
  const asha = await backend.newEmployee();
  await asha.earn(100);
  launchAs(asha);
  await tap(/^Notifications/);
  await see(/^Cashback confirmed/);
  await tap('Back');
  await openSettings();
  await tap('Français (Canada)', 'radio');
  await tap('Retour');
  await tap(/^Notifications/);
  await see(/^Remise en argent confirmée/);
});

test('a switch is saved, and moves back when it is not', async () => {
  const asha = await backend.newEmployee();
  device.launchUrl = 'perks://settings';
  launchAs(asha);
  await tap('New deals', 'switch');
  await tap('Email alerts', 'switch');
  expect([isOn('New deals'), isOn('Email alerts'), isOn('Mentions')]).toEqual([false, false, true]);
  await waitFor(async () =>
    expect(await asha.get('/me')).toMatchObject({
      emailAlerts: false,
      notifications: { deal: false },
    }),
  );

  device.intercept = request => (request === 'PATCH /me' ? failWith(500, 'internal') : undefined);
  await tap('Mentions', 'switch');
  await see('Something went wrong on our side.');
  setOnline(false);
  await tap('Company news', 'switch');
  await waitFor(() => expect([isOn('Mentions'), isOn('Company news')]).toEqual([true, true]));
  relaunch();
  await screen.findByRole('switch', { name: 'New deals', checked: false });
});

test('Help gives the address that the server was set up with, and no policy that it lacks', async () => {
  device.launchUrl = 'perks://help';
  launchAs(await backend.newEmployee());
  await tap('Write to us, help@perks.example');
  await waitFor(() => expect(device.opened).toEqual(['mailto:help@perks.example']));
  expect(screen.queryByText('Privacy policy')).toBeNull();
});
