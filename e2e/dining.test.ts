import { expect, test } from 'vitest';
import { plainPicture } from '../testing/pictures';
import { axeFaults, inspector } from './audit';
import { openApp, PHONES, startDemo } from './browser';
import { openConsole } from './console';

const demo = await startDemo();

const PEOPLE = {
  english: 'vikram',
  dark: 'farah',
  'french-narrow': 'pooja',
  'canadian-large-text': 'nandini',
};

async function standAt(context, latitude, longitude) {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude, longitude });
}

test.each(Object.keys(PHONES))(
  'dining and nearby deals, with every screen audited: %s',
  async name => {
    const { page, context, errors, say, button, text } = await openApp(
      demo,
      `${PEOPLE[name]}@acme.example`,
      PHONES[name],
    );
    const { look, faults } = inspector(page, `dining/${name}`);
    const last = key => button(key).last().click();
    await button('dining.title').click();
    await page.getByText('Bamboo Steam').first().waitFor();
    await look('by-name');
    await standAt(context, 12.9716, 77.5946);
    await last('location.use');
    await page.getByText(/^300\sm/).waitFor();
    await look('nearest');
    await last('filter.title');
    await button('filter.apply').click({ trial: true });
    await look('filters');
    await last('filter.apply');
    await page
      .getByRole('button', { name: /Banana Leaf/ })
      .first()
      .click();
    await text('dining.directions').waitFor();
    await look('restaurant');
    await button('dining.menuPage').first().click();
    await look('menu');
    await last('viewer.larger');
    await last('common.dismiss');
    await page.getByText('Quick at lunch').scrollIntoViewIfNeeded();
    await look('reviews');
    await last('review.write');
    await page.getByRole('radio').nth(3).click();
    await look('review');
    await last('review.save');
    await button('review.edit').waitFor();
    await last('booking.book');
    await page.getByRole('radio', { name: say('booking.tomorrow') }).click();
    await page.getByRole('radio', { name: '08:00' }).click();
    await look('book');
    await last('booking.request');
    await text('bookingHint.requested').waitFor();
    await look('requested');
    await last('booking.mine');
    await text('booking.upcoming').waitFor();
    await look('bookings');
    await page.goto(demo.url);
    await button('nearby.all').waitFor();
    await look('home');
    await last('nearby.all');
    await text('nearby.hint').waitFor();
    await look('nearby');
    expect([errors, faults]).toEqual([[], []]);
  },
);

test("from Toronto: the list, a request, the restaurant's link, confirmed, and cancelled", async () => {
  const { page, context, errors, button, text } = await openApp(demo, 'ravi@acme.example', {
    timezoneId: 'America/Toronto',
  });
  const { look, faults } = inspector(page, 'dining/toronto');
  await standAt(context, 43.6532, -79.3832);
  await button('nearby.open').click();
  await page
    .getByText(/Café Kaapi · \d+\sm/)
    .last()
    .waitFor();
  await button('common.back').click();
  await button('dining.title').click();
  await page.getByRole('button', { name: /Tandoor Lane.*\d\sm/ }).click();
  await button('booking.book').click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('radio', { name: '20:00' }).click();
  await button('booking.request').dblclick();
  await text('booking.requested').waitFor();

  const [, link] = await demo.printed(
    /Please confirm: table for 2 at Tandoor Lane.*20:00\sIST\nThe restaurant's link: (\S+)/,
  );
  const host = await context.newPage();
  await host.goto(link);
  await host.getByText(/When: .*20:00\sIST/).waitFor();
  await host.screenshot({ path: 'screenshots/dining/toronto/request-page.png' });
  expect(await axeFaults(host)).toEqual([]);
  await host.getByRole('button', { name: 'Confirm' }).click();
  await host.getByRole('heading', { name: 'Confirmed' }).waitFor();

  await page.goto(`${demo.url}notifications`);
  await page.getByRole('button', { name: /Tandoor Lane is confirmed for .*20:00\sIST/ }).click();
  await text('bookingHint.confirmed').waitFor();
  await look('confirmed');
  await button('booking.cancel').click();
  await look('cancel');
  await button('booking.cancelNow').click();
  await text('booking.cancelled').waitFor();
  await demo.printed(/Cancelled: table for 2 at Tandoor Lane.*20:00\sIST/);
  await host.goto(link);
  await host.getByRole('heading', { name: 'Cancelled by the guest' }).waitFor();
  expect([errors, faults]).toEqual([[], []]);
});

test('a curator adds a restaurant with its menu, and answers for one that has no address', async () => {
  const { page, visit, press, field, row, look, errors } = await openConsole(
    demo,
    'curator@perks.example',
  );
  await visit('page.restaurants');
  await press('restaurant.add');
  for (const [key, value] of Object.entries({
    'field.name': 'Aangan',
    'restaurant.cuisine': 'Gujarati',
    'restaurant.address': 'Fort',
    'field.lat': '72.83',
    'field.lng': '18.93',
  }))
    await field(key).fill(value);
  const pages = [600, 700].map(async width => ({
    name: `${width}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await plainPicture(width, 800).jpeg().toBuffer(),
  }));
  await page.locator('input[type=file]').setInputFiles(await Promise.all(pages));
  await page.getByRole('img', { name: 'Page 2' }).waitFor();
  await press('common.save');
  await page.getByText('probably swapped').first().waitFor();
  await look('restaurant-form');
  await field('field.lat').fill('18.93');
  await field('field.lng').fill('72.83');
  await press('common.save');
  await row('Aangan').waitFor();

  await visit('page.bookings');
  await row('Zoya Mirza').waitFor();
  await look('bookings-waiting');
  await press('booking.confirm', row('Zoya Mirza'));
  await press('booking.confirm', page.getByRole('dialog'));
  await demo.printed(/Mail to zoya@acme.example: Your table at Forno Nove is confirmed/);
  await row('Zoya Mirza').waitFor({ state: 'detached' });
  expect(errors).toEqual([]);
});
