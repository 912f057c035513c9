import Fastify from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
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
