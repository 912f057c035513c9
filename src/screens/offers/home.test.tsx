import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  button,
  device,
  gone,
  launchAs,
  list,
  pause,
  see,
  tap,
  type,
} from '../../../testing/app/phone';
import { merchantRow, offerRow } from '../../../testing/client';

let asha;
beforeAll(async () => {
  asha = await backend.newEmployee();
  await backend.merchant({ name: 'Basket' });
  await backend.merchant({ name: '{{rate}} & <b>Air</b>', category: 'Travel' });
  await backend.load('offers', [
    ...Array.from({ length: 24 }, (_, i) =>
      offerRow({ merchant: 'Basket', title: `Grocery deal ${i}` }),
    ),
    offerRow({
      merchant: '{{rate}} & <b>Air</b>',
      title: '<b>Vols</b> d’été {{name}} $t(tab.More)',
    }),
  ]);
});

test('search waits for a pause in typing, and ignores accents', async () => {
  launchAs(asha);
  await see('Grocery deal 23');
  const field = screen.getByLabelText('Search offers and brands');
  for (const text of ['e', 'et', 'ete']) fireEvent.changeText(field, text);
  await gone('Grocery deal 23');
  await see(/Vols/);
  // The latest, the featured, and one search.
  expect(device.count('GET /offers')).toBe(3);

  await type('Search offers and brands', '100%_');
  await see('No offers found');
  await tap('Clear search');
  await see('Grocery deal 23');
});

test('a chip narrows the list, and markup in names stays text', async () => {
  launchAs(asha);
  await tap('Travel', 'radio');
  await waitFor(() => expect(screen.queryByText('Grocery deal 23')).toBeNull());
  await tap(/Vols/);
  await see('Opens {{rate}} & <b>Air</b> in your browser.');
  expect(screen.getByText('<b>Vols</b> d’été {{name}} $t(tab.More)')).toBeOnTheScreen();
});

test('the list fetches its next page at the end, and a top brand opens', async () => {
  launchAs(asha);
  await see('Grocery deal 23');
  expect(list().props.data).toHaveLength(20);
  fireEvent(list(), 'endReached');
  await waitFor(() => expect(list().props.data).toHaveLength(25));

  await tap('Basket, Up to 5%');
  await see('Start with an empty cart');
});

test('every category has a chip, and search finds a brand with only offers or only cashback', async () => {
  const luc = await backend.newEmployee();
  const shops = Array.from({ length: 25 }, (_, i) =>
    merchantRow({ name: `Plain ${10 + i}`, category: `Niche ${10 + i}`, cashback_rate_pct: '' }),
  );
  await backend.load('merchants', [...shops, merchantRow({ name: 'Offerless' })]);
  await backend.load(
    'offers',
    shops.map(({ name }) => offerRow({ merchant: name, companies: luc.user.company.name })),
  );
  launchAs(luc);
  await waitFor(() => expect(screen.getAllByRole('radio', { name: /^Niche/ })).toHaveLength(25));

  await type('Search offers and brands', 'offerless');
  await button('Offerless, Up to 5% as points');
  await gone('Grocery deal 23');
  await pause(200);
  expect(screen.queryByText('No offers found')).toBeNull();

  await type('Search offers and brands', 'plain');
  await button('Plain 10, 1 offer');
  await tap('More brands');
  await button('Plain 32, 1 offer');
  await tap('More brands');
  await tap('Plain 34, 1 offer');
  await see('This brand gives no cashback.');
});
