import { z } from 'zod';
import { id, instant, locale, type RouteTable } from './shared';

export const user = z.object({
  id,
  email: z.string(),
  role: z.literal('employee'),
  locale,
  company: z.object({ id, name: z.string() }),
});
export type User = z.infer<typeof user>;

export const accountRoutes = {
  'GET /me': { access: 'employee', summary: 'The signed-in user', reply: user },
  'PATCH /me': {
    access: 'employee',
    summary: "Set the user's language",
    body: z.object({ locale }),
    reply: user,
  },
  'POST /me/deletion-request': {
    access: 'employee',
    summary: 'End every session, and erase the account unless the user signs in again first',
    reply: z.object({ erasesAt: instant }),
  },
} satisfies RouteTable;
