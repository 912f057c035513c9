// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on a private loopback port.
// It needs PostgreSQL's programs. A TEST_DATABASE_URL that is already set is used as it is.
import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN = '/usr/lib/postgresql';

function findPrograms() {
  const debian = fs.existsSync(DEBIAN)
    ? fs.readdirSync(DEBIAN).map(version => join(DEBIAN, version, 'bin'))
    : [];
  const folders = [...process.env.PATH.split(delimiter), ...debian.reverse()];
  const found = folders.find(folder => fs.existsSync(join(folder, 'initdb')));
  if (found) return found;
  console.error(
    'Install PostgreSQL 15 or later, or set TEST_DATABASE_URL to a server that may be filled.',
  );
  process.exit(1);
}

async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function startPostgres() {
  const programs = findPrograms();
  const folder = fs.mkdtempSync(join(tmpdir(), 'perks-postgres-'));
  // PostgreSQL will not run as root.
  const id = flag => Number(execFileSync('id', [flag, 'nobody']));
  const owner = process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
  if (owner) fs.chownSync(folder, owner.uid, owner.gid);
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', join(folder, 'data'), ...args], {
      ...owner,
      cwd: folder,
    });

  const port = await freePort();
  run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  run('pg_ctl', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`, '--wait', 'start');
  process.on('exit', () => {
    run('pg_ctl', '--mode=immediate', 'stop');
    fs.rmSync(folder, { recursive: true, force: true });
  });
  process.on('SIGINT', () => process.exit(130));
  return `postgres://postgres@127.0.0.1:${port}/postgres`;
}

process.env.TEST_DATABASE_URL ||= await startPostgres();
const [command, ...args] = process.argv.slice(2);
process.exit(spawnSync(command, args, { stdio: 'inherit' }).status ?? 1);
