import type { PgTable } from 'drizzle-orm/pg-core';
import { RecordFault, type Change } from '../records/change';
import { headerOf, readRows, type Columns, type FileSettings, type Row } from './columns';
import { refuse } from './refusal';

export interface Kind {
  /** The table that grows, whose statistics a large import outdates. */
  table: PgTable;
  /** Reads the whole file, and returns the step that saves it. */
  read: (bytes: Buffer, settings: FileSettings) => Promise<(change: Change) => Promise<void>>;
}

/** A kind of file is a way into a record's rules: a column for each field of their input. */
export function defineKind<Of extends Columns>(
  table: PgTable,
  columns: Of,
  save: (change: Change, inputs: Row<Of>[]) => Promise<void>,
): Kind {
  return {
    table,
    async read(bytes, settings) {
      const rows = await readRows(bytes, columns, settings);
      return change =>
        save(change, rows).catch((error: unknown) => {
          throw error instanceof RecordFault
            ? refuse(error.line, headerOf(columns, error.field), error.message)
            : error;
        });
    },
  };
}
