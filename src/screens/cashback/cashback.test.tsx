import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  button,
  device,
  launchAs,
  openTab,
  pause,
  see,
  setOnline,
  tap,
} from '../../../testing/app/phone';

async function openBrand() {
  const merchant = await backend.merchant({ cashback_rate_pct: 6 });
  launchAs(await backend.newEmployee());
  await openTab('Cashback');
  await tap(`${merchant}, Up to 6% as points`);
}

test('Activate Deal says what happens next, and a double tap opens one tracking link', async () => {
  await openBrand();
  await see('Start with an empty cart');
  await see(/within 72 hours/);
  await see('An order of ₹2,000 earns up to 1,200 points, worth ₹120.');
  const activate = await button('Activate Deal');
  fireEvent.press(activate);
  fireEvent.press(activate);
  await waitFor(() =>
    expect(device.opened).toEqual([expect.stringMatching(/\?sub=[a-z0-9]{20}&/)]),
  );
  expect(device.count('POST /cashback-clicks')).toBe(1);
});

test('acceptance check 3: offline, Activate Deal shows a toast and creates no click', async () => {
  await openBrand();
  setOnline(false);
  await tap('Activate Deal');
  expect(await screen.findByTestId('toast')).toHaveTextContent("You're offline.");
  expect(device.announced).toContain("You're offline.");

  setOnline(true);
  await pause(300);
  expect(device.count('POST /cashback-clicks')).toBe(0);
  expect(device.opened).toEqual([]);
});
