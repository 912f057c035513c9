import { useTranslation } from 'react-i18next';
import { formatFor } from '../../contract/format';
import { nameKey } from '../../contract/names';
import type { Locale } from '../../contract/rules';
import type { Failure } from '../services/failure';
import { distance } from '../utils/places';

/** Translations and formats in the user's language. */
export function useWords() {
  const { t, i18n } = useTranslation();
  const format = formatFor(i18n.language as Locale);

  /** A word of the server's that has no message of its own, a new one included, gets a general one. */
  function failure(cause: Failure): string {
    if (cause.kind === 'signedOut') return t('error.unauthorized');
    if (!('code' in cause)) return t(`error.${cause.kind}`);
    const general = t(cause.kind === 'server' ? 'error.internal' : 'error.refused');
    return t(`error.${cause.code}`, general);
  }

  return {
    t,
    ...format,
    points: (count: number) => t('common.points', { count, number: format.number(count) }),
    distance: (metres: number) => distance(metres, format.number),
    failure,
    /** Why a read has nothing to show. */
    loadFailure: (cause: Failure, isOnline: boolean) =>
      isOnline ? failure(cause) : t('error.notSaved'),
    /** The usual categories are translated. An operator's own show as they were written. */
    category(name: string): string {
      const key = `category.${nameKey(name).replace(/[^a-z0-9]/g, '_')}`;
      return i18n.exists(key) ? t(key as 'category.home') : name;
    },
  };
}
