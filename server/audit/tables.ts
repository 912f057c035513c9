import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { ConsoleRole } from '../../contract/access';
import type { ImportRecord } from '../../contract/audit';
import { AUDIT_ACTIONS } from '../../contract/audit.rules';
import { count, createdAt, id, keyOf } from '../db/columns';
import { searchColumns, searchIndex } from '../search/columns';

/** An employee is named only by reference, so that erasure takes them out of the log too. */
const person = (name: string) =>
  uuid(name).references(keyOf('users', id()), { onDelete: 'set null' });

export const auditLog = pgTable(
  'audit_log',
  {
    id: count('id').primaryKey().generatedAlwaysAsIdentity(),
    createdAt: createdAt(),
    role: text('role').$type<ConsoleRole>().notNull(),
    staffId: uuid('staff_id').references(keyOf('staff', id())),
    adminId: person('admin_id'),
    /** The admin's. */
    companyId: uuid('company_id'),
    action: text('action', { enum: AUDIT_ACTIONS }).notNull(),
    subject: text('subject').notNull(),
    subjectId: uuid('subject_id'),
    personId: person('person_id'),
    fields: text('fields').array().notNull(),
    imported: jsonb('imported').$type<ImportRecord>(),
    /** Keyed hashes of the request's idempotency key with its sender, and of its body. */
    keyHash: text('key_hash'),
    bodyHash: text('body_hash'),
    ...searchColumns(),
  },
  t => [
    index('audit_by_action').on(t.action, t.id),
    index('audit_by_company').on(t.companyId, t.action, t.id),
    index('audit_by_staff').on(t.staffId, t.id),
    index('audit_by_admin').on(t.adminId),
    index('audit_by_person').on(t.personId),
    uniqueIndex('audit_key')
      .on(t.keyHash)
      .where(sql`${t.keyHash} is not null`),
    searchIndex('audit_search', t),
  ],
);
