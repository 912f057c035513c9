import { screen, waitFor } from '@testing-library/react-native';
import { daysFromToday } from '../../../contract/calendar';
import {
  backend,
  button,
  device,
  failWith,
  holdReplies,
  launchAs,
  openSettings,
  pause,
  relaunch,
  saved,
  see,
  setOnline,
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
  return row;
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
  await screen.findByRole('button', { name: 'Get It', disabled: false });
});

test('an offer leads to its brand', async () => {
  const { merchant } = await openOffer({ cashback_rate_pct: '' });
  await tap(`More from ${merchant}`);
  await see('This brand gives no cashback.');
});

describe.each([
  ['withdrawn', async () => ({ expires_on: daysFromToday(-1) }), 'Expired'],
  ["made another company's", async () => ({ companies: await backend.company() }), 'Not available'],
])('an offer that was %s', (_, change, verdict) => {
  test('leaves every list and the offline copy once it is opened', async () => {
    const row = await openOffer();
    await saved('SAVE20');
    await tap(`More from ${row.merchant}`);
    await button(new RegExp(row.title));
    await saved('merchantId');
    await backend.load('offers', [{ ...row, ...(await change()) }]);
    device.intercept = (request, send) =>
      request === 'GET /offers' ? failWith(500, 'internal') : send();
    await tap('Back');
    await see(verdict);
    await tap('Back');
    await see('Your perks');
    expect(screen.queryByText(row.title)).toBeNull();
    await waitFor(() => expect(device.plainText()).not.toContain('SAVE20'));

    setOnline(false);
    device.launchUrl = `perks://brands/${/"merchantId":"(.+?)"/.exec(device.plainText())[1]}`;
    relaunch();
    await see('No offers right now');
    expect(screen.queryByText(row.title, { includeHiddenElements: true })).toBeNull();
  });

  test.each([
    ['Get It', { cashback_rate_pct: '' }],
    ['Get It', {}],
    ['Coupon code, SAVE20, Copy', {}],
  ])(
    'gives no code to a tap on "%s" from a screen that was already open (%j)',
    async (control, merchant) => {
      const row = await openOffer(merchant);
      await backend.load('offers', [{ ...row, ...(await change()) }]);
      await tap(control);
      await see(verdict);
      await pause(100);
      expect([device.clipboard, device.opened]).toEqual(['', []]);
    },
  );
});

test('a saved offer without cashback can be used offline', async () => {
  await openOffer({ cashback_rate_pct: '' });
  setOnline(false);
  await tap('Get It');
  await waitFor(() => expect([device.clipboard, device.opened]).toEqual(['SAVE20', [LINK]]));
});

test('a clipboard that throws is reported, and the shop and Sign out still work', async () => {
  await openOffer();
  device.isClipboardBroken = true;
  await tap('Get It');
  await see('Could not copy. Please type it in instead.');
  await waitFor(() => expect(device.opened).toHaveLength(1));
  await tap('Back');
  await openSettings();
  await tap('Sign out');
  await screen.findByLabelText('Work email');
});
