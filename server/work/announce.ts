import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { inBatches } from '../db/helpers';
import type { Db } from '../db/types';
import { defineJob, type Jobs, type Worker } from '../jobs/queue';
import { addEntries } from '../ledger/entries';
import { broadcast, reword } from '../notifications/broadcast';
import { notify } from '../notifications/notify';
import { mergeQueuedEntries } from '../search/columns';
import type { Recipient } from './awards';
import { movePool } from './pool';
import { announcements, awards } from './tables';

/** Brings every inbox in line with an announcement that was made, edited or removed. */
export const announcementJob = defineJob<{ id: string; isNew: boolean }>('announcement', {
  atOnce: 4,
});

const noticeOf = (id: string) => ({ targetRoute: `work/${id}`, onceKey: `announcement ${id}` });

type NewAnnouncement = typeof announcements.$inferInsert & { id: string };

export async function announce(
  tx: Db,
  jobs: Jobs,
  announcement: NewAnnouncement,
  recipients: Recipient[],
) {
  const { id, companyId, title } = announcement;
  const createdAt = new Date();
  await movePool(tx, companyId, -recipients.reduce((sum, { points }) => sum + points, 0));
  await tx.insert(announcements).values({ ...announcement, createdAt });

  for await (const batch of inBatches(recipients)) {
    await tx.execute(sql`
      insert into ${awards} (company_id, announcement_id, created_at, user_id, points)
      select ${companyId}, ${id}, ${createdAt}, * from json_to_recordset(${JSON.stringify(batch)}::text::json) as batch("userId" uuid, points int)`);
    const paid = batch.filter(({ points }) => points > 0);
    await addEntries(
      tx,
      paid.map(({ walletId, points }) => ({ walletId, points, type: 'award', reason: title })),
    );
  }
  await mergeQueuedEntries(tx, 'awardees_search');
  // Under the same key as everyone else's, so that a recipient is told once.
  const notices = recipients.map(({ userId, points }) => ({
    userId,
    facts: { title, points },
    ...noticeOf(id),
  }));
  await notify(tx, 'awarded', notices);
  await jobs.enqueue(tx, announcementJob, { id, isNew: true });
}

export const spreadAnnouncements = ({ database: { db } }: Context): Worker =>
  announcementJob.worker(async ({ id, isNew }) => {
    const current = async () =>
      (await db.select().from(announcements).where(eq(announcements.id, id)))[0];
    const { onceKey, targetRoute } = noticeOf(id);
    const made = isNew ? await current() : undefined;
    if (made) {
      const news = new Map([[made.companyId, { facts: { title: made.title }, targetRoute }]]);
      await broadcast(db, made.kind === 'news' ? 'companyNews' : 'companyReward', onceKey, news);
    }
    // It may have changed while it was being told.
    const now = await current();
    await reword(db, onceKey, now && { title: now.title });
  });
