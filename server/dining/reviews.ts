import { and, eq, sql } from 'drizzle-orm';
import type { NewReview } from '../../contract/dining';
import type { PageQuery } from '../../contract/shared';
import { iso, readTable } from '../admin/table';
import { only } from '../db/helpers';
import type { Database, Db } from '../db/types';
import { forbidden, notFound } from '../errors';
import { hiddenFrom, personIn } from '../people/colleagues';
import type { Identity } from '../people/users';
import { searchText } from '../search/words';
import { findRestaurant } from './restaurants';
import { reviews } from './tables';

const COLUMNS = {
  id: reviews.id,
  author: personIn(sql`reviews.author_id`),
  stars: reviews.stars,
  text: reviews.text,
  createdAt: iso(reviews.createdAt),
};

export const isVisibleReview = ({ userId, companyId }: Identity) =>
  and(eq(reviews.companyId, companyId), sql`${reviews.authorId} <> all(${hiddenFrom(userId)})`);

export async function listReviews(
  database: Database,
  reader: Identity,
  restaurantId: string,
  query: PageQuery,
) {
  const page = await readTable(
    database,
    {
      table: reviews,
      id: reviews.id,
      searchIn: sql`${reviews.searchText}`,
      columns: COLUMNS,
      sorts: { newest: { by: reviews.createdAt, order: 'desc' } },
      scope: and(eq(reviews.restaurantId, restaurantId), isVisibleReview(reader)),
    },
    { ...query, sort: 'newest' },
  );
  if (page.items.length === 0) await findRestaurant(database.db, restaurantId);
  return page;
}

export async function findOwnReview(db: Db, { userId }: Identity, restaurantId: string) {
  const [review] = await db
    .select(COLUMNS)
    .from(reviews)
    .where(and(eq(reviews.authorId, userId), eq(reviews.restaurantId, restaurantId)));
  return review ?? null;
}

export const saveReview = (
  database: Database,
  author: Identity,
  restaurantId: string,
  { stars, text }: NewReview,
) =>
  database.transaction(async tx => {
    const { name } = await findRestaurant(tx, restaurantId);
    const before = await findOwnReview(tx, author, restaurantId);
    // New words can be reported again. A report that is waiting stays.
    if (before && before.text !== text)
      await tx.execute(sql`delete from reports where review_id = ${before.id} and not is_open`);
    const set = {
      stars,
      text,
      companyId: author.companyId,
      searchText: searchText(name, text),
      createdAt: new Date(),
    };
    return only(
      await tx
        .insert(reviews)
        .values({ ...set, authorId: author.userId, restaurantId, requestHash: '' })
        .onConflictDoUpdate({ target: [reviews.authorId, reviews.restaurantId], set })
        .returning(COLUMNS),
    );
  });

export async function deleteReview(db: Db, reader: Identity, id: string): Promise<void> {
  const deleted = await db
    .delete(reviews)
    .where(and(eq(reviews.id, id), eq(reviews.authorId, reader.userId)))
    .returning({ id: reviews.id });
  if (deleted.length > 0) return;
  const isColleagues = await db.$count(reviews, and(eq(reviews.id, id), isVisibleReview(reader)));
  throw isColleagues ? forbidden() : notFound('review');
}
