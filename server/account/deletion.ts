import { eq } from 'drizzle-orm';
import { sessions } from '../auth/tables';
import type { Context } from '../context';
import { deletionMail } from '../people/deletionMail';
import { users } from '../people/tables';
import { erasureDate } from '../people/users';

/** Ends every session, and returns when the account will be erased. */
export async function requestDeletion({ database, jobs }: Context, userId: string): Promise<Date> {
  const now = new Date();
  await database.transaction(async tx => {
    await tx.update(users).set({ deletionRequestedAt: now }).where(eq(users.id, userId));
    await tx.update(sessions).set({ endedAt: now }).where(eq(sessions.userId, userId));
    await jobs.enqueue(tx, deletionMail, { userId, event: 'requested' });
  });
  return erasureDate(now);
}
