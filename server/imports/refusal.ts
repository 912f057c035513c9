import { ApiError } from '../errors';

/** Thrown by a cell's reader, which does not know where the cell is. */
export class BadCell extends Error {}

/** Refuses the whole file, naming the place. */
export function refuse(line: number, column: string | undefined, cause: string): ApiError {
  const place = column ? `Line ${line}, column ${column}` : `Line ${line}`;
  return new ApiError('invalid_file', `${place}: ${cause}.`, {
    line,
    column,
    fields: column ? { [column]: cause } : undefined,
  });
}

/** A file's text inside a message: short, on one line, and with no terminal escapes. */
export function quote(cell: string): string {
  const shown = cell.length > 60 ? `${cell.slice(0, 60)}…` : cell;
  return `"${shown.replace(/\p{Cc}/gu, ' ')}"`;
}
