import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../db/columns';
import { users } from '../people/tables';

export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The number of the newest refresh token. */
    generation: integer('generation').notNull().default(0),
    expiresAt: instant('expires_at').notNull(),
    /** A session that a deletion request ended is kept, so that its device can be told why. */
    endedAt: instant('ended_at'),
  },
  t => [index('sessions_by_user').on(t.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  /** Encrypted, so that it can be mailed again. */
  sealed: text('sealed').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

export const rateCounters = pgTable('rate_counters', {
  keyHash: text('key_hash').primaryKey(),
  uses: integer('uses').notNull(),
  expiresAt: instant('expires_at').notNull(),
});
