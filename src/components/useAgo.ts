import { useNow } from '../redux/hooks';
import { age } from '../utils/format';
import { useWords } from './useWords';

const MAX_DAYS = 6;

/** How long ago something happened, or its date once that is a week back. */
export function useAgo(instant: string): string {
  const { t, day } = useWords();
  const { unit, count } = age(useNow() - Date.parse(instant));
  if (unit === 'days' && count > MAX_DAYS) return day(instant);
  return count === 0 ? t('ago.now') : t(`ago.${unit}`, { count });
}
