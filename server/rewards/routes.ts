import { rewardRoutes } from '../../contract/rewards';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';
import { createLedger } from './ledger';

export function serveRewards(app: App, { database: { db } }: Context): void {
  const ledger = createLedger(db);
  addRoutes(app, rewardRoutes, {
    'GET /points': ({ caller }) => ledger.totals(caller.walletId),
    'GET /points/ledger': ({ caller, query }) => ledger.entries(caller.walletId, query),
  });
}
