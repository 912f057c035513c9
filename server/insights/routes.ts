import { sql } from 'drizzle-orm';
import { addDays, daysFromToday, mondayOf, startOfDay } from '../../contract/calendar';
import { INSIGHT_DAYS } from '../../contract/feed.rules';
import { insightRoutes, type Insights } from '../../contract/insights';
import type { App, Context } from '../context';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { forbidden } from '../errors';
import { addRoutes } from '../http/routes';
import { findUser, type Identity } from '../people/users';

type Row = Pick<Insights, 'teamSize' | 'participants' | 'awards' | 'unrecognised'> & {
  days: { day: string; kind: string; count: number }[];
};

/** Only the feed and awards. Shopping, points and when someone opened the app are no manager's business. */
async function findInsights(db: Db, { userId, companyId }: Identity): Promise<Insights> {
  const [first, today] = [daysFromToday(1 - INSIGHT_DAYS), daysFromToday(0)];
  const since = startOfDay(first);
  const isRecent = sql`company_id = ${companyId} and created_at >= ${since}`;
  const { rows } = await db.execute(sql`
    with team as (select id, name, email from users where manager_id = ${userId} and status = 'active'),
    acts as (
      select 'posts' as kind, author_id as who, created_at from posts where author_id in (select id from team) and ${isRecent}
      union all select 'comments', author_id, created_at from comments where author_id in (select id from team) and ${isRecent}
      union all select 'likes', user_id, created_at from likes where user_id in (select id from team) and created_at >= ${since}),
    awarded as (select user_id from awards where user_id in (select id from team) and ${isRecent})
    select (select count(*)::int from team) as "teamSize",
      (select count(distinct who)::int from acts) as participants,
      (select count(*)::int from awarded) as awards,
      (select coalesce(json_agg(counted), '[]') from (
        select (created_at at time zone 'Asia/Kolkata')::date as day, kind, count(*) from acts group by 1, 2) counted) as days,
      (select coalesce(json_agg(person), '[]') from (
        select * from team where id not in (select user_id from awarded)
          and not exists (select from credits join posts on posts.id = post_id where user_id = team.id and ${isRecent})
        order by lower(name) limit 100) person) as unrecognised`);
  const { days, ...totals } = only(rows) as Row;

  function between(from: string, to: string) {
    const sum = (kind: string) =>
      days.reduce(
        (total, each) =>
          total + (each.kind === kind && each.day >= from && each.day <= to ? each.count : 0),
        0,
      );
    return { posts: sum('posts'), comments: sum('comments'), likes: sum('likes') };
  }
  const weeks = [];
  for (let from = first; from <= today; from = addDays(mondayOf(from), 7)) {
    const sunday = addDays(mondayOf(from), 6);
    weeks.push({ from, to: sunday < today ? sunday : today, ...between(from, sunday) });
  }
  return { ...totals, ...between(first, today), weeks };
}

export function serveInsights(app: App, { database }: Context): void {
  addRoutes(app, insightRoutes, {
    async 'GET /insights'({ caller }) {
      if ((await findUser(database.db, caller.userId)).role !== 'manager') throw forbidden();
      return findInsights(database.searches, caller);
    },
  });
}
