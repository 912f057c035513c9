import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  checkAgain,
  CONFIRM,
  expectOneCardAndOneDebit,
  ORDER,
  reachCheckout,
} from '../../../testing/app/checkout';
import {
  backend,
  button,
  device,
  failWith,
  gone,
  holdReplies,
  loseReplies,
  openTab,
  relaunch,
  see,
  tap,
} from '../../../testing/app/phone';

const OPEN = /^We are still confirming your ₹500/;

async function backToRewards() {
  for (let screens = 0; screens < 3; screens++) await tap('Back');
  await see('History');
}

test('Checkout for another brand tells of the first card, and does not take that card for its own', async () => {
  const [other] = await backend.cards(1, { brand: 'Another' });
  const { asha, card } = await reachCheckout();
  const replies = holdReplies(/POST/);
  await tap(CONFIRM);
  await waitFor(() => expect(replies.held).toBe(1));
  await tap('Back');
  await tap('Back');
  await tap(/^Another,/);
  await tap('Redeem with points');
  await see('You can order this card once that one is settled.');
  await see(`We are still confirming your ₹500 ${card.brand} card.`);
  expect(screen.queryByRole('button', { name: CONFIRM })).toBeNull();
  expect(screen.queryByText('Balance after')).toBeNull();

  replies.release();
  await see(`Your ${card.brand} gift card is ready.`);
  await screen.findByLabelText('Balance after, 10,000 points');
  await tap(CONFIRM);
  await see(other.code);
  expect((await asha.get('/points')).balance).toBe(10_000);
});

test('an order that hangs shows in Rewards throughout, and its refusal stays until dismissed', async () => {
  const { asha, card } = await reachCheckout(20_000, 1);
  let letThrough;
  device.intercept = (request, send) =>
    request === ORDER
      ? new Promise(resolve => (letThrough = resolve)).then(lost =>
          lost ? failWith(500, 'internal') : send(),
        )
      : send();
  await tap(CONFIRM);
  await backToRewards();
  for (let tries = 1; tries <= 3; tries++) {
    await waitFor(() => expect(device.count(ORDER)).toBe(tries));
    expect(screen.getByText(OPEN)).toBeOnTheScreen();
    letThrough(true);
  }
  // The turn of a minute may check first.
  await waitFor(() => {
    if (device.count(ORDER) < 4)
      fireEvent.press(screen.getByRole('button', { name: 'Check again' }));
  });
  await see('Checking…');
  expect(screen.getByText(OPEN)).toBeOnTheScreen();

  await asha.redeem((await asha.product(card.brand)).id, 500);
  letThrough(false);
  await see('This card has just sold out.');
  relaunch();
  await openTab('Rewards');
  await see('This card has just sold out.');
  await tap('Dismiss');
  await gone(/was not issued/);
  expect(device.count(ORDER)).toBe(4);
});

test('after a lost reply, Checkout does not take the card off the balance twice', async () => {
  const { asha } = await reachCheckout(12_000);
  loseReplies(/POST/);
  await tap(CONFIRM);
  await button('Check again');
  expect((await asha.get('/points')).balance).toBe(7000);
  await tap('Back');
  await see('You have 7,000 points to spend.');
  await tap('Redeem with points');
  await see('Checkout');
  await see(OPEN);
  expect(screen.getByLabelText('Balance after, 7,000 points')).toBeOnTheScreen();
});

test('an error word that the app does not know is a refusal: sent once, and no bar to the next order', async () => {
  const opened = await reachCheckout();
  device.intercept = (request, send) =>
    request === ORDER ? failWith(409, 'closed_for_diwali') : send();
  await tap(CONFIRM);
  await see('The server did not accept this request.');
  expect(device.count(ORDER)).toBe(1);
  device.intercept = undefined;
  await tap(CONFIRM);
  await expectOneCardAndOneDebit(opened);
});

test('a rate limit on a retry does not pass for a refusal of the order', async () => {
  const opened = await reachCheckout();
  device.intercept = async (request, send) => {
    if (request !== ORDER) return send();
    return device.count(ORDER) === 1
      ? send().then(() => failWith(500, 'internal'))
      : failWith(429, 'slow_down');
  };
  await tap(CONFIRM);
  await checkAgain(() => (device.intercept = undefined));
  await expectOneCardAndOneDebit(opened);
});

test('while the keychain will not say whether an order is open, no other can start', async () => {
  const opened = await reachCheckout();
  loseReplies(/POST/);
  await tap(CONFIRM);
  await see(OPEN);
  device.unreadable = ['perks.v1.pendingOrder'];
  relaunch();
  device.intercept = undefined;
  await openTab('Rewards');
  await tap('Redeem a gift card');
  await tap(new RegExp(`^${opened.card.brand},`));
  await tap('Redeem with points');
  await see('Checkout');
  await see('Your device cannot tell whether an order is still open.');
  expect(screen.queryByRole('button', { name: CONFIRM })).toBeNull();

  await checkAgain(() => (device.unreadable = []));
  await expectOneCardAndOneDebit(opened);
});
