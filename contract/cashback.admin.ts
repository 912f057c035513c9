import { z } from 'zod';
import { cell, creation, tableQuery } from './admin';
import { claim } from './cashback';
import { CLAIM_STATUSES, MAX_REASON_LENGTH } from './cashback.rules';
import { LEDGER_STATUSES } from './rewards.rules';
import { MAX_PAGE_SIZE } from './rules';
import { byId, entryId, id, instant, ok, pageOf, writtenText, type RouteTable } from './shared';

const MAX_ADJUSTMENT = 10_000_000;

const reason = writtenText(MAX_REASON_LENGTH).describe('The person sees it');
const anyReason = z.string().trim().max(0).or(reason).default('');

const owned = z.object({
  email: z.string().nullable().describe('Null once they are erased'),
  merchant: z.string(),
  orderId: z.string(),
});

const standing = z.object({ status: z.enum(LEDGER_STATUSES), amount: z.number() });

const decision = z
  .object({
    orders: z
      .array(z.object({ id: entryId, points: z.int().describe('As the curator saw them') }))
      .min(1)
      .max(MAX_PAGE_SIZE),
    status: z.enum(['confirmed', 'rejected']),
    reason: anyReason,
  })
  .refine(body => body.status === 'confirmed' || body.reason, {
    path: ['reason'],
    error: 'A rejection needs a reason',
  });
export type Decision = z.infer<typeof decision>;

const table = { access: 'curator', query: tableQuery('createdAt') } as const;
const deed = { access: 'curator', params: byId, reply: ok } as const;

export const cashbackAdminRoutes = {
  'GET /admin/cashback-orders': {
    access: 'curator',
    summary: 'Pending orders: those whose return window has closed, the large ones, or all',
    query: tableQuery('createdAt').extend({ show: z.enum(['due', 'large', 'all']).default('due') }),
    reply: pageOf(
      owned.extend({
        id: z.string(),
        amount: z.number(),
        points: z.int(),
        confirmsOn: z.iso.date(),
        isHeld: z.boolean().describe('Its report has confirmed it'),
        createdAt: instant,
      }),
    ),
  },
  'POST /admin/cashback-orders/decide': {
    access: 'curator',
    summary: 'Confirm or reject pending orders. If one has changed since it was shown, none is',
    body: decision,
    reply: ok,
  },

  'GET /admin/claims': {
    access: 'curator',
    summary: 'Claims for missing cashback, oldest first',
    query: tableQuery('createdAt').extend({ status: z.enum(CLAIM_STATUSES).default('open') }),
    reply: pageOf(
      claim.extend(owned.shape).extend({
        clickRef: z.string(),
        clickedAt: instant,
        isContested: z.boolean().describe('Someone else has claimed this order, or has its points'),
      }),
    ),
  },
  'POST /admin/claims/:id/approve': {
    ...deed,
    summary: "Make the claim its order's entry, at the claimed amount or another",
    body: z.object({ amount: cell.optional(), reason: anyReason }).nullish(),
  },
  'POST /admin/claims/:id/reject': {
    ...deed,
    summary: 'Refuse a claim',
    body: z.object({ reason }),
  },

  'GET /admin/corrections': {
    ...table,
    summary: 'Final orders that a report contradicts',
    reply: pageOf(
      owned.extend({
        id,
        was: standing,
        reported: standing,
        points: z.int().describe('What accepting would change'),
        createdAt: instant,
      }),
    ),
  },
  'POST /admin/corrections/:id/accept': {
    ...deed,
    summary:
      "Put the order right with a new entry. With no reason, one is written in the person's language",
    body: z.object({ reason: anyReason }).nullish(),
  },
  'POST /admin/corrections/:id/dismiss': { ...deed, summary: 'Leave the order as it is' },

  'GET /admin/unmatched-orders': {
    ...table,
    summary: 'Reported orders whose click is unknown',
    reply: pageOf(
      standing.extend({
        id,
        orderId: z.string(),
        clickRef: z.string(),
        orderedOn: z.iso.date().nullable(),
        source: z.string(),
        createdAt: instant,
      }),
    ),
  },
  'POST /admin/unmatched-orders/:id/match': {
    ...deed,
    summary:
      "Give it to a person, at the rate of their last click at that merchant, or else today's",
    body: z.object({ email: cell, merchant: cell }),
  },
  'POST /admin/unmatched-orders/:id/dismiss': { ...deed, summary: "Say that it is nobody's" },

  'POST /admin/adjustments': {
    access: 'operator',
    summary: "Add points to a person's wallet, or take some away",
    body: z.object({
      email: cell,
      points: z
        .int()
        .min(-MAX_ADJUSTMENT)
        .max(MAX_ADJUSTMENT)
        .refine(Boolean, 'Give a number other than 0'),
      reason,
    }),
    ...creation,
    reply: ok,
  },
} satisfies RouteTable;
