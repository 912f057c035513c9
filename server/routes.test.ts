import { expect, test } from 'vitest';
import { APP_ACCESS } from '../contract/access';
import { ROUTES } from '../contract/routes';
import { offerRow, priceRow } from '../testing/client';
import { plainPicture } from '../testing/pictures';
import { OPERATOR_TOKEN } from '../testing/storage';
import { deployment } from './testing/processes';

test("no route of the app's shows anything of another's, and no log holds a secret", async () => {
  const { launch, mailbox } = await deployment();
  const server = await launch();
  const asha = await server.newEmployee();
  const domain = asha.user.company.name;
  const colleague = await server.signIn(`ravi@${domain}`);
  const outsider = await server.newEmployee();

  const merchant = await server.merchant({ category: 'Hushed' });
  await server.load('offers', [
    offerRow({ merchant, title: 'Only ours', code: 'OURS', companies: domain, lat: 13, lng: 77 }),
  ]);
  const [offer] = await asha.all('/offers');
  await asha.earn(987_654);
  const [[visit], [earning]] = [
    await asha.all('/cashback-clicks'),
    await asha.all('/points/ledger'),
  ];
  const [{ brand }] = await server.cards(2, { pin: '7731904' });
  const product = await asha.product(brand);
  const card = (await asha.redeem(product.id, 500, 'shared-key')).body;

  // How another person would ask each route for Asha's things. A route missing here fails the test.
  const picture = await plainPicture().png().toBuffer();
  const { body: photo } = await asha.upload(picture, 'shared-key');
  // By a third person, whom the colleague may see.
  const mira = await server.signIn(`mira.s@${domain}`);
  const post = await mira.post('Our secret launch');
  const comment = await mira.comment(post, 'Our secret date');
  const ad = await mira.advertise({ title: 'Our secret desk' });
  const thread = await asha.approach(ad, 2718.28);
  const bid = (await asha.get(`/threads/${thread.id}`)).lastMessage;
  await server.load('prices', [priceRow({ merchant, gtin: '036000291452' })]);
  const place = await server.restaurant();
  const review = await mira.do('PUT', `/restaurants/${place.id}/review`, {
    stars: 2,
    text: 'Our secret lunch',
  });
  const table = { restaurantId: place.id, slotAt: new Date(Date.now() + 9e7), partySize: 2 };
  const { body: booking } = await asha.call(
    'POST',
    '/bookings',
    { ...table, phone: '16180339' },
    { 'idempotency-key': 'shared-key' },
  );
  const admin = await server.admin(domain);
  await server.asOperator('POST', `/admin/companies/${asha.user.company.id}/funding`, {
    points: 1e6,
    reason: 'Paid',
  });
  const news = await admin.do('POST', '/admin/announcements', {
    ...{ kind: 'reward', title: 'Our secret plan', body: 'Thanks' },
    awards: [{ email: asha.user.email, points: 314_159 }],
  });

  const order = { productId: product.id, denomination: 500, payMethod: 'points' };
  const probes = {
    'GET /me': [],
    'PATCH /me': ['/me', { locale: 'fr', id: asha.user.id }],
    'GET /offers': [`/offers?merchantId=${offer.merchant.id}&companyId=${asha.user.company.id}`],
    'GET /offers/{id}': [`/offers/${offer.id}`],
    'GET /merchants': [],
    'GET /merchants/{id}': [`/merchants/${offer.merchant.id}`],
    'GET /categories': [],
    'POST /cashback-clicks': [
      '/cashback-clicks',
      { merchantId: offer.merchant.id, offerId: offer.id },
    ],
    'GET /points': [],
    'GET /points/ledger': [`/points/ledger?userId=${asha.user.id}`],
    'GET /giftcard-products': [],
    'GET /giftcard-products/{id}': [`/giftcard-products/${product.id}`],
    'POST /giftcard-orders': ['/giftcard-orders', order, { 'idempotency-key': 'shared-key' }],
    'GET /giftcard-orders': [],
    'GET /giftcard-categories': [],
    'GET /giftcard-orders/{id}': [`/giftcard-orders/${card.id}`],
    'PATCH /giftcard-orders/{id}': [`/giftcard-orders/${card.id}`, { used: true }],
    'POST /giftcard-orders/{id}/cancel': [`/giftcard-orders/${card.id}/cancel`],
    'POST /giftcard-orders/{id}/confirm': [
      `/giftcard-orders/${card.id}/confirm`,
      { razorpay_payment_id: 'pay_1', razorpay_order_id: 'order_1', razorpay_signature: '' },
    ],
    'POST /photos': [
      '/photos',
      picture,
      { 'idempotency-key': 'shared-key', 'content-type': 'image/png' },
    ],
    'GET /colleagues': ['/colleagues?q=mira'],
    'GET /posts': [],
    'GET /posts/{id}': [`/posts/${post.id}`],
    'POST /posts': [
      '/posts',
      { text: 'Mine', photoId: photo.id, recipientIds: [mira.user.id, post.id] },
    ],
    'DELETE /posts/{id}': [`/posts/${post.id}`],
    'PUT /posts/{id}/like': [`/posts/${post.id}/like`],
    'DELETE /posts/{id}/like': [`/posts/${post.id}/like`],
    'GET /posts/{id}/comments': [`/posts/${post.id}/comments`],
    'POST /posts/{id}/comments': [`/posts/${post.id}/comments`, { text: 'Hello' }],
    'GET /comments/{id}': [`/comments/${comment.id}`],
    'DELETE /comments/{id}': [`/comments/${comment.id}`],
    'POST /reports': ['/reports', { type: 'post', id: post.id, reason: 'spam' }],
    'PUT /blocks/{userId}': [`/blocks/${mira.user.id}`],
    'GET /blocks': [],
    'DELETE /blocks/{userId}': [`/blocks/${mira.user.id}`],
    'GET /announcements': [],
    'GET /announcements/latest': [],
    'GET /announcements/{id}': [`/announcements/${news.id}`],
    'GET /insights': [],
    'GET /ads': [],
    'GET /ads/{id}': [`/ads/${ad.id}`],
    'POST /ads': ['/ads', { ...ad, photoIds: [...ad.photoIds, photo.id] }],
    'PATCH /ads/{id}': [`/ads/${ad.id}`, { price: 1 }],
    'DELETE /ads/{id}': [`/ads/${ad.id}`],
    'POST /ads/{id}/threads': [`/ads/${ad.id}/threads`],
    'GET /threads': [],
    'GET /threads/unread': [],
    'GET /threads/{id}': [`/threads/${thread.id}`],
    'POST /threads/{id}/read': [`/threads/${thread.id}/read`],
    'GET /threads/{id}/messages': [`/threads/${thread.id}/messages`],
    'POST /threads/{id}/messages': [`/threads/${thread.id}/messages`, { body: 'Hello' }],
    'POST /messages/{id}/accept': [`/messages/${bid.id}/accept`],
    'POST /messages/{id}/decline': [`/messages/${bid.id}/decline`],
    'GET /offers/nearby': ['/offers/nearby?lat=13.001&lng=77.017'],
    'GET /restaurants': [],
    'GET /restaurants/{id}': [`/restaurants/${place.id}`],
    'GET /cuisines': [],
    'GET /restaurants/{id}/reviews': [`/restaurants/${place.id}/reviews`],
    'GET /restaurants/{id}/review': [`/restaurants/${place.id}/review`],
    'PUT /restaurants/{id}/review': [`/restaurants/${place.id}/review`, { stars: 5 }],
    'DELETE /reviews/{id}': [`/reviews/${review.id}`],
    'POST /bookings': ['/bookings', table, { 'idempotency-key': 'shared-key' }],
    'GET /bookings': [],
    'GET /bookings/{id}': [`/bookings/${booking.id}`],
    'POST /bookings/{id}/cancel': [`/bookings/${booking.id}/cancel`],
    'GET /prices': [],
    'GET /prices/{id}': ['/prices/00036000291452'],
    'GET /barcodes/{code}': ['/barcodes/036000291452'],
    'GET /cashback-clicks': [],
    'GET /cashback-clicks/{id}': [`/cashback-clicks/${visit.id}`],
    'POST /cashback-claims': [
      '/cashback-claims',
      { clickRef: visit.id, orderId: earning.orderId, amount: 1, orderedOn: '2027-01-05' },
    ],
    'GET /points/ledger/{entryId}': [`/points/ledger/${earning.id}`],
    'GET /savings': [],
    'GET /help': [],
    'GET /notifications': [],
    'GET /notifications/unread': [],
    'POST /notifications/read': [],
    'POST /devices': ['/devices', { pushToken: 'shared', platform: 'ios' }],
    'POST /me/deletion-request': [],
    'POST /auth/sign-out': [],
  };
  const { paths } = (await server.call('GET', '/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
  const names = Object.keys(ROUTES);
  const documented = some => some.map(name => name.replace(/:(\w+)/g, '{$1}')).sort();
  expect(routes.sort()).toEqual(documented(names));
  expect(Object.keys(probes).sort()).toEqual(
    documented(names.filter(name => APP_ACCESS.includes(ROUTES[name].access))),
  );

  const personal = [
    asha.user.email,
    photo.id,
    '314159',
    '2718.28',
    thread.id,
    booking.id,
    visit.id,
    'too_early',
    '98765.4',
    '16180339',
    card.id,
    card.code,
    card.pin,
    '987654',
    '1296813',
    '9,87,654',
  ];
  const corporate = [
    'Only ours',
    'OURS',
    'deal%3F',
    '"liveOffers":1',
    domain,
    'Our secret',
    'Mira S',
    post.id,
    asha.user.id,
  ];
  const shownToAsha = [];
  for (const [route, probe] of Object.entries(probes)) {
    const [method, template] = route.split(' ');
    const [path = template, body, headers] = probe;
    for (const token of [undefined, 'junk', OPERATOR_TOKEN]) {
      expect((await server.call(method, path, { token, body, headers })).status, route).toBe(401);
    }
    const endsSession = /deletion|sign-out/.test(route);
    if (!endsSession && method !== 'PATCH')
      shownToAsha.push((await asha.call(method, path, body, headers)).body);
    for (const [person, hidden] of [
      [colleague, personal],
      [outsider, [...personal, ...corporate]],
    ]) {
      const answer = await person.call(method, path, body, headers);
      expect(answer.status, route).toBeLessThan(500);
      for (const secret of hidden) expect(JSON.stringify(answer.body), route).not.toContain(secret);
    }
  }
  // The probes do find these things when it is their owner who asks.
  for (const secret of [...personal, ...corporate])
    expect(JSON.stringify(shownToAsha)).toContain(secret);
  expect(await asha.get('/me')).toEqual(asha.user);
  expect(await asha.all('/giftcard-orders')).toEqual([card]);
  expect(await mira.get(`/comments/${comment.id}`)).toEqual(comment);

  expect(await mira.get(`/restaurants/${place.id}/review`)).toEqual({ review });
  expect(await mira.get(`/ads/${ad.id}`)).toEqual(ad);
  expect(await mira.all(`/threads/${thread.id}/messages`)).toMatchObject([
    { body: 'Hello' },
    { offerStatus: 'open' },
  ]);

  await mailbox.stop();
  await server.start(`mira@${domain}`);
  await server.send('giftcards', `brand,code\n${brand},${card.code}`);
  await server.printed(/mail_unavailable/);
  const signInCode = new RegExp(`\\b${mailbox.codeFor(asha.user.email)}\\b`);
  expect(server.output()).not.toMatch(signInCode);
  for (const secret of [
    card.code,
    card.pin,
    asha.accessToken,
    asha.refreshToken,
    OPERATOR_TOKEN,
    domain,
  ]) {
    expect(server.output()).not.toContain(secret);
  }
});
