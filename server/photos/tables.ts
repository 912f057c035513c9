import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, real, text, unique } from 'drizzle-orm/pg-core';
import { bytes, createdAt, id } from '../db/columns';
import { personId } from '../people/tables';

/** In the database, so that one backup holds everything and any server can serve them. */
export const photos = pgTable(
  'photos',
  {
    id: id(),
    ownerId: personId('owner_id'),
    idempotencyKey: text('idempotency_key'),
    jpeg: bytes('jpeg').notNull(),
    thumbnail: bytes('thumbnail').notNull(),
    ratio: real('ratio').notNull(),
    isUsed: boolean('is_used').notNull().default(false),
    createdAt: createdAt(),
  },
  t => [
    unique('photos_key').on(t.ownerId, t.idempotencyKey),
    index('photos_unused')
      .on(t.createdAt)
      .where(sql`not ${t.isUsed}`),
  ],
);
