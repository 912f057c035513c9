import { rewardRoutes } from '../../contract/rewards';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';
import { asReply } from '../http/sharedItems';
import { createLedger } from './ledger';
import { savingsOf } from './savings';

export function serveRewards(app: App, { database: { db } }: Context): void {
  const ledger = createLedger(db);
  addRoutes(app, rewardRoutes, {
    'GET /points': ({ caller }) => ledger.totals(caller.walletId),
    'GET /points/ledger': async ({ caller, query }, reply) =>
      asReply(reply, await ledger.pageJson(caller.walletId, query)),
    'GET /points/ledger/:entryId': ({ caller, params }) =>
      ledger.entry(caller.walletId, Number(params.entryId)),
    'GET /savings': ({ caller }) => savingsOf(db, caller.walletId),
  });
}
