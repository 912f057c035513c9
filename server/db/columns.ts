/** Columns that many tables have. After a change to any `tables.ts`, run `npm run db:generate`. */
import {
  bigint,
  customType,
  pgTable,
  timestamp,
  uuid,
  type AnyPgColumn,
  type PgColumnBuilderBase,
} from 'drizzle-orm/pg-core';

export const id = () => uuid('id').primaryKey().defaultRandom();
export const count = (name: string) => bigint(name, { mode: 'number' });
export const instant = (name: string) => timestamp(name, { withTimezone: true });
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
export const createdAt = () => instant('created_at').notNull().defaultNow();

/** The target of a foreign key, by name, where importing its table would make a circle of folders. */
export function keyOf(table: string, column: PgColumnBuilderBase): () => AnyPgColumn {
  return () => pgTable(table, { column }).column;
}
