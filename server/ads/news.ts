/** What a change to an ad means for its threads. */
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../db/types';
import { publish } from '../live/signals';
import { notifyInPlace } from '../notifications/notify';
import { hiddenFrom } from '../people/colleagues';
import { messages, threads } from './tables';

export const routeOf = (threadId: string) => `threads/${threadId}`;

export const lockThreads = (tx: Db, adId: string) =>
  tx
    .select({
      id: threads.id,
      buyerId: threads.buyerId,
      isBlocked: sql<boolean>`threads.buyer_id = any(${hiddenFrom(sql`threads.seller_id`)})`,
    })
    .from(threads)
    .where(eq(threads.adId, adId))
    .orderBy(threads.id)
    .for('no key update');

type Threads = Awaited<ReturnType<typeof lockThreads>>;

/** Resolves to the threads that had such an offer. */
export async function declineOffers(
  tx: Db,
  among: Threads,
  status: 'open' | 'accepted',
): Promise<Threads> {
  const declined = await tx
    .update(messages)
    .set({ offerStatus: 'declined' })
    .where(
      and(
        inArray(
          messages.threadId,
          among.map(({ id }) => id),
        ),
        eq(messages.offerStatus, status),
      ),
    )
    .returning({ threadId: messages.threadId });
  const ids = new Set(declined.map(({ threadId }) => threadId));
  return among.filter(({ id }) => ids.has(id));
}

const reachable = (some: Threads) =>
  some.flatMap(({ id, buyerId, isBlocked }) => (buyerId && !isBlocked ? { id, buyerId } : []));

/** The open screens of `changed` follow, and the buyers of `told` are notified. */
export async function tellBuyers(
  tx: Db,
  { title, authorId }: { title: string; authorId: string },
  changed: Threads,
  told: Threads,
  what?: 'offerAccepted' | 'offerDeclined' | 'adSold' | 'adDeleted' | 'adBackOnSale',
): Promise<void> {
  await publish(
    tx,
    reachable(changed).map(({ id, buyerId }) => ({ userIds: [buyerId, authorId], threadId: id })),
  );
  const notices = reachable(told).map(({ id, buyerId }) => ({
    userId: buyerId,
    actorId: authorId,
    facts: { title },
    targetRoute: routeOf(id),
  }));
  if (what) await notifyInPlace(tx, what, notices);
}
