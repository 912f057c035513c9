import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { OPERATOR_TOKEN, SECRET } from './storage';

const COMMAND = resolve('dist/perks.mjs');
const IN_SERVER = resolve('testing/inServer.cjs');
/** A test's embedded database is gone before optimising its WebAssembly would pay. */
const QUICK_WASM = '--liftoff-only';

/** Runs the built `perks` command with only the given variables. */
export function perks(args, env = {}, command = COMMAND) {
  const child = spawn(process.execPath, [QUICK_WASM, '--require', IN_SERVER, command, ...args], {
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => {
      output += text;
      child.emit('output');
    });
  }
  const ended = once(child, 'close').then(([status]) => ({ status, output }));
  const order = (...message) => (child.send(message), once(child, 'message'));

  return {
    pid: child.pid,
    ended,
    output: () => output,
    moveClock: ms => order('moveClock', ms),
    fillDisk: () => order('fillDisk'),
    printed: pattern =>
      new Promise((found, failed) => {
        const look = () => {
          const match = pattern.exec(output);
          if (!match) return;
          child.off('output', look);
          found(match);
        };
        child.on('output', look);
        look();
        void ended.then(() => failed(new Error(`perks ended, having printed: ${output}`)));
      }),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

export const serveEnv = (storage, smtpUrl) => ({
  PORT: '0',
  DATABASE_URL: storage.databaseUrl,
  PERKS_DATA_DIR: storage.dataDir,
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'Employee Perks <perks@mail.example>',
  PERKS_SECRET: SECRET,
  PERKS_OPERATOR_TOKEN: OPERATOR_TOKEN,
  TRUST_PROXY: '127.0.0.1',
});

export async function serve(env) {
  const server = perks(['serve'], env);
  const [, url] = await server.printed(/listening on (\S+) /);
  return { ...server, url };
}
