import type { Locale } from './rules';

/** The first of the device's languages that the app speaks. */
export function bestLocale(languageTags: readonly string[]): Locale {
  const tag = languageTags.find(each => /^(en|fr)\b/i.test(each)) ?? 'en';
  if (/^en/i.test(tag)) return 'en';
  return /-CA\b/i.test(tag) ? 'fr-CA' : 'fr';
}

/** Each in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  fr: 'Français (France)',
  'fr-CA': 'Français (Canada)',
};
