// npm runs this after an install in the checkout, before `npm pack`, and to install from a git URL.
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { buildCommand, buildWeb, COMMAND, install } from './setup.mjs';

install({ byNpm: ['install', 'ci'].includes(process.env.npm_command) });

// Parts of earlier builds must not be packed.
const dist = dirname(COMMAND);
for (const name of fs.existsSync(dist) ? fs.readdirSync(dist) : []) {
  if (name.endsWith('.mjs')) fs.rmSync(join(dist, name));
}
await buildCommand();
buildWeb();
