/** A final entry is never edited. What puts one right, or pays outside an order, is a new entry. */
import { and, eq, ne, sql } from 'drizzle-orm';
import { RETURN_WINDOW_DAYS } from '../../contract/cashback.rules';
import type { Points } from '../../contract/rewards';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { ledgerEntries as entries, netPoints, wallets } from './tables';

/** Points that were taken back after they were spent are owed, and later credits pay that off first. */
export const walletTotals = {
  balance: sql`greatest(${netPoints}, 0)`.mapWith(Number),
  pending:
    sql`coalesce((select pending_points from earnings where wallet_id = wallets.id), 0)`.mapWith(
      Number,
    ),
  owed: sql`greatest(-${netPoints}, 0)`.mapWith(Number),
} satisfies Record<keyof Points, unknown>;

export const selectTotals = (db: Db) => db.select(walletTotals).from(wallets);

/** The day on which an earning's return window closes. */
export const confirmsOn =
  sql.raw(`(coalesce(ordered_on, (ledger_entries.created_at at time zone 'Asia/Kolkata')::date)
  + coalesce((select return_window_days from merchants shop where shop.id = ledger_entries.merchant_id), ${RETURN_WINDOW_DAYS}))`);

/** Resolves to the entries' ids. An adjustment may be negative. */
export async function addEntries(
  tx: Db,
  all: { walletId: string; type: 'adjustment' | 'award'; points: number; reason: string }[],
): Promise<number[]> {
  if (all.length === 0) return [];
  const values = all.map(entry => ({
    ...entry,
    status: 'confirmed' as const,
    confirmedAt: new Date(),
  }));
  return (await tx.insert(entries).values(values).returning({ id: entries.id })).map(
    ({ id }) => id,
  );
}

/**
 * Undoes a confirmed entry, or at most `points` of it, and resolves to how many that was. Nothing is
 * undone twice, so once an entry is wholly reversed this gives 0.
 */
export async function reverseEntry(
  tx: Db,
  entryId: number,
  { points = Infinity, reason }: { points?: number; reason?: string } = {},
): Promise<number> {
  const [{ entry } = {}] = await tx
    .select({ entry: entries })
    .from(entries)
    .innerJoin(wallets, eq(wallets.id, entries.walletId))
    .where(
      and(eq(entries.id, entryId), eq(entries.status, 'confirmed'), ne(entries.type, 'reversal')),
    )
    .for('no key update', { of: wallets });
  if (!entry) return 0;

  const { reversed } = only(
    await tx
      .select({ reversed: sql`coalesce(sum(${entries.points}), 0)`.mapWith(Number) })
      .from(entries)
      .where(eq(entries.reversesId, entryId)),
  );
  const undone = Math.min(points, Math.abs(entry.points + reversed));
  if (undone === 0) return 0;
  const { walletId, merchantId, productId } = entry;
  await tx.insert(entries).values({
    type: 'reversal',
    status: 'confirmed',
    points: -Math.sign(entry.points) * undone,
    reversesId: entryId,
    confirmedAt: new Date(),
    walletId,
    merchantId,
    productId,
    reason,
  });
  return undone;
}
