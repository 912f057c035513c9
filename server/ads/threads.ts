/** Reading threads and their messages. */
import { and, desc, eq, isNull, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Message, Thread } from '../../contract/chat';
import type { Page, PageQuery } from '../../contract/shared';
import { iso, readTable } from '../admin/table';
import type { Context } from '../context';
import type { Db } from '../db/types';
import { notFound } from '../errors';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import type { Keys } from '../keys';
import { notifications } from '../notifications/tables';
import { hiddenFrom } from '../people/colleagues';
import type { Identity } from '../people/users';
import { photoUrl } from '../photos/photos';
import { routeOf } from './news';
import { canTrade } from './reading';
import { messages, threads } from './tables';

const otherThan = (userId: string) =>
  sql<
    string | null
  >`(case when threads.buyer_id = ${userId} then threads.seller_id else threads.buyer_id end)`;

export const isThreadOf = ({ userId, companyId }: Identity) => sql`
  ((threads.buyer_id = ${userId} or threads.seller_id = ${userId}) and threads.company_id = ${companyId}
    and (${otherThan(userId)} = any(${hiddenFrom(userId)})) is not true)`;

export const canWriteTo = (userId: string) => canTrade(otherThan(userId), sql`threads.company_id`);

export const messageJson = sql<Message>`json_build_object('id', messages.id, 'threadId', thread_id, 'number', number,
  'kind', case when body is null then 'offer' else 'text' end, 'senderId', messages.author_id, 'body', body,
  'offerAmount', offer_paise / 100::float8, 'offerStatus', offer_status, 'replaced', is_replaced,
  'key', messages.idempotency_key, 'createdAt', ${iso(sql`messages.created_at`)})`;

export const seenBy = (userId: string, message: Message): Message =>
  message.senderId === userId ? message : { ...message, key: null };

const readBy = (userId: string) =>
  sql`case when threads.buyer_id = ${userId} then buyer_read else seller_read end`;

const unreadMessages = (userId: string) =>
  sql`from messages where thread_id = threads.id and author_id <> ${userId} and number > ${readBy(userId)}`;

/** A buyer's interest is unread until the seller opens it, though it is no message. */
const unreadBy = (userId: string) =>
  sql<number>`greatest((${readBy(userId)} < 0)::int, (select count(*)::int ${unreadMessages(userId)}))`;

/** The thread's own row settles most, and only the rest need their messages. */
const isUnreadBy = (userId: string) => sql`(${readBy(userId)} < 0
  or (${readBy(userId)} < last_number and (select true ${unreadMessages(userId)} limit 1)))`;

type AdRow = Omit<NonNullable<Thread['ad']>, 'photoUrl'> & { photoId: string | null };

const columnsFor = (userId: string) => ({
  id: threads.id,
  ad: sql<AdRow | null>`(select json_build_object('id', ads.id, 'title', title, 'price', price_paise / 100::float8,
      'status', case when status = 'sold' or ${canTrade(sql`ads.author_id`, sql`ads.company_id`)} then status else 'deleted' end,
      'photoId', photo_ids[1])
    from ads where ads.id = threads.ad_id)`,
  role: sql<Thread['role']>`case when threads.buyer_id = ${userId} then 'buyer' else 'seller' end`,
  other: sql<Thread['other']>`(select json_build_object('id', users.id, 'name', name,
      'hasLeft', status = 'left' or users.company_id <> threads.company_id)
    from users where users.id = ${otherThan(userId)})`,
  canWrite: canWriteTo(userId),
  lastMessage: sql<Message | null>`(select ${messageJson} from messages where thread_id = threads.id order by number desc limit 1)`,
  unread: unreadBy(userId),
  activeAt: iso(threads.activeAt),
});

const toThread = (
  keys: Keys,
  userId: string,
  row: Omit<Thread, 'ad'> & { ad: AdRow | null },
): Thread => ({
  ...row,
  ad: row.ad && { ...row.ad, photoUrl: row.ad.photoId && photoUrl(keys, row.ad.photoId) },
  lastMessage: row.lastMessage && seenBy(userId, row.lastMessage),
});

