import { z } from 'zod';
import { cell, creation, ofCompany, tableQuery } from './admin';
import { byId, id, instant, ok, pageOf, type RouteTable } from './shared';
import { announcementText } from './work';
import { ANNOUNCEMENT_KINDS, MAX_AWARD_POINTS, MAX_AWARDS } from './work.rules';

const MEGABYTE = 1024 * 1024;
const MAX_FUNDING_POINTS = 1_000_000_000;

const award = z.object({
  email: z.string().max(400),
  points: z.int().min(0).max(MAX_AWARD_POINTS).default(0),
});
const words = z.object({ title: cell, body: cell, pinned: z.boolean().optional() });

export const workAdminRoutes = {
  'GET /admin/announcements': {
    access: 'admin',
    summary: "A company's announcements",
    query: tableQuery('createdAt').extend(ofCompany.shape),
    reply: pageOf(announcementText.extend({ points: z.int() })),
  },
  'POST /admin/announcements': {
    access: 'admin',
    summary: "Announce news or a reward. Its points leave the company's pool",
    query: ofCompany,
    body: words.extend({
      kind: z.enum(ANNOUNCEMENT_KINDS),
      awards: z.array(award).max(MAX_AWARDS).default([]),
    }),
    maxBytes: MEGABYTE,
    ...creation,
  },
  'PATCH /admin/announcements/:id': {
    access: 'admin',
    summary: 'Edit or pin an announcement. Its awards stay as they are',
    params: byId,
    body: words.partial(),
    reply: ok,
  },
  'DELETE /admin/announcements/:id': {
    access: 'admin',
    summary: 'Remove an announcement. Its recipients keep their points',
    params: byId,
    reply: ok,
  },
  'POST /admin/award-lists': {
    access: 'admin',
    summary: 'Read a CSV file or a workbook with the columns email and points. It changes nothing',
    query: ofCompany,
    upload: { types: ['text/csv'], maxBytes: 2 * MEGABYTE },
    reply: z.object({
      awards: z.array(z.object({ email: z.string(), name: z.string(), points: z.int() })),
    }),
  },
  'GET /admin/awards': {
    access: 'admin',
    summary: 'What each person was awarded in one financial year',
    query: tableQuery('name').extend({
      ...ofCompany.shape,
      year: z.coerce
        .number<number>()
        .int()
        .min(2000)
        .max(2200)
        .optional()
        .describe('2026 is April 2026 to March 2027'),
    }),
    reply: pageOf(
      z.object({
        id,
        name: z.string(),
        email: z.string(),
        employeeId: z.string().nullable(),
        awards: z.int(),
        points: z.int(),
      }),
    ),
  },
  'GET /admin/funding': {
    access: 'admin',
    summary: "What was put into a company's pool, newest first, and the points that are left in it",
    query: tableQuery('createdAt').extend(ofCompany.shape),
    reply: pageOf(z.object({ id, points: z.int(), reason: z.string(), createdAt: instant })).extend(
      { pool: z.int() },
    ),
  },
  'POST /admin/companies/:id/funding': {
    access: 'operator',
    summary: "Add points to a company's pool, or take unused ones out",
    params: byId,
    body: z.object({
      points: z.int().min(-MAX_FUNDING_POINTS).max(MAX_FUNDING_POINTS).refine(Boolean, 'Not zero'),
      reason: cell,
    }),
    ...creation,
  },
} satisfies RouteTable;
