import { DAY_MS } from '../../contract/calendar';
import { priceRow } from '../../testing/client';
import { plainPicture } from '../../testing/pictures';

/** Zubeida does one of everything, with a colleague. All that she writes holds the word "Xylo". */
export async function livedIn(server) {
  const { zubeida, ravi, domain } = await server.team('Zubeida Qureshi', 'Ravi Kumar');
  const admin = await server.admin(domain);
  await zubeida.earn(9000);
  const cards = await server.cards(3);
  const product = await zubeida.product(cards[0].brand);
  const card = (await zubeida.redeem(product.id, 500)).body;

  const photo = (await zubeida.upload(await plainPicture().jpeg().toBuffer())).body;
  const post = await zubeida.post('Xylo post', { photoId: photo.id, recipientIds: [ravi.user.id] });
  const theirs = await ravi.post('Thanks', { recipientIds: [zubeida.user.id] });
  await zubeida.comment(theirs, 'Xylo comment');
  await ravi.comment(theirs, 'Well done @Zubeida Qureshi', zubeida);
  await zubeida.do('PUT', `/posts/${theirs.id}/like`);
  await zubeida.do('POST', '/reports', { type: 'post', id: theirs.id, reason: 'Xylo reason' });
  await ravi.say(
    await ravi.approach(await zubeida.advertise({ title: 'Xylo desk', description: 'Xylo teak' })),
    'Hello',
  );
  await zubeida.say(await zubeida.approach(await ravi.advertise()), 'Xylo message');
  await zubeida.do('POST', '/devices', { pushToken: 'Xylo-token', platform: 'ios' });

  const place = await server.restaurant({
    booking_email: 'tables@zest.example',
    lat: 12.971598765,
  });
  await zubeida.do('PUT', `/restaurants/${place.id}/review`, { stars: 4, text: 'Xylo review' });
  await zubeida.do('POST', '/bookings', {
    restaurantId: place.id,
    slotAt: new Date(Date.now() + 30 * DAY_MS),
    partySize: 2,
    phone: '9845012345',
  });
  await zubeida.get('/offers/nearby?lat=12.97&lng=77.59');
  await server.load('prices', [
    priceRow({ merchant: await server.merchant(), title: 'Café "kettle" \\ (1,5 L)' }),
  ]);

  const { email, company } = zubeida.user;
  await server.asOperator('POST', '/admin/adjustments', {
    email,
    points: 50,
    reason: 'Sorry, Zubeida',
  });
  await server.asOperator('POST', `/admin/companies/${company.id}/funding`, {
    points: 1000,
    reason: 'Paid',
  });
  await admin.do('POST', '/admin/announcements', {
    kind: 'reward',
    title: 'Top seller',
    body: 'Well done',
    awards: [{ email, points: 100 }],
  });
  return { zubeida, ravi, cards, card, product, post, photo };
}
