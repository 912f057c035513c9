import { randomInt } from 'node:crypto';
import type { Click, ClickRequest } from '../../contract/schemas';
import type { Caller } from '../auth/sessions';
import { clicks } from '../db/schema';
import type { Db } from '../db/types';
import { ApiError } from '../errors';
import { findMerchant } from '../offers/merchants';
import { findOffer } from '../offers/offers';
import { viewpointOf } from '../offers/pageCache';
import { fillTemplate } from './trackingLink';

/** A letter, then 19 letters or digits: affiliate networks mangle anything else. */
function newClickRef(): string {
  const digits = Array.from({ length: 20 }, (_, at) => randomInt(at === 0 ? 10 : 0, 36));
  return digits.map(digit => digit.toString(36)).join('');
}

export async function createClick(
  db: Db,
  caller: Caller,
  { merchantId, offerId }: ClickRequest,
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

  const ref = newClickRef();
  await db.insert(clicks).values({ ref, walletId: caller.walletId, merchantId, rateBasisPoints });
  return { clickRef: ref, url: fillTemplate(trackingUrlTemplate, ref, offer?.url ?? url ?? '') };
}
