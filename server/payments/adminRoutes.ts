import { and, eq, gte, isNotNull, lte, or, sql, type Column, type SQL } from 'drizzle-orm';
import { isEmail, normalizeEmail } from '../../contract/auth.rules';
import { endOfDay, startOfDay } from '../../contract/calendar';
import { paymentRoutes } from '../../contract/payments.admin';
import { id as anId } from '../../contract/shared';
import { readForm, saveForm } from '../admin/form';
import { iso, readTable } from '../admin/table';
import { logDeeds } from '../audit/log';
import type { App, Context } from '../context';
import { giftCardProducts, giftCardOrders as orders } from '../giftcards/tables';
import { addRoutes } from '../http/routes';
import { text } from '../imports/cells/text';
import { required } from '../imports/columns';
import { holdsWords } from '../search/rows';
import { searchWords } from '../search/words';
import { isStuck, refundAgain } from './refunds';
import { voidOrder } from './settle';
import { payments } from './tables';

const OF_ORDER = {
  email: sql<string | null>`(select email from users where wallet_id = gift_card_orders.wallet_id)`,
  brand: sql<string>`(select brand from gift_card_products where id = gift_card_orders.product_id)`,
  denomination: sql<number>`gift_card_orders.denomination`,
  razorpayOrderId: sql<string | null>`gift_card_orders.razorpay_order_id`,
};

const ofItsOrder = <Value>(column: SQL<Value>) =>
  sql<Value>`(select ${column} from gift_card_orders where gift_card_orders.id = payments.order_id)`;

/** The orders that a search names. Each kind of search has an index. */
function named(typed = ''): SQL | undefined {
  const [q, email] = [typed.trim(), normalizeEmail(typed)];
  if (anId.safeParse(q).success) return eq(orders.id, q);
  if (q.startsWith('order_')) return eq(orders.razorpayOrderId, q);
  if (q.startsWith('pay_'))
    return sql`${orders.id} = (select order_id from payments paid where paid.id = ${q})`;
  if (isEmail(email))
    return sql`${orders.walletId} = any(array(select wallet_id from users where email = ${email} or personal_email = ${email}))`;
  const isBrand = holdsWords(giftCardProducts.searchText, searchWords(q));
  return (
    isBrand &&
    sql`${orders.productId} = any(array(select id from gift_card_products where ${isBrand}))`
  );
}

const within = (createdAt: Column, { from, to }: { from?: string; to?: string }) =>
  and(
    from ? gte(createdAt, startOfDay(from)) : undefined,
    to ? lte(createdAt, endOfDay(to)) : undefined,
  );

const rupees = (paise: Column) => sql<number>`${paise}::float8 / 100`;

export function servePayments(app: App, context: Context): void {
  const { database, jobs } = context;

  addRoutes(app, paymentRoutes, {
    'GET /admin/giftcard-orders'({ query: { q, ...query } }) {
      const { id, status, cause, reason, pointsUsed, createdAt } = orders;
      return readTable(
        database,
        {
          table: orders,
          id: orders.seq,
          sorts: { createdAt: { by: createdAt, order: 'desc' } },
          scope: and(named(q), within(createdAt, query), query.status && eq(status, query.status)),
          searchIn: sql`''`,
          columns: {
            ...{ id, status, cause, reason, pointsUsed, ...OF_ORDER },
            price: rupees(orders.pricePaise),
            createdAt: iso(createdAt),
          },
        },
        query,
      );
    },

    'POST /admin/giftcard-orders/:id/void': request =>
      saveForm(context, request, change => {
        const { id } = request.params;
        const { reason = '' } = readForm(context, { reason: required(text(200)) }, request.body);
        change.write(tx => voidOrder(tx, jobs, id, reason));
        return Promise.resolve({ action: 'order.void', subject: id, subjectId: id, fields: [] });
      }),

    'GET /admin/payments'({ query: { q, refund, ...query } }) {
      const { id, orderId, refundState, refundId, refundFault, createdAt } = payments;
      const isNamed = named(q);
      const refunds = {
        any: or(isNotNull(refundState), sql`${payments.refundedPaise} > 0`),
        stuck: and(sql`${refundState} <> 'processed'`, isStuck()),
      };
      return readTable(
        database,
        {
          table: payments,
          id,
          sorts: { createdAt: { by: createdAt, order: 'desc' } },
          scope: and(
            eq(payments.state, 'captured'),
            within(createdAt, query),
            refund && refunds[refund],
            isNamed && sql`${orderId} in (select ${orders.id} from ${orders} where ${isNamed})`,
          ),
          searchIn: sql`''`,
          columns: {
            ...{ id, orderId, refundState, refundId, refundFault },
            email: ofItsOrder(OF_ORDER.email),
            brand: ofItsOrder(OF_ORDER.brand),
            denomination: ofItsOrder(OF_ORDER.denomination),
            razorpayOrderId: ofItsOrder(OF_ORDER.razorpayOrderId),
            amount: rupees(payments.amountPaise),
            refunded: rupees(payments.refundedPaise),
            isStuck: isStuck(),
            createdAt: iso(createdAt),
          },
        },
        query,
      );
    },

    'POST /admin/payments/:id/refund': ({ actor, params: { id } }) =>
      database.transaction(async tx => {
        await refundAgain(tx, jobs, id);
        await logDeeds(tx, actor, [{ action: 'refund.retry', subject: id }]);
        return { ok: true };
      }),
  });
}
