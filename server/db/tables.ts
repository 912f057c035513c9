import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text } from 'drizzle-orm/pg-core';

export const instance = pgTable(
  'instance',
  {
    singleton: boolean('singleton').primaryKey().default(true),
    secretFingerprint: text('secret_fingerprint').notNull(),
    /** Rises with each import that changes merchants or offers, which retires cached pages. */
    catalogVersion: integer('catalog_version').notNull().default(0),
    /** A trigger changes it when anyone is renamed or erased, which retires cached posts. */
    namesVersion: text('names_version').notNull().default(''),
    /** The steps of upgrade.ts that this data has had. */
    upgrades: text('upgrades').array().notNull().default([]),
    /** Where this data was last opened. A restored copy is somewhere else. */
    place: text('place'),
    /** Someone was erased, and the embedded database's files may still hold them. */
    needsScrub: boolean('needs_scrub').notNull().default(false),
  },
  t => [check('instance_one_row', sql`${t.singleton}`)],
);
