import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { GiftCardOrder, OrdersQuery } from '../../contract/payments';
import type { Page } from '../../contract/shared';
import { iso } from '../admin/table';
import type { Context } from '../context';
import { rowOf } from '../db/batched';
import type { Db } from '../db/types';
import { ApiError, notFound } from '../errors';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import { brandColumns } from './products';
import { unsealCard } from './secrets';
import { giftCardProducts, giftCards, giftCardOrders as orders } from './tables';

interface Money {
  isWithBank: boolean;
  refundPaise: number;
  isRefundSent: boolean;
}

/** The table is named, because payments/ builds on this folder. */
const money = sql<Money | null>`case when gift_card_orders.price_paise > 0 then (
  select json_build_object(
    'isWithBank', coalesce(bool_or(state = 'authorized'), false),
    'refundPaise', coalesce(sum(case when refund_state is null then refunded_paise else amount_paise end), 0),
    'isRefundSent', not coalesce(bool_or(refund_state in ('due', 'failed')), false))
  from payments where order_id = gift_card_orders.id) end`;

/** Selects orders with their cards. `with` clauses of the same names may stand in for the tables. */
export function selectOrders(source: Pick<ReturnType<Db['with']>, 'select'>) {
  const { id, seq, revision, status, productId, denomination, pointsUsed, pricePaise } = orders;
  const { razorpayOrderId, cause, reason } = orders;
  const order = rowOf({
    ...{ id, seq, revision, status, productId, denomination, pointsUsed, pricePaise },
    ...{ razorpayOrderId, cause, reason, money },
    ...brandColumns,
    createdAt: iso(orders.createdAt),
    usedAt: sql<string | null>`${iso(orders.usedAt)}`,
    holdsUntil: sql<string | null>`${iso(orders.holdsUntil)}`,
    expiresOn: giftCards.expiresOn,
    sealed: sql<string | null>`${giftCards.sealed}`,
  });
  return source
    .select({ order })
    .from(orders)
    .leftJoin(giftCards, and(eq(giftCards.id, orders.cardId), sql`${status} = 'issued'`))
    .innerJoin(giftCardProducts, eq(giftCardProducts.id, productId));
}

type OrderRow = Awaited<ReturnType<typeof selectOrders>>[number];

export type Orders = ReturnType<typeof createOrders>;

export function createOrders({ database: { db }, keys, razorpay }: Context) {
  const own = (filter: SQL | undefined) =>
    selectOrders(db).where(and(eq(orders.walletId, sql.placeholder('walletId')), filter));
  const pageOf = (name: string, filter?: SQL) =>
    own(and(lt(orders.seq, sql.placeholder('before')), filter))
      .orderBy(desc(orders.seq))
      .limit(sql.placeholder('rows'))
      .prepare(name);
  const pages = {
    issued: pageOf('gift_cards_issued', sql`${orders.status} = 'issued'`),
    all: pageOf('gift_card_orders'),
  };
  const byKey = own(eq(orders.idempotencyKey, sql.placeholder('key'))).prepare('gift_card_order');
  const byId = own(eq(orders.id, sql.placeholder('id'))).prepare('gift_card_order_by_id');

  function toOrder({ order: row }: OrderRow): GiftCardOrder {
    const { pricePaise, razorpayOrderId: orderId, money: paid, sealed } = row;
    const isPending = row.status === 'pending';
    return {
      ...row,
      ...(sealed ? unsealCard(keys, sealed) : { code: null, pin: null }),
      payMethod: pricePaise > 0 ? 'card' : 'points',
      amountPaid: pricePaise / 100,
      holdsUntil: isPending ? row.holdsUntil : null,
      razorpay:
        isPending && razorpay && orderId
          ? {
              keyId: razorpay.keyId,
              orderId,
              amountPaise: pricePaise,
              scriptUrl: razorpay.scriptUrl,
            }
          : null,
      isWithBank: (isPending || row.status === 'failed') && (paid?.isWithBank ?? false),
      refund: paid?.refundPaise
        ? { amount: paid.refundPaise / 100, isSent: paid.isRefundSent }
        : null,
    };
  }

  async function find(walletId: string, id: string): Promise<GiftCardOrder> {
    const [row] = await byId.execute({ walletId, id });
    if (!row) throw notFound('order');
    return toOrder(row);
  }

  return {
    toOrder,
    find,

    async list(
      walletId: string,
      { status, cursor, limit }: OrdersQuery,
    ): Promise<Page<GiftCardOrder>> {
      const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
      const rows = await pages[status].execute({ walletId, before, rows: rowsToFetch(limit) });
      return toPage(rows, limit, ({ order }) => order.seq, toOrder);
    },

    async findByKey(walletId: string, key: string): Promise<GiftCardOrder | undefined> {
      const [row] = await byKey.execute({ walletId, key });
      return row && toOrder(row);
    },

    async markUsed(walletId: string, id: string, isUsed: boolean): Promise<GiftCardOrder> {
      await db
        .update(orders)
        .set({ usedAt: isUsed ? sql`coalesce(${orders.usedAt}, ${new Date()})` : null })
        .where(and(eq(orders.id, id), eq(orders.walletId, walletId), eq(orders.status, 'issued')));
      const order = await find(walletId, id);
      if (order.status !== 'issued') throw notIssued();
      return order;
    },
  };
}

export const notIssued = () => new ApiError('not_issued', 'This order has no card.');

export const orderRoute = (id: string) => `my-gift-cards/${id}`;
