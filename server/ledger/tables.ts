import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { LARGE_ORDER_POINTS } from '../../contract/cashback.rules';
import { LEDGER_STATUSES, LEDGER_TYPES, type LedgerType } from '../../contract/rewards.rules';
import { count, createdAt, id, instant, keyOf } from '../db/columns';

export const entryStatus = pgEnum('entry_status', LEDGER_STATUSES);

/**
 * Money records hang from a wallet, and only the user's row points to it, so deleting that row
 * unlinks them all. Triggers on the ledger keep the totals here and in `earnings`: nothing else writes them.
 */
export const wallets = pgTable('wallets', {
  id: id(),
  /** The sum of all entries but earnings. */
  movedPoints: count('moved_points').notNull().default(0),
});

export const walletId = () =>
  uuid('wallet_id')
    .notNull()
    .references(() => wallets.id);

/** Kept apart from the wallet's row, so that a long report locks nothing that a redemption needs. */
export const earnings = pgTable('earnings', {
  walletId: walletId().primaryKey(),
  confirmedPoints: count('confirmed_points').notNull(),
  pendingPoints: count('pending_points').notNull(),
});

/** The sum of a wallet's confirmed entries: its balance above zero, and what it owes below. */
export const netPoints = sql`(wallets.moved_points
  + coalesce((select confirmed_points from earnings where wallet_id = wallets.id), 0))`;

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: count('id').primaryKey().generatedAlwaysAsIdentity(),
    walletId: walletId(),
    type: text('type', { enum: LEDGER_TYPES }).notNull(),
    status: entryStatus('status').notNull(),
    points: count('points').notNull(),
    clickRef: text('click_ref').references(keyOf('clicks', text('ref'))),
    merchantId: uuid('merchant_id').references(keyOf('merchants', id())),
    orderKey: text('order_key'),
    /** From 1 for the lines of an order that came after its entry was final. */
    part: smallint('part').notNull().default(0),
    /** As it was written. 0.1.0 kept neither this nor the day. */
    orderId: text('order_id'),
    orderedOn: date('ordered_on'),
    /** Its report has confirmed it, and it is so large that a curator must too. */
    isHeld: boolean('is_held').notNull().default(false),
    amountPaise: count('amount_paise'),
    rateBasisPoints: integer('rate_basis_points'),
    productId: uuid('product_id').references(keyOf('gift_card_products', id())),
    /** A trigger keeps an entry's reversals within its wallet and its points. */
    reversesId: count('reverses_id').references((): AnyPgColumn => ledgerEntries.id),
    /** The user sees it. Erasure empties it, which is the one change that a final entry takes. */
    reason: text('reason'),
    createdAt: createdAt(),
    confirmedAt: instant('confirmed_at'),
  },
  t => {
    const order = sql`${t.clickRef}, ${t.orderKey}, ${t.amountPaise}, ${t.rateBasisPoints}`;
    const final = sql`${t.status} = 'confirmed' and num_nonnulls(${order}) = 0`;
    const byHand = sql`${final} and ${t.reason} is not null and num_nonnulls(${t.merchantId}, ${t.productId}, ${t.reversesId}) = 0`;
    const rules: Record<LedgerType, SQL> = {
      earn: sql`${t.points} >= 0 and num_nulls(${order}, ${t.merchantId}) = 0 and num_nonnulls(${t.productId}, ${t.reversesId}) = 0`,
      redeem: sql`${t.points} < 0 and ${final} and ${t.productId} is not null and ${t.reversesId} is null`,
      reversal: sql`${t.points} <> 0 and ${final} and ${t.reversesId} is not null`,
      adjustment: sql`${t.points} <> 0 and ${byHand}`,
      award: sql`${t.points} > 0 and ${byHand}`,
    };
    const named = (type: string) => sql.raw(`'${type}'`);
    return [
      uniqueIndex('ledger_one_entry_per_order')
        .on(t.merchantId, t.orderKey, t.part)
        .where(sql`${t.orderKey} is not null`),
      index('ledger_by_wallet').on(t.walletId, t.id),
      index('ledger_by_status').on(t.walletId, t.status, t.id),
      index('ledger_by_click')
        .on(t.clickRef)
        .where(sql`${t.clickRef} is not null`),
      index('ledger_pending')
        .on(t.id)
        .where(sql`${t.status} = 'pending'`),
      index('ledger_large')
        .on(t.id)
        .where(
          sql`${t.status} = 'pending' and (is_held or points > ${sql.raw(String(LARGE_ORDER_POINTS))})`,
        ),
      index('ledger_reversals')
        .on(t.reversesId)
        .where(sql`${t.reversesId} is not null`),
      check(
        'ledger_type_is_known',
        sql`${t.type} in (${sql.join(LEDGER_TYPES.map(named), sql`, `)})`,
      ),
      ...LEDGER_TYPES.map(type =>
        check(`ledger_${type}_is_whole`, sql`${t.type} <> ${named(type)} or (${rules[type]})`),
      ),
    ];
  },
);
