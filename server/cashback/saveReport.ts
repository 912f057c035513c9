import { eq, isNotNull, sql } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import { nameKey } from '../../contract/names';
import { cashbackPoints, pointsInPaise } from '../../contract/points';
import type { LedgerStatus } from '../../contract/rewards.rules';
import { inBatches, isAnyOf, upsertMany } from '../db/helpers';
import type { Db } from '../db/types';
import { ledgerEntries as entries } from '../ledger/tables';
import { quote, type Change, type Input } from '../records/change';
import { codeKey } from '../text';
import { gatherNews, type News } from './news';
import { settleOrder, type Settlement } from './settlement';
import { appliedReports, clicks } from './tables';

/** One line of a merchant's report. */
export interface Line extends Input {
  orderId: string;
  clickRef: string | null;
  /** `foreign` and `currency` name a currency that is not the rupee. */
  amount: { paise: number; foreign?: string };
  currency?: string | null;
  status: LedgerStatus;
}

interface Order {
  orderKey: string;
  click: Omit<typeof clicks.$inferSelect, 'createdAt' | 'idempotencyKey'>;
  lines: Line[];
  isShared: boolean;
}

const foreignCurrencyOf = (line: Line) => line.currency ?? line.amount.foreign;

const identityOf = (merchantId: string | null, orderKey: string | null) =>
  `${merchantId} ${orderKey}`;

/** A report is known by what it says, so saving it again or sorting it does not make it new. */
async function digestOf(linesById: Line[][]): Promise<string> {
  const fact = (line: Line) =>
    `${line.orderId} ${line.clickRef} ${line.amount.paise} ${line.status} ${!foreignCurrencyOf(line)}\n`;
  const hash = createHash('sha256');
  for await (const batch of inBatches(linesById)) {
    for (const lines of batch) hash.update(lines.map(fact).sort().join(''));
  }
  return hash.digest('base64url');
}

/** The lines that share an order id, in the order of the ids. */
function groupById(lines: Line[]): Line[][] {
  lines.sort((a, b) => Number(a.orderId > b.orderId) - Number(a.orderId < b.orderId));
  const groups: Line[][] = [];
  for (const line of lines) {
    const last = groups.at(-1);
    if (last?.[0]?.orderId === line.orderId) last.push(line);
    else groups.push([line]);
  }
  return groups;
}

/** Two merchants may use one order id, so only the clicks tell which lines are one order. */
async function ordersOf(lines: Line[], { db, outcome }: Change): Promise<Order[]> {
  const { ref, walletId, merchantId, rateBasisPoints } = clicks;
  const found = await db
    .select({ ref, walletId, merchantId, rateBasisPoints })
    .from(clicks)
    .where(isAnyOf(ref, [...new Set(lines.map(line => line.clickRef))]));
  const known = new Map<string | null, Order['click']>(found.map(click => [click.ref, click]));

  const orders = new Map<string, Order>();
  for (const line of lines) {
    const click = known.get(line.clickRef);
    if (!click) {
      const reason = line.clickRef
        ? `unknown click reference ${quote(line.clickRef)}`
        : 'the click reference is empty';
      outcome.skipped.push({ line: line.line, reason });
      continue;
    }
    const identity = identityOf(click.merchantId, line.orderId);
    const order = orders.get(identity) ?? {
      orderKey: line.orderId,
      click,
      lines: [],
      isShared: false,
    };
    order.lines.push(line);
    order.isShared ||= order.click.walletId !== click.walletId;
    orders.set(identity, order);
  }
  return [...orders.values()];
}

async function storedEntries(db: Db, orders: Order[]) {
  const { walletId, merchantId, orderKey, status } = entries;
  return db
    .select({
      walletId,
      merchantId,
      orderKey,
      status,
      clickRef: entries.clickRef,
      // An earning always has these two.
      amountPaise: sql`${entries.amountPaise}`.mapWith(Number),
      rateBasisPoints: sql`${entries.rateBasisPoints}`.mapWith(Number),
    })
    .from(
      sql`unnest(${sql.param(orders.map(order => order.click.merchantId))}::uuid[],
        ${sql.param(orders.map(order => order.orderKey))}::text[]) as wanted(merchant, key)`,
    )
    .innerJoin(entries, sql`${merchantId} = wanted.merchant and ${orderKey} = wanted.key`);
}

