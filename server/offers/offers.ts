import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { endOfDay, startOfDay } from '../../contract/calendar';
import { nameKey } from '../../contract/names';
import type { Offer, OffersQuery, OfferSummary } from '../../contract/offers';
import { PAGE_SIZE } from '../../contract/rules';
import type { Page } from '../../contract/shared';
import type { Db } from '../db/types';
import { ApiError } from '../errors';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import { merchantColumns, toMerchant, type MerchantRow } from './merchants';
import { matchesSearch } from './search';
import { merchants, offers } from './tables';
import { tracksOffers } from './trackingLink';
import { hasStarted, isLive, isOpenTo, type Viewpoint } from './visibility';

const summaryColumns = {
  id: offers.id,
  kind: offers.kind,
  title: offers.title,
  discountText: offers.discountText,
  expiresOn: offers.expiresOn,
  verifiedOn: offers.verifiedOn,
  merchant: merchantColumns,
};

type SummaryRow = Pick<
  typeof offers.$inferSelect,
  Exclude<keyof typeof summaryColumns, 'merchant'>
>;

function toSummary(row: SummaryRow & { merchant: MerchantRow }): OfferSummary {
  return {
    id: row.id,
    kind: row.kind,
    title: row.title,
    discountText: row.discountText,
    expiresAt: endOfDay(row.expiresOn).toISOString(),
    verifiedAt: startOfDay(row.verifiedOn).toISOString(),
    earnsCashback: tracksOffers(row.merchant),
    merchant: toMerchant(row.merchant),
  };
}

const sortKey = z.tuple([z.iso.date().regex(/^[1-9]/), z.int()]);
const BEFORE_ALL = ['9999-12-31', Number.MAX_SAFE_INTEGER];

export function createOfferList(db: Db) {
  const { placeholder } = sql;
  const newest = (filters: (SQL | undefined)[], limit: number) =>
    db
      .select({ ...summaryColumns, listedOn: offers.listedOn, seq: offers.seq })
      .from(offers)
      .innerJoin(merchants, eq(merchants.id, offers.merchantId))
      .where(
        and(
          isOpenTo(placeholder('companyId')),
          isLive(placeholder('today')),
          sql`(${offers.listedOn}, ${offers.seq}) < (${placeholder('listedOn')}, ${placeholder('seq')})`,
          ...filters,
        ),
      )
      .orderBy(desc(offers.listedOn), desc(offers.seq))
      .limit(rowsToFetch(limit));
  // Only this one is prepared. A filtered list's best plan depends on how common its values are.
  const unfiltered = newest([], PAGE_SIZE).prepare('offers');

  return async (
    { companyId, today }: Viewpoint,
    { q, category, merchantId, cursor, limit }: OffersQuery,
  ): Promise<Page<OfferSummary>> => {
    const [listedOn, seq] = readCursor(cursor, sortKey) ?? BEFORE_ALL;
    const filters = [
      merchantId ? eq(offers.merchantId, merchantId) : undefined,
      category ? eq(merchants.categoryKey, nameKey(category)) : undefined,
      matchesSearch(q),
    ];
    const query =
      filters.some(Boolean) || limit !== PAGE_SIZE ? newest(filters, limit) : unfiltered;
    const rows = await query.execute({ companyId, today, listedOn, seq });
    return toPage(rows, limit, row => [row.listedOn, row.seq], toSummary);
  };
}

export async function findOffer(
  db: Db,
  { companyId, today }: Viewpoint,
  id: string,
): Promise<Offer> {
  const [row] = await db
    .select({ ...summaryColumns, terms: offers.terms, code: offers.code, url: offers.url })
    .from(offers)
    .innerJoin(merchants, eq(merchants.id, offers.merchantId))
    .where(and(eq(offers.id, id), isOpenTo(companyId), hasStarted(today)));
  if (!row) throw new ApiError('not_found', 'No such offer.');
  const { terms, code, url, expiresOn } = row;
  const expired = expiresOn < today;
  return { ...toSummary(row), terms, code: expired ? null : code, url, expired };
}
