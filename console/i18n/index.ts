import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { bestLocale } from '../../contract/locale';
import type { Locale } from '../../contract/rules';
import { MESSAGES, type English } from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English };
    keySeparator: false;
  }
}

export type MessageKey = ParseKeys;

const KEY = 'perks.console.language';
const i18n = createInstance();

i18n.on('languageChanged', language => (document.documentElement.lang = language));
void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(MESSAGES).map(([locale, translation]) => [locale, { translation }]),
  ),
  lng: bestLocale([localStorage.getItem(KEY) ?? '', ...navigator.languages]),
  fallbackLng: false,
  keySeparator: false,
  initAsync: false,
  interpolation: { escapeValue: false }, // React escapes.
});

export function chooseLanguage(locale: Locale): void {
  localStorage.setItem(KEY, locale);
  void i18n.changeLanguage(locale);
}
