import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  device,
  launchAs,
  openTab,
  returnToApp,
  see,
  tap,
} from '../../../testing/app/phone';
import { offerRow } from '../../../testing/client';

const setPerson = ({ user }, fields) =>
  backend.load('people', [{ email: user.email, name: 'Asha Rao', ...fields }]);

test('someone on no roster changes their name, until a roster gives one and a role', async () => {
  const asha = await backend.newEmployee();
  device.launchUrl = 'perks://settings';
  launchAs(asha);
  await tap(/^Your name, Asha/);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Asha R.');
  await tap('Save');
  await see('Asha R.');

  await setPerson(asha, { role: 'manager' });
  returnToApp();
  await tap('Your name, Asha Rao');
  await see('Your company’s admin sets your name.');
  await tap('Back');
  await tap('Back');
  await openTab('More');
  await see('Manager');
});

test('made an admin under an open screen, someone is told why in place of Activate Deal', async () => {
  const asha = await backend.newEmployee();
  device.launchUrl = `perks://brands/${(await asha.merchant(await backend.merchant())).id}`;
  launchAs(asha);
  await see('Activate Deal');
  await setPerson(asha, { role: 'admin' });
  await tap('Activate Deal');
  await see(/^You see what your colleagues see/);
  expect(screen.queryByText('Activate Deal')).toBeNull();
});

test("a leaver keeps their wallet, and the phone forgets the company's offers", async () => {
  const asha = await backend.newEmployee();
  await asha.earn(700);
  const [merchant, companies] = [await backend.merchant(), asha.user.company.name];
  await backend.load('offers', [offerRow({ merchant, companies, title: 'Ours alone' })]);
  launchAs(asha);
  await see('Ours alone');

  await setPerson(asha, { status: 'left' });
  returnToApp();
  await see('You have left your company.');
  await see('700');
  expect(screen.getAllByTestId('tab')).toHaveLength(2);
  await waitFor(() => expect(JSON.stringify([...device.asyncStorage])).not.toContain('Ours alone'));

  // One tap must not cost them the only way to their points.
  fireEvent.press(screen.getAllByTestId('tab')[1]);
  await tap('Settings');
  await tap('Sign out');
  await see('Your work email cannot sign you in again.');
  await tap(/^Sign out anyway/);
  await see('Send code');
});

test("an admin's Get It opens the plain link of a featured offer, which shows the time that it ends", async () => {
  const meera = await backend.newEmployee();
  const [merchant, companies] = [await backend.merchant(), meera.user.company.name];
  const row = offerRow({
    merchant,
    companies,
    featured: 'yes',
    expires_on: '2099-03-31T12:30:00Z',
  });
  await backend.load('offers', [row]);
  await setPerson(meera, { role: 'admin' });
  launchAs({ ...meera, user: await meera.get('/me') });
  await tap(/Featured.*31.Mar.2099, 18:00.IST/);
  await see('Admins only read in the app.');
  await screen.findByRole('button', { name: 'Get It', disabled: false });
  await tap('Get It');
  await waitFor(() => expect(device.opened).toEqual([row.url]));
  expect(device.count('POST /cashback-clicks')).toBe(0);
});
