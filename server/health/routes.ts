import { sql } from 'drizzle-orm';
import { healthRoutes } from '../../contract/health';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';

export function serveHealth(app: App, { database: { db } }: Context): void {
  addRoutes(app, healthRoutes, {
    async 'GET /health'() {
      await db.execute(sql`select 1`);
      return { ok: true };
    },
  });
}
