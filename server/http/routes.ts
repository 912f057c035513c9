import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Access } from '../../contract/access';
import type { Route, RouteTable } from '../../contract/shared';
import type { App } from '../context';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that says nothing is for `participant`s. */
    access?: Access;
  }
}

const idempotencyKey = z.string().regex(/^[ -~]{1,255}$/, 'Use 1 to 255 ASCII characters');

const KEY_HEADERS = {
  required: z.looseObject({ 'idempotency-key': idempotencyKey }),
  optional: z.looseObject({ 'idempotency-key': idempotencyKey.optional() }),
};

const FILE = z.unknown().meta({ type: 'string', format: 'binary' });

type RequestTo<Of extends Route> = FastifyRequest<{
  Params: z.output<Of['params']>;
  Querystring: z.output<Of['query']>;
  Body: Of extends { upload: object } ? Buffer : z.output<Of['body']>;
  Headers: Of extends { key: keyof typeof KEY_HEADERS }
    ? z.output<(typeof KEY_HEADERS)[Of['key']]>
    : unknown;
}>;

type Handler<Of extends Route> = (
  request: RequestTo<Of>,
  reply: FastifyReply,
) => Promise<z.output<Of['reply']>>;

type Handlers<Table> = {
  [Name in keyof Table]: Table[Name] extends Route ? Handler<Table[Name]> : never;
};

function addRoute(app: App, name: string, route: Route, handle: Handler<Route>): void {
  const [method = '', url = ''] = name.split(' ');
  const { access, summary, params, query, body, upload, key, status = 200 } = route;
  app.route({
    method,
    url,
    config: { access },
    bodyLimit: (upload ?? route).maxBytes,
    schema: {
      summary,
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      ...(upload && { body: FILE, consumes: upload.types }),
      ...(key && { headers: KEY_HEADERS[key] }),
      response: { [status]: route.reply },
    },
    handler: (request, reply) => handle(request, reply.code(status)),
  });
}

/** Registers a feature's routes from the contract. Each needs a handler that gives its reply. */
export function addRoutes<Table extends RouteTable>(
  app: App,
  table: Table,
  handlers: Handlers<Table>,
): void {
  for (const [name, route] of Object.entries<Route>(table)) {
    const handle = handlers[name as keyof Table] as Handler<Route>;
    if (!route.upload) {
      addRoute(app, name, route, handle);
      continue;
    }
    void app.register((scope: App, _, done) => {
      // The bytes are the file, whatever type the sender named.
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, parsed) => {
        parsed(null, bytes);
      });
      // A request with no body reaches no parser.
      scope.addHook('preValidation', (request, _reply, next) => {
        request.body ??= Buffer.alloc(0);
        next();
      });
      addRoute(scope, name, route, handle);
      done();
    });
  }
}
