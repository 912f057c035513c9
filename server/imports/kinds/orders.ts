import { createHash } from 'node:crypto';
import { eq, isNotNull, sql } from 'drizzle-orm';
import { nameKey } from '../../../contract/names';
import { cashbackPoints } from '../../../contract/points';
import { settleOrder, type Settlement } from '../../cashback/settlement';
import { inBatches, isAnyOf, lookUp, upsertMany } from '../../db/helpers';
import { appliedReports, clicks, ledgerEntries as entries } from '../../db/schema';
import type { Db } from '../../db/types';
import { codeKey } from '../../text';
import { foreignCurrency, money } from '../cells/numbers';
import { code, oneOf, text } from '../cells/text';
import { mayBeEmpty, optional, required, type Row } from '../columns';
import { defineKind, type Job } from '../kind';
import { quote } from '../refusal';

const columns = {
  order_id: required(code(100)),
  click_ref: mayBeEmpty(text(200)),
  amount: required(money),
  status: required(
    oneOf({
      pending: 'pending',
      confirmed: 'confirmed',
      approved: 'confirmed',
      validated: 'confirmed',
      rejected: 'rejected',
      declined: 'rejected',
      cancelled: 'rejected',
      canceled: 'rejected',
      reversed: 'rejected',
    } as const),
  ),
  currency: optional(foreignCurrency),
};

const toLine = (row: Row<typeof columns>) => ({
  line: row.line,
  orderKey: codeKey(row.order_id),
  clickRef: nameKey(row.click_ref ?? ''),
  amountPaise: row.amount.paise,
  status: row.status,
  foreign: row.currency ?? row.amount.foreign,
});

type Line = ReturnType<typeof toLine>;

interface Order {
  orderKey: string;
  click: Omit<typeof clicks.$inferSelect, 'createdAt'>;
  lines: Line[];
  isShared: boolean;
}

const identityOf = (merchantId: string | null, orderKey: string | null) =>
  `${merchantId} ${orderKey}`;

/** A report is known by what it says, so saving it again or sorting it does not make it new. */
function digestOf(lines: Line[]): string {
  const facts = lines.map(
    line => `${line.orderKey} ${line.clickRef} ${line.amountPaise} ${line.status} ${!line.foreign}`,
  );
  return createHash('sha256').update(facts.sort().join('\n')).digest('base64url');
}

async function groupIntoOrders(lines: Line[], { tx, outcome }: Job): Promise<Order[]> {
  const { ref, walletId, merchantId, rateBasisPoints } = clicks;
  const known = await lookUp(
    lines.map(line => line.clickRef),
    refs =>
      tx
        .select({ ref, walletId, merchantId, rateBasisPoints })
        .from(clicks)
        .where(isAnyOf(ref, refs)),
    click => click.ref,
  );
  const orders = new Map<string, Order>();
  for await (const batch of inBatches(lines)) {
    for (const line of batch) {
      const click = known.get(line.clickRef);
      if (!click) {
        const reason = line.clickRef
          ? `unknown click reference ${quote(line.clickRef)}`
          : 'the click reference is empty';
        outcome.skipped.push({ line: line.line, reason });
        continue;
      }
      const { orderKey } = line;
      const identity = identityOf(click.merchantId, orderKey);
      const order = orders.get(identity) ?? { orderKey, click, lines: [], isShared: false };
      order.lines.push(line);
      order.isShared ||= order.click.walletId !== click.walletId;
      orders.set(identity, order);
    }
  }
  return [...orders.values()];
}

async function storedEntries(tx: Db, orders: Order[]) {
  const { walletId, merchantId, orderKey, clickRef, status } = entries;
  const rows = await tx
    .select({
      walletId,
      merchantId,
      orderKey,
      clickRef,
      status,
      // An earning always has these two.
      amountPaise: sql`${entries.amountPaise}`.mapWith(Number),
      rateBasisPoints: sql`${entries.rateBasisPoints}`.mapWith(Number),
    })
    .from(
      sql`unnest(${sql.param(orders.map(order => order.click.merchantId))}::uuid[],
        ${sql.param(orders.map(order => order.orderKey))}::text[]) as wanted(merchant, key)`,
    )
    .innerJoin(entries, sql`${merchantId} = wanted.merchant and ${orderKey} = wanted.key`);
  return new Map(rows.map(row => [identityOf(row.merchantId, row.orderKey), row]));
}

type Entry = NonNullable<ReturnType<Awaited<ReturnType<typeof storedEntries>>['get']>>;

function settle({ click, lines, isShared }: Order, stored: Entry | undefined): Settlement {
  const foreign = lines.find(line => line.foreign)?.foreign;
  if (foreign) return { skip: `the order's currency is ${quote(foreign)}, not INR` };
  if (isShared || (stored && stored.walletId !== click.walletId)) {
    return { skip: "the order is also reported under another person's click" };
  }
  return settleOrder(lines, stored);
}

export const ordersKind = defineKind(entries, columns, async (rows, job) => {
  const { tx, outcome } = job;
  const lines = rows.map(toLine);
  const orders = await groupIntoOrders(lines, job);
  const digest = digestOf(lines);
  const wasApplied = (await tx.$count(appliedReports, eq(appliedReports.digest, digest))) > 0;
  const now = new Date();

  const changed = [];
  for await (const batch of inBatches(orders)) {
    const stored = await storedEntries(tx, batch);
    for (const order of batch) {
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
        changed.push({
          walletId: click.walletId,
          type: 'earn' as const,
          status,
          points: cashbackPoints(amountPaise, rateBasisPoints),
          clickRef: before?.clickRef ?? click.ref,
          merchantId: click.merchantId,
          orderKey,
          amountPaise,
          rateBasisPoints,
          confirmedAt: status === 'confirmed' ? now : null,
        });
      }
    }
  }

  // Written last, since it locks the wallets until the import commits.
  await upsertMany(tx, entries, changed, {
    columns: [entries.merchantId, entries.orderKey],
    where: isNotNull(entries.orderKey),
  });
  if (changed.length + outcome.unchanged > 0) {
    await tx.insert(appliedReports).values({ digest }).onConflictDoNothing();
  }
});
