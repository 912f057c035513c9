import { sql } from 'drizzle-orm';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { ok } from '../contract/schemas';
import { accountRoutes } from './account/routes';
import { guardRoutes } from './auth/guard';
import { authRoutes } from './auth/routes';
import { createSessions } from './auth/sessions';
import { cashbackRoutes } from './cashback/routes';
import type { App, Context } from './context';
import { ApiError } from './errors';
import { giftCardRoutes } from './giftcards/routes';
import { handleError } from './http/errorHandler';
import { publishOpenApi } from './http/openapi';
import { serveWebApp } from './http/webApp';
import { importRoutes } from './imports/routes';
import { MAX_JSON_BYTES } from './limits';
import { offerRoutes } from './offers/routes';

const UPLOAD_TIMEOUT_MS = 300_000;

export async function buildApp(context: Context, trustProxy: string[]): Promise<App> {
  const app = Fastify({
    logger: { level: 'warn' },
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: trustProxy.length > 0 && trustProxy,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No such route.');
  });

  // Many clients name JSON as the content type of a POST that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body as string, done);
  });

  app.addHook('onRequest', (_, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });

  const sessions = createSessions(context);
  guardRoutes(app, context, sessions);
  await publishOpenApi(app);

  app.get(
    '/health',
    {
      config: { access: 'open' },
      schema: { summary: 'Whether the server and its database answer', response: { 200: ok } },
    },
    async () => {
      await context.database.db.execute(sql`select 1`);
      return { ok: true } as const;
    },
  );
  authRoutes(app, context, sessions);
  accountRoutes(app, context);
  offerRoutes(app, context);
  cashbackRoutes(app, context);
  giftCardRoutes(app, context);
  await importRoutes(app, context);
  await serveWebApp(app);
  return app;
}
