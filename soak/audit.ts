/** Once all is quiet: is each acknowledged thing there, exactly once? */
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { referenceOf } from '../contract/dining.rules';

const SETTLE_MS = 10 * 60_000;

/** Time passes until the queue is empty. With `isPatient`, it must notice its dead servers' jobs by itself. */
export async function settle({ query }, isPatient) {
  if (!isPatient)
    await query(
      "update pgboss.job set state = 'retry', policy = 'standard' where state = 'active'",
    );
  const earlier = ['created_at', 'holds_until', 'check_at'].map(
    column => `${column} = ${column} - interval '13 hours'`,
  );
  const endsAt = Date.now() + SETTLE_MS;
  for (let round = 0; round < 2; round++) {
    await query(
      `update gift_card_orders set ${earlier}; insert into pgboss.job (name) values ('payment-sweep')`,
    );
    // A push of a deal may be waiting out the night.
    const isWork =
      "state < 'completed' and name not in ('push', 'booking-clock', 'price-feeds') and name !~ '^__'";
    for (
      let left;
      (left = await query(
        `update pgboss.job set start_after = now() where ${isWork} returning name`,
      )).length > 0;
      await sleep(1000)
    )
      assert.ok(
        Date.now() < endsAt,
        `jobs never finished: ${[...new Set(left.map(({ name }) => name))]}`,
      );
  }
}

const sorted = values => [...values].sort();

export async function audit({ query, servers: [server], razorpay, mailbox }, world) {
  const column = async text => sorted((await query(text)).map(row => Object.values(row).join(' ')));
  for (const [table, ids] of Object.entries(world.made)) {
    const which = { messages: 'where body is not null or offer_paise is not null' }[table] ?? '';
    assert.deepEqual(await column(`select id from ${table} ${which}`), sorted(ids), table);
  }
  assert.deepEqual(
    await column('select post_id, user_id from likes'),
    sorted(world.likes),
    'likes',
  );
  assert.deepEqual(
    await column('select id, status from bookings'),
    sorted([...world.statuses].map(each => each.join(' '))),
    'bookings',
  );
  assert.deepEqual(
    await column('select stars, reviews from ratings'),
    await column('select sum(stars), count(*) from reviews having count(*) > 0'),
    'ratings',
  );
  assert.deepEqual(
    await column(
      "select name, output from pgboss.job where state = 'failed' and policy = 'standard'",
    ),
    [],
    'jobs that gave up',
  );

  const mailed = mailbox
    .to('tables@zest.example')
    .map(({ text }) => text)
    .join();
  for (const [id, status] of world.statuses)
    assert.ok(
      status === 'confirmed' || status === 'declined' || mailed.includes(referenceOf(id)),
      `the restaurant never heard of ${id}`,
    );

  const orders = [];
  for (const person of world.people) {
    const asThem = server.actingAs((await server.refresh(person.refreshToken)).body);
    const theirs = await asThem.all('/giftcard-orders?status=all&limit=200');
    const spent = theirs.reduce(
      (sum, { status, pointsUsed }) => sum + (status === 'issued' ? pointsUsed : 0),
      0,
    );
    const { balance, pending, owed } = await asThem.get('/points');
    assert.deepEqual([balance - owed, pending], [person.points - spent, 0], 'points');
    orders.push(...theirs);
  }
  const outstanding = (await server.asOperator('GET', '/admin/outstanding')).body;
  assert.deepEqual(
    await column("select sum(points) from ledger_entries where status = 'confirmed'"),
    [String(Math.round((outstanding.balance - outstanding.owed) * 10))],
    'points outstanding',
  );
  const cards = new Map(orders.flatMap(({ id, code }) => (code ? [[id, code]] : [])));
  for (const [id, code] of world.codes) assert.equal(cards.get(id), code, 'an acknowledged card');
  assert.equal(new Set(cards.values()).size, cards.size, 'a code was issued twice');
  assert.deepEqual(
    await column(
      'select count(*) filter (where issued) issued, count(*) filter (where reserved) from gift_cards',
    ),
    [`${cards.size} 0`],
    'stock',
  );

  // The money that Razorpay still holds is the price of the cards that were bought, to the paisa.
  const razorpayIds = new Map(
    (await query('select razorpay_order_id, id from gift_card_orders')).map(Object.values),
  );
  const payments = [...razorpay.payments.values()];
  const kept = payments
    .filter(({ status }) => status === 'captured')
    .map(({ order_id, amount }) => `${razorpayIds.get(order_id)} ${amount}`);
  const bought = orders.filter(
    ({ status, payMethod }) => status === 'issued' && payMethod === 'card',
  );
  assert.deepEqual(
    sorted(kept),
    sorted(bought.map(({ id, amountPaid }) => `${id} ${amountPaid * 100}`)),
    'payments',
  );

  return {
    cards: cards.size,
    'of them bought': bought.length,
    refunds: razorpay.refunds.size,
    'ledger entries': Number((await query('select count(*) from ledger_entries'))[0].count),
    ...Object.fromEntries(Object.entries(world.made).map(([table, ids]) => [table, ids.length])),
  };
}
