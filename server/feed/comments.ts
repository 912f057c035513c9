import { and, asc, desc, eq, gt, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Comment, CommentsQuery, NewComment } from '../../contract/feed';
import type { Page } from '../../contract/shared';
import { iso } from '../admin/table';
import type { Context } from '../context';
import type { Db } from '../db/types';
import { notFound } from '../errors';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import { notify } from '../notifications/notify';
import { findNamed, personIn } from '../people/colleagues';
import type { Identity } from '../people/users';
import { madeBefore } from '../people/written';
import { searchText } from '../search/words';
import { markedPeople, markMentions, withNames } from './mentions';
import { isVisibleTo } from './posts';
import { comments, posts } from './tables';

const visiblePost = (db: Db, reader: Identity, postId: string) =>
  db
    .select({ authorId: posts.authorId })
    .from(posts)
    .where(and(eq(posts.id, postId), isVisibleTo(posts, reader)));

const selectComments = (db: Db) =>
  db
    .select({
      id: comments.id,
      seq: comments.seq,
      postId: comments.postId,
      author: personIn(sql`comments.author_id`),
      text: comments.text,
      mentionUserIds: comments.mentionUserIds,
      people: markedPeople,
      createdAt: iso(comments.createdAt),
    })
    .from(comments);

const toComment = (row: Awaited<ReturnType<typeof selectComments>>[number]): Comment => ({
  ...row,
  ...withNames(row.text, row.people),
});

export async function listComments(
  db: Db,
  reader: Identity,
  postId: string,
  { order, cursor, limit }: CommentsQuery,
): Promise<Page<Comment>> {
  const last = readCursor(cursor, z.int());
  const [isBeyond, direction] = order === 'newest' ? [lt, desc] : [gt, asc];
  if ((await visiblePost(db, reader, postId)).length === 0) throw notFound('post');
  const rows = await selectComments(db)
    .where(
      and(
        eq(comments.postId, postId),
        isVisibleTo(comments, reader),
        last === undefined ? undefined : isBeyond(comments.seq, last),
      ),
    )
    .orderBy(direction(comments.seq))
    .limit(rowsToFetch(limit));
  return toPage(rows, limit, row => row.seq, toComment);
}

export async function findComment(db: Db, reader: Identity, id: string): Promise<Comment> {
  const [row] = await selectComments(db).where(
    and(eq(comments.id, id), isVisibleTo(comments, reader)),
  );
  if (!row || (await visiblePost(db, reader, row.postId)).length === 0) throw notFound('comment');
  return toComment(row);
}

export const addComment = (
  { database, keys }: Context,
  author: Identity,
  postId: string,
  comment: NewComment,
  idempotencyKey?: string,
) =>
  database.transaction(async tx => {
    const { userId: authorId, companyId } = author;
    const requestHash = keys.hashRequest(JSON.stringify([postId, comment]));
    const earlier = await madeBefore(tx, comments, authorId, idempotencyKey, requestHash);
    if (earlier) return findComment(tx, author, earlier);
    const [post] = await visiblePost(tx, author, postId).for('no key update');
    if (!post) throw notFound('post');

    const mentioned = await findNamed(
      tx,
      author,
      comment.mentionUserIds,
      'mentionUserIds',
      post.authorId,
    );
    const mentionUserIds = mentioned.map(person => person.id);
    const { text, markedIds } = markMentions(comment.text, mentioned);
    const id = crypto.randomUUID();
    await tx.insert(comments).values({
      ...{
        id,
        postId,
        companyId,
        authorId,
        idempotencyKey,
        requestHash,
        text,
        markedIds,
        mentionUserIds,
      },
      searchText: searchText(text),
      createdAt: new Date(),
    });

    const to = (userId: string) => ({
      userId,
      actorId: authorId,
      facts: {},
      targetRoute: `posts/${postId}?comment=${id}`,
    });
    await notify(tx, 'mentioned', mentionUserIds.map(to));
    if (![authorId, ...mentionUserIds].includes(post.authorId))
      await notify(tx, 'commented', [to(post.authorId)]);
    return findComment(tx, author, id);
  });
