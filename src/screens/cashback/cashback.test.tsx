import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  button,
  device,
  doubleTap,
  launchAs,
  openTab,
  pause,
  see,
  setOnline,
  tap,
} from '../../../testing/app/phone';
import { merchantRow } from '../../../testing/client';

async function openBrand() {
  const merchant = await backend.merchant({ cashback_rate_pct: 6 });
  launchAs(await backend.newEmployee());
  await openTab('Cashback');
  await tap(`${merchant}, Up to 6% as points`);
  return merchant;
}

test('Activate Deal says what happens next, and a double tap opens one tracking link', async () => {
  await openBrand();
  await see('Start with an empty cart');
  await see(/within 72 hours/);
  await see('An order of ₹2,000 earns up to 1,200 points, worth ₹120.');
  // The first click is answered before the second tap lands.
  await doubleTap('Activate Deal');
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

test('a rate that changed under the screen is shown before the user leaves', async () => {
  const name = await openBrand();
  await see(/earns up to 1,200 points/);
  await backend.load('merchants', [merchantRow({ name, cashback_rate_pct: 2 })]);
  await tap('Activate Deal');
  await see('The rate has changed. It is now up to 2%.');
  await see(/earns up to 400 points/);
  expect(device.opened).toEqual([]);

  await tap('Activate Deal');
  await waitFor(() => expect(device.opened).toHaveLength(1));
  setOnline(false);
  await tap('Back');
  await button(`${name}, Up to 2% as points`);
});

test('a tap after a lost reply repeats its key, and a later one has a new key', async () => {
  await openBrand();
  const refs = [];
  device.intercept = async (request, send) => {
    const response = await send();
    if (request !== 'POST /cashback-clicks') return response;
    if (refs.push((await response.clone().json()).clickRef) === 1) throw new TypeError('Lost');
    return response;
  };
  await tap('Activate Deal');
  await see('Cashback could not be activated.');
  await tap('Activate Deal');
  await tap('Activate Deal');
  await waitFor(() => expect(device.opened).toHaveLength(2));
  expect(refs).toEqual([refs[0], refs[0], expect.not.stringMatching(refs[0])]);
});
