import { asMeant } from './typed';

export const MAX_EMAIL_LENGTH = 254;
export const CODE_LENGTH = 6;
/** Too long to guess, so it needs no cap on tries. It is mailed once an email has had too many. */
export const LONG_CODE_LENGTH = 16;
export const CODE_LIFE_MINUTES = 10;
export const RESEND_SECONDS = 60;

const MAILBOX = /^[a-z0-9_'&=-][a-z0-9_'+&=-]*(\.[a-z0-9_'+&=-]+)*$/;
/** A domain may be in any script. The server has the last word on those that are not ASCII. */
const DOMAIN = /^([a-z0-9\u00c0-\ud7ff-]{1,63}\.)+[a-z\u00c0-\ud7ff][a-z0-9\u00c0-\ud7ff-]{1,62}$/;

export const CODE_PATTERN = new RegExp(`^(\\d{${CODE_LENGTH}}|\\d{${LONG_CODE_LENGTH}})$`);

export const normalizeCode = (typed: string) => asMeant(typed).replace(/[\s-]/g, '');

export function normalizeEmail(typed: string): string {
  const [mailbox = '', ...rest] = typed.split('@');
  // A domain's own digits are part of its name.
  const domains = rest.map(domain => domain.replace(/[^\u0660-\u0d7f]+/g, asMeant));
  return [asMeant(mailbox), ...domains].join('@').trim().toLowerCase();
}

export function isDomain(text: string): boolean {
  return text.length < MAX_EMAIL_LENGTH && DOMAIN.test(text) && !/(^|\.)-|-\./.test(text);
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
