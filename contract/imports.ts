import { z } from 'zod';
import type { RouteTable } from './shared';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;

export const importKind = z.enum(['companies', 'merchants', 'offers', 'giftcards', 'orders']);
export type ImportKind = z.infer<typeof importKind>;

export const dateOrder = z.enum(['dmy', 'mdy']);
export type DateOrder = z.infer<typeof dateOrder>;

const remarks = z.array(z.object({ line: z.int(), reason: z.string() }));

export const importOutcome = z.object({
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: remarks,
  notes: remarks.optional().describe('On rows that did apply'),
});
export type ImportOutcome = z.infer<typeof importOutcome>;

export const importRoutes = {
  'POST /operator/imports/:kind': {
    access: 'operator',
    summary: 'Import a CSV file, sent as the body',
    params: z.object({ kind: importKind }),
    // Strict, so that a misspelt dryRun cannot apply a file.
    query: z.strictObject({
      dryRun: z.enum(['true', 'false']).optional(),
      dates: dateOrder.optional(),
    }),
    upload: { types: ['text/csv'], maxBytes: MAX_FILE_BYTES },
    reply: importOutcome,
  },
} satisfies RouteTable;
