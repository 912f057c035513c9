import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  device,
  gone,
  launchAs,
  loseReplies,
  openTab,
  relaunch,
  saved,
  see,
  setOnline,
  tap,
  type,
} from '../../../testing/app/phone';
import { DOT } from '../../../testing/client';

function inGallery(count) {
  device.picks.gallery = Array.from({ length: count }, (_, n) => `file:///cache/${n}.jpg`);
  for (const uri of device.picks.gallery) device.files.set(uri, DOT);
}
const all = name => screen.queryAllByRole('button', { name });
const photosAre = count =>
  waitFor(() => expect(screen.queryAllByText(/^(Ready|Cover photo)$/)).toHaveLength(count));

async function fillIn(price) {
  await type('Title', 'Teak desk');
  await type('Price (₹)', price);
  await tap('Furniture', 'radio');
}
async function at(link, person) {
  device.launchUrl = `perks://${link}`;
  launchAs(await person);
}

test('acceptance check 8: the 7th photo is refused, and an ad with 2 appears in My ads', async () => {
  const asha = await backend.newEmployee();
  launchAs(asha);
  await tap('Classifieds');
  await see('Nothing is for sale yet');
  await tap('Post an ad');
  await tap('Publish');
  for (const text of [
    'Add at least one photo.',
    'Say what you are selling.',
    'Type an amount, such as 2500.',
    'Choose a category.',
  ])
    await see(text);

  inGallery(7);
  await tap('Choose a photo');
  await see('There is no room for more photos.');
  await photosAre(6);
  expect([device.count('POST /photos'), all('Choose a photo')]).toEqual([6, []]);
  for (let left = 5; left >= 2; left--) {
    fireEvent.press(all('Remove the photo')[0]);
    await photosAre(left);
  }
  await fillIn('1,00,000');
  await tap('Publish');
  await screen.findByRole('heading', { name: 'My ads' });
  await screen.findByRole('button', { name: /₹1,00,000.*Teak desk/ });
  expect(await asha.all('/ads')).toMatchObject([
    { price: 100_000, category: 'furniture', photoIds: { length: 2 } },
  ]);
});

test('the fourth of six uploads fails: the form and the other five are kept, through a restart and a lost reply too', async () => {
  const asha = await backend.newEmployee();
  await at('new-ad', asha);
  await fillIn('₹ 2 500');
  let uploads = 0;
  device.intercept = (request, send) =>
    request === 'POST /photos' && ++uploads === 4 ? Promise.reject(new TypeError('Lost')) : send();
  inGallery(6);
  await tap('Choose a photo');
  await see(/^Not sent\./);
  await photosAre(5);
  expect(screen.getByRole('button', { name: 'Waiting for the photos' })).toBeDisabled();
  await tap('Send the photo again');
  await photosAre(6);
  await waitFor(() => expect(device.plainText().match(/"url"/g)).toHaveLength(6));

  relaunch();
  await photosAre(6);
  loseReplies(/POST \/ads/);
  await tap('Publish');
  await see(/may not be saved/);
  device.intercept = undefined;
  await tap('Publish');
  await screen.findByRole('heading', { name: 'My ads' });
  expect([uploads, await asha.all('/ads')]).toMatchObject([
    7,
    [{ title: 'Teak desk', price: 2500, photoIds: { length: 6 } }],
  ]);
});

test('the owner reorders photos and changes the price, marks it sold, puts it back and deletes it', async () => {
  const asha = await backend.newEmployee();
  const photoIds = await Promise.all([1, 2].map(async () => (await asha.upload(DOT)).body.id));
  const { id } = await asha.advertise({ photoIds });
  await at('my-ads', asha);
  await tap(/Desk/);
  await tap('Edit');
  await tap('Move the photo up');
  await type('Price (₹)', '2500,50');
  await asha.do('PATCH', `/ads/${id}`, { title: 'Table' });
  await tap('Save');
  await see('₹2,500.50');
  expect(await asha.get(`/ads/${id}`)).toMatchObject({
    title: 'Table',
    photoIds: photoIds.toReversed(),
  });
  expect(all('Make offer')).toEqual([]);

  await tap('Mark sold');
  await see('Sold');
  await tap('Put back on sale');
  await gone('Sold');
  await tap('Delete your ad');
  await tap('Delete');
  await see('You have no ads');
});

test('the filter sheet narrows the grid, and the list opens offline', async () => {
  const { asha, ravi } = await backend.team('Asha', 'Ravi');
  await ravi.advertise();
  await ravi.advertise({ title: 'Atlas', category: 'books', price: 1500 });
  await ravi.advertise({ title: 'Comics', category: 'books', price: 200 });
  launchAs(asha);
  await openTab('More');
  await tap('Classifieds');
  await saved('Comics');
  await tap('Filters');
  await tap('Books', 'checkbox');
  await type('Lowest price (₹)', '1,000');
  await type('Highest price (₹)', '900');
  await tap('Apply');
  await see('This is below the lowest price.');
  await type('Highest price (₹)', '');
  await tap('Apply');
  await see('Filters · 2');
  await see('Atlas');
  expect([screen.queryByText('Desk'), screen.queryByText('Comics')]).toEqual([null, null]);

  setOnline(false);
  device.launchUrl = 'perks://ads';
  relaunch();
  await tap(/Comics/);
  await see('Teak');
});

test('acceptance check 9: 3,500 on 3,000 is refused, and 2,500 makes a card and notifies the seller', async () => {
  const { asha, ravi } = await backend.team('Asha', 'Ravi');
  await asha.do('POST', '/devices', { pushToken: 'seller', platform: 'android' });
  await at(`ads/${(await asha.advertise()).id}`, ravi);
  await tap('Make offer');
  await type('Your offer (₹)', '3,500');
  await tap('Send offer');
  await see('An offer must be below ₹3,000.');
  await type('Your offer (₹)', '2,500');
  await tap('Offer ₹2,500');
  await see('Offer: ₹2,500');
  await see('Waiting for an answer');
  expect(all('Accept')).toEqual([]);
  await waitFor(() =>
    expect(backend.fcm.to('seller')).toMatchObject([
      { notification: { body: 'Ravi made an offer for “Desk”.' } },
    ]),
  );
  await waitFor(() => expect(backend.mailbox.to(asha.user.email)).toHaveLength(2));
});

test('an ad that is reserved under an open offer form says so on the field', async () => {
  const { asha, ravi, mira } = await backend.team('Asha', 'Ravi', 'Mira');
  const ad = await asha.advertise();
  await at(`ads/${ad.id}/offer`, ravi);
  await type('Your offer (₹)', '2000');
  const [offer] = await mira.messages(await mira.approach(ad, 2900));
  await asha.do('POST', `/messages/${offer.id}/accept`);
  await tap('Offer ₹2,000');
  await see('This item is reserved.');
  expect(screen.getByLabelText('Your offer (₹)')).toHaveDisplayValue('2000');
});
