/** How a change reaches open sockets, on any server: PostgreSQL's NOTIFY, which is sent at commit. */
import { sql } from 'drizzle-orm';
import type { Db } from '../db/types';

/** A trigger sends on it too, when a session ends. */
export const CHANNEL = 'live';

/** Only ids, since NOTIFY takes less than 8,000 bytes. */
export interface Change {
  threadId: string;
  messageId?: string;
}

/** With no change, it only has these people's sockets check their sessions. */
export type Signal = { userIds: string[] } & (Change | { threadId?: undefined });

/** For a statement that publishes as it goes. */
export const publishing = (signals: Signal[]) =>
  sql`(select count(pg_notify(${CHANNEL}, value::text)) from json_array_elements(${JSON.stringify(signals)}::text::json))`;

export async function publish(tx: Db, signals: Signal[]): Promise<void> {
  if (signals.length > 0) await tx.execute(sql`select ${publishing(signals)}`);
}
