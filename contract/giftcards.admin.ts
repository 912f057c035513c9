import { z } from 'zod';
import { cell, tableQuery } from './admin';
import { brandFacts } from './giftcards';
import { byId, id, ok, pageOf, type RouteTable } from './shared';

const stockOfValue = z.object({
  value: z.int(),
  onSale: z.int(),
  expiring: z
    .int()
    .describe('Of those on sale, the ones that can no longer be sold 30 days from now'),
  tooLate: z.int().describe('Too near their expiry to be sold'),
  held: z.int(),
  withdrawn: z.int(),
  reserved: z.int().describe('For orders that are being paid'),
  issued: z.int(),
});

export const stockRoutes = {
  'GET /admin/stock': {
    access: 'operator',
    summary: 'Gift cards by brand and value',
    query: tableQuery('brand'),
    reply: pageOf(
      z.object({ id, brand: z.string(), category: z.string(), values: z.array(stockOfValue) }),
    ),
  },
  'GET /admin/giftcard-brands': {
    access: 'operator',
    summary: 'Brands, with their discounts and terms',
    query: tableQuery('brand'),
    reply: pageOf(brandFacts.extend({ id, category: z.string(), discountPct: z.number() })),
  },
  'PATCH /admin/giftcard-brands/:id': {
    access: 'operator',
    summary: "Change a brand's discount or terms",
    params: byId,
    body: z
      .object({ discountPct: cell, logoUrl: cell, use: cell, howToUse: cell, terms: cell })
      .partial(),
    reply: ok,
  },
} satisfies RouteTable;
