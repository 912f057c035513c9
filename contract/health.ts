import { z } from 'zod';
import type { RouteTable } from './shared';

export const healthRoutes = {
  'GET /health': {
    access: 'open',
    summary: 'Whether the server, its database and its mail relay answer',
    reply: z.object({
      ok: z.boolean(),
      mailDown: z.literal(true).optional().describe('Then nobody can sign in'),
      stockHeld: z.literal(true).optional().describe('Since a backup was restored'),
    }),
  },
  'GET /metrics': {
    access: 'operator',
    summary: "This server's figures, as Prometheus reads them. For the operator token only",
    reply: z.string(),
  },
} satisfies RouteTable;
