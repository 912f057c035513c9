import { screen } from '@testing-library/react-native';
import { backend, button, gone, launchAs, see, tap, type } from '../../../testing/app/phone';
import { offerRow } from '../../../testing/client';

test('a featured offer leads Home with its mark, opens, and gives way to a search', async () => {
  const asha = await backend.newEmployee();
  const company = asha.user.company.name;
  const merchant = await backend.merchant();
  await backend.load('offers', [
    offerRow({ merchant, title: 'Laptops', featured: 'yes', companies: company }),
    offerRow({ merchant, title: 'Pencils', featured: '', companies: '' }),
  ]);
  launchAs(asha);
  await button(new RegExp(`^Featured, .*Laptops, Only for ${company}$`));
  expect((await button(/Pencils/)).props.accessibilityLabel).not.toMatch(/Only for/);

  await type('Search offers and brands', 'pencils');
  await gone('Laptops');
  await tap('Clear search');
  await tap(/^Featured, /);
  await button('Get It');
  expect(screen.getByText(`Only for ${company}`)).toBeOnTheScreen();
});

test.each(['Gift cards', 'Price compare', 'Dining', 'Classifieds', 'Work'])(
  '%s is one tap from Home',
  async name => {
    launchAs(await backend.newEmployee());
    await see('Your perks');
    await tap(name);
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  },
);
