import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  button,
  device,
  doubleTap,
  gone,
  launch,
  launchAs,
  openSettings,
  openTab,
  pause,
  relaunch,
  returnToApp,
  see,
  setOnline,
  signIn,
  tabs,
  tap,
  type,
} from '../../../testing/app/phone';

test('acceptance check 12: Canadian French changes the tabs and screens, and is not French', async () => {
  const asha = await backend.newEmployee();
  await asha.earn(123_456);
  launchAs(asha);
  await openSettings();
  await tap('Français (Canada)', 'radio');
  await see('Langue');
  await tap('Retour');
  expect(tabs()).toEqual(['Accueil', 'Remises', 'Récompenses', 'Fil', 'Plus']);
  await openTab('Remises');
  await see('Remises en argent');
  await see(/votre magasinage .* des rabais/);
  await openTab('Récompenses');
  await see('Mes cartes-cadeaux');
  await see('Soit 12 345,60 ₹ en cartes-cadeaux');
  await see('0 point en attente');
  await waitFor(async () => expect((await asha.get('/me')).locale).toBe('fr-CA'));

  relaunch();
  await openSettings('Plus', 'Paramètres');
  await tap('Français (France)', 'radio');
  await tap('Retour');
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
  await openSettings();
  setOnline(false);
  await tap('Français (France)', 'radio');
  await see('Vous êtes hors ligne.');
  setOnline(true);
  await waitFor(async () => expect((await asha.get('/me')).locale).toBe('fr'));
});

test('deleting the account warns of points and cards, then ends the session everywhere', async () => {
  launch();
  await signIn(await backend.newEmail());
  await openSettings();
  const asha = backend.actingAs(JSON.parse(device.keychain.get('perks.v1.tokens')));
  await asha.earn(7000);
  const [{ brand }] = await backend.cards(1);
  await asha.redeem((await asha.product(brand)).id, 500);

  await tap('Delete account');
  await screen.findByLabelText('Available points, 2,000');
  await screen.findByLabelText('My gift cards, 1');
  await see(/erased after 14 days. Signing in before then cancels the request/);
  await tap('Delete my account');
  await see(/^Your account will be erased on \d/);
  await screen.findByLabelText('Work email');
  expect((await backend.refresh(asha.refreshToken)).status).toBe(401);
  await waitFor(() => expect(device.keychain.size).toBe(0));
});

test('a language chosen on another device arrives on return, and is not overwritten', async () => {
  const asha = await backend.newEmployee();
  launchAs(asha);
  await see('No offers yet');
  await asha.call('PATCH', '/me', { locale: 'fr' });
  returnToApp();
  await see('Vos avantages');

  await asha.call('PATCH', '/me', { locale: 'fr-CA' });
  relaunch();
  await waitFor(() => expect(tabs()).toContain('Remises'));
  expect(device.count('PATCH /me')).toBe(0);
});

test("the sign-in screen's language goes to a new account, and gives way to an existing one's", async () => {
  const luc = await backend.newEmployee();
  await backend.moveClock(61_000);
  const signInInFrench = async email => {
    await tap('Français (France)', 'radio');
    await type('E-mail professionnel', email);
    await tap('Envoyer le code');
    await screen.findByLabelText('Code à 6 chiffres');
    await type('Code à 6 chiffres', backend.mailbox.codeFor(email));
  };
  launch();
  await signInInFrench(await backend.newEmail());
  await openSettings('Plus', 'Paramètres');
  await tap('Se déconnecter');

  await signInInFrench(luc.user.email);
  await see('Your perks');
  relaunch();
  await see('No offers yet');
  expect([(await luc.get('/me')).locale, device.count('PATCH /me')]).toEqual(['en', 0]);
});

test('a double tap on the Delete account row, or on the way to Sign out, does nothing final', async () => {
  const asha = await backend.newEmployee();
  launchAs(asha);
  await openSettings();
  await doubleTap('Delete account', 'Delete my account');
  await doubleTap('Back', 'Sign out');
  expect(device.requests.filter(request => request.startsWith('POST'))).toEqual([]);
  await button('Sign out');
});

describe('when a deletion request gets no reply', () => {
  async function askUnanswered(arrives) {
    const asha = await backend.newEmployee();
    launchAs(asha);
    await openSettings();
    await tap('Delete account');
    device.intercept = async (request, send) => {
      if (arrives && request.startsWith('POST /me')) await send();
      throw new TypeError('Network request failed');
    };
    await tap('Delete my account');
    await see('We cannot tell yet whether your request arrived.');
    await tap('Keep my account');
    await pause(300);
    expect(screen.getByText('We cannot tell yet whether your request arrived.')).toBeOnTheScreen();
    device.intercept = undefined;
    await tap('Keep my account');
    return asha.user.email;
  }

  test('"Keep my account" tells of the erasure, which is mailed, and a sign-in says that it cancels it', async () => {
    const email = await askUnanswered(true);
    await see(/^Your account will be erased on \d/);
    const subjects = () => backend.mailbox.to(email).map(mail => mail.subject);
    await waitFor(() =>
      expect(subjects()).toContainEqual(expect.stringMatching(/will be erased on \d+ \w+ 20/)),
    );

    await backend.moveClock(61_000);
    await signIn(email);
    await see('Signing in has cancelled your deletion request.');
    await waitFor(() =>
      expect(subjects()).toContain('Your Employee Perks account will not be erased'),
    );
    await tap('Dismiss');
    await gone('Your account will not be erased.');
  });

  test('"Keep my account" goes back once it is known that the request never arrived', async () => {
    await askUnanswered(false);
    await button('Sign out');
  });
});
