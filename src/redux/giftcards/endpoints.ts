import type { GiftCardOrder, GiftCardProduct } from '../../../contract/giftcards';
import { useAppSelector } from '../hooks';
import { defineList, defineRead, type Query } from '../reads/define';
import { useListed } from '../reads/useListed';

export const { useList: useProducts } = defineList('GET /giftcard-products');
const { useRead: useProductRecord } = defineRead('GET /giftcard-products/:id');
const { useList: useOrders, ...orders } = defineList('GET /giftcard-orders', {
  isWhole: true,
  isSecret: true,
});

export { orders };

export const useProduct = (id: string) =>
  useListed<GiftCardProduct>('GET /giftcard-products', id, useProductRecord({ params: { id } }));

/** The cards on the device and those that the server lists. */
export function useMyCards(): Query<GiftCardOrder[]> {
  const query = useOrders({});
  const cards = useAppSelector(state => state.wallet.cards);
  return { ...query, data: cards?.length || query.data ? cards : undefined };
}
