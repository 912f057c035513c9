import { z } from 'zod';
import { cell, day, tableQuery } from './admin';
import { ORDER_CAUSES, ORDER_STATUSES } from './giftcards.rules';
import { REFUND_STATES } from './payments.rules';
import { byId, id, instant, ok, pageOf, type RouteTable } from './shared';

const dated = tableQuery('createdAt').extend({ from: day.optional(), to: day.optional() });

const ofOrder = {
  email: z.string().nullable().describe('Null once its owner was erased'),
  brand: z.string(),
  denomination: z.int(),
  razorpayOrderId: z.string().nullable(),
  createdAt: instant,
};

export const paymentRoutes = {
  'GET /admin/giftcard-orders': {
    access: 'operator',
    summary: 'Orders, without their codes. `q` is a brand, or a whole email or id',
    query: dated.extend({ status: z.enum(ORDER_STATUSES).optional() }),
    reply: pageOf(
      z.object({
        id,
        ...ofOrder,
        status: z.enum(ORDER_STATUSES),
        cause: z.enum(ORDER_CAUSES).nullable(),
        reason: z.string().nullable(),
        pointsUsed: z.int(),
        price: z.number(),
      }),
    ),
  },
  'POST /admin/giftcard-orders/:id/void': {
    access: 'operator',
    summary: 'Kill an issued card, and give back its points and its money',
    params: byId,
    body: z.object({ reason: cell }),
    reply: ok,
  },
  'GET /admin/payments': {
    access: 'operator',
    summary: "Captured payments, by Razorpay's id. `q` is a brand, or a whole email or id",
    query: dated.extend({ refund: z.enum(['any', 'stuck']).optional() }),
    reply: pageOf(
      z.object({
        id: z.string(),
        orderId: id,
        ...ofOrder,
        amount: z.number(),
        refunded: z.number(),
        refundState: z.enum(REFUND_STATES).nullable(),
        refundId: z.string().nullable(),
        refundFault: z.string().nullable(),
        isStuck: z.boolean(),
      }),
    ),
  },
  'POST /admin/payments/:id/refund': {
    access: 'operator',
    summary: 'Try again to make a refund that is owed',
    params: z.object({ id: z.string().regex(/^[\w-]{1,60}$/) }),
    reply: ok,
  },
} satisfies RouteTable;
