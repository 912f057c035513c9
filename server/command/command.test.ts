import fs from 'node:fs';
import net from 'node:net';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { perks } from '../../testing/command';
import { OPERATOR_TOKEN, scratchFolder } from '../../testing/storage';
import { deployment } from '../testing/processes';

test("the docs' example files take a user from sign-in to a card that outlives a restart", async () => {
  const { launch } = await deployment();
  const server = await launch();
  const env = { PERKS_URL: server.url, PERKS_OPERATOR_TOKEN: OPERATOR_TOKEN };
  const send = (...args) => perks(['import', ...args], env).ended;
  for (const kind of ['companies', 'people', 'staff', 'merchants', 'offers', 'giftcards']) {
    expect(await send(kind, `docs/examples/${kind}.csv`)).toEqual({
      status: 0,
      output: expect.stringMatching(/: [1-9] added, 0 updated, 0 unchanged, 0 skipped\n/),
    });
  }
  expect((await send('giftcard-brands', 'docs/examples/giftcard-brands.csv')).output).toContain(
    '1 updated',
  );

  const asha = await server.signIn('asha@acme.example');
  const ref = await asha.click('Basket');
  const report = join(scratchFolder(), 'orders.csv');
  const pending = fs
    .readFileSync('docs/examples/orders.csv', 'utf8')
    .replaceAll('k3v9x2m7q1w8e5r4t6y0', ref);
  fs.writeFileSync(report, `${pending}B-9,nosuchclick,10,pending,INR\n`);
  expect((await send('orders', report, '--dry-run')).output).toMatch(/dry run.*1 added/);
  expect((await send('orders', report)).output).toMatch(
    /1 added.*1 skipped\n {2}line 4: unknown click/,
  );
  expect(await asha.get('/points')).toEqual({ balance: 0, pending: 5000, owed: 0 });
  fs.writeFileSync(report, pending.replaceAll('pending', 'confirmed'));
  expect((await send('orders', report)).output).toContain('1 updated');
  const { body: card } = await asha.redeem((await asha.product('Basket')).id, 500);
  expect(card).toMatchObject({ code: 'BSKT-7Q2M-9XKD-4410', pin: '004271' });

  expect(await send('offers', report)).toMatchObject({
    status: 1,
    output: expect.stringContaining('Line 1, column ref'),
  });
  expect(await send('offers', 'nowhere.csv')).toMatchObject({
    status: 1,
    output: expect.stringContaining('Cannot read'),
  });
  expect((await server.stop()).status).toBe(0);
  expect(await send('orders', report)).toMatchObject({
    status: 1,
    output: expect.stringContaining('No answer from'),
  });

  const again = await launch();
  expect(await again.actingAs(asha).all('/giftcard-orders')).toEqual([card]);
  expect((await again.call('GET', '/shop')).status).toBe(404);
  expect((await again.call('GET', '/')).headers.get('location')).toBe('/app/');
});

test('serve names every setting that is missing or wrong', async () => {
  const { status, output } = await perks(['serve'], { PERKS_SECRET: 'short', TRUST_PROXY: 'true' })
    .ended;
  expect(status).toBe(1);
  const named = output
    .trim()
    .split('\n')
    .map(line => line.split(' ')[0]);
  expect(named).toEqual([
    'TRUST_PROXY',
    'SMTP_URL',
    'MAIL_FROM',
    'PERKS_SECRET',
    'PERKS_OPERATOR_TOKEN',
  ]);
});

test('serve refuses a secret other than the one that the data was stored under', async () => {
  const { launch } = await deployment();
  await (await launch()).stop();
  await expect(launch({ PERKS_SECRET: 'x'.repeat(32) })).rejects.toThrow(
    'PERKS_SECRET is not the one',
  );
  expect((await (await launch()).call('GET', '/health')).status).toBe(200);
});

test('a stop does not wait for ever on half a request', async () => {
  const server = await (await deployment()).launch();
  const socket = net.connect(new URL(server.url).port, '127.0.0.1').on('error', () => undefined);
  socket.write(
    'POST /auth/start HTTP/1.1\r\nhost: perks\r\ncontent-type: application/json\r\ncontent-length: 99\r\n\r\n{',
  );
  await server.call('GET', '/health');
  // Past 13 s it would end with status 1.
  expect((await server.stop()).status).toBe(0);
});
