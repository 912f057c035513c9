/** Products with their quotes, as a shopper sees them. */
import { and, eq, sql } from 'drizzle-orm';
import { daysFromToday } from '../../contract/calendar';
import { MIN_CARD_DAYS } from '../../contract/giftcards.rules';
import { cashbackPoints, pointsInPaise } from '../../contract/points';
import type { Product, Saving } from '../../contract/prices';
import { QUOTES_KEPT_MS } from '../../contract/prices.rules';
import { iso } from '../admin/table';
import type { Context } from '../context';
import { isAnyOf, only } from '../db/helpers';
import type { Db } from '../db/types';
import { notFound } from '../errors';
import { nextCardInStock } from '../giftcards/products';
import { giftCardProducts } from '../giftcards/tables';
import { merchantColumns, toMerchant } from '../offers/merchants';
import { merchants, offers } from '../offers/tables';
import { tracksOffers } from '../offers/trackingLink';
import { isLive, isOpenTo, type Viewpoint } from '../offers/visibility';
import { brandKey } from '../text';
import { groupedBy } from './grouping';
import { products, quotes } from './tables';

/** While a feed first loads, its quotes are as old as that try. */
const fetchedAt = sql`coalesce(quotes.imported_at,
  (select coalesce(fetched_at, tried_at) from feeds where feeds.merchant_id = quotes.merchant_id))`;
const isCurrent = sql`${fetchedAt} > ${sql.placeholder('oldest')}::timestamptz`;
const oldest = () => new Date(Date.now() - QUOTES_KEPT_MS).toISOString();

export function createComparison(db: Db) {
  const { title, category, imageUrl } = products;
  const statement = db
    .selectDistinctOn([quotes.productKey, quotes.merchantId], {
      ...{ id: quotes.id, key: quotes.productKey, paise: quotes.pricePaise, url: quotes.link },
      fetchedAt: iso(fetchedAt),
      product: { title, category, imageUrl },
      merchant: merchantColumns,
    })
    .from(quotes)
    .innerJoin(products, eq(products.key, quotes.productKey))
    .innerJoin(merchants, eq(merchants.id, quotes.merchantId))
    .where(
      and(
        sql`${quotes.productKey} = any(${sql.placeholder('keys')}) and not ${merchants.retired}`,
        isCurrent,
      ),
    )
    .orderBy(quotes.productKey, quotes.merchantId, quotes.pricePaise, quotes.id)
    .prepare('quotes');

  function toProduct(rows: Awaited<ReturnType<typeof statement.execute>>): Product {
    const priced = rows.map(row => {
      const rate = tracksOffers(row.merchant) ? (row.merchant.rateBasisPoints ?? 0) : 0;
      return { ...row, rate, netPaise: row.paise - pointsInPaise(cashbackPoints(row.paise, rate)) };
    });
    const {
      key,
      product,
      paise: lowest,
    } = only(priced.sort((a, b) => a.paise - b.paise || a.netPaise - b.netPaise));
    const lowestNet = Math.min(...priced.map(row => row.netPaise));
    return {
      ...{ id: key, productKey: key, ...product },
      quotes: priced.map(row => ({
        ...{
          id: row.id,
          url: row.url,
          fetchedAt: row.fetchedAt,
          merchant: toMerchant(row.merchant),
        },
        ...{ price: row.paise / 100, best: row.paise === lowest },
        ...{
          priceAfterCashback: row.netPaise / 100,
          bestAfterCashback: row.netPaise === lowestNet,
        },
        earnsCashback: row.rate > 0,
      })),
    };
  }

  /** In the order of the keys, without those that have no quote to show. */
  return async (keys: string[]): Promise<Product[]> => {
    const groups = groupedBy(await statement.execute({ keys, oldest: oldest() }), row => row.key);
    return keys.flatMap(key => (groups.has(key) ? toProduct(groups.get(key) ?? []) : []));
  };
}

/** Each merchant's live offers and discounted gift card. They depend on the basket, so no price counts them. */
export async function savingsAt(
  { database: { db }, razorpay }: Context,
  viewpoint: Viewpoint,
  product: Product,
): Promise<Saving[]> {
  const shops = product.quotes.map(({ merchant }) => merchant);
  const { id, brandKey: key, discountBasisPoints } = giftCardProducts;
  const inStock = nextCardInStock(
    sql`gift_card_products.id`,
    sql`value`,
    daysFromToday(MIN_CARD_DAYS),
  );
  const [counts, cards] = await Promise.all([
    db
      .select({ merchantId: offers.merchantId, count: sql<number>`count(*)::int` })
      .from(offers)
      .where(
        and(
          isAnyOf(
            offers.merchantId,
            shops.map(shop => shop.id),
          ),
          isOpenTo(viewpoint.companyId),
          isLive(viewpoint),
        ),
      )
      .groupBy(offers.merchantId),
    db
      .select({ id, key, discountBasisPoints })
      .from(giftCardProducts)
      .where(
        and(
          isAnyOf(key, razorpay ? shops.map(shop => brandKey(shop.name)) : []),
          sql`${discountBasisPoints} > 0 and "use" is distinct from 'store'`,
          sql`exists (select from unnest(denominations) value where (${inStock}) is not null)`,
        ),
      ),
  ]);
  return shops.map(({ id: merchantId, name }) => {
    const card = cards.find(each => each.key === brandKey(name));
    return {
      merchantId,
      liveOffers: counts.find(each => each.merchantId === merchantId)?.count ?? 0,
      giftCard: card ? { productId: card.id, discountPct: card.discountBasisPoints / 100 } : null,
    };
  });
}

export async function linkOfQuote(db: Db, merchantId: string, id: string): Promise<string> {
  const [quote] = await db
    .select({ link: quotes.link })
    .from(quotes)
    .where(and(eq(quotes.id, id), eq(quotes.merchantId, merchantId)));
  if (!quote) throw notFound('quote');
  return quote.link;
}
