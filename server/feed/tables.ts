import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAt } from '../db/columns';
import { personId } from '../people/tables';
import { written } from '../people/written';
import { photos } from '../photos/tables';

const withText = () => ({
  ...written(),
  text: text('text').notNull(),
  searchText: text('search_text').notNull(),
});

/** Triggers keep the two counts, and delete a post's photo with it. */
export const posts = pgTable(
  'posts',
  {
    ...withText(),
    photoId: uuid('photo_id')
      .unique()
      .references(() => photos.id, { onDelete: 'cascade' }),
    likeCount: integer('like_count').notNull().default(0),
    commentCount: integer('comment_count').notNull().default(0),
  },
  t => [
    index('posts_newest').on(t.companyId, t.seq),
    unique('posts_key').on(t.authorId, t.idempotencyKey),
  ],
);

const postId = () =>
  uuid('post_id')
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });

export const credits = pgTable(
  'credits',
  { postId: postId(), userId: personId('user_id'), position: integer('position').notNull() },
  t => [primaryKey({ columns: [t.postId, t.userId] }), index('credits_by_user').on(t.userId)],
);

export const likes = pgTable(
  'likes',
  { postId: postId(), userId: personId('user_id'), createdAt: createdAt() },
  t => [
    primaryKey({ columns: [t.postId, t.userId] }),
    index('likes_by_user').on(t.userId, t.createdAt),
  ],
);

export const comments = pgTable(
  'comments',
  {
    ...withText(),
    postId: postId(),
    mentionUserIds: uuid('mention_user_ids').array().notNull(),
    /** Whose name stands at each mark in the text. See mentions.ts. */
    markedIds: uuid('marked_ids').array().notNull(),
  },
  t => [
    index('comments_by_post').on(t.postId, t.seq),
    index('comments_newest').on(t.companyId, t.seq),
    unique('comments_key').on(t.authorId, t.idempotencyKey),
  ],
);
