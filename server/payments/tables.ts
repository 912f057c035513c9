import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { REFUND_STATES } from '../../contract/payments.rules';
import { createdAt, instant } from '../db/columns';
import { giftCardOrders } from '../giftcards/tables';

/** What Razorpay has told us of each try to pay. Nothing here names a person or a bank card. */
export const payments = pgTable(
  'payments',
  {
    /** Razorpay's. */
    id: text('id').primaryKey(),
    orderId: uuid('order_id')
      .notNull()
      .references(() => giftCardOrders.id),
    state: text('state', { enum: ['failed', 'authorized', 'captured'] }).notNull(),
    amountPaise: integer('amount_paise').notNull(),
    refundedPaise: integer('refunded_paise').notNull(),
    boughtCard: boolean('bought_card').notNull().default(false),
    /** Set once all that is left of it is to go back. */
    refundState: text('refund_state', { enum: REFUND_STATES }),
    refundId: text('refund_id'),
    /** Rises when an operator tries again, which gives the refund a new idempotency key. */
    refundRound: integer('refund_round').notNull().default(0),
    refundFault: text('refund_fault'),
    refundDueAt: instant('refund_due_at'),
    createdAt: createdAt(),
  },
  t => [
    index('payments_by_order').on(t.orderId),
    index('payments_newest').on(t.createdAt, t.id),
    index('payments_owed')
      .on(t.createdAt)
      .where(sql`${t.refundState} <> 'processed'`),
    uniqueIndex('payments_one_buys_the_card')
      .on(t.orderId)
      .where(sql`${t.boughtCard}`),
    check(
      'payments_captured_are_decided',
      sql`(${t.state} = 'captured') = (${t.boughtCard} or ${t.refundState} is not null)`,
    ),
  ],
);
