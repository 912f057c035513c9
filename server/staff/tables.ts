import { sql } from 'drizzle-orm';
import { check, index, pgTable, text } from 'drizzle-orm/pg-core';
import { STAFF_ROLES, STATUSES } from '../../contract/access';
import { id } from '../db/columns';
import { searchColumns, searchIndex } from '../search/columns';

export const staff = pgTable(
  'staff',
  {
    id: id(),
    email: text('email').notNull().unique(),
    name: text('name').notNull(),
    role: text('role', { enum: STAFF_ROLES }).notNull(),
    status: text('status', { enum: STATUSES }).notNull(),
    ...searchColumns(),
  },
  t => [
    check('staff_role', sql`${t.role} in ('curator', 'operator')`),
    check('staff_status', sql`${t.status} in ('active', 'left')`),
    index('staff_by_name').on(sql`lower(${t.name})`, t.id),
    searchIndex('staff_search', t),
  ],
);
