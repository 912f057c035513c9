import type { Merchant, OfferSummary } from '../../../contract/offers';
import { defineList, defineRead } from '../reads/define';
import { useListed } from '../reads/useListed';

export const { useList: useOffers } = defineList('GET /offers');
export const { useList: useMerchants } = defineList('GET /merchants');
export const { useList: useCategories } = defineList('GET /categories', { isWhole: true });
const { useRead: useOfferRecord } = defineRead('GET /offers/:id');
const { useRead: useMerchantRecord } = defineRead('GET /merchants/:id');

export function useOffer(id: string) {
  const offer = useOfferRecord({ params: { id } });
  return { offer, summary: useListed<OfferSummary>('GET /offers', id, offer) };
}

export const useMerchant = (id: string) =>
  useListed<Merchant>('GET /merchants', id, useMerchantRecord({ params: { id } }));