type Entry = Awaited<ReturnType<typeof storedEntries>>[number];

function settle({ click, lines, isShared }: Order, stored: Entry | undefined): Settlement {
  const foreign = lines.map(foreignCurrencyOf).find(Boolean);
  if (foreign) return { skip: `the order's currency is ${quote(foreign)}, not INR` };
  if (isShared || (stored && stored.walletId !== click.walletId)) {
    return { skip: "the order is also reported under another person's click" };
  }
  return settleOrder(
    lines.map(({ status, amount }) => ({ status, amountPaise: amount.paise })),
    stored,
  );
}

async function planOrders(
  orders: Order[],
  wasApplied: boolean,
  news: News,
  { db, outcome, write, count }: Change,
) {
  const found = await storedEntries(db, orders);
  const stored = new Map(found.map(entry => [identityOf(entry.merchantId, entry.orderKey), entry]));
  const now = new Date();

  const changed: (typeof entries.$inferInsert)[] = [];
  for (const order of orders) {
    const { click, orderKey } = order;
    const before = stored.get(identityOf(click.merchantId, orderKey));
    const settlement = settle(order, before);
    if (settlement === 'unchanged') {
      outcome.unchanged++;
    } else if ('skip' in settlement || wasApplied) {
      const reason =
        'skip' in settlement
          ? settlement.skip
          : 'this report was already applied, and the order has changed since';
      for (const { line } of order.lines) outcome.skipped.push({ line, reason });
    } else {
      outcome[before ? 'updated' : 'added']++;
      const { status, amountPaise } = settlement.write;
      const { rateBasisPoints } = before ?? click;
      for (const [sign, standing] of [
        [1, settlement.write],
        [-1, before],
      ] as const) {
        if (!standing || standing.status === 'rejected') continue;
        const points = cashbackPoints(standing.amountPaise, rateBasisPoints);
        count('orders', sign * standing.amountPaise);
        count(
          standing.status === 'pending' ? 'cashbackPending' : 'cashbackConfirmed',
          sign * pointsInPaise(points),
        );
      }
      const { walletId, merchantId } = click;
      const points = cashbackPoints(amountPaise, rateBasisPoints);
      if (status !== before?.status) news.add({ walletId, merchantId, status, points });
      changed.push({
        walletId,
        type: 'earn' as const,
        status,
        points,
        clickRef: before?.clickRef ?? click.ref,
        merchantId,
        orderKey,
        amountPaise,
        rateBasisPoints,
        confirmedAt: status === 'confirmed' ? now : null,
      });
    }
  }
  write(tx =>
    upsertMany(tx, entries, changed, {
      columns: [entries.merchantId, entries.orderKey],
      where: isNotNull(entries.orderKey),
    }),
  );
}

/** Settles each order that a report names. The lines are its own to reorder and respell. */
export async function saveReport(change: Change, lines: Line[]): Promise<void> {
  const { db, outcome } = change;
  for await (const batch of inBatches(lines)) {
    for (const line of batch) {
      line.orderId = codeKey(line.orderId);
      line.clickRef &&= nameKey(line.clickRef);
    }
  }
  const linesById = groupById(lines);
  const digest = await digestOf(linesById);
  const wasApplied = (await db.$count(appliedReports, eq(appliedReports.digest, digest))) > 0;

  const news = gatherNews();
  for await (const batch of inBatches(linesById)) {
    await planOrders(await ordersOf(batch.flat(), change), wasApplied, news, change);
  }
  change.write(tx => news.tell(tx));
  if (outcome.added + outcome.updated + outcome.unchanged > 0) {
    change.write(tx => tx.insert(appliedReports).values({ digest }).onConflictDoNothing());
  }
}
