import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { AD_CATEGORIES, AD_STATUSES, OFFER_STATUSES } from '../../contract/ads.rules';
import { companyId } from '../companies/tables';
import { id, instant } from '../db/columns';
import { users } from '../people/tables';
import { written } from '../people/written';

/** Its author is the seller. A deleted one keeps only what its threads show. */
export const ads = pgTable(
  'ads',
  {
    ...written(),
    title: text('title').notNull(),
    description: text('description').notNull(),
    pricePaise: integer('price_paise').notNull(),
    category: text('category', { enum: AD_CATEGORIES }).notNull(),
    photoIds: uuid('photo_ids').array().notNull(),
    status: text('status', { enum: AD_STATUSES }).notNull().default('active'),
    /** A search reads only its company's listed ads, so it needs no index. */
    searchText: text('search_text').notNull(),
  },
  t => [
    index('ads_listed')
      .on(t.companyId, t.seq)
      .where(sql`${t.status} in ('active', 'reserved')`),
    unique('ads_key').on(t.authorId, t.idempotencyKey),
  ],
);

const party = (name: string) => uuid(name).references(() => users.id, { onDelete: 'set null' });

/** It outlives its ad, and either of its people. */
export const threads = pgTable(
  'threads',
  {
    id: id(),
    companyId: companyId(),
    adId: uuid('ad_id').references(() => ads.id, { onDelete: 'set null' }),
    buyerId: party('buyer_id'),
    sellerId: party('seller_id'),
    /** Messages are numbered under this row's lock, so they commit in the order of their numbers. */
    lastNumber: integer('last_number').notNull().default(0),
    /** The last number that each has read. The buyer's interest counts as number 0. */
    buyerRead: integer('buyer_read').notNull().default(0),
    sellerRead: integer('seller_read').notNull().default(-1),
    activeAt: instant('active_at').notNull(),
  },
  t => [
    unique('threads_once').on(t.adId, t.buyerId),
    index('threads_by_buyer').on(t.buyerId),
    index('threads_by_seller').on(t.sellerId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    ...written(),
    threadId: uuid('thread_id')
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    number: integer('number').notNull(),
    body: text('body'),
    offerPaise: integer('offer_paise'),
    offerStatus: text('offer_status', { enum: OFFER_STATUSES }),
    isReplaced: boolean('is_replaced').notNull().default(false),
  },
  t => [
    unique('messages_in_order').on(t.threadId, t.number),
    unique('messages_key').on(t.authorId, t.idempotencyKey),
    uniqueIndex('messages_standing_offer')
      .on(t.threadId)
      .where(sql`${t.offerStatus} in ('open', 'accepted')`),
    check(
      'messages_are_text_or_offer',
      sql`(${t.body} is null) = (${t.offerPaise} is not null) and (${t.body} is null) = (${t.offerStatus} is not null)`,
    ),
  ],
);
