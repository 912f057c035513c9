import { z } from 'zod';
import { byId, type RouteTable } from './shared';

export const logoRoutes = {
  'POST /admin/logos': {
    access: 'curator',
    summary: "Store a JPEG, PNG or WebP picture, for a merchant's or a company's `logoUrl`",
    upload: { types: ['image/jpeg', 'image/png', 'image/webp'], maxBytes: 5 * 1024 * 1024 },
    status: 201,
    reply: z.object({
      url: z.string().describe('A path on this server. The same picture has the same path'),
    }),
  },
  'GET /logos/:id': {
    access: 'open',
    summary: 'A logo, as a PNG',
    params: byId,
    reply: z.unknown().meta({ type: 'string', format: 'binary' }),
  },
} satisfies RouteTable;
