import { useTranslation } from 'react-i18next';
import { nameKey } from '../../contract/names';
import type { Locale } from '../../contract/rules';
import type { Failure } from '../services/failure';
import type { MessageKey } from '../services/i18n';
import { formatFor } from '../utils/format';

function failureKey(failure: Failure): MessageKey {
  switch (failure.kind) {
    case 'offline':
    case 'unreachable':
    case 'storage':
      return `error.${failure.kind}`;
    case 'signedOut':
      return 'error.unauthorized';
    default:
      switch (failure.code) {
        case 'database_unavailable':
          return 'error.internal';
        case 'too_large':
        case 'invalid_file':
        case 'idempotency_key_reused':
          return 'error.invalid_input';
        default:
          return `error.${failure.code}`;
      }
  }
}

/** Translations and formats in the user's language. */
export function useWords() {
  const { t, i18n } = useTranslation();
  const format = formatFor(i18n.language as Locale);
  return {
    t,
    ...format,
    points: (count: number) => t('common.points', { count, number: format.number(count) }),
    failure: (failure: Failure): string => t(failureKey(failure)),
    /** The usual categories are translated. An operator's own show as they were written. */
    category(name: string): string {
      const key = `category.${nameKey(name).replace(/[^a-z0-9]/g, '_')}`;
      return i18n.exists(key) ? t(key as 'category.home') : name;
    },
  };
}
