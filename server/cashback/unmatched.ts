/** Reported orders whose click is unknown. They wait for a curator, who may know whose they are. */
import { and, desc, eq, lt, lte } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { DAY_MS, endOfDay } from '../../contract/calendar';
import { nameKey } from '../../contract/names';
import { isAnyOf, only, upsertMany } from '../db/helpers';
import type { Db } from '../db/types';
import { ApiError, invalidField, notFound } from '../errors';
import { merchantsByKey } from '../offers/saveMerchants';
import { quote, type Change } from '../records/change';
import { codeKey, idOfText } from '../text';
import { clicksByRef, newClickRef } from './clicks';
import { gatherNews } from './news';
import type { Click } from './orders';
import { mergeLines } from './settlement';
import { settleOrders, type ReportedLine } from './settleOrders';
import { clicks, unmatchedOrders } from './tables';

const KEPT_MS = 180 * DAY_MS;

export interface ClickedLine extends ReportedLine {
  clickRef: string | null;
}

/** Resolves to the click of each line that a curator has already matched. The others are skipped, and wait. */
export async function keepUnmatched(change: Change, lines: ClickedLine[], wasApplied: boolean) {
  const { db, outcome, sourceName: source } = change;
  const matched = new Map<ClickedLine, Click>();
  if (lines.length === 0) return matched;
  const byId = new Map<string, ClickedLine[]>();
  for (const line of lines) {
    const id = idOfText(JSON.stringify([nameKey(source), line.clickRef, line.orderKey]));
    if (!byId.get(id)?.push(line)) byId.set(id, [line]);
  }
  const found = await db
    .select()
    .from(unmatchedOrders)
    .where(isAnyOf(unmatchedOrders.id, [...byId.keys()]));
  const stored = new Map(found.map(order => [order.id, order]));
  const given = await clicksByRef(
    db,
    found.flatMap(order => order.clickRef ?? []),
  );

  const changed: (typeof unmatchedOrders.$inferInsert)[] = [];
  for (const [id, some] of byId) {
    const [before, { clickRef, orderId, orderedOn = null }] = [stored.get(id), only(some)];
    // With no reference at all, the same number may be another merchant's order, so a curator is asked each time it changes.
    const click = clickRef ? given.get(before?.clickRef ?? '') : undefined;
    const reason = clickRef
      ? `unknown click reference ${quote(clickRef)}`
      : 'the click reference is empty';
    for (const line of some) {
      if (click) matched.set(line, click);
      else outcome.skipped.push({ line: line.line, reason });
    }
    const own = some.map(({ id: lineId, status, amountPaise }) => ({
      id: lineId,
      status,
      amountPaise,
    }));
    const earlier = own.every(line => line.id) ? before?.lines.filter(line => line.id) : [];
    const now = mergeLines(earlier ?? [], own);
    if (
      click ||
      wasApplied ||
      some.some(line => line.foreign) ||
      isDeepStrictEqual(now, before?.lines)
    )
      continue;
    changed.push({
      id,
      source,
      reportedRef: clickRef ?? '',
      orderId,
      orderedOn,
      lines: now,
      state: 'waiting',
      createdAt: new Date(),
    });
  }
  outcome.waiting += changed.length;
  change.write(tx => upsertMany(tx, unmatchedOrders, changed, { columns: [unmatchedOrders.id] }));
  return matched;
}

export async function findWaiting(db: Db, id: string) {
  const [order] = await db.select().from(unmatchedOrders).where(eq(unmatchedOrders.id, id));
  if (!order) throw notFound('order');
  if (order.state !== 'waiting')
    throw new ApiError('already_answered', `This order was already ${order.state}.`);
  return order;
}

/** The person's last visit before the order, whose rate they were promised. With none, one is made at today's rate. */
async function clickFor(
  change: Change,
  walletId: string,
  name: string,
  orderedOn: string | null,
): Promise<Click> {
  const merchant = (await merchantsByKey(change.db, [nameKey(name)])).get(nameKey(name));
  if (!merchant) throw invalidField('merchant', `${quote(name)} is not a merchant`);
  const { id: merchantId, rateBasisPoints } = merchant;
  const [last] = await change.db
    .select()
    .from(clicks)
    .where(
      and(
        eq(clicks.walletId, walletId),
        eq(clicks.merchantId, merchantId),
        orderedOn ? lte(clicks.createdAt, endOfDay(orderedOn)) : undefined,
      ),
    )
    .orderBy(desc(clicks.createdAt))
    .limit(1);
  if (last) return last;
  if (rateBasisPoints === null)
    throw invalidField('merchant', 'it gives no cashback, and this person has never opened it');
  const click = { ref: newClickRef(), walletId, merchantId, rateBasisPoints };
  change.write(tx => tx.insert(clicks).values(click));
  return click;
}

/** Resolves to the order's number. */
export async function matchOrder(
  change: Change,
  id: string,
  walletId: string,
  merchant: string,
): Promise<string> {
  const { orderId, orderedOn, lines } = await findWaiting(change.db, id);
  const click = await clickFor(change, walletId, merchant, orderedOn);
  const news = gatherNews();
  await settleOrders(change, news, [
    {
      click,
      lines: lines.map(line => ({
        ...line,
        line: 0,
        orderId,
        orderKey: codeKey(orderId),
        orderedOn,
      })),
    },
  ]);
  // It contradicts a final order, and now waits as a correction.
  if (change.outcome.waiting > 0) change.outcome.skipped = [];
  change.write(tx =>
    tx
      .update(unmatchedOrders)
      .set({ state: 'matched', clickRef: click.ref })
      .where(eq(unmatchedOrders.id, id)),
  );
  change.write(tx => news.tell(tx));
  return orderId;
}

export async function dropOldUnmatched(db: Db): Promise<void> {
  const isOld = lt(unmatchedOrders.createdAt, new Date(Date.now() - KEPT_MS));
  await db
    .delete(unmatchedOrders)
    .where(and(isAnyOf(unmatchedOrders.state, ['waiting', 'dismissed']), isOld));
}
