import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  button,
  device,
  gone,
  launchAs,
  loseReplies,
  openTab,
  relaunch,
  see,
  setOnline,
  tap,
  type,
} from '../../../testing/app/phone';

async function atCheckout({ balance = 0, count = 2 } = {}) {
  const asha = await backend.newEmployee();
  if (balance > 0) await asha.earn(balance);
  const [card] = await backend.cards(count, { denomination: 1000 });
  await backend.load('giftcard-brands', [{ brand: card.brand, discount_pct: 10 }]);
  device.launchUrl = 'perks://gift-cards';
  launchAs(asha);
  await type('Search brands', card.brand);
  await tap(`${card.brand}, Groceries, From 10,000 points or ₹900, 10% off`);
  await tap('Buy for ₹900');
  await see('Checkout');
  device.launchUrl = null;
  return { asha, card };
}

/** The sheet that has opened, and what the user can do in it. */
async function sheet(number = 1) {
  await waitFor(() => expect(device.sheets).toHaveLength(number));
  const { options, succeed, fail } = device.sheets.at(-1);
  const charge = status => backend.razorpay.pay(options.order_id, status);
  return { options, charge, succeed, fail };
}

test('acceptance check 7: a declined card issues nothing and shows an error, and a valid one is charged ₹900', async () => {
  const { asha, card } = await atCheckout();
  await tap('Pay ₹900');
  const declined = await sheet();
  declined.charge('failed');
  declined.fail({ code: 2 });
  await see('The payment was declined. No card was issued.');
  expect(await asha.all('/giftcard-orders')).toEqual([]);

  await tap('Try again');
  await tap('Pay ₹900');
  const valid = await sheet(2);
  const proof = valid.charge('captured');
  valid.succeed(proof);
  await see(`Your ${card.brand} gift card is ready.`);
  await see('You saved ₹100.');
  await see(card.code);
  expect(valid.options).toMatchObject({ amount: 90_000, currency: 'INR', key: 'rzp_test_standin' });
  expect(backend.razorpay.payments.get(proof.razorpay_payment_id).amount).toBe(90_000);
  expect(await asha.all('/giftcard-orders')).toMatchObject([{ amountPaid: 900 }]);
});

test('points pay a part, and come back when the sheet is closed', async () => {
  const { asha } = await atCheckout({ balance: 2505 });
  await tap('Use 2,500 points', 'switch');
  await tap('Pay ₹675');
  const { fail } = await sheet();
  expect((await asha.get('/points')).balance).toBe(5);
  fail({ code: 0 });
  await see(/^You have your 2,500 points back/);
  expect((await asha.get('/points')).balance).toBe(2505);
});

test('a discount that changes under Checkout is shown before any payment', async () => {
  const { card } = await atCheckout();
  await screen.findByRole('button', { name: 'Pay ₹900', disabled: false });
  await backend.load('giftcard-brands', [{ brand: card.brand, discount_pct: 5 }]);
  await tap('Pay ₹900');
  await see('The price is now ₹950.');
  expect(device.sheets).toEqual([]);
  await tap('Pay ₹950');
  expect((await sheet()).options.amount).toBe(95_000);
});

test('a sheet that reports failure for a payment that went through still ends in the card', async () => {
  const { card } = await atCheckout();
  await tap('Pay ₹900');
  const { charge, fail } = await sheet();
  charge('captured');
  fail({ code: 2 });
  await see(card.code);
});

test('killed in the sheet, the app shows the open order, which can be paid, and finds the payment by itself', async () => {
  const { card } = await atCheckout();
  await tap('Pay ₹900');
  const first = await sheet();
  relaunch();
  await openTab('Rewards');
  await tap('See the order');
  await see(/^Your card is held until \d\d:\d\d/);
  await tap('Pay ₹900');
  const second = await sheet(2);
  expect(second.options.order_id).toBe(first.options.order_id);
  second.charge('captured');
  await see(card.code);
});

test('once the sheet says paid, nothing offers to pay again while the server is away', async () => {
  const { card } = await atCheckout();
  await tap('Pay ₹900');
  const { charge, succeed } = await sheet();
  device.intercept = () => Promise.reject(new TypeError('Network request failed'));
  succeed(charge('captured'));
  await waitFor(() =>
    expect(device.requests.filter(each => each.endsWith('confirm'))).toHaveLength(3),
  );
  await see('Waiting for the bank');
  expect(screen.queryByRole('button', { name: /^Pay|^Cancel/ })).toBeNull();
  device.intercept = undefined;
  await see(card.code);
});

test('after a lost reply, paying again goes on with the same order', async () => {
  const { asha } = await atCheckout({ balance: 2500 });
  await tap('Use 2,500 points', 'switch');
  loseReplies(/^POST/);
  await tap('Pay ₹675');
  await see('The server cannot be reached.');
  await button('See the order');
  device.intercept = undefined;
  await tap('Pay ₹675');
  await sheet();
  expect(await asha.all('/giftcard-orders?status=all')).toHaveLength(1);
});

test('a card opens offline with its terms, is set apart once used, and loses its code when it is voided', async () => {
  const asha = await backend.newEmployee();
  await asha.earn(10_000);
  const [[first], [second]] = [
    await backend.cards(1, { brand: 'Café Sud' }),
    await backend.cards(1),
  ];
  await backend.load('giftcard-brands', [
    { brand: first.brand, use: 'store', how_to_use: 'Show it', terms: 'No cash' },
  ]);
  const { body: order } = await asha.redeem((await asha.product(first.brand)).id, 500);
  await asha.redeem((await asha.product(second.brand)).id, 500);
  device.launchUrl = 'perks://my-gift-cards';
  launchAs(asha);
  await waitFor(() => expect(device.plainText()).toContain(`perks.v2.card.${order.id}`));

  device.isOnline = false;
  relaunch();
  await type('Search brands', 'cafe');
  await gone(second.code);
  await tap('Barcode and details');
  for (const text of ['In stores only', 'Show it', 'No cash', 'Ordered on']) await see(text);
  await screen.findByLabelText('The code, for a scanner');

  setOnline(true);
  await tap('Mark as used');
  await see(/^Used on/);
  await tap('Back');
  await gone(first.code);
  await tap('Used or expired', 'radio');
  await see(first.code);

  await backend.asOperator('POST', `/admin/giftcard-orders/${order.id}/void`, {
    reason: 'It was empty.',
  });
  device.launchUrl = `perks://my-gift-cards/${order.id}`;
  relaunch();
  await see('We have cancelled this card. It was empty. You have your 5,000 points back.');
  device.isOnline = false;
  relaunch();
  await see('Refunded');
  expect(screen.queryByText(first.code)).toBeNull();
});

test("a link to someone else's order says that it is not there", async () => {
  device.launchUrl = 'perks://my-gift-cards/5b0c6a0e-0000-4000-8000-000000000000';
  launchAs(await backend.newEmployee());
  await see('Not available');
});
