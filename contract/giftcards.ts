import { z } from 'zod';
import { byId, id, instant, pageOf, pageQuery, type RouteTable } from './shared';

const giftCardProduct = z.object({
  id,
  brand: z.string(),
  category: z.string(),
  denominations: z.array(z.object({ value: z.int(), points: z.int(), inStock: z.boolean() })),
});
export type GiftCardProduct = z.infer<typeof giftCardProduct>;

const redeemRequest = z.object({
  productId: id,
  denomination: z.int32().positive(),
  payMethod: z.literal('points'),
});
export type RedeemRequest = z.infer<typeof redeemRequest>;

const giftCardOrder = z.object({
  id,
  status: z.literal('issued'),
  productId: id,
  brand: z.string(),
  denomination: z.int(),
  pointsUsed: z.int(),
  code: z.string(),
  pin: z.string().nullable(),
  expiresOn: z.iso.date(),
  createdAt: instant,
});
export type GiftCardOrder = z.infer<typeof giftCardOrder>;

export const giftCardRoutes = {
  'GET /giftcard-products': {
    access: 'account',
    summary: 'The gift card catalog, by brand',
    query: pageQuery,
    reply: pageOf(giftCardProduct),
  },
  'GET /giftcard-products/:id': {
    access: 'account',
    summary: "One brand's gift cards",
    params: byId,
    reply: giftCardProduct,
  },
  'POST /giftcard-orders': {
    access: 'account',
    summary: 'Spend points on a gift card. The same key returns the same order',
    key: 'required',
    body: redeemRequest,
    status: 201,
    reply: giftCardOrder,
  },
  'GET /giftcard-orders': {
    access: 'account',
    summary: "The user's own cards, newest first",
    query: pageQuery,
    reply: pageOf(giftCardOrder),
  },
} satisfies RouteTable;
