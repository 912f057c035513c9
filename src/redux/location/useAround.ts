import { useState } from 'react';
import type { Position } from '../../../contract/places.rules';
import { useAppSelector } from '../hooks';
import type { Query } from '../reads/define';

export const useLocation = () => useAppSelector(state => state.location);

/** A list read from where the user is. The one on screen stays until that of a new position has come. */
export function useAround<Given extends Position | undefined, List extends Query>(
  position: Given,
  useListAt: (position: Given) => List,
): List {
  const [held, hold] = useState(position);
  const wanted = useListAt(position);
  const shown = useListAt(position ? held : position);
  if (held !== position && (wanted.data !== undefined || shown.data === undefined)) hold(position);
  return shown;
}
