import { customType, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createdAt } from '../db/columns';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** In the database, so that one backup holds everything and any server can serve them. */
export const logos = pgTable('logos', {
  /** A digest of the picture. */
  id: uuid('id').primaryKey(),
  png: bytes('png').notNull(),
  createdAt: createdAt(),
});
