import { consoleRoutes } from '../../contract/admin';
import { authRoutes } from '../../contract/auth';
import type { App, Context } from '../context';
import { addRoutes } from '../http/routes';
import { addressKey } from './counters';
import { createSessions } from './sessions';
import { createSignIn } from './signIn';

export function serveAuth(app: App, context: Context): void {
  const sessions = createSessions(context);
  const signIn = createSignIn(context, sessions);

  addRoutes(app, authRoutes, {
    'POST /auth/start': ({ body, ip }) => signIn.start(body, addressKey(ip)),
    'POST /auth/verify': ({ body }) => signIn.verify(body),
    'POST /auth/refresh': ({ body }) => sessions.refresh(body.refreshToken),
    async 'POST /auth/sign-out'({ caller }) {
      await sessions.end(caller.sessionId);
      return { ok: true };
    },
    'POST /auth/revoke': ({ body }) => sessions.revoke(body.token),
  });

  addRoutes(app, consoleRoutes, {
    'GET /admin/me': ({ consoleCaller }) => Promise.resolve(consoleCaller.user),
    async 'POST /admin/sign-out'({ consoleCaller: { sessionId } }) {
      if (sessionId) await sessions.end(sessionId);
      return { ok: true };
    },
  });
}
