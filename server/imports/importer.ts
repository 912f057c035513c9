import { sql } from 'drizzle-orm';
import type { DateOrder, ImportOutcome, Progress } from '../../contract/imports';
import type { ImportKind } from '../../contract/imports.rules';
import { OPERATOR, type Actor } from '../audit/log';
import type { Context } from '../context';
import { applyChange, Faults } from '../records/change';
import type { Kind } from './kind';
import { refuseAll } from './refusal';

const LARGE_IMPORT_ROWS = 1000;

interface Options {
  actor?: Actor;
  dryRun?: boolean;
  dates?: DateOrder;
  /** The file's name. */
  name?: string;
  onProgress?: (progress: Progress) => void;
}

export async function importFile(
  context: Context,
  [kind, { table, read, headerOf }]: [ImportKind, Kind],
  bytes: Buffer,
  { actor = OPERATOR, dryRun, dates, name, onProgress }: Options = {},
): Promise<ImportOutcome> {
  const { database, allowLoopbackLinks } = context;
  try {
    const save = await read(bytes, { dateOrder: dates, allowLoopbackLinks, onProgress });
    const outcome = await applyChange(
      context,
      { actor, source: 'file', dryRun, onProgress },
      async change => {
        await save(change);
        // As a step of its own, so that it counts what was really written.
        change.write(() => {
          const { added, updated, unchanged, skipped } = change.outcome;
          const imported = {
            kind,
            added,
            updated,
            unchanged,
            skipped: skipped.length,
            rupees: change.rupees(),
          };
          change.log({ action: 'import', subject: name, imported });
        });
      },
    );
    if (!dryRun && outcome.added >= LARGE_IMPORT_ROWS) {
      await database.exclusively(tx => tx.execute(sql`analyze ${table}`));
    }
    return outcome;
  } catch (error) {
    throw error instanceof Faults ? refuseAll(error, headerOf) : error;
  }
}
