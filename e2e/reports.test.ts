import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { sentryReceiver } from '../testing/sentry';
import { scratchFolder } from '../testing/storage';
import { openPhone, startDemo } from './browser';

const sentry = await sentryReceiver();
afterAll(sentry.stop);

// A copy of the package, whose browser app is built to report to that receiver.
const copy = scratchFolder();
fs.cpSync('dist', join(copy, 'dist'), { recursive: true });
for (const name of ['node_modules', 'server']) fs.symlinkSync(resolve(name), join(copy, name));
await promisify(execFile)(
  process.execPath,
  [
    'node_modules/vite/bin/vite.js',
    'build',
    '-c',
    'web/vite.config.mts',
    '--outDir',
    join(copy, 'dist/web'),
  ],
  { env: { ...process.env, NODE_ENV: 'production', SENTRY_DSN: sentry.dsn } },
);
const demo = await startDemo(join(copy, 'dist/perks.mjs'));

test('a crash on My gift cards, and an uncaught error, reach Sentry with no secret', async () => {
  const { page, signIn, text } = await openPhone();
  const [email, code, pin] = ['asha@acme.example', 'GIFT-4410-9921', '73190448'];
  const card = {
    id: 'a',
    revision: 0,
    status: 'issued',
    brand: 'Basket',
    code,
    pin,
    expiresOn: { [code]: pin },
  };
  await page.route('**/giftcard-orders*', route =>
    route.fulfill({ json: { items: [card], nextCursor: null } }),
  );
  await page.goto(`${demo.url}my-gift-cards?from=${email}`);
  await signIn(demo, email);
  await text('error.crashTitle').waitFor();

  const tokens = await page.evaluate(() => JSON.parse(sessionStorage['perks.v1.tokens']));
  const secrets = [email, code, pin, ...Object.values(tokens)];
  await page.evaluate(message => {
    console.log(message);
    setTimeout(() => {
      throw new SyntaxError(message);
    });
  }, secrets.join('\n'));

  await expect
    .poll(() => sentry.events().map(event => event.exception.values[0].type))
    .toEqual(expect.arrayContaining(['RangeError', 'SyntaxError']));
  for (const secret of secrets) expect(sentry.envelopes.join()).not.toContain(secret);
  const [crash] = sentry.events();
  expect(crash.exception.values[0].stacktrace.frames.at(-1).filename).toMatch(/app\/assets\/.+js$/);
  expect(crash.breadcrumbs.map(crumb => crumb.message)).toContain('POST /auth/verify 200');
});
