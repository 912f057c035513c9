/** Keeps each merchant's quotes equal to its feed. No request waits on this. */
import { and, eq, gt, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { HOUR_MS, MINUTE_MS } from '../../contract/calendar';
import { FRESH_FOR_MS, QUOTES_KEPT_MS } from '../../contract/prices.rules';
import type { Context } from '../context';
import { BATCH_SIZE } from '../db/helpers';
import type { Database } from '../db/types';
import { defineJob, type Worker } from '../jobs/queue';
import { merchants } from '../offers/tables';
import { FEED_LIMITS, FeedFault, type FeedLimits } from './download';
import { readFeed, type Catalog } from './readFeed';
import { dropQuotes, putQuotes } from './saveQuotes';
import { feeds, quotes } from './tables';

const RETRY_MS = 30 * MINUTE_MS;
/** Longer than a download may take. It is renewed with each batch after that. */
const LEASE_MS = 15 * MINUTE_MS;
/** So that one slow merchant holds up no other. */
const AT_ONCE = 3;
const RUN_MS = 5 * MINUTE_MS;
/** A delimited feed that was cut at a line's end shows it only by its size. */
const DOUBTED_FROM_ITEMS = 100;

const fromNow = (ms: number) => new Date(Date.now() + ms);

export const hasFeed = sql`${merchants.priceFeedUrl} is not null and not ${merchants.retired}`;
export const isLeased = () => sql`(${feeds.leasedUntil} > ${new Date()}) is true`;
export const isDue = () =>
  sql`(${feeds.dueAt} <= ${new Date()} or ${feeds.url} is distinct from ${merchants.priceFeedUrl})`;

/** Of any number of servers that ask, one gets a feed. */
const claimDueFeed = ({ transaction }: Database) =>
  transaction(async tx => {
    const [due] = await tx
      .select({
        merchantId: feeds.merchantId,
        url: sql<string>`${merchants.priceFeedUrl}`,
        items: feeds.items,
        doubtedItems: feeds.doubtedItems,
      })
      .from(feeds)
      .innerJoin(merchants, eq(merchants.id, feeds.merchantId))
      .where(and(hasFeed, isDue(), sql`not ${isLeased()}`))
      .orderBy(feeds.dueAt)
      .limit(1)
      .for('no key update', { of: feeds, skipLocked: true });
    if (!due) return undefined;
    const claim = {
      url: due.url,
      triedAt: new Date(),
      dueAt: fromNow(RETRY_MS),
      leasedUntil: fromNow(LEASE_MS),
    };
    await tx.update(feeds).set(claim).where(eq(feeds.merchantId, due.merchantId));
    return { ...due, ...claim };
  });

type Claim = NonNullable<Awaited<ReturnType<typeof claimDueFeed>>>;

async function dropWhere(
  database: Database,
  which: SQL | undefined,
  isKept: (id: string) => boolean = () => false,
) {
  for (let after: string | undefined, count = BATCH_SIZE; count === BATCH_SIZE;) {
    const page = await database.db
      .select({ id: quotes.id })
      .from(quotes)
      .where(and(which, after ? gt(quotes.id, after) : undefined))
      .orderBy(quotes.id)
      .limit(BATCH_SIZE);
    [after, count] = [page.at(-1)?.id, page.length];
    const gone = page.flatMap(({ id }) => (isKept(id) ? [] : id));
    if (gone.length > 0) await database.exclusively(tx => dropQuotes(tx, gone));
  }
}

async function applyCatalog(database: Database, claim: Claim, { facts, ids, batches }: Catalog) {
  const isIt = eq(feeds.merchantId, claim.merchantId);
  const [before, doubted] = [claim.items ?? 0, claim.doubtedItems ?? 0];
  if (
    before >= DOUBTED_FROM_ITEMS &&
    facts.items < before / 2 &&
    Math.abs(facts.items - doubted) > doubted / 20
  ) {
    await database.db.update(feeds).set({ doubtedItems: facts.items }).where(isIt);
    throw new FeedFault(
      `it has ${facts.items} items where it had ${before}, so it may be cut off. It is taken if it comes so again`,
    );
  }
  for await (const batch of batches()) {
    await database.exclusively(async tx => {
      await putQuotes(tx, batch, null);
      await tx
        .update(feeds)
        .set({ leasedUntil: fromNow(LEASE_MS) })
        .where(isIt);
    });
  }
  await dropWhere(database, eq(quotes.merchantId, claim.merchantId), id => ids.has(id));
  // A curator may have asked for it again meanwhile.
  const dueAt = sql`case when due_at = ${claim.dueAt} then ${new Date(claim.triedAt.getTime() + FRESH_FOR_MS)} else due_at end`;
  await database.db
    .update(feeds)
    .set({
      ...facts,
      dueAt,
      fetchedAt: claim.triedAt,
      error: null,
      doubtedItems: null,
      leasedUntil: null,
    })
    .where(isIt);
}

/** Safe to run at any time, and from several processes at once. */
export async function fetchDueFeeds(
  context: Context,
  limits: FeedLimits = FEED_LIMITS,
): Promise<void> {
  const { database, allowLoopbackLinks: allowLoopback } = context;
  await database.db.execute(sql`insert into ${feeds} (merchant_id, due_at)
    select id, ${new Date()} from ${merchants} where ${hasFeed} order by id on conflict do nothing`);
  const endsAt = Date.now() + RUN_MS;
  async function fetchInTurn() {
    for (let claim; Date.now() < endsAt && (claim = await claimDueFeed(database));) {
      const taken = claim;
      await readFeed({ ...taken, allowLoopback }, limits, catalog =>
        applyCatalog(database, taken, catalog),
      ).catch(async (cause: unknown) => {
        if (!(cause instanceof FeedFault))
          context.report('a price feed could not be applied', cause);
        const error =
          cause instanceof FeedFault ? cause.message : 'a fault on our side, which the log has';
        await database.db
          .update(feeds)
          .set({ error, leasedUntil: null })
          .where(eq(feeds.merchantId, taken.merchantId));
      });
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, fetchInTurn));
}

/** Replies already leave them out. */
export async function dropOldQuotes(database: Database): Promise<void> {
  const oldest = fromNow(-QUOTES_KEPT_MS);
  await dropWhere(database, lt(quotes.importedAt, oldest));
  const lapsed = await database.db
    .select()
    .from(feeds)
    .where(and(lt(feeds.fetchedAt, oldest), sql`not ${isLeased()}`));
  for (const { merchantId } of lapsed)
    await dropWhere(database, and(eq(quotes.merchantId, merchantId), isNull(quotes.importedAt)));
}

export const feedJob = defineJob<Record<string, never>>('price-feeds', {
  cron: '* * * * *',
  expireInSeconds: HOUR_MS / 1000,
  deleteAfterSeconds: HOUR_MS / 1000,
});

export const fetchFeeds = (context: Context): Worker =>
  feedJob.worker(() => fetchDueFeeds(context));
