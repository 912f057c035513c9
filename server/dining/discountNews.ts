/** Tells people of a restaurant's discount when it is better than any before, at most once a day. */
import { desc, sql } from 'drizzle-orm';
import { daysFromToday } from '../../contract/calendar';
import { companies } from '../companies/tables';
import type { Context } from '../context';
import { updateMany } from '../db/helpers';
import { defineJob, type Worker } from '../jobs/queue';
import { broadcast } from '../notifications/broadcast';
import { hasNewDiscount, restaurants } from './tables';

export const discountNews = defineJob<Record<string, never>>('dining-news');

export const tellOfDiscounts = ({ database }: Context): Worker =>
  discountNews.worker(async () => {
    const { db } = database;
    const { id, name, discountBasisPoints } = restaurants;
    const fresh = await db
      .select({ id, name, basisPoints: sql<number>`${discountBasisPoints}` })
      .from(restaurants)
      .where(hasNewDiscount)
      .orderBy(desc(discountBasisPoints), id);
    const [best, ...others] = fresh;
    if (!best) return;

    const news = {
      facts: { restaurant: best.name, percent: best.basisPoints / 100, others: others.length },
      targetRoute: others.length > 0 ? 'restaurants' : `restaurants/${best.id}`,
    };
    const all = await db.select({ id: companies.id }).from(companies);
    const byCompany = new Map(all.map(company => [company.id, news]));
    await broadcast(db, 'diningDiscounts', `dining ${daysFromToday(0)}`, byCompany);
    // In turn with imports, which lock these rows in another order.
    await database.exclusively(tx =>
      updateMany(tx, restaurants, fresh, row => ({
        id: row.id,
        announcedBasisPoints: row.basisPoints,
      })),
    );
  });
