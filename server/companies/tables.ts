import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { count, id } from '../db/columns';
import { searchColumns, searchIndex } from '../search/columns';

export const companies = pgTable(
  'companies',
  {
    id: id(),
    nameKey: text('name_key').notNull().unique(),
    name: text('name').notNull(),
    country: text('country'),
    logoUrl: text('logo_url'),
    ...searchColumns(),
  },
  t => [searchIndex('companies_search', t)],
);

export const companyId = () =>
  uuid('company_id')
    .notNull()
    .references(() => companies.id);

export const companyDomains = pgTable(
  'company_domains',
  {
    domain: text('domain').primaryKey(),
    companyId: companyId(),
  },
  t => [index('domains_by_company').on(t.companyId)],
);

const totals = () => ({
  balance: count('balance').notNull(),
  pending: count('pending').notNull(),
  owed: count('owed').notNull(),
});

/** Each wallet as it was last counted, and the company that it was counted for. */
export const countedWallets = pgTable('counted_wallets', {
  walletId: uuid('wallet_id').primaryKey(),
  companyId: uuid('company_id').notNull(),
  ...totals(),
});

/** The sums of `countedWallets`. */
export const companyPoints = pgTable('company_points', {
  companyId: companyId().primaryKey(),
  ...totals(),
});

/** Triggers add a row when a wallet's totals or its owner's company change. With no key, no writer waits for another. */
export const changedWallets = pgTable('changed_wallets', { walletId: uuid('wallet_id').notNull() });
