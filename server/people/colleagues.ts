import { and, eq, ne, sql, type SQLWrapper } from 'drizzle-orm';
import type { PageQuery } from '../../contract/shared';
import { readTable } from '../admin/table';
import { isAnyOf } from '../db/helpers';
import type { Database, Db } from '../db/types';
import { invalidField } from '../errors';
import { holdsWords } from '../search/rows';
import { searchWords } from '../search/words';
import { users } from './tables';
import type { Identity } from './users';

/** Those whom this person has blocked or was blocked by, as an array. */
export const hiddenFrom = (userId: SQLWrapper | string) => sql`array(
  select blocked_id from blocks where blocker_id = ${userId}
  union all select blocker_id from blocks where blocked_id = ${userId})`;

/** `{id, name}` of the user in that column. */
export const personIn = (column: SQLWrapper) =>
  sql<{
    id: string;
    name: string;
  }>`(select json_build_object('id', id, 'name', name) from users person where person.id = ${column})`;

const worksAt = (companyId: string) =>
  and(eq(users.companyId, companyId), eq(users.status, 'active'));

export function listColleagues(
  database: Database,
  { userId, companyId }: Identity,
  query: PageQuery & { q?: string },
) {
  const { id, name, email } = users;
  const starts = searchWords(query.q).map(word => ` ${word}`);
  return readTable(
    database,
    {
      table: users,
      id,
      columns: { id, name, email },
      sorts: { name: { by: sql`lower(${name})` } },
      scope: eq(users.companyId, companyId),
      where: and(
        worksAt(companyId),
        ne(id, userId),
        sql`${id} <> all(${hiddenFrom(userId)})`,
        holdsWords(sql`' ' || translate(${users.searchText}, '(', ' ')`, starts),
      ),
    },
    { ...query, sort: 'name' },
  );
}

/**
 * The colleagues whom someone names, in the order given. The writer, and anyone who is hidden from them or from
 * `alsoSeenBy`, are left out without a word, so that a block cannot be probed.
 */
export async function findNamed(
  db: Db,
  { userId, companyId }: Identity,
  ids: string[],
  field: string,
  alsoSeenBy = userId,
) {
  if (ids.length === 0) return [];
  const found = await db
    .select({
      id: users.id,
      name: users.name,
      isHidden: sql<boolean>`users.id = any(${hiddenFrom(userId)} || ${hiddenFrom(alsoSeenBy)})`,
    })
    .from(users)
    .where(and(isAnyOf(users.id, ids), worksAt(companyId)));
  if (found.length < ids.length) throw invalidField(field, 'Only colleagues can be named');
  return ids.flatMap(id =>
    found.filter(person => person.id === id && id !== userId && !person.isHidden),
  );
}
