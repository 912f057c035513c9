import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  checkAgain,
  CONFIRM,
  expectOneCardAndOneDebit,
  openCard,
  ORDER,
  reachCheckout,
} from '../../../testing/app/checkout';
import {
  backend,
  button,
  device,
  doubleTap,
  failWith,
  holdReplies,
  launch,
  openTab,
  relaunch,
  see,
  setOnline,
  tap,
} from '../../../testing/app/phone';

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

test('a card that has sold out says so, and leaves the catalog and its offline copy', async () => {
  const { asha, card } = await openCard(20_000, 1);
  await tap('Back');
  await asha.redeem((await asha.product(card.brand)).id, 500);
  device.intercept = (request, send) =>
    request === 'GET /giftcard-products' ? failWith(500, 'internal') : send();
  await tap(new RegExp(`^${card.brand},`));
  expect(await button('Out of stock')).toBeDisabled();
  setOnline(false);
  await tap('Back');
  await see('Gift cards');
  expect(screen.queryByText(card.brand)).toBeNull();
});

test('a double tap on "Redeem with points" opens Checkout and spends nothing', async () => {
  await openCard(20_000);
  await doubleTap('Redeem with points', CONFIRM);
  expect(device.count(ORDER)).toBe(0);
  await tap(CONFIRM);
  await see('My gift cards');
});

test('a card that sells out during checkout says so and spends nothing', async () => {
  const { asha, card } = await reachCheckout(20_000, 1);
  const rival = await backend.newEmployee();
  await rival.earn(5000);
  await rival.redeem((await rival.product(card.brand)).id, 500);
  await tap(CONFIRM);
  await see(`Your ₹500 ${card.brand} card was not issued. Nothing was spent.`);
  await see('This card has just sold out.');
  expect(await button('Out of stock')).toBeDisabled();
  expect((await asha.get('/points')).balance).toBe(20_000);
  await tap('Dismiss');
  await waitFor(() => expect(device.keychain.has('perks.v1.pendingOrder')).toBe(false));
});

test('a double tap yields one card and one debit', async () => {
  const opened = await reachCheckout();
  const confirm = await screen.findByRole('button', { name: CONFIRM, disabled: false });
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
  await button('Check again');
  await see(/^We are still confirming your ₹500/);
  expect(screen.queryByRole('button', { name: CONFIRM })).toBeNull();
  await checkAgain(() => (device.intercept = undefined));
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
    await see(`Your ${opened.card.brand} gift card is ready.`);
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
  await openTab('Rewards');
  await see(/card was not issued/);
  await tap('Dismiss');
  await tap('Redeem a gift card');
  await tap(new RegExp(`^${card.brand}, .*1,000 points`));
  await tap(/^₹100,/, 'radio');
  await tap('Redeem with points');
  await screen.findByRole('button', { name: 'Confirm and spend 1,000 points', disabled: false });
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
