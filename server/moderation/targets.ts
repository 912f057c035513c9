/** What can be reported. Each has an `id`, a `company_id` and an `author_id`. */
import { sql, type SQL } from 'drizzle-orm';
import type { ReportType } from '../../contract/moderation.rules';
import type { Db } from '../db/types';
import { notFound } from '../errors';
import { findComment } from '../feed/comments';
import { markedPeople, withNames } from '../feed/mentions';
import { isVisibleTo } from '../feed/posts';
import { comments, posts } from '../feed/tables';
import type { Keys } from '../keys';
import type { Identity } from '../people/users';
import { photoUrl } from '../photos/photos';

export interface Content {
  author: string;
  text: string;
  photoId?: string | null;
  people?: Parameters<typeof withNames>[1];
}

const content = (table: string, more: SQL) =>
  sql<Content>`json_build_object('text', ${sql.raw(table)}.text, ${more},
    'author', (select email from users where users.id = ${sql.raw(table)}.author_id))`;

export const TARGETS = {
  post: {
    table: posts,
    column: 'postId',
    content: content('posts', sql`'photoId', posts.photo_id`),
    async mustSee(db: Db, reader: Identity, id: string) {
      if (
        (await db.$count(posts, sql`${posts.id} = ${id} and ${isVisibleTo(posts, reader)}`)) === 0
      )
        throw notFound('post');
    },
  },
  comment: {
    table: comments,
    column: 'commentId',
    content: content('comments', sql`'people', ${markedPeople}`),
    mustSee: findComment,
  },
} as const satisfies Record<ReportType, unknown>;

export const shown = (keys: Keys, { author, text, photoId, people }: Content) => ({
  author,
  text: people ? withNames(text, people).text : text,
  photoUrl: photoId ? photoUrl(keys, photoId) : null,
});
