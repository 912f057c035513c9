import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { LedgerEntry, LedgerQuery, Points } from '../../contract/rewards';
import type { Page } from '../../contract/shared';
import { corrections } from '../cashback/tables';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { notFound } from '../errors';
import { giftCardProducts } from '../giftcards/tables';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import { confirmsOn, selectTotals } from '../ledger/entries';
import { ledgerEntries as entries, wallets } from '../ledger/tables';
import { fromHundredths } from '../offers/merchants';
import { merchants } from '../offers/tables';

export function createLedger(db: Db) {
  const totals = selectTotals(db)
    .where(eq(wallets.id, sql.placeholder('walletId')))
    .prepare('wallet_totals');

  const newestEntries = (filter?: SQL) =>
    db
      .select({
        id: entries.id,
        type: entries.type,
        status: entries.status,
        points: entries.points,
        amountPaise: entries.amountPaise,
        rateBasisPoints: entries.rateBasisPoints,
        reason: entries.reason,
        createdAt: entries.createdAt,
        orderId: sql<string | null>`case when reverses_id is null then coalesce(order_id, order_key)
          else (select coalesce(order_id, order_key) from ledger_entries undone where undone.id = ledger_entries.reverses_id) end`,
        confirmsOn: sql<
          string | null
        >`case when ${entries.status} = 'pending' then ${confirmsOn}::text end`,
        merchant: { id: merchants.id, name: merchants.name, logoUrl: merchants.logoUrl },
        brand: giftCardProducts.brand,
        isPartPayment: sql<boolean>`${entries.type} = 'redeem' and coalesce((select price_paise > 0
          from gift_card_orders where wallet_id = ${entries.walletId} and entry_id = ${entries.id}), true)`,
      })
      .from(entries)
      .leftJoin(merchants, eq(merchants.id, entries.merchantId))
      .leftJoin(giftCardProducts, eq(giftCardProducts.id, entries.productId))
      .where(
        and(
          eq(entries.walletId, sql.placeholder('walletId')),
          lt(entries.id, sql.placeholder('before')),
          filter,
        ),
      )
      .orderBy(desc(entries.id))
      .limit(sql.placeholder('rows'));
  const all = newestEntries().prepare('ledger');
  const byStatus = newestEntries(eq(entries.status, sql.placeholder('status'))).prepare(
    'ledger_by_status',
  );

  type Row = Awaited<ReturnType<typeof all.execute>>[number];
  const toEntry = ({ id, amountPaise, rateBasisPoints, createdAt, ...rest }: Row): LedgerEntry => ({
    ...rest,
    id: String(id),
    orderAmount: fromHundredths(amountPaise),
    cashbackRatePct: fromHundredths(rateBasisPoints),
    createdAt: createdAt.toISOString(),
  });

  return {
    totals: async (walletId: string): Promise<Points> => only(await totals.execute({ walletId })),

    async entries(
      walletId: string,
      { status, cursor, limit }: LedgerQuery,
    ): Promise<Page<LedgerEntry>> {
      const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
      const rows = await (status ? byStatus : all).execute({
        walletId,
        before,
        status,
        rows: rowsToFetch(limit),
      });
      return toPage(rows, limit, row => row.id, toEntry);
    },

    async entry(walletId: string, id: number) {
      const [row] = await all.execute({ walletId, before: id + 1, rows: 1 });
      if (row?.id !== id) throw notFound('entry');
      const made = await db
        .select({ points: corrections.points, reason: sql<string>`${corrections.reason}` })
        .from(corrections)
        .where(and(eq(corrections.entryId, id), eq(corrections.state, 'accepted')))
        .orderBy(corrections.seq);
      return { ...toEntry(row), corrections: made };
    },
  };
}
