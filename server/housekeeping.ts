import { lte } from 'drizzle-orm';
import { eraseDueAccounts } from './account/erasure';
import { rateCounters, sessions, signInCodes } from './auth/tables';
import type { Context } from './context';
import type { Database } from './db/types';
import { defineJob } from './jobs/queue';
import { dropUnusedLogos } from './logos/logos';
import { remindOfHeldStock } from './restore/restore';

/** Safe to run at any time, and from several processes at once. */
export async function keepHouse(database: Database): Promise<void> {
  await eraseDueAccounts(database);
  for (const table of [sessions, signInCodes, rateCounters]) {
    await database.db.delete(table).where(lte(table.expiresAt, new Date()));
  }
  await dropUnusedLogos(database.db);
  await database.maintain?.();
}

const housekeeping = defineJob('housekeeping', { cron: '0 * * * *' });

export const doHousekeeping = (context: Context) =>
  housekeeping.worker(async () => {
    await keepHouse(context.database);
    await remindOfHeldStock(context);
  });
