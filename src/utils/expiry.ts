import { istDay } from '../../contract/calendar';
import type { GiftCardOrder } from '../../contract/giftcards';
import type { OfferSummary } from '../../contract/offers';

export const offerHasExpired = (offer: OfferSummary, now: number) =>
  Date.parse(offer.expiresAt) < now;

export const cardHasExpired = (card: GiftCardOrder, now: number) => card.expiresOn < istDay(now);
