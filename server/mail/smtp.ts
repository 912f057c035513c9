import { createTransport } from 'nodemailer';
import { ApiError, invalidField } from '../errors';
import { isLoopback } from '../loopback';
import type { Mailer } from './mail';

const STEP_TIMEOUT_MS = 6000;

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

export function smtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(withSafeDefaults(smtpUrl));
  const send: Mailer['send'] = async ({ to, subject, text }) => {
    try {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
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
  return { send };
}
