/** An import declares its columns, and gets typed rows or a refusal that names line and column. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { DateOrder, ImportOutcome, Progress } from '../../contract/imports';
import { BATCH_SIZE, drained } from '../db/helpers';
import { collectFaults, quote, RecordFault } from '../records/change';
import { dateOrderShownBy, readDate, readExpiry } from './cells/dates';
import { readCsv, type CsvRow } from './csv';
import { BadCell, IgnoredCell, refuse } from './refusal';

export interface FileSettings {
  dateOrder: DateOrder | undefined;
  allowLoopbackLinks: boolean;
  onProgress?: (progress: Progress) => void;
}

export type Reader<Value> = (cell: string, settings: FileSettings) => Value;

interface Column<Value> {
  header?: string;
  /** Its name in a form, if that is not its field's. */
  formField?: string;
  mustExist: boolean;
  mustBeFilled?: boolean;
  /** Why a row that leaves it empty is skipped, whatever else it holds. */
  skipIfEmpty?: string;
  reader: Reader<unknown>;
  read: (cell: string | undefined, settings: FileSettings) => Value;
}

export type Columns = Record<string, Column<unknown>>;

export type Row<Of extends Columns> = { line: number } & {
  [Name in keyof Of]: ReturnType<Of[Name]['read']>;
};

export const required = <Value>(reader: Reader<Value>): Column<Value> => ({
  mustExist: true,
  mustBeFilled: true,
  reader,
  read(cell, settings) {
    if (!cell) throw new BadCell('the cell is empty');
    return reader(cell, settings);
  },
});

/** The header must name the column. An empty cell is null. */
export const mayBeEmpty = <Value>(reader: Reader<Value>): Column<Value | null> => ({
  mustExist: true,
  reader,
  read: (cell, settings) => (cell ? reader(cell, settings) : null),
});

/** An empty cell is null, and clears a stored value. An absent column is undefined, and keeps it. */
export const optional = <Value>(reader: Reader<Value>): Column<Value | null | undefined> => ({
  mustExist: false,
  reader,
  read: (cell, settings) => (cell === undefined ? cell : mayBeEmpty(reader).read(cell, settings)),
});

/** A field such as `expiresOn` has the column `expires_on`, unless it names another. */
export const headerOf = (columns: Columns, field: string) =>
  columns[field]?.header ?? field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

/** One date such as 31/03/2027 settles day and month for the whole file. */
async function settleDateOrder(rows: CsvRow[], columns: (Column<unknown> & { name: string })[]) {
  let first: { order: DateOrder; cell: string; line: number } | undefined;
  for (const [index, { name, reader }] of columns.entries()) {
    if (reader !== readDate && reader !== readExpiry) continue;
    for (const [count, { line, cells }] of rows.entries()) {
      if (count % BATCH_SIZE === 0) await nextTurn();
      const cell = cells[index] ?? '';
      const order = dateOrderShownBy(cell);
      if (!order) continue;
      first ??= { order, cell, line };
      if (order !== first.order) {
        throw refuse(
          line,
          name,
          `${quote(cell)} has day and month in the opposite order to ${quote(first.cell)} on line ${first.line}`,
        );
      }
    }
  }
  return first?.order;
}

const NOT_TEXT = /[^\P{Cc}\t\n]|\p{Cs}|\ufffd/u;

export function readCell(
  { read }: Column<unknown>,
  cell: string | undefined,
  settings: FileSettings,
): unknown {
  if (cell && NOT_TEXT.test(cell))
    throw new BadCell('the cell holds a control character or damaged text');
  return read(cell, settings);
}

export async function readRows<Of extends Columns>(
  bytes: Buffer,
  declared: Of,
  given: FileSettings,
) {
  const columns = Object.entries(declared).map(([field, column]) => ({
    ...column,
    field,
    name: headerOf(declared, field),
  }));
  given.onProgress?.({ phase: 'reading' });
  const { rows: csvRows, totals } = await readCsv(bytes, columns);
  const settings = {
    ...given,
    dateOrder: given.dateOrder ?? (await settleDateOrder(csvRows, columns)),
  };

  const rows: Row<Of>[] = [];
  const notes: ImportOutcome['skipped'] = [];
  const skipped = totals.map(line => ({ line, reason: 'this row is a total' }));
  const faults = collectFaults();
  const count = csvRows.length;
  for await (const batch of drained(csvRows)) {
    given.onProgress?.({ phase: 'reading', share: rows.length / count });
    for (const { line, cells } of batch) {
      const reason = columns.find(
        ({ skipIfEmpty }, index) => skipIfEmpty && !cells[index],
      )?.skipIfEmpty;
      if (reason) {
        skipped.push({ line, reason });
        continue;
      }
      const row: Record<string, unknown> = { line };
      for (const [index, column] of columns.entries()) {
        try {
          row[column.field] = readCell(column, cells[index], settings);
        } catch (error) {
          if (error instanceof IgnoredCell)
            notes.push({ line, reason: `${column.name} was left out: ${error.message}` });
          else if (error instanceof BadCell)
            faults.add(new RecordFault(line, column.field, error.message));
          else throw error;
        }
      }
      rows.push(row as Row<Of>);
    }
  }
  faults.throwAny();
  return { rows, notes, skipped };
}
