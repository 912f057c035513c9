/** Who is stored already, among the people that a change names, and the chains of managers above them. */
import { sql } from 'drizzle-orm';
import { inBatches, isAnyOf } from '../db/helpers';
import type { Db } from '../db/types';
import { users } from './tables';

const { id, companyId, walletId, email, name, isOnRoster, status } = users;
const { employeeId, employeeKey, managerId, assignedRole, locale, joinedOn } = users;
const columns = {
  ...{ id, companyId, walletId, email, name, isOnRoster, status },
  ...{ employeeId, employeeKey, managerId, assignedRole, locale, joinedOn },
};

export type Stored = Pick<typeof users.$inferSelect, keyof typeof columns>;

export interface Named {
  emails: string[];
  employees: { companyId: string; key: string }[];
  ids: string[];
}

export async function loadRoster(db: Db, { emails, employees, ids }: Named) {
  const byId = new Map<string, Stored>();
  const load = async (condition: ReturnType<typeof isAnyOf>) => {
    for (const person of await db.select(columns).from(users).where(condition))
      byId.set(person.id, person);
  };

  for await (const batch of inBatches([...new Set(emails)])) await load(isAnyOf(email, batch));
  for await (const batch of inBatches(employees)) {
    await load(sql`(${companyId}, ${employeeKey}) in (select * from unnest(
      ${sql.param(batch.map(each => each.companyId))}::uuid[], ${sql.param(batch.map(each => each.key))}::text[]))`);
  }
  await load(isAnyOf(id, ids));

  const above = [
    ...new Set(
      [...byId.values()].flatMap(person =>
        person.managerId && !byId.has(person.managerId) ? person.managerId : [],
      ),
    ),
  ];
  await load(sql`${id} = any(array(
    with recursive chain(id) as (
      select unnest(${sql.param(above)}::uuid[])
      union select manager_id from chain join users person using (id) where manager_id is not null)
    select id from chain))`);

  const all = [...byId.values()];
  return {
    byId,
    byEmail: new Map(all.map(person => [person.email, person])),
    byEmployee: new Map(all.map(person => [`${person.companyId} ${person.employeeKey}`, person])),
  };
}

/** Each loop among the given people's chains of managers, as the ids that form it. */
export function findLoops(
  starts: string[],
  managerOf: (id: string) => string | null | undefined,
): string[][] {
  const walkOf = new Map<string, string>();
  const loops = [];
  for (const start of starts) {
    const path = [];
    let at: string | null | undefined = start;
    for (; at && !walkOf.has(at); at = managerOf(at)) {
      walkOf.set(at, start);
      path.push(at);
    }
    if (at && walkOf.get(at) === start && path.includes(at))
      loops.push(path.slice(path.indexOf(at)));
  }
  return loops;
}
