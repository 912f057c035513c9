import { and, eq, lt, sql } from 'drizzle-orm';
import { DAY_MS, HOUR_MS } from '../../contract/calendar';
import { UNUSED_PHOTO_HOURS } from '../../contract/photos.rules';
import { isAnyOf, only } from '../db/helpers';
import type { Db } from '../db/types';
import { invalidField } from '../errors';
import { sameSecret, type Keys } from '../keys';
import { encodePhoto } from '../pictures';
import { photos } from './tables';

/** Resolves to its id. A repeat of a key gives the first photo. */
export async function storePhoto(db: Db, ownerId: string, file: Buffer, idempotencyKey?: string) {
  const stored = await db
    .insert(photos)
    .values({ ownerId, idempotencyKey, ...(await encodePhoto(file)), createdAt: new Date() })
    .onConflictDoUpdate({ target: [photos.ownerId, photos.idempotencyKey], set: { ownerId } })
    .returning({ id: photos.id });
  return only(stored).id;
}

/** A photo serves one record of its owner's. Whoever deletes that record deletes the photo. */
export async function claimPhotos(
  tx: Db,
  ownerId: string,
  ids: string[],
  field: string,
): Promise<void> {
  const claimed = await tx
    .update(photos)
    .set({ isUsed: true })
    .where(and(isAnyOf(photos.id, ids), eq(photos.ownerId, ownerId), eq(photos.isUsed, false)))
    .returning({ id: photos.id });
  if (claimed.length < ids.length) throw invalidField(field, 'Not an unused upload of yours');
}

export async function dropPhotos(tx: Db, ids: string[]): Promise<void> {
  await tx.delete(photos).where(isAnyOf(photos.id, ids));
}

export async function dropUnusedPhotos(db: Db): Promise<void> {
  const isOld = lt(photos.createdAt, new Date(Date.now() - UNUSED_PHOTO_HOURS * HOUR_MS));
  const some = db
    .select({ id: photos.id })
    .from(photos)
    .where(and(sql`not ${photos.isUsed}`, isOld))
    .limit(200);
  for (;;) {
    const dropped = await db
      .delete(photos)
      .where(and(sql`${photos.id} in ${some}`, sql`not ${photos.isUsed}`))
      .returning({ id: photos.id });
    if (dropped.length === 0) return;
  }
}

/** A photo's address stays the same all day, so that devices can cache it. */
export const addressesEndAt = () => (Math.floor(Date.now() / DAY_MS) + 2) * DAY_MS;

const signature = (keys: Keys, id: string, until: string) =>
  keys.signLink(`photo ${id} ${until}`).slice(0, 22);

export function photoUrl(keys: Keys, id: string): string {
  const until = String(addressesEndAt() / 1000);
  return `/photos/${id}?until=${until}&sig=${signature(keys, id, until)}`;
}

export const isGoodAddress = (
  keys: Keys,
  id: string,
  { until, sig }: { until: string; sig: string },
) => sameSecret(sig, signature(keys, id, until)) && Number(until) * 1000 > Date.now();
