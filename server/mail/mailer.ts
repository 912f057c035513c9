/** A transport that knows whether it works, also while nobody is mailed. */
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '../../contract/calendar';
import { rootCause } from '../errors';
import type { Metrics } from '../metrics';
import { isNoSuchMailbox, type Mail, type Transport } from './mail';

const PROBE_EVERY_MS = 10_000;
const PROBE_PATIENCE_MS = 1000;
/** A relay that refuses mail may still pass a probe, so its refusal stands this long, or until it takes one. */
const REFUSAL_STANDS_MS = 5 * MINUTE_MS;

export type Mailer = ReturnType<typeof createMailer>;

export function createMailer({ send, probe, close }: Transport, { countMail }: Metrics) {
  let answers = true;
  let refusedAt = -Infinity;
  let probedAt = -Infinity;
  let probing: Promise<unknown> | undefined;

  const isKnownUp = () => answers && Date.now() - refusedAt > REFUSAL_STANDS_MS;

  return {
    close,
    isKnownUp,

    async send(mail: Mail): Promise<void> {
      try {
        await send(mail);
      } catch (error) {
        countMail('failed');
        const { response } = rootCause(error) as { response?: string };
        // RFC 3463's subjects 1 and 2 are about one address or mailbox.
        const isOneMailbox =
          isNoSuchMailbox(error) || /^\d+[ -]\d\.(2\.|1\.[1-6] )/.test(response ?? '');
        answers = isOneMailbox || response !== undefined;
        if (answers && !isOneMailbox) refusedAt = Date.now();
        throw error;
      }
      countMail('sent');
      [answers, refusedAt] = [true, -Infinity];
    },

    async isUp(): Promise<boolean> {
      if (probe && !probing && Date.now() - probedAt >= PROBE_EVERY_MS) {
        probedAt = Date.now();
        probing = probe()
          .then(
            () => (answers = true),
            () => (answers = false),
          )
          .finally(() => (probing = undefined));
      }
      if (probing)
        await Promise.race([probing, sleep(PROBE_PATIENCE_MS, undefined, { ref: false })]);
      return isKnownUp();
    },
  };
}
