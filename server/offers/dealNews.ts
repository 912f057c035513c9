/** Tells people of offers that have gone live for the first time, at most once a day. */
import { desc, eq, sql } from 'drizzle-orm';
import { daysFromToday } from '../../contract/calendar';
import { companies } from '../companies/tables';
import type { Context } from '../context';
import { inBatches, isAnyOf } from '../db/helpers';
import type { Db } from '../db/types';
import { defineJob, type Worker } from '../jobs/queue';
import { broadcast } from '../notifications/broadcast';
import { announceNearby } from './nearby';
import { merchants, offers, unannouncedOffers } from './tables';
import { isLive } from './visibility';

export const dealNews = defineJob<Record<string, never>>('deal-news');

export async function awaitAnnouncement(tx: Db, offerIds: string[]): Promise<void> {
  if (offerIds.length === 0) return;
  await tx.execute(
    sql`insert into ${unannouncedOffers} select unnest(${sql.param(offerIds)}::uuid[])`,
  );
}

/** Safe to repeat. Housekeeping calls it too, for offers whose first day has come. */
export async function announceDeals(db: Db): Promise<void> {
  const today = daysFromToday(0);
  const fresh = await db
    .select({
      id: offers.id,
      companyIds: offers.companyIds,
      discount: offers.discountText,
      merchant: merchants.name,
      lat: offers.lat,
    })
    .from(unannouncedOffers)
    .innerJoin(offers, eq(offers.id, unannouncedOffers.offerId))
    .innerJoin(merchants, eq(merchants.id, offers.merchantId))
    .where(isLive({ today, lastExpiry: new Date().toISOString() }))
    .orderBy(desc(offers.featured), desc(offers.seq));

  // The title names the first offer that a company can see, and counts the others.
  const EVERYONE = '';
  const seen = new Map<string, { first: number; count: number }>();
  fresh.forEach(({ companyIds }, at) => {
    for (const id of companyIds.length > 0 ? companyIds : [EVERYONE]) {
      const { first = at, count = 0 } = seen.get(id) ?? {};
      seen.set(id, { first, count: count + 1 });
    }
  });
  const all = fresh.length > 0 ? await db.select({ id: companies.id }).from(companies) : [];
  const news = all.flatMap(company => {
    const parts = [company.id, EVERYONE].flatMap(id => seen.get(id) ?? []);
    const named = fresh[Math.min(...parts.map(({ first }) => first))];
    if (!named) return [];
    const others = parts.reduce((sum, { count }) => sum + count, -1);
    const facts = { merchant: named.merchant, discount: named.discount, others };
    return [
      [company.id, { facts, targetRoute: others > 0 ? 'offers' : `offers/${named.id}` }] as const,
    ];
  });
  const located = fresh.flatMap(({ id, lat }) => (lat === null ? [] : id));
  const toldNearby = await announceNearby(db, located, today);
  // Someone who has just heard of all these offers as nearby ones does not hear of them twice.
  if (news.length > 0)
    await broadcast(
      db,
      'newDeals',
      `deals ${today}`,
      new Map(news),
      (userId, { facts }) => (toldNearby.get(userId) ?? 0) > facts.others,
    );

  for await (const batch of inBatches(fresh.map(({ id }) => id))) {
    await db.delete(unannouncedOffers).where(isAnyOf(unannouncedOffers.offerId, batch));
  }
  await db
    .delete(unannouncedOffers)
    .where(sql`exists (select from offers where id = offer_id and expires_on < ${today})`);
}

export const tellOfDeals = ({ database }: Context): Worker =>
  dealNews.worker(() => announceDeals(database.db));
