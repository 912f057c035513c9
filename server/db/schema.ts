/** After a change here, `npm run db:generate` writes the migration. */
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { LEDGER_STATUSES, LOCALES } from '../../contract/rules';

const id = () => uuid('id').primaryKey().defaultRandom();
const count = (name: string) => bigint(name, { mode: 'number' });
const instant = (name: string) => timestamp(name, { withTimezone: true });
const createdAt = () => instant('created_at').notNull().defaultNow();

export const locale = pgEnum('locale', LOCALES);
export const offerKind = pgEnum('offer_kind', ['corporate', 'coupon']);
export const entryType = pgEnum('entry_type', ['earn', 'redeem']);
export const entryStatus = pgEnum('entry_status', LEDGER_STATUSES);

export const instance = pgTable(
  'instance',
  {
    singleton: boolean('singleton').primaryKey().default(true),
    secretFingerprint: text('secret_fingerprint').notNull(),
    /** Rises with each import that changes merchants or offers, which retires cached pages. */
    catalogVersion: integer('catalog_version').notNull().default(0),
  },
  t => [check('instance_one_row', sql`${t.singleton}`)],
);

export const companies = pgTable('companies', {
  id: id(),
  nameKey: text('name_key').notNull().unique(),
  name: text('name').notNull(),
  country: text('country'),
});

const companyId = () =>
  uuid('company_id')
    .notNull()
    .references(() => companies.id);

export const companyDomains = pgTable('company_domains', {
  domain: text('domain').primaryKey(),
  companyId: companyId(),
});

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

const walletId = () =>
  uuid('wallet_id')
    .notNull()
    .references(() => wallets.id);

export const users = pgTable('users', {
  id: id(),
  companyId: companyId(),
  walletId: walletId().unique(),
  email: text('email').notNull().unique(),
  locale: locale('locale').notNull(),
  deletionRequestedAt: instant('deletion_requested_at'),
});

export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The number of the newest refresh token. */
    generation: integer('generation').notNull().default(0),
    expiresAt: instant('expires_at').notNull(),
  },
  t => [index('sessions_by_user').on(t.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  triesLeft: integer('tries_left').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

export const rateCounters = pgTable('rate_counters', {
  keyHash: text('key_hash').primaryKey(),
  uses: integer('uses').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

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

const merchantId = () => uuid('merchant_id').references(() => merchants.id);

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
    searchText: text('search_text').notNull(),
    searchGrams: smallint('search_grams').array().notNull(),
  },
  t => [
    index('offers_newest').on(t.listedOn, t.seq),
    index('offers_by_merchant').on(t.merchantId, t.listedOn, t.seq),
    index('offers_by_expiry').on(t.expiresOn),
    index('offers_by_company').using('gin', t.companyIds),
    // A company's private offers are few, so only the public ones are indexed for search.
    index('offers_search')
      .using('gin', t.searchText.op('gin_trgm_ops'))
      .where(sql`${t.companyIds} = '{}'`),
    index('offers_short_search')
      .using('gin', t.searchGrams)
      .where(sql`${t.companyIds} = '{}'`),
  ],
);

export const clicks = pgTable('clicks', {
  ref: text('ref').primaryKey(),
  walletId: walletId(),
  merchantId: merchantId().notNull(),
  rateBasisPoints: integer('rate_basis_points').notNull(),
  createdAt: createdAt(),
});

export const giftCardProducts = pgTable('gift_card_products', {
  id: id(),
  brandKey: text('brand_key').notNull().unique(),
  brand: text('brand').notNull(),
  category: text('category').notNull(),
  denominations: integer('denominations').array().notNull(),
});

const productId = () => uuid('product_id').references(() => giftCardProducts.id);

export const giftCards = pgTable(
  'gift_cards',
  {
    id: count('id').primaryKey().generatedAlwaysAsIdentity(),
    productId: productId().notNull(),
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

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: count('id').primaryKey().generatedAlwaysAsIdentity(),
    walletId: walletId(),
    type: entryType('type').notNull(),
    status: entryStatus('status').notNull(),
    points: count('points').notNull(),
    clickRef: text('click_ref').references(() => clicks.ref),
    merchantId: merchantId(),
    orderKey: text('order_key'),
    amountPaise: count('amount_paise'),
    rateBasisPoints: integer('rate_basis_points'),
    productId: productId(),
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

export const appliedReports = pgTable('applied_reports', {
  digest: text('digest').primaryKey(),
  createdAt: createdAt(),
});
