import { restoreRoutes } from '../../contract/restore';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';
import { releaseStock } from './restore';

export function serveRestore(app: App, context: Context): void {
  addRoutes(app, restoreRoutes, {
    'POST /operator/stock/release': async ({ actor }) => ({
      released: await releaseStock(context, actor),
    }),
  });
}
