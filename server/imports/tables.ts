import { jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import type { Mapping } from '../../contract/sources';
import { id } from '../db/columns';

export const sources = pgTable(
  'import_sources',
  {
    id: id(),
    kind: text('kind').notNull(),
    nameKey: text('name_key').notNull(),
    mapping: jsonb('mapping').$type<Mapping>().notNull(),
  },
  t => [unique('import_sources_name').on(t.kind, t.nameKey)],
);
