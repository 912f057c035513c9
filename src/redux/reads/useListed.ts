import { shallowEqual } from 'react-redux';
import { isGone } from '../../services/failure';
import { useAppSelector } from '../hooks';
import type { Query } from './define';
import { listIn, type Entries } from './entries';
import { keyOf } from './pages';

/** A record or, until it has loaded, its row in a cached list, so that its screen can be drawn at once. */
export function useListed<Row>(route: string, id: string, record: Query<NoInfer<Row>>): Query<Row> {
  const listed = useAppSelector(state => {
    for (const entry of record.data ? [] : Object.values(state.api.queries as Entries)) {
      const list = entry.endpointName === route ? listIn(entry) : undefined;
      const row = list?.items.find(item => keyOf(item) === id);
      if (row) return { data: row as Row, readAt: list?.readAt };
    }
    return undefined;
  }, shallowEqual);
  return isGone(record.failure) ? record : { ...record, ...listed };
}
