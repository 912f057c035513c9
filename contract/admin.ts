/** What the console's routes have in common, and those of its own session. */
import { z } from 'zod';
import { STAFF_ROLES } from './access';
import { MAX_SEARCH_LENGTH } from './rules';
import { id, ok, pageQuery, typedText, type RouteTable } from './shared';

export const day = z.iso.date();

/** A table is searched, sorted and paged on the server. The first sort is the default. */
export const tableQuery = <const Sort extends string>(...sorts: [Sort, ...Sort[]]) =>
  pageQuery.extend({
    q: typedText(MAX_SEARCH_LENGTH).optional(),
    sort: z.enum(sorts).default(sorts[0] as never),
    order: z.enum(['asc', 'desc']).optional(),
  });

export const ofCompany = z.object({
  companyId: id.optional().describe("An operator's choice. An admin's is their own"),
});

/** A form's field is read as a file's cell is: an empty one clears, and one that is left out keeps. */
export const cell = z.string();

/** A write that makes a record. A repeat with its key makes no second one. */
export const creation = { key: 'optional', status: 201, reply: z.object({ id }) } as const;

export const consoleUser = z.object({
  name: z.string(),
  email: z.string(),
  role: z.enum(['admin', ...STAFF_ROLES]),
  company: z.object({ id, name: z.string() }).nullable().describe("An admin's"),
});
export type ConsoleUser = z.infer<typeof consoleUser>;

export const consoleRoutes = {
  'GET /admin/me': {
    access: 'console',
    summary: 'Who is signed in to the console',
    reply: consoleUser,
  },
  'POST /admin/sign-out': { access: 'console', summary: 'End this console session', reply: ok },
} satisfies RouteTable;
