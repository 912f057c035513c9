/** What must follow a change to merchants or offers. */
import { eq, sql, type SQL } from 'drizzle-orm';
import { inBatches } from '../db/helpers';
import { instance } from '../db/tables';
import type { Db } from '../db/types';
import { searchValues } from '../search/columns';
import { merchants, offers } from './tables';

export async function retireCachedCatalog(tx: Db): Promise<void> {
  await tx.update(instance).set({ catalogVersion: sql`${instance.catalogVersion} + 1` });
}

/** An offer is found by its own words, and by its merchant's name and category. */
export const offerSearchValues = (
  merchant: { name: string; category: string },
  offer: { title: string; discountText: string },
) => searchValues(merchant.name, merchant.category, offer.title, offer.discountText);

/** GIN indexes queue new entries, which suits an import, but every search would then scan the queue. */
export async function mergeQueuedIndexEntries(tx: Db): Promise<void> {
  await tx.execute(sql`
    select gin_clean_pending_list(name::regclass)
    from unnest(array['offers_private', 'offers_public_search']) name`);
}

export async function indexOffersAgain(tx: Db, which?: SQL): Promise<void> {
  const rows = await tx
    .select({
      id: offers.id,
      title: offers.title,
      discountText: offers.discountText,
      merchant: { name: merchants.name, category: merchants.category },
    })
    .from(offers)
    .innerJoin(merchants, eq(merchants.id, offers.merchantId))
    .where(which);
  for await (const batch of inBatches(rows)) {
    const values = batch.map(row => ({ id: row.id, ...offerSearchValues(row.merchant, row) }));
    await tx.execute(sql`
      update ${offers} set search_text = "searchText", search_grams = "searchGrams"
      from json_to_recordset(${JSON.stringify(values)}::text::json)
        as batch(id uuid, "searchText" text, "searchGrams" smallint[])
      where ${offers.id} = batch.id`);
  }
  await mergeQueuedIndexEntries(tx);
}
