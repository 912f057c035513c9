import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { REPORT_TYPES } from '../../contract/moderation.rules';
import { ads, messages } from '../ads/tables';
import { companyId } from '../companies/tables';
import { createdAt, id } from '../db/columns';
import { reviews } from '../dining/tables';
import { comments, posts } from '../feed/tables';
import { personId } from '../people/tables';

const target = (name: string, key: () => AnyPgColumn) =>
  uuid(name).references(key, { onDelete: 'cascade' });

/** A report copies nothing, and goes when what it reports does. */
export const reports = pgTable(
  'reports',
  {
    id: id(),
    companyId: companyId(),
    reporterId: personId('reporter_id'),
    type: text('type', { enum: REPORT_TYPES }).notNull(),
    targetId: uuid('target_id').notNull(),
    postId: target('post_id', () => posts.id),
    commentId: target('comment_id', () => comments.id),
    adId: target('ad_id', () => ads.id),
    messageId: target('message_id', () => messages.id),
    reviewId: target('review_id', () => reviews.id),
    reason: text('reason').notNull(),
    isOpen: boolean('is_open').notNull().default(true),
    createdAt: createdAt(),
  },
  t => [
    unique('reports_once').on(t.reporterId, t.targetId),
    index('reports_waiting')
      .on(t.companyId, t.createdAt, t.id)
      .where(sql`${t.isOpen}`),
    index('reports_of_post').on(t.postId),
    index('reports_of_comment').on(t.commentId),
    index('reports_of_ad').on(t.adId),
    index('reports_of_message').on(t.messageId),
    index('reports_of_review').on(t.reviewId),
    check(
      'reports_have_a_target',
      sql`${t.targetId} is not distinct from coalesce(${t.postId}, ${t.commentId}, ${t.adId}, ${t.messageId}, ${t.reviewId})`,
    ),
  ],
);
