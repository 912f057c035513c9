export const MAX_NAME_LENGTH = 120;

/** For someone who is on no roster: asha.rao@ is Asha Rao. */
export function nameFromEmail(email: string): string {
  const mailbox = email.replace(/[+@].*/, '');
  const words = mailbox.split(/[._\d]+/).filter(Boolean);
  const name = words.join(' ').replace(/(^|[ '-])[a-z]/g, start => start.toUpperCase());
  return (name || mailbox).slice(0, MAX_NAME_LENGTH);
}
