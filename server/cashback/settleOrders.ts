/** Applies what is reported of orders whose clicks are known. */
import { and, eq, ne } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Day } from '../../contract/calendar';
import { bareOrderId, LARGE_ORDER_POINTS } from '../../contract/cashback.rules';
import { cashbackPoints } from '../../contract/points';
import { isAnyOf, only, upsertMany } from '../db/helpers';
import type { Db } from '../db/types';
import { quote, type Change, type Input } from '../records/change';
import { codeKey } from '../text';
import type { News } from './news';
import {
  identityOf,
  planEntry,
  storedParts,
  writeEntries,
  type Click,
  type Order,
  type PlannedEntry,
  type StoredPart,
} from './orders';
import { settleOrder, type OrderLine, type Standing, type Step } from './settlement';
import { claims, corrections, orderLines } from './tables';

export interface ReportedLine extends OrderLine, Input {
  orderId: string;
  orderKey: string;
  orderedOn?: Day | null;
  reason?: string | null;
  /** A currency that is not the rupee. */
  foreign?: string | null;
}

export interface Reported {
  click: Click;
  lines: ReportedLine[];
  /** Its lines are under the clicks of several people. */
  isShared?: boolean;
}

const blankWrites = () => ({
  entries: [] as PlannedEntry[],
  lines: [] as (typeof orderLines.$inferInsert)[],
  corrections: [] as (typeof corrections.$inferInsert)[],
  outdatedCorrections: [] as string[],
  trackedClaims: [] as string[],
});

type Writes = ReturnType<typeof blankWrites>;

async function write(tx: Db, writes: Writes): Promise<void> {
  await writeEntries(tx, writes.entries);
  await upsertMany(tx, orderLines, writes.lines, {
    columns: [orderLines.merchantId, orderLines.orderKey, orderLines.part],
  });
  if (writes.outdatedCorrections.length > 0)
    await tx.delete(corrections).where(isAnyOf(corrections.id, writes.outdatedCorrections));
  await upsertMany(tx, corrections, writes.corrections, { columns: [corrections.id] });
  if (writes.trackedClaims.length === 0) return;
  await tx
    .update(claims)
    .set({ status: 'tracked', answeredAt: new Date() })
    .where(and(isAnyOf(claims.id, writes.trackedClaims), eq(claims.status, 'open')));
}

/** The latest word on a final part replaces any that a curator has not accepted. Returns whether it is a new one. */
function propose(
  writes: Writes,
  { entry, proposed, paidPoints }: StoredPart,
  wanted: Standing | undefined,
): boolean {
  if (wanted && proposed?.status === wanted.status && proposed.amountPaise === wanted.amountPaise)
    return false;
  if (proposed) writes.outdatedCorrections.push(proposed.id);
  if (!wanted) return false;
  const due =
    wanted.status === 'confirmed'
      ? cashbackPoints(wanted.amountPaise, entry.rateBasisPoints ?? 0)
      : 0;
  writes.corrections.push({
    id: randomUUID(),
    entryId: entry.id,
    walletId: entry.walletId,
    state: 'waiting',
    ...wanted,
    points: due - paidPoints,
  });
  return true;
}

function refusalOf(
  { click, lines, isShared }: Reported,
  { parts: [first] }: Order,
): string | undefined {
  const foreign = lines.find(line => line.foreign)?.foreign;
  if (foreign) return `the order's currency is ${quote(foreign)}, not INR`;
  return isShared || (first && first.entry.walletId !== click.walletId)
    ? "the order is also reported under another person's click"
    : undefined;
}

