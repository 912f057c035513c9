import fs from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../contract/calendar';
import { embeddedStorage } from '../../testing/storage';
import { keepHouse } from '../housekeeping';
import { addEntries } from '../ledger/entries';
import { advanceClock, startBackend } from '../testing/backend';

const storage = embeddedStorage();
const backend = await startBackend(storage);

const filesHolding = text =>
  fs
    .readdirSync(storage.dataDir, { recursive: true })
    .map(name => join(storage.dataDir, name))
    .filter(path => fs.statSync(path).isFile() && fs.readFileSync(path).includes(text));

test("after an erasure, no file that a backup would copy holds the person's email", async () => {
  const domain = await backend.company();
  const [leaver] = [
    await backend.signIn(`zyxleaver@${domain}`),
    await backend.signIn(`zyxstayer@${domain}`),
  ];
  const [{ wallet_id: walletId }] = await backend.query(
    `select wallet_id from users where id = '${leaver.user.id}'`,
  );
  await addEntries(backend.database.db, [
    {
      walletId,
      type: 'award',
      points: 1,
      reason: 'Well done, zyxleaver',
    },
  ]);
  // Statistics take a sample, and old log files are kept for reuse.
  for (const locale of ['fr', 'en', 'fr-CA']) {
    await leaver.call('PATCH', '/me', { locale });
    await backend.query('select pg_switch_wal()');
  }
  await keepHouse(backend.database);
  expect(filesHolding('zyxleaver').length).toBeGreaterThan(3);

  await leaver.call('POST', '/me/deletion-request');
  advanceClock(15 * DAY_MS);
  await keepHouse(backend.database);
  expect(filesHolding('zyxleaver')).toEqual([]);
  expect(filesHolding('zyxstayer')).not.toEqual([]);
  expect((await backend.signIn(`zyxstayer@${domain}`)).user.email).toBe(`zyxstayer@${domain}`);
});
