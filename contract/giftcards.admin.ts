import { z } from 'zod';
import { tableQuery } from './admin';
import { id, pageOf, type RouteTable } from './shared';

const stockOfValue = z.object({
  value: z.int(),
  onSale: z.int(),
  expiring: z
    .int()
    .describe('Of those on sale, the ones that can no longer be sold 30 days from now'),
  tooLate: z.int().describe('Too near their expiry to be sold'),
  held: z.int(),
  withdrawn: z.int(),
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
} satisfies RouteTable;
