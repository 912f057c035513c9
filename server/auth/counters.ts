/** Rate limits. They live in the database, so they hold across processes and restarts. */
import { and, eq, gt, gte, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RESEND_SECONDS } from '../../contract/auth.rules';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../contract/calendar';
import type { Context } from '../context';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { ApiError } from '../errors';
import type { Keys } from '../keys';
import { rateCounters } from './tables';

const LIMITS = {
  mailsToEmail: { uses: 1, windowMs: RESEND_SECONDS * 1000 },
  wrongShortCodes: { uses: 10, windowMs: DAY_MS },
  // A whole office may be behind one address on launch day.
  newcomersFromAddress: { uses: 20_000, windowMs: 10 * MINUTE_MS },
  purchases: { uses: 60, windowMs: HOUR_MS },
  posts: { uses: 60, windowMs: HOUR_MS },
  comments: { uses: 300, windowMs: HOUR_MS },
  likes: { uses: 2000, windowMs: HOUR_MS },
  photos: { uses: 200, windowMs: HOUR_MS },
  reports: { uses: 60, windowMs: HOUR_MS },
  blocks: { uses: 60, windowMs: HOUR_MS },
  ads: { uses: 200, windowMs: HOUR_MS },
  approaches: { uses: 120, windowMs: HOUR_MS },
  messages: { uses: 1200, windowMs: HOUR_MS },
  claims: { uses: 30, windowMs: HOUR_MS },
  bookings: { uses: 60, windowMs: HOUR_MS },
  reviews: { uses: 60, windowMs: HOUR_MS },
  announcements: { uses: 100, windowMs: HOUR_MS },
  paymentChecks: { uses: 1, windowMs: 4000 },
};

/** One IPv6 subscriber holds a whole /64. */
export function addressKey(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

const secondsUntil = (instant: Date) =>
  Math.max(1, Math.ceil((instant.getTime() - Date.now()) / 1000));

export function counter(db: Db, keys: Keys, name: keyof typeof LIMITS, subject: string) {
  const limit = LIMITS[name];
  const keyHash = keys.hashSignIn(JSON.stringify([name, subject]));
  const isThis = eq(rateCounters.keyHash, keyHash);

  return {
    /** The seconds until the limit opens again, if it is used up. */
    async wait(): Promise<number | undefined> {
      const [full] = await db
        .select()
        .from(rateCounters)
        .where(
          and(isThis, gte(rateCounters.uses, limit.uses), gt(rateCounters.expiresAt, new Date())),
        );
      return full && secondsUntil(full.expiresAt);
    },

    /** Counts one use, and gives the seconds to wait if that is one too many. A window opens with its first use. */
    async use(): Promise<number | undefined> {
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
      return uses > limit.uses ? secondsUntil(expiresAt) : undefined;
    },

    async reset(): Promise<void> {
      await db.delete(rateCounters).where(isThis);
    },
  };
}

/** Counts one use, and refuses the one too many. Call it outside a transaction. */
export async function useAllowance(
  { database, keys }: Context,
  name: keyof typeof LIMITS,
  subject: string,
): Promise<void> {
  const retryAfterSeconds = await counter(database.db, keys, name, subject).use();
  if (retryAfterSeconds)
    throw new ApiError('rate_limited', 'That is too many in a short time. Try again later.', {
      retryAfterSeconds,
    });
}
