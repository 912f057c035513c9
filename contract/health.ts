import { z } from 'zod';
import { ok, type RouteTable } from './shared';

export const healthRoutes = {
  'GET /health': {
    access: 'open',
    summary: 'Whether the server and its database answer',
    reply: ok.extend({
      stockHeld: z.literal(true).optional().describe('Since a backup was restored'),
    }),
  },
} satisfies RouteTable;
