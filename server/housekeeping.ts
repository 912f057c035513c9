import { lte } from 'drizzle-orm';
import { eraseDueAccounts } from './account/erasure';
import { dropEmptyThreads } from './ads/threads';
import { rateCounters, sessions, signInCodes } from './auth/tables';
import { dropOldUnmatched } from './cashback/unmatched';
import type { Context } from './context';
import type { Database } from './db/types';
import { dropUnusedMenus } from './dining/menus';
import { remindOfExpiry } from './giftcards/reminders';
import { defineJob } from './jobs/queue';
import { dropUnusedLogos } from './logos/logos';
import { dropOldNotifications } from './notifications/inbox';
import { announceDeals } from './offers/dealNews';
import { dropUnusedPhotos } from './photos/photos';
import { dropOldQuotes } from './prices/feeds';
import { remindOfHeldStock } from './restore/restore';

/** Safe to run at any time, and from several processes at once. */
export async function keepHouse(database: Database): Promise<void> {
  await eraseDueAccounts(database);
  for (const table of [sessions, signInCodes, rateCounters]) {
    await database.db.delete(table).where(lte(table.expiresAt, new Date()));
  }
  await dropOldNotifications(database.db);
  await dropEmptyThreads(database.db);
  await dropUnusedPhotos(database.db);
  await dropUnusedLogos(database.db);
  await dropUnusedMenus(database.db);
  await dropOldUnmatched(database.db);
  await dropOldQuotes(database);
  await database.maintain?.();
}

/** On each Indian hour. */
const housekeeping = defineJob('housekeeping', { cron: '30 * * * *' });

export const doHousekeeping = (context: Context) =>
  housekeeping.worker(async () => {
    await keepHouse(context.database);
    await announceDeals(context.database.db);
    await remindOfExpiry(context.database.db);
    await remindOfHeldStock(context);
  });
