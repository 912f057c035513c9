import { z } from 'zod';
import { ofCompany, tableQuery } from './admin';
import { REPORT_TYPES } from './moderation.rules';
import { photoUrl } from './photos';
import {
  byId,
  id,
  instant,
  named,
  ok,
  pageOf,
  pageQuery,
  writtenText,
  type RouteTable,
} from './shared';

const byUserId = z.object({ userId: id });

const content = z.object({
  id,
  author: z.string().describe('Their email'),
  text: z.string(),
  photoUrls: z.array(photoUrl),
  createdAt: instant,
});

const table = { access: 'admin', query: tableQuery('createdAt').extend(ofCompany.shape) } as const;
const removal = { access: 'admin', params: byId, reply: ok } as const;

export const moderationRoutes = {
  'POST /reports': {
    access: 'participant',
    summary: "Report something to the company's admins. A repeat adds nothing",
    body: z.object({ type: z.enum(REPORT_TYPES), id, reason: writtenText(500) }),
    status: 201,
    reply: ok,
  },
  'GET /blocks': {
    access: 'employee',
    summary: 'Those whom the user has blocked',
    query: pageQuery,
    reply: pageOf(named),
  },
  'PUT /blocks/:userId': {
    access: 'participant',
    summary: 'Block a colleague',
    params: byUserId,
    reply: ok,
  },
  'DELETE /blocks/:userId': {
    access: 'employee',
    summary: 'Unblock them',
    params: byUserId,
    reply: ok,
  },

  'GET /admin/reports': {
    ...table,
    summary: 'Reports that are waiting. They do not say who made them',
    reply: pageOf(content.extend({ type: z.enum(REPORT_TYPES), targetId: id, reason: z.string() })),
  },
  'DELETE /admin/reports/:id': {
    ...removal,
    summary: 'Keep what was reported, and close all reports of it',
  },
  'GET /admin/posts': { ...table, summary: "A company's posts", reply: pageOf(content) },
  'DELETE /admin/posts/:id': { ...removal, summary: 'Remove a post' },
  'GET /admin/comments': { ...table, summary: "A company's comments", reply: pageOf(content) },
  'DELETE /admin/comments/:id': { ...removal, summary: 'Remove a comment' },
  'GET /admin/ads': { ...table, summary: "A company's listed ads", reply: pageOf(content) },
  'DELETE /admin/ads/:id': { ...removal, summary: 'Remove an ad' },
  'GET /admin/reviews': { ...table, summary: "A company's reviews", reply: pageOf(content) },
  'DELETE /admin/reviews/:id': { ...removal, summary: 'Remove a review' },
  'DELETE /admin/messages/:id': { ...removal, summary: 'Remove a message that was reported' },
} satisfies RouteTable;
