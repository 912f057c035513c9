import { z } from 'zod';
import { consoleUser, tableQuery } from './admin';
import { AUDIT_ACTIONS } from './audit.rules';
import { importOutcome } from './imports';
import { IMPORT_KINDS } from './imports.rules';
import { instant, pageOf, type RouteTable } from './shared';

const entry = z.object({
  id: z.string(),
  createdAt: instant,
  actor: z
    .string()
    .nullable()
    .describe('An email. Null for the operator token, and for an admin who was erased'),
  role: consoleUser.shape.role,
  subject: z.string(),
});

export const importRecord = importOutcome
  .pick({ added: true, updated: true, unchanged: true, rupees: true })
  .extend({ kind: z.enum(IMPORT_KINDS), skipped: z.int() });
export type ImportRecord = z.infer<typeof importRecord>;

export const auditRoutes = {
  'GET /admin/audit': {
    access: 'operator',
    summary:
      'Every change, and who made it. A whole email finds what that person did, or had done to them',
    query: tableQuery('createdAt').extend({ action: z.enum(AUDIT_ACTIONS).optional() }),
    reply: pageOf(
      entry.extend({
        action: z.enum(AUDIT_ACTIONS),
        fields: z.array(z.string()),
        imported: importRecord.nullable(),
      }),
    ),
  },
  'GET /admin/imports': {
    access: 'console',
    summary:
      "The files that were applied, of the kinds that the caller may import. An admin sees their company's",
    query: tableQuery('createdAt'),
    reply: pageOf(entry.extend({ imported: importRecord })),
  },
} satisfies RouteTable;
