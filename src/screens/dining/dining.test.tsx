import { screen, waitFor } from '@testing-library/react-native';
import {
  addDays,
  daysFromToday,
  HOUR_MS,
  istDay,
  istTime,
  MINUTE_MS,
} from '../../../contract/calendar';
import {
  backend,
  button,
  device,
  gone,
  holdReplies,
  launchAs,
  list,
  loseReplies,
  moveClock,
  pause,
  relaunch,
  returnToApp,
  saved,
  see,
  setOnline,
  tap,
  type,
} from '../../../testing/app/phone';
import { offerRow } from '../../../testing/client';

const HERE = { lat: 12.970449, lng: 77.589551 };
const places = {};

beforeAll(async () => {
  places.zest = await backend.restaurant({
    ...{ name: 'Zest', cuisine: 'Thai', lat: 12.975, discount_pct: 20, phone: '+91 80 4112-3456' },
    menu_image_urls: 'https://cdn.example/1.jpg https://cdn.example/2.jpg',
  });
  places.amma = await backend.restaurant({
    name: 'Amma',
    cuisine: 'Goan',
    lat: 13.09,
    hours: 'Sa 18:00-02:00',
  });
  const merchant = await backend.merchant({ name: 'Kaapi' });
  await backend.load('offers', [
    offerRow({ merchant, discount_text: 'Free refill', lat: 12.981, lng: 77.59 }),
  ]);
});

const listed = names =>
  waitFor(() => expect(list().props.data?.map(({ name }) => name)).toEqual(names));
async function at(link) {
  const asha = await backend.newEmployee();
  device.launchUrl = link && `perks://${link}`;
  launchAs(asha);
  return asha;
}
const choices = name =>
  screen
    .getByLabelText(name)
    .findAll(node => node.props.role === 'radio' && typeof node.type !== 'string')
    .map(node => node.props.label)
    .filter((label, n, all) => label && all.indexOf(label) === n);

test('location granted: it is asked on a tap, leaves the phone rounded, and brings distances', async () => {
  device.fix = HERE;
  const addresses = [];
  device.intercept = (_request, _send, { url }) => void addresses.push(url);
  await at();
  await tap('Dining');
  await listed(['Amma', 'Zest']);
  expect(device.asked).toEqual([]);

  const hold = holdReplies(/restaurants/);
  await tap('Use my location');
  await waitFor(() => expect(hold.held).toBe(1));
  await listed(['Amma', 'Zest']);
  device.intercept = (_request, _send, { url }) => void addresses.push(url);
  hold.release();
  await listed(['Zest', 'Amma']);
  await see(/^600\sm ·/);
  await see(/^13\skm ·/);
  await tap('Back');
  await button(/Free refill, Kaapi, 1.2\skm/);
  expect(new Set(addresses.flatMap(url => /lat=.*lng=[\d.]+/.exec(url) ?? []))).toEqual(
    new Set(['lat=12.97&lng=77.59']),
  );

  device.permissions.location = 'blocked';
  returnToApp();
  await gone('Nearby deals');
  await gone('Near me');
});

test('location denied: restaurants are by name, nearby deals are hidden, and settings are offered', async () => {
  device.answers.location = 'blocked';
  await at();
  await tap('Near me');
  await see('Location is off for this app');
  await tap('Back');
  await gone('Near me');
  await tap('Dining');
  await listed(['Amma', 'Zest']);
  await tap('Open phone settings');
  await waitFor(() => expect(device.opened).toEqual(['settings']));
  expect(device.count('GET /offers/nearby')).toBe(0);
});

test('location granted with no fix: the list shows by name at once, and a timeout offers another try', async () => {
  device.permissions.location = 'granted';
  await at('restaurants');
  await listed(['Amma', 'Zest']);
  await see('Finding where you are…');

  device.fix = 'timeout';
  relaunch();
  await see('Your position was not found');
  await listed(['Amma', 'Zest']);
  device.fix = HERE;
  await tap('Try again');
  await listed(['Zest', 'Amma']);
});

