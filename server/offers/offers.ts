import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { z } from 'zod';
import { endOfDay, startOfDay } from '../../contract/calendar';
import { nameKey } from '../../contract/names';
import {
  offerSummary,
  type NearbyOffer,
  type Offer,
  type OffersQuery,
  type OfferSummary,
} from '../../contract/offers';
import { NEARBY_METRES, type Position } from '../../contract/places.rules';
import { PAGE_SIZE } from '../../contract/rules';
import type { Page, PageQuery } from '../../contract/shared';
import { batched, rowsOf } from '../db/batched';
import { isAnyOf } from '../db/helpers';
import type { Database, Db } from '../db/types';
import { ApiError } from '../errors';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import { createSharedItems } from '../http/sharedItems';
import { readNearest } from '../places/nearest';
import { searchRows } from '../search/rows';
import { searchWords } from '../search/words';
import { merchantColumns, toMerchant } from './merchants';
import { merchants, offers } from './tables';
import { tracksOffers } from './trackingLink';
import {
  canBeOpened,
  hasEnded,
  isLive,
  isOpenTo,
  isPrivateTo,
  isPublic,
  type Viewpoint,
} from './visibility';

const summaryColumns = {
  id: offers.id,
  kind: offers.kind,
  title: offers.title,
  discountText: offers.discountText,
  featured: offers.featured,
  exclusive: sql<boolean>`cardinality(${offers.companyIds}) = 1`,
  imageUrl: offers.imageUrl,
  expiresOn: offers.expiresOn,
  expiresAt: offers.expiresAt,
  verifiedOn: offers.verifiedOn,
  merchant: merchantColumns,
};

function toSummary(row: SelectResultFields<typeof summaryColumns>): OfferSummary {
  return {
    id: row.id,
    kind: row.kind,
    title: row.title,
    discountText: row.discountText,
    featured: row.featured,
    exclusive: row.exclusive,
    imageUrl: row.imageUrl,
    // Only verified offers are shown, and those have both days.
    expiresAt: (row.expiresAt ?? endOfDay(row.expiresOn ?? '')).toISOString(),
    verifiedAt: startOfDay(row.verifiedOn ?? '').toISOString(),
    earnsCashback: tracksOffers(row.merchant),
    merchant: toMerchant(row.merchant),
  };
}

const sortKey = z.tuple([z.iso.date().regex(/^[1-9]/), z.int()]);
const BEFORE_ALL = ['9999-12-31', Number.MAX_SAFE_INTEGER] as const;

const NEWEST_FIRST = sql`${offers.listedOn} desc, ${offers.seq} desc`;

const isAfter = (listedOn: unknown, seq: unknown) =>
  sql`(${offers.listedOn}, ${offers.seq}) < (${listedOn}, ${seq})`;

const listColumns = { id: offers.id, listedOn: offers.listedOn, seq: offers.seq };

const selectOffers = (source: Pick<ReturnType<Db['with']>, 'select'>) =>
  source
    .select(listColumns)
    .from(offers)
    .innerJoin(merchants, eq(merchants.id, offers.merchantId))
    .orderBy(NEWEST_FIRST);

export function createOfferList({ db, searches }: Database) {
  // Only this one is planned once. A filtered list's best plan depends on how common its values are.
  const unfiltered = batched(
    db,
    'offers',
    {
      companyId: 'uuid',
      today: 'date',
      lastExpiry: 'timestamptz',
      listedOn: 'date',
      seq: 'bigint',
    },
    ask =>
      rowsOf(
        listColumns,
        sql`from ${offers}
          where ${and(isOpenTo(ask.companyId), isLive(ask), isAfter(ask.listedOn, ask.seq))}
          order by ${NEWEST_FIRST} limit ${sql.raw(String(rowsToFetch(PAGE_SIZE)))}`,
      ),
  );

  const summaries = createSharedItems(offerSummary, async ids => {
    const rows = await db
      .select(summaryColumns)
      .from(offers)
      .innerJoin(merchants, eq(merchants.id, offers.merchantId))
      .where(isAnyOf(offers.id, ids));
    return rows.map(toSummary);
  });

  function find(viewpoint: Viewpoint, query: OffersQuery) {
    const { q, category, merchantId, featured, cursor, limit } = query;
    const [listedOn, seq] = readCursor(cursor, sortKey) ?? BEFORE_ALL;
    const { companyId } = viewpoint;
    const words = searchWords(q);
    if (words.length === 0 && !category && !merchantId && !featured && limit === PAGE_SIZE) {
      return unfiltered({ ...viewpoint, listedOn, seq });
    }

    const rows = rowsToFetch(limit);
    const range = and(
      isAfter(listedOn, seq),
      merchantId ? eq(offers.merchantId, merchantId) : undefined,
      featured && eq(offers.featured, featured === 'true'),
    );
    const visible = and(isOpenTo(companyId), isLive(viewpoint));
    const inCategory = category ? eq(merchants.categoryKey, nameKey(category)) : undefined;
    if (words.length === 0)
      return selectOffers(db)
        .where(and(range, visible, inCategory))
        .limit(rows);

    const where = and(
      visible,
      inCategory &&
        sql`${offers.merchantId} = any(array(select id from ${merchants} where ${inCategory}))`,
    );
    const indexed = (hasGrams: SQL) =>
      sql`(${isPublic} and ${hasGrams}) or (${isPrivateTo(companyId)} and ${hasGrams})`;
    return searchRows(
      searches,
      { table: offers, words, rows, order: NEWEST_FIRST, range, where, indexed },
      source => selectOffers(source),
    );
  }

  /** Each item is an offer's JSON. */
  return async (viewpoint: Viewpoint, query: OffersQuery) => {
    const { items, nextCursor } = toPage(
      await find(viewpoint, query),
      query.limit,
      row => [row.listedOn, row.seq],
      ({ id, seq }) => ({ id, key: `${seq} ${viewpoint.catalogVersion}` }),
    );
    return { items: await summaries(items), nextCursor };
  };
}

export async function listNearby(
  db: Db,
  viewpoint: Viewpoint,
  query: PageQuery & Position,
): Promise<Page<NearbyOffer>> {
  const where = and(isNotNull(offers.lat), isOpenTo(viewpoint.companyId), isLive(viewpoint));
  const page = await readNearest(
    db,
    { table: offers, from: query, withinM: NEARBY_METRES, where },
    query,
    (source, { chord, order }) =>
      source
        .select({ ...summaryColumns, chord })
        .from(offers)
        .innerJoin(merchants, eq(merchants.id, offers.merchantId))
        .orderBy(order),
  );
  return {
    ...page,
    items: page.items.map(row => ({ ...toSummary(row), distanceM: row.distanceM })),
  };
}

export async function findOffer(db: Db, viewpoint: Viewpoint, id: string): Promise<Offer> {
  const [row] = await db
    .select({
      ...summaryColumns,
      terms: offers.terms,
      code: offers.code,
      url: offers.url,
      expired: hasEnded(viewpoint),
    })
    .from(offers)
    .innerJoin(merchants, eq(merchants.id, offers.merchantId))
    .where(and(eq(offers.id, id), isOpenTo(viewpoint.companyId), canBeOpened(viewpoint)));
  if (!row) throw new ApiError('not_found', 'No such offer.');
  const { terms, code, url, expired } = row;
  return { ...toSummary(row), terms, code: expired ? null : code, url, expired };
}
