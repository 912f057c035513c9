import { useTranslation } from 'react-i18next';
import type { MessageKey } from '.';
import type { ConsoleRole } from '../../contract/access';
import { formatFor } from '../../contract/format';
import { type Locale } from '../../contract/rules';
import { refusalOf } from '../api/client';

type Under<Prefix extends string, Key = MessageKey> = Key extends `${Prefix}.${infer Rest}`
  ? Rest
  : never;

/** Translations and formats in the chosen language. */
export function useWords() {
  const { t, i18n } = useTranslation();
  const locale = i18n.language as Locale;
  return {
    t,
    locale,
    ...formatFor(locale),
    options: <Prefix extends string>(prefix: Prefix, values: readonly Under<Prefix>[]) =>
      values.map(value => ({ value, label: t(`${prefix}.${value}` as 'role.admin') })),
    actor: ({ actor, role }: { actor: string | null; role: ConsoleRole }) =>
      actor ?? t(role === 'admin' ? 'actor.erased' : 'actor.token'),
    failure(error: unknown): string {
      const code = refusalOf(error)?.error;
      return code
        ? t(`error.${code}`, t('error.internal'))
        : t(navigator.onLine ? 'error.unreachable' : 'error.offline');
    },
  };
}
