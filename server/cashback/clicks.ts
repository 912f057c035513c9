import { randomInt } from 'node:crypto';
import type { Click, ClickRequest } from '../../contract/cashback';
import type { Caller } from '../auth/guard';
import { isAnyOf, lookUp, only } from '../db/helpers';
import type { Db } from '../db/types';
import { ApiError, keyReused } from '../errors';
import { findMerchant, fromHundredths } from '../offers/merchants';
import { findOffer } from '../offers/offers';
import { viewpointOf } from '../offers/pageCache';
import { fillTemplate } from '../offers/trackingLink';
import { linkOfQuote } from '../prices/comparison';
import { clicks } from './tables';

/** A letter, then 19 letters or digits: affiliate networks mangle anything else. */
export function newClickRef(): string {
  const digits = Array.from({ length: 20 }, (_, at) => randomInt(at === 0 ? 10 : 0, 36));
  return digits.map(digit => digit.toString(36)).join('');
}

export function clicksByRef(db: Db, refs: string[]) {
  const { ref, walletId, merchantId, rateBasisPoints } = clicks;
  const find = (some: string[]) =>
    db
      .select({ ref, walletId, merchantId, rateBasisPoints })
      .from(clicks)
      .where(isAnyOf(ref, some));
  return lookUp(refs, find, click => click.ref);
}

export async function createClick(
  db: Db,
  caller: Caller,
  idempotencyKey: string | undefined,
  { merchantId, offerId, quoteId, expectedRatePct }: ClickRequest,
): Promise<Click> {
  const { rateBasisPoints, trackingUrlTemplate, url } = await findMerchant(db, merchantId);
  const offer = offerId ? await findOffer(db, viewpointOf(caller), offerId) : undefined;
  if (offer && offer.merchant.id !== merchantId) {
    throw new ApiError('not_found', 'This merchant has no such offer.');
  }
  if (offer?.expired) throw new ApiError('offer_expired', 'This offer has expired.');
  if (rateBasisPoints === null || trackingUrlTemplate === null) {
    throw new ApiError('no_cashback', 'This merchant gives no cashback.');
  }
  if (expectedRatePct !== undefined && expectedRatePct !== fromHundredths(rateBasisPoints)) {
    throw new ApiError('rate_changed', 'The cashback rate has changed.');
  }

  const destination = quoteId
    ? await linkOfQuote(db, merchantId, quoteId)
    : (offer?.url ?? url ?? '');

  // A repeated key changes nothing, and returns its first click.
  const click = only(
    await db
      .insert(clicks)
      .values({
        ref: newClickRef(),
        walletId: caller.walletId,
        merchantId,
        rateBasisPoints,
        idempotencyKey,
        createdAt: new Date(),
      })
      .onConflictDoUpdate({
        target: [clicks.walletId, clicks.idempotencyKey],
        set: { idempotencyKey: idempotencyKey ?? null },
      })
      .returning(),
  );
  if (click.merchantId !== merchantId) throw keyReused();
  return {
    clickRef: click.ref,
    url: fillTemplate(trackingUrlTemplate, click.ref, destination),
  };
}
