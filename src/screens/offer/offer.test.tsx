import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  button,
  device,
  failWith,
  holdReplies,
  launchAs,
  pause,
  see,
  tap,
} from '../../../testing/app/phone';
import { offerRow } from '../../../testing/client';

const LINK = 'https://shop.example/deal?a=1&b=2';

async function openOffer(merchantFields) {
  const asha = await backend.newEmployee();
  const merchant = await backend.merchant(merchantFields);
  const row = offerRow({
    merchant,
    code: 'SAVE20',
    terms: 'One each.',
    companies: asha.user.company.name,
  });
  await backend.load('offers', [row]);
  launchAs(asha);
  await tap(new RegExp(row.title));
  await see('One each.');
}

test('acceptance check 2: Get It copies the code and opens the merchant', async () => {
  await openOffer({ cashback_rate_pct: '' });
  await see('This offer does not earn cashback.');
  await tap('Get It');
  await waitFor(() => expect(device.opened).toEqual([LINK]));
  expect(device.clipboard).toBe('SAVE20');
  expect(device.announced).toContain('Code copied');
  expect(device.count('POST /cashback-clicks')).toBe(0);
});

test('an offer that earns cashback says so, and opens through the tracking link', async () => {
  await openOffer();
  await see('Also earns up to 5% as points.');
  await tap('Get It');
  await waitFor(() => expect(device.opened).toHaveLength(1));
  expect(new URL(device.opened[0]).searchParams.get('to')).toBe(LINK);
  expect(device.clipboard).toBe('SAVE20');
});

test('when the click fails, the user is told and may go on without cashback', async () => {
  await openOffer();
  device.intercept = () => failWith(503, 'database_unavailable');
  await tap('Get It');
  await see('Cashback could not be activated.');
  expect(device.opened).toEqual([]);
  await tap('Continue without cashback');
  await waitFor(() => expect(device.opened).toEqual([LINK]));
});

test('leaving the offer while its click is out opens no browser later', async () => {
  await openOffer();
  const replies = holdReplies(/clicks/);
  await tap('Get It');
  await waitFor(() => expect(replies.held).toBe(1));
  await tap('Back');
  await waitFor(() => expect(screen.queryByText('One each.')).toBeNull());
  replies.release();
  await pause(200);
  expect(device.opened).toEqual([]);

  await tap(/20% off/);
  expect(await button('Get It')).toBeEnabled();
});
