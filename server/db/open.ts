import { CommandError } from '../errors';
import type { Keys } from '../keys';
import { instance } from './tables';
import type { Database } from './types';

export type Storage = { databaseUrl: string } | { dataDir: string };

/** Opens and migrates the database, and refuses one that was filled under another secret. */
export async function openDatabase(storage: Storage, keys: Keys): Promise<Database> {
  const database =
    'databaseUrl' in storage
      ? await (await import('./postgres')).openPostgres(storage.databaseUrl)
      : await (await import('./embedded')).openEmbedded(storage.dataDir);

  const { db } = database;
  await db.insert(instance).values({ secretFingerprint: keys.fingerprint }).onConflictDoNothing();
  const [stored] = await db.select().from(instance);
  if (stored?.secretFingerprint !== keys.fingerprint) {
    await database.close();
    throw new CommandError(
      'PERKS_SECRET is not the one that this data was stored under, so its gift cards could not be read. Start with the original secret.',
    );
  }
  return database;
}
