import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { daysFromToday, mondayOf, type Day } from '../../contract/calendar';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { headcounts, users, weeklyUse } from './tables';

const WEEKS_SHOWN = 12;
const ACTIVE_WITHIN_DAYS = 30;

/** For people who have not been seen today. It passes over a row that an import has locked: the next request tries again. */
export async function noteActive(db: Db, userIds: string[], today: Day): Promise<void> {
  const monday = mondayOf(today);
  await db.execute(sql`
    with due as (
      select id, last_active_on from ${users}
      where id = any(${sql.param(userIds)}) and (last_active_on is null or last_active_on < ${today})
      for no key update skip locked
    ), seen as (
      update ${users} set last_active_on = ${today} from due where users.id = due.id
      returning company_id, status = 'active' and (due.last_active_on is null or due.last_active_on < ${monday}) as is_new
    )
    insert into ${weeklyUse} select company_id, ${monday}, count(*) from seen where is_new group by 1 order by 1
    on conflict (company_id, monday) do update set people = weekly_use.people + excluded.people`);
}

/** Leaves one row for each company and day. */
export async function mergeHeadcounts(tx: Db): Promise<void> {
  await tx.execute(sql`
    with parts as (
      delete from ${headcounts} part
      using (select distinct company_id, last_active_on from ${headcounts} where not is_merged) changed
      where part.company_id = changed.company_id and part.last_active_on is not distinct from changed.last_active_on
      returning part.*
    )
    insert into ${headcounts} (company_id, last_active_on, people, joined, is_merged)
    select company_id, last_active_on, sum(people), sum(joined), true from parts
    group by 1, 2 having sum(people) <> 0 or sum(joined) <> 0`);
}

export async function findAdoption(db: Db, companyId: string) {
  const today = daysFromToday(0);
  const total = (sum: SQL) => sql`coalesce(${sum}, 0)`.mapWith(Number);
  const counts = await db
    .select({
      people: total(sql`sum(people)`),
      joined: total(sql`sum(joined)`),
      active: total(
        sql`sum(people) filter (where last_active_on > ${daysFromToday(-ACTIVE_WITHIN_DAYS)})`,
      ),
    })
    .from(headcounts)
    .where(eq(headcounts.companyId, companyId));
  const used = await db
    .select()
    .from(weeklyUse)
    .where(
      and(eq(weeklyUse.companyId, companyId), gt(weeklyUse.monday, mondayOf(today, WEEKS_SHOWN))),
    );
  const weeks = Array.from({ length: WEEKS_SHOWN }, (_, at) => {
    const monday = mondayOf(today, WEEKS_SHOWN - 1 - at);
    return { monday, people: used.find(week => week.monday === monday)?.people ?? 0 };
  });
  return { ...only(counts), weeks };
}
