import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { daysFromToday } from '../../../contract/calendar';
import {
  backend,
  button,
  device,
  failWith,
  holdReplies,
  launch,
  launchAs,
  openTab,
  relaunch,
  see,
  setOnline,
  tap,
} from '../../../testing/app/phone';

const ORDER = 'POST /giftcard-orders';
const CONFIRM = 'Confirm and spend 5,000 points';

let brandNumber = 99;

async function openCard(points, count = 3, fields = {}) {
  const asha = await backend.newEmployee();
  await asha.earn(points);
  // Each test's brand sorts before the earlier ones, so it is on the catalog's first screenful.
  const [card] = await backend.cards(count, { brand: `Brand ${brandNumber--}`, ...fields });
  launchAs(asha);
  await openTab('Rewards');
  await tap('Redeem a gift card');
  await tap(new RegExp(`^${card.brand},`));
  return { asha, card };
}

async function reachCheckout(points = 20_000, count = 3) {
  const opened = await openCard(points, count);
  await tap('Redeem with points');
  await see('Balance after');
  return opened;
}

async function expectOneCardAndOneDebit({ asha, card }) {
  await see(card.code);
  expect(await asha.all('/giftcard-orders')).toMatchObject([{ code: card.code }]);
  expect((await asha.get('/points')).balance).toBe(15_000);
  await waitFor(() => expect(device.keychain.has('perks.v1.pendingOrder')).toBe(false));
}

test('acceptance check 5: 5,000 points buy a ₹500 card with a code, and leave a balance of 0', async () => {
  const { asha, card } = await reachCheckout(5000);
  await tap(CONFIRM);
  await tap(`Card code, ${card.code}, Copy`);
  await waitFor(() => expect(device.clipboard).toBe(card.code));
  await tap('PIN, 004271, Copy');
  await waitFor(() => expect(device.clipboard).toBe('004271'));
  expect(await asha.all('/giftcard-orders')).toMatchObject([{ status: 'issued' }]);

  await tap('Back');
  await screen.findByLabelText(/^Available points, 0,/);
  await screen.findByLabelText(/₹500 gift card, .*−5,000 points, Confirmed$/);
});

test('acceptance check 6: with 4,990 points the button is disabled and reads "Not enough points"', async () => {
  await openCard(4990);
  expect(await button('Not enough points')).toBeDisabled();
  await see('You need 10 points more.');
});

test('out of stock shows before checkout', async () => {
  await openCard(5000, 1, { expires_on: daysFromToday(10) });
  expect(await button('Out of stock')).toBeDisabled();
});

test('a card that sells out during checkout says so and spends nothing', async () => {
  const { asha, card } = await reachCheckout(20_000, 1);
  const rival = await backend.newEmployee();
  await rival.earn(5000);
  await rival.redeem((await rival.product(card.brand)).id, 500);
  await tap(CONFIRM);
  await see('This card has just sold out. Nothing was spent.');
  expect(await button('Out of stock')).toBeDisabled();
  expect((await asha.get('/points')).balance).toBe(20_000);
  expect(device.keychain.has('perks.v1.pendingOrder')).toBe(false);
});

test('a double tap yields one card and one debit', async () => {
  const opened = await reachCheckout();
  const confirm = await button(CONFIRM);
  fireEvent.press(confirm);
  fireEvent.press(confirm);
  await expectOneCardAndOneDebit(opened);
  expect(device.count(ORDER)).toBe(1);
});

test('a lost reply is retried with the same key, which was saved before it was sent', async () => {
  const opened = await reachCheckout();
  const keys = [];
  device.intercept = async (request, send, { headers }) => {
    if (request !== ORDER) return send();
    const saved = JSON.parse(device.keychain.get('perks.v1.pendingOrder'));
    keys.push(saved.idempotencyKey, headers['idempotency-key']);
    const response = await send();
    if (keys.length === 2) throw new TypeError('Network request failed');
    return response;
  };
  await tap(CONFIRM);
  await expectOneCardAndOneDebit(opened);
  expect(keys).toEqual(Array(4).fill(keys[0]));
});

test('while every reply is lost, the order stays open and no second one can start', async () => {
  const opened = await reachCheckout();
  device.intercept = (request, send) =>
    request === ORDER
      ? send().then(() => new Response('<h1>Bad gateway</h1>', { status: 502 }))
      : send();
  await tap(CONFIRM);
  await see(/^We are still confirming your ₹500/);
  expect(screen.queryByRole('button', { name: CONFIRM })).toBeNull();
  device.intercept = undefined;
  await tap('Check again');
  await expectOneCardAndOneDebit(opened);
});

test.each(['before', 'after'])(
  'killed %s the server took the order, the app finishes it at launch',
  async when => {
    const opened = await reachCheckout();
    const replies = holdReplies(/POST/);
    if (when === 'before') device.intercept = () => failWith(503, 'database_unavailable');
    await tap(CONFIRM);
    await waitFor(() => expect(when === 'before' ? device.count(ORDER) : replies.held).toBe(1));

    device.intercept = undefined;
    relaunch();
    await see('Your gift card is ready.');
    await openTab('Rewards');
    await tap(/^My gift cards/);
    await expectOneCardAndOneDebit(opened);
  },
);

test('an order that is refused at the next launch is closed, and leaves the next checkout clean', async () => {
  const { asha, card } = await reachCheckout(20_000, 1);
  device.intercept = () => failWith(503, 'database_unavailable');
  await tap(CONFIRM);
  await waitFor(() => expect(device.count(ORDER)).toBe(1));
  screen.unmount();
  await backend.load('giftcards', [{ ...card, denomination: 100 }]);
  device.intercept = undefined;
  launch();
  await see('Your order did not go through. Nothing was spent.');

  await openTab('Rewards');
  await tap('Redeem a gift card');
  await tap(new RegExp(`^${card.brand}, .*1,000 points`));
  await tap(/^₹100,/, 'radio');
  await tap('Redeem with points');
  expect(await button('Confirm and spend 1,000 points')).toBeEnabled();
  expect(screen.queryByText('The server did not accept this request.')).toBeNull();
  expect((await asha.get('/points')).balance).toBe(20_000);
});

test('nothing is sent offline, or when the key cannot be saved', async () => {
  await reachCheckout();
  setOnline(false);
  await see(/^Updated/);
  await tap(CONFIRM);
  expect(await screen.findByTestId('toast')).toHaveTextContent("You're offline.");
  setOnline(true);
  device.isKeychainFull = true;
  await tap(CONFIRM);
  await see(/could not save this step/);
  expect(device.count(ORDER)).toBe(0);
});