export async function listThreads(
  { database, keys }: Context,
  reader: Identity,
  query: PageQuery,
): Promise<Page<Thread>> {
  const page = await readTable(
    database,
    {
      table: threads,
      id: threads.id,
      columns: columnsFor(reader.userId),
      sorts: { latest: { by: threads.activeAt, order: 'desc' } },
      scope: isThreadOf(reader),
      searchIn: sql`''`,
    },
    { ...query, sort: 'latest' },
  );
  return { ...page, items: page.items.map(row => toThread(keys, reader.userId, row)) };
}

const isThis = (reader: Identity, id: string) => and(eq(threads.id, id), isThreadOf(reader));

export async function findThread(
  { database, keys }: Context,
  reader: Identity,
  id: string,
): Promise<Thread> {
  const [row] = await database.db
    .select(columnsFor(reader.userId))
    .from(threads)
    .where(isThis(reader, id));
  if (!row) throw notFound('thread');
  return toThread(keys, reader.userId, row);
}

export const countUnreadThreads = (db: Db, reader: Identity) =>
  db.$count(threads, and(isThreadOf(reader), isUnreadBy(reader.userId)));

export async function listMessages(
  db: Db,
  reader: Identity,
  threadId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Message>> {
  const before = readCursor(cursor, z.int32());
  if ((await db.$count(threads, isThis(reader, threadId))) === 0) throw notFound('thread');
  const rows = await db
    .select({ message: messageJson })
    .from(messages)
    .where(
      and(
        eq(messages.threadId, threadId),
        before === undefined ? undefined : lt(messages.number, before),
      ),
    )
    .orderBy(desc(messages.number))
    .limit(rowsToFetch(limit));
  return toPage(
    rows,
    limit,
    ({ message }) => message.number,
    ({ message }) => seenBy(reader.userId, message),
  );
}

export async function findMessage(db: Db, reader: Identity, id: string): Promise<Message> {
  const [row] = await db
    .select({ message: messageJson })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(and(eq(messages.id, id), isThreadOf(reader)));
  if (!row) throw notFound('message');
  return seenBy(reader.userId, row.message);
}

/** For those who are already known to be their threads' people. */
export function messagesById(db: Db) {
  const find = db
    .select({ message: messageJson })
    .from(messages)
    .where(sql`${messages.id} = any(${sql.placeholder('ids')}::uuid[])`)
    .prepare('messages_by_id');
  return async (ids: readonly string[]) => {
    const found = new Map(
      (await find.execute({ ids })).map(({ message }) => [message.id, message]),
    );
    return ids.map(id => found.get(id));
  };
}

/** Once nothing is left unread, its row in the inbox is read too. */
export const markRead = (
  { database }: Context,
  reader: Identity,
  id: string,
  upTo: number | undefined,
) =>
  database.transaction(async tx => {
    const { userId } = reader;
    const reach = sql`least(last_number, ${upTo ?? null}::int)`;
    const [thread] = await tx
      .update(threads)
      .set({
        buyerRead: sql`greatest(buyer_read, case when buyer_id = ${userId} then ${reach} end)`,
        sellerRead: sql`greatest(seller_read, case when seller_id = ${userId} then ${reach} end)`,
      })
      .where(isThis(reader, id))
      .returning({ id: threads.id });
    if (!thread) throw notFound('thread');
    const [{ unread } = { unread: 0 }] = await tx
      .select({ unread: unreadBy(userId) })
      .from(threads)
      .where(eq(threads.id, id));
    if (unread === 0)
      await tx
        .update(notifications)
        .set({ readAt: new Date() })
        .where(
          and(
            eq(notifications.userId, userId),
            eq(notifications.targetRoute, routeOf(id)),
            isNull(notifications.readAt),
          ),
        );
    return { id, unread };
  });

/** Both of their people have been erased. */
export async function dropEmptyThreads(db: Db): Promise<void> {
  await db.delete(threads).where(and(isNull(threads.buyerId), isNull(threads.sellerId)));
}
