import { createTransport } from 'nodemailer';
import { CODE_LIFE_MINUTES, type Locale } from '../../contract/rules';
import type { SendCode } from '../context';
import { ApiError, invalidField } from '../errors';
import { isLoopback } from '../loopback';

const STEP_TIMEOUT_MS = 6000;

const french = (mailWord: string) => (code: string) => ({
  subject: `${code} est votre code Employee Perks`,
  text: `Votre code de connexion\u00a0: ${code}\n\nIl est valable ${CODE_LIFE_MINUTES}\u00a0minutes et ne sert qu’une fois. Ne le communiquez à personne.\nSi vous n’avez rien demandé, ignorez ${mailWord}.\n`,
});

const MAILS: Record<Locale, (code: string) => { subject: string; text: string }> = {
  en: code => ({
    subject: `${code} is your Employee Perks code`,
    text: `Your sign-in code: ${code}\n\nIt works once, for ${CODE_LIFE_MINUTES} minutes. Do not share it with anyone.\nIf you did not ask for it, ignore this email.\n`,
  }),
  fr: french('cet e-mail'),
  'fr-CA': french('ce courriel'),
};

/** A code is a password, so it leaves this machine only over TLS. The URL's own options win. */
export function withSafeDefaults(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const defaults = {
    [isLoopback(url) ? 'ignoreTLS' : 'requireTLS']: true,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  };
  for (const [option, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(value));
  }
  return url.href;
}

export function smtpMailer(smtpUrl: string, from: string): SendCode {
  const transport = createTransport(withSafeDefaults(smtpUrl));
  return async ({ email, code, locale }) => {
    try {
      await transport.sendMail({ from, to: { name: '', address: email }, ...MAILS[locale](code) });
    } catch (cause) {
      // RFC 3463's status for a mailbox that does not exist.
      if (/^55\d[ -]5\.1\.1 /.test((cause as { response?: string }).response ?? '')) {
        throw invalidField('email', 'There is no such mailbox');
      }
      throw new ApiError('mail_unavailable', 'The code could not be mailed. Try again soon.', {
        cause,
      });
    }
  };
}
