import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { guardRoutes } from './auth/guard';
import type { App, Context } from './context';
import { ApiError } from './errors';
import { SERVICES } from './features';
import { handleError } from './http/errorHandler';
import { publishOpenApi } from './http/openapi';
import { serializerCompiler } from './http/serializer';
import { serveWebApp } from './http/webApp';
import { MAX_JSON_BYTES } from './limits';
import { Request } from './live/routes';

const UPLOAD_TIMEOUT_MS = 300_000;

export async function buildApp(context: Context, trustProxy: string[]): Promise<App> {
  const app = Fastify({
    logger: { level: 'warn' },
    // A request logs one line at most, so it needs no logger of its own to tie lines together.
    childLoggerFactory: logger => logger,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: trustProxy.length > 0 && trustProxy,
    frameworkErrors: handleError,
    http: { IncomingMessage: Request },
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

  app.addHook('onResponse', ({ method, routeOptions: { url } }, reply, done) => {
    const labels = { route: url ? `${method} ${url}` : 'none', status: reply.statusCode };
    context.metrics.requests.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  guardRoutes(app, context);
  await publishOpenApi(app);
  for (const serve of SERVICES) serve(app, context);
  await serveWebApp(app, context);
  return app;
}
