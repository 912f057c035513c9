import { and, eq, gt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Credentials, StartRequest, VerifyRequest } from '../../contract/auth';
import { CODE_LENGTH, CODE_LIFE_MINUTES, emailDomain } from '../../contract/auth.rules';
import { MINUTE_MS } from '../../contract/calendar';
import { companyDomains } from '../companies/tables';
import type { Context } from '../context';
import type { Db } from '../db/types';
import { ApiError } from '../errors';
import { sameSecret } from '../keys';
import { deletionMail } from '../people/deletionMail';
import { users } from '../people/tables';
import { admitUser, findUser } from '../people/users';
import { codeMail } from './codeMail';
import { counter } from './counters';
import type { Sessions } from './sessions';
import { signInCodes } from './tables';

const TRIES_PER_CODE = 5;

export function createSignIn({ database, keys, jobs, mailer }: Context, sessions: Sessions) {
  const { db } = database;
  const hashCode = (email: string, code: string) => keys.hashSignIn(`${email} ${code}`);
  const failureCounters = (tx: Db, email: string, address: string) => [
    counter(tx, keys, 'failuresOfEmailFromAddress', email, address),
    counter(tx, keys, 'failuresOfEmail', email),
  ];

  async function findEnrolment(email: string, address: string) {
    await counter(db, keys, 'requestsFromAddress', address).use();
    const [enrolment] = await db
      .select({ companyId: companyDomains.companyId, locale: users.locale })
      .from(companyDomains)
      .leftJoin(users, eq(users.email, email))
      .where(eq(companyDomains.domain, emailDomain(email)));
    return enrolment;
  }

  const isLiveCodeOf = (email: string) =>
    and(
      eq(signInCodes.emailHash, keys.hashSignIn(email)),
      gt(signInCodes.triesLeft, 0),
      gt(signInCodes.expiresAt, new Date()),
    );

  const codeExpired = () =>
    new ApiError('code_expired', 'This code no longer works. Ask for a new one.');

  /** Uses up one try, or the code itself when it is right. Returns the refusal, if any. */
  async function tryCode(tx: Db, email: string, code: string): Promise<ApiError | undefined> {
    const [live] = await tx
      .update(signInCodes)
      .set({ triesLeft: sql`${signInCodes.triesLeft} - 1` })
      .where(isLiveCodeOf(email))
      .returning();
    if (!live) return codeExpired();
    if (!sameSecret(live.codeHash, hashCode(email, code))) {
      return new ApiError('wrong_code', 'That is not the code that was sent.');
    }
    await tx.delete(signInCodes).where(eq(signInCodes.emailHash, live.emailHash));
    return undefined;
  }

  return {
    async start({ email, locale }: StartRequest, address: string): Promise<void> {
      const enrolment = await findEnrolment(email, address);
      if (!enrolment) throw new ApiError('not_enrolled', 'Your company is not enrolled.');
      // An address that may not try a code may not replace the owner's either.
      for (const failures of failureCounters(db, email, address)) await failures.check();

      const mails = counter(db, keys, 'mailsToEmail', email);
      await mails.use(async () => ({
        codeIsLive: (await db.$count(signInCodes, isLiveCodeOf(email))) > 0,
      }));
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      try {
        await mailer.send(codeMail(email, code, enrolment.locale ?? locale ?? 'en'));
      } catch (error) {
        await mails.reset();
        throw error;
      }

      // Stored last, so that a failed mail leaves the earlier code working.
      const fresh = {
        codeHash: hashCode(email, code),
        triesLeft: TRIES_PER_CODE,
        expiresAt: new Date(Date.now() + CODE_LIFE_MINUTES * MINUTE_MS),
      };
      await db
        .insert(signInCodes)
        .values({ emailHash: keys.hashSignIn(email), ...fresh })
        .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh });
    },

    async verify({ email, code, locale }: VerifyRequest, address: string): Promise<Credentials> {
      const enrolment = await findEnrolment(email, address);
      if (!enrolment) throw codeExpired();

      const outcome = await database.transaction(async tx => {
        // One guess at a time for an email, or a burst would outrun the counters.
        await tx.execute(sql`select pg_advisory_xact_lock(1, hashtext(${email}))`);
        const counters = failureCounters(tx, email, address);
        for (const failures of counters) await failures.check();

        const refusal = await tryCode(tx, email, code);
        if (refusal) {
          for (const failures of counters) await failures.use();
          return refusal; // Not thrown, since the counts must be committed.
        }
        const { identity, deletionCancelled } = await admitUser(
          tx,
          email,
          enrolment.companyId,
          locale ?? 'en',
        );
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
