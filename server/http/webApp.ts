import fastifyStatic from '@fastify/static';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { App, Context } from '../context';
import { CONSOLE_DIR, WEB_DIR } from '../paths';

const SITES = { '/app': WEB_DIR, '/console': CONSOLE_DIR };

/** A build lists the outside origins that it was set to call. */
async function contentPolicyOf(
  folder: string,
  { sheet = [], calls = [], scripts = [] }: Record<string, string[]>,
): Promise<string> {
  const origins = await readFile(join(folder, 'origins.json'), 'utf8').catch(() => '[]');
  return [
    "default-src 'self'",
    `connect-src ${["'self' blob:", ...sheet, ...calls, ...(JSON.parse(origins) as string[])].join(' ')}`,
    `script-src ${["'self'", ...scripts, ...sheet].join(' ')}`,
    `frame-src ${["'self'", ...sheet].join(' ')}`,
    // Both write their styles inline, and brands' logos come from their own hosts.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' https: data: blob:",
    "frame-ancestors 'none'",
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/** Serves the browser build and the console. Every address under either but an asset's is one of its pages. */
export async function serveWebApp(app: App, { razorpay, upcItemDbUrl }: Context): Promise<void> {
  await app.register(fastifyStatic, { serve: false, preCompressed: true, suppressWarning: true });
  const open = { config: { access: 'open' }, schema: { hide: true } } as const;

  app.get('/', open, (_, reply) => reply.redirect('/app/'));

  const forApp = {
    sheet: razorpay ? [razorpay.sheetOrigin] : [],
    calls: [upcItemDbUrl],
    // The barcode reader is WebAssembly.
    scripts: ["'wasm-unsafe-eval'"],
  };
  for (const [base, folder] of Object.entries(SITES)) {
    const policy = await contentPolicyOf(folder, base === '/app' ? forApp : {});
    app.get<{ Params: { '*': string } }>(`${base}/assets/*`, open, (request, reply) =>
      reply.sendFile(request.params['*'], join(folder, 'assets'), {
        maxAge: '1y',
        immutable: true,
      }),
    );
    for (const path of [base, `${base}/*`]) {
      app.get(path, open, (_, reply) =>
        reply
          .header('content-security-policy', policy)
          .header('referrer-policy', 'no-referrer')
          .sendFile('index.html', folder, { maxAge: 0 }),
      );
    }
  }
}
