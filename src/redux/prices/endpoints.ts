import { shallowEqual } from 'react-redux';
import type { Product } from '../../../contract/prices';
import { useAppSelector } from '../hooks';
import { defineList, defineRead } from '../reads/define';
import { latestFirst, type Entries } from '../reads/entries';
import { useListed } from '../reads/useListed';

const MOST_RECENT = 10;

export const { useList: useProducts } = defineList('GET /prices');
export const { useRead: useBarcode } = defineRead('GET /barcodes/:code', { isUnsaved: true });
const { useRead: useProductRecord } = defineRead('GET /prices/:id');

export function useProduct(id: string) {
  const record = useProductRecord({ params: { id } });
  return { query: useListed<Product>('GET /prices', id, record), savings: record.data?.savings };
}

/** The comparisons that were last opened. The offline cache holds them, so these do open offline. */
export const useRecentProducts = () =>
  useAppSelector(
    state =>
      latestFirst(state.api.queries as Entries)
        .flatMap(([, { endpointName, data }]) =>
          endpointName === 'GET /prices/:id' && data ? (data as Product) : [],
        )
        .slice(0, MOST_RECENT),
    shallowEqual,
  );
