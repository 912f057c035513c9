import { and, eq, gte, inArray, lte, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { ad as adSchema, type Ad, type AdsQuery } from '../../contract/ads';
import { toPaise } from '../../contract/amounts';
import { iso, readTable } from '../admin/table';
import type { Caller } from '../auth/guard';
import type { Context } from '../context';
import { batched, READER, rowsOf, versionOf } from '../db/batched';
import { isAnyOf } from '../db/helpers';
import type { Database, Db } from '../db/types';
import { notFound } from '../errors';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import { createSharedItems, pageJson } from '../http/sharedItems';
import type { Keys } from '../keys';
import { hiddenFrom, personIn } from '../people/colleagues';
import type { Identity } from '../people/users';
import { addressesEndAt, photoUrl } from '../photos/photos';
import { ads } from './tables';

/** Whether this person could answer. The ads of someone who could not are withdrawn for as long as that lasts. */
export const canTrade = (userId: SQLWrapper, companyId: SQLWrapper) => sql<boolean>`(
  (select true from users trader where trader.id = ${userId} and trader.company_id = ${companyId} and trader.status = 'active'
    and trader.assigned_role is distinct from 'admin' and trader.deletion_requested_at is null) is not null)`;

export const isOnSale = sql`${ads.status} in ('active', 'reserved')`;

export const isVisibleAd = ({ userId, companyId }: Record<keyof typeof READER, string | SQL>) =>
  and(
    eq(ads.companyId, companyId),
    ne(ads.status, 'deleted'),
    sql`${ads.authorId} <> all(${hiddenFrom(userId)})`,
    canTrade(sql`ads.author_id`, sql`ads.company_id`),
  );

const COLUMNS = {
  id: ads.id,
  title: ads.title,
  description: ads.description,
  price: sql<number>`ads.price_paise / 100::float8`,
  category: ads.category,
  photoIds: ads.photoIds,
  status: ads.status,
  seller: personIn(sql`ads.author_id`),
  createdAt: iso(ads.createdAt),
};

const withPhotos = (keys: Keys, ad: Omit<Ad, 'photoUrls'>): Ad => ({
  ...ad,
  photoUrls: ad.photoIds.map(id => photoUrl(keys, id)),
});

const LISTED = { id: ads.id, seq: ads.seq, version: versionOf(ads) };

function listFiltered(database: Database, reader: Identity, query: AdsQuery) {
  const { category, minPrice, maxPrice, mine } = query;
  // A bound may be too large for the column. Casting the column instead would hide its statistics.
  const paise = (rupees: number) => sql`${toPaise(rupees)}::bigint`;
  return readTable(
    database,
    {
      table: ads,
      id: ads.seq,
      searchIn: sql`${ads.searchText}`,
      columns: LISTED,
      sorts: { newest: { by: ads.seq, order: 'desc' } },
      scope:
        mine === 'true'
          ? eq(ads.authorId, reader.userId)
          : and(eq(ads.companyId, reader.companyId), isOnSale),
      where: and(
        isVisibleAd(reader),
        category && inArray(ads.category, category),
        minPrice === undefined ? undefined : gte(ads.pricePaise, paise(minPrice)),
        maxPrice === undefined ? undefined : lte(ads.pricePaise, paise(maxPrice)),
      ),
    },
    { ...query, sort: 'newest' },
  );
}

/** The function that it returns gives a page as JSON. */
export function createAdList({ database, keys }: Context) {
  const { db } = database;
  const unfiltered = batched(db, 'ads', { ...READER, before: 'bigint', rows: 'int' }, ask =>
    rowsOf(
      LISTED,
      sql`from ${ads} where ${isVisibleAd(ask)} and ${isOnSale} and ${ads.seq} < ${ask.before}
        order by ${ads.seq} desc limit ${ask.rows}`,
    ),
  );
  const contents = createSharedItems(adSchema, async ids => {
    const where = and(isAnyOf(ads.id, ids), ne(ads.status, 'deleted'));
    return (await db.select(COLUMNS).from(ads).where(where)).map(ad => withPhotos(keys, ad));
  });

  async function find(reader: Identity, query: AdsQuery) {
    const { cursor, limit, ...filters } = query;
    if (Object.values<unknown>(filters).some(value => value !== undefined && value !== ''))
      return listFiltered(database, reader, query);
    const { userId, companyId } = reader;
    const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
    const rows = await unfiltered({ userId, companyId, before, rows: rowsToFetch(limit) });
    return toPage(
      rows,
      limit,
      row => row.seq,
      row => row,
    );
  }

  return async (reader: Caller, query: AdsQuery): Promise<string> => {
    const { items, nextCursor } = await find(reader, query);
    const edition = `${reader.namesVersion} ${addressesEndAt()}`;
    const wanted = items.map(({ id, seq, version }) => ({
      id,
      key: `${seq} ${version} ${edition}`,
    }));
    return pageJson({ items: await contents(wanted), nextCursor });
  };
}

export async function findAd(db: Db, keys: Keys, reader: Identity, id: string): Promise<Ad> {
  const [ad] = await db
    .select(COLUMNS)
    .from(ads)
    .where(and(eq(ads.id, id), isVisibleAd(reader)));
  if (!ad) throw notFound('ad');
  return withPhotos(keys, ad);
}
