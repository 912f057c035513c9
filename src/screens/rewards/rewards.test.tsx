import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  device,
  launchAs,
  openTab,
  pause,
  returnToApp,
  see,
  tap,
} from '../../../testing/app/phone';

test('acceptance check 4: a reported ₹2,000 order at 5% is 1,000 pending points, and no balance', async () => {
  const merchant = await backend.merchant({ cashback_rate_pct: 5 });
  launchAs(await backend.newEmployee());
  await openTab('Rewards');
  await see('No points yet');
  await tap('Find cashback');
  await tap(`${merchant}, Up to 5% as points`);
  await tap('Activate Deal');
  await waitFor(() => expect(device.opened).toHaveLength(1));
  const order = {
    order_id: 'A',
    click_ref: new URL(device.opened[0]).searchParams.get('sub'),
    amount: 2000,
  };
  await backend.load('orders', [{ ...order, status: 'pending' }]);

  await tap('Back');
  await openTab('Rewards');
  await screen.findByLabelText(
    new RegExp(`^${merchant}, ₹2,000 order at 5%, .*, \\+1,000 points, Pending$`),
  );
  await screen.findByLabelText('Available points, 0, Worth ₹0 in gift cards, 1,000 points pending');
  await tap('Confirmed', 'radio');
  await see('Nothing with this status');

  await backend.load('orders', [{ ...order, status: 'confirmed' }]);
  returnToApp();
  await screen.findByLabelText(/\+1,000 points, Confirmed$/);
  await screen.findByLabelText(
    'Available points, 1,000, Worth ₹100 in gift cards, 0 points pending, ₹100 saved so far',
  );
});

test('the balance agrees with the rows after a change of filter', async () => {
  const asha = await backend.newEmployee();
  const order = {
    order_id: 'A',
    click_ref: await asha.click(await backend.merchant()),
    amount: 2000,
  };
  await backend.load('orders', [{ ...order, status: 'pending' }]);
  launchAs(asha);
  await openTab('Rewards');
  await screen.findByLabelText(/1,000 points, Pending$/);
  await pause(200);

  await backend.load('orders', [{ ...order, status: 'confirmed' }]);
  await tap('Confirmed', 'radio');
  await screen.findByLabelText(/1,000 points, Confirmed$/);
  await screen.findByLabelText(/^Available points, 1,000, .* 0 points pending, ₹100 saved so far$/);
});

test('each type of entry has its own row, and points that are owed are explained', async () => {
  const asha = await backend.newEmployee();
  await asha.earn(5000);
  const [{ brand }] = await backend.cards(1);
  await asha.redeem((await asha.product(brand)).id, 500);
  const wallet = `(select wallet_id from users where id = '${asha.user.id}')`;
  await backend.writeDirectly(`
    insert into ledger_entries (wallet_id, type, status, points, reverses_id, merchant_id, product_id, reason)
      select wallet_id, 'reversal', status, case type when 'earn' then -5000 else 100 end, id, merchant_id, product_id,
        case type when 'earn' then 'Order returned' end
      from ledger_entries where wallet_id = ${wallet};
    insert into ledger_entries (wallet_id, type, status, points, reason) values
      (${wallet}, 'award', 'confirmed', 1500, 'Launch week'), (${wallet}, 'adjustment', 'confirmed', -20, 'Paid twice')`);
  launchAs(asha);
  await openTab('Rewards');
  for (const row of [
    /^Adjustment, Paid twice, .*, −20 points, Confirmed$/,
    /^Award from your company, Launch week, .*, \+1,500 points/,
    /^Shop\w+, Points taken back, Order returned, .*, −5,000 points/,
    new RegExp(`^${brand}, Points returned, .*, \\+100 points`),
    new RegExp(`^${brand}, ₹500 gift card, .*, −5,000 points`),
    /^Available points, 0,/,
  ]) {
    await screen.findByLabelText(row);
  }
  await see('3,420 points owed');
});
