/** Keeps the console's totals quick to read. They are right whether or not this has run. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { recountWallets } from './companies/outstanding';
import type { Context } from './context';
import { lockName } from './db/helpers';
import type { Database, Db } from './db/types';
import { defineJob } from './jobs/queue';
import { mergeHeadcounts } from './people/activity';

/** Safe to run at any time, and from several processes at once. */
export async function recount(database: Database): Promise<void> {
  const alone = <Result>(work: (tx: Db) => Promise<Result>) =>
    database.transaction(async tx => {
      await lockName(tx, 'recount');
      return work(tx);
    });
  await alone(mergeHeadcounts);
  while (await alone(recountWallets)) await nextTurn();
}

const job = defineJob('recount', { cron: '* * * * *', retryLimit: 0, deleteAfterSeconds: 3600 });

export const doRecount = ({ database }: Context) => job.worker(() => recount(database));
