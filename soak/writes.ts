/** Every kind of write. Each is repeated under its key until it is answered, and then noted as acknowledged. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { DAY_MS, daysFromToday } from '../contract/calendar';
import { DOT, offerRow, priceRow, unique } from '../testing/client';
import { OPERATOR_TOKEN } from '../testing/storage';
import { below, pick } from './random';

const PEOPLE = 12;
const CARD_RUPEES = 10;

export async function prepare(site, stock) {
  const [server] = site.servers;
  const { domain, ...team } = await server.team(
    ...Array.from({ length: PEOPLE }, (_, n) => `P${n} Soak`),
  );
  const merchant = await server.merchant({ cashback_rate_pct: 10, return_window_days: 0 });
  const [{ brand }] = await server.cards(stock, { denomination: CARD_RUPEES });
  const people = [];
  for (const person of Object.values(team)) {
    await person.earn(40_000);
    await person.do('POST', '/devices', { pushToken: person.user.id, platform: 'ios' });
    people.push({ ...person, points: 40_000 });
  }
  await server.asOperator('POST', `/admin/companies/${people[0].user.company.id}/funding`, {
    points: 1e7,
    reason: 'Soak',
  });
  const ads = await Promise.all(people.map(person => person.advertise()));
  return {
    ...{
      people,
      ads,
      merchant: await people[0].merchant(merchant),
      product: await people[0].product(brand),
    },
    admin: await server.admin(domain),
    restaurant: await server.restaurant({ booking_email: 'tables@zest.example' }),
    /** What the servers have acknowledged: each record's id, by its table. */
    made: {
      posts: [],
      comments: [],
      messages: [],
      bookings: [],
      claims: [],
      ads: ads.map(({ id }) => id),
      announcements: [],
      gift_card_orders: [],
    },
    codes: new Map(),
    statuses: new Map(),
    likes: new Set(),
  };
}

