import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { staffRoutes } from '../../contract/staff';
import { readForm, saveForm } from '../admin/form';
import { readTable } from '../admin/table';
import type { App, Context } from '../context';
import { invalidField, notFound } from '../errors';
import { addRoutes } from '../http/routes';
import { saveStaff, type StaffInput } from './saveStaff';
import { staffColumns } from './staffFile';
import { staff } from './tables';

const { id, name, email, role, status } = staff;
const TABLE = {
  table: staff,
  id,
  columns: { id, name, email, role, status },
  sorts: { name: { by: sql`lower(${name})` }, email: { by: email } },
};

export function serveStaff(app: App, context: Context): void {
  addRoutes(app, staffRoutes, {
    'GET /admin/staff': ({ query }) => readTable(context.database, TABLE, query),

    'POST /admin/staff': request =>
      saveForm(context, request, async change => {
        const input = {
          ...(readForm(context, staffColumns, request.body) as StaffInput),
          line: 0,
          id: randomUUID(),
        };
        if (await change.db.$count(staff, eq(email, input.email)))
          throw invalidField('email', 'this person is already staff');
        await saveStaff(change, [input]);
        return {
          action: 'staff.add',
          subject: `${input.email} (${input.role})`,
          subjectId: input.id,
        };
      }),

    'PATCH /admin/staff/:id': request =>
      saveForm(context, request, async change => {
        const [stored] = await change.db
          .select(TABLE.columns)
          .from(staff)
          .where(eq(id, request.params.id));
        if (!stored) throw notFound('member of staff');
        const input = { ...stored, ...readForm(context, staffColumns, request.body), line: 0 };
        await saveStaff(change, [input]);
        return {
          action: 'staff.edit',
          subject: `${input.email} (${input.role})`,
          subjectId: stored.id,
        };
      }),
  });
}
