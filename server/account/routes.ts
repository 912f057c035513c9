import { eq } from 'drizzle-orm';
import { accountRoutes } from '../../contract/account';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';
import { users } from '../people/tables';
import { findUser } from '../people/users';
import { requestDeletion } from './deletion';

export function serveAccount(app: App, context: Context): void {
  const { db } = context.database;
  addRoutes(app, accountRoutes, {
    'GET /me': ({ caller }) => findUser(db, caller.userId),

    async 'PATCH /me'({ caller, body }) {
      await db.update(users).set({ locale: body.locale }).where(eq(users.id, caller.userId));
      return findUser(db, caller.userId);
    },

    'POST /me/deletion-request': async ({ caller }) => ({
      erasesAt: (await requestDeletion(context, caller.userId)).toISOString(),
    }),
  });
}
