import { desc, sql } from 'drizzle-orm';
import { daysFromToday } from '../../contract/calendar';
import { updateMany } from '../db/helpers';
import type { Db } from '../db/types';
import type { Keys } from '../keys';
import { hashCode, unsealCard } from './secrets';
import { giftCards } from './tables';

/**
 * 0.1.0 told cards apart by brand and punctuation, and withdrew one by letting it expire. This gives each
 * code's hash to one card: the issued one, else the one that ends first. The others are never sold.
 */
export async function findTwins(tx: Db, keys: Keys): Promise<string | undefined> {
  const { id, sealed, issued, expiresOn } = giftCards;
  await tx
    .update(giftCards)
    .set({ withdrawnBy: 'file' })
    .where(sql`not ${issued} and ${expiresOn} <= ${daysFromToday(0)}`);
  const cards = await tx
    .select({ id, sealed, issued })
    .from(giftCards)
    .orderBy(desc(issued), expiresOn, id);

  const holders = new Map<string, number>();
  const twins: string[] = [];
  await updateMany(tx, giftCards, cards, card => {
    const hash = hashCode(keys, unsealCard(keys, card.sealed).code);
    const holder = holders.get(hash);
    if (holder === undefined) holders.set(hash, card.id);
    else twins.push(`${card.id} (of ${holder}${card.issued ? ', and both were issued' : ''})`);
    return { id: card.id, codeHash: holder === undefined ? hash : null };
  });
  if (twins.length === 0) return undefined;
  return `${twins.length} gift cards have the code of another, and will not be sold. Their ids: ${twins.join(', ')}`;
}
