import type { Locale } from '../../contract/rules';

/** The first of the device's languages that the app speaks. */
export function bestLocale(languageTags: readonly string[]): Locale {
  const tag = languageTags.find(each => /^(en|fr)\b/i.test(each)) ?? 'en';
  if (/^en/i.test(tag)) return 'en';
  return /-CA\b/i.test(tag) ? 'fr-CA' : 'fr';
}
