/** What can be reported. */
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { formatFor } from '../../contract/format';
import type { ReportType } from '../../contract/moderation.rules';
import { isVisibleAd } from '../ads/reading';
import { lockAd, takeDown } from '../ads/selling';
import { ads, messages } from '../ads/tables';
import { findMessage } from '../ads/threads';
import type { Db } from '../db/types';
import { isVisibleReview } from '../dining/reviews';
import { reviews } from '../dining/tables';
import { notFound } from '../errors';
import { findComment } from '../feed/comments';
import { markedPeople, withNames } from '../feed/mentions';
import { isVisibleTo, toDelete } from '../feed/posts';
import { comments, posts } from '../feed/tables';
import type { Keys } from '../keys';
import type { Identity } from '../people/users';
import type { Written } from '../people/written';
import { photoUrl } from '../photos/photos';

export interface Content {
  author: string;
  text: string | null;
  paise?: number | null;
  photoIds?: (string | null)[];
  people?: Parameters<typeof withNames>[1];
}

interface Target {
  table: Written;
  column: `${ReportType}Id`;
  content: SQL<Content>;
  /** It throws unless the reader can see it. */
  mustSee: (db: Db, reader: Identity, id: string) => Promise<unknown>;
  /** Resolves to its author, unless there was nothing to remove. */
  remove: (
    tx: Db,
    id: string,
    allowed: SQL | undefined,
  ) => Promise<{ authorId: string } | undefined>;
}

const content = (table: string, fields: SQL) =>
  sql<Content>`json_build_object(${fields}, 'author', (select email from users where users.id = ${sql.raw(table)}.author_id))`;

const seenIf =
  (
    type: ReportType,
    table: Written,
    isVisible: (reader: Identity) => SQL | undefined,
  ): Target['mustSee'] =>
  async (db, reader, id) => {
    if ((await db.$count(table, and(eq(table.id, id), isVisible(reader)))) === 0)
      throw notFound(type);
  };

const deleting =
  (
    table: typeof posts | typeof comments | typeof messages | typeof reviews,
    which: (id: string) => SQL | undefined,
  ): Target['remove'] =>
  async (tx, id, allowed) =>
    (
      await tx
        .delete(table)
        .where(and(which(id), allowed))
        .returning({ authorId: table.authorId })
    )[0];

export const TARGETS = {
  post: {
    table: posts,
    column: 'postId',
    content: content('posts', sql`'text', posts.text, 'photoIds', array[posts.photo_id]`),
    mustSee: seenIf('post', posts, reader => isVisibleTo(posts, reader)),
    remove: deleting(posts, id => toDelete(posts, id)),
  },
  comment: {
    table: comments,
    column: 'commentId',
    content: content('comments', sql`'text', comments.text, 'people', ${markedPeople}`),
    mustSee: findComment,
    remove: deleting(comments, id => toDelete(comments, id)),
  },
  ad: {
    table: ads,
    column: 'adId',
    content: content(
      'ads',
      sql`'text', trim(e'\\n' from ads.title || e'\\n' || ads.description), 'paise', ads.price_paise, 'photoIds', ads.photo_ids`,
    ),
    mustSee: seenIf('ad', ads, isVisibleAd),
    async remove(tx, id, allowed) {
      const ad = await lockAd(tx, id, and(allowed, ne(ads.status, 'deleted')));
      await takeDown(tx, ad, { byAdmin: true });
      return ad;
    },
  },
  message: {
    table: messages,
    column: 'messageId',
    content: content('messages', sql`'text', messages.body, 'paise', messages.offer_paise`),
    mustSee: findMessage,
    // An admin reaches no message but a reported one.
    remove: deleting(messages, id =>
      and(eq(messages.id, id), sql`exists (select from reports where message_id = messages.id)`),
    ),
  },
  review: {
    table: reviews,
    column: 'reviewId',
    content: content(
      'reviews',
      sql`'text', trim(e'\\n' from (select name from restaurants where id = reviews.restaurant_id) || ' ' || repeat('★', reviews.stars) || e'\\n' || reviews.text)`,
    ),
    mustSee: seenIf('review', reviews, isVisibleReview),
    remove: deleting(reviews, id => eq(reviews.id, id)),
  },
} as const satisfies Record<ReportType, Target>;

export function shown(keys: Keys, { author, text, paise, photoIds = [], people }: Content) {
  const words = people && text ? withNames(text, people).text : text;
  return {
    author,
    text: [words, paise && formatFor('en').rupees(paise / 100)].filter(Boolean).join('\n'),
    photoUrls: photoIds.flatMap(id => (id ? photoUrl(keys, id) : [])),
  };
}
