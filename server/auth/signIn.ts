import { setTimeout as sleep } from 'node:timers/promises';
import type { CodeSent, Credentials, StartRequest, VerifyRequest } from '../../contract/auth';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { mailUnavailable, type Mail } from '../mail/mail';
import { deletionMail } from '../people/deletionMail';
import { admitUser, findUser } from '../people/users';
import { codeMail } from './codeMail';
import { codeExpired, codeOf } from './codes';
import { counter } from './counters';
import { findEnrolment } from './enrolment';
import type { Sessions } from './sessions';

/** The app gives up after 10 s. A slower mail goes on its way after the reply. */
const MAIL_PATIENCE_MS = 5000;

export function createSignIn(
  { database, keys, jobs, mailer, report }: Context,
  sessions: Sessions,
) {
  const { db } = database;
  let isMailDown = false;

  async function deliver(mail: Mail, onFailure: () => Promise<void>): Promise<void> {
    const sending = mailer.send(mail).then(
      () => void (isMailDown = false),
      async (error: unknown) => {
        isMailDown = !(error instanceof ApiError && error.code === 'invalid_input');
        await onFailure();
        throw error;
      },
    );
    if ((await Promise.race([sending, sleep(MAIL_PATIENCE_MS, 'late', { ref: false })])) !== 'late')
      return;
    sending.catch((error: unknown) => report('a sign-in code was not mailed', error));
    if (isMailDown) throw mailUnavailable(new Error('The last mail failed, and this one is late'));
  }

  return {
    async start({ email: typed, locale }: StartRequest, address: string): Promise<CodeSent> {
      const enrolment = await findEnrolment(db, typed);
      if (!enrolment) throw new ApiError('not_enrolled', 'Your company is not enrolled.');
      const { email, account } = enrolment;

      // Accounts are exempt, or one person could use up the limit of a whole office.
      const floodWait = account
        ? undefined
        : await counter(db, keys, 'newcomersFromAddress', address).use();
      if (floodWait) {
        throw new ApiError('too_many_attempts', 'Too many attempts. Try again later.', {
          retryAfterSeconds: floodWait,
        });
      }

      const code = codeOf(db, keys, email);
      const codeLength = await code.lengthToMail();
      const mails = counter(db, keys, 'mailsToEmail', email);
      const retryAfterSeconds = await mails.use();
      if (retryAfterSeconds) {
        const details = { retryAfterSeconds, email, codeLength, codeIsLive: await code.isLive() };
        throw new ApiError('resend_too_soon', 'A code was sent less than a minute ago.', details);
      }

      // Stored first, so that it works the moment that it arrives.
      const digits = await code.issue(codeLength);
      await deliver(codeMail(email, digits, account?.locale ?? locale ?? 'en'), mails.reset);
      return { ok: true, email, codeLength };
    },

    async verify({ email: typed, code, locale = 'en' }: VerifyRequest): Promise<Credentials> {
      const enrolment = await findEnrolment(db, typed);
      if (!enrolment) throw codeExpired();
      const { email, companyId } = enrolment;

      const outcome = await database.transaction(async tx => {
        const refusal = await codeOf(tx, keys, email).spend(code);
        if (refusal) return refusal;
        const { identity, deletionCancelled } = await admitUser(tx, email, companyId, locale);
        const { userId } = identity;
        if (deletionCancelled) await jobs.enqueue(tx, deletionMail, { userId, event: 'cancelled' });
        const tokens = await sessions.begin(tx, identity);
        return { ...tokens, user: await findUser(tx, userId), deletionCancelled };
      });
      if (outcome instanceof ApiError) throw outcome;
      return outcome;
    },
  };
}
