import fs from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { embeddedStorage, scratchFolder } from '../../testing/storage';
import { wallets } from '../ledger/tables';
import { deployment } from '../testing/processes';
import { openEmbedded } from './embedded';

test('each commit syncs the write-ahead log to disk', async () => {
  const { dataDir } = embeddedStorage();
  const database = await openEmbedded(dataDir);
  const wal = join(dataDir, 'postgres/pg_wal');
  const walFiles = fs.readdirSync(wal).map(name => fs.statSync(join(wal, name)).ino);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let commit = 0; commit < 5; commit++) {
    fsync.mockClear();
    await database.db.insert(wallets).values({});
    expect(fsync.mock.calls.some(([fd]) => walFiles.includes(fs.fstatSync(fd).ino))).toBe(true);
  }
  await database.close();
});

test('a second server on the folder refuses to start, even while the first is frozen', async () => {
  const { launch } = await deployment();
  const first = await launch();
  process.kill(first.pid, 'SIGSTOP');
  await expect(launch()).rejects.toThrow('Another server is already using');
  process.kill(first.pid, 'SIGCONT');
  expect((await first.call('GET', '/health')).status).toBe(200);
});

test('a first start that was cut short does not spoil the folder', async () => {
  const folder = scratchFolder();
  fs.mkdirSync(join(folder, 'postgres.new'));
  fs.writeFileSync(join(folder, 'postgres.new/PG_VERSION'), '19');
  const database = await openEmbedded(folder);
  expect(await database.db.$count(wallets)).toBe(0);
  await database.close();
});

test('a full disk ends the server, which then starts again with nothing lost', async () => {
  const { launch } = await deployment();
  const server = await launch();
  const asha = await server.newEmployee();
  await asha.earn(5000);
  await server.fillDisk();
  await asha.call('PATCH', '/me', { locale: 'fr' }).catch(() => undefined);
  expect(await server.ended).toEqual({
    status: 1,
    output: expect.stringContaining('disk is full'),
  });
  expect((await (await launch()).actingAs(asha).get('/points')).balance).toBe(5000);
});
