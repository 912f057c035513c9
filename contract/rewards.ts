import { z } from 'zod';
import { merchant } from './offers';
import { LEDGER_STATUSES, LEDGER_TYPES } from './rewards.rules';
import { entryId, instant, pageOf, pageQuery, type RouteTable } from './shared';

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
  orderId: z.string().nullable().describe('Of an earning, or its reversal'),
  confirmsOn: z.iso
    .date()
    .nullable()
    .describe("Of a pending one: the end of the merchant's return window"),
});
export type LedgerEntry = z.infer<typeof ledgerEntry>;

const savings = z.object({ cashback: z.number(), giftCards: z.number(), total: z.number() });
export type Savings = z.infer<typeof savings>;

const correction = z.object({ points: z.int(), reason: z.string() });

export const rewardRoutes = {
  'GET /points': { access: 'account', summary: 'Spendable and pending points', reply: points },
  'GET /points/ledger': {
    access: 'account',
    summary: 'Points earned and spent, newest first',
    query: ledgerQuery,
    reply: pageOf(ledgerEntry),
  },
  // Not `id`, by which the app finds a record's copies: an entry's number may also be a notification's.
  'GET /points/ledger/:entryId': {
    access: 'account',
    summary: "One entry, with its order's corrections",
    params: z.object({ entryId }),
    reply: ledgerEntry.extend({ corrections: z.array(correction) }),
  },
  'GET /savings': { access: 'account', summary: 'The rupees saved so far', reply: savings },
} satisfies RouteTable;
