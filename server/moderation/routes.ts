import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { moderationRoutes } from '../../contract/moderation';
import type { ReportType } from '../../contract/moderation.rules';
import type { QueryOf } from '../../contract/routes';
import type { PageQuery } from '../../contract/shared';
import { companyFor, ownedBy } from '../admin/scope';
import { iso, readTable } from '../admin/table';
import { isOnSale } from '../ads/reading';
import { logDeeds } from '../audit/log';
import { useAllowance } from '../auth/counters';
import type { App, Context } from '../context';
import { isForeignKeyFault } from '../db/errors';
import { invalidField, notFound } from '../errors';
import { addRoutes } from '../http/routes';
import { notifications } from '../notifications/tables';
import { blocks, users } from '../people/tables';
import { reports } from './tables';
import { shown, TARGETS, type Content } from './targets';

type Query = PageQuery & Omit<QueryOf<'GET /admin/posts'>, 'limit'> & { sort: 'createdAt' };
type Request<Parts> = Pick<FastifyRequest, 'actor'> & Parts;

const reported = sql<Content>`coalesce(${sql.join(
  Object.values(TARGETS).map(
    ({ table, content }) =>
      sql`(select ${content} from ${table} where ${table}.id = reports.target_id)`,
  ),
  sql`, `,
)})`;

export function serveModeration(app: App, context: Context): void {
  const { database, keys } = context;
  const { db } = database;

  const listOf =
    (type: Exclude<ReportType, 'message'>, shownIf?: SQL) =>
    async ({ actor, query }: Request<{ query: Query }>) => {
      const { table, content } = TARGETS[type];
      const page = await readTable(
        database,
        {
          table,
          id: table.seq,
          columns: { id: table.id, content, createdAt: iso(table.createdAt) },
          sorts: { createdAt: { by: table.seq, order: 'desc' } },
          scope: and(eq(table.companyId, companyFor(actor, query.companyId)), shownIf),
          searchIn: sql`${table.searchText}`,
        },
        query,
      );
      return { ...page, items: page.items.map(row => ({ ...row, ...shown(keys, row.content) })) };
    };

  const removalOf =
    (type: ReportType) =>
    ({ actor, params: { id } }: Request<{ params: { id: string } }>) =>
      database.transaction(async tx => {
        const { table, remove } = TARGETS[type];
        const removed = await remove(tx, id, ownedBy(actor, table.companyId));
        if (!removed) throw notFound(type);
        await logDeeds(tx, actor, [
          { action: `${type}.remove`, subjectId: id, personId: removed.authorId },
        ]);
        return { ok: true } as const;
      });

  addRoutes(app, moderationRoutes, {
    async 'POST /reports'({ caller, body: { type, id, reason } }) {
      const { userId: reporterId, companyId } = caller;
      await useAllowance(context, 'reports', reporterId);
      await TARGETS[type].mustSee(db, caller, id);
      await db
        .insert(reports)
        .values({ companyId, reporterId, type, targetId: id, [TARGETS[type].column]: id, reason })
        .onConflictDoNothing()
        .catch((error: unknown) => {
          throw isForeignKeyFault(error) ? notFound(type) : error;
        });
      return { ok: true };
    },

    'GET /blocks': ({ caller, query }) =>
      readTable(
        database,
        {
          table: users,
          id: users.id,
          columns: { id: users.id, name: users.name },
          sorts: { name: { by: sql`lower(${users.name})` } },
          scope: sql`${users.id} = any(array(select blocked_id from blocks where blocker_id = ${caller.userId}))`,
        },
        { ...query, sort: 'name' },
      ),

    async 'PUT /blocks/:userId'({
      caller: { userId: blockerId, companyId },
      params: { userId: blockedId },
    }) {
      if (blockedId === blockerId) throw invalidField('userId', 'That is you');
      await useAllowance(context, 'blocks', blockerId);
      // Someone whose domain has moved still has posts here.
      const isHere = or(
        eq(users.companyId, companyId),
        sql`exists (select from posts where author_id = users.id and company_id = ${companyId})`,
      );
      if ((await db.$count(users, and(eq(users.id, blockedId), isHere))) === 0)
        throw notFound('colleague');
      await database.transaction(async tx => {
        await tx.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
        await tx
          .delete(notifications)
          .where(and(eq(notifications.userId, blockerId), eq(notifications.actorId, blockedId)));
      });
      return { ok: true };
    },

    async 'DELETE /blocks/:userId'({ caller, params }) {
      await db
        .delete(blocks)
        .where(and(eq(blocks.blockerId, caller.userId), eq(blocks.blockedId, params.userId)));
      return { ok: true };
    },

    async 'GET /admin/reports'({ actor, query }) {
      const { id, type, targetId, reason, createdAt } = reports;
      const page = await readTable(
        database,
        {
          table: reports,
          id,
          columns: { id, type, targetId, reason, content: reported, createdAt: iso(createdAt) },
          sorts: { createdAt: { by: createdAt } },
          scope: and(
            eq(reports.companyId, companyFor(actor, query.companyId)),
            sql`${reports.isOpen}`,
          ),
          searchIn: sql`lower(concat_ws(' ', ${reason}, ${reported}->>'text'))`,
        },
        query,
      );
      return { ...page, items: page.items.map(row => ({ ...row, ...shown(keys, row.content) })) };
    },

    'DELETE /admin/reports/:id': ({ actor, params: { id } }) =>
      database.transaction(async tx => {
        const [report] = await tx
          .select()
          .from(reports)
          .where(and(eq(reports.id, id), ownedBy(actor, reports.companyId)));
        if (!report) throw notFound('report');
        await tx
          .update(reports)
          .set({ isOpen: false })
          .where(eq(reports[TARGETS[report.type].column], report.targetId));
        await logDeeds(tx, actor, [{ action: 'report.close', subjectId: report.targetId }]);
        return { ok: true };
      }),

    'GET /admin/posts': listOf('post'),
    'DELETE /admin/posts/:id': removalOf('post'),
    'GET /admin/comments': listOf('comment'),
    'DELETE /admin/comments/:id': removalOf('comment'),
    'GET /admin/ads': listOf('ad', isOnSale),
    'DELETE /admin/ads/:id': removalOf('ad'),
    'GET /admin/reviews': listOf('review'),
    'DELETE /admin/reviews/:id': removalOf('review'),
    'DELETE /admin/messages/:id': removalOf('message'),
  });
}
