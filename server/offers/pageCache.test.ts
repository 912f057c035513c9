import Fastify from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createPageCache } from './pageCache';

test("a cached reply goes through its route's schema", async () => {
  const { cached } = createPageCache();
  const rows = { extra: { title: 'Sale', secret: 'x' }, renamed: { name: 'Sale' } };
  const app = Fastify().setSerializerCompiler(serializerCompiler);
  app.get(
    '/:row',
    { schema: { response: { 200: z.object({ title: z.string() }) } } },
    (request, reply) => {
      request.caller = { companyId: 'acme', catalogVersion: 1 };
      return cached(request, reply, async () => rows[request.params.row]);
    },
  );
  for (let time = 0; time < 2; time++) {
    expect((await app.inject('/extra')).json()).toEqual({ title: 'Sale' });
    expect((await app.inject('/renamed')).statusCode).toBe(500);
  }
});

test('250,000 different searches keep the cache within its 64 MB', async () => {
  setFlagsFromString('--expose-gc');
  const collect = runInNewContext('gc');
  const used = async () => {
    for (let round = 0; round < 3; round++)
      await new Promise(resolve => setImmediate(resolve, collect()));
    const { heapUsed, external } = process.memoryUsage();
    return heapUsed + external;
  };
  const before = await used();
  const { cached } = createPageCache();
  const reply = { serialize: JSON.stringify, type: () => undefined };
  const ask = (q, load) =>
    cached(
      { caller: { companyId: 'acme', catalogVersion: 1 }, url: `/offers?q=${q}` },
      reply,
      load,
    );
  for (let q = 0; q < 250_000; q++) {
    Buffer.from('x'.repeat(2000)); // As other requests do, between the cache's own.
    await ask(q, async () => ({ items: [], nextCursor: null }));
  }
  expect((await used()) - before).toBeLessThan(64 * 1024 * 1024);
  expect(String(await ask(249_999))).toContain('items');
});
