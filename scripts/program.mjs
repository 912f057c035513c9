// Bundles and runs `bench` or `soak`, with the remaining arguments as its own.
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { buildCommand, bundle, install, ROOT } from './setup.mjs';

const [name] = process.argv.splice(2, 1);
install();
await buildCommand();
const program = join(ROOT, `dist/${name}.mjs`);
await bundle(`${name}/main.ts`, program);
if (name === 'bench') await bundle('bench/server.ts', join(ROOT, 'dist/bench-server.mjs'));
await import(pathToFileURL(program).href);
