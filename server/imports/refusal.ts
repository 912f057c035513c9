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
