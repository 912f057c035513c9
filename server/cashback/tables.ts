import { index, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { createdAt } from '../db/columns';
import { walletId } from '../ledger/tables';
import { merchantId } from '../offers/tables';

export const clicks = pgTable(
  'clicks',
  {
    ref: text('ref').primaryKey(),
    walletId: walletId(),
    merchantId: merchantId().notNull(),
    rateBasisPoints: integer('rate_basis_points').notNull(),
    idempotencyKey: text('idempotency_key'),
    createdAt: createdAt(),
  },
  t => [
    unique('clicks_key').on(t.walletId, t.idempotencyKey),
    index('clicks_by_wallet').on(t.walletId, t.createdAt, t.ref),
  ],
);

export const appliedReports = pgTable('applied_reports', {
  digest: text('digest').primaryKey(),
  createdAt: createdAt(),
});
