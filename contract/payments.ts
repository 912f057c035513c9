import { z } from 'zod';
import { brandFacts } from './giftcards';
import { ORDER_CAUSES, ORDER_STATUSES, POINTS_STEP } from './giftcards.rules';
import { byId, id, instant, ok, pageOf, pageQuery, type RouteTable } from './shared';

const card = z.object({ productId: id, denomination: z.int32().positive() });

const redeemRequest = card.extend({ payMethod: z.literal('points') });
export type RedeemRequest = z.infer<typeof redeemRequest>;

const purchaseRequest = card.extend({
  payMethod: z.literal('card'),
  expectedPrice: z.number().describe('The rupees that the user was shown, after any points'),
  points: z.int32().min(0).multipleOf(POINTS_STEP).default(0),
});
export type PurchaseRequest = z.infer<typeof purchaseRequest>;

const sheet = z.object({
  keyId: z.string(),
  orderId: z.string(),
  amountPaise: z.int(),
  scriptUrl: z.string().describe('Of Razorpay Checkout, for a browser'),
});
export type Sheet = z.infer<typeof sheet>;

const razorpayId = z.string().regex(/^\w{1,60}$/, "Not one of Razorpay's ids");
const paymentProof = z.object({
  razorpay_payment_id: razorpayId,
  razorpay_order_id: razorpayId,
  razorpay_signature: z.string().max(200),
});
export type PaymentProof = z.infer<typeof paymentProof>;

const giftCardOrder = brandFacts.extend({
  id,
  revision: z.int().describe('It rises with each change, so that a late reply can be told'),
  status: z.enum(ORDER_STATUSES),
  productId: id,
  denomination: z.int(),
  payMethod: z.enum(['points', 'card']),
  pointsUsed: z.int(),
  amountPaid: z.number().describe('The price in rupees, whether or not it has been paid'),
  code: z.string().nullable().describe('Only while it is issued'),
  pin: z.string().nullable(),
  expiresOn: z.iso.date().nullable(),
  usedAt: instant.nullable(),
  createdAt: instant,
  holdsUntil: instant.nullable().describe('When a pending order lapses'),
  razorpay: sheet.nullable().describe('While it can be paid'),
  isWithBank: z.boolean().describe('A payment was authorised, and is not captured yet'),
  cause: z.enum(ORDER_CAUSES).nullable(),
  reason: z.string().nullable().describe("The operator's, for a void"),
  refund: z.object({ amount: z.number(), isSent: z.boolean() }).nullable(),
});
export type GiftCardOrder = z.infer<typeof giftCardOrder>;

const ordersQuery = pageQuery.extend({ status: z.enum(['issued', 'all']).default('issued') });
export type OrdersQuery = z.infer<typeof ordersQuery>;

const ofOrder = { access: 'account', params: byId, reply: giftCardOrder } as const;

export const orderRoutes = {
  'POST /giftcard-orders': {
    access: 'account',
    summary:
      'Spend points on a gift card, or hold one to pay for. The same key returns the same order',
    key: 'required',
    body: z.discriminatedUnion('payMethod', [redeemRequest, purchaseRequest]),
    status: 201,
    reply: giftCardOrder,
  },
  'GET /giftcard-orders': {
    access: 'account',
    summary: "The user's own cards, or all their orders, newest first",
    query: ordersQuery,
    reply: pageOf(giftCardOrder),
  },
  'GET /giftcard-orders/:id': { ...ofOrder, summary: 'One order, in any status' },
  'PATCH /giftcard-orders/:id': {
    ...ofOrder,
    summary: 'Mark a card as used, or as not used',
    body: z.object({ used: z.boolean() }),
  },
  'POST /giftcard-orders/:id/confirm': {
    ...ofOrder,
    summary: 'Hand over what Razorpay Checkout gave',
    body: paymentProof,
  },
  'POST /giftcard-orders/:id/cancel': {
    ...ofOrder,
    summary: 'Give up a pending order, unless it turns out to be paid',
  },
  'POST /webhooks/razorpay': {
    access: 'open',
    summary: "Razorpay's events, signed with the webhook secret",
    upload: { types: ['application/json'], maxBytes: 256 * 1024 },
    reply: ok,
  },
} satisfies RouteTable;