test('filters, the menu, a call, directions and a review', async () => {
  await at('restaurants');
  await tap('Filters');
  await tap('Goan', 'checkbox');
  await tap('15% or more', 'radio');
  await tap('Apply');
  await see('No restaurant matches');
  await tap('Filters · 2');
  await tap('Thai', 'checkbox');
  await tap('Apply');
  await tap(/^Zest/);
  await tap('Menu, page 1 of 2');
  await tap('Enlarge');
  await tap('Next');
  await screen.findByRole('heading', { name: 'Menu, page 2 of 2' });
  await tap('Dismiss');
  await tap(/^Call/);
  await tap(/^Directions/);
  await waitFor(() =>
    expect(device.opened).toEqual([
      'tel:+918041123456',
      expect.stringContaining('destination=12.975%2C77.59'),
    ]),
  );

  await tap('Write a review');
  await type('How was it? (optional)', 'Good curry');
  await tap('Save review');
  await see('Choose from 1 to 5 stars.');
  await tap('4 stars', 'radio');
  await tap('Save review');
  await see('4 of 5');
  await see('Good curry');
  await button('Edit your review');
  await tap('Delete your review');
  await tap('Delete');
  await see('No colleague has reviewed it yet');
});

test('the form offers only what can be booked, the night after Saturday included', async () => {
  await at(`restaurants/${places.amma.id}/book`);
  await see('Request this table');
  const dates = choices('Date').filter(label => !/^To/.test(label));
  expect(new Set(dates.map(label => label.slice(0, 3)))).toEqual(new Set(['Sat', 'Sun']));
  await tap(
    dates.find(label => label.startsWith('Sun')),
    'radio',
  );
  expect(choices('Time in India (IST)')).toEqual(['00:00', '00:30', '01:00', '01:30']);
});

test('a slot that comes too near is an error on the time, and the rest is kept', async () => {
  const asha = await at(`restaurants/${places.zest.id}/book`);
  const slot = Math.ceil((Date.now() + HOUR_MS) / HOUR_MS) * HOUR_MS;
  await tap('6', 'radio');
  await tap(istDay(slot) === daysFromToday(0) ? 'Today' : 'Tomorrow', 'radio');
  await tap(istTime(slot), 'radio');
  await type('Your phone (optional)', '98450 12345');
  const ahead = slot - 29 * MINUTE_MS - Date.now();
  moveClock(ahead);
  await backend.moveClock(ahead);
  await tap('Request this table');
  await see(/under 30 minutes away/);
  await tap(choices('Time in India (IST)')[0], 'radio');
  await tap('Request this table');
  await see('Requested');
  expect((await (await backend.signIn(asha.user.email)).get('/bookings')).items).toMatchObject([
    { partySize: 6, phone: '98450 12345' },
  ]);
  await backend.moveClock(-ahead);
});

test('a lost reply makes one booking, which is requested until it is confirmed, and opens offline', async () => {
  const asha = await at(`restaurants/${places.zest.id}/book`);
  await see('Request this table');
  await tap('Tomorrow', 'radio');
  await tap('20:00', 'radio');
  loseReplies(/POST \/bookings/);
  await tap('Request this table');
  await see('The server cannot be reached.');
  device.intercept = undefined;
  await tap('Request this table');
  await see(/The table is not yours yet/);
  await see(/, 20:00\sIST$/);
  expect(screen.queryByText('Confirmed')).toBeNull();
  const [booking, ...others] = await asha.all('/bookings');
  expect([booking.slotAt, others]).toEqual([`${addDays(daysFromToday(0), 1)}T14:30:00.000Z`, []]);

  await backend.asOperator('POST', `/admin/bookings/${booking.id}/answer`, { status: 'confirmed' });
  device.launchUrl = null;
  relaunch();
  await saved('"confirmed"');
  await pause(300);
  setOnline(false);
  device.launchUrl = 'perks://bookings';
  relaunch();
  await tap(/^Zest.*Confirmed/);
  await see(booking.id.slice(0, 6).toUpperCase());
  await see(/show this booking before you ask for the bill/);
  await tap('Cancel booking');
  await tap('Yes, cancel it');
  setOnline(true);
  await tap('Yes, cancel it');
  await see('Cancelled');
  await gone('Cancel booking');
});
