// `npm test [app|server|crashes|browser] [the runner's arguments]`. With no suite named, app and server.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { buildCommand, buildWeb, bundle, install, ROOT, temporaryFolder } from './setup.mjs';

const VITEST = ['node_modules/vitest/vitest.mjs', 'run'];
const SUITES = {
  server: [...VITEST, '--project', '!browser'],
  crashes: [...VITEST, '--project', '!browser'],
  app: ['node_modules/jest/bin/jest.js'],
  browser: [...VITEST, '--project', 'browser'],
};
const args = process.argv.slice(2);
const suites = args[0] in SUITES ? [args.shift()] : ['server', 'app'];

install();
await buildCommand();
if (suites.includes('browser')) buildWeb();

const scratch = temporaryFolder('tests');

// An empty embedded database for the tests to copy, which is much quicker than making their own.
const template = join(scratch, 'template');
const embedded = join(ROOT, 'dist/embedded.mjs');
await bundle('server/db/embedded.ts', embedded);
await (await (await import(pathToFileURL(embedded).href)).openEmbedded(template)).close();

let failed = false;
for (const suite of suites) {
  const env = {
    ...process.env,
    TEST_SCRATCH: scratch,
    TEST_TEMPLATE: template,
    TEST_SLOW: suite === 'crashes' ? 'true' : '',
  };
  const runner = spawn(process.execPath, [...SUITES[suite], ...args], {
    cwd: ROOT,
    env,
    stdio: 'inherit',
  });
  const [status] = await once(runner, 'exit');
  failed ||= status !== 0;
}
process.exit(failed ? 1 : 0);
