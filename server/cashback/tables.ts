import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { CLAIM_STATUSES } from '../../contract/cashback.rules';
import { count, createdAt, id, instant } from '../db/columns';
import { entryStatus, ledgerEntries, walletId } from '../ledger/tables';
import { merchantId } from '../offers/tables';
import type { OrderLine } from './settlement';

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

const clickRef = () => text('click_ref').references(() => clicks.ref);

export const appliedReports = pgTable('applied_reports', {
  digest: text('digest').primaryKey(),
  createdAt: createdAt(),
});

/** What reports last said of each line. It lies beside the entry, since that may be final. */
export const orderLines = pgTable(
  'order_lines',
  {
    merchantId: merchantId().notNull(),
    orderKey: text('order_key').notNull(),
    part: smallint('part').notNull(),
    lines: jsonb('lines').$type<OrderLine[]>(),
  },
  t => [primaryKey({ columns: [t.merchantId, t.orderKey, t.part] })],
);

/** What a report says of an order that was already final. */
export const corrections = pgTable(
  'corrections',
  {
    id: id(),
    seq: count('seq').generatedAlwaysAsIdentity(),
    entryId: count('entry_id')
      .notNull()
      .references(() => ledgerEntries.id),
    walletId: walletId(),
    status: entryStatus('status').notNull(),
    amountPaise: count('amount_paise').notNull(),
    /** A dismissed one is kept, so that the next report does not raise it again. */
    state: text('state', { enum: ['waiting', 'accepted', 'dismissed'] }).notNull(),
    /** What it adds or takes away. */
    points: count('points').notNull(),
    reason: text('reason'),
    createdAt: createdAt(),
  },
  t => [
    index('corrections_of_entry').on(t.entryId, t.seq),
    index('corrections_of_wallet').on(t.walletId),
    uniqueIndex('corrections_one_open')
      .on(t.entryId)
      .where(sql`${t.state} <> 'accepted'`),
    index('corrections_waiting')
      .on(t.seq)
      .where(sql`${t.state} = 'waiting'`),
  ],
);

/** A reported order whose click is unknown. */
export const unmatchedOrders = pgTable(
  'unmatched_orders',
  {
    /** A digest of its source, its click reference and its order. */
    id: id(),
    source: text('source').notNull(),
    reportedRef: text('reported_ref').notNull(),
    orderId: text('order_id').notNull(),
    orderedOn: date('ordered_on'),
    lines: jsonb('lines').$type<OrderLine[]>().notNull(),
    state: text('state', { enum: ['waiting', 'matched', 'dismissed'] }).notNull(),
    /** The click that a curator gave it, which later reports of it go to. */
    clickRef: clickRef(),
    createdAt: createdAt(),
  },
  t => [index('unmatched_orders_by_state').on(t.state, t.createdAt, t.id)],
);

export const claims = pgTable(
  'claims',
  {
    id: id(),
    seq: count('seq').generatedAlwaysAsIdentity(),
    walletId: walletId(),
    merchantId: merchantId().notNull(),
    clickRef: clickRef().notNull(),
    idempotencyKey: text('idempotency_key'),
    requestHash: text('request_hash').notNull(),
    orderId: text('order_id').notNull(),
    /** Without marks, since a report may write the number another way. */
    bareId: text('bare_id').notNull(),
    amountPaise: count('amount_paise').notNull(),
    orderedOn: date('ordered_on').notNull(),
    status: text('status', { enum: CLAIM_STATUSES }).notNull().default('open'),
    reason: text('reason'),
    createdAt: createdAt(),
    answeredAt: instant('answered_at'),
  },
  t => [
    unique('claims_key').on(t.walletId, t.idempotencyKey),
    uniqueIndex('claims_one_open')
      .on(t.clickRef)
      .where(sql`${t.status} = 'open'`),
    uniqueIndex('claims_paid_once')
      .on(t.merchantId, t.bareId)
      .where(sql`${t.status} = 'approved'`),
    index('claims_of_click').on(t.clickRef, t.seq),
    index('claims_of_order').on(t.bareId),
    index('claims_by_status').on(t.status, t.seq),
  ],
);
