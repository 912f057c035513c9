import * as schemas from '../../contract/schemas';
import type { App, Context } from '../context';
import { addressKey } from './counters';
import type { Sessions } from './sessions';
import { createSignIn } from './signIn';

export function authRoutes(app: App, context: Context, sessions: Sessions): void {
  const signIn = createSignIn(context, sessions);
  const config = { access: 'open' } as const;

  app.post(
    '/auth/start',
    {
      config,
      schema: {
        summary: 'Mail a sign-in code',
        body: schemas.startRequest,
        response: { 200: schemas.ok },
      },
    },
    async ({ body, ip }) => {
      await signIn.start(body, addressKey(ip));
      return { ok: true } as const;
    },
  );

  app.post(
    '/auth/verify',
    {
      config,
      schema: {
        summary: 'Trade a sign-in code for tokens',
        body: schemas.verifyRequest,
        response: { 200: schemas.credentials },
      },
    },
    ({ body, ip }) => signIn.verify(body, addressKey(ip)),
  );

  app.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Trade a refresh token for new tokens',
        body: schemas.refreshRequest,
        response: { 200: schemas.tokens },
      },
    },
    ({ body }) => sessions.refresh(body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: { 200: schemas.ok } } },
    async ({ caller }) => {
      await sessions.end(caller.sessionId);
      return { ok: true } as const;
    },
  );
}
