import { z } from 'zod';
import type { RouteTable } from './shared';

export const restoreRoutes = {
  'POST /operator/stock/release': {
    access: 'operator',
    summary: 'Put back on sale the gift cards that were held when a backup was restored',
    reply: z.object({ released: z.int() }),
  },
} satisfies RouteTable;
