/** What a seller does. Locks are taken in one order: the seller, the ad, its threads. */
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { AdChange, NewAd } from '../../contract/ads';
import { isListed, MAX_LISTED_ADS } from '../../contract/ads.rules';
import { toPaise } from '../../contract/amounts';
import type { Context } from '../context';
import { lockName } from '../db/helpers';
import type { Db } from '../db/types';
import { ApiError, forbidden, notFound } from '../errors';
import type { Identity } from '../people/users';
import { madeBefore } from '../people/written';
import { claimPhotos, dropPhotos } from '../photos/photos';
import { searchText } from '../search/words';
import { declineOffers, lockThreads, tellBuyers } from './news';
import { findAd, isOnSale, isVisibleAd } from './reading';
import { ads } from './tables';

const lockSeller = (tx: Db, { userId }: Identity) => lockName(tx, `ads ${userId}`);

async function needRoom(tx: Db, { userId, companyId }: Identity): Promise<void> {
  const listed = await tx.$count(
    ads,
    and(eq(ads.authorId, userId), eq(ads.companyId, companyId), isOnSale),
  );
  if (listed >= MAX_LISTED_ADS)
    throw new ApiError(
      'too_many_ads',
      `You have ${MAX_LISTED_ADS} ads on sale. Sell or delete one first.`,
    );
}

export async function lockAd(tx: Db, id: string, allowed: SQL | undefined) {
  const [ad] = await tx
    .select()
    .from(ads)
    .where(and(eq(ads.id, id), allowed))
    .for('no key update');
  if (!ad) throw notFound('ad');
  return ad;
}

async function lockOwnAd(tx: Db, seller: Identity, id: string) {
  const ad = await lockAd(tx, id, isVisibleAd(seller));
  if (ad.authorId !== seller.userId) throw forbidden();
  return ad;
}

export const addAd = (
  { database, keys }: Context,
  seller: Identity,
  ad: NewAd,
  idempotencyKey?: string,
) =>
  database.transaction(async tx => {
    const { userId: authorId, companyId } = seller;
    const requestHash = keys.hashRequest(JSON.stringify(ad));
    const earlier = await madeBefore(tx, ads, authorId, idempotencyKey, requestHash);
    if (earlier) return findAd(tx, keys, seller, earlier);

    await lockSeller(tx, seller);
    await needRoom(tx, seller);
    await claimPhotos(tx, authorId, ad.photoIds, 'photoIds');
    const id = crypto.randomUUID();
    await tx.insert(ads).values({
      ...{ id, companyId, authorId, idempotencyKey, requestHash },
      ...ad,
      pricePaise: toPaise(ad.price),
      searchText: searchText(ad.title, ad.description),
      createdAt: new Date(),
    });
    return findAd(tx, keys, seller, id);
  });

export const changeAd = (
  { database, keys }: Context,
  seller: Identity,
  id: string,
  change: AdChange,
) =>
  database.transaction(async tx => {
    await lockSeller(tx, seller);
    const old = await lockOwnAd(tx, seller, id);
    const { price, ...fields } = change;
    const ad = { ...old, ...fields };
    if (isListed(ad.status) && !isListed(old.status)) await needRoom(tx, seller);
    await claimPhotos(
      tx,
      seller.userId,
      ad.photoIds.filter(photo => !old.photoIds.includes(photo)),
      'photoIds',
    );
    await dropPhotos(
      tx,
      old.photoIds.filter(photo => !ad.photoIds.includes(photo)),
    );
    await tx
      .update(ads)
      .set({
        ...fields,
        pricePaise: price === undefined ? undefined : toPaise(price),
        searchText: searchText(ad.title, ad.description),
      })
      .where(eq(ads.id, id));

    const all = await lockThreads(tx, id);
    if (ad.status === old.status) await tellBuyers(tx, ad, all, []);
    else if (ad.status === 'sold') {
      await declineOffers(tx, all, 'open');
      await tellBuyers(tx, ad, all, all, 'adSold');
    } else await tellBuyers(tx, ad, all, await declineOffers(tx, all, 'accepted'), 'adBackOnSale');
    return findAd(tx, keys, seller, id);
  });

/** Of an ad that an admin removes, the title goes too. */
export async function takeDown(
  tx: Db,
  ad: typeof ads.$inferSelect,
  { byAdmin = false } = {},
): Promise<void> {
  const title = byAdmin ? '' : ad.title;
  await tx
    .update(ads)
    .set({ status: 'deleted', title, description: '', photoIds: [], searchText: '' })
    .where(eq(ads.id, ad.id));
  await dropPhotos(tx, ad.photoIds);
  await tx.execute(sql`delete from reports where ad_id = ${ad.id}`);
  const all = await lockThreads(tx, ad.id);
  await declineOffers(tx, all, 'open');
  // Those who have heard that it is sold need no second word.
  await tellBuyers(tx, { ...ad, title }, all, ad.status === 'sold' ? [] : all, 'adDeleted');
}

export const deleteAd = ({ database }: Context, seller: Identity, id: string) =>
  database.transaction(async tx => takeDown(tx, await lockOwnAd(tx, seller, id)));
