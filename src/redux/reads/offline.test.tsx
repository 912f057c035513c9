import { screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, daysFromToday } from '../../../contract/calendar';
import {
  backend,
  device,
  failWith,
  holdReplies,
  launchAs,
  moveClock,
  openTab,
  pause,
  relaunch,
  saved,
  see,
  setOnline,
  tap,
} from '../../../testing/app/phone';
import { offerRow } from '../../../testing/client';

/** An employee who has opened Home once, and owns a card that she has never looked at on this phone. */
async function afterOneVisit() {
  const asha = await backend.newEmployee();
  await asha.earn(7000);
  const [card] = await backend.cards(1);
  await asha.redeem((await asha.product(card.brand)).id, 500);
  const shared = { merchant: await backend.merchant(), companies: asha.user.company.name };
  await backend.load('offers', [
    offerRow({ ...shared, title: 'Lasting' }),
    offerRow({ ...shared, title: 'Fleeting', expires_on: daysFromToday(1) }),
  ]);
  launchAs(asha);
  await see('Lasting');
  for (const text of [
    'Lasting',
    'balance',
    'GET /merchants',
    'GET /categories',
    'GET /giftcard-orders',
    'perks.v2.card.',
  ])
    await saved(text);
  return { asha, card, shared };
}

test('offline after a restart, lists stay readable, show their age, and offers still expire', async () => {
  await afterOneVisit();
  setOnline(false);
  moveClock(3 * DAY_MS + 60_000);
  relaunch();
  await see('Lasting');
  await see("You're offline.");
  await see('Updated 3 days ago');
  expect(screen.queryByText('Fleeting')).toBeNull();

  await openTab('Cashback');
  await see('Connect to the internet to see this.');
  setOnline(true);
  await see('Up to 5% as points');
});

test('gift cards open offline, and no code or token is in plain storage', async () => {
  const { asha, card } = await afterOneVisit();
  setOnline(false);
  relaunch();
  await openTab('Rewards');
  await tap(/^My gift cards/);
  await see(card.code);
  await see('004271');
  const plain = device.plainText();
  for (const secret of [
    card.code,
    Buffer.from(card.code).toString('hex'),
    asha.accessToken,
    asha.refreshToken,
  ])
    expect(plain).not.toContain(secret);
});

test('after a restart, gift cards show their age offline, and a retry on a 5xx', async () => {
  const { card } = await afterOneVisit();
  setOnline(false);
  moveClock(3 * DAY_MS + 60_000);
  relaunch();
  await openTab('Rewards');
  await tap(/^My gift cards/);
  await see(card.code);
  await see('Updated 3 days ago');

  device.intercept = () => failWith(500, 'internal');
  setOnline(true);
  await see('Something went wrong on our side.');
  expect(screen.getByText(card.code)).toBeOnTheScreen();
  device.intercept = undefined;
  await tap('Try again');
  await waitFor(() => expect(screen.queryByText('Something went wrong on our side.')).toBeNull());
});

test('opened again, Home shows its content before any reply, and no request waits on another', async () => {
  const { shared } = await afterOneVisit();
  await backend.load('offers', [offerRow({ ...shared, title: 'Brand new' })]);
  const replies = holdReplies(/./);
  device.requests = [];
  relaunch();
  await see('Lasting');
  await see('Top brands');
  await screen.findByLabelText('Your balance: 2,000 points');
  await waitFor(() => expect(replies.held).toBe(10));
  const beforeAnyReply = [...device.requests];

  replies.release();
  await see('Brand new');
  expect(device.requests).toEqual(beforeAnyReply);
});

test.each([
  ['a 5xx', 'Something went wrong on our side.', () => failWith(500, 'internal')],
  [
    'ten seconds of silence',
    'The server cannot be reached.',
    (_request, _send, { signal }) =>
      new Promise((_, fail) => signal.addEventListener('abort', fail)),
  ],
])('%s keeps the list and offers a retry', async (_, message, fault) => {
  const { shared } = await afterOneVisit();
  await backend.load('offers', [offerRow({ ...shared, title: 'Brand new' })]);
  device.intercept = fault;
  relaunch();
  await see(message);
  expect(screen.getByText('Lasting')).toBeOnTheScreen();

  await pause(300); // Home's other requests fail too.
  device.intercept = undefined;
  await tap('Try again');
  await see('Brand new');
  await waitFor(() => expect(screen.queryByText(message)).toBeNull());
});
