import { eq, sql } from 'drizzle-orm';
import { accountRoutes } from '../../contract/account';
import { readForm } from '../admin/form';
import type { App, Context } from '../context';
import { only } from '../db/helpers';
import { invalidField } from '../errors';
import { addRoutes } from '../http/routes';
import { personColumns } from '../people/peopleFile';
import { users } from '../people/tables';
import { findUser, personSearchValues } from '../people/users';
import { requestDeletion } from './deletion';

/** Worked out in the statement, so that two toggles at once both hold. */
function mutedAfter(toggles: Record<string, boolean> = {}) {
  const turned = (to: boolean) =>
    sql`${sql.param(Object.keys(toggles).filter(type => toggles[type] === to))}::text[]`;
  return sql`array(select unnest(${users.mutedTypes} || ${turned(false)}) except select unnest(${turned(true)}))`;
}

export function serveAccount(app: App, context: Context): void {
  const { db } = context.database;
  addRoutes(app, accountRoutes, {
    'GET /me': ({ caller }) => findUser(db, caller.userId),

    async 'PATCH /me'({ caller, body }) {
      const isThem = eq(users.id, caller.userId);
      const { name } = readForm(context, { name: personColumns.name }, { name: body.name });
      const user =
        name === undefined ? undefined : only(await db.select().from(users).where(isThem));
      if (user?.isOnRoster && name !== user.name)
        throw invalidField('name', "your company's roster gives your name");
      const named = user && name && { name, ...personSearchValues({ ...user, name }) };
      const { locale, emailAlerts, notifications } = body;
      const area = notifications?.nearby === false && { areaLat: null, areaLng: null };
      await db
        .update(users)
        .set({ locale, emailAlerts, ...named, ...area, mutedTypes: mutedAfter(notifications) })
        .where(isThem);
      return findUser(db, caller.userId);
    },

    'GET /help': () => Promise.resolve(context.help),

    'POST /me/deletion-request': async ({ caller }) => ({
      erasesAt: (await requestDeletion(context, caller.userId)).toISOString(),
    }),
  });
}
