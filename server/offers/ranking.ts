/**
 * Merchants and categories, by their number of live offers. Counting the offers open to everyone is
 * the costly part, and is the same for all companies, so it is done once per edition of the catalog.
 */
import { and, count, not, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { nameKey } from '../../contract/names';
import type { Category, MerchantsQuery, RankedMerchant } from '../../contract/offers';
import type { Page, PageQuery } from '../../contract/shared';
import type { Db } from '../db/types';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import { matches, searchWords } from '../search/words';
import { merchantColumns, toMerchant, type MerchantRow } from './merchants';
import { merchants, offers } from './tables';
import { editionOf, isLive, isPrivateTo, isPublic, type Viewpoint } from './visibility';

interface Rank {
  liveOffers: number;
  key: string;
}

interface RankedRow extends Rank {
  row: MerchantRow & { categoryKey: string };
  searchText: string;
}

const byRank = (a: Rank, b: Rank) =>
  b.liveOffers - a.liveOffers || Number(a.key > b.key) - Number(a.key < b.key);

const sortKey = z.object({ liveOffers: z.int(), key: z.string() });
const rankOf = ({ liveOffers, key }: Rank): Rank => ({ liveOffers, key });

function isPast(cursor: string | undefined): (rank: Rank) => boolean {
  const after = readCursor(cursor, sortKey);
  return rank => !after || byRank(after, rank) < 0;
}

function tallyCategories(tallies: Map<string, Rank & Category>, ranked: RankedRow, added: number) {
  const { categoryKey: key, category } = ranked.row;
  const { name = category, liveOffers = 0 } = tallies.get(key) ?? {};
  tallies.set(key, { key, name, liveOffers: liveOffers + added });
}

export function createRanking(db: Db) {
  async function countOffers(audience: SQL, viewpoint: Viewpoint): Promise<Map<string, number>> {
    const rows = await db
      .select({ merchantId: offers.merchantId, liveOffers: count() })
      .from(offers)
      .where(and(audience, isLive(viewpoint)))
      .groupBy(offers.merchantId);
    return new Map(rows.map(row => [row.merchantId, row.liveOffers]));
  }

  async function rankPublicOffers(viewpoint: Viewpoint) {
    const [rows, counts] = await Promise.all([
      db
        .select({
          ...merchantColumns,
          nameKey: merchants.nameKey,
          categoryKey: merchants.categoryKey,
          searchText: merchants.searchText,
        })
        .from(merchants)
        .where(not(merchants.retired)),
      countOffers(isPublic, viewpoint),
    ]);
    const ranked = rows
      .map(row => ({
        row,
        key: row.nameKey,
        searchText: row.searchText,
        liveOffers: counts.get(row.id) ?? 0,
      }))
      .sort(byRank);
    const categories = new Map<string, Rank & Category>();
    for (const merchant of ranked) tallyCategories(categories, merchant, merchant.liveOffers);
    return { ranked, categories, byId: new Map(ranked.map(each => [each.row.id, each])) };
  }

  const publicRankings = new LRUCache<
    string,
    Awaited<ReturnType<typeof rankPublicOffers>>,
    Viewpoint
  >({
    max: 2,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => rankPublicOffers(context),
  });

  async function load(viewpoint: Viewpoint) {
    const [shared, privateCounts] = await Promise.all([
      publicRankings.forceFetch(editionOf(viewpoint), { context: viewpoint }),
      countOffers(isPrivateTo(viewpoint.companyId), viewpoint),
    ]);
    const raised = [...privateCounts].flatMap(([id, added]) => {
      const merchant = shared.byId.get(id);
      return merchant ? [{ ...merchant, added, liveOffers: merchant.liveOffers + added }] : [];
    });
    return { shared, privateCounts, raised };
  }

  return {
    async merchants(viewpoint: Viewpoint, query: MerchantsQuery): Promise<Page<RankedMerchant>> {
      const isAhead = isPast(query.cursor);
      const words = searchWords(query.q);
      const categoryKey = nameKey(query.category ?? '');
      const isWanted = (merchant: RankedRow) =>
        isAhead(merchant) &&
        (query.cashback !== 'true' || merchant.row.rateBasisPoints !== null) &&
        (!categoryKey || merchant.row.categoryKey === categoryKey) &&
        matches(merchant.searchText, words);

      // The page is drawn from the merchants that private offers raised, and the first of the rest.
      const { shared, privateCounts, raised } = await load(viewpoint);
      const rest: RankedRow[] = [];
      for (const merchant of shared.ranked) {
        if (isWanted(merchant) && !privateCounts.has(merchant.row.id)) rest.push(merchant);
        if (rest.length === rowsToFetch(query.limit)) break;
      }
      return toPage(
        [...rest, ...raised.filter(isWanted)].sort(byRank),
        query.limit,
        rankOf,
        merchant => ({
          ...toMerchant(merchant.row),
          liveOffers: merchant.liveOffers,
        }),
      );
    },

    async categories(viewpoint: Viewpoint, { cursor, limit }: PageQuery): Promise<Page<Category>> {
      const isAhead = isPast(cursor);
      const { shared, raised } = await load(viewpoint);
      const tallies = new Map(shared.categories);
      for (const merchant of raised) tallyCategories(tallies, merchant, merchant.added);
      const live = [...tallies.values()].filter(each => each.liveOffers > 0 && isAhead(each));
      return toPage(live.sort(byRank), limit, rankOf, ({ name, liveOffers }) => ({
        name,
        liveOffers,
      }));
    },
  };
}
