/** Orders as the ledger holds them, and the one way to write them: for a report, a curator and a claim alike. */
import { and, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Day } from '../../contract/calendar';
import { LARGE_ORDER_POINTS } from '../../contract/cashback.rules';
import { cashbackPoints, pointsInPaise } from '../../contract/points';
import { upsertMany } from '../db/helpers';
import type { Db } from '../db/types';
import { ledgerEntries as entries } from '../ledger/tables';
import type { Change } from '../records/change';
import { earnedOn, type Part, type Standing } from './settlement';
import { corrections, orderLines, type clicks } from './tables';

export type Click = Pick<
  typeof clicks.$inferSelect,
  'ref' | 'walletId' | 'merchantId' | 'rateBasisPoints'
>;

type Entry = typeof entries.$inferSelect;
type Correction = Pick<
  typeof corrections.$inferSelect,
  'id' | 'state' | 'status' | 'amountPaise' | 'points'
>;

export interface StoredPart extends Part {
  entry: Entry;
  /** What it has paid, with its corrections. */
  paidPoints: number;
  /** One that is waiting, or was dismissed. */
  proposed: Correction | undefined;
}

export interface Order {
  click: Click;
  orderKey: string;
  /** As it was written. */
  orderId: string;
  orderedOn?: Day | null;
  parts: StoredPart[];
}

export const identityOf = (merchantId: string | null, orderKey: string | null) =>
  `${merchantId} ${orderKey}`;

function partOf(entry: Entry, lines: Part['lines'], all: Correction[] | null): StoredPart {
  const accepted = all?.filter(({ state }) => state === 'accepted') ?? [];
  const firstPaise = entry.amountPaise ?? 0;
  const { status, amountPaise } = accepted.at(-1) ?? {
    status: entry.isHeld ? 'confirmed' : entry.status,
    amountPaise: firstPaise,
  };
  return {
    entry,
    lines,
    status,
    amountPaise,
    firstPaise,
    isFinal: entry.status !== 'pending',
    paidPoints: accepted.reduce(
      (paid, { points }) => paid + points,
      entry.status === 'confirmed' ? entry.points : 0,
    ),
    proposed: all?.find(({ state }) => state !== 'accepted'),
  };
}

/** The parts of these orders, by their identities. */
export async function storedParts(
  db: Db,
  wanted: { merchantId: string | null; orderKey: string | null }[],
) {
  const rows = await db
    .select({
      entry: getTableColumns(entries),
      lines: orderLines.lines,
      corrections: sql<
        Correction[] | null
      >`(select json_agg(json_build_object('id', id, 'state', state, 'status', status,
        'amountPaise', amount_paise, 'points', points) order by seq) from corrections where entry_id = ledger_entries.id)`,
    })
    .from(
      sql`(select distinct * from unnest(${sql.param(wanted.map(order => order.merchantId))}::uuid[],
        ${sql.param(wanted.map(order => order.orderKey))}::text[])) as wanted(merchant, key)`,
    )
    .innerJoin(
      entries,
      sql`${entries.merchantId} = wanted.merchant and ${entries.orderKey} = wanted.key`,
    )
    .leftJoin(
      orderLines,
      and(
        eq(orderLines.merchantId, entries.merchantId),
        eq(orderLines.orderKey, entries.orderKey),
        eq(orderLines.part, entries.part),
      ),
    );
  const found = new Map<string, StoredPart[]>();
  for (const { entry, lines, corrections: all } of rows) {
    const identity = identityOf(entry.merchantId, entry.orderKey);
    const parts = found.get(identity) ?? [];
    parts[entry.part] = partOf(entry, lines, all);
    found.set(identity, parts);
  }
  return found;
}

/** The earnings that match, each with the order that it is a part of. */
export async function findEarnings(db: Db, which: SQL | undefined) {
  const found = await db
    .select()
    .from(entries)
    .where(and(eq(entries.type, 'earn'), which));
  const parts = await storedParts(db, found);
  return found.map(entry => {
    // The database holds an earning to having all of these.
    const {
      walletId,
      merchantId,
      rateBasisPoints,
      clickRef: ref,
      orderKey,
    } = entry as { [Field in keyof Entry]: NonNullable<Entry[Field]> };
    const click = { ref, walletId, merchantId, rateBasisPoints };
    const order: Order = {
      click,
      orderKey,
      orderId: entry.orderId ?? orderKey,
      parts: parts.get(identityOf(merchantId, orderKey)) ?? [],
    };
    return { entry, order };
  });
}

interface Wish extends Standing {
  reason?: string | null;
  /** A curator has looked at it, so it is not held however large it is. */
  isVouched?: boolean;
}

/** The entry that gives a part this standing, and what that changes. It counts the money that it moves. */
export function planEntry(
  { count, today }: Change,
  { click, orderKey, orderId, orderedOn, parts }: Order,
  part: number,
  wish: Wish,
) {
  const [before, first] = [parts[part]?.entry, parts[0]?.entry];
  const rateBasisPoints = first?.rateBasisPoints ?? click.rateBasisPoints;
  const { amountPaise } = wish;
  // An order is floored once, however many parts it has.
  const earlierPaise = earnedOn(parts.slice(0, part));
  const orderPoints = cashbackPoints(earlierPaise + amountPaise, rateBasisPoints);
  const points = orderPoints - cashbackPoints(earlierPaise, rateBasisPoints);
  const isHeld = wish.status === 'confirmed' && orderPoints > LARGE_ORDER_POINTS && !wish.isVouched;
  const status = isHeld ? 'pending' : wish.status;
  const entry = {
    type: 'earn' as const,
    status,
    points,
    orderKey,
    part,
    amountPaise,
    rateBasisPoints,
    isHeld,
    walletId: click.walletId,
    merchantId: click.merchantId,
    clickRef: first?.clickRef ?? click.ref,
    orderId: first?.orderId ?? orderId,
    orderedOn: orderedOn && orderedOn < today ? orderedOn : before ? before.orderedOn : today,
    reason: status === 'rejected' && wish.reason ? wish.reason : null,
    confirmedAt: status === 'confirmed' ? new Date() : null,
  };

  let gained = 0;
  for (const [sign, standing] of [
    [1, entry],
    [-1, before],
  ] as const) {
    if (!standing || standing.status === 'rejected') continue;
    gained += sign * standing.points;
    count('orders', sign * (standing.amountPaise ?? 0));
    count(
      standing.status === 'pending' ? 'cashbackPending' : 'cashbackConfirmed',
      sign * pointsInPaise(standing.points),
    );
  }
  count(gained < 0 ? 'cashbackRemoved' : 'cashbackAdded', pointsInPaise(Math.abs(gained)));
  return { entry, gained, isNews: status !== before?.status };
}

export type PlannedEntry = ReturnType<typeof planEntry>['entry'];

export const writeEntries = (tx: Db, planned: PlannedEntry[]) =>
  upsertMany(tx, entries, planned, {
    columns: [entries.merchantId, entries.orderKey, entries.part],
    where: isNotNull(entries.orderKey),
  });
