import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { PERSON_ROLES, STATUSES, type PersonRole } from '../../contract/access';
import { NOTIFICATION_TYPES } from '../../contract/notifications.rules';
import { LOCALES } from '../../contract/rules';
import { companyId } from '../companies/tables';
import { id, instant } from '../db/columns';
import { walletId } from '../ledger/tables';
import { searchColumns, searchIndex } from '../search/columns';

export const locale = pgEnum('locale', LOCALES);

export const NEVER_ACTIVE = sql.raw(`'0001-01-01'::date`);

export const users = pgTable(
  'users',
  {
    id: id(),
    companyId: companyId(),
    walletId: walletId().unique(),
    email: text('email').notNull().unique(),
    name: text('name').notNull(),
    /** Then the name is the company's to change. */
    isOnRoster: boolean('is_on_roster').notNull().default(false),
    employeeId: text('employee_id'),
    employeeKey: text('employee_key'),
    managerId: uuid('manager_id').references((): AnyPgColumn => users.id, { onDelete: 'set null' }),
    assignedRole: text('assigned_role', { enum: PERSON_ROLES }),
    status: text('status', { enum: STATUSES }).notNull().default('active'),
    /** What a leaver signs in with. */
    personalEmail: text('personal_email').unique(),
    locale: locale('locale').notNull(),
    emailAlerts: boolean('email_alerts').notNull().default(true),
    mutedTypes: text('muted_types', { enum: NOTIFICATION_TYPES }).array().notNull().default([]),
    /** Where they last looked for nearby deals, to about 1 km. It is kept only for the alerts. */
    areaLat: doublePrecision('area_lat'),
    areaLng: doublePrecision('area_lng'),
    /** Null until their first sign-in to the app. */
    joinedOn: date('joined_on'),
    lastActiveOn: date('last_active_on'),
    deletionRequestedAt: instant('deletion_requested_at'),
    ...searchColumns(),
  },
  t => [
    check('users_role', sql`${t.assignedRole} in ('employee', 'manager', 'admin')`),
    check(
      'users_status',
      sql`${t.status} = 'left' or (${t.status} = 'active' and ${t.personalEmail} is null)`,
    ),
    check(
      'users_area_is_for_alerts',
      sql`${t.areaLat} is null or 'nearby' <> all(${t.mutedTypes})`,
    ),
    unique('users_employee').on(t.companyId, t.employeeKey),
    index('users_by_manager').on(t.managerId),
    index('users_by_name').on(t.companyId, sql`lower(${t.name})`, t.id),
    index('users_by_email').on(t.companyId, t.email),
    index('users_by_activity').on(
      t.companyId,
      sql`coalesce(${t.lastActiveOn}, ${NEVER_ACTIVE})`,
      t.id,
    ),
    index('users_apart')
      .on(t.companyId)
      .where(sql`${t.assignedRole} = 'admin' or ${t.status} = 'left'`),
    searchIndex('users_search', t),
  ],
);

/** With no role given, someone who has reports is a manager. For an `exists`, the planner would read everyone. */
export const roleOfUser = sql<PersonRole>`coalesce(users.assigned_role,
  (select 'manager' from users report where report.manager_id = users.id and report.status = 'active' limit 1),
  'employee')`;

/** How many people used the app in each week, with no trace of who. */
export const weeklyUse = pgTable(
  'weekly_use',
  { companyId: companyId(), monday: date('monday').notNull(), people: integer('people').notNull() },
  t => [primaryKey({ columns: [t.companyId, t.monday] })],
);

/**
 * A company's rows add up to its people who have not left. Triggers on `users` only ever add rows, so a
 * sign-in never waits for a roster's import, and `mergeHeadcounts` keeps them few.
 */
export const headcounts = pgTable(
  'headcounts',
  {
    companyId: uuid('company_id').notNull(),
    lastActiveOn: date('last_active_on'),
    people: integer('people').notNull(),
    joined: integer('joined').notNull(),
    isMerged: boolean('is_merged').notNull().default(false),
  },
  t => [
    index('headcounts_by_company').on(t.companyId),
    index('headcounts_to_merge')
      .on(t.companyId)
      .where(sql`not ${t.isMerged}`),
  ],
);

/** A column whose row is erased with that person. */
export const personId = (name: string) =>
  uuid(name)
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const blocks = pgTable(
  'blocks',
  { blockerId: personId('blocker_id'), blockedId: personId('blocked_id') },
  t => [
    primaryKey({ columns: [t.blockerId, t.blockedId] }),
    index('blocks_by_blocked').on(t.blockedId),
  ],
);
