import { and, eq, sql } from 'drizzle-orm';
import { inBatches, isAnyOf } from '../db/helpers';
import type { Db } from '../db/types';
import { users } from '../people/tables';
import { notify, type Content } from './notify';
import { notifications } from './tables';
import type { WordingName } from './wording';

/**
 * Tells everyone in each company its own news. It takes seconds, so it is a job's work, and it commits
 * as it goes: the key makes it safe to repeat.
 */
export async function broadcast<Name extends WordingName>(
  db: Db,
  name: Name,
  onceKey: string,
  byCompany: Map<string, Content<Name>>,
  isSpared: (userId: string, content: Content<Name>) => boolean = () => false,
): Promise<void> {
  const people = await db
    .select({ userId: users.id, companyId: users.companyId })
    .from(users)
    .where(
      and(
        isAnyOf(users.companyId, [...byCompany.keys()]),
        eq(users.status, 'active'),
        sql`not exists (select from notifications where once_key = ${onceKey} and user_id = users.id)`,
      ),
    )
    // Two servers that take people in the same order cannot deadlock.
    .orderBy(users.id);
  const notices = people.flatMap(({ userId, companyId }) => {
    const content = byCompany.get(companyId);
    return content && !isSpared(userId, content) ? { ...content, userId, onceKey } : [];
  });
  await notify(db, name, notices, { isBulk: true });
}

/** Gives every notification with this key these facts. With none, it takes them all back. */
export async function reword(db: Db, onceKey: string, facts: object | undefined): Promise<void> {
  const json = sql`${JSON.stringify(facts ?? {})}::text::jsonb`;
  const outdated = await db
    .select({ id: notifications.id })
    .from(notifications)
    .where(
      and(eq(notifications.onceKey, onceKey), facts && sql`not ${notifications.facts} @> ${json}`),
    );
  for await (const batch of inBatches(outdated.map(({ id }) => id))) {
    const change = facts
      ? db.update(notifications).set({ facts: sql`${notifications.facts} || ${json}` })
      : db.delete(notifications);
    await change.where(isAnyOf(notifications.id, batch));
  }
}
