// `perks` in a checkout: builds the command from today's source, then runs it in this process.
import { pathToFileURL } from 'node:url';
import { buildCommand, buildWeb, COMMAND, install } from './setup.mjs';

install();
await buildCommand();
if (['demo', 'serve'].includes(process.argv[2])) buildWeb();

// npm moves to the package's root, but the user's paths are relative to where they typed them.
if (process.env.npm_lifecycle_event === 'perks') process.chdir(process.env.INIT_CWD ?? '.');
await import(pathToFileURL(COMMAND).href);
