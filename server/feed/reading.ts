/**
 * A page of the feed is two things. Which posts it has, their counts and the reader's likes are read each
 * time, in one query for all the requests that arrive together. What a post says never changes but for
 * the names in it, so that is kept as JSON, under a key that holds all that it depends on.
 */
import { eq, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Post } from '../../contract/feed';
import type { PageQuery } from '../../contract/shared';
import { iso } from '../admin/table';
import type { Caller } from '../auth/guard';
import type { Context } from '../context';
import { batched, READER } from '../db/batched';
import { isAnyOf } from '../db/helpers';
import { notFound } from '../errors';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import { hiddenFrom, personIn } from '../people/colleagues';
import { addressesEndAt, photoUrl } from '../photos/photos';
import { photos } from '../photos/tables';
import { posts } from './tables';

const MAX_CACHED_CHARACTERS = 16_000_000;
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

  /** Each is a post's JSON with no closing brace. */
  const contents = new LRUCache<string, string>({
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: text => text.length + 200,
  });

  async function readContents(ids: string[]): Promise<Map<string, string>> {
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
    return new Map(
      rows.map(({ photoId, ...row }) => {
        const content: Omit<Post, 'likeCount' | 'commentCount' | 'liked'> = {
          ...row,
          photoUrl: photoId && photoUrl(keys, photoId),
        };
        return [row.id, JSON.stringify(content).slice(0, -1)];
      }),
    );
  }

  /** A post that was deleted a moment ago is left out. */
  async function asJson({ namesVersion }: Caller, all: Counts[]): Promise<string[]> {
    const edition = `${namesVersion} ${addressesEndAt()}`;
    const known = all.map(([, seq]) => contents.get(`${seq} ${edition}`));
    const missing = all.flatMap(([id], at) => (known[at] ? [] : id));
    const read = missing.length > 0 ? await readContents(missing) : undefined;
    return all.flatMap(([id, seq, likeCount, commentCount, liked], at) => {
      const content = known[at] ?? read?.get(id);
      if (!content) return [];
      if (!known[at]) contents.set(`${seq} ${edition}`, content);
      return `${content},"likeCount":${likeCount},"commentCount":${commentCount},"liked":${String(liked)}}`;
    });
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
      return `{"items":[${(await asJson(caller, items)).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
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
