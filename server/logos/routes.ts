import { eq } from 'drizzle-orm';
import { logoRoutes } from '../../contract/logos';
import type { App, Context } from '../context';
import { notFound } from '../errors';
import { addRoutes } from '../http/routes';
import { storeLogo } from './logos';
import { logos } from './tables';

export function serveLogos(app: App, { database: { db } }: Context): void {
  addRoutes(app, logoRoutes, {
    'POST /admin/logos': async ({ body }) => ({
      url: await storeLogo(db, body),
    }),

    async 'GET /logos/:id'({ params }, reply) {
      const [logo] = await db.select().from(logos).where(eq(logos.id, params.id));
      if (!logo) throw notFound('logo');
      reply.type('image/png').header('cache-control', 'public, max-age=31536000, immutable');
      return Buffer.from(logo.png);
    },
  });
}
