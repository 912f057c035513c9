import { sql } from 'drizzle-orm';
import { index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { PRODUCT_CATEGORIES } from '../../contract/prices.rules';
import { count, instant } from '../db/columns';
import { merchantId } from '../offers/tables';

const category = () => text('category', { enum: PRODUCT_CATEGORIES }).notNull();

/** Only what can be bought now: new, in stock and in rupees. */
export const quotes = pgTable(
  'quotes',
  {
    /** A digest of the merchant and its own id for the item. */
    id: uuid('id').primaryKey(),
    merchantId: merchantId().notNull(),
    productKey: text('product_key').notNull(),
    gtin: text('gtin'),
    /** A digest of the brand and the maker's part number. */
    mpnKey: text('mpn_key'),
    titleKey: text('title_key').notNull(),
    brand: text('brand'),
    title: text('title').notNull(),
    category: category(),
    link: text('link').notNull(),
    imageUrl: text('image_url'),
    pricePaise: count('price_paise').notNull(),
    /** Null for a feed's, which is as old as its feed. So fetching one writes only what has changed. */
    importedAt: instant('imported_at'),
  },
  t => [
    index('quotes_of_product').on(t.productKey),
    index('quotes_of_merchant').on(t.merchantId, t.id),
    index('quotes_by_mpn')
      .on(t.mpnKey)
      .where(sql`${t.mpnKey} is not null`),
    index('quotes_by_title').on(t.titleKey),
    index('quotes_imported')
      .on(t.importedAt)
      .where(sql`${t.importedAt} is not null`),
  ],
);

/** It follows from the quotes that have its key. */
export const products = pgTable(
  'products',
  {
    key: text('key').primaryKey(),
    title: text('title').notNull(),
    category: category(),
    imageUrl: text('image_url'),
    /** Minus the number of its merchants, so that every order here rises. */
    rarity: smallint('rarity').notNull(),
    weight: smallint('weight').notNull(),
    /** Of all its titles, each between spaces. */
    words: text('words').notNull(),
    terms: text('terms').array().notNull(),
  },
  t => [
    index('products_closest').on(t.weight, t.rarity, t.key),
    index('products_widest').on(t.rarity, t.key),
    index('products_by_category').on(t.category, t.rarity, t.key),
    // A queue of new entries would be read by every search while a feed loads.
    index('products_search').using('gin', t.terms).with({ fastupdate: 'off' }),
  ],
);

/** For finishing a word that is half typed. */
export const productWords = pgTable(
  'product_words',
  { word: text('word').primaryKey(), products: integer('products').notNull() },
  t => [index('product_words_by_start').on(sql`(${t.word} collate "C")`)],
);

export const feeds = pgTable('feeds', {
  merchantId: merchantId().primaryKey(),
  /** The address that was last tried. */
  url: text('url'),
  dueAt: instant('due_at').notNull(),
  /** While one server fetches it, no other does. */
  leasedUntil: instant('leased_until'),
  triedAt: instant('tried_at'),
  error: text('error'),
  fetchedAt: instant('fetched_at'),
  bytes: count('bytes'),
  items: integer('items'),
  quotes: integer('quotes'),
  remark: text('remark'),
  /** The size of a fetch that was so much smaller than the last that it waits to be seen again. */
  doubtedItems: integer('doubted_items'),
});
