import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { count, id } from '../db/columns';
import { isWithdrawer, withdrawnBy } from '../records/withdrawal';
import { searchColumns } from '../search/columns';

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
  },
  t => [
    index('merchants_by_category').on(t.categoryKey),
    check(
      'merchants_rate_is_tracked',
      sql`${t.rateBasisPoints} is null or (${t.rateBasisPoints} between 1 and 10000 and ${t.trackingUrlTemplate} is not null)`,
    ),
  ],
);

export const merchantId = () => uuid('merchant_id').references(() => merchants.id);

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
    expiresOn: date('expires_on').notNull(),
    verifiedOn: date('verified_on').notNull(),
    /** What "newest" means. */
    listedOn: date('listed_on')
      .notNull()
      .generatedAlwaysAs(sql`coalesce(starts_on, verified_on)`),
    /** Empty for an offer to all companies. */
    companyIds: uuid('company_ids').array().notNull(),
    withdrawnBy: withdrawnBy(),
    ...searchColumns(),
  },
  t => [
    index('offers_newest').on(t.listedOn, t.seq),
    index('offers_by_merchant').on(t.merchantId, t.listedOn, t.seq),
    index('offers_by_expiry').on(t.expiresOn),
    index('offers_private')
      .using('gin', t.companyIds, t.searchGrams)
      .where(sql`${t.companyIds} <> '{}'`),
    index('offers_public_search')
      .using('gin', t.searchGrams)
      .where(sql`${t.companyIds} = '{}'`),
    isWithdrawer('offers_withdrawer', t.withdrawnBy),
  ],
);
