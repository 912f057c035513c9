import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { count, id, instant } from '../db/columns';
import { pointOf } from '../places/columns';
import { isWithdrawer, withdrawnBy } from '../records/withdrawal';
import { searchColumns, searchIndex } from '../search/columns';

export const offerKind = pgEnum('offer_kind', ['corporate', 'coupon']);

export const merchants = pgTable(
  'merchants',
  {
    id: id(),
    nameKey: text('name_key').notNull().unique(),
    name: text('name').notNull(),
    category: text('category').notNull(),
    categoryKey: text('category_key').notNull(),
    url: text('url'),
    logoUrl: text('logo_url'),
    rateBasisPoints: integer('rate_basis_points'),
    trackingUrlTemplate: text('tracking_url_template'),
    returnWindowDays: integer('return_window_days'),
    cashbackTerms: text('cashback_terms'),
    priceFeedUrl: text('price_feed_url'),
    /** The names that it had, which files may go on using. */
    formerKeys: text('former_keys').array().notNull().default([]),
    retired: boolean('retired').notNull().default(false),
    ...searchColumns(),
  },
  t => [
    index('merchants_by_category').on(t.categoryKey, t.id),
    index('merchants_former').using('gin', t.formerKeys),
    searchIndex('merchants_search', t),
    check(
      'merchants_rate_is_tracked',
      sql`${t.rateBasisPoints} is null or (${t.rateBasisPoints} between 1 and 10000 and ${t.trackingUrlTemplate} is not null)`,
    ),
  ],
);

export const merchantId = () => uuid('merchant_id').references(() => merchants.id);

/** Where the console's sorts put an offer that lacks the date. */
export const NOT_VERIFIED = sql.raw(`'0001-01-01'::date`);
export const NO_END = sql.raw(`'9999-12-31'::date`);
/** An open-ended offer has none, since a new check extends it. */
export const OWN_END = sql`(case when is_open_ended then ${NO_END} else expires_on end)`;

export const offers = pgTable(
  'offers',
  {
    id: id(),
    seq: count('seq').generatedAlwaysAsIdentity(),
    refKey: text('ref_key').notNull().unique(),
    merchantId: merchantId().notNull(),
    kind: offerKind('kind').notNull(),
    title: text('title').notNull(),
    discountText: text('discount_text').notNull(),
    terms: text('terms'),
    code: text('code'),
    url: text('url').notNull(),
    startsOn: date('starts_on'),
    /** An open-ended offer's follows from its last verification. */
    expiresOn: date('expires_on'),
    /** Where it ends before that day does. */
    expiresAt: instant('expires_at'),
    isOpenEnded: boolean('is_open_ended').notNull().default(false),
    /** Null while it waits for a curator. */
    verifiedOn: date('verified_on'),
    /** It was verified in the console, which an unchanged row in a file does not undo. */
    isChecked: boolean('is_checked').notNull().default(false),
    featured: boolean('featured').notNull().default(false),
    imageUrl: text('image_url'),
    lat: doublePrecision('lat'),
    lng: doublePrecision('lng'),
    /** A copy of the merchant's, so that no list needs a join to leave it out. */
    merchantRetired: boolean('merchant_retired').notNull().default(false),
    /** What "newest" means. */
    listedOn: date('listed_on').generatedAlwaysAs(sql`coalesce(starts_on, verified_on)`),
    /** Empty for an offer to all companies. */
    companyIds: uuid('company_ids').array().notNull(),
    withdrawnBy: withdrawnBy(),
    ...searchColumns(),
  },
  t => [
    index('offers_newest').on(t.listedOn, t.seq),
    index('offers_featured')
      .on(t.listedOn, t.seq)
      .where(sql`${t.featured}`),
    index('offers_by_merchant').on(t.merchantId, t.listedOn, t.seq),
    index('offers_by_expiry').on(sql`coalesce(${t.expiresOn}, ${NO_END})`, t.seq),
    index('offers_by_verification').on(
      sql`coalesce(${t.verifiedOn}, ${NOT_VERIFIED})`,
      t.seq,
      OWN_END,
    ),
    index('offers_by_title').on(sql`lower(${t.title})`, t.seq),
    index('offers_added').on(t.seq),
    index('offers_waiting')
      .on(t.seq)
      .where(sql`${t.verifiedOn} is null`),
    index('offers_withdrawn')
      .on(t.seq)
      .where(sql`${t.withdrawnBy} is not null or ${t.merchantRetired}`),
    index('offers_nearest')
      .using('gist', pointOf(t))
      .where(sql`${t.lat} is not null`),
    index('offers_timed')
      .on(t.expiresAt)
      .where(sql`${t.expiresAt} is not null`),
    check(
      'offers_verified_have_an_end',
      sql`${t.verifiedOn} is null or ${t.expiresOn} is not null`,
    ),
    index('offers_private')
      .using('gin', t.companyIds, t.searchGrams)
      .where(sql`${t.companyIds} <> '{}'`),
    index('offers_public_search')
      .using('gin', t.searchGrams)
      .where(sql`${t.companyIds} = '{}'`),
    isWithdrawer('offers_withdrawer', t.withdrawnBy),
  ],
);

/** Offers that nobody has been told of, which they will be once it is live. */
export const unannouncedOffers = pgTable('unannounced_offers', {
  offerId: uuid('offer_id')
    .primaryKey()
    .references(() => offers.id, { onDelete: 'cascade' }),
});
