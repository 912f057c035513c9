import { z } from 'zod';
import { CARD_USES } from './giftcards.rules';
import { MAX_CATEGORY_LENGTH, MAX_SEARCH_LENGTH } from './rules';
import { byId, id, pageOf, pageQuery, typedText, type RouteTable } from './shared';

export const brandFacts = z.object({
  brand: z.string(),
  logoUrl: z.string().nullable(),
  use: z.enum(CARD_USES).nullable(),
  howToUse: z.string().nullable(),
  terms: z.string().nullable(),
});

const giftCardProduct = brandFacts.extend({
  id,
  category: z.string(),
  discountPct: z.number(),
  denominations: z.array(
    z.object({
      value: z.int(),
      points: z.int(),
      price: z.number().nullable().describe('In rupees. Null where Buy is not offered'),
      inStock: z.boolean(),
    }),
  ),
});
export type GiftCardProduct = z.infer<typeof giftCardProduct>;

const productsQuery = pageQuery.extend({
  q: typedText(MAX_SEARCH_LENGTH).optional(),
  category: typedText(MAX_CATEGORY_LENGTH).optional(),
});
export type ProductsQuery = z.infer<typeof productsQuery>;

export const giftCardRoutes = {
  'GET /giftcard-products': {
    access: 'account',
    summary: 'The gift card catalog, by brand',
    query: productsQuery,
    reply: pageOf(giftCardProduct),
  },
  'GET /giftcard-products/:id': {
    access: 'account',
    summary: "One brand's gift cards",
    params: byId,
    reply: giftCardProduct,
  },
  'GET /giftcard-categories': {
    access: 'account',
    summary: 'The categories that have cards in stock',
    reply: pageOf(z.object({ name: z.string() })),
  },
} satisfies RouteTable;
