import { useSelector } from 'react-redux';
import type { State } from './state';

export const useAppSelector = useSelector.withTypes<State>();

export const useNow = () => useAppSelector(state => state.sync.now);
export const useIsOnline = () => useAppSelector(state => state.sync.isOnline);

/** An admin only reads in the app. */
export const useIsReadOnly = () => useAppSelector(state => state.session.user?.role === 'admin');

export const useHasLeft = () => useAppSelector(state => state.session.user?.status === 'left');

export const useMayBuy = () =>
  useAppSelector(({ session: { user } }) => user?.role !== 'admin' && user?.status !== 'left');
