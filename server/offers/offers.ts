import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { endOfDay, startOfDay } from '../../contract/calendar';
import { nameKey } from '../../contract/names';
import type { Offer, OffersQuery, OfferSummary, Page } from '../../contract/schemas';
import { tracksOffers } from '../cashback/trackingLink';
import { merchants, offers } from '../db/schema';
import type { Db } from '../db/types';
import { ApiError } from '../errors';
import { readCursor, ROWS_TO_FETCH, toPage } from '../http/paging';
import { merchantColumns, toMerchant, type MerchantRow } from './merchants';
import { matchesSearch } from './search';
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
  const newest = (filters: (SQL | undefined)[]) =>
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
      .limit(ROWS_TO_FETCH);
  // Only this one is prepared. A filtered list's best plan depends on how common its values are.
  const unfiltered = newest([]).prepare('offers');

  return async (
    { companyId, today }: Viewpoint,
    { q, category, merchantId, cursor }: OffersQuery,
  ): Promise<Page<OfferSummary>> => {
    const [listedOn, seq] = readCursor(cursor, sortKey) ?? BEFORE_ALL;
    const filters = [
      merchantId ? eq(offers.merchantId, merchantId) : undefined,
      category ? eq(merchants.categoryKey, nameKey(category)) : undefined,
      matchesSearch(q),
    ];
    const query = filters.some(Boolean) ? newest(filters) : unfiltered;
    const rows = await query.execute({ companyId, today, listedOn, seq });
    return toPage(rows, row => [row.listedOn, row.seq], toSummary);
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
  return { ...toSummary(row), terms, code, url, expired: expiresOn < today };
}
