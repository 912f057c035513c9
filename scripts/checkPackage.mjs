// Installs the package outside the checkout, from a tarball and from a git URL, and uses all three commands.
// The git URL is this repository's HEAD, so commit first.
import assert from 'node:assert/strict';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { ROOT, temporaryFolder } from './setup.mjs';

const scratch = temporaryFolder('package');

// As from a user's shell, without the settings that `npm run` passes down.
const shell = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_/.test(name)),
);
const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, env: shell, encoding: 'utf8' });

async function whileRunning(perks, command, env, use) {
  const server = spawn(perks, [command], {
    cwd: scratch,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'exit');
  try {
    for await (const line of createInterface(server.stdout)) {
      const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
      if (url) return await use(url);
    }
    assert.fail(`perks ${command} ended without printing its address`);
  } finally {
    server.kill();
    await ended;
  }
}

async function check(name, source) {
  const folder = join(scratch, name);
  fs.mkdirSync(folder);
  fs.writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', source);
  assert.deepEqual(
    fs.readdirSync(join(folder, 'node_modules')).filter(each => /react/.test(each)),
    [],
  );

  const perks = join(folder, 'node_modules/.bin/perks');
  const env = {
    PATH: process.env.PATH,
    PORT: '0',
    PERKS_DATA_DIR: join(folder, 'data'),
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'perks@mail.example',
    PERKS_SECRET: 's'.repeat(32),
    PERKS_OPERATOR_TOKEN: 't'.repeat(32),
  };
  await whileRunning(perks, 'demo', env, async url => {
    const [script] = /\/app\/assets\/[\w-]+\.js/.exec(await (await fetch(url)).text());
    assert.equal((await fetch(url + script)).status, 200);
    const page = await (await fetch(`${url}/console/offers`)).text();
    assert.equal((await fetch(url + /\/console\/assets\/[\w-]+\.js/.exec(page)[0])).status, 200);
  });
  await whileRunning(perks, 'serve', env, url => {
    const file = join(folder, 'node_modules/employee-perks/docs/examples/companies.csv');
    const printed = execFileSync(perks, ['import', 'companies', file], {
      env: { ...env, PERKS_URL: url },
    });
    assert.match(String(printed), /2 added/);
    // Only the workbook reader's thread can give this answer.
    fs.writeFileSync(file, 'PK\x03\x04');
    const { stderr } = spawnSync(perks, ['import', 'companies', file], {
      env: { ...env, PERKS_URL: url },
    });
    assert.match(String(stderr), /not an Excel workbook/);
  });
  console.log(`Installed from a ${name}: demo, serve and import work, with no React Native`);
}

const tarball = npm(ROOT, 'pack', '--pack-destination', scratch).trim().split('\n').at(-1);
await check('tarball', join(scratch, tarball));
await check('git URL', `git+${pathToFileURL(ROOT).href}`);
