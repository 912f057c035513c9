import { afterAll, afterEach } from 'vitest';
import { MINUTE_MS } from '../../contract/calendar';
import { razorpayStandIn } from '../../testing/razorpay';
import { createRazorpay } from '../outside/razorpay';
import { sweepPayments } from '../payments/sweep';
import { advanceClock, startBackend } from './backend';

/** A backend that sells cards through the stand-in for Razorpay. */
export async function startShop() {
  const razorpay = await razorpayStandIn();
  const client = createRazorpay({ ...razorpay.settings, timeoutMs: 1000 });
  const backend = await startBackend(undefined, { razorpay: client });
  await backend.query("delete from pgboss.schedule where name = 'payment-sweep'");
  afterAll(razorpay.close);
  afterEach(() => {
    Object.assign(razorpay.faults, { before: undefined, after: undefined });
    razorpay.behaviour.refundStatus = 'processed';
  });

  /** A new employee, and a brand of ₹1,000 cards at 10% off unless `fields` say otherwise. */
  async function customer({ count = 3, balance = 0, discount = 10, denomination = 1000 } = {}) {
    const asha = await backend.newEmployee();
    if (balance > 0) await asha.earn(balance);
    const cards = await backend.cards(count, { denomination });
    const [{ brand }] = cards;
    await backend.load('giftcard-brands', [{ brand, discount_pct: discount }]);
    const { id: productId } = await asha.product(brand);
    const ask = (points = 0, key) =>
      asha.buy(productId, denomination, ((denomination - points / 10) * (100 - discount)) / 100, {
        points,
        key,
      });
    const ofOrder = ({ id }) => `/giftcard-orders/${id}`;
    return {
      ...asha,
      ...{ cards, brand, productId, ask },
      order: async points => (await ask(points)).body,
      confirm: (order, proof) => asha.call('POST', `${ofOrder(order)}/confirm`, proof),
      cancel: order => asha.do('POST', `${ofOrder(order)}/cancel`),
      /** From the list, which does not ask Razorpay. */
      look: async ({ id }) =>
        (await asha.all('/giftcard-orders?status=all')).find(each => each.id === id),
      balance: async () => (await asha.get('/points')).balance,
      stock: async () =>
        (await backend.asOperator('GET', `/admin/stock?q=${brand}`)).body.items.find(
          each => each.brand === brand,
        ).values[0],
    };
  }

  return {
    backend,
    razorpay,
    customer,
    async bought(fields, points) {
      const asha = await customer(fields);
      const order = await asha.order(points);
      const proof = razorpay.pay(order.razorpay.orderId);
      await asha.confirm(order, proof);
      return { asha, order, proof };
    },
    pay: (order, status) => razorpay.pay(order.razorpay.orderId, status),
    webhookOf: (event, { razorpay_payment_id }) =>
      razorpay.webhooks.findLast(
        each => each.event === event && each.body.includes(razorpay_payment_id),
      ),
    /** Time passes for the orders alone, so that sessions stay open. */
    async sweepAfter(minutes) {
      const earlier = column => `${column} = ${column} - interval '${minutes} minutes'`;
      await backend.query(
        `update gift_card_orders set ${['created_at', 'holds_until', 'check_at'].map(earlier)}`,
      );
      advanceClock(MINUTE_MS / 60);
      await sweepPayments(backend.context);
      await backend.catchUp();
    },
  };
}
