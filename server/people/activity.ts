import { and, eq, gt, sql } from 'drizzle-orm';
import { daysFromToday, mondayOf, type Day } from '../../contract/calendar';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { users, weeklyUse } from './tables';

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

export async function findAdoption(db: Db, companyId: string) {
  const today = daysFromToday(0);
  const counts = await db
    .select({
      people: sql`count(*)`.mapWith(Number),
      joined: sql`count(${users.joinedOn})`.mapWith(Number),
      active:
        sql`count(*) filter (where ${users.lastActiveOn} > ${daysFromToday(-ACTIVE_WITHIN_DAYS)})`.mapWith(
          Number,
        ),
    })
    .from(users)
    .where(and(eq(users.companyId, companyId), eq(users.status, 'active')));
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
