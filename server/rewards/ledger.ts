import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { LedgerEntry, LedgerQuery, Points } from '../../contract/rewards';
import { iso } from '../admin/table';
import { corrections } from '../cashback/tables';
import { batched, linesOf } from '../db/batched';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { notFound } from '../errors';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import { pageJson } from '../http/sharedItems';
import { confirmsOn, selectTotals } from '../ledger/entries';
import { ledgerEntries as entries, wallets } from '../ledger/tables';

const COLUMNS = {
  id: sql<string>`${entries.id}::text`,
  type: entries.type,
  status: entries.status,
  points: entries.points,
  orderAmount: sql<number | null>`${entries.amountPaise} / 100::float8`,
  cashbackRatePct: sql<number | null>`${entries.rateBasisPoints} / 100::float8`,
  reason: entries.reason,
  createdAt: iso(entries.createdAt),
  orderId: sql<string | null>`case when reverses_id is null then coalesce(order_id, order_key)
    else (select coalesce(order_id, order_key) from ledger_entries undone where undone.id = ledger_entries.reverses_id) end`,
  confirmsOn: sql<
    string | null
  >`case when ${entries.status} = 'pending' then ${confirmsOn}::text end`,
  merchant: sql<LedgerEntry['merchant']>`(select to_json(merchant) from (
    select id, name, logo_url as "logoUrl" from merchants where id = ${entries.merchantId}) merchant)`,
  brand: sql<string | null>`case when ${entries.productId} is not null
    then (select brand from gift_card_products where id = ${entries.productId}) end`,
  isPartPayment: sql<boolean>`${entries.type} = 'redeem' and coalesce((select price_paise > 0
    from gift_card_orders where wallet_id = ${entries.walletId} and entry_id = ${entries.id}), true)`,
} satisfies Record<keyof LedgerEntry, unknown>;

const entryIn = (line: string) => JSON.parse(line) as LedgerEntry;

export function createLedger(db: Db) {
  const totals = selectTotals(db)
    .where(eq(wallets.id, sql.placeholder('walletId')))
    .prepare('wallet_totals');

  const newestEntries = (name: string, filter?: (status: SQL) => SQL) =>
    batched(db, name, { walletId: 'uuid', before: 'bigint', rows: 'int', status: 'text' }, ask =>
      linesOf(
        COLUMNS,
        sql`from ${entries}
          where ${and(eq(entries.walletId, ask.walletId), sql`${entries.id} < ${ask.before}`, filter?.(ask.status))}
          order by ${entries.id} desc limit ${ask.rows}`,
      ),
    );
  const all = newestEntries('ledger');
  const byStatus = newestEntries('ledger_by_status', status =>
    eq(entries.status, sql`${status}::${sql.raw(entries.status.getSQLType())}`),
  );

  return {
    totals: async (walletId: string): Promise<Points> => only(await totals.execute({ walletId })),

    async pageJson(walletId: string, { status, cursor, limit }: LedgerQuery): Promise<string> {
      const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
      const read = status ? byStatus : all;
      const lines = await read({ walletId, before, status, rows: rowsToFetch(limit) });
      return pageJson(
        toPage(
          lines?.split('\n') ?? [],
          limit,
          line => Number(entryIn(line).id),
          line => line,
        ),
      );
    },

    async entry(walletId: string, id: number) {
      const line = await all({ walletId, before: id + 1, rows: 1, status: undefined });
      const entry = line === null ? undefined : entryIn(line);
      if (entry?.id !== String(id)) throw notFound('entry');
      const made = await db
        .select({ points: corrections.points, reason: sql<string>`${corrections.reason}` })
        .from(corrections)
        .where(and(eq(corrections.entryId, id), eq(corrections.state, 'accepted')))
        .orderBy(corrections.seq);
      return { ...entry, corrections: made };
    },
  };
}
