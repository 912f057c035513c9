import { z } from 'zod';
import { IMPORT_KINDS, IMPORT_TOTALS, MAX_FILE_BYTES } from './imports.rules';
import { typedText, type ErrorBody, type RouteTable } from './shared';

export const dateOrder = z.enum(['dmy', 'mdy']);
export type DateOrder = z.infer<typeof dateOrder>;

const remarks = z.array(z.object({ line: z.int(), reason: z.string() }));

export const importOutcome = z.object({
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: remarks,
  notes: remarks.optional().describe('On rows that did apply'),
  rupees: z
    .partialRecord(z.enum(IMPORT_TOTALS), z.number())
    .optional()
    .describe('How each total changes'),
  points: z
    .object({ added: z.int(), removed: z.int() })
    .optional()
    .describe('Pending and confirmed together'),
  lowered: z
    .array(z.object({ line: z.int(), orderId: z.string(), fromPoints: z.int(), toPoints: z.int() }))
    .optional()
    .describe('Pending orders that are now worth less'),
  waiting: z.int().optional().describe('Skipped orders that it leaves for a curator'),
});
export type ImportOutcome = z.infer<typeof importOutcome>;

export interface Progress {
  phase: 'reading' | 'checking' | 'writing';
  /** From 0 to 1, where it is known. */
  share?: number;
}

/** A line of the reply to `?progress=true`. The last is the outcome or the error. */
export type ImportEvent = { progress: Progress } | { outcome: ImportOutcome } | ErrorBody;

const flag = z.enum(['true', 'false']).optional();

export const importFileUpload = {
  types: ['text/csv', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  maxBytes: MAX_FILE_BYTES,
};

export const importRoutes = {
  'GET /admin/file-kinds': {
    access: 'console',
    summary: 'The kinds of file that the caller may import, with their columns',
    reply: z.object({
      items: z.array(
        z.object({
          kind: z.enum(IMPORT_KINDS),
          columns: z.array(z.object({ name: z.string(), isNeeded: z.boolean() })),
        }),
      ),
    }),
  },
  'POST /operator/imports/:kind': {
    access: 'console',
    summary: 'Import a CSV file or an Excel workbook, sent as the body',
    params: z.object({ kind: z.enum(IMPORT_KINDS) }),
    // Strict, so that a misspelt dryRun cannot apply a file.
    query: z.strictObject({
      dryRun: flag,
      dates: dateOrder.optional(),
      source: typedText(60).optional().describe('A layout that was saved in the console'),
      name: typedText(255).optional().describe("The file's, for the history"),
      progress: flag.describe('Answer with a line of JSON for each step'),
    }),
    upload: importFileUpload,
    reply: importOutcome,
  },
} satisfies RouteTable;
