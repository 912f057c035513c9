import { eq, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { companyRoutes } from '../../contract/companies';
import { pointsInRupees } from '../../contract/points';
import type { Points } from '../../contract/rewards';
import { readForm, renamed, saveForm } from '../admin/form';
import { readTable } from '../admin/table';
import type { App, Context } from '../context';
import { only } from '../db/helpers';
import { instance } from '../db/tables';
import type { Db } from '../db/types';
import { notFound } from '../errors';
import { addRoutes } from '../http/routes';
import { logoColumn } from '../logos/logos';
import { companyColumns } from './companiesFile';
import { domainsOfCompany, saveCompanies, type CompanyInput } from './saveCompanies';
import { companies } from './tables';

/** The points of people who match, in rupees. An erased person's wallet is nobody's, and is left out. */
const outstanding = (people: SQL) =>
  sql`(select json_build_object(
      'balance', coalesce(sum(greatest(net, 0)), 0),
      'pending', coalesce(sum(pending_points), 0),
      'owed', coalesce(sum(greatest(-net, 0)), 0))
    from users join wallets on wallets.id = users.wallet_id left join earnings on earnings.wallet_id = wallets.id,
      lateral (select moved_points + coalesce(confirmed_points, 0) as net) total
    where ${people})`.mapWith(({ balance, pending, owed }: Points) => ({
    balance: pointsInRupees(balance),
    pending: pointsInRupees(pending),
    owed: pointsInRupees(owed),
  }));

const { id, name, country, logoUrl } = companies;
const COMPANY = {
  ...{ id, name, country, logoUrl },
  emailDomains: domainsOfCompany,
  admins: sql<number>`(select count(*)::int from users where company_id = companies.id and assigned_role = 'admin' and status = 'active')`,
};
const LISTED = { ...COMPANY, outstanding: outstanding(sql`users.company_id = companies.id`) };

async function findCompany(db: Db, companyId: string) {
  const [company] = await db.select(COMPANY).from(companies).where(eq(id, companyId));
  if (!company) throw notFound('company');
  return company;
}

export function serveCompanies(app: App, context: Context): void {
  const { database } = context;
  const columns = { ...companyColumns, logoUrl: logoColumn };

  addRoutes(app, companyRoutes, {
    'GET /admin/companies': ({ query }) =>
      readTable(
        database,
        { table: companies, id, columns: LISTED, sorts: { name: { by: companies.nameKey } } },
        query,
      ),

    'GET /admin/companies/:id': ({ params }) => findCompany(database.searches, params.id),

    'POST /admin/companies': request =>
      saveForm(context, request, async change => {
        const input = {
          ...(readForm(context, columns, request.body) as CompanyInput),
          line: 0,
          id: randomUUID(),
        };
        await saveCompanies(change, [input]);
        return { action: 'company.add', subject: input.name, subjectId: input.id };
      }),

    'PATCH /admin/companies/:id': request =>
      saveForm(context, request, async change => {
        const stored = await findCompany(change.db, request.params.id);
        const input = { ...stored, ...readForm(context, columns, request.body), line: 0 };
        await saveCompanies(change, [input]);
        return {
          action: 'company.edit',
          subject: renamed(stored.name, input.name),
          subjectId: stored.id,
        };
      }),

    'GET /admin/outstanding': async () =>
      only(await database.searches.select({ total: outstanding(sql`true`) }).from(instance)).total,
  });
}
