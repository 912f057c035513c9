import { z } from 'zod';
import { PERSON_ROLES, STATUSES } from './access';
import { cell, creation, day, ofCompany, tableQuery } from './admin';
import { byId, id, ok, pageOf, type RouteTable } from './shared';

export const person = z.object({
  id,
  name: z.string(),
  email: z.string(),
  employeeId: z.string().nullable(),
  managerEmail: z.string().nullable(),
  role: z.enum(PERSON_ROLES),
  assignedRole: z
    .enum(PERSON_ROLES)
    .nullable()
    .describe('Null where it follows from having reports'),
  status: z.enum(STATUSES),
  joinedOn: day.nullable().describe('Null until the first sign-in to the app'),
  lastActiveOn: day.nullable(),
});
export type Person = z.infer<typeof person>;

const personForm = z
  .object({
    email: cell,
    name: cell,
    employeeId: cell,
    managerEmail: cell,
    role: cell,
    status: cell,
  })
  .partial();

export const peopleRoutes = {
  'GET /admin/people': {
    access: 'admin',
    summary: "A company's people",
    query: tableQuery('name', 'email', 'lastActiveOn').extend({
      ...ofCompany.shape,
      role: z.enum(PERSON_ROLES).optional(),
      status: z.enum(STATUSES).optional(),
    }),
    reply: pageOf(person),
  },
  'POST /admin/people': {
    access: 'admin',
    summary: 'Put someone on the roster',
    query: ofCompany,
    body: personForm.required({ email: true, name: true }),
    ...creation,
  },
  'PATCH /admin/people/:id': {
    access: 'admin',
    summary: 'Change a person',
    params: byId,
    body: personForm,
    reply: ok,
  },
  'GET /admin/adoption': {
    access: 'admin',
    summary: "How many of a company's people use the app",
    query: ofCompany,
    reply: z.object({
      people: z.int(),
      joined: z.int(),
      active: z.int().describe('In the last 30 days'),
      weeks: z.array(z.object({ monday: day, people: z.int() })),
    }),
  },
} satisfies RouteTable;
