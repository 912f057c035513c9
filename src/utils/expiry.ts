import type { OfferSummary } from '../../contract/offers';

export const offerHasExpired = (offer: OfferSummary, now: number) =>
  Date.parse(offer.expiresAt) < now;
