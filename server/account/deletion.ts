import { eq, lte } from 'drizzle-orm';
import { DAY_MS } from '../../contract/calendar';
import { ERASURE_DAYS } from '../../contract/rules';
import { sessions, users } from '../db/schema';
import type { Database, Db } from '../db/types';

const GRACE_MS = ERASURE_DAYS * DAY_MS;

/** Ends every session, and returns when the account will be erased. */
export async function requestDeletion(database: Database, userId: string): Promise<Date> {
  const now = new Date();
  await database.transaction(async tx => {
    await tx.update(users).set({ deletionRequestedAt: now }).where(eq(users.id, userId));
    await tx.delete(sessions).where(eq(sessions.userId, userId));
  });
  return new Date(now.getTime() + GRACE_MS);
}

/** The user's row is all that the database holds of a person, and the only link to their wallet. */
export async function eraseDueAccounts(db: Db): Promise<void> {
  await db.delete(users).where(lte(users.deletionRequestedAt, new Date(Date.now() - GRACE_MS)));
}
