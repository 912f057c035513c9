import { healthRoutes } from '../../contract/health';
import type { App, Context } from '../context';
import { forbidden } from '../errors';
import { addRoutes } from '../http/routes';
import { isStockHeld } from '../restore/restore';
import { createGauges } from './gauges';

export function serveHealth(app: App, context: Context): void {
  const { database, mailer, metrics } = context;
  const measure = createGauges(context);

  addRoutes(app, healthRoutes, {
    // Still a 200 with mail down, or a load balancer would also cut off those who are signed in.
    async 'GET /health'() {
      const [isHeld, isMailUp] = await Promise.all([isStockHeld(database.db), mailer.isUp()]);
      return { ok: isMailUp, mailDown: !isMailUp || undefined, stockHeld: isHeld || undefined };
    },

    async 'GET /metrics'({ consoleCaller }, reply) {
      if (consoleCaller.sessionId) throw forbidden();
      await measure();
      reply.type(metrics.registry.contentType);
      return metrics.registry.metrics();
    },
  });
}
