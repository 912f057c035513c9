import { z } from 'zod';
import { tableQuery } from './admin';
import { byId, id, instant, ok, pageOf, type RouteTable } from './shared';

export const jobRoutes = {
  'GET /admin/jobs': {
    access: 'operator',
    summary: 'Jobs that have failed for the last time',
    query: tableQuery('failedAt', 'name'),
    reply: pageOf(
      z.object({
        id,
        name: z.string(),
        tries: z.int(),
        cause: z.string().nullable(),
        failedAt: instant,
      }),
    ),
  },
  'POST /admin/jobs/:id/retry': {
    access: 'operator',
    summary: 'Run a failed job again',
    params: byId,
    reply: ok,
  },
} satisfies RouteTable;
