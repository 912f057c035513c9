import { and, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { daysFromToday } from '../../contract/calendar';
import type { GiftCardProduct, ProductsQuery } from '../../contract/giftcards';
import { DAILY_RUPEES, MIN_CARD_DAYS, MIN_PAISE, pricePaise } from '../../contract/giftcards.rules';
import { giftCardPoints } from '../../contract/points';
import type { Page } from '../../contract/shared';
import type { Context } from '../context';
import { ApiError, invalidField } from '../errors';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import { holdsWords } from '../search/rows';
import { searchWords } from '../search/words';
import { ON_SALE, giftCardProducts as products } from './tables';

type Value = SQLWrapper | string | number;

export const stockParams = () => ({ earliestExpiry: daysFromToday(MIN_CARD_DAYS) });

/** The next card to issue, if any. The default's placeholder takes `stockParams()`. */
export const nextCardInStock = (
  productId: Value,
  denomination: Value,
  earliestExpiry: Value = sql.placeholder('earliestExpiry'),
): SQL => sql`
  select stock.id from gift_cards stock
  where stock.product_id = ${productId} and stock.denomination = ${denomination}
    and ${sql.raw(ON_SALE)} and stock.expires_on >= ${earliestExpiry}
  order by stock.expires_on, stock.id limit 1`;

export const outOfStock = () => new ApiError('out_of_stock', 'This card is out of stock.');
export const notEnoughPoints = () => new ApiError('not_enough_points', 'Not enough points.');

export function denominationOf({ denominations }: GiftCardProduct, wanted: number) {
  const found = denominations.find(({ value }) => value === wanted);
  if (!found) throw invalidField('denomination', 'This brand has no card of that value');
  return found;
}

const { brand, logoUrl, use, howToUse, terms } = products;
export const brandColumns = { brand, logoUrl, use, howToUse, terms };

const sortKey = z.string().refine(key => !key.includes('\0'));

const stocked = sql<number[]>`array(
  select value from unnest(denominations) value
  where (${nextCardInStock(sql`gift_card_products.id`, sql`value`)}) is not null)`;

export type Products = ReturnType<typeof createProducts>;

export function createProducts({ database: { db }, razorpay }: Context) {
  const { id, brandKey, category, denominations, discountBasisPoints } = products;
  // A brand that only a file of brands has named is not in the catalog yet.
  const withStock = (...filters: (SQL | undefined)[]) =>
    db
      .select({
        id,
        brandKey,
        category,
        denominations,
        discountBasisPoints,
        ...brandColumns,
        stocked,
      })
      .from(products)
      .where(and(sql`${denominations} <> '{}'`, ...filters));
  const pageWhere = (...filters: (SQL | undefined)[]) =>
    withStock(gt(brandKey, sql.placeholder('after')), ...filters)
      .orderBy(brandKey)
      .limit(sql.placeholder('rows'));
  const page = pageWhere().prepare('gift_card_products');
  const one = withStock(eq(id, sql.placeholder('id'))).prepare('gift_card_product');
  const kinds = db
    .select({
      name: sql<string>`min(${category})`.as('name'),
      brands: sql`array_agg(${id})`.as('brands'),
    })
    .from(products)
    .where(sql`${denominations} <> '{}'`)
    .groupBy(sql`lower(${category})`)
    .as('kinds');
  // The first brand in stock settles a category, so the stock of the rest is not looked at.
  const categories = db
    .select({ name: kinds.name })
    .from(kinds)
    .where(
      sql`(select true from unnest(brands) one, lateral (select from ${products}
        where ${id} = one and ${stocked} <> '{}' offset 0) in_stock limit 1)`,
    )
    .orderBy(sql`cardinality(brands) desc, 1`)
    .prepare('gift_card_categories');

  type Row = Awaited<ReturnType<typeof one.execute>>[number];
  const toProduct = (row: Row): GiftCardProduct => ({
    ...row,
    discountPct: row.discountBasisPoints / 100,
    denominations: row.denominations.map(value => {
      const paise = pricePaise(value, row.discountBasisPoints);
      return {
        value,
        points: giftCardPoints(value),
        price: razorpay && paise >= MIN_PAISE && value <= DAILY_RUPEES ? paise / 100 : null,
        inStock: row.stocked.includes(value),
      };
    }),
  });

  return {
    async list({
      q,
      category: wanted,
      cursor,
      limit,
    }: ProductsQuery): Promise<Page<GiftCardProduct>> {
      const after = readCursor(cursor, sortKey) ?? '';
      const filter = and(
        holdsWords(products.searchText, searchWords(q)),
        wanted ? sql`lower(${category}) = lower(${wanted})` : undefined,
      );
      const statement = filter ? pageWhere(filter) : page;
      const rows = await statement.execute({ after, rows: rowsToFetch(limit), ...stockParams() });
      return toPage(rows, limit, row => row.brandKey, toProduct);
    },

    async find(productId: string): Promise<GiftCardProduct> {
      const [row] = await one.execute({ id: productId, ...stockParams() });
      if (!row) throw new ApiError('not_found', 'No such gift card.');
      return toProduct(row);
    },

    categories: async () => ({ items: await categories.execute(stockParams()), nextCursor: null }),
  };
}
