import { z } from 'zod';
import { tableQuery } from './admin';
import { merchant } from './offers';
import { gtinOf, PRODUCT_CATEGORIES, readBarcode } from './prices.rules';
import { MAX_CATEGORY_LENGTH, MAX_SEARCH_LENGTH } from './rules';
import {
  byId,
  filter,
  id,
  instant,
  named,
  ok,
  pageOf,
  pageQuery,
  typedText,
  type RouteTable,
} from './shared';

const barcode = z
  .string()
  .max(40)
  .transform(readBarcode)
  .pipe(z.string('Not a barcode: check its digits'));

const quote = z.object({
  id,
  merchant,
  price: z.number(),
  url: z.string().describe("The shop's own. For cashback, open the quote through a click"),
  fetchedAt: instant,
  best: z.boolean().describe('The lowest price, or tied with it'),
  earnsCashback: z.boolean(),
  priceAfterCashback: z.number(),
  bestAfterCashback: z.boolean(),
});
export type Quote = z.infer<typeof quote>;

const product = z.object({
  id: z.string().describe('The same as `productKey`'),
  productKey: z.string(),
  title: z.string(),
  category: z.enum(PRODUCT_CATEGORIES),
  imageUrl: z.string().nullable(),
  quotes: z.array(quote).describe("Each merchant's lowest, cheapest first"),
});
export type Product = z.infer<typeof product>;

const saving = z.object({
  merchantId: id,
  liveOffers: z.int(),
  giftCard: z.object({ productId: id, discountPct: z.number() }).nullable(),
});
export type Saving = z.infer<typeof saving>;

const pricesQuery = pageQuery.extend({
  q: typedText(MAX_SEARCH_LENGTH).optional(),
  gtin: filter(barcode.transform(gtinOf)),
  category: typedText(MAX_CATEGORY_LENGTH).optional().describe(PRODUCT_CATEGORIES.join(', ')),
});
export type PricesQuery = z.infer<typeof pricesQuery>;

const feed = named.extend({
  url: z.string(),
  state: z.enum(['due', 'fetching', 'idle']),
  fetchedAt: instant.nullable().describe('When it last came whole'),
  bytes: z.int().nullable(),
  items: z.int().nullable(),
  quotes: z.int().nullable().describe('The items that were new, in stock and in rupees'),
  remark: z.string().nullable().describe('On the first item that could not be read'),
  error: z.string().nullable().describe('Of the last try'),
  triedAt: instant.nullable(),
});

export const priceRoutes = {
  'GET /prices': {
    access: 'employee',
    summary:
      'Products with their quotes: the closest match first, or without `q` the most widely sold',
    query: pricesQuery,
    reply: pageOf(product),
  },
  'GET /prices/:id': {
    access: 'employee',
    summary: 'One product, with the other ways to save at its merchants',
    params: z.object({ id: z.string().regex(/^[\w-]{1,40}$/) }),
    reply: product.extend({ savings: z.array(saving) }),
  },
  'GET /barcodes/:code': {
    access: 'employee',
    summary: 'The product with this barcode, and where to ask for its name if there is none',
    params: z.object({ code: barcode }),
    reply: z.object({ productKey: z.string().nullable(), lookUpUrl: z.string() }),
  },
  'GET /admin/feeds': {
    access: 'curator',
    summary: 'Merchants that have a price feed',
    query: tableQuery('name'),
    reply: pageOf(feed),
  },
  'POST /admin/feeds/:id/fetch': {
    access: 'curator',
    summary: "Have a merchant's feed fetched now",
    params: byId,
    reply: ok,
  },
} satisfies RouteTable;
