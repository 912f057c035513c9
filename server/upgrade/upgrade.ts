import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { only } from '../db/helpers';
import { instance } from '../db/tables';
import type { Db } from '../db/types';
import type { Keys } from '../keys';

/** The part of a migration that SQL cannot do. It may give something that the operator must know. */
export type Upgrade = (tx: Db, keys: Keys) => Promise<unknown>;

/** Runs, once each and in order, the steps that this data has not had. Their names are a stored format. */
export async function upgradeData(
  { database, keys, warn }: Context,
  steps: Record<string, Upgrade>,
): Promise<void> {
  for (const [name, step] of Object.entries(steps)) {
    const news = await database.exclusively(async tx => {
      if (only(await tx.select().from(instance)).upgrades.includes(name)) return undefined;
      await tx.update(instance).set({ upgrades: sql`array_append(${instance.upgrades}, ${name})` });
      return step(tx, keys);
    });
    if (typeof news === 'string') warn(news);
  }
}
