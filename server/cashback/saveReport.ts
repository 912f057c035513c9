import { eq } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import type { Day } from '../../contract/calendar';
import { nameKey } from '../../contract/names';
import type { LedgerStatus } from '../../contract/rewards.rules';
import { drained, inBatches } from '../db/helpers';
import type { Change, Input } from '../records/change';
import { codeKey } from '../text';
import { clicksByRef } from './clicks';
import { gatherNews } from './news';
import { identityOf, type Click } from './orders';
import { settleOrders, type Reported } from './settleOrders';
import { appliedReports } from './tables';
import { keepUnmatched, type ClickedLine } from './unmatched';

/** One line of a merchant's report. */
export interface Line extends Input {
  orderId: string;
  lineId?: string | null;
  clickRef: string | null;
  /** `foreign` and `currency` name a currency that is not the rupee. */
  amount: { paise: number; foreign?: string };
  currency?: string | null;
  status: LedgerStatus;
  orderedOn?: Day | null;
  rejectionReason?: string | null;
}

const asReported = ({
  line,
  orderId,
  lineId,
  clickRef,
  amount,
  currency,
  status,
  orderedOn,
  rejectionReason,
}: Line): ClickedLine => ({
  line,
  orderId,
  orderKey: codeKey(orderId),
  id: codeKey(lineId ?? ''),
  clickRef: clickRef && nameKey(clickRef),
  amountPaise: amount.paise,
  foreign: currency ?? amount.foreign,
  status,
  orderedOn,
  reason: rejectionReason,
});

/** A report is known by what it says, so saving it again or sorting it does not make it new. */
async function digestOf(linesById: ClickedLine[][]): Promise<string> {
  const fact = (line: ClickedLine) =>
    `${line.orderKey} ${line.clickRef} ${line.amountPaise} ${line.status} ${!line.foreign}${line.id && ` ${line.id}`}\n`;
  const hash = createHash('sha256');
  for await (const batch of inBatches(linesById)) {
    for (const lines of batch) hash.update(lines.map(fact).sort().join(''));
  }
  return hash.digest('base64url');
}

/** The lines that share an order id, in the order of the ids. It empties `given`. */
async function groupById(given: Line[]): Promise<ClickedLine[][]> {
  const lines: ClickedLine[] = [];
  for await (const batch of drained(given)) lines.push(...batch.map(asReported));
  lines.sort((a, b) => Number(a.orderKey > b.orderKey) - Number(a.orderKey < b.orderKey));
  const groups: ClickedLine[][] = [];
  for (const line of lines) {
    const last = groups.at(-1);
    if (last?.[0]?.orderKey === line.orderKey) last.push(line);
    else groups.push([line]);
  }
  return groups;
}

/** Two merchants may use one order id, so only the clicks tell which lines are one order. */
async function ordersOf(
  change: Change,
  lines: ClickedLine[],
  wasApplied: boolean,
): Promise<Reported[]> {
  const known = await clicksByRef(
    change.db,
    lines.flatMap(line => line.clickRef ?? []),
  );
  const matched = await keepUnmatched(
    change,
    lines.filter(line => !known.has(line.clickRef ?? '')),
    wasApplied,
  );

  const orders = new Map<string, Reported>();
  for (const line of lines) {
    const click: Click | undefined = known.get(line.clickRef ?? '') ?? matched.get(line);
    if (!click) continue;
    const identity = identityOf(click.merchantId, line.orderKey);
    const order: Reported = orders.get(identity) ?? { click, lines: [] };
    order.lines.push(line);
    if (order.click.walletId !== click.walletId) order.isShared = true;
    orders.set(identity, order);
  }
  return [...orders.values()];
}

/** Settles each order that a report names. */
export async function saveReport(change: Change, lines: Line[]): Promise<void> {
  const { db, outcome } = change;
  const linesById = await groupById(lines);
  const digest = await digestOf(linesById);
  const wasApplied = (await db.$count(appliedReports, eq(appliedReports.digest, digest))) > 0;

  const news = gatherNews();
  for await (const batch of drained(linesById)) {
    await settleOrders(change, news, await ordersOf(change, batch.flat(), wasApplied), wasApplied);
  }
  change.write(tx => news.tell(tx));
  if (outcome.added + outcome.updated + outcome.unchanged + outcome.waiting > 0) {
    change.write(tx => tx.insert(appliedReports).values({ digest }).onConflictDoNothing());
  }
}
