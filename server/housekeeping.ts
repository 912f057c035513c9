import { lte } from 'drizzle-orm';
import { eraseDueAccounts } from './account/deletion';
import { rateCounters, sessions, signInCodes } from './auth/tables';
import type { Database } from './db/types';

/** Safe to run at any time, and from several processes at once. */
export async function keepHouse({ db, maintain }: Database): Promise<void> {
  await eraseDueAccounts(db);
  for (const table of [sessions, signInCodes, rateCounters]) {
    await db.delete(table).where(lte(table.expiresAt, new Date()));
  }
  await maintain?.();
}
