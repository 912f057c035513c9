import DataLoader from 'dataloader';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { isAnyOf } from '../db/helpers';
import type { Db } from '../db/types';
import { users } from '../people/tables';
import { actorName, isStillTheirs } from './inbox';
import { notifications } from './tables';

/** Finds a notification, unless its reader has since turned its type off, left or asked to be erased. */
export function findDeliverable(db: Db) {
  const { id, userId, type, wording, facts, targetRoute, readAt, createdAt } = notifications;
  const find = (ids: readonly number[]) =>
    db
      .select({
        ...{ id, userId, type, wording, facts, targetRoute, readAt, createdAt },
        actor: actorName,
        locale: users.locale,
        email: sql<string | null>`case when email_alerts then
          case users.status when 'active' then email else personal_email end end`,
      })
      .from(notifications)
      .innerJoin(users, eq(users.id, userId))
      .where(
        and(
          isAnyOf(id, ids),
          isStillTheirs,
          isNull(users.deletionRequestedAt),
          sql`${type} <> all(${users.mutedTypes})`,
        ),
      );

  const loader = new DataLoader(
    async (ids: readonly number[]) => {
      const found = new Map((await find(ids)).map(row => [row.id, row]));
      return ids.map(each => found.get(each));
    },
    { cache: false },
  );
  return (notificationId: number) => loader.load(notificationId);
}
