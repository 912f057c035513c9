import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { count, createdAt, id } from '../db/columns';
import { ledgerEntries, walletId } from '../ledger/tables';
import { isWithdrawer, withdrawnBy } from '../records/withdrawal';
import { searchColumns, searchIndex } from '../search/columns';

export const giftCardProducts = pgTable(
  'gift_card_products',
  {
    id: id(),
    brandKey: text('brand_key').notNull().unique(),
    brand: text('brand').notNull(),
    category: text('category').notNull(),
    denominations: integer('denominations').array().notNull(),
    ...searchColumns(),
  },
  t => [searchIndex('gift_card_products_search', t)],
);

/** Of a card, whatever its expiry. */
export const ON_SALE = 'not issued and not held and withdrawn_by is null and code_hash is not null';

export const giftCards = pgTable(
  'gift_cards',
  {
    id: count('id').primaryKey().generatedAlwaysAsIdentity(),
    productId: uuid('product_id')
      .notNull()
      .references(() => giftCardProducts.id),
    /** Null only for a twin that 0.1.0 let in, which is never sold. */
    codeHash: text('code_hash').unique(),
    /** The code and the PIN, encrypted. */
    sealed: text('sealed').notNull(),
    denomination: integer('denomination').notNull(),
    expiresOn: date('expires_on').notNull(),
    issued: boolean('issued').notNull().default(false),
    withdrawnBy: withdrawnBy(),
    /** Off sale since a backup was restored, until the operator releases it. */
    held: boolean('held').notNull().default(false),
  },
  t => [
    index('gift_cards_by_product').on(t.productId, t.denomination),
    index('gift_cards_held')
      .on(t.id)
      .where(sql`${t.held}`),
    isWithdrawer('gift_cards_withdrawer', t.withdrawnBy),
    index('gift_cards_in_stock')
      .on(t.productId, t.denomination, t.expiresOn, t.id)
      .where(sql.raw(ON_SALE)),
    check('gift_cards_have_value', sql`${t.denomination} > 0`),
  ],
);

export const giftCardOrders = pgTable(
  'gift_card_orders',
  {
    id: id(),
    walletId: walletId(),
    idempotencyKey: text('idempotency_key').notNull(),
    cardId: count('card_id')
      .notNull()
      .unique()
      .references(() => giftCards.id),
    entryId: count('entry_id')
      .notNull()
      .references(() => ledgerEntries.id),
    createdAt: createdAt(),
  },
  t => [
    unique('gift_card_orders_key').on(t.walletId, t.idempotencyKey),
    unique('gift_card_orders_entry').on(t.walletId, t.entryId),
  ],
);
