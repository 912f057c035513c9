import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text } from 'drizzle-orm/pg-core';

export const instance = pgTable(
  'instance',
  {
    singleton: boolean('singleton').primaryKey().default(true),
    secretFingerprint: text('secret_fingerprint').notNull(),
    /** Rises with each import that changes merchants or offers, which retires cached pages. */
    catalogVersion: integer('catalog_version').notNull().default(0),
  },
  t => [check('instance_one_row', sql`${t.singleton}`)],
);
