import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  device,
  launch,
  launchAs,
  openTab,
  relaunch,
  see,
  setOnline,
  signIn,
  tap,
} from '../../../testing/app/phone';

const tabs = () => screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);

test('acceptance check 12: Canadian French changes the tabs and screens, and is not French', async () => {
  const asha = await backend.newEmployee();
  await asha.earn(123_456);
  launchAs(asha);
  await openTab('More');
  await tap('Français (Canada)', 'radio');
  await see('Langue');
  expect(tabs()).toEqual(['Accueil', 'Remises', 'Récompenses', 'Plus']);
  await openTab('Remises');
  await see('Remises en argent');
  await see(/votre magasinage .* des rabais/);
  await openTab('Récompenses');
  await see('Mes cartes-cadeaux');
  await see('Soit 12 345,60 ₹ en cartes-cadeaux');
  await see('0 point en attente');
  await waitFor(async () => expect((await asha.get('/me')).locale).toBe('fr-CA'));

  relaunch();
  await openTab('Plus');
  await tap('Français (France)', 'radio');
  await openTab('Récompenses');
  await see('Mes cartes cadeaux');
  expect(tabs()).toContain('Cashback');
});

test('the first launch follows the device', async () => {
  device.languages = ['hi-IN', 'fr-CA', 'en-CA'];
  launch();
  expect(await screen.findByLabelText('Courriel professionnel')).toBeOnTheScreen();
});

test('a language chosen offline applies at once and reaches the account later', async () => {
  const asha = await backend.newEmployee();
  launchAs(asha);
  await openTab('More');
  setOnline(false);
  await tap('Français (France)', 'radio');
  await see('Vous êtes hors ligne.');
  setOnline(true);
  await waitFor(async () => expect((await asha.get('/me')).locale).toBe('fr'));
});

test('deleting the account warns of points and cards, then ends the session everywhere', async () => {
  launch();
  await signIn(await backend.newEmail());
  await openTab('More');
  const asha = backend.actingAs(JSON.parse(device.keychain.get('perks.v1.tokens')));
  await asha.earn(7000);
  const [{ brand }] = await backend.cards(1);
  await asha.redeem((await asha.product(brand)).id, 500);

  await tap('Delete account');
  await screen.findByLabelText('Available points, 2,000');
  await screen.findByLabelText('My gift cards, 1');
  await see(/erased after 14 days. Signing in before then cancels the request/);
  await tap('Delete my account');
  await see('Your deletion request was received.');
  await screen.findByLabelText('Work email');
  expect((await backend.refresh(asha.refreshToken)).status).toBe(401);
  await waitFor(() => expect(device.keychain.size).toBe(0));
});
