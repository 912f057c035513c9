import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

export const SECRET = 'a secret that only the tests ever use';
export const OPERATOR_TOKEN = 'an-operator-token-that-only-the-tests-use';

export const scratchFolder = () =>
  fs.mkdtempSync(join(process.env.TEST_SCRATCH ?? tmpdir(), 'perks-test-'));

/** Making a cluster takes seconds, so tests copy the empty one that `npm test` made, if it did. */
export function embeddedStorage() {
  const dataDir = scratchFolder();
  if (process.env.TEST_TEMPLATE) fs.cpSync(process.env.TEST_TEMPLATE, dataDir, { recursive: true });
  return { dataDir, remove: async () => fs.rmSync(dataDir, { recursive: true, force: true }) };
}

/** Runs SQL on an embedded folder that no server has open, in a process of its own. */
export function runOnEmbedded(dataDir, statements) {
  const program = `
    import { PGlite } from '@electric-sql/pglite';
    import { cube } from '@electric-sql/pglite/contrib/cube';
    import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
    const database = await PGlite.create(process.argv[1], { extensions: { cube, pg_trgm } });
    await database.exec(process.argv[2]);
    await database.close();`;
  const args = [
    '--input-type=module',
    '--eval',
    program,
    '--',
    join(dataDir, 'postgres'),
    statements,
  ];
  return promisify(execFile)(process.execPath, args);
}

export async function queryOnce(connectionString, text) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** A new database on the given server. */
export async function postgresStorage(serverUrl) {
  const name = `perks_${randomUUID().replaceAll('-', '')}`;
  await queryOnce(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    databaseUrl: url.href,
    remove: () => queryOnce(serverUrl, `drop database ${name} with (force)`),
  };
}

export const onPostgres = process.env.TEST_ENGINE === 'postgres';

export const newStorage = async () =>
  onPostgres ? postgresStorage(process.env.TEST_DATABASE_URL) : embeddedStorage();
