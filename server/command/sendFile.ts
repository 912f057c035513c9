import { readFile, stat } from 'node:fs/promises';
import {
  importOutcome,
  MAX_FILE_BYTES,
  type DateOrder,
  type ImportKind,
} from '../../contract/imports';
import { CommandError, describeFailure } from '../errors';
import { FILE_TOO_LARGE } from '../limits';
import { postAsOperator } from './operator';

async function readWithinLimit(file: string): Promise<Buffer<ArrayBuffer>> {
  const unreadable = (error: unknown): never => {
    throw new CommandError(`Cannot read ${file}: ${describeFailure(error)}`);
  };
  const { size } = await stat(file).catch(unreadable);
  if (size > MAX_FILE_BYTES) throw new CommandError(FILE_TOO_LARGE);
  return readFile(file).catch(unreadable);
}

export async function sendFile(
  kind: ImportKind,
  file: string,
  { dryRun, dates }: { dryRun?: boolean; dates?: DateOrder },
): Promise<void> {
  const query = new URLSearchParams({ ...(dryRun && { dryRun: 'true' }), ...(dates && { dates }) });
  const path = `/operator/imports/${kind}?${query.toString()}`;
  const outcome = await postAsOperator(path, importOutcome, () => readWithinLimit(file));

  const { added, updated, unchanged, skipped, notes = [] } = outcome;
  const totals = `${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped.length} skipped`;
  console.log(
    [
      dryRun ? `${kind} (dry run, nothing was changed): ${totals}` : `${kind}: ${totals}`,
      ...skipped.map(({ line, reason }) => `  line ${line}: ${reason}`),
      ...notes.map(({ line, reason }) => `  line ${line} (applied): ${reason}`),
    ].join('\n'),
  );
}
