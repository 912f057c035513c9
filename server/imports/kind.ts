import type { PgTable } from 'drizzle-orm/pg-core';
import type { Mapping } from '../../contract/sources';
import type { Change } from '../records/change';
import { headerOf, readRows, type Columns, type FileSettings, type Row } from './columns';
import { mapped } from './mapping';

export interface Kind {
  /** The tables that grow, whose statistics a large import outdates. */
  tables: PgTable[];
  headerOf: (field: string) => string;
  columns: { name: string; isNeeded: boolean }[];
  through: (mapping: Mapping) => Kind;
  /** Reads the whole file, and returns the step that saves it. */
  read: (bytes: Buffer, settings: FileSettings) => Promise<(change: Change) => Promise<void>>;
}

/** A kind of file is a way into a record's rules: a column for each field of their input. */
export function defineKind<Of extends Columns>(
  tables: PgTable[],
  columns: Of,
  save: (change: Change, inputs: Row<Of>[]) => Promise<void>,
): Kind {
  return {
    tables,
    headerOf: field => headerOf(columns, field),
    columns: Object.entries(columns).map(([field, { mustExist }]) => ({
      name: headerOf(columns, field),
      isNeeded: mustExist,
    })),
    through: mapping => defineKind(tables, mapped(columns, mapping), save),
    async read(bytes, settings) {
      const { rows, skipped, notes } = await readRows(bytes, columns, settings);
      return change => {
        Object.assign(change.outcome, { skipped, notes });
        return save(change, rows);
      };
    },
  };
}
