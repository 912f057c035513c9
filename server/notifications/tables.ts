import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { NOTIFICATION_TYPES } from '../../contract/notifications.rules';
import { sessions } from '../auth/tables';
import { count, createdAt, instant } from '../db/columns';
import { personId, users } from '../people/tables';

export const notifications = pgTable(
  'notifications',
  {
    id: count('id').primaryKey().generatedAlwaysAsIdentity(),
    userId: personId('user_id'),
    type: text('type', { enum: NOTIFICATION_TYPES }).notNull(),
    /** Names a wording, so that the title can be in whatever language its reader has then. */
    wording: text('wording').notNull(),
    facts: jsonb('facts').notNull(),
    /** The colleague that the title names. Their name is not copied, and the row is erased with them. */
    actorId: uuid('actor_id').references(() => users.id, { onDelete: 'cascade' }),
    targetRoute: text('target_route').notNull(),
    /** A person gets one notification for each of these. */
    onceKey: text('once_key'),
    readAt: instant('read_at'),
    createdAt: createdAt(),
  },
  t => [
    index('notifications_newest').on(t.userId, t.id),
    index('notifications_unread')
      .on(t.userId, t.type)
      .where(sql`${t.readAt} is null`),
    uniqueIndex('notifications_once')
      .on(t.onceKey, t.userId)
      .where(sql`${t.onceKey} is not null`),
    index('notifications_by_actor')
      .on(t.actorId)
      .where(sql`${t.actorId} is not null`),
  ],
);

export const devices = pgTable('devices', {
  sessionId: uuid('session_id')
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  pushToken: text('push_token').notNull().unique(),
  platform: text('platform').notNull(),
});
