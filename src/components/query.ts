import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Page } from '../../contract/schemas';
import { useAppSelector, useIsOnline } from '../redux/hooks';
import type { Scope } from '../redux/slices/sync';
import type { Failure } from '../services/failure';

/** The part of an RTK Query hook's result that the shared components read. */
export interface Query<Data = unknown> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  startedTimeStamp?: number;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

export interface PagedQuery<Item> extends Query<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

export const itemsOf = <Item>(query: PagedQuery<Item>) =>
  query.currentData?.pages.flatMap(page => page.items);

export function failureOf({ isError, error }: Query): Failure | undefined {
  if (!isError) return undefined;
  return 'kind' in (error as object) ? (error as Failure) : { kind: 'unreachable' };
}

/**
 * Asks again, while the screen is in view, when the sync saga says that the answer is stale. Money is
 * also asked for again on each return to the screen.
 */
export function useFresh<Result extends Query>(scope: Scope, query: Result): Result {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const staleAt = useAppSelector(state => state.sync.staleAt[scope]);
  const [leftAt, setLeftAt] = useState(0);
  useEffect(
    () =>
      scope === 'money' ? navigation.addListener('blur', () => setLeftAt(Date.now())) : undefined,
    [navigation, scope],
  );

  // The first request of a mount is RTK Query's own. A clock that was set back must not cause a loop.
  const { startedTimeStamp = Infinity, isFetching, refetch } = query;
  const since = Math.max(staleAt, leftAt);
  const isDue = isFocused && isOnline && !isFetching && startedTimeStamp < since;
  useEffect(() => {
    if (isDue && since <= Date.now()) refetch();
  }, [isDue, since, refetch]);
  return query;
}
