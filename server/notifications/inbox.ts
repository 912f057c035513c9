import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { DAY_MS } from '../../contract/calendar';
import { notification } from '../../contract/notifications';
import { INBOX_DAYS, LEAVER_TYPE } from '../../contract/notifications.rules';
import type { Locale } from '../../contract/rules';
import type { PageQuery } from '../../contract/shared';
import { iso } from '../admin/table';
import { batched, linesOf, rowsOf } from '../db/batched';
import { isAnyOf } from '../db/helpers';
import type { Db } from '../db/types';
import { signInAgain } from '../errors';
import { readCursor, rowsToFetch, toPage } from '../http/paging';
import { pageJson } from '../http/sharedItems';
import { users } from '../people/tables';
import { notifications } from './tables';
import { titleOf } from './wording';

const DROPPED_AT_ONCE = 10_000;
const CHARACTERS_KEPT = 30_000_000;

/** Of a notification and its user's row. */
export const isStillTheirs = sql`(users.status = 'active' or notifications.type = ${sql.raw(`'${LEAVER_TYPE}'`)})`;

export const actorName = sql<
  string | null
>`(select name from users actor where actor.id = notifications.actor_id)`;

const COLUMNS = {
  id: notifications.id,
  type: notifications.type,
  wording: notifications.wording,
  facts: notifications.facts,
  actor: actorName,
  targetRoute: notifications.targetRoute,
  readAt: sql<string | null>`${iso(notifications.readAt)}`,
  createdAt: iso(notifications.createdAt),
};

const rowIn = (line: string) => JSON.parse(line) as SelectResultFields<typeof COLUMNS>;

function itemJson(line: string, locale: Locale): string {
  const row = rowIn(line);
  const item = { ...row, id: String(row.id), title: titleOf(row, locale) };
  return JSON.stringify(notification.parse(item));
}

export function createInbox(db: Db) {
  const theirs = sql`from notifications where user_id = users.id and ${isStillTheirs}`;
  const unread = sql<number>`(select count(*)::int ${theirs} and read_at is null)`;

  const page = batched(db, 'inbox', { userId: 'uuid', before: 'bigint', rows: 'int' }, ask => {
    const lines = linesOf(
      COLUMNS,
      sql`${theirs} and notifications.id < ${ask.before} order by notifications.id desc limit ${ask.rows}`,
    );
    return rowsOf(
      { locale: users.locale, unread, lines },
      sql`from users where id = ${ask.userId}`,
    );
  });
  const count = batched(db, 'inbox_unread', { userId: 'uuid' }, ask =>
    rowsOf({ unread }, sql`from users where id = ${ask.userId}`),
  );

  // The app reads the inbox again each time that it comes into view, and wording an item is most of its cost.
  const worded = new LRUCache<string, string>({
    maxSize: CHARACTERS_KEPT,
    sizeCalculation: (json, key) => json.length + key.length,
  });

  function wordedOnce(line: string, locale: Locale): string {
    const key = locale + line;
    let json = worded.peek(key);
    if (!json) worded.set(key, (json = itemJson(line, locale)));
    return json;
  }

  async function countUnread(userId: string) {
    const [found] = await count({ userId });
    if (!found) throw signInAgain();
    return found;
  }

  return {
    countUnread,

    async pageJson(userId: string, { cursor, limit }: PageQuery): Promise<string> {
      const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
      const [inbox] = await page({ userId, before, rows: rowsToFetch(limit) });
      if (!inbox) throw signInAgain();
      const found = toPage(
        inbox.lines?.split('\n') ?? [],
        limit,
        line => rowIn(line).id,
        line => wordedOnce(line, inbox.locale),
      );
      return pageJson(found, { unread: inbox.unread });
    },

    async markRead(userId: string, { ids, upTo }: { ids?: string[]; upTo?: string }) {
      await db
        .update(notifications)
        .set({ readAt: new Date() })
        .where(
          and(
            eq(notifications.userId, userId),
            isNull(notifications.readAt),
            ids && isAnyOf(notifications.id, ids),
            upTo ? lte(notifications.id, Number(upTo)) : undefined,
          ),
        );
      return countUnread(userId);
    },
  };
}

/** Ids rise with time, so the oldest are found without an index of their own. */
export async function dropOldNotifications(db: Db): Promise<void> {
  const cutOff = new Date(Date.now() - INBOX_DAYS * DAY_MS);
  const oldest = sql`array(select id from notifications order by id limit ${DROPPED_AT_ONCE})`;
  for (;;) {
    const dropped = await db
      .delete(notifications)
      .where(and(sql`${notifications.id} = any(${oldest})`, lte(notifications.createdAt, cutOff)))
      .returning({ id: notifications.id });
    if (dropped.length === 0) return;
  }
}

/** Takes back what these people have not yet read about these routes, and any push or mail of it that is still waiting. */
export async function dropUnread(
  tx: Db,
  about: { userId: string; targetRoute: string }[],
): Promise<void> {
  await tx.execute(sql`delete from notifications
    using json_to_recordset(${JSON.stringify(about)}::text::json) as about("userId" uuid, "targetRoute" text)
    where user_id = "userId" and target_route = "targetRoute" and read_at is null`);
}
