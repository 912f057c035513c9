import { waitFor } from '@testing-library/react-native';
import { backend, device, launch, openTab, pause, see, signIn, tap } from '../../testing/app/phone';
import { sentryReceiver } from '../../testing/sentry';
import { reportError, startReports } from './report';

// Sentry starts a timer as it loads, which would keep Jest from ending.
jest.mock('@sentry/react-native', () => {
  const { setInterval } = globalThis;
  globalThis.setInterval = (...args) => setInterval(...args).unref();
  return jest.requireActual('@sentry/react-native');
});

test('a crash on My gift cards is reported with its steps and no secret, and in silence when Sentry is down', async () => {
  const sentry = await sentryReceiver();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const shownByPhone = jest.fn();
  ErrorUtils.setGlobalHandler(shownByPhone);
  Object.assign(globalThis, { __SENTRY_DSN__: sentry.dsn, __RELEASE__: 'perks@1' });
  startReports();

  const email = await backend.newEmail();
  launch();
  await signIn(email);
  await openTab('Rewards');
  const tokens = JSON.parse(device.keychain.get('perks.v1.tokens'));
  const asha = backend.actingAs(tokens);
  await asha.earn(5000);
  const [{ brand, code, pin }] = await backend.cards(1, { pin: '73190448' });
  await asha.redeem((await asha.product(brand)).id, 500);

  // The screen cannot draw this date.
  device.intercept = async (request, send) => {
    if (request !== 'GET /giftcard-orders') return send();
    const page = await (await send()).json();
    page.items[0].expiresOn = { [code]: pin };
    return Response.json(page);
  };
  await tap(/^My gift cards/);
  await see('This screen could not be shown');

  const secrets = [code, pin, email, backend.mailbox.codeFor(email), ...Object.values(tokens)];
  const message = `Meet at the gate\n${secrets.join('\n')}\n${email}:1:2\n    at ${code} (note.js:1:1)`;
  await ErrorUtils.getGlobalHandler()(new TypeError(message), false);
  reportError({ code, pin, email });
  reportError(message);
  await waitFor(() => expect(sentry.envelopes.length).toBeGreaterThanOrEqual(4));

  const sent = sentry.envelopes.join();
  for (const secret of [...secrets, 'Meet at']) expect(sent).not.toContain(secret);
  const [crash] = sentry.events();
  expect(JSON.stringify(crash.exception)).toContain('OwnCard');
  expect(crash.breadcrumbs.map(crumb => crumb.message)).toEqual(
    expect.arrayContaining(['POST /auth/verify 200', 'Rewards', 'MyCards']),
  );
  expect(sentry.events().map(event => event.exception.values[0].type)).toContain('TypeError');
  expect(shownByPhone).toHaveBeenCalledTimes(1);

  await sentry.stop();
  logged.mockClear();
  const unheard = new Error('Nobody hears this');
  reportError(unheard);
  await pause(500);
  expect(logged.mock.calls).toEqual([[unheard]]);
});
