/** These words are stored. */
export const AD_CATEGORIES = [
  'electronics',
  'furniture',
  'appliances',
  'vehicles',
  'books',
  'kids',
  'housing',
  'other',
] as const;
export const AD_STATUSES = ['active', 'reserved', 'sold', 'deleted'] as const;
export const OFFER_STATUSES = ['open', 'accepted', 'declined'] as const;

export type AdCategory = (typeof AD_CATEGORIES)[number];
export type AdStatus = (typeof AD_STATUSES)[number];

export const [MIN_PRICE, MAX_PRICE] = [1, 10_000_000];
export const MAX_AD_PHOTOS = 6;
/** For one seller, the reserved ones included. */
export const MAX_LISTED_ADS = 20;
export const MAX_AD_TITLE_LENGTH = 80;
export const MAX_AD_TEXT_LENGTH = 2000;
export const MAX_MESSAGE_LENGTH = 2000;

export const isListed = (status: AdStatus) => status === 'active' || status === 'reserved';

/** Why an ad does not take this offer, if it does not. */
export function offerFault(amount: number, ad: { price: number; status: AdStatus }) {
  if (ad.status !== 'active') return ad.status;
  if (amount <= 0) return 'zero';
  return amount >= ad.price ? 'tooHigh' : undefined;
}