function planOrder(
  change: Change,
  writes: Writes,
  news: News,
  reported: Reported,
  order: Order,
  wasApplied: boolean,
) {
  const { outcome } = change;
  const { lines } = reported;
  const skip = (reason: string) =>
    lines.forEach(({ line }) => outcome.skipped.push({ line, reason }));
  const refusal = refusalOf(reported, order);
  if (refusal) return skip(refusal);

  const steps = settleOrder(
    lines.map(({ id, status, amountPaise }) => ({ id, status, amountPaise })),
    order.parts,
  );
  const isRelined = ({ part, lines: now }: Step) =>
    !isDeepStrictEqual(now, order.parts[part]?.lines ?? null);
  const isChange = (step: Step) =>
    step.settlement === 'unchanged'
      ? step.lines !== null && isRelined(step)
      : 'write' in step.settlement;
  const [skipped] = steps.flatMap(({ settlement }) =>
    settlement !== 'unchanged' && 'skip' in settlement ? settlement : [],
  );
  const isChanged = steps.some(isChange);
  if (isChanged && wasApplied)
    return skip('this report was already applied, and the order has changed since');
  if (skipped)
    skip(
      skipped.skip +
        (skipped.correction && !wasApplied ? '. A curator can accept it as a correction' : ''),
    );
  if (isChanged || !skipped)
    outcome[!isChanged ? 'unchanged' : order.parts.length > 0 ? 'updated' : 'added']++;
  if (wasApplied) return undefined;

  const { line } = only(lines);
  for (const step of steps) {
    const { part, settlement } = step;
    const stored = order.parts[part];
    const {
      write: wish,
      correction,
      skip: why,
    }: { write?: Standing; correction?: Standing; skip?: string } = settlement === 'unchanged'
      ? {}
      : settlement;
    if (why && !correction && !(stored?.isFinal && step.lines)) continue;
    if (isRelined(step) && (step.lines ?? wish))
      writes.lines.push({
        merchantId: order.click.merchantId,
        orderKey: order.orderKey,
        part,
        lines: step.lines,
      });
    if (stored?.isFinal && propose(writes, stored, correction)) outcome.waiting++;
    if (!wish) continue;

    const { entry, gained, isNews } = planEntry(change, order, part, {
      status: wish.status,
      amountPaise: wish.amountPaise,
      reason: lines.find(each => each.reason)?.reason,
    });
    writes.entries.push(entry);
    if (isNews) news.add(entry);
    if (entry.isHeld)
      outcome.notes.push({
        line,
        reason: `it is worth over ${LARGE_ORDER_POINTS.toLocaleString('en-IN')} points, so it stays pending until a curator confirms it`,
      });
    if (gained < 0 && entry.status !== 'rejected')
      outcome.lowered.push({
        line,
        orderId: order.orderId,
        fromPoints: entry.points - gained,
        toPoints: entry.points,
      });
  }
  return undefined;
}

/** `wasApplied`: an old file must not undo what came after it. */
export async function settleOrders(
  change: Change,
  news: News,
  all: Reported[],
  wasApplied = false,
): Promise<void> {
  const bareIdOf = ({ lines }: Reported) => bareOrderId(only(lines).orderId);
  const claimed = await change.db
    .select()
    .from(claims)
    .where(and(isAnyOf(claims.bareId, all.map(bareIdOf)), ne(claims.status, 'rejected')));

  const named = new Map<string, { reported: Reported; orderKey: string; open: string[] }>();
  for (const reported of all) {
    const { merchantId, walletId } = reported.click;
    const own =
      claimed.length > 0
        ? claimed.filter(
            claim => claim.merchantId === merchantId && claim.bareId === bareIdOf(reported),
          )
        : [];
    // An approved claim is the order's entry, however its number was typed.
    const paid = own.find(claim => claim.status === 'approved');
    const orderKey = paid ? codeKey(paid.orderId) : only(reported.lines).orderKey;
    const open = own.flatMap(claim => (claim.walletId === walletId ? claim.id : []));
    const twin = named.get(identityOf(merchantId, orderKey));
    twin?.reported.lines.push(...reported.lines);
    if (!twin) named.set(identityOf(merchantId, orderKey), { reported, orderKey, open });
  }
  const stored = await storedParts(
    change.db,
    [...named.values()].map(({ reported, orderKey }) => ({
      merchantId: reported.click.merchantId,
      orderKey,
    })),
  );

  const writes = blankWrites();
  for (const [identity, { reported, orderKey, open }] of named) {
    const { orderId, orderedOn } = only(reported.lines);
    const planned = writes.entries.length;
    planOrder(
      change,
      writes,
      news,
      reported,
      { click: reported.click, orderKey, orderId, orderedOn, parts: stored.get(identity) ?? [] },
      wasApplied,
    );
    if (writes.entries.length > planned) writes.trackedClaims.push(...open);
  }
  change.write(tx => write(tx, writes));
}
