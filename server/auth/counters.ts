/** Sign-in's rate limits. They live in the database, so they hold across processes and restarts. */
import { and, eq, gt, gte, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RESEND_SECONDS } from '../../contract/auth.rules';
import { DAY_MS, MINUTE_MS } from '../../contract/calendar';
import type { ErrorCode } from '../../contract/errors';
import type { ErrorDetails } from '../../contract/shared';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { ApiError } from '../errors';
import type { Keys } from '../keys';
import { rateCounters } from './tables';

const TOO_MANY = {
  code: 'too_many_attempts',
  message: 'Too many attempts. Try again later.',
} as const;

const LIMITS = {
  mailsToEmail: {
    uses: 1,
    windowMs: RESEND_SECONDS * 1000,
    code: 'resend_too_soon',
    message: 'A code was sent less than a minute ago.',
  },
  failuresOfEmailFromAddress: { uses: 10, windowMs: DAY_MS, ...TOO_MANY },
  failuresOfEmail: { uses: 50, windowMs: DAY_MS, ...TOO_MANY },
  // A whole office may be behind one address on launch day.
  requestsFromAddress: { uses: 6000, windowMs: 10 * MINUTE_MS, ...TOO_MANY },
} satisfies Record<string, { uses: number; windowMs: number; code: ErrorCode; message: string }>;

/** One IPv6 subscriber holds a whole /64. */
export function addressKey(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

export function counter(db: Db, keys: Keys, name: keyof typeof LIMITS, ...subject: string[]) {
  const limit = LIMITS[name];
  const keyHash = keys.hashSignIn(JSON.stringify([name, ...subject]));
  const isThis = eq(rateCounters.keyHash, keyHash);
  const refusal = (until: Date, details?: ErrorDetails) =>
    new ApiError(limit.code, limit.message, {
      ...details,
      retryAfterSeconds: Math.ceil((until.getTime() - Date.now()) / 1000),
    });

  return {
    /** Throws when the limit is used up. */
    async check(): Promise<void> {
      const [full] = await db
        .select()
        .from(rateCounters)
        .where(
          and(isThis, gte(rateCounters.uses, limit.uses), gt(rateCounters.expiresAt, new Date())),
        );
      if (full) throw refusal(full.expiresAt);
    },

    /** Counts one use, and throws when that is one too many. A window opens with its first use. */
    async use(explain?: () => Promise<ErrorDetails>): Promise<void> {
      const isOpen = gt(rateCounters.expiresAt, new Date());
      const { uses, expiresAt } = only(
        await db
          .insert(rateCounters)
          .values({ keyHash, uses: 1, expiresAt: new Date(Date.now() + limit.windowMs) })
          .onConflictDoUpdate({
            target: rateCounters.keyHash,
            set: {
              uses: sql`case when ${isOpen} then ${rateCounters.uses} + 1 else 1 end`,
              expiresAt: sql`case when ${isOpen} then ${rateCounters.expiresAt} else excluded.expires_at end`,
            },
          })
          .returning(),
      );
      if (uses > limit.uses) throw refusal(expiresAt, await explain?.());
    },

    async reset(): Promise<void> {
      await db.delete(rateCounters).where(isThis);
    },
  };
}
