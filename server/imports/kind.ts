/** What the kinds of file have in common. */
import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { isDeepStrictEqual } from 'node:util';
import type { ImportOutcome } from '../../contract/imports';
import { inBatches } from '../db/helpers';
import { instance } from '../db/tables';
import type { Db } from '../db/types';
import type { Keys } from '../keys';
import { readRows, type Columns, type FileSettings, type Row } from './columns';
import { refuse } from './refusal';

export interface Job {
  tx: Db;
  keys: Keys;
  /** Filled in as the rows apply. */
  outcome: ImportOutcome;
}

export interface Kind {
  /** The table that grows, whose statistics a large import outdates. */
  table: PgTable;
  /** Reads the whole file before any transaction opens, and returns the step that applies it. */
  read: (bytes: Buffer, settings: FileSettings) => Promise<(job: Job) => Promise<void>>;
}

export function defineKind<Of extends Columns>(
  table: PgTable,
  columns: Of,
  apply: (rows: Row<Of>[], job: Job) => Promise<void>,
): Kind {
  return {
    table,
    async read(bytes, settings) {
      const rows = await readRows(bytes, columns, settings);
      return job => apply(rows, job);
    },
  };
}

/**
 * The first row of each identity. A repeat counts as unchanged, and one that contradicts the first
 * refuses the file. `matchers` give the form in which a column is compared, if not as written.
 */
export async function distinctRows<Item extends { line: number }>(
  rows: Item[],
  { outcome }: Job,
  identity: (row: Item) => string,
  matchers: { [Name in keyof Item]?: (value: Item[Name]) => string },
): Promise<Map<string, Item>> {
  const distinct = new Map<string, Item>();
  for await (const batch of inBatches(rows)) {
    for (const row of batch) {
      const key = identity(row);
      const first = distinct.get(key);
      if (!first) {
        distinct.set(key, row);
        continue;
      }
      for (const name of Object.keys(row) as (keyof Item & string)[]) {
        const comparable = (item: Item) => matchers[name]?.(item[name]) ?? item[name];
        if (name !== 'line' && !isDeepStrictEqual(comparable(row), comparable(first))) {
          throw refuse(
            row.line,
            name,
            `this row repeats line ${first.line} with another value here`,
          );
        }
      }
      outcome.unchanged++;
    }
  }
  return distinct;
}

/** Counts a record as added, updated or unchanged, and says whether it must be written. */
export function tally<Fields extends object>(
  { outcome }: Job,
  record: Fields,
  stored: Fields | undefined,
): boolean {
  const fields = Object.keys(record) as (keyof Fields)[];
  const isSame = stored && fields.every(field => isDeepStrictEqual(record[field], stored[field]));
  outcome[isSame ? 'unchanged' : stored ? 'updated' : 'added']++;
  return !isSame;
}

export async function retireCachedCatalog({ tx, outcome }: Job): Promise<void> {
  if (outcome.added + outcome.updated === 0) return;
  await tx.update(instance).set({ catalogVersion: sql`${instance.catalogVersion} + 1` });
}
