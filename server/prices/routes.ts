import { and, eq, sql, type SQL } from 'drizzle-orm';
import { priceRoutes } from '../../contract/prices';
import { gtinOf } from '../../contract/prices.rules';
import { iso, readTable } from '../admin/table';
import { logDeeds } from '../audit/log';
import type { App, Context } from '../context';
import { notFound } from '../errors';
import { addRoutes } from '../http/routes';
import { viewpointOf } from '../offers/pageCache';
import { merchants } from '../offers/tables';
import { createComparison, savingsAt } from './comparison';
import { feedJob, hasFeed, isDue, isLeased } from './feeds';
import { findProducts } from './search';
import { feeds } from './tables';

const ofFeed = <Value>(value: SQL) =>
  sql<Value | null>`(select ${value} from feeds where merchant_id = merchants.id)`;

const feedColumns = () => ({
  id: merchants.id,
  name: merchants.name,
  url: sql<string>`${merchants.priceFeedUrl}`,
  state: sql<
    'due' | 'fetching' | 'idle'
  >`coalesce(${ofFeed(sql`case when ${isLeased()} then 'fetching' when ${isDue()} then 'due' else 'idle' end`)}, 'due')`,
  fetchedAt: ofFeed<string>(iso(sql`fetched_at`)),
  triedAt: ofFeed<string>(iso(sql`tried_at`)),
  bytes: ofFeed<number>(sql`bytes::float8`),
  items: ofFeed<number>(sql`items`),
  quotes: ofFeed<number>(sql`quotes`),
  remark: ofFeed<string>(sql`remark`),
  error: ofFeed<string>(sql`error`),
});

export function servePrices(app: App, context: Context): void {
  const { database, jobs, upcItemDbUrl } = context;
  const compare = createComparison(database.searches);

  addRoutes(app, priceRoutes, {
    async 'GET /prices'({ query }) {
      const page = await findProducts(database.searches, query);
      return { ...page, items: await compare(page.items) };
    },

    async 'GET /prices/:id'({ caller, params }) {
      const [product] = await compare([params.id]);
      if (!product) throw notFound('product');
      return { ...product, savings: await savingsAt(context, viewpointOf(caller), product) };
    },

    async 'GET /barcodes/:code'({ params: { code } }) {
      const [product] = await compare([gtinOf(code)]);
      return {
        productKey: product?.productKey ?? null,
        lookUpUrl: `${upcItemDbUrl}/prod/trial/lookup?upc=${code}`,
      };
    },

    'GET /admin/feeds': ({ query }) =>
      readTable(
        database,
        {
          table: merchants,
          id: merchants.id,
          columns: feedColumns(),
          sorts: { name: { by: merchants.nameKey } },
          where: hasFeed,
        },
        query,
      ),

    'POST /admin/feeds/:id/fetch': ({ actor, params: { id } }) =>
      database.transaction(async tx => {
        const [merchant] = await tx
          .select()
          .from(merchants)
          .where(and(eq(merchants.id, id), hasFeed));
        if (!merchant) throw notFound('feed');
        await tx.update(feeds).set({ dueAt: new Date() }).where(eq(feeds.merchantId, id));
        await jobs.enqueue(tx, feedJob, {});
        await logDeeds(tx, actor, [
          { action: 'feed.fetch', subject: merchant.name, subjectId: id },
        ]);
        return { ok: true };
      }),
  });
}
