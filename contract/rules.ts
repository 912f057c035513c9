/** Input rules that the forms and the server share. They use no zod, so the phone bundle holds none. */

export const LOCALES = ['en', 'fr', 'fr-CA'] as const;
export type Locale = (typeof LOCALES)[number];

export const LEDGER_STATUSES = ['pending', 'confirmed', 'rejected'] as const;
export type LedgerStatus = (typeof LEDGER_STATUSES)[number];

export const PAGE_SIZE = 20;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_CATEGORY_LENGTH = 60;
export const CODE_LENGTH = 6;
export const CODE_LIFE_MINUTES = 10;
export const RESEND_SECONDS = 60;
export const ERASURE_DAYS = 14;
/** A card is issued only while it has this many days left. */
export const MIN_CARD_DAYS = 30;

const MAILBOX = /^[a-z0-9_'+&=-]+(\.[a-z0-9_'+&=-]+)*$/;
const DOMAIN = /^([a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z][a-z0-9-]{1,62}$/;

export const CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}$`);

export function normalizeEmail(typed: string): string {
  return typed.trim().toLowerCase();
}

export function isDomain(text: string): boolean {
  return text.length < MAX_EMAIL_LENGTH && DOMAIN.test(text);
}

export function emailDomain(email: string): string {
  return email.slice(email.indexOf('@') + 1);
}

export function isEmail(normalized: string): boolean {
  const at = normalized.indexOf('@');
  return (
    at > 0 &&
    normalized.length <= MAX_EMAIL_LENGTH &&
    MAILBOX.test(normalized.slice(0, at)) &&
    isDomain(emailDomain(normalized))
  );
}
