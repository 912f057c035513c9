import { and, eq, sql } from 'drizzle-orm';
import type { NewPost } from '../../contract/feed';
import type { Context } from '../context';
import type { Db } from '../db/types';
import { forbidden, notFound } from '../errors';
import { notify } from '../notifications/notify';
import { findNamed, hiddenFrom } from '../people/colleagues';
import type { Identity } from '../people/users';
import { madeBefore } from '../people/written';
import { claimPhotos } from '../photos/photos';
import { searchText } from '../search/words';
import { comments, credits, likes, posts } from './tables';

type Written = typeof posts | typeof comments;

export const isVisibleTo = (table: Written, { userId, companyId }: Identity) =>
  and(eq(table.companyId, companyId), sql`${table.authorId} <> all(${hiddenFrom(userId)})`);

/** Resolves to the post's id. */
export const addPost = (
  { database, keys }: Context,
  author: Identity,
  post: NewPost,
  idempotencyKey?: string,
) =>
  database.transaction(async tx => {
    const { userId: authorId, companyId } = author;
    const { text, photoId } = post;
    const requestHash = keys.hashRequest(JSON.stringify(post));
    const earlier = await madeBefore(tx, posts, authorId, idempotencyKey, requestHash);
    if (earlier) return earlier;

    const credited = await findNamed(tx, author, post.recipientIds, 'recipientIds');
    if (photoId) await claimPhotos(tx, authorId, [photoId], 'photoId');
    const id = crypto.randomUUID();
    await tx.insert(posts).values({
      ...{ id, companyId, authorId, idempotencyKey, requestHash, text, photoId },
      searchText: searchText(text),
      createdAt: new Date(),
    });
    if (credited.length > 0)
      await tx
        .insert(credits)
        .values(credited.map((person, position) => ({ postId: id, userId: person.id, position })));
    const notices = credited.map(person => ({
      userId: person.id,
      actorId: authorId,
      facts: {},
      targetRoute: `posts/${id}`,
    }));
    await notify(tx, 'credited', notices);
    return id;
  });

/** Picks one row. A comment's post is locked first, as when the post is deleted, so the two cannot deadlock. */
export const toDelete = (table: Written, id: string) =>
  and(
    eq(table.id, id),
    table === comments
      ? sql`exists (select from posts where posts.id = comments.post_id for no key update)`
      : undefined,
  );

export async function deleteOwn(
  db: Db,
  table: Written,
  reader: Identity,
  id: string,
): Promise<void> {
  const isIt = and(toDelete(table, id), isVisibleTo(table, reader));
  const deleted = await db
    .delete(table)
    .where(and(isIt, eq(table.authorId, reader.userId)))
    .returning({ id: table.id });
  if (deleted.length === 0)
    throw (await db.$count(table, isIt)) > 0
      ? forbidden()
      : notFound(table === posts ? 'post' : 'comment');
}

/** The lock makes a like that meets a deletion find no post, where its foreign key would fail. */
export async function setLike(
  db: Db,
  reader: Identity,
  postId: string,
  isLiked: boolean,
): Promise<void> {
  const { userId } = reader;
  const post = db
    .select({ id: posts.id })
    .from(posts)
    .where(and(eq(posts.id, postId), isVisibleTo(posts, reader)))
    .for('no key update');
  await db.execute(
    isLiked
      ? sql`insert into ${likes} select id, ${userId}, ${new Date()} from ${post} post on conflict do nothing`
      : sql`delete from ${likes} where post_id = ${post} and user_id = ${userId}`,
  );
}
