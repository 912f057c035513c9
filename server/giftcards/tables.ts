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

export const giftCardProducts = pgTable('gift_card_products', {
  id: id(),
  brandKey: text('brand_key').notNull().unique(),
  brand: text('brand').notNull(),
  category: text('category').notNull(),
  denominations: integer('denominations').array().notNull(),
});

export const giftCards = pgTable(
  'gift_cards',
  {
    id: count('id').primaryKey().generatedAlwaysAsIdentity(),
    productId: uuid('product_id')
      .notNull()
      .references(() => giftCardProducts.id),
    codeHash: text('code_hash').notNull(),
    /** The code and the PIN, encrypted. */
    sealed: text('sealed').notNull(),
    denomination: integer('denomination').notNull(),
    expiresOn: date('expires_on').notNull(),
    issued: boolean('issued').notNull().default(false),
  },
  t => [
    unique('gift_cards_code').on(t.productId, t.codeHash),
    index('gift_cards_in_stock')
      .on(t.productId, t.denomination, t.expiresOn, t.id)
      .where(sql`not ${t.issued}`),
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
