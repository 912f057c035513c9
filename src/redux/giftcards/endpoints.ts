import type { GiftCardProduct } from '../../../contract/giftcards';
import type { GiftCardOrder } from '../../../contract/payments';
import { useAppSelector } from '../hooks';
import { defineList, defineRead, type Query } from '../reads/define';
import { useListed } from '../reads/useListed';

export const { useList: useProducts } = defineList('GET /giftcard-products');
export const { useList: useCardCategories } = defineList('GET /giftcard-categories');
const { useRead: useProductRecord } = defineRead('GET /giftcard-products/:id');
const { useList: useOrders, ...orders } = defineList('GET /giftcard-orders', {
  isWhole: true,
  isSecret: true,
});

export { orders };
export const ALL_ORDERS = { query: { status: 'all' } } as const;

export const useProduct = (id: string) =>
  useListed<GiftCardProduct>('GET /giftcard-products', id, useProductRecord({ params: { id } }));

/** The orders on the device and those that the server lists. */
export function useMyOrders(): Query<GiftCardOrder[]> {
  const query = useOrders(ALL_ORDERS);
  const known = useAppSelector(state => state.wallet.orders);
  return { ...query, data: known?.length || query.data ? known : undefined };
}
