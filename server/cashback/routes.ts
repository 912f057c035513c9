import { cashbackRoutes } from '../../contract/cashback';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';
import { createClick } from './clicks';

export function serveCashback(app: App, { database: { db } }: Context): void {
  addRoutes(app, cashbackRoutes, {
    'POST /cashback-clicks': ({ caller, headers, body }) =>
      createClick(db, caller, headers['idempotency-key'], body),
  });
}
