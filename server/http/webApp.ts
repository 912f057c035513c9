import fastifyStatic from '@fastify/static';
import { join } from 'node:path';
import type { App } from '../context';
import { CONSOLE_DIR, WEB_DIR } from '../paths';

// Both write their styles inline, and brands' logos come from their own hosts.
const CONTENT_POLICY =
  "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' https: data:; frame-ancestors 'none'; base-uri 'none'; form-action 'none'";

const SITES = { '/app': WEB_DIR, '/console': CONSOLE_DIR };

/** Serves the browser build and the console. Every address under either but an asset's is one of its pages. */
export async function serveWebApp(app: App): Promise<void> {
  await app.register(fastifyStatic, { serve: false, preCompressed: true, suppressWarning: true });
  const open = { config: { access: 'open' }, schema: { hide: true } } as const;

  app.get('/', open, (_, reply) => reply.redirect('/app/'));

  for (const [base, folder] of Object.entries(SITES)) {
    app.get<{ Params: { '*': string } }>(`${base}/assets/*`, open, (request, reply) =>
      reply.sendFile(request.params['*'], join(folder, 'assets'), {
        maxAge: '1y',
        immutable: true,
      }),
    );
    for (const path of [base, `${base}/*`]) {
      app.get(path, open, (_, reply) =>
        reply
          .header('content-security-policy', CONTENT_POLICY)
          .header('referrer-policy', 'no-referrer')
          .sendFile('index.html', folder, { maxAge: 0 }),
      );
    }
  }
}
