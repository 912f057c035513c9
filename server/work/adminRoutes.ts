import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { workAdminRoutes } from '../../contract/work.admin';
import { financialYear } from '../../contract/work.rules';
import { readForm, saveForm } from '../admin/form';
import { companyFor, ownedBy } from '../admin/scope';
import { iso, readTable } from '../admin/table';
import { useAllowance } from '../auth/counters';
import type { App, Context } from '../context';
import { invalidField, notFound } from '../errors';
import { addRoutes } from '../http/routes';
import { email, paragraphs, text } from '../imports/cells/text';
import { required } from '../imports/columns';
import type { Change } from '../records/change';
import { searchText } from '../search/words';
import { announce, announcementJob } from './announce';
import { findRecipients, readAwardList } from './awards';
import { movePool, nameOfCompany, poolOf } from './pool';
import { ANNOUNCEMENT, pointsAwarded } from './routes';
import { announcements, awardees, fundings } from './tables';

const WORDS = { title: required(text(120)), body: required(paragraphs(5000)) };

async function findOwn({ db, actor }: Change, id: string) {
  const isIt = and(eq(announcements.id, id), ownedBy(actor, announcements.companyId));
  const [stored] = await db.select().from(announcements).where(isIt);
  if (!stored) throw notFound('announcement');
  return { stored, isIt };
}

export function serveWorkAdmin(app: App, context: Context): void {
  const { database, jobs } = context;

  function readWords(form: { title?: string; body?: string }, stored = { title: '', body: '' }) {
    const { title = stored.title, body = stored.body } = readForm(context, WORDS, form);
    return { title, body, searchText: searchText(title, body) };
  }
  const readEmail = (typed: string) =>
    readForm(context, { awards: required(email) }, { awards: typed }).awards ?? '';

  // The log names an announcement by its id, since a title may name a person.
  addRoutes(app, workAdminRoutes, {
    'GET /admin/announcements': ({ actor, query }) =>
      readTable(
        database,
        {
          table: announcements,
          id: announcements.seq,
          columns: { ...ANNOUNCEMENT, points: pointsAwarded },
          sorts: { createdAt: { by: announcements.seq, order: 'desc' } },
          scope: eq(announcements.companyId, companyFor(actor, query.companyId)),
          searchIn: sql`${announcements.searchText}`,
        },
        query,
      ),

    async 'POST /admin/announcements'(request) {
      const { actor, query, body } = request;
      const companyId = companyFor(actor, query.companyId);
      const { kind, pinned, awards } = body;
      if (kind === 'news' && awards.length > 0)
        throw invalidField('awards', 'Only a reward has recipients');
      const announcement = { id: randomUUID(), companyId, kind, pinned, ...readWords(body) };
      const inputs = awards.map((award, line) => ({
        line,
        email: readEmail(award.email),
        points: award.points,
      }));
      await useAllowance(context, 'announcements', companyId);

      return saveForm(context, request, async change => {
        const subject = await nameOfCompany(change.db, companyId);
        const recipients = await findRecipients(change.db, actor, companyId, inputs);
        change.write(tx => announce(tx, jobs, announcement, recipients));
        return { action: 'announcement.add', subject, subjectId: announcement.id };
      });
    },

    'PATCH /admin/announcements/:id': request =>
      saveForm(context, request, async change => {
        const { stored, isIt } = await findOwn(change, request.params.id);
        const { id, companyId } = stored;
        const words = readWords(request.body, stored);
        change.write(tx =>
          tx
            .update(announcements)
            .set({ ...words, pinned: request.body.pinned })
            .where(isIt),
        );
        if (words.title !== stored.title)
          change.write(tx => jobs.enqueue(tx, announcementJob, { id, isNew: false }));
        return {
          action: 'announcement.edit',
          subject: await nameOfCompany(change.db, companyId),
          subjectId: id,
        };
      }),

    'DELETE /admin/announcements/:id': request =>
      saveForm(context, request, async change => {
        const { stored, isIt } = await findOwn(change, request.params.id);
        const { id, companyId } = stored;
        change.write(tx => tx.delete(announcements).where(isIt));
        change.write(tx => jobs.enqueue(tx, announcementJob, { id, isNew: false }));
        return {
          action: 'announcement.remove',
          subject: await nameOfCompany(change.db, companyId),
          subjectId: id,
        };
      }),

    'POST /admin/award-lists': async ({ actor, query, body }) => ({
      awards: await readAwardList(
        database.searches,
        actor,
        companyFor(actor, query.companyId),
        body,
      ),
    }),

    'GET /admin/awards'({ actor, query }) {
      const year = query.year ?? financialYear(Date.now());
      const { userId: id, companyId, name, employeeId, awards, points } = awardees;
      return readTable(
        database,
        {
          table: awardees,
          id,
          sorts: { name: { by: sql`lower(${name})` } },
          scope: and(eq(companyId, companyFor(actor, query.companyId)), eq(awardees.year, year)),
          columns: { id, name, employeeId, email: awardees.email, awards, points },
        },
        query,
      );
    },

    async 'GET /admin/funding'({ actor, query }) {
      const companyId = companyFor(actor, query.companyId);
      const { id, points, reason, createdAt } = fundings;
      const page = await readTable(
        database,
        {
          table: fundings,
          id,
          columns: { id, points, reason, createdAt: iso(createdAt) },
          sorts: { createdAt: { by: createdAt, order: 'desc' } },
          scope: eq(fundings.companyId, companyId),
          searchIn: sql`lower(translate(${reason}, '-.', ''))`,
        },
        query,
      );
      return { ...page, pool: await poolOf(database.db, companyId) };
    },

    'POST /admin/companies/:id/funding': request =>
      saveForm(context, request, async change => {
        const [{ id: companyId }, { points }] = [request.params, request.body];
        const subject = `${await nameOfCompany(change.db, companyId)}: ${points}`;
        const { reason = '' } = readForm(
          context,
          { reason: required(text(200)) },
          { reason: request.body.reason },
        );
        const id = randomUUID();
        change.write(tx => movePool(tx, companyId, points));
        change.write(tx => tx.insert(fundings).values({ id, companyId, points, reason }));
        return { action: 'pool.fund', subject, subjectId: id };
      }),
  });
}
