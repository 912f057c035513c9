import { eq } from 'drizzle-orm';
import * as schemas from '../../contract/schemas';
import type { App, Context } from '../context';
import { users } from '../db/schema';
import { requestDeletion } from './deletion';
import { findUser } from './users';

export function accountRoutes(app: App, { database }: Context): void {
  const { db } = database;
  const response = { 200: schemas.user };

  app.get('/me', { schema: { summary: 'The signed-in user', response } }, ({ caller }) =>
    findUser(db, caller.userId),
  );

  app.patch(
    '/me',
    { schema: { summary: "Set the user's language", body: schemas.userPatch, response } },
    async ({ caller, body }) => {
      await db.update(users).set({ locale: body.locale }).where(eq(users.id, caller.userId));
      return findUser(db, caller.userId);
    },
  );

  app.post(
    '/me/deletion-request',
    {
      schema: {
        summary: 'End every session, and erase the account unless the user signs in again first',
        response: { 200: schemas.deletionReceipt },
      },
    },
    async ({ caller }) => ({
      erasesAt: (await requestDeletion(database, caller.userId)).toISOString(),
    }),
  );
}
