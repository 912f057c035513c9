import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { bytes, createdAt } from '../db/columns';

/** In the database, so that one backup holds everything and any server can serve them. */
export const logos = pgTable('logos', {
  /** A digest of the picture. */
  id: uuid('id').primaryKey(),
  png: bytes('png').notNull(),
  createdAt: createdAt(),
});
