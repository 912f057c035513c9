import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { LEDGER_STATUSES } from '../../contract/rewards.rules';
import { count, createdAt, id, instant, keyOf } from '../db/columns';

export const entryType = pgEnum('entry_type', ['earn', 'redeem']);
export const entryStatus = pgEnum('entry_status', LEDGER_STATUSES);

/**
 * Money records hang from a wallet, and only the user's row points to it, so deleting that row
 * unlinks them all. A trigger on the ledger keeps both totals: nothing else writes them.
 */
export const wallets = pgTable(
  'wallets',
  {
    id: id(),
    balancePoints: count('balance_points').notNull().default(0),
    pendingPoints: count('pending_points').notNull().default(0),
  },
  t => [check('wallets_not_overdrawn', sql`${t.balancePoints} >= 0 and ${t.pendingPoints} >= 0`)],
);

export const walletId = () =>
  uuid('wallet_id')
    .notNull()
    .references(() => wallets.id);

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: count('id').primaryKey().generatedAlwaysAsIdentity(),
    walletId: walletId(),
    type: entryType('type').notNull(),
    status: entryStatus('status').notNull(),
    points: count('points').notNull(),
    clickRef: text('click_ref').references(keyOf('clicks', text('ref'))),
    merchantId: uuid('merchant_id').references(keyOf('merchants', id())),
    orderKey: text('order_key'),
    amountPaise: count('amount_paise'),
    rateBasisPoints: integer('rate_basis_points'),
    productId: uuid('product_id').references(keyOf('gift_card_products', id())),
    createdAt: createdAt(),
    confirmedAt: instant('confirmed_at'),
  },
  t => [
    uniqueIndex('ledger_one_entry_per_order')
      .on(t.merchantId, t.orderKey)
      .where(sql`${t.orderKey} is not null`),
    index('ledger_by_wallet').on(t.walletId, t.id),
    index('ledger_by_status').on(t.walletId, t.status, t.id),
    check(
      'ledger_entry_is_whole',
      sql`case ${t.type}
        when 'earn' then ${t.points} >= 0
          and num_nulls(${t.clickRef}, ${t.merchantId}, ${t.orderKey}, ${t.amountPaise}, ${t.rateBasisPoints}) = 0
        else ${t.points} < 0 and ${t.status} = 'confirmed' and ${t.productId} is not null end`,
    ),
  ],
);
