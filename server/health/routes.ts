import { healthRoutes } from '../../contract/health';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';
import { isStockHeld } from '../restore/restore';

export function serveHealth(app: App, { database: { db } }: Context): void {
  addRoutes(app, healthRoutes, {
    async 'GET /health'() {
      return { ok: true, stockHeld: (await isStockHeld(db)) || undefined };
    },
  });
}
