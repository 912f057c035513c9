import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { workRoutes, type Announcement } from '../../contract/work';
import { iso } from '../admin/table';
import type { App, Context } from '../context';
import { notFound } from '../errors';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import { addRoutes } from '../http/routes';
import { announcements } from './tables';

const MAX_NAMED_RECIPIENTS = 100;

const { id, seq, kind, title, body, pinned } = announcements;
const createdAt = iso(announcements.createdAt);
const itsAwards = sql`from awards where announcement_id = announcements.id`;

export const ANNOUNCEMENT = {
  ...{ id, kind, title, body, pinned, createdAt },
  recipientCount: sql<number>`(select count(user_id)::int ${itsAwards})`,
};
export const pointsAwarded = sql<number>`(select coalesce(sum(points), 0)::float8 ${itsAwards})`;

const sortKey = z.tuple([z.boolean(), z.int()]);

export function serveWork(app: App, { database: { db } }: Context): void {
  const { placeholder } = sql;
  const isOurs = eq(announcements.companyId, placeholder('companyId'));
  const select = () =>
    db
      .select({
        ...ANNOUNCEMENT,
        seq,
        // In an order that says nothing of who got more.
        recipients: sql<Announcement['recipients']>`(select coalesce(json_agg(person), '[]') from (
          select users.id, name from users where users.id in (select user_id ${itsAwards})
          order by lower(name), users.id limit ${sql.raw(String(MAX_NAMED_RECIPIENTS))}) person)`,
        myPoints: sql<
          number | null
        >`(select points ${itsAwards} and user_id = ${placeholder('userId')})`,
      })
      .from(announcements);
  const page = select()
    .where(
      and(isOurs, sql`(${pinned}, ${seq}) < (${placeholder('pinned')}, ${placeholder('seq')})`),
    )
    .orderBy(desc(pinned), desc(seq))
    .limit(placeholder('rows'))
    .prepare('announcements');
  const one = select()
    .where(and(isOurs, eq(id, placeholder('id'))))
    .prepare('announcement');
  const newest = db
    .select({ id, kind, title, createdAt })
    .from(announcements)
    .where(isOurs)
    .orderBy(desc(seq))
    .limit(1)
    .prepare('latest_announcement');

  addRoutes(app, workRoutes, {
    async 'GET /announcements'({ caller, query: { cursor, limit } }) {
      const after = readCursor(cursor, sortKey) ?? [true, Number.MAX_SAFE_INTEGER];
      const rows = await page.execute({
        ...caller,
        pinned: after[0],
        seq: after[1],
        rows: rowsToFetch(limit),
      });
      return toPage(
        rows,
        limit,
        row => [row.pinned, row.seq],
        row => row,
      );
    },

    'GET /announcements/latest': async ({ caller }) => ({
      latest: (await newest.execute({ ...caller }))[0] ?? null,
    }),

    async 'GET /announcements/:id'({ caller, params }) {
      const [found] = await one.execute({ ...caller, ...params });
      if (!found) throw notFound('announcement');
      return found;
    },
  });
}
