/** Commands that work on the data itself, with the server stopped. */
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { only } from '../db/helpers';
import { openDatabase, type Storage } from '../db/open';
import { instance } from '../db/tables';
import type { Database } from '../db/types';
import { CommandError } from '../errors';
import { UPGRADES } from '../features';
import { deriveKeys, type Keys } from '../keys';
import { replaceSecret } from '../replaceSecret';
import { moveData } from '../restore/move';
import { readEnvironment, serveVariables, storageOf } from './environment';

const { DATABASE_URL, PERKS_DATA_DIR, PERKS_SECRET } = serveVariables;

async function using<Result>(
  storage: Storage,
  keys: Keys,
  work: (database: Database) => Promise<Result>,
) {
  if ('dataDir' in storage && !existsSync(join(storage.dataDir, 'postgres')))
    throw new CommandError(
      `There is no data in ${storage.dataDir}. Set PERKS_DATA_DIR as the server has it.`,
    );
  const database = await openDatabase(storage, keys);
  return work(database).finally(database.close);
}

async function mustBeCurrent({ db }: Database): Promise<void> {
  const { upgrades, place } = only(await db.select().from(instance));
  if (place === null || Object.keys(UPGRADES).some(name => !upgrades.includes(name)))
    throw new CommandError(
      'Start and stop this version of the server on the data once, so that it is upgraded. Then try again.',
    );
}

export async function moveToPostgres(): Promise<void> {
  const env = readEnvironment({
    DATABASE_URL: z.string('is not set').pipe(DATABASE_URL.unwrap()),
    PERKS_DATA_DIR,
    PERKS_SECRET,
  });
  const keys = deriveKeys(env.PERKS_SECRET);
  const totals = await using({ dataDir: env.PERKS_DATA_DIR }, keys, async source => {
    await mustBeCurrent(source);
    return using({ databaseUrl: env.DATABASE_URL }, keys, target => moveData(source, target));
  });
  const lines = Object.entries(totals).map(
    ([name, total]) => `  ${name}: ${total.toLocaleString('en-IN')}`,
  );
  console.log(
    [
      'Moved, and every table checked against its source:',
      ...lines,
      `Start the server with this DATABASE_URL. Then delete ${env.PERKS_DATA_DIR}.`,
    ].join('\n'),
  );
}

export async function changeSecret(): Promise<void> {
  const env = readEnvironment({
    DATABASE_URL,
    PERKS_DATA_DIR,
    PERKS_SECRET,
    PERKS_NEW_SECRET: PERKS_SECRET,
  });
  if (env.PERKS_NEW_SECRET === env.PERKS_SECRET)
    throw new CommandError('PERKS_NEW_SECRET is the same as PERKS_SECRET.');
  const old = deriveKeys(env.PERKS_SECRET);
  const cards = await using(storageOf(env), old, async database => {
    await mustBeCurrent(database);
    return replaceSecret(database, old, deriveKeys(env.PERKS_NEW_SECRET));
  });
  console.log(
    `${cards} gift cards are now stored under the new secret, and every session has ended. Start the server with it as PERKS_SECRET.`,
  );
}
