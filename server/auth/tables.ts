import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../db/columns';
import { users } from '../people/tables';
import { staff } from '../staff/tables';

export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    userId: uuid('user_id').references(() => users.id, { onDelete: 'cascade' }),
    staffId: uuid('staff_id').references(() => staff.id),
    isConsole: boolean('is_console').notNull().default(false),
    /** The number of the newest refresh token. */
    generation: integer('generation').notNull().default(0),
    expiresAt: instant('expires_at').notNull(),
    /** A session that a deletion request ended is kept, so that its device can be told why. */
    endedAt: instant('ended_at'),
  },
  t => [
    index('sessions_by_user').on(t.userId),
    check('sessions_have_one_holder', sql`num_nonnulls(${t.userId}, ${t.staffId}) = 1`),
  ],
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
