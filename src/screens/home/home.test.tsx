import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { backend, button, device, launchAs, see, tap, type } from '../../../testing/app/phone';
import { offerRow } from '../../../testing/client';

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
  await see('Results');
  await see(/Vols/);
  expect(screen.queryByText('Grocery deal 23')).toBeNull();
  expect(device.count('GET /offers')).toBe(2);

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
  const list = () => screen.UNSAFE_getByType(FlatList);
  expect(list().props.data).toHaveLength(20);
  fireEvent(list(), 'endReached');
  await waitFor(() => expect(list().props.data).toHaveLength(25));

  await tap('Basket, Up to 5%');
  expect(await button('Activate Deal')).toBeEnabled();
});
