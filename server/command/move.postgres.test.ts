import { expect, onTestFinished, test } from 'vitest';
import { perks } from '../../testing/command';
import { embeddedStorage, queryOnce } from '../../testing/storage';
import { livedIn } from '../testing/everything';
import { deployment } from '../testing/processes';

const PATHS = [
  '/me',
  '/points',
  '/points/ledger',
  '/giftcard-orders',
  '/posts',
  '/ads',
  '/threads',
  '/bookings',
  '/restaurants?lat=13&lng=77',
  '/prices?q=kettle',
  '/notifications',
];

test('a pilot moves to PostgreSQL whole, with its sessions and its waiting mail, as a plain owner', async () => {
  const { launch, env, mailbox, storage } = await deployment();
  const owner = new URL(storage.databaseUrl);
  owner.username = `owner_${owner.pathname.slice(1)}`;
  owner.password = 'owner';
  await queryOnce(
    storage.databaseUrl,
    `create role ${owner.username} login password 'owner'; alter database ${owner.pathname.slice(1)} owner to ${owner.username}`,
  );
  const pilot = embeddedStorage();
  onTestFinished(pilot.remove);
  const embedded = { DATABASE_URL: '', PERKS_DATA_DIR: pilot.dataDir };

  const before = await launch(embedded);
  const { zubeida, product, photo } = await livedIn(before);
  await expect
    .poll(async () => JSON.stringify(await zubeida.get('/notifications')), { timeout: 20_000 })
    .toContain('Top seller');
  mailbox.relay.refusal = '5.7.1 Not now';
  const [{ restaurant, slotAt }] = await zubeida.all('/bookings');
  await zubeida.do('POST', '/bookings', {
    restaurantId: restaurant.id,
    slotAt: new Date(Date.parse(slotAt) + 1e7),
    partySize: 17,
  });
  const readAll = server => Promise.all(PATHS.map(server.actingAs(zubeida).get));
  const [seen, picture] = [await readAll(before), (await before.call('GET', photo.url)).body];

  const move = () =>
    perks(['move-to-postgres'], { ...env, DATABASE_URL: owner.href, PERKS_DATA_DIR: pilot.dataDir })
      .ended;
  expect((await move()).output).toContain('Another server is already using');
  await before.stop();
  mailbox.relay.refusal = undefined;
  expect(await move()).toMatchObject({
    status: 0,
    output: expect.stringMatching(/confirmed points: 4,150[^]*issued cards: 1\n/),
  });
  expect(await move()).toMatchObject({
    status: 1,
    output: expect.stringContaining('is not empty'),
  });

  const after = await launch({ DATABASE_URL: owner.href });
  expect([await readAll(after), (await after.call('GET', photo.url)).body]).toEqual([
    seen,
    picture,
  ]);
  const moved = after.actingAs(zubeida);
  await moved.earn(850);
  expect([
    (await moved.redeem(product.id, 500)).status,
    (await moved.get('/points')).balance,
  ]).toEqual([201, 0]);
  await expect
    .poll(() => JSON.stringify(mailbox.to('tables@zest.example')), { timeout: 20_000 })
    .toContain('table for 17');
  expect((await (await launch(embedded)).call('GET', '/health')).body.stockHeld).toBe(true);
}, 120_000);
