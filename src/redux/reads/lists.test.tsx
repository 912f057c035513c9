import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, daysFromToday, HOUR_MS } from '../../../contract/calendar';
import {
  backend,
  device,
  failWith,
  gone,
  launchAs,
  list,
  moveClock,
  openTab,
  pause,
  relaunch,
  returnToApp,
  saved,
  scrollTo,
  see,
  setOnline,
  tap,
} from '../../../testing/app/phone';
import { merchantRow, offerRow } from '../../../testing/client';

const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));
const shown = field => list().props.data.map(item => item[field]);
const brands = times(240, i => merchantRow({ name: `Brand ${100 + i}` }));

beforeAll(() => backend.load('merchants', brands));

/** An employee whose company has offers that no other test sees. */
async function withOffers(count, fields) {
  const asha = await backend.newEmployee();
  const offer = more =>
    offerRow({
      merchant: 'Brand 100',
      companies: asha.user.company.name,
      verified_on: daysFromToday(-5),
      ...more,
    });
  const rows = times(count, i => offer(fields?.(i)));
  await backend.load('offers', rows);
  launchAs(asha);
  return { asha, rows, offer };
}

test('240 brands are each listed once, though an import reorders them on the way', async () => {
  const { offer } = await withOffers(30, i => ({ merchant: brands[i].name }));
  await openTab('Cashback');
  await scrollTo(60);
  const before = shown('name');
  await backend.load(
    'offers',
    times(30, i => offer({ merchant: brands[200 + i].name })),
  );
  await scrollTo();
  expect(shown('name').slice(0, 60)).toEqual(before);
  expect(shown('name').sort()).toEqual(brands.map(({ name }) => name));
});

test('offers are each listed once, though an import moves some up and some down', async () => {
  const { rows } = await withOffers(90);
  await scrollTo(40);
  await backend.load('offers', [
    ...rows.slice(0, 10).map(row => ({ ...row, verified_on: daysFromToday(0) })),
    ...rows.slice(-10).map(row => ({ ...row, verified_on: daysFromToday(-9) })),
  ]);
  await scrollTo();
  expect(shown('title').sort()).toEqual(rows.map(({ title }) => title).sort());
});

test('a long list keeps its rows through a return, a visit to a row, a reconnection and a restart', async () => {
  const { offer } = await withOffers(130);
  await scrollTo(100);
  const read = shown('title');
  const occasions = [
    returnToApp,
    async () => {
      await tap(new RegExp(read[0]));
      await tap('Back');
    },
    () => [false, true].forEach(setOnline),
  ];
  for (const occasion of occasions) {
    const fresh = times(3, () => offer({ verified_on: daysFromToday(0) }));
    await backend.load('offers', fresh);
    await occasion();
    await waitFor(() => expect(shown('title')).toContain(fresh[0].title));
    expect(shown('title')).toEqual(expect.arrayContaining(read));
  }

  device.requests = [];
  returnToApp();
  await pause(600);
  // Nothing has changed, which the first page shows. The other request is for the featured offers.
  expect(device.count('GET /offers')).toBe(2);

  await saved(read[99]);
  setOnline(false);
  relaunch();
  await see(/^Updated/);
  expect(shown('title')).toEqual(expect.arrayContaining(read));
});

test('a further page does not make the earlier ones look new', async () => {
  await withOffers(1);
  await openTab('Cashback');
  await scrollTo(20);
  await pause(300);
  moveClock(2 * HOUR_MS + 1000);
  await scrollTo(40);
  setOnline(false);
  await see('Updated 2 hours ago');
});

test('a next page that fails says so at the foot of the list, with a retry', async () => {
  await withOffers(30);
  await scrollTo(20);
  await pause(300);
  device.intercept = () => failWith(503, 'database_unavailable');
  fireEvent(list(), 'endReached');
  await see('The rest did not load');
  expect(screen.getAllByText('Something went wrong on our side.')).toHaveLength(1);
  expect(list().props.ListFooterComponent.props.more.failure).toBeDefined();
  device.intercept = undefined;
  await tap('Try again');
  await gone('The rest did not load');
  await waitFor(() => expect(shown('id')).toHaveLength(30));
});

test('240 brands are each listed once, though midnight reorders them on the way', async () => {
  await withOffers(80, i => ({
    merchant: brands[i < 40 ? i : 150 + i].name,
    ...(i < 40 ? { expires_on: daysFromToday(0) } : { starts_on: daysFromToday(1) }),
  }));
  await openTab('Cashback');
  await scrollTo(60);
  await backend.moveClock(DAY_MS);
  await scrollTo();
  expect(shown('name').sort()).toEqual(brands.map(({ name }) => name));
});
