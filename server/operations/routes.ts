/** The audit log, the history of imports, and failed jobs. */
import { and, eq, inArray, sql } from 'drizzle-orm';
import { integer, jsonb, pgSchema, text, uuid } from 'drizzle-orm/pg-core';
import { auditRoutes, type ImportRecord } from '../../contract/audit';
import { isEmail, normalizeEmail } from '../../contract/auth.rules';
import { kindsFor } from '../../contract/imports.rules';
import { jobRoutes } from '../../contract/jobs';
import { iso, readTable } from '../admin/table';
import { logDeeds } from '../audit/log';
import { auditLog } from '../audit/tables';
import type { App, Context } from '../context';
import { instant } from '../db/columns';
import { notFound } from '../errors';
import { addRoutes } from '../http/routes';

/** The part of the queue's own table that is read here. */
const job = pgSchema('pgboss').table('job', {
  id: uuid('id').notNull(),
  name: text('name').notNull(),
  state: text('state').notNull(),
  retryCount: integer('retry_count').notNull(),
  output: jsonb('output'),
  completedOn: instant('completed_on').notNull(),
});

const emailOf = (table: string, column: string) =>
  sql.raw(`(select email from ${table} where id = audit_log.${column})`);

const log = {
  table: auditLog,
  id: auditLog.id,
  sorts: { createdAt: { by: auditLog.id, order: 'desc' } },
  columns: {
    id: sql<string>`audit_log.id::text`,
    createdAt: iso(auditLog.createdAt),
    actor: sql<
      string | null
    >`coalesce(${emailOf('staff', 'staff_id')}, ${emailOf('users', 'admin_id')})`,
    role: auditLog.role,
    subject: sql<string>`coalesce(${emailOf('users', 'person_id')}, audit_log.subject)`,
  },
} as const;

/** Names of people are not in the log's own text, so a whole email is looked up instead. */
function byEmail<Query extends { q?: string }>(query: Query) {
  const email = normalizeEmail(query.q ?? '');
  if (!isEmail(email)) return { query };
  const idIn = (table: string) => sql`(select id from ${sql.raw(table)} where email = ${email})`;
  const where = sql`(${auditLog.staffId} = ${idIn('staff')} or ${auditLog.adminId} = ${idIn('users')}
    or ${auditLog.personId} = ${idIn('users')} or ${auditLog.subjectId} = ${idIn('staff')})`;
  return { query: { ...query, q: undefined }, where };
}

export function serveOperations(app: App, { database, jobs }: Context): void {
  addRoutes(app, auditRoutes, {
    'GET /admin/audit'(request) {
      const { query, where } = byEmail(request.query);
      const { action, fields, imported } = auditLog;
      const columns = { ...log.columns, action, fields, imported };
      return readTable(
        database,
        { ...log, columns, scope: and(where, query.action && eq(action, query.action)) },
        query,
      );
    },

    'GET /admin/imports'({ actor, query: asked }) {
      const { query, where } = byEmail(asked);
      const kinds = kindsFor(actor.role);
      const scope = and(
        where,
        eq(auditLog.action, 'import'),
        inArray(sql`${auditLog.imported}->>'kind'`, kinds),
        actor.companyId ? eq(auditLog.companyId, actor.companyId) : undefined,
      );
      const columns = { ...log.columns, imported: sql<ImportRecord>`${auditLog.imported}` };
      return readTable(database, { ...log, columns, scope }, query);
    },
  });

  const hasFailed = sql`${job.state} = 'failed'`;
  addRoutes(app, jobRoutes, {
    'GET /admin/jobs': ({ query }) =>
      readTable(
        database,
        {
          table: job,
          id: job.id,
          scope: hasFailed,
          searchIn: sql`replace(${job.name}, '-', '')`,
          sorts: { failedAt: { by: job.completedOn, order: 'desc' }, name: { by: job.name } },
          columns: {
            id: job.id,
            name: job.name,
            tries: sql<number>`${job.retryCount} + 1`,
            cause: sql<
              string | null
            >`coalesce(${job.output}->>'message', ${job.output}#>>'{value,message}')`,
            failedAt: iso(job.completedOn),
          },
        },
        query,
      ),

    'POST /admin/jobs/:id/retry': ({ actor, params: { id } }) =>
      database.transaction(async tx => {
        const [failed] = await tx
          .select({ name: job.name })
          .from(job)
          .where(and(eq(job.id, id), hasFailed));
        if (!failed) throw notFound('failed job');
        await jobs.retry(tx, failed.name, id);
        await logDeeds(tx, actor, [{ action: 'job.retry', subject: failed.name, subjectId: id }]);
        return { ok: true };
      }),
  });
}
