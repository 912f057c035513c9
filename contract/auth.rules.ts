export const MAX_EMAIL_LENGTH = 254;
export const CODE_LENGTH = 6;
export const CODE_LIFE_MINUTES = 10;
export const RESEND_SECONDS = 60;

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
