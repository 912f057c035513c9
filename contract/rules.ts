/** Rules that all features share. No rules file uses zod, so the phone's bundle holds none. */

export const LOCALES = ['en', 'fr', 'fr-CA'] as const;
export type Locale = (typeof LOCALES)[number];

export const INTL_LOCALES: Record<Locale, string> = { en: 'en-IN', fr: 'fr-FR', 'fr-CA': 'fr-CA' };

export const PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 200;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_CATEGORY_LENGTH = 60;
