import { act, screen, waitFor } from '@testing-library/react-native';
import { REPLY_SHAPES } from '../../../contract/replyShapes';
import {
  backend,
  button,
  device,
  launch,
  launchAs,
  list,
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
import { offerRow } from '../../../testing/client';
import { MAX_ENTRIES } from './cache';

const cacheKeys = () =>
  [...device.asyncStorage.keys()].filter(key => key.startsWith('perks.cache.'));
const OFFERS = `perks.cache.1.${REPLY_SHAPES}.GET /offers({})`;

/** Stops the app after a visit, and returns the saved offers with a field renamed. */
async function savedWithRenamedField() {
  const asha = await backend.newEmployee();
  await backend.load('offers', [
    offerRow({
      merchant: await backend.merchant(),
      title: 'Sound',
      companies: asha.user.company.name,
    }),
  ]);
  launchAs(asha);
  await saved('Sound');
  screen.unmount();
  await pause(50);
  return device.asyncStorage.get(OFFERS).replaceAll('"merchant"', '"shop"');
}

test('what another version saved is dropped, and so is a damaged entry', async () => {
  const renamed = await savedWithRenamedField();
  for (const key of cacheKeys()) device.asyncStorage.set(key, '{"data":');
  device.asyncStorage.set(OFFERS.replace(REPLY_SHAPES, 'earlier'), renamed);
  device.isOnline = false;
  launch();
  await see('Connect to the internet to see this.');
  expect(cacheKeys()).toEqual([]);
});

test('a screen that throws leaves the others working, and a retry cures it for good', async () => {
  jest.spyOn(console, 'error').mockReturnValue();
  device.asyncStorage.set(OFFERS, await savedWithRenamedField());
  launch();
  await see('This screen could not be shown');
  await openTab('More');
  await button('Settings');
  await openTab('Home');
  await tap('Try again');
  await see('Sound');
  await saved('"merchant"');
  relaunch();
  await see('Sound');
});

test('a pushed screen that throws has a way back', async () => {
  jest.spyOn(console, 'error').mockReturnValue();
  await savedWithRenamedField();
  device.intercept = (request, send) =>
    request.startsWith('GET /offers/') ? Response.json({}) : send();
  launch();
  await tap(/Sound/);
  await see('This screen could not be shown');
  await tap('Back');
  await see('Your perks');
});

test('the cache keeps its latest entries, within a number and a size', async () => {
  const text = await savedWithRenamedField();
  const entry = (at, chars) =>
    JSON.stringify({
      ...JSON.parse(text),
      endpointName: 'GET /offers/:id',
      fulfilledTimeStamp: at,
      data: { terms: 'x'.repeat(chars) },
    });
  for (const [count, chars] of [
    [MAX_ENTRIES + 50, 10],
    [30, 100_000],
  ]) {
    for (const key of cacheKeys()) device.asyncStorage.delete(key);
    for (let at = 1; at <= count; at++)
      device.asyncStorage.set(`${OFFERS}old${at}`, entry(at, chars));
    launch();
    await saved('Sound');
    await pause(600);
    screen.unmount();
    expect(cacheKeys().length).toBeLessThanOrEqual(MAX_ENTRIES);
    expect(
      cacheKeys()
        .map(key => device.asyncStorage.get(key))
        .join('').length,
    ).toBeLessThanOrEqual(2_000_000);
    expect([1, count].map(at => device.asyncStorage.has(`${OFFERS}old${at}`))).toEqual([
      false,
      true,
    ]);
  }
});

test('a list too long for one entry is cut on the device, and goes on from there', async () => {
  const asha = await backend.newEmployee();
  const merchant = await backend.merchant({ logo_url: `https://shop.example/${'x'.repeat(1900)}` });
  await backend.load(
    'offers',
    Array.from({ length: 260 }, () => offerRow({ merchant, companies: asha.user.company.name })),
  );
  launchAs(asha);
  await scrollTo();
  await pause(600);
  expect(device.asyncStorage.get(OFFERS).length).toBeLessThanOrEqual(500_000);
  setOnline(false);
  relaunch();
  await see(/^Updated/);
  expect(list().props.data).toHaveLength(195);
  setOnline(true);
  await scrollTo();
  expect(new Set(list().props.data.map(({ id }) => id)).size).toBe(260);
});

test('a return to the app writes no card again, and nothing to the keychain', async () => {
  const asha = await backend.newEmployee();
  await asha.earn(15_000);
  const [{ brand }] = await backend.cards(3);
  const redeem = async () => (await asha.redeem((await asha.product(brand)).id, 500)).body;
  await Promise.all([redeem(), redeem()]);
  launchAs(asha);
  const cardWrites = () => device.written.filter(key => !key.startsWith('perks.cache.'));
  await waitFor(() => expect(cardWrites()).toHaveLength(3)); // The key, and two cards.

  device.written = [];
  const { id } = await redeem();
  relaunch();
  await saved(id);
  returnToApp();
  await pause(500);
  expect(cardWrites()).toEqual([`perks.v2.card.${id}`]);
});

test("0.1.0's session, cards, open order and unsent language come through the upgrade", async () => {
  const asha = await backend.newEmployee();
  await asha.earn(20_000);
  const [{ brand }] = await backend.cards(2, { brand: 'Café 喫茶' });
  const { id: productId } = await asha.product(brand);
  const { body: card } = await asha.redeem(productId, 500);
  const { body: unseen } = await asha.redeem(productId, 500, 'open-key');
  const { accessToken, refreshToken, user } = asha;
  const pendingOrder = { productId, brand, denomination: 500, idempotencyKey: 'open-key' };
  for (const [name, value] of Object.entries({
    tokens: { accessToken, refreshToken },
    user,
    cards: [card],
    pendingOrder,
  })) {
    device.keychain.set(`perks.v1.${name}`, JSON.stringify(value));
  }
  device.asyncStorage.set('perks.v1.queries', '{"offers({})":{"data":{"pages":[]}}}');
  device.asyncStorage.set('perks.v1.language', '"fr"');

  device.isOnline = false;
  device.launchUrl = 'perks://my-gift-cards';
  launch();
  await see(card.code);
  await waitFor(() => expect(device.keychain.has('perks.v1.cards')).toBe(false));
  relaunch();
  await see(card.code);
  expect(screen.getByText(brand)).toBeOnTheScreen();
  await see(/^Nous confirmons encore/);

  setOnline(true);
  await see(unseen.code);
  await waitFor(async () => expect((await asha.get('/me')).locale).toBe('fr'));
  expect((await asha.get('/points')).balance).toBe(10_000);
  expect(device.asyncStorage.has('perks.v1.queries')).toBe(false);

  act(() => device.emit('url', { url: 'perks://settings' }));
  await tap('Se déconnecter');
  await waitFor(async () => expect((await asha.call('GET', '/me')).status).toBe(401));
});
