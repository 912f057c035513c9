import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id } from '../db/columns';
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
