import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppSelector, useIsOnline } from '../hooks';

interface Asked {
  isFetching: boolean;
  startedAt: number;
  refetch: () => unknown;
}

/**
 * Asks again, while its screen is in view, for an answer that is older than the last return to the
 * screen or to the app, the last reconnection or write, or `notBefore`.
 */
export function useFresh({ isFetching, startedAt, refetch }: Asked, notBefore = 0): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const staleAt = useAppSelector(state => state.sync.staleAt);
  const [leftAt, setLeftAt] = useState(0);
  useEffect(() => navigation.addListener('blur', () => setLeftAt(Date.now())), [navigation]);

  const since = Math.max(1, staleAt, leftAt, notBefore);
  const isDue = isFocused && isOnline && !isFetching && startedAt < since;
  const ask = useEffectEvent(refetch);
  useEffect(() => {
    // A clock that was set back must not cause a loop.
    if (isDue && since <= Date.now()) ask();
  }, [isDue, since]);
}
