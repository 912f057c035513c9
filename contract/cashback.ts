import { z } from 'zod';
import { rupees } from './ads';
import {
  bareOrderId,
  CLAIM_STATUSES,
  MAX_CLAIM_RUPEES,
  MAX_ORDER_ID_LENGTH,
} from './cashback.rules';
import { merchant } from './offers';
import { id, instant, pageOf, pageQuery, writtenText, type RouteTable } from './shared';
import { asMeant } from './typed';

const clickRequest = z.object({
  merchantId: id,
  offerId: id.nullish(),
  quoteId: id.nullish().describe("Leads to that product's page"),
  expectedRatePct: z.number().optional().describe('The rate that the user was shown'),
});
export type ClickRequest = z.infer<typeof clickRequest>;

const click = z.object({ clickRef: z.string(), url: z.string() });
export type Click = z.infer<typeof click>;

const clickRef = z.string().regex(/^\w{1,40}$/, 'Not a click reference');

export const claim = z.object({
  id,
  status: z.enum(CLAIM_STATUSES),
  orderId: z.string(),
  amount: z.number(),
  points: z.int(),
  orderedOn: z.iso.date(),
  reason: z.string().nullable().describe("The curator's"),
  createdAt: instant,
});
export type Claim = z.infer<typeof claim>;

const newClaim = z.object({
  clickRef,
  orderId: writtenText(MAX_ORDER_ID_LENGTH)
    .overwrite(typed => asMeant(typed).replace(/^#\s*/, '').replace(/\s+/g, ' '))
    .refine(bareOrderId, 'Holds no letter or digit'),
  amount: rupees.positive().max(MAX_CLAIM_RUPEES),
  orderedOn: z.iso.date(),
});
export type NewClaim = z.infer<typeof newClaim>;

const visit = z.object({
  id: z.string().describe('The same as `clickRef`'),
  clickRef: z.string(),
  merchant: merchant.pick({ id: true, name: true, logoUrl: true }),
  createdAt: instant,
  cashbackRatePct: z.number(),
  tracked: z.boolean().describe('It has an order in the ledger'),
  claim: claim.nullable().describe('The latest'),
});
export type Visit = z.infer<typeof visit>;

export const cashbackRoutes = {
  'POST /cashback-clicks': {
    access: 'participant',
    summary: 'Record a visit to a merchant, and get its tracking link',
    key: 'optional',
    body: clickRequest,
    status: 201,
    reply: click,
  },
  'GET /cashback-clicks': {
    access: 'employee',
    summary: "One's clicks, newest first",
    query: pageQuery,
    reply: pageOf(visit),
  },
  'GET /cashback-clicks/:id': {
    access: 'employee',
    summary: 'One click',
    params: z.object({ id: clickRef }),
    reply: visit,
  },
  'POST /cashback-claims': {
    access: 'participant',
    summary: 'Claim an order that was not tracked, from 72 hours to 60 days after its click',
    key: 'optional',
    body: newClaim,
    status: 201,
    reply: claim,
  },
} satisfies RouteTable;
