import type { Merchant, OfferSummary } from '../../../contract/offers';
import type { Position } from '../../../contract/places.rules';
import { useAround } from '../location/useAround';
import { defineList, defineRead } from '../reads/define';
import { useListed } from '../reads/useListed';

export const { useList: useOffers } = defineList('GET /offers');
export const { useList: useMerchants } = defineList('GET /merchants');
export const { useList: useCategories } = defineList('GET /categories', { isWhole: true });
const { useList: useNearbyList } = defineList('GET /offers/nearby');
const { useRead: useOfferRecord } = defineRead('GET /offers/:id');
const { useRead: useMerchantRecord } = defineRead('GET /merchants/:id');

const useNearbyAt = (query: Position) => useNearbyList({ query });
export const useNearbyOffers = (position: Position) => useAround(position, useNearbyAt);

export function useOffer(id: string) {
  const offer = useOfferRecord({ params: { id } });
  const nearby = useListed<OfferSummary>('GET /offers/nearby', id, offer);
  return { offer, summary: useListed<OfferSummary>('GET /offers', id, nearby) };
}

export const useMerchantTerms = (id: string) => useMerchantRecord({ params: { id } });

export const useMerchant = (id: string) =>
  useListed<Merchant>('GET /merchants', id, useMerchantTerms(id));
