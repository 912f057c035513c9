import { expect, test } from 'vitest';
import { deployment } from '../testing/processes';

const STOCK = 2000;

test('kill -9 during redemptions, 20 times, loses no acknowledged card', async () => {
  const { launch } = await deployment();
  let server = await launch();
  const credentials = await server.newEmployee();
  await credentials.earn(STOCK * 10);
  const [{ brand }] = await server.cards(STOCK, { denomination: 1 });
  const { id } = await credentials.product(brand);

  const acknowledged = new Map();
  const unanswered = [];
  let sent = 0;
  for (let round = 0; round < 20; round++) {
    const asha = server.actingAs(credentials);
    const killAt = acknowledged.size + 3 + (round % 7);
    const redeemUntilKilled = async () => {
      while (sent < STOCK) {
        const key = `key-${sent++}`;
        const answer = await asha.redeem(id, 1, key).catch(() => undefined);
        if (!answer) return void unanswered.push(key);
        expect(answer.status).toBe(201);
        acknowledged.set(key, answer.body);
        if (acknowledged.size === killAt) setTimeout(() => server.stop('SIGKILL'), round % 4);
      }
    };
    await Promise.all(Array.from({ length: 4 }, redeemUntilKilled));
    await server.ended;
    server = await launch();
  }

  const asha = server.actingAs(credentials);
  expect(await asha.all('/giftcard-orders')).toEqual(
    expect.arrayContaining([...acknowledged.values()]),
  );
  expect(unanswered).toHaveLength(80);
  for (const key of unanswered) expect((await asha.redeem(id, 1, key)).status).toBe(201);
  const codes = (await asha.all('/giftcard-orders')).map(card => card.code);
  expect([codes.length, new Set(codes).size]).toEqual([sent, sent]);
  expect((await asha.get('/points')).balance).toBe((STOCK - sent) * 10);
}, 300_000);
