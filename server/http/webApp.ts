import fastifyStatic from '@fastify/static';
import { join } from 'node:path';
import type { App } from '../context';
import { WEB_DIR } from '../paths';

// react-native-web writes its styles inline, and brands' logos come from their own hosts.
const CONTENT_POLICY =
  "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' https: data:; frame-ancestors 'none'; base-uri 'none'; form-action 'none'";

/** Serves the browser build. Every address under /app/ but an asset's is a screen of the app. */
export async function serveWebApp(app: App): Promise<void> {
  await app.register(fastifyStatic, {
    root: join(WEB_DIR, 'assets'),
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  const open = { config: { access: 'open' }, schema: { hide: true } } as const;

  app.get('/', open, (_, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/assets/*', open, (request, reply) =>
    reply.sendFile(request.params['*'], { maxAge: '1y', immutable: true }),
  );
  for (const path of ['/app', '/app/*']) {
    app.get(path, open, (_, reply) =>
      reply
        .header('content-security-policy', CONTENT_POLICY)
        .header('referrer-policy', 'no-referrer')
        .sendFile('index.html', WEB_DIR, { maxAge: 0 }),
    );
  }
}
