import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../contract/calendar';
import {
  backend,
  button,
  device,
  gone,
  launchAs,
  loseReplies,
  moveClock,
  openTab,
  relaunch,
  returnToApp,
  saved,
  see,
  setOnline,
  tap,
  type,
} from '../../../testing/app/phone';

const report = (click_ref, status, more) =>
  backend.load('orders', [{ order_id: 'OD-77', click_ref, amount: 2000, status, ...more }]);

test('a brand shows its terms, and Activate Deal shows at once as waiting to be tracked', async () => {
  const name = await backend.merchant({
    return_window_days: 14,
    cashback_terms: 'Not on gold coins.',
  });
  const asha = await backend.newEmployee();
  device.launchUrl = `perks://brands/${(await asha.merchant(name)).id}`;
  launchAs(asha);
  await see('Not on gold coins.');
  await see('Points are confirmed about 14 days after the order');
  await tap('Activate Deal');
  await button('Turn on alerts');
  await tap('Back');
  await openTab('Rewards');
  await see('10 points are ₹1.');
  await tap(/Just now · 5%, Waiting to be tracked/);
  await see(/the shop has until/);
  expect(screen.queryByRole('button', { name: /^Claim/ })).toBeNull();

  await report((await asha.all('/cashback-clicks'))[0].clickRef, 'pending');
  returnToApp();
  await tap('See it in your history');
  await gone('Waiting to be tracked');
  await tap(/₹2,000 order at 5%/);
  await see('OD-77');
  await see('+1,000 points · ₹100');
  await see(/^Expected around .* when the return window closes/);
});

test('an entry says why it was rejected or corrected, and the total saved follows', async () => {
  const asha = await backend.newEmployee();
  const merchant = await backend.merchant();
  const ref = await asha.click(merchant);
  await report(ref, 'rejected', {
    order_id: 'OD-76',
    amount: 400,
    rejection_reason: 'Another coupon was used',
  });
  await report(ref, 'approved');
  launchAs(asha);
  await openTab('Rewards');
  await see('₹100 saved so far');
  await tap(/₹400 order/);
  await see('Not paid');
  await see('Another coupon was used');
  await tap('Back');

  await report(ref, 'approved', { amount: 1500 });
  const [{ id }] = (await backend.asOperator('GET', `/admin/corrections?q=${merchant}`)).body.items;
  await backend.asOperator('POST', `/admin/corrections/${id}/accept`, {
    reason: 'One item went back',
  });
  await tap(/₹2,000 order/);
  await see('−250 points · ₹25');
  await see('One item went back');
  await tap('Back');
  await see('₹75 saved so far');
});

test('a claim survives a restart, being offline and a lost reply, and its refusal gives the reason', async () => {
  const { user, click } = await backend.newEmployee();
  const ref = await click(await backend.merchant());
  moveClock(4 * DAY_MS);
  await backend.moveClock(4 * DAY_MS);
  const asha = await backend.signIn(user.email);
  launchAs(asha);
  await openTab('Rewards');
  await tap(/^Shop visits/);
  await tap(/No order was reported/);
  await tap('Claim missing cashback');
  await tap('Send claim');
  await see('Type the number from the shop’s confirmation.');
  await see('Type an amount, such as 2500.');
  await type('Order number', '#OD-78');
  await type('Order total, without delivery (₹)', '2,000');
  await see('At 5%, that is 1,000 points.');
  await saved('2,000');

  device.launchUrl = `perks://clicks/${ref}/claim`;
  relaunch();
  await screen.findByDisplayValue('#OD-78');
  setOnline(false);
  await tap('Send claim');
  setOnline(true);
  loseReplies(/POST \/cashback-claims/);
  await tap('Send claim');
  await see('The server cannot be reached.');
  device.intercept = undefined;
  await tap('Send claim');
  await see('Claim being checked');

  const [claim, ...others] = (await backend.asOperator('GET', '/admin/claims')).body.items;
  expect([claim.orderId, others]).toEqual(['OD-78', []]);
  await backend.asOperator('POST', `/admin/claims/${claim.id}/reject`, {
    reason: 'The shop has no such order',
  });
  returnToApp();
  await see('The shop has no such order');
  await button('Claim an order');
});
