/** Random payments on two servers that are killed as they work. Afterwards every paisa and point has one place. */
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { razorpayStandIn } from '../../testing/razorpay';
import { queryOnce } from '../../testing/storage';
import { deployment } from '../testing/processes';

const [STOCK, BALANCE, STEPS] = [25, 12_000, 400];

test.each([1, 2])(
  'every captured paisa is one card or one refund, and every held point is spent or restored (seed %i)',
  async seed => {
    const numbers = fc.sample(fc.noBias(fc.nat(1e6)), { seed, numRuns: 20 * STEPS });
    const pick = items => items[numbers.pop() % items.length];
    const razorpay = await razorpayStandIn();
    onTestFinished(razorpay.close);
    const { launch, storage } = await deployment();
    const query = text => queryOnce(storage.databaseUrl, text);
    const servers = [await launch(razorpay.env), await launch(razorpay.env)];

    const [{ brand }] = await servers[0].cards(STOCK, { denomination: 100 });
    await servers[0].load('giftcard-brands', [{ brand, discount_pct: 10 }]);
    const people = [];
    for (let n = 0; n < 6; n++) people.push(await servers[0].newEmployee());
    for (const person of people) await person.earn(BALANCE);
    const { id: productId } = await people[0].product(brand);

    const [placed, proofs, codesSeen] = [[], [], new Map()];
    const note = ({ body }) =>
      body.code && codesSeen.set(body.code, new Set(codesSeen.get(body.code)).add(body.id));
    const recent = items => pick(items.slice(-8));
    const asOwner = ({ person }) => pick(servers).actingAs(person);
    const age = minutes => {
      const earlier = column => `${column} = ${column} - interval '${minutes} minutes'`;
      return query(`update gift_card_orders set ${['created_at', 'holds_until', 'check_at'].map(earlier)}
      where id in (select id from gift_card_orders for no key update skip locked);
      insert into pgboss.job (name) values ('payment-sweep')`);
    };

    async function buy() {
      const [person, points] = [pick(people), pick([0, 0, 200, 500])];
      const { body } = await pick(servers)
        .actingAs(person)
        .buy(productId, 100, 90 - points * 0.09, { points });
      if (body.razorpay) placed.push({ person, ...body });
    }
    function pay() {
      const order = recent(placed);
      proofs.push({
        order,
        proof: razorpay.pay(
          order.razorpay.orderId,
          pick(['captured', 'captured', 'authorized', 'failed']),
        ),
      });
    }
    async function confirm({ order, proof } = recent(proofs)) {
      note(await asOwner(order).call('POST', `/giftcard-orders/${order.id}/confirm`, proof));
    }
    // Most webhooks are never picked, and some are picked again and again.
    const webhook = () => pick(servers).deliver(pick([pick, recent])(razorpay.webhooks));
    const ACTIONS = [
      ...[buy, buy, buy, buy, pay, pay, pay, confirm, confirm, webhook, webhook, webhook, webhook],
      async () => note(await asOwner({ person: pick(people) }).redeem(productId, 100)),
      (order = recent(placed)) =>
        asOwner(order).call('POST', `/giftcard-orders/${order.id}/cancel`),
      () =>
        pick(servers).asOperator('POST', `/admin/giftcard-orders/${pick(placed).id}/void`, {
          reason: 'Bad',
        }),
      (payment = pick([...razorpay.payments.values()])) =>
        payment.status === 'failed' && razorpay.move(payment.id, 'captured'),
      (payment = pick([...razorpay.payments.values()])) =>
        payment.status === 'captured' &&
        razorpay.refund(
          payment.id,
          Math.min(pick([1000, 9000]), payment.amount - payment.amount_refunded),
        ),
      () => age(pick([1, 6])),
    ];

    // Once the stock has run out, every order that can be picked gets paid. This buyer walks away.
    await buy();
    const abandoned = placed.pop();
    await buy();
    pay();
    for (let step = 0; step < STEPS; step += 4) {
      // A request that a kill cuts off is lost, as its user's would be.
      const running = [1, 2, 3, 4]
        .map(async () => pick(ACTIONS)())
        .map(action =>
          action.catch(error => {
            if (!(error instanceof TypeError && /fetch failed|terminated/.test(error.message)))
              throw error;
          }),
        );
      if (step % 80 === 40) {
        const at = pick([0, 1]);
        await new Promise(resolve => setTimeout(resolve, pick([2, 5, 10])));
        await servers[at].stop('SIGKILL');
        servers[at] = await launch(razorpay.env);
      }
      await Promise.all(running);
    }

    // Time passes until nothing is left to do. A dead server's jobs are freed at once, and not after 90 s.
    await query(
      "update pgboss.job set state = 'retry', policy = 'standard' where state = 'active'",
    );
    const busy =
      "select from pgboss.job where name in ('payment-sweep', 'refund') and state < 'completed'";
    for (let round = 0; round < 2; round++) {
      await age(13 * 60);
      await query("update pgboss.job set start_after = now() where state < 'active'");
      await expect.poll(() => query(busy), { timeout: 90_000, interval: 300 }).toEqual([]);
    }

    const orders = [];
    for (const person of people) {
      const asThem = servers[0].actingAs(person);
      const theirs = await asThem.all('/giftcard-orders?status=all');
      const spent = theirs.reduce(
        (sum, order) => sum + (order.status === 'issued' ? order.pointsUsed : 0),
        0,
      );
      expect((await asThem.get('/points')).balance).toBe(BALANCE - spent);
      orders.push(...theirs);
    }
    const stored = await query('select id, razorpay_order_id from gift_card_orders');
    const records = await query('select id, bought_card from payments');
    for (const { id, status, payMethod, amountPaid } of orders) {
      const { razorpay_order_id } = stored.find(row => row.id === id);
      const kept = [...razorpay.payments.values()].filter(
        each => each.order_id === razorpay_order_id && each.status === 'captured',
      );
      const isPaidCard = status === 'issued' && payMethod === 'card';
      expect(
        kept.map(({ amount }) => amount),
        `${status} ${id}`,
      ).toEqual(isPaidCard ? [amountPaid * 100] : []);
      for (const payment of kept)
        expect(records).toContainEqual({ id: payment.id, bought_card: true });
    }

    orders.forEach(body => note({ body }));
    expect([...codesSeen.values()].filter(owners => owners.size > 1)).toEqual([]);
    const [stock] = await query(
      'select count(*) filter (where issued)::int as issued, count(*) filter (where reserved)::int as reserved from gift_cards',
    );
    const [{ ordered }] = await query(
      'select count(card_id)::int as ordered from gift_card_orders',
    );
    expect(stock).toEqual({ issued: ordered, reserved: 0 });
    expect(new Set(orders.map(order => order.status))).toEqual(
      new Set(['issued', 'failed', 'refunded']),
    );
    expect(orders.find(({ id }) => id === abandoned.id).cause).toBe('lapsed');
    expect(orders.map(order => order.cause)).toEqual(
      expect.arrayContaining(['voided', 'unfilled']),
    );
  },
  240_000,
);
