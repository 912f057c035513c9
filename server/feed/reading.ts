/** Which posts a page has, their counts and the reader's likes are read each time. What a post says changes only with the names in it. */
import { eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { post, type Post } from '../../contract/feed';
import type { PageQuery } from '../../contract/shared';
import { iso } from '../admin/table';
import type { Caller } from '../auth/guard';
import type { Context } from '../context';
import { batched, READER } from '../db/batched';
import { isAnyOf } from '../db/helpers';
import { notFound } from '../errors';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import { createSharedItems, pageJson } from '../http/sharedItems';
import { hiddenFrom, personIn } from '../people/colleagues';
import { addressesEndAt, photoUrl } from '../photos/photos';
import { photos } from '../photos/tables';
import { posts } from './tables';

const content = post.omit({ likeCount: true, commentCount: true, liked: true });
const cursorKey = z.int();

type Counts = [id: string, seq: number, likeCount: number, commentCount: number, liked: boolean];

/** The counts of the posts that `which` picks among those that the reader may see. */
const countsOf = ({ userId, companyId }: Record<keyof typeof READER, SQL>, which: SQL) => sql<
  Counts[]
>`(
  select coalesce(json_agg(json_build_array(id, seq, like_count,
    case when hidden = '{}' then comment_count
      else (select count(*) from comments where post_id = page.id and author_id <> all(hidden)) end,
    (select true from likes where post_id = page.id and user_id = ${userId}) is not null) order by seq desc), '[]')
  from (select ${hiddenFrom(userId)} as hidden offset 0) blocked,
    lateral (select id, seq, like_count, comment_count from posts
      where company_id = ${companyId} and author_id <> all(hidden) and ${which}) page)`;

export type Reader = ReturnType<typeof createReader>;

export function createReader({ database: { db }, keys }: Context) {
  const pages = batched(db, 'feed_pages', { ...READER, before: 'bigint', rows: 'int' }, ask =>
    countsOf(ask, sql`seq < ${ask.before} order by seq desc limit ${ask.rows}`),
  );
  const singles = batched(db, 'feed_posts', { ...READER, postId: 'uuid' }, ask =>
    countsOf(ask, sql`id = ${ask.postId}`),
  );

  const contents = createSharedItems(content, async ids => {
    const rows = await db
      .select({
        id: posts.id,
        author: personIn(posts.authorId),
        text: posts.text,
        photoId: posts.photoId,
        photoRatio: photos.ratio,
        recipients: sql<
          Post['recipients']
        >`(select coalesce(json_agg(${personIn(sql`user_id`)} order by position), '[]')
          from credits where post_id = posts.id)`,
        createdAt: iso(posts.createdAt),
      })
      .from(posts)
      .leftJoin(photos, eq(photos.id, posts.photoId))
      .where(isAnyOf(posts.id, ids));
    return rows.map(({ photoId, ...row }) => ({
      ...row,
      photoUrl: photoId && photoUrl(keys, photoId),
    }));
  });

  async function asJson({ namesVersion }: Caller, all: Counts[]) {
    const edition = `${namesVersion} ${addressesEndAt()}`;
    const said = await contents(all.map(([id, seq]) => ({ id, key: `${seq} ${edition}` })));
    return all.map(
      ([, , likeCount, commentCount, liked], at) =>
        said[at] &&
        `${said[at].slice(0, -1)},"likeCount":${likeCount},"commentCount":${commentCount},"liked":${String(liked)}}`,
    );
  }

  async function countsOfPost({ userId, companyId }: Caller, postId: string): Promise<Counts> {
    const [counts] = await singles({ userId, companyId, postId });
    if (!counts) throw notFound('post');
    return counts;
  }

  return {
    async pageJson(caller: Caller, { cursor, limit }: PageQuery): Promise<string> {
      const { userId, companyId } = caller;
      const before = readCursor(cursor, cursorKey) ?? Number.MAX_SAFE_INTEGER;
      const rows = await pages({ userId, companyId, before, rows: rowsToFetch(limit) });
      const { items, nextCursor } = toPage(
        rows,
        limit,
        ([, seq]) => seq,
        row => row,
      );
      return pageJson({ items: await asJson(caller, items), nextCursor });
    },

    async post(caller: Caller, postId: string): Promise<Post> {
      const [json] = await asJson(caller, [await countsOfPost(caller, postId)]);
      if (!json) throw notFound('post');
      return JSON.parse(json) as Post;
    },

    async liking(caller: Caller, postId: string) {
      const [id, , likeCount, , liked] = await countsOfPost(caller, postId);
      return { id, likeCount, liked };
    },
  };
}
