import { setTimeout as sleep } from 'node:timers/promises';
import type {
  CodeSent,
  ConsoleCredentials,
  Credentials,
  StartRequest,
  VerifyRequest,
} from '../../contract/auth';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { mailUnavailable, type Mail } from '../mail/mail';
import { deletionMail } from '../people/deletionMail';
import { admitUser, cancelDeletion, findUser } from '../people/users';
import { codeMail } from './codeMail';
import { codeExpired, codeOf } from './codes';
import { createConsoleSessions } from './consoleSessions';
import { counter } from './counters';
import { findEnrolment } from './enrolment';
import type { Sessions } from './sessions';

/** The app gives up after 10 s. A slower mail goes on its way after the reply. */
const MAIL_PATIENCE_MS = 5000;

export function createSignIn(context: Context, sessions: Sessions) {
  const { database, keys, jobs, mailer, report } = context;
  const consoleSessions = createConsoleSessions(context);
  const { db } = database;

  async function deliver(mail: Mail, onFailure: () => Promise<void>): Promise<void> {
    const sending = mailer.send(mail).catch(async (error: unknown) => {
      await onFailure();
      throw error;
    });
    if ((await Promise.race([sending, sleep(MAIL_PATIENCE_MS, 'late', { ref: false })])) !== 'late')
      return;
    sending.catch((error: unknown) => report('a sign-in code was not mailed', error));
    if (!mailer.isKnownUp())
      throw mailUnavailable(new Error('The last mail failed, and this one is late'));
  }

  return {
    async start(
      { email: typed, locale, console: forConsole }: StartRequest,
      address: string,
    ): Promise<CodeSent> {
      const enrolment = await findEnrolment(db, typed, forConsole);
      if (!enrolment)
        throw new ApiError(
          'not_enrolled',
          forConsole ? 'This address has no role in the console.' : 'Your company is not enrolled.',
        );
      const { email } = enrolment;
      const hasAccount = 'staffId' in enrolment || enrolment.userId !== undefined;

      // Accounts are exempt, or one person could use up the limit of a whole office.
      const floodWait = hasAccount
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
      await deliver(codeMail(email, digits, enrolment.locale ?? locale ?? 'en'), mails.reset);
      return { ok: true, email, codeLength };
    },

    async verify({
      email: typed,
      code,
      locale = 'en',
      console: forConsole,
    }: VerifyRequest): Promise<Credentials | ConsoleCredentials> {
      const enrolment = await findEnrolment(db, typed, forConsole);
      if (!enrolment) throw codeExpired();

      const outcome = await database.transaction(async tx => {
        const refusal = await codeOf(tx, keys, enrolment.email).spend(code);
        if (refusal) return refusal;
        if ('staffId' in enrolment)
          return consoleSessions.begin(tx, { staffId: enrolment.staffId });

        const { userId } = enrolment;
        const deletionCancelled = userId !== undefined && (await cancelDeletion(tx, userId));
        if (deletionCancelled) await jobs.enqueue(tx, deletionMail, { userId, event: 'cancelled' });
        if (forConsole) return consoleSessions.begin(tx, { userId });

        const identity = await admitUser(tx, enrolment, locale);
        const tokens = await sessions.begin(tx, identity);
        return { ...tokens, user: await findUser(tx, identity.userId), deletionCancelled };
      });
      if (outcome instanceof ApiError) throw outcome;
      return outcome;
    },
  };
}
