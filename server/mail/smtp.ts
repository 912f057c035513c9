import { setTimeout as sleep } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import { invalidField } from '../errors';
import { isLoopback } from '../loopback';
import { mailUnavailable, type Mail, type Transport } from './mail';

const CONNECT_TIMEOUT_MS = 4000;
const REPLY_TIMEOUT_MS = 30_000;
/** Relays cap a client's connections, often at 10, and there may be two servers. */
const CONNECTIONS = 5;
const MAX_WAITING = 5000;
const RETRY_DELAYS_MS = [250, 500, 1000, 2000, 4000, 8000, 15_000, 30_000];

/** A code is a password, so it leaves this machine only over TLS. The URL's own options win. */
export function withSafeDefaults(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const defaults = {
    [isLoopback(url) ? 'ignoreTLS' : 'requireTLS']: true,
    pool: true,
    maxConnections: CONNECTIONS,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: REPLY_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  };
  for (const [option, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(value));
  }
  return url.href;
}

export function smtpMailer(smtpUrl: string, from: string): Transport {
  const transport = createTransport(withSafeDefaults(smtpUrl));
  let waiting = 0;

  async function send(mail: Mail, [pause, ...later]: number[]): Promise<void> {
    const { to, subject, text, html, unsubscribeUrl } = mail;
    const headers = unsubscribeUrl && {
      'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    };
    try {
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        subject,
        text,
        html,
        ...(headers && { headers }),
      });
    } catch (cause) {
      const { response = '' } = cause as { response?: string };
      // RFC 3463's status for a mailbox that does not exist.
      if (/^55\d[ -]5\.1\.1 /.test(response))
        throw invalidField('email', 'There is no such mailbox');
      // A 4xx, such as "421 Too many connections", asks for another try.
      if (!response.startsWith('4') || pause === undefined) throw mailUnavailable(cause);
      await sleep(pause * (0.5 + Math.random()));
      await send(mail, later);
    }
  }

  return {
    async send(mail) {
      if (waiting >= MAX_WAITING) throw mailUnavailable(new Error('Too many mails are waiting'));
      waiting++;
      await send(mail, RETRY_DELAYS_MS).finally(() => waiting--);
    },
    probe: () => transport.verify(),
    close: () => transport.close(),
  };
}
