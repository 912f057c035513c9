import { z } from 'zod';
import { MAX_UPLOAD_BYTES } from './photos.rules';
import { byId, id, type RouteTable } from './shared';

export const photoUrl = z
  .string()
  .describe('A signed path on this server, good for one to two days');

export const photoRoutes = {
  'POST /photos': {
    access: 'participant',
    summary: 'Store a JPEG, PNG or WebP picture, for one post or ad',
    upload: { types: ['image/jpeg', 'image/png', 'image/webp'], maxBytes: MAX_UPLOAD_BYTES },
    key: 'optional',
    status: 201,
    reply: z.object({ id, url: photoUrl }),
  },
  'GET /photos/:id': {
    access: 'open',
    summary: 'A photo as a JPEG, or its thumbnail',
    params: byId,
    query: z.object({
      until: z.string().max(20).default(''),
      sig: z.string().max(100).default(''),
      size: z.literal('small').optional(),
    }),
    reply: z.unknown().meta({ type: 'string', format: 'binary' }),
  },
} satisfies RouteTable;
