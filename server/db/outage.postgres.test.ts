import { once } from 'node:events';
import net from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { deployment } from '../testing/processes';

/** A loopback relay in front of the tests' PostgreSQL, which can cut or stall its connections. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let state = 'up';
  const relay = net.createServer(client => {
    if (state === 'down') return client.destroy();
    const database = net.connect(target);
    for (const [from, to] of [
      [client, database],
      [database, client],
    ]) {
      sockets.add(from);
      from.on('data', bytes => state === 'up' && to.write(bytes));
      from.on('close', () => to.destroy()).on('error', () => undefined);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    set(next) {
      if (next === 'down' || state === 'silent') for (const socket of sockets) socket.destroy();
      state = next;
    },
  };
}

test.each(['down', 'silent'])(
  'with the database %s, requests get a 503 and then recover',
  async fault => {
    const { launch, storage } = await deployment();
    const relay = await relayTo(storage.databaseUrl);
    const server = await launch({ DATABASE_URL: relay.url });
    const asha = await server.newEmployee();
    await asha.earn(5000);
    const [{ brand }] = await server.cards(1);
    const { id } = await asha.product(brand);

    const requests = () =>
      Promise.all([
        server.call('GET', '/health'),
        asha.call('GET', '/offers'),
        asha.redeem(id, 500, 'key'),
        server.refresh(asha.refreshToken),
        server.start(`ravi@${asha.user.company.name}`),
        ...(fault === 'down' ? [server.send('companies', 'name,email_domains\nA,a.example')] : []),
      ]);

    relay.set(fault);
    for (const answer of await requests()) {
      expect(answer).toMatchObject({ status: 503, body: { error: 'database_unavailable' } });
    }
    relay.set('up');
    await expect.poll(async () => (await server.call('GET', '/health')).status).toBe(200);
    for (const { status } of await requests()) expect(status).toBeLessThan(300);
    expect(await asha.all('/giftcard-orders')).toHaveLength(1);
  },
);
