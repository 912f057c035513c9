import { z } from 'zod';
import { cell, creation, tableQuery } from './admin';
import { byId, id, ok, pageOf, type RouteTable } from './shared';

const outstanding = z.object({
  balance: z.number().describe('Spendable points, in rupees'),
  pending: z.number(),
  owed: z.number(),
});

const company = z.object({
  id,
  name: z.string(),
  emailDomains: z.array(z.string()),
  country: z.string().nullable(),
  logoUrl: z.string().nullable(),
  admins: z.int(),
});

const companyForm = z.object({
  name: cell,
  emailDomains: cell,
  country: cell.optional(),
  logoUrl: cell.optional(),
});

export const companyRoutes = {
  'GET /admin/companies': {
    access: 'operator',
    summary: 'Companies, with the points that their people hold',
    query: tableQuery('name'),
    reply: pageOf(company.extend({ outstanding })),
  },
  'GET /admin/companies/:id': {
    access: 'operator',
    summary: 'One company',
    params: byId,
    reply: company,
  },
  'POST /admin/companies': {
    access: 'operator',
    summary: 'Enrol a company',
    body: companyForm,
    ...creation,
  },
  'PATCH /admin/companies/:id': {
    access: 'operator',
    summary: 'Change or rename a company',
    params: byId,
    body: companyForm.partial(),
    reply: ok,
  },
  'GET /admin/outstanding': {
    access: 'operator',
    summary: 'The points that all people hold',
    reply: outstanding,
  },
} satisfies RouteTable;
