/** Puts all that is stored under one secret under another, in one transaction. */
import { and, eq, gt, sql } from 'drizzle-orm';
import { rateCounters, sessions, signInCodes } from './auth/tables';
import { BATCH_SIZE, updateMany } from './db/helpers';
import { instance } from './db/tables';
import type { Database, Db } from './db/types';
import { mailRestaurant } from './dining/restaurantMail';
import { bookings } from './dining/tables';
import { CommandError } from './errors';
import { hashCode, sealCard, unsealCard } from './giftcards/secrets';
import { giftCards } from './giftcards/tables';
import type { Keys } from './keys';

async function resealCards(tx: Db, old: Keys, keys: Keys): Promise<number> {
  for (let [after, count] = [0, 0]; ;) {
    const batch = await tx
      .select()
      .from(giftCards)
      .where(gt(giftCards.id, after))
      .orderBy(giftCards.id)
      .limit(BATCH_SIZE);
    if (batch.length === 0) return count;
    await updateMany(tx, giftCards, batch, ({ id, sealed, codeHash }) => {
      const card = unsealCard(old, sealed);
      return { id, sealed: sealCard(keys, card), codeHash: codeHash && hashCode(keys, card.code) };
    });
    [after, count] = [batch.at(-1)?.id ?? after, count + batch.length];
  }
}

async function resealJobs(tx: Db, old: Keys, keys: Keys): Promise<void> {
  const { rows } = await tx.execute(
    sql`select id, data->>'sealedAddress' as sealed from pgboss.job where data->>'sealedAddress' is not null`,
  );
  for (const { id, sealed } of rows as { id: string; sealed: string }[])
    await tx.execute(
      sql`update pgboss.job set data = data || jsonb_build_object('sealedAddress', ${keys.seal(old.unseal(sealed))}::text) where id = ${id}`,
    );
}

/** Resolves to the number of cards. */
export const replaceSecret = (database: Database, old: Keys, keys: Keys) =>
  database.exclusively(async tx => {
    // One that went on with the old secret would store cards that nobody could read.
    if (await database.isShared(tx))
      throw new CommandError('A server is using this database. Stop every server first.');
    const replaced = await tx
      .update(instance)
      .set({ secretFingerprint: keys.fingerprint, needsScrub: true })
      .where(eq(instance.secretFingerprint, old.fingerprint))
      .returning();
    if (replaced.length === 0)
      throw new CommandError('The secret has just been replaced by someone else.');
    for (const table of [sessions, signInCodes, rateCounters]) await tx.delete(table);
    await resealJobs(tx, old, keys);
    // The links in their first mails no longer work.
    await mailRestaurant(
      tx,
      'requested',
      and(eq(bookings.status, 'requested'), gt(bookings.slotAt, new Date())),
    );
    return resealCards(tx, old, keys);
  });
