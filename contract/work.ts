import { z } from 'zod';
import { byId, id, instant, named, pageOf, pageQuery, type RouteTable } from './shared';
import { ANNOUNCEMENT_KINDS } from './work.rules';

export const announcementText = z.object({
  id,
  kind: z.enum(ANNOUNCEMENT_KINDS),
  title: z.string(),
  body: z.string(),
  pinned: z.boolean(),
  recipientCount: z.int(),
  createdAt: instant,
});

const announcement = announcementText.extend({
  recipients: z.array(named).describe('The first 100, by name'),
  myPoints: z.int().nullable().describe('Null unless the reader is a recipient'),
});
export type Announcement = z.infer<typeof announcement>;

export const workRoutes = {
  'GET /announcements': {
    access: 'employee',
    summary: 'Company news and rewards: the pinned ones, then the newest',
    query: pageQuery,
    reply: pageOf(announcement),
  },
  'GET /announcements/latest': {
    access: 'employee',
    summary: 'The newest one, if there is any',
    reply: z.object({
      latest: announcementText
        .pick({ id: true, kind: true, title: true, createdAt: true })
        .nullable(),
    }),
  },
  'GET /announcements/:id': {
    access: 'employee',
    summary: 'One announcement',
    params: byId,
    reply: announcement,
  },
} satisfies RouteTable;