export function writesTo(site, world) {
  const { people, made, merchant, product, restaurant } = world;
  const operator = { accessToken: OPERATOR_TOKEN };

  async function send(who, method, path, body, alsoFine = []) {
    const headers = {
      'idempotency-key': randomUUID(),
      ...(Buffer.isBuffer(body) && { 'content-type': 'image/png' }),
    };
    for (;;) {
      const answer = await site.insist(server =>
        server.call(method, path, { token: who.accessToken, body, headers }),
      );
      if (answer.status < 300 || alsoFine.includes(answer.body.error)) return answer.body;
      assert.equal(answer.status, 401, `${method} ${path}: ${JSON.stringify(answer.body)}`);
      const renewed = await site.insist(server => server.refresh(who.refreshToken));
      assert.equal(renewed.status, 200, 'a session was lost');
      Object.assign(who, renewed.body);
    }
  }
  async function create(table, ...request) {
    const record = await send(...request);
    if (record.id) made[table].push(record.id);
    return record;
  }
  const load = async (kind, rows) =>
    assert.equal((await site.insist(server => server.send(kind, rows))).status, 200);
  const click = async person =>
    (await send(person, 'POST', '/cashback-clicks', { merchantId: merchant.id })).clickRef;
  const other = person => pick(people.filter(each => each !== person));
  const order = (person, fields) =>
    create(
      'gift_card_orders',
      person,
      'POST',
      '/giftcard-orders',
      { productId: product.id, denomination: CARD_RUPEES, ...fields },
      ['not_enough_points', 'too_many_pending'],
    );
  const noteCard = ({ id, code }) => code && world.codes.set(id, code);

  return {
    async cashback(person) {
      const row = { order_id: unique('order'), click_ref: await click(person), amount: 300 };
      for (const status of ['pending', 'approved']) await load('orders', [{ ...row, status }]);
      person.points += 300;
      if (below(3) > 0) return;
      await load('orders', [{ ...row, status: 'reversed' }]);
      const [{ id }] = (await send(operator, 'GET', `/admin/corrections?q=${row.order_id}`)).items;
      await send(operator, 'POST', `/admin/corrections/${id}/accept`);
      person.points -= 300;
    },
    async claim(person) {
      const clickRef = await click(person);
      await site.query(
        `update clicks set created_at = now() - interval '4 days' where ref = '${clickRef}'`,
      );
      const { id } = await create('claims', person, 'POST', '/cashback-claims', {
        clickRef,
        orderId: unique('lost'),
        amount: 70,
        orderedOn: daysFromToday(-1),
      });
      await send(operator, 'POST', `/admin/claims/${id}/approve`);
      person.points += 70;
    },
    async adjustment(person) {
      const points = pick([-11, 13]);
      await send(operator, 'POST', '/admin/adjustments', {
        email: person.user.email,
        points,
        reason: 'Soak',
      });
      person.points += points;
    },
    async award(person) {
      await create('announcements', world.admin, 'POST', '/admin/announcements', {
        kind: 'reward',
        title: 'Thanks',
        body: 'All',
        awards: [{ email: person.user.email, points: 17 }],
      });
      person.points += 17;
    },
    redemption: async person => noteCard(await order(person, { payMethod: 'points' })),
    async purchase(person) {
      const points = pick([0, 20]);
      const { id, razorpay } = await order(person, {
        payMethod: 'card',
        points,
        expectedPrice: CARD_RUPEES - points / 10,
      });
      if (!razorpay) return;
      const cancel = async () =>
        noteCard(await send(person, 'POST', `/giftcard-orders/${id}/cancel`));
      if (below(5) === 0) await cancel();
      const proof = site.razorpay.pay(
        razorpay.orderId,
        pick(['captured', 'captured', 'authorized', 'failed']),
      );
      if (below(8) === 0) site.razorpay.pay(razorpay.orderId);
      if (below(4) > 0)
        noteCard(await send(person, 'POST', `/giftcard-orders/${id}/confirm`, proof));
      await cancel();
    },
    async webhook() {
      const recent = site.razorpay.webhooks.slice(-10);
      if (recent.length > 0) await site.insist(server => server.deliver(pick(recent)));
    },
    async post(person) {
      const { id: photoId } = await send(person, 'POST', '/photos', DOT);
      const { id } = await create('posts', person, 'POST', '/posts', {
        text: 'Shipped it',
        photoId,
        recipientIds: [other(person).user.id],
      });
      const fan = other(person);
      await send(fan, 'PUT', `/posts/${id}/like`);
      world.likes.add(`${id} ${fan.user.id}`);
      await create('comments', fan, 'POST', `/posts/${id}/comments`, { text: 'Well done' });
    },
    async ad(person) {
      const { id: photoId } = await send(person, 'POST', '/photos', DOT);
      const { id } = await create('ads', person, 'POST', '/ads', {
        title: 'Desk',
        price: 900,
        category: 'other',
        photoIds: [photoId],
      });
      await send(person, 'PATCH', `/ads/${id}`, { status: 'sold' });
    },
    async message(person) {
      const ad = pick(world.ads.filter(({ seller }) => seller.id !== person.user.id));
      const { id } = await send(person, 'POST', `/ads/${ad.id}/threads`, {});
      await create(
        'messages',
        person,
        'POST',
        `/threads/${id}/messages`,
        pick([{ body: 'Still there?' }, { offerAmount: 2000 }]),
      );
    },
    async booking(person) {
      const slotAt = new Date(Date.now() + DAY_MS + below(50 * DAY_MS));
      const { id } = await create('bookings', person, 'POST', '/bookings', {
        restaurantId: restaurant.id,
        slotAt,
        partySize: 2,
      });
      const status = pick(['requested', 'confirmed', 'declined', 'cancelled']);
      if (status === 'cancelled') await send(person, 'POST', `/bookings/${id}/cancel`);
      else if (status !== 'requested')
        await send(operator, 'POST', `/admin/bookings/${id}/answer`, { status });
      world.statuses.set(id, status);
    },
    review: person =>
      send(person, 'PUT', `/restaurants/${restaurant.id}/review`, { stars: 1 + below(5) }),
    async settings(person) {
      await send(person, 'PATCH', '/me', { locale: pick(['en', 'fr']) });
      await send(person, 'POST', '/notifications/read');
    },
    async catalog() {
      await load('offers', [offerRow({ merchant: merchant.name })]);
      await load('prices', [
        priceRow({ merchant: merchant.name, id: below(50), title: `Kettle ${below(20)}` }),
      ]);
    },
  };
}
