import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend, device, launchAs, openTab, see, tap } from './phone';

export const ORDER = 'POST /giftcard-orders';
export const CONFIRM = 'Confirm and spend 5,000 points';

let brandNumber = 99;

export async function openCard(points, count = 3, fields = {}) {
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

export async function reachCheckout(points = 20_000, count = 3) {
  const opened = await openCard(points, count);
  await tap('Redeem with points');
  await see('Balance after');
  return opened;
}

/** The app also checks by itself, on each minute. So the fault is mended in the same step as the tap. */
export const checkAgain = mend =>
  waitFor(() => {
    const check = screen.getByRole('button', { name: 'Check again', disabled: false });
    mend();
    fireEvent.press(check);
  });

export async function expectOneCardAndOneDebit({ asha, card }) {
  await see(card.code);
  expect(await asha.all('/giftcard-orders')).toMatchObject([{ code: card.code }]);
  expect((await asha.get('/points')).balance).toBe(15_000);
  await waitFor(() => expect(device.keychain.has('perks.v1.pendingOrder')).toBe(false));
}
