import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { ANNOUNCEMENT_KINDS } from '../../contract/work.rules';
import { companyId } from '../companies/tables';
import { count, createdAt, id } from '../db/columns';
import { personId, users } from '../people/tables';
import { searchColumns, searchIndex } from '../search/columns';

export const announcements = pgTable(
  'announcements',
  {
    id: id(),
    seq: count('seq').generatedAlwaysAsIdentity(),
    companyId: companyId(),
    kind: text('kind', { enum: ANNOUNCEMENT_KINDS }).notNull(),
    title: text('title').notNull(),
    body: text('body').notNull(),
    searchText: text('search_text').notNull(),
    pinned: boolean('pinned').notNull().default(false),
    createdAt: createdAt(),
  },
  t => [
    index('announcements_in_order').on(t.companyId, t.pinned, t.seq),
    index('announcements_newest').on(t.companyId, t.seq),
  ],
);

/** Money records: they outlive their announcement, and their recipient. */
export const awards = pgTable(
  'awards',
  {
    id: count('id').primaryKey().generatedAlwaysAsIdentity(),
    companyId: companyId(),
    announcementId: uuid('announcement_id').references(() => announcements.id, {
      onDelete: 'set null',
    }),
    userId: uuid('user_id').references(() => users.id, { onDelete: 'set null' }),
    /** Zero for recognition alone. */
    points: integer('points').notNull(),
    createdAt: createdAt(),
  },
  t => [
    unique('awards_once').on(t.announcementId, t.userId),
    index('awards_by_user').on(t.userId, t.createdAt),
  ],
);

/**
 * Each person's awards from one company in one financial year, kept by triggers. Who they are follows
 * their own row only while they are in that company, so it never learns what another says of them.
 */
export const awardees = pgTable(
  'awardees',
  {
    userId: personId('user_id'),
    companyId: companyId(),
    year: integer('year').notNull(),
    awards: integer('awards').notNull(),
    points: count('points').notNull(),
    name: text('name').notNull(),
    email: text('email').notNull(),
    employeeId: text('employee_id'),
    ...searchColumns(),
  },
  t => [
    primaryKey({ columns: [t.userId, t.companyId, t.year] }),
    index('awardees_by_name').on(t.companyId, t.year, sql`lower(${t.name})`, t.userId),
    searchIndex('awardees_search', t),
  ],
);

export const fundings = pgTable(
  'fundings',
  {
    id: id(),
    companyId: companyId(),
    points: count('points').notNull(),
    reason: text('reason').notNull(),
    createdAt: createdAt(),
  },
  t => [index('fundings_newest').on(t.companyId, t.createdAt, t.id)],
);

/** A company's fundings less its awards. */
export const pools = pgTable(
  'pools',
  { companyId: companyId().primaryKey(), points: count('points').notNull() },
  t => [check('pools_not_overdrawn', sql`${t.points} >= 0`)],
);
