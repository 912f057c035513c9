import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id } from '../db/columns';

export const companies = pgTable('companies', {
  id: id(),
  nameKey: text('name_key').notNull().unique(),
  name: text('name').notNull(),
  country: text('country'),
});

export const companyId = () =>
  uuid('company_id')
    .notNull()
    .references(() => companies.id);

export const companyDomains = pgTable('company_domains', {
  domain: text('domain').primaryKey(),
  companyId: companyId(),
});
