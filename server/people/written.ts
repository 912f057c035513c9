/** What posts, comments, ads and messages have in common. */
import { and, eq, sql } from 'drizzle-orm';
import { text, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { companyId } from '../companies/tables';
import { count, createdAt, id } from '../db/columns';
import type { Db } from '../db/types';
import { keyReused } from '../errors';
import { personId } from './tables';

export const written = () => ({
  id: id(),
  seq: count('seq').generatedAlwaysAsIdentity(),
  companyId: companyId(),
  authorId: personId('author_id'),
  idempotencyKey: text('idempotency_key'),
  /** A keyed hash of the request, to tell its repeat from another use of its key. */
  requestHash: text('request_hash').notNull(),
  createdAt: createdAt(),
});

export type Written = PgTable & Record<keyof ReturnType<typeof written>, PgColumn>;

/** The id of what this key has already made. Requests with one key take turns, so the second finds the first's. */
export async function madeBefore(
  tx: Db,
  table: Written,
  authorId: string,
  key: string | undefined,
  requestHash: string,
) {
  if (key === undefined) return undefined;
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${authorId}), hashtext(${key}))`);
  const [earlier] = await tx
    .select({ id: sql<string>`${table.id}`, requestHash: table.requestHash })
    .from(table)
    .where(and(eq(table.authorId, authorId), eq(table.idempotencyKey, key)));
  if (earlier && earlier.requestHash !== requestHash) throw keyReused();
  return earlier?.id;
}
