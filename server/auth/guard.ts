import type { App, Context } from '../context';
import { ApiError } from '../errors';
import { sameSecret } from '../keys';
import type { Caller, Sessions } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that says nothing needs an employee's token. */
    access?: 'open' | 'operator';
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

/** Checks the token before a request's body is read. */
export function guardRoutes(app: App, { operatorToken }: Context, sessions: Sessions): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    if (access === 'open' || request.is404) return;
    const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    if (access !== 'operator') {
      request.caller = await sessions.authenticate(token);
    } else if (!sameSecret(token, operatorToken)) {
      throw new ApiError('unauthorized', "The operator token is not this server's.");
    }
  });
}
