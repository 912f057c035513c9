/** `npm run check:migrations`: the tables in the code are the ones that the migrations make. */
import { PGlite } from '@electric-sql/pglite';
import { cube } from '@electric-sql/pglite/contrib/cube';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { expect, test } from 'vitest';
import { MIGRATIONS_DIR } from '../paths';

const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)(
  'drizzle-kit/api',
);

const files = fs
  .readdirSync('server')
  .map(folder => resolve('server', folder, 'tables.ts'))
  .filter(file => fs.existsSync(file));
const declared = generateDrizzleJson(
  Object.assign({}, ...(await Promise.all(files.map(file => import(file))))),
);

const SHAPE = `
  select format('%s.%s %s %s %s %s', table_name, column_name, udt_name, is_nullable, column_default, generation_expression) as line
    from information_schema.columns where table_schema = 'public'
  union all select format('%s %s', conname, pg_get_constraintdef(oid))
    from pg_constraint where connamespace = 'public'::regnamespace and contype not in ('n', 't')
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select format('%s %s', enumtypid::regtype, enumlabel) from pg_enum
  order by 1`;

const database = await PGlite.create({ extensions: { cube, pg_trgm } });

async function shapeAfter(statements) {
  await database.exec('begin; create extension pg_trgm; create extension cube');
  for (const statement of statements) await database.exec(statement);
  const { rows } = await database.query(SHAPE);
  await database.exec('rollback');
  return rows.map(({ line }) => line);
}

const migrated = await shapeAfter(
  readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).flatMap(({ sql }) => sql),
);
const shapeOf = async schema =>
  shapeAfter(await generateMigration(generateDrizzleJson({}), schema));

test('the migrations make the declared tables. If not, run `npm run db:generate`', async () => {
  expect(migrated).toEqual(await shapeOf(declared));
});

test('the last snapshot, which the next migration starts from, is of the declared tables', () => {
  const meta = join(MIGRATIONS_DIR, 'meta');
  const last = fs.readdirSync(meta).findLast(name => name.endsWith('snapshot.json'));
  const { tables, enums } = JSON.parse(fs.readFileSync(join(meta, last), 'utf8'));
  expect({ tables, enums }).toEqual({ tables: declared.tables, enums: declared.enums });
});

test('a renamed column is noticed', async () => {
  const renamed = JSON.parse(JSON.stringify(declared).replaceAll('logo_url', 'logo'));
  expect(migrated).not.toEqual(await shapeOf(renamed));
});
