import { eq } from 'drizzle-orm';
import { cashbackRoutes } from '../../contract/cashback';
import { useAllowance } from '../auth/counters';
import type { App, Context } from '../context';
import { notFound } from '../errors';
import { addRoutes } from '../http/routes';
import { makeClaim } from './claims';
import { createClick } from './clicks';
import { listClicks } from './history';
import { clicks } from './tables';

export function serveCashback(app: App, context: Context): void {
  const { database } = context;
  addRoutes(app, cashbackRoutes, {
    'POST /cashback-clicks': ({ caller, headers, body }) =>
      createClick(database.db, caller, headers['idempotency-key'], body),
    'GET /cashback-clicks': ({ caller, query }) => listClicks(database, caller.walletId, query),

    async 'GET /cashback-clicks/:id'({ caller, params }) {
      const [click] = (
        await listClicks(database, caller.walletId, { limit: 1 }, eq(clicks.ref, params.id))
      ).items;
      if (!click) throw notFound('click');
      return click;
    },

    async 'POST /cashback-claims'({ caller, headers, body }) {
      await useAllowance(context, 'claims', caller.userId);
      return makeClaim(context, caller.walletId, body, headers['idempotency-key']);
    },
  });
}
