import { z } from 'zod';
import { merchant } from './offers';
import { LEDGER_STATUSES, LEDGER_TYPES } from './rewards.rules';
import { instant, pageOf, pageQuery, type RouteTable } from './shared';

export const points = z.object({
  balance: z.int(),
  pending: z.int(),
  owed: z.int().describe('Taken back after they were spent'),
});
export type Points = z.infer<typeof points>;

const ledgerQuery = pageQuery.extend({ status: z.enum([...LEDGER_STATUSES, '']).optional() });
export type LedgerQuery = z.infer<typeof ledgerQuery>;

export const ledgerEntry = z.object({
  id: z.string(),
  type: z.enum(LEDGER_TYPES),
  status: z.enum(LEDGER_STATUSES),
  points: z.int().describe('Negative when they leave the wallet'),
  orderAmount: z.number().nullable().describe('In rupees'),
  cashbackRatePct: z.number().nullable().describe('The rate stored on the click'),
  createdAt: instant,
  merchant: merchant.pick({ id: true, name: true, logoUrl: true }).nullable(),
  brand: z
    .string()
    .nullable()
    .describe('The brand of the gift card, for a redemption or its reversal'),
  isPartPayment: z.boolean().describe('Of a redemption: the rest of the price was in money'),
  reason: z.string().nullable(),
});
export type LedgerEntry = z.infer<typeof ledgerEntry>;

export const rewardRoutes = {
  'GET /points': { access: 'account', summary: 'Spendable and pending points', reply: points },
  'GET /points/ledger': {
    access: 'account',
    summary: 'Points earned and spent, newest first',
    query: ledgerQuery,
    reply: pageOf(ledgerEntry),
  },
} satisfies RouteTable;
