import { z } from 'zod';
import { NOTIFICATION_TYPES } from './notifications.rules';
import { MAX_PAGE_SIZE } from './rules';
import { instant, ok, pageOf, pageQuery, type RouteTable } from './shared';

const notificationId = z.string().regex(/^\d{1,15}$/, "Not a notification's id");

export const notification = z.object({
  id: z.string(),
  type: z.enum(NOTIFICATION_TYPES),
  title: z.string().describe("In the reader's current language"),
  targetRoute: z.string().describe("One of the app's link paths"),
  readAt: instant.nullable(),
  createdAt: instant,
});
export type Notification = z.infer<typeof notification>;

const unread = z.object({ unread: z.int() });

export const notificationRoutes = {
  'GET /notifications': {
    access: 'account',
    summary: 'The inbox, newest first',
    query: pageQuery,
    reply: pageOf(notification).extend(unread.shape),
  },
  'GET /notifications/unread': {
    access: 'account',
    summary: 'How many are unread',
    reply: unread,
  },
  'POST /notifications/read': {
    access: 'account',
    summary: 'Mark some notifications as read, or all',
    body: z
      .object({
        ids: z.array(notificationId).max(MAX_PAGE_SIZE).optional(),
        upTo: notificationId.optional().describe('Leaves newer ones unread'),
      })
      .nullish(),
    reply: unread,
  },
  'POST /devices': {
    access: 'account',
    summary: "Push to this token, until the session ends. It is then no other session's",
    body: z.object({
      pushToken: z.string().regex(/^[!-~]{1,2000}$/, 'Use 1 to 2,000 ASCII characters'),
      platform: z.enum(['android', 'ios']),
    }),
    status: 201,
    reply: ok,
  },
} satisfies RouteTable;
