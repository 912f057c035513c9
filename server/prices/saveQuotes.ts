/** The only writer of quotes and products. Its callers take turns, through `exclusively`. */
import { sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { isAnyOf, only, upsertMany } from '../db/helpers';
import type { Db } from '../db/types';
import { groupedBy, regroup } from './grouping';
import type { NewQuote } from './items';
import { products, productWords, quotes } from './tables';
import { searchedWords, termOf, weightOf } from './words';

const MAX_WORDS = 60;

type Stored = typeof quotes.$inferSelect;

/** What a product is made from. */
const DESCRIBING = ['gtin', 'mpnKey', 'title', 'brand', 'category', 'imageUrl'] as const;

function productOf(key: string, group: Stored[]): typeof products.$inferSelect {
  const plainest = group
    .map(quote => ({ ...quote, weight: weightOf(quote.title) }))
    .sort((a, b) => a.weight - b.weight || (a.id < b.id ? -1 : 1));
  const { title, weight } = only(plainest);
  const texts = new Set(plainest.map(quote => `${quote.title} ${quote.brand ?? ''}`));
  const words = searchedWords([...texts].slice(0, MAX_WORDS).join(' ')).slice(0, MAX_WORDS);
  return {
    ...{ key, title, weight },
    category: plainest.find(quote => quote.category !== 'other')?.category ?? 'other',
    imageUrl: plainest.find(quote => quote.imageUrl)?.imageUrl ?? null,
    rarity: 0 - new Set(group.map(quote => quote.merchantId)).size,
    words: ` ${words.join(' ')} `,
    terms: words.map(word => termOf(word, weight)),
  };
}

async function countWords(
  tx: Db,
  added: { words: string }[],
  removed: { words: string }[],
): Promise<void> {
  const change = new Map<string, number>();
  for (const [rows, step] of [
    [added, 1],
    [removed, -1],
  ] as const) {
    for (const word of rows.flatMap(({ words }) => words.split(' ').filter(Boolean)))
      change.set(word, (change.get(word) ?? 0) + step);
  }
  const changed = [...change].filter(([, step]) => step !== 0);
  const [words, steps] = [changed.map(([word]) => word), changed.map(([, step]) => step)];
  await tx.execute(sql`insert into ${productWords} select * from unnest(${sql.param(words)}::text[], ${sql.param(steps)}::int[])
    on conflict (word) do update set products = product_words.products + excluded.products`);
  const fewer = words.filter((_, at) => (steps[at] ?? 0) < 0);
  await tx.delete(productWords).where(sql`${isAnyOf(productWords.word, fewer)} and products = 0`);
}

async function refreshProducts(tx: Db, keys: string[]): Promise<void> {
  const groups = groupedBy(
    await tx.select().from(quotes).where(isAnyOf(quotes.productKey, keys)),
    quote => quote.productKey,
  );
  const before = await tx.select().from(products).where(isAnyOf(products.key, keys));
  const stored = new Map(before.map(product => [product.key, product]));
  const now = [...groups].map(([key, group]) => productOf(key ?? '', group));
  await upsertMany(
    tx,
    products,
    now.filter(product => !isDeepStrictEqual(product, stored.get(product.key))),
    { columns: [products.key] },
  );
  await tx.delete(products).where(
    isAnyOf(
      products.key,
      [...stored.keys()].filter(key => !groups.has(key)),
    ),
  );
  await countWords(tx, now, before);
}

export async function storedQuotes(db: Db, ids: string[]) {
  const rows = await db.select().from(quotes).where(isAnyOf(quotes.id, ids));
  return new Map(rows.map(row => [row.id, row]));
}

/** A batch of distinct quotes. `importedAt` is null for a feed's. */
export async function putQuotes(tx: Db, given: NewQuote[], importedAt: Date | null): Promise<void> {
  const stored = await storedQuotes(
    tx,
    given.map(({ id }) => id),
  );
  const [written, described]: [Stored[], Stored[]] = [[], []];
  for (const quote of given) {
    const before = stored.get(quote.id);
    const isAlike = before && DESCRIBING.every(field => before[field] === quote[field]);
    const now = {
      ...quote,
      importedAt,
      productKey: isAlike ? before.productKey : (quote.gtin ?? quote.mpnKey ?? quote.titleKey),
    };
    if (!isDeepStrictEqual(now, before)) written.push(now);
    if (!isAlike) described.push(now, before ?? now);
  }
  await upsertMany(tx, quotes, written, { columns: [quotes.id] });
  if (described.length > 0) await refreshProducts(tx, await regroup(tx, described));
}

export async function dropQuotes(tx: Db, ids: string[]): Promise<void> {
  const dropped = await tx.delete(quotes).where(isAnyOf(quotes.id, ids)).returning();
  if (dropped.length > 0) await refreshProducts(tx, await regroup(tx, dropped));
}
