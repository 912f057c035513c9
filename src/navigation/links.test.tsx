import { act, screen } from '@testing-library/react-native';
import { daysFromToday } from '../../contract/calendar';
import {
  backend,
  button,
  device,
  launch,
  launchAs,
  returnToApp,
  see,
  signIn,
  tap,
} from '../../testing/app/phone';
import { offerRow } from '../../testing/client';

async function linkTo(fields, changes) {
  const owner = await backend.newEmployee();
  const row = offerRow({ merchant: await backend.merchant(), code: 'SAVE20', ...fields });
  await backend.load('offers', [row]);
  const [{ id }] = await owner.all(`/offers?q=${row.title}`);
  await backend.load('offers', [{ ...row, ...changes?.(owner) }]);
  return `perks://offers/${id}`;
}

test('a link to an offer survives sign-in, and shows "Expired" when it is', async () => {
  device.launchUrl = await linkTo({ title: 'Bygone' }, () => ({ expires_on: daysFromToday(-1) }));
  launch();
  await signIn(await backend.newEmail());
  await see('Bygone');
  expect(await button('Expired')).toBeDisabled();
  expect(screen.queryByText('SAVE20')).toBeNull();
  await tap('Back');
  await see('Your perks');
});

test('a link that arrives on the sign-in screen opens after it', async () => {
  const url = await linkTo({});
  launch();
  await see('Send code');
  act(() => device.emit('url', { url }));
  await signIn(await backend.newEmail());
  await see('SAVE20');
  await screen.findByRole('button', { name: 'Get It', disabled: false });
});

test("a link to another company's offer, or a mangled one, shows nothing of it", async () => {
  const url = await linkTo({ title: 'Theirs' }, owner => ({ companies: owner.user.company.name }));
  launchAs(await backend.newEmployee());
  for (const each of [url, 'perks://offers/..%2Fme']) {
    await see('Your perks');
    act(() => device.emit('url', { url: each }));
    await see('Not available');
    expect(screen.queryByText('Theirs')).toBeNull();
    await tap('Back');
  }
  expect(device.count('GET /offers/..%2Fme')).toBe(1);
});

test.each([
  ['a colleague starts at Home', async () => backend.newEmail(), 'Your perks'],
  ['the same person is back where they were', async asha => asha.user.email, 'SAVE20'],
])('after a session expires, %s', async (_, whose, expected) => {
  const asha = await backend.newEmployee();
  device.launchUrl = await linkTo({});
  launchAs(asha);
  await see('SAVE20');
  await asha.call('POST', '/auth/sign-out');
  returnToApp();
  await see('Your session has ended. Sign in again.');

  await backend.moveClock(61_000);
  await signIn(await whose(asha));
  await see(expected);
  expect(screen.queryByText('Get It') !== null).toBe(expected === 'SAVE20');
});
