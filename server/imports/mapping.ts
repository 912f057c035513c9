/** Someone else's layout of a file, read as ours. */
import { nameKey } from '../../contract/names';
import type { Mapping } from '../../contract/sources';
import { headerOf, type Columns, type FileSettings } from './columns';

export function mapped<Of extends Columns>(
  ours: Of,
  { columns, statuses, defaultStatus }: Mapping,
): Of {
  const meanings = new Map(
    Object.entries(statuses).map(([word, status]) => [nameKey(word), status]),
  );
  const ownStatus = (cell: string | undefined) =>
    cell ? (meanings.get(nameKey(cell)) ?? cell) : defaultStatus || cell;

  const theirs = Object.entries(ours).map(([field, column]) => {
    const header = columns[headerOf(ours, field)];
    const isDefaulted = field === 'status' && defaultStatus !== '';
    const read = (cell: string | undefined, settings: FileSettings) => {
      const given = header === '' ? undefined : cell;
      return column.read(field === 'status' ? ownStatus(given) : given, settings);
    };
    // A mapped column that has gone missing is a changed layout, and no reason to read on without it.
    const needs = header
      ? { header, mustExist: true }
      : isDefaulted && { mustExist: false, mustBeFilled: false };
    return [field, { ...column, ...needs, read }];
  });
  return Object.fromEntries(theirs) as Of;
}
