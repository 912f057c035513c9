/** What a curator or an operator does to orders and wallets by hand. */
import { eq } from 'drizzle-orm';
import type { Decision } from '../../contract/cashback.admin';
import { formatFor } from '../../contract/format';
import type { Locale } from '../../contract/rules';
import { isAnyOf, only } from '../db/helpers';
import type { Db } from '../db/types';
import { ApiError, notFound } from '../errors';
import { addEntries, reverseEntry } from '../ledger/entries';
import { ledgerEntries as entries } from '../ledger/tables';
import { notify } from '../notifications/notify';
import { merchants } from '../offers/tables';
import { users } from '../people/tables';
import type { Change } from '../records/change';
import { gatherNews } from './news';
import { findEarnings, planEntry, writeEntries } from './orders';
import { corrections } from './tables';

export async function decideOrders(
  change: Change,
  { orders, status, reason }: Decision,
): Promise<void> {
  const seen = new Map(orders.map(({ id, points }) => [Number(id), points]));
  const found = await findEarnings(change.db, isAnyOf(entries.id, [...seen.keys()]));
  if (found.length < seen.size) throw notFound('order');
  // One that already has this answer is a repeat.
  const open = found.filter(({ entry }) => entry.status !== status);
  if (open.some(({ entry }) => entry.status !== 'pending' || entry.points !== seen.get(entry.id)))
    throw new ApiError('changed', 'An order has changed since it was shown, so none was decided.');

  const news = gatherNews();
  const planned = open.map(({ entry: { part, amountPaise }, order }) => {
    const { entry } = planEntry(change, order, part, {
      status,
      reason,
      amountPaise: amountPaise ?? 0,
      isVouched: true,
    });
    news.add(entry);
    change.log({
      action: status === 'confirmed' ? 'cashback.confirm' : 'cashback.reject',
      subject: order.orderId,
    });
    return entry;
  });
  change.write(tx => writeEntries(tx, planned));
  change.write(tx => news.tell(tx));
}

const tell = (tx: Db, walletId: string, points: number, reason: string) =>
  notify(tx, 'pointsCorrected', [{ walletId, facts: { points, reason }, targetRoute: 'rewards' }]);

export async function adjust(
  tx: Db,
  walletId: string,
  points: number,
  reason: string,
): Promise<void> {
  await addEntries(tx, [{ walletId, type: 'adjustment', points, reason }]);
  await tell(tx, walletId, points, reason);
}

function usualReason(
  locale: Locale,
  merchant: string,
  orderId: string,
  { status, amountPaise }: typeof corrections.$inferSelect,
) {
  const amount = formatFor(locale).rupees(amountPaise / 100);
  if (locale === 'en')
    return `${merchant} reports that order ${orderId} ${status === 'rejected' ? 'was cancelled or returned' : `came to ${amount}`}.`;
  return `Selon ${merchant}, la commande ${orderId} ${status === 'rejected' ? 'a été annulée ou retournée' : `s’élève à ${amount}`}.`;
}

/** Unless it is accepted, it is dismissed. Resolves to the order's number. */
export async function answerCorrection(
  change: Change,
  id: string,
  accepted?: { reason: string },
): Promise<string> {
  const { db } = change;
  const [correction] = await db.select().from(corrections).where(eq(corrections.id, id));
  if (correction?.state !== 'waiting')
    throw new ApiError(
      'already_answered',
      'This correction was answered, or a later report has replaced it.',
    );
  const { entryId, walletId, points } = correction;
  const { order } = only(await findEarnings(db, eq(entries.id, entryId)));
  const close = (fields: Partial<typeof correction>) =>
    change.write(tx => tx.update(corrections).set(fields).where(eq(corrections.id, id)));
  if (!accepted) {
    close({ state: 'dismissed' });
    return order.orderId;
  }

  const [person] = await db
    .select({ locale: users.locale })
    .from(users)
    .where(eq(users.walletId, walletId));
  const { name } = only(
    await db.select().from(merchants).where(eq(merchants.id, order.click.merchantId)),
  );
  const reason =
    accepted.reason || usualReason(person?.locale ?? 'en', name, order.orderId, correction);
  close({ state: 'accepted', reason });
  if (points === 0) return order.orderId;
  change.write(async tx => {
    // What an earlier correction added is no part of the entry, and goes as an adjustment.
    const rest =
      points + (points < 0 ? await reverseEntry(tx, entryId, { points: -points, reason }) : 0);
    if (rest !== 0) await addEntries(tx, [{ walletId, type: 'adjustment', points: rest, reason }]);
    await tell(tx, walletId, points, reason);
  });
  return order.orderId;
}
