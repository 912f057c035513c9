import { z } from 'zod';
import { STAFF_ROLES, STATUSES } from './access';
import { cell, creation, tableQuery } from './admin';
import { byId, id, ok, pageOf, type RouteTable } from './shared';

const member = z.object({
  id,
  name: z.string(),
  email: z.string(),
  role: z.enum(STAFF_ROLES),
  status: z.enum(STATUSES),
});
const memberForm = z.object({ name: cell, role: cell, status: cell.optional() });

export const staffRoutes = {
  'GET /admin/staff': {
    access: 'operator',
    summary: 'Curators and operators',
    query: tableQuery('name', 'email'),
    reply: pageOf(member),
  },
  'POST /admin/staff': {
    access: 'operator',
    summary: 'Add a member of staff',
    body: memberForm.extend({ email: cell }),
    ...creation,
  },
  'PATCH /admin/staff/:id': {
    access: 'operator',
    summary: 'Change a member of staff',
    params: byId,
    body: memberForm.partial(),
    reply: ok,
  },
} satisfies RouteTable;
