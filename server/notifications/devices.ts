import DataLoader from 'dataloader';
import { and, eq, gt, isNull, ne } from 'drizzle-orm';
import { sessions } from '../auth/tables';
import { isAnyOf } from '../db/helpers';
import type { Database, Db } from '../db/types';
import { signInAgain } from '../errors';
import { devices } from './tables';

/** A phone has one token, so whoever signed in on it last takes it from any session before. */
export const registerDevice = ({ transaction }: Database, device: typeof devices.$inferInsert) =>
  transaction(async tx => {
    const { sessionId, pushToken } = device;
    const [session] = await tx
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('no key update');
    if (!session) throw signInAgain();
    await tx
      .delete(devices)
      .where(and(eq(devices.sessionId, sessionId), ne(devices.pushToken, pushToken)));
    await tx
      .insert(devices)
      .values(device)
      .onConflictDoUpdate({ target: devices.pushToken, set: device });
  });

export async function dropToken(db: Db, pushToken: string): Promise<void> {
  await db.delete(devices).where(eq(devices.pushToken, pushToken));
}

/** The token of a session that is still open. */
export function findToken(db: Db) {
  const loader = new DataLoader(
    async (ids: readonly string[]) => {
      const rows = await db
        .select({ id: sessions.id, token: devices.pushToken })
        .from(devices)
        .innerJoin(sessions, eq(sessions.id, devices.sessionId))
        .where(
          and(
            isAnyOf(sessions.id, ids),
            isNull(sessions.endedAt),
            gt(sessions.expiresAt, new Date()),
          ),
        );
      const tokens = new Map(rows.map(({ id, token }) => [id, token]));
      return ids.map(id => tokens.get(id));
    },
    { cache: false },
  );
  return (sessionId: string) => loader.load(sessionId);
}
