import { NativeSelect } from '@mantine/core';
import { LANGUAGE_NAMES } from '../../contract/locale';
import { LOCALES, type Locale } from '../../contract/rules';
import { chooseLanguage } from '../i18n';
import { useWords } from '../i18n/useWords';

export function LanguageChoice() {
  const { t, locale } = useWords();
  return (
    <NativeSelect
      aria-label={t('shell.language')}
      value={locale}
      onChange={event => chooseLanguage(event.target.value as Locale)}
      data={LOCALES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
    />
  );
}
