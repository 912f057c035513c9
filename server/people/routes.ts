import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { emailDomain } from '../../contract/auth.rules';
import { peopleRoutes } from '../../contract/people';
import { readForm, saveForm } from '../admin/form';
import { companyFor, ownedBy } from '../admin/scope';
import { readTable } from '../admin/table';
import { companyDomains } from '../companies/tables';
import type { App, Context } from '../context';
import type { Db } from '../db/types';
import { invalidField, notFound } from '../errors';
import { addRoutes } from '../http/routes';
import { findAdoption } from './activity';
import { personColumns } from './peopleFile';
import { savePeople, type PersonInput } from './savePeople';
import { NEVER_ACTIVE, roleOfUser, users } from './tables';

const { id, name, email, employeeId, assignedRole, status, joinedOn, lastActiveOn } = users;

export const PERSON = {
  ...{ id, name, email, employeeId, assignedRole, status, joinedOn, lastActiveOn },
  managerEmail: sql<
    string | null
  >`(select email from users manager where manager.id = users.manager_id)`,
  role: roleOfUser,
};

const SORTS = {
  name: { by: sql`lower(${name})` },
  email: { by: email },
  lastActiveOn: { by: sql`coalesce(${lastActiveOn}, ${NEVER_ACTIVE})`, order: 'desc' },
} as const;

async function checkDomain(db: Db, companyId: string, address: string): Promise<void> {
  const domain = emailDomain(address);
  const isTheirs = and(eq(companyDomains.domain, domain), eq(companyDomains.companyId, companyId));
  if ((await db.$count(companyDomains, isTheirs)) === 0)
    throw invalidField('email', `${domain} is not a domain of this company`);
}

export function servePeople(app: App, context: Context): void {
  const { database } = context;
  addRoutes(app, peopleRoutes, {
    async 'GET /admin/people'({ actor, query }) {
      const scope = eq(users.companyId, companyFor(actor, query.companyId));
      const hasRole =
        query.role === 'admin'
          ? sql`${assignedRole} = 'admin'`
          : query.role && sql`${roleOfUser} = ${query.role}`;
      const where = and(hasRole, query.status && eq(status, query.status));
      return readTable(
        database,
        { table: users, id, columns: PERSON, sorts: SORTS, scope, where },
        query,
      );
    },

    'POST /admin/people': request =>
      saveForm(context, request, async change => {
        const input = readForm(context, personColumns, request.body) as PersonInput;
        const { companyId } = request.query;
        if (companyId)
          await checkDomain(change.db, companyFor(request.actor, companyId), input.email);
        // Someone who signed in before they were on a roster has an account, and keeps it.
        const [known] = await change.db.select().from(users).where(eq(email, input.email));
        const isOurs = known?.companyId === (request.actor.companyId ?? known?.companyId);
        if (known?.isOnRoster && isOurs && request.actor.role === 'admin')
          throw invalidField('email', 'this person is already on the roster');
        const personId = known?.id ?? randomUUID();
        await savePeople(change, [{ ...input, line: 0, id: known ? undefined : personId }]);
        return { action: 'person.add', subjectId: personId, personId };
      }),

    'PATCH /admin/people/:id': request =>
      saveForm(context, request, async change => {
        const [stored] = await change.db
          .select({ id, name, email })
          .from(users)
          .where(and(eq(id, request.params.id), ownedBy(request.actor, users.companyId)));
        if (!stored) throw notFound('person');
        await savePeople(change, [
          { ...stored, ...readForm(context, personColumns, request.body), line: 0 },
        ]);
        return { action: 'person.edit', subjectId: stored.id, personId: stored.id };
      }),

    'GET /admin/adoption': async ({ actor, query }) =>
      findAdoption(database.searches, companyFor(actor, query.companyId)),
  });
}
