import { ApiError } from '../errors';
import { MAX_FAULTS, type Faults } from '../records/change';

/** Thrown by a cell's reader, which does not know where the cell is. */
export class BadCell extends Error {}

/** A cell that a file's row can do without. The row applies as if it lacked the column, and says so. */
export class IgnoredCell extends BadCell {}

interface Fault {
  line: number;
  column: string | undefined;
  cause: string;
}

function refusal(faults: Fault[], last = ''): ApiError {
  const [{ line, column, cause } = {}] = faults;
  const describe = (fault: Fault) =>
    `Line ${fault.line}${fault.column ? `, column ${fault.column}` : ''}: ${fault.cause}.`;
  return new ApiError('invalid_file', faults.map(describe).join('\n') + last, {
    line,
    column,
    fields: column && cause ? { [column]: cause } : undefined,
    faults,
  });
}

/** Refuses the whole file, naming the place. */
export const refuse = (line: number, column: string | undefined, cause: string) =>
  refusal([{ line, column, cause }]);

export const refuseAll = ({ all }: Faults, headerOf: (field: string) => string) =>
  refusal(
    all.map(({ line, field, message }) => ({ line, column: headerOf(field), cause: message })),
    all.length === MAX_FAULTS ? `\nReading stopped at ${MAX_FAULTS} faults.` : '',
  );
