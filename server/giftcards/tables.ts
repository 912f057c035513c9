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
import { CARD_USES, ORDER_CAUSES, ORDER_STATUSES } from '../../contract/giftcards.rules';
import { count, createdAt, id, instant } from '../db/columns';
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
    discountBasisPoints: integer('discount_basis_points').notNull().default(0),
    logoUrl: text('logo_url'),
    use: text('use', { enum: CARD_USES }),
    howToUse: text('how_to_use'),
    terms: text('terms'),
    ...searchColumns(),
  },
  t => [searchIndex('gift_card_products_search', t)],
);

/** Of a card, whatever its expiry. */
export const ON_SALE =
  'not issued and not reserved and not held and withdrawn_by is null and code_hash is not null';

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
    /** For a pending order. A file may still withdraw it, and the order then takes another. */
    reserved: boolean('reserved').notNull().default(false),
    withdrawnBy: withdrawnBy(),
    /** Off sale since a backup was restored, until the operator releases it. */
    held: boolean('held').notNull().default(false),
  },
  t => [
    index('gift_cards_by_product').on(t.productId, t.denomination),
    index('gift_cards_held')
      .on(t.id)
      .where(sql`${t.held}`),
    index('gift_cards_by_expiry')
      .on(t.expiresOn)
      .where(sql`${t.issued}`),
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
    seq: count('seq').generatedAlwaysAsIdentity(),
    /** A trigger raises it with each change that its owner sees. */
    revision: integer('revision').notNull().default(0),
    walletId: walletId(),
    idempotencyKey: text('idempotency_key').notNull(),
    status: text('status', { enum: ORDER_STATUSES }).notNull(),
    productId: uuid('product_id')
      .notNull()
      .references(() => giftCardProducts.id),
    denomination: integer('denomination').notNull(),
    pointsUsed: integer('points_used').notNull(),
    /** Zero for a redemption. */
    pricePaise: integer('price_paise').notNull().default(0),
    /** The card that it holds or was issued. */
    cardId: count('card_id')
      .unique()
      .references(() => giftCards.id),
    /** The last debit of its points. */
    entryId: count('entry_id').references(() => ledgerEntries.id),
    razorpayOrderId: text('razorpay_order_id').unique(),
    holdsUntil: instant('holds_until'),
    /** When Razorpay is next asked about it. */
    checkAt: instant('check_at'),
    cause: text('cause', { enum: ORDER_CAUSES }),
    /** Its owner sees it. Erasure empties it. */
    reason: text('reason'),
    usedAt: instant('used_at'),
    createdAt: createdAt(),
  },
  t => [
    unique('gift_card_orders_key').on(t.walletId, t.idempotencyKey),
    unique('gift_card_orders_entry').on(t.walletId, t.entryId),
    index('gift_card_orders_by_wallet').on(t.walletId, t.seq),
    index('gift_card_orders_newest').on(t.createdAt, t.seq),
    index('gift_card_orders_not_issued')
      .on(t.status, t.createdAt)
      .where(sql`${t.status} <> 'issued'`),
    index('gift_card_orders_to_check')
      .on(t.checkAt)
      .where(sql`${t.checkAt} is not null`),
    check(
      'gift_card_orders_are_whole',
      sql`(${t.pointsUsed} > 0) = (${t.entryId} is not null) and case ${t.status}
        when 'pending' then ${t.cardId} is not null and ${t.pricePaise} > 0 and ${t.holdsUntil} is not null
        when 'issued' then ${t.cardId} is not null
        when 'failed' then ${t.cardId} is null and ${t.cause} is not null
        else ${t.status} = 'refunded' and ${t.cause} is not null end`,
    ),
  ],
);
