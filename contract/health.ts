import { ok, type RouteTable } from './shared';

export const healthRoutes = {
  'GET /health': {
    access: 'open',
    summary: 'Whether the server and its database answer',
    reply: ok,
  },
} satisfies RouteTable;
