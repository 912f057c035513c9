import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { companyRoutes } from '../../contract/companies';
import { readForm, renamed, saveForm } from '../admin/form';
import { readTable } from '../admin/table';
import type { App, Context } from '../context';
import type { Db } from '../db/types';
import { notFound } from '../errors';
import { addRoutes } from '../http/routes';
import { logoColumn } from '../logos/logos';
import { companyColumns } from './companiesFile';
import { allOutstanding, withOutstanding } from './outstanding';
import { domainsOfCompany, saveCompanies, type CompanyInput } from './saveCompanies';
import { companies } from './tables';

const { id, name, country, logoUrl } = companies;
const COMPANY = {
  ...{ id, name, country, logoUrl },
  emailDomains: domainsOfCompany,
  admins: sql<number>`(select count(*)::int from users where company_id = companies.id and assigned_role = 'admin' and status = 'active')`,
};

async function findCompany(db: Db, companyId: string) {
  const [company] = await db.select(COMPANY).from(companies).where(eq(id, companyId));
  if (!company) throw notFound('company');
  return company;
}

export function serveCompanies(app: App, context: Context): void {
  const { database } = context;
  const columns = { ...companyColumns, logoUrl: logoColumn };

  addRoutes(app, companyRoutes, {
    async 'GET /admin/companies'({ query }) {
      const page = await readTable(
        database,
        { table: companies, id, columns: COMPANY, sorts: { name: { by: companies.nameKey } } },
        query,
      );
      return { ...page, items: await withOutstanding(database.searches, page.items) };
    },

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

    'GET /admin/outstanding': () => allOutstanding(database.searches),
  });
}
