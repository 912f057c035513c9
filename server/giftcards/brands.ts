/** The brands that a change to cards names. */
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { nameKey } from '../../contract/names';
import { inBatches, isAnyOf, lookUp, updateMany, upsertMany } from '../db/helpers';
import type { Db } from '../db/types';
import { RecordFault, type Change, type Input } from '../records/change';
import { searchValues } from '../search/columns';
import { brandKey } from '../text';
import { giftCardProducts as products } from './tables';

interface Named extends Input {
  brand: string;
  category: string;
}

export interface Brand {
  product: typeof products.$inferInsert & { id: string };
  isRecategorised: boolean;
}

/** Finds or plans each brand's product, by its key. A brand keeps the spelling that it first came with. */
export async function planBrands(
  { db, fault }: Change,
  inputs: Named[],
): Promise<Map<string, Brand>> {
  const firsts = new Map<string, Named>();
  for await (const batch of inBatches(inputs)) {
    for (const input of batch) {
      const key = brandKey(input.brand);
      const first = firsts.get(key) ?? input;
      if (nameKey(input.category) !== nameKey(first.category)) {
        fault(
          new RecordFault(
            input.line,
            'category',
            `line ${first.line} gives this brand another category`,
          ),
        );
      }
      firsts.set(key, first);
    }
  }
  const stored = await lookUp(
    firsts.keys(),
    keys => db.select().from(products).where(isAnyOf(products.brandKey, keys)),
    product => product.brandKey,
  );
  return new Map(
    [...firsts].map(([key, { brand, category }]) => {
      const before = stored.get(key);
      const product = {
        id: randomUUID(),
        brandKey: key,
        brand,
        denominations: [],
        ...(before && { id: before.id, brand: before.brand }),
        category,
        ...searchValues(before?.brand ?? brand, category),
      };
      return [
        key,
        {
          product,
          isRecategorised: before !== undefined && nameKey(before.category) !== nameKey(category),
        },
      ];
    }),
  );
}

/** Only the category and its search words are overwritten. Writing a key would wait for, and deadlock with, every redemption. */
export const writeBrands = (tx: Db, brands: Iterable<Brand>) =>
  upsertMany(
    tx,
    products,
    [...brands].map(({ product }) => product),
    {
      columns: [products.id],
      overwrite: [products.category, products.searchText, products.searchGrams],
    },
  );

export async function listDenominations(tx: Db, productIds: string[]): Promise<void> {
  await tx
    .update(products)
    .set({
      denominations: sql`array(select distinct denomination from gift_cards
        where product_id = gift_card_products.id order by 1)`,
    })
    .where(isAnyOf(products.id, productIds));
}

export async function indexBrands(tx: Db): Promise<void> {
  await updateMany(tx, products, await tx.select().from(products), ({ id, brand, category }) => ({
    id,
    ...searchValues(brand, category),
  }));
}
