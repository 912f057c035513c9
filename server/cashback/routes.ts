import * as schemas from '../../contract/schemas';
import type { App, Context } from '../context';
import { createClick } from './clicks';
import { createLedger } from './ledger';

export function cashbackRoutes(app: App, { database: { db } }: Context): void {
  const ledger = createLedger(db);

  app.post(
    '/cashback-clicks',
    {
      schema: {
        summary: 'Record a visit to a merchant, and get its tracking link',
        body: schemas.clickRequest,
        response: { 201: schemas.click },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await createClick(db, caller, body)),
  );

  app.get(
    '/points',
    { schema: { summary: 'Spendable and pending points', response: { 200: schemas.points } } },
    ({ caller }) => ledger.totals(caller.walletId),
  );

  app.get(
    '/points/ledger',
    {
      schema: {
        summary: 'Points earned and spent, newest first',
        querystring: schemas.ledgerQuery,
        response: { 200: schemas.pageOf(schemas.ledgerEntry) },
      },
    },
    ({ caller, query }) => ledger.entries(caller.walletId, query),
  );
}
