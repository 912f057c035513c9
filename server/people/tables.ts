import { pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { LOCALES } from '../../contract/rules';
import { companyId } from '../companies/tables';
import { id, instant } from '../db/columns';
import { walletId } from '../ledger/tables';

export const locale = pgEnum('locale', LOCALES);

export const users = pgTable('users', {
  id: id(),
  companyId: companyId(),
  walletId: walletId().unique(),
  email: text('email').notNull().unique(),
  locale: locale('locale').notNull(),
  deletionRequestedAt: instant('deletion_requested_at'),
});
