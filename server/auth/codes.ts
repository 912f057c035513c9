/**
 * Nobody can keep another person out. Asking again mails the same code, so it cannot be replaced, and
 * no wrong try uses it up. Too many only stop the short form, and the mail then carries the long one.
 */
import { and, eq, gt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFE_MINUTES, LONG_CODE_LENGTH } from '../../contract/auth.rules';
import { MINUTE_MS } from '../../contract/calendar';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { ApiError } from '../errors';
import { sameSecret, type Keys } from '../keys';
import { counter } from './counters';
import { signInCodes } from './tables';

export const codeExpired = () =>
  new ApiError('code_expired', 'This code no longer works. Ask for a new one.');

/** The sign-in code of one email. */
export function codeOf(db: Db, keys: Keys, email: string) {
  const emailHash = keys.hashSignIn(email);
  const isLive = () =>
    and(eq(signInCodes.emailHash, emailHash), gt(signInCodes.expiresAt, new Date()));
  const wrongTries = counter(db, keys, 'wrongShortCodes', email);

  /** What is stored is the short form, then the long one. */
  function formOf(sealed: string, length: number): string {
    const digits = keys.unseal(sealed);
    return length === CODE_LENGTH ? digits.slice(0, CODE_LENGTH) : digits.slice(CODE_LENGTH);
  }

  return {
    isLive: async () => (await db.$count(signInCodes, isLive())) > 0,

    lengthToMail: async () => ((await wrongTries.wait()) ? LONG_CODE_LENGTH : CODE_LENGTH),

    /** The live code or a new one, good for its full life from now. */
    async issue(length: number): Promise<string> {
      const digits = Array.from({ length: CODE_LENGTH + LONG_CODE_LENGTH }, () => randomInt(10));
      const expiresAt = new Date(Date.now() + CODE_LIFE_MINUTES * MINUTE_MS);
      const { sealed } = only(
        await db
          .insert(signInCodes)
          .values({ emailHash, sealed: keys.seal(digits.join('')), expiresAt })
          .onConflictDoUpdate({
            target: signInCodes.emailHash,
            set: {
              expiresAt,
              sealed: sql`case when ${isLive()} then ${signInCodes.sealed} else excluded.sealed end`,
            },
          })
          .returning(),
      );
      return formOf(sealed, length);
    },

    /** Uses the code up if it is right. A refusal is returned and not thrown, since its count must be committed. */
    async spend(typed: string): Promise<ApiError | undefined> {
      // The lock takes guesses one at a time, or a burst would outrun the count.
      const [live] = await db.select().from(signInCodes).where(isLive()).for('update');
      if (!live) return codeExpired();

      const isShort = typed.length === CODE_LENGTH;
      const retryAfterSeconds = isShort ? await wrongTries.wait() : undefined;
      if (retryAfterSeconds) {
        const message = 'Too many wrong codes were tried. Ask for a new one, which will be longer.';
        return new ApiError('too_many_attempts', message, {
          retryAfterSeconds,
          codeLength: LONG_CODE_LENGTH,
        });
      }
      if (sameSecret(typed, formOf(live.sealed, typed.length))) {
        await db.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
        return undefined;
      }
      if (isShort) {
        await wrongTries.use();
        // The mail that the owner holds has just stopped working, so the next one need not wait.
        if (await wrongTries.wait()) await counter(db, keys, 'mailsToEmail', email).reset();
      }
      return new ApiError('wrong_code', 'That is not the code that was sent.');
    },
  };
}
