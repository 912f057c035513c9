/**
 * A backup knows nothing of what came after it: cards in its stock may have been issued since, and its
 * sessions ended. So data that turns up in another place than it was last opened in is not trusted.
 */
import { and, not, sql } from 'drizzle-orm';
import { logDeeds, type Actor } from '../audit/log';
import { sessions, signInCodes } from '../auth/tables';
import type { Context } from '../context';
import { only } from '../db/helpers';
import { instance } from '../db/tables';
import type { Db } from '../db/types';
import { giftCards } from '../giftcards/tables';

export async function noticeRestore({ database, warn }: Context): Promise<void> {
  const place = await database.place();
  const wasRestored = await database.exclusively(async tx => {
    const known = only(await tx.select().from(instance)).place;
    if (known === place) return false;
    await tx.update(instance).set({ place });
    if (known === null) return false;
    for (const table of [sessions, signInCodes]) await tx.delete(table);
    await tx
      .update(giftCards)
      .set({ held: true })
      .where(and(not(giftCards.issued), not(giftCards.held)));
    return true;
  });
  if (wasRestored) warn('This data is a restored copy. Every session was ended.');
}

export const isStockHeld = async (db: Db) =>
  (
    await db
      .select({ id: giftCards.id })
      .from(giftCards)
      .where(sql`${giftCards.held}`)
      .orderBy(giftCards.id)
      .limit(1)
  ).length > 0;

const countHeldCards = (db: Db) => db.$count(giftCards, sql`${giftCards.held}`);

export async function remindOfHeldStock({ database: { db }, warn }: Context): Promise<void> {
  const held = await countHeldCards(db);
  if (held === 0) return;
  warn(
    `${held} gift cards are held and cannot be sold, because they may have been issued after the backup was made. Withdraw those that were, then run: perks release-stock`,
  );
}

/** Resolves to how many cards were held. */
export const releaseStock = ({ database }: Context, actor: Actor) =>
  database.exclusively(async tx => {
    const released = await countHeldCards(tx);
    await tx
      .update(giftCards)
      .set({ held: false })
      .where(sql`${giftCards.held}`);
    await logDeeds(tx, actor, [{ action: 'stock.release', subject: String(released) }]);
    return released;
  });
