import { z } from 'zod';
import { dateOrder, importFileUpload } from './imports';
import { IMPORT_KINDS } from './imports.rules';
import { byId, id, ok, typedText, writtenText, type RouteTable } from './shared';

const words = z
  .record(typedText(200), typedText(200))
  .refine(all => Object.keys(all).length <= 100, 'Holds over 100');

const mapping = z.object({
  name: writtenText(60),
  kind: z.enum(IMPORT_KINDS),
  columns: words.describe(
    "The file's header for each of our columns. With an empty one, that column is not read",
  ),
  statuses: words.default({}).describe("Our status for each of the file's words"),
  defaultStatus: typedText(40).default('').describe('For a row that has none'),
  dates: dateOrder.nullable().default(null),
});
export type Mapping = z.infer<typeof mapping>;

export const sourceRoutes = {
  'GET /admin/sources': {
    access: 'curator',
    summary: 'The saved layouts of files',
    reply: z.object({ items: z.array(mapping.extend({ id })) }),
  },
  'POST /admin/sources': {
    access: 'curator',
    summary: 'Save a layout, in place of any of that name and kind',
    body: mapping,
    status: 201,
    reply: z.object({ id }),
  },
  'DELETE /admin/sources/:id': {
    access: 'curator',
    summary: 'Forget a layout',
    params: byId,
    reply: ok,
  },
  'POST /admin/samples': {
    access: 'curator',
    summary: "A file's headers, each with its first different values. Nothing is kept",
    upload: importFileUpload,
    reply: z.object({
      columns: z.array(z.object({ header: z.string(), values: z.array(z.string()) })),
    }),
  },
} satisfies RouteTable;
