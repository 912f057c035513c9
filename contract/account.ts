import { z } from 'zod';
import { PERSON_ROLES, STATUSES } from './access';
import { id, instant, locale, type RouteTable } from './shared';

export const user = z.object({
  id,
  email: z.string(),
  name: z.string(),
  canRename: z.boolean().describe("False where the company's roster gives the name"),
  role: z.enum(PERSON_ROLES),
  status: z.enum(STATUSES),
  locale,
  company: z.object({ id, name: z.string(), logoUrl: z.string().nullable() }),
});
export type User = z.infer<typeof user>;

export const accountRoutes = {
  'GET /me': { access: 'account', summary: 'The signed-in user', reply: user },
  'PATCH /me': {
    access: 'account',
    summary: "Set the user's language or name",
    body: z.object({ locale, name: z.string() }).partial(),
    reply: user,
  },
  'POST /me/deletion-request': {
    access: 'account',
    summary: 'End every session, and erase the account unless the user signs in again first',
    reply: z.object({ erasesAt: instant }),
  },
} satisfies RouteTable;
