/** What an order holds: a card and points. Locks are taken in one order: the wallet, the order, the card. */
import { and, eq, gt, gte, inArray, sql, type SQL } from 'drizzle-orm';
import { daysFromToday, startOfDay } from '../../contract/calendar';
import { DAILY_RUPEES } from '../../contract/giftcards.rules';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { nextCardInStock, stockParams } from '../giftcards/products';
import { giftCardProducts, giftCards, giftCardOrders as orders } from '../giftcards/tables';
import { reverseEntry, selectTotals } from '../ledger/entries';
import { ledgerEntries, wallets } from '../ledger/tables';

export type Order = typeof orders.$inferSelect & { brand: string };
type Wanted = Pick<Order, 'walletId' | 'productId' | 'denomination' | 'pointsUsed'>;

export async function lockWallet(tx: Db, walletId: string): Promise<void> {
  await tx
    .select({ id: wallets.id })
    .from(wallets)
    .where(eq(wallets.id, walletId))
    .for('no key update');
}

export async function lockOrder(tx: Db, which: SQL): Promise<Order | undefined> {
  const [found] = await tx.select({ walletId: orders.walletId }).from(orders).where(which);
  if (!found) return undefined;
  await lockWallet(tx, found.walletId);
  const { order, brand } = only(
    await tx
      .select({ order: orders, brand: giftCardProducts.brand })
      .from(orders)
      .innerJoin(giftCardProducts, eq(giftCardProducts.id, orders.productId))
      .where(which)
      .for('no key update', { of: orders }),
  );
  return { ...order, brand };
}

/** It changes the given object too. */
export async function changeOrder(
  tx: Db,
  order: Order,
  fields: Partial<typeof orders.$inferSelect>,
) {
  await tx.update(orders).set(fields).where(eq(orders.id, order.id));
  Object.assign(order, fields);
}

/** Resolves to the card's id. As in a redemption, it waits for others' cards only when none is free. */
export async function takeCard(
  tx: Db,
  { productId, denomination }: Wanted,
  as: 'reserved' | 'issued',
) {
  const next = nextCardInStock(productId, denomination, stockParams().earliestExpiry);
  for (const lock of ['for update skip locked', 'for update']) {
    const [card] = await tx
      .update(giftCards)
      .set({ [as]: true })
      .where(sql`${giftCards.id} = (${next} ${sql.raw(lock)})`)
      .returning({ id: giftCards.id });
    if (card) return card.id;
  }
  return undefined;
}

export async function releaseCard(tx: Db, { cardId }: Order): Promise<void> {
  if (cardId !== null)
    await tx.update(giftCards).set({ reserved: false }).where(eq(giftCards.id, cardId));
}

export const canAfford = async (tx: Db, { walletId, pointsUsed }: Wanted) =>
  only(await selectTotals(tx).where(eq(wallets.id, walletId))).balance >= pointsUsed;

/** Resolves to the ledger entry's id. */
export async function takePoints(tx: Db, { walletId, productId, pointsUsed }: Wanted) {
  if (pointsUsed === 0) return null;
  const entry = { walletId, productId, points: -pointsUsed, confirmedAt: new Date() };
  const added = await tx
    .insert(ledgerEntries)
    .values({ ...entry, type: 'redeem', status: 'confirmed' })
    .returning({ id: ledgerEntries.id });
  return only(added).id;
}

/** Resolves to how many went back, which is none the second time. */
export const returnPoints = async (tx: Db, { entryId }: Order, reason?: string) =>
  entryId === null ? 0 : reverseEntry(tx, entryId, { reason });

export async function fitsDailyLimit(tx: Db, { walletId, denomination }: Wanted): Promise<boolean> {
  const { rupees } = only(
    await tx
      .select({ rupees: sql`coalesce(sum(${orders.denomination}), 0)`.mapWith(Number) })
      .from(orders)
      .where(
        and(
          eq(orders.walletId, walletId),
          gt(orders.pricePaise, 0),
          inArray(orders.status, ['pending', 'issued']),
          gte(orders.createdAt, startOfDay(daysFromToday(0))),
        ),
      ),
  );
  return rupees + denomination <= DAILY_RUPEES;
}
