import { z } from 'zod';
import { PERSON_ROLES, STATUSES } from './access';
import { NOTIFICATION_TYPES } from './notifications.rules';
import { id, instant, locale, type RouteTable } from './shared';

const toggles = z.record(z.enum(NOTIFICATION_TYPES), z.boolean());

export const user = z.object({
  id,
  email: z.string(),
  name: z.string(),
  canRename: z.boolean().describe("False where the company's roster gives the name"),
  role: z.enum(PERSON_ROLES),
  status: z.enum(STATUSES),
  locale,
  emailAlerts: z.boolean(),
  notifications: toggles.describe('A type that is off is neither pushed nor mailed'),
  company: z.object({ id, name: z.string(), logoUrl: z.string().nullable() }),
});
export type User = z.infer<typeof user>;

export const accountRoutes = {
  'GET /me': { access: 'account', summary: 'The signed-in user', reply: user },
  'PATCH /me': {
    access: 'account',
    summary: "Set the user's language, name or alerts",
    body: z
      .object({
        locale,
        name: z.string(),
        emailAlerts: z.boolean(),
        notifications: z.partialRecord(z.enum(NOTIFICATION_TYPES), z.boolean()),
      })
      .partial(),
    reply: user,
  },
  'GET /help': {
    access: 'account',
    summary: 'Where to get help, and the privacy policy',
    reply: z.object({ supportEmail: z.string().nullable(), privacyUrl: z.string().nullable() }),
  },
  'POST /me/deletion-request': {
    access: 'account',
    summary: 'End every session, and erase the account unless the user signs in again first',
    reply: z.object({ erasesAt: instant }),
  },
} satisfies RouteTable;
