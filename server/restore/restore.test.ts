import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { perks } from '../../testing/command';
import { onPostgres, OPERATOR_TOKEN, postgresStorage, scratchFolder } from '../../testing/storage';
import { refusal } from '../testing/backend';
import { deployment } from '../testing/processes';

/** The manual's steps. Restoring gives the settings that the next server needs. */
function backUp({ databaseUrl, dataDir }) {
  const file = join(scratchFolder(), 'backup');
  if (onPostgres) execFileSync('pg_dump', ['--format', 'custom', '--file', file, databaseUrl]);
  else execFileSync('tar', ['-czf', file, '-C', dataDir, '.']);
  return async function restore() {
    if (onPostgres) {
      const copy = await postgresStorage(process.env.TEST_DATABASE_URL);
      onTestFinished(copy.remove);
      execFileSync('pg_restore', [
        '--no-owner',
        '--exit-on-error',
        '--dbname',
        copy.databaseUrl,
        file,
      ]);
      return { DATABASE_URL: copy.databaseUrl };
    }
    fs.rmSync(dataDir, { recursive: true });
    fs.mkdirSync(dataDir);
    execFileSync('tar', ['-xzf', file, '-C', dataDir]);
    return {};
  };
}

test('a restored copy ends every session, and sells none of its stock until it is released', async () => {
  const { launch, storage } = await deployment();
  let server = await launch();
  const asha = await server.newEmployee();
  const cards = await server.cards(2);
  const { id } = await asha.product(cards[0].brand);
  await asha.earn(5000);
  await server.stop();
  const restore = backUp(storage);

  // A restart, and a backup, are no restore.
  server = await launch();
  expect((await server.actingAs(asha).redeem(id, 500)).body.code).toBe(cards[0].code);
  await server.actingAs(asha).call('POST', '/auth/sign-out');
  expect((await server.stop()).output).not.toMatch(/restored|held/);

  const settings = await restore();
  server = await launch(settings);
  await server.printed(/restored copy[^]*2 gift cards are held.*perks release-stock/);
  await server.stop();
  server = await launch(settings);
  await server.printed(/2 gift cards are held/);
  expect((await server.call('GET', '/health')).body).toEqual({ ok: true, stockHeld: true });
  expect((await server.actingAs(asha).call('GET', '/giftcard-orders')).status).toBe(401);
  expect((await server.refresh(asha.refreshToken)).status).toBe(401);

  const luc = await server.newEmployee();
  await luc.earn(10_000);
  await server.load(
    'giftcards',
    cards.map(card => ({ ...card, status: 'active' })),
  );
  expect(await luc.redeem(id, 500)).toMatchObject(refusal(409, 'out_of_stock'));

  await server.load('giftcards', [{ ...cards[0], status: 'withdrawn' }]);
  const release = perks(['release-stock'], {
    PERKS_URL: server.url,
    PERKS_OPERATOR_TOKEN: OPERATOR_TOKEN,
  });
  expect(await release.ended).toEqual({ status: 0, output: '2 gift cards are no longer held.\n' });
  expect((await luc.redeem(id, 500)).body.code).toBe(cards[1].code);
  expect(await luc.redeem(id, 500)).toMatchObject(refusal(409, 'out_of_stock'));
  expect((await server.call('GET', '/health')).body).toEqual({ ok: true });
});
