import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { GiftCardProduct, Merchant, OfferSummary, Page } from '../../contract/schemas';
import { writeDismissed, type WriteName, type WriteState } from './slices/writes';
import type { State } from './state';

export const useAppSelector = useSelector.withTypes<State>();

export const useNow = () => useAppSelector(state => state.sync.now);
export const useIsOnline = () => useAppSelector(state => state.sync.isOnline);

const IDLE: WriteState = { isBusy: false };

/** How a write is going. Its failure is forgotten when the screen closes. */
export function useWrite(name: WriteName): WriteState {
  const dispatch = useDispatch();
  useEffect(() => () => void dispatch(writeDismissed(name)), [dispatch, name]);
  return useAppSelector(state => state.writes[name] ?? IDLE);
}

interface Listed {
  offers: OfferSummary;
  merchants: Merchant;
  products: GiftCardProduct;
}

/** An item as some cached list has it, so that its own screen can be drawn before any reply. */
export function useListed<List extends keyof Listed>(
  list: List,
  id: string,
): Listed[List] | undefined {
  return useAppSelector(state => {
    for (const entry of Object.values(state.api.queries)) {
      if (entry?.endpointName !== list) continue;
      const { pages = [] } = (entry.data ?? {}) as { pages?: Page<Listed[List]>[] };
      const found = pages.flatMap(page => page.items).find(item => item.id === id);
      if (found) return found;
    }
    return undefined;
  });
}
