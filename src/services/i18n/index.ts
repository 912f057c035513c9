import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Locale } from '../../../contract/rules';
import { declareLanguage } from '../deviceLanguage';
import { MESSAGES, type English } from './messages';
import './pluralRules';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English };
    keySeparator: false;
  }
}

export type MessageKey = ParseKeys;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(MESSAGES).map(([locale, translation]) => [locale, { translation }]),
  ),
  lng: 'en',
  fallbackLng: false,
  keySeparator: false,
  initAsync: false,
  // Nothing here is HTML, so a brand such as "Teak & Cane" must not be escaped.
  interpolation: { escapeValue: false },
});

export async function showLanguage(locale: Locale): Promise<void> {
  declareLanguage(locale);
  await i18n.changeLanguage(locale);
}
