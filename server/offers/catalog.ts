/** What must follow a change to merchants or offers. */
import { eq, sql, type SQL } from 'drizzle-orm';
import { updateMany } from '../db/helpers';
import { instance } from '../db/tables';
import type { Db } from '../db/types';
import { mergeQueuedEntries, searchValues } from '../search/columns';
import { merchants, offers } from './tables';

export async function retireCachedCatalog(tx: Db): Promise<void> {
  await tx.update(instance).set({ catalogVersion: sql`${instance.catalogVersion} + 1` });
}

/** An offer is found by its own words, and by its merchant's name and category. */
export const offerSearchValues = (
  merchant: { name: string; category: string },
  offer: { title: string; discountText: string },
) => searchValues(merchant.name, merchant.category, offer.title, offer.discountText);

export const mergeQueuedIndexEntries = (tx: Db) =>
  mergeQueuedEntries(tx, 'offers_private', 'offers_public_search');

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
  await updateMany(tx, offers, rows, row => ({
    id: row.id,
    ...offerSearchValues(row.merchant, row),
  }));
  await mergeQueuedIndexEntries(tx);
}

export async function indexMerchants(tx: Db): Promise<void> {
  await updateMany(tx, merchants, await tx.select().from(merchants), ({ id, name, category }) => ({
    id,
    ...searchValues(name, category),
  }));
}
