/** How every feature tells someone something: call `notify` in the transaction of the cause. */
import { sql, type SQL } from 'drizzle-orm';
import { inBatches } from '../db/helpers';
import type { Db } from '../db/types';
import { insertJobs } from '../jobs/queue';
import { alertMailJob, pushJob } from './jobs';
import { wordingOf, type FactsOf, type WordingName } from './wording';

export interface Content<Name extends WordingName> {
  facts: FactsOf<Name>;
  /** One of the app's link paths. */
  targetRoute: string;
  actorId?: string;
  /** Someone who has had a notification with this key gets no second one. */
  onceKey?: string;
}

/** A wallet whose owner was erased is told nothing. */
export type Notice<Name extends WordingName> = Content<Name> &
  ({ userId: string } | { walletId: string });

export interface Channels {
  /** It is mailed too, to those whose alerts are on. */
  byMail?: boolean;
  /** For a company-wide notification, whose pushes go after those meant for one person. */
  isBulk?: boolean;
}

const insertNotices = (name: WordingName, rows: SQL) => sql`
  insert into notifications (user_id, facts, target_route, actor_id, once_key, type, wording)
  select *, ${wordingOf(name).type}, ${name} from (${rows}) given
  on conflict (once_key, user_id) where once_key is not null do nothing
  returning id, user_id`;

/** It follows a step named `notice`. */
const pushNotices = (isBulk?: boolean) =>
  insertJobs(
    pushJob,
    sql`select jsonb_build_object('notificationId', notice.id, 'sessionId', session_id) from notice
      join sessions on sessions.user_id = notice.user_id join devices on session_id = sessions.id`,
    isBulk ? -1 : 0,
  );

/**
 * The `with` clauses that notify, for a cause that is one statement. `rows` selects a user's id, the facts,
 * the route, the actor and the once key.
 */
export function noticeSteps(
  name: WordingName,
  rows: SQL,
  { byMail, isBulk }: Channels = {},
): Record<string, SQL> {
  return {
    notice: insertNotices(name, rows),
    pushes: pushNotices(isBulk),
    ...(byMail && {
      mails: insertJobs(
        alertMailJob,
        sql`select jsonb_build_object('notificationId', id) from notice`,
      ),
    }),
  };
}

export async function notify<Name extends WordingName>(
  tx: Db,
  name: Name,
  notices: readonly Notice<Name>[],
  channels?: Channels,
): Promise<void> {
  for await (const batch of inBatches(notices)) {
    const rows = sql`
      select users.id, facts, "targetRoute", "actorId", "onceKey"
      from json_to_recordset(${JSON.stringify(batch)}::text::json) as batch(
        "userId" uuid, "walletId" uuid, facts jsonb, "targetRoute" text, "actorId" uuid, "onceKey" text),
      lateral (select id from users where id = "userId" union all select id from users where wallet_id = "walletId") users`;
    const steps = Object.entries(noticeSteps(name, rows, channels)).map(
      ([step, statement]) => sql`${sql.identifier(step)} as (${statement})`,
    );
    await tx.execute(sql`with ${sql.join(steps, sql`, `)} select`);
  }
}

/**
 * Keeps one unread row for each person and route: a notice takes the place of the one that is there. A row
 * with a once key is reworded instead, since its mail may still be waiting. The caller holds a lock on the route's subject.
 */
export async function notifyInPlace<Name extends WordingName>(
  tx: Db,
  name: Name,
  notices: readonly (Content<Name> & { userId: string })[],
): Promise<void> {
  if (notices.length === 0) return;
  const isUnread = sql`user_id = "userId" and target_route = "targetRoute" and type = ${wordingOf(name).type} and read_at is null`;
  await tx.execute(sql`
    with batch as (select * from json_to_recordset(${JSON.stringify(notices)}::text::json)
      as given("userId" uuid, facts jsonb, "targetRoute" text, "actorId" uuid)),
    outdated as (delete from notifications using batch where ${isUnread} and once_key is null),
    reworded as (update notifications set wording = ${name}, facts = batch.facts, created_at = now()
      from batch where ${isUnread} and once_key is not null returning id, user_id, target_route),
    added as (${insertNotices(
      name,
      sql`select "userId", facts, "targetRoute", "actorId", null::text from batch
        where ("userId", "targetRoute") not in (select user_id, target_route from reworded)`,
    )}),
    notice as (select id, user_id from reworded union all table added),
    pushes as (${pushNotices()})
    select`);
}
