import { sql } from 'drizzle-orm';
import type { DateOrder, ImportOutcome, Progress } from '../../contract/imports';
import type { ImportKind } from '../../contract/imports.rules';
import { OPERATOR, type Actor } from '../audit/log';
import type { Context } from '../context';
import { applyChange, Faults } from '../records/change';
import type { Kind } from './kind';
import { refuseAll } from './refusal';
import { findSource } from './sources';

const LARGE_IMPORT_ROWS = 1000;

interface Options {
  actor?: Actor;
  dryRun?: boolean;
  dates?: DateOrder;
  /** The name of a saved layout. */
  source?: string;
  /** The file's name. */
  name?: string;
  onProgress?: (progress: Progress) => void;
}

export async function importFile(
  context: Context,
  [kind, ours]: [ImportKind, Kind],
  bytes: Buffer,
  { actor = OPERATOR, dryRun, dates, source, name, onProgress }: Options = {},
): Promise<ImportOutcome> {
  const { database, allowLoopbackLinks } = context;
  const mapping = source ? await findSource(database.db, kind, source) : undefined;
  const { tables, read, headerOf } = mapping ? ours.through(mapping) : ours;
  try {
    const save = await read(bytes, {
      dateOrder: dates ?? mapping?.dates ?? undefined,
      allowLoopbackLinks,
      onProgress,
    });
    const outcome = await applyChange(
      context,
      { actor, source: 'file', sourceName: mapping?.name, dryRun, onProgress },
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
    if (!dryRun && outcome.added + (outcome.waiting ?? 0) >= LARGE_IMPORT_ROWS) {
      await database.exclusively(tx => tx.execute(sql`analyze ${sql.join(tables, sql`, `)}`));
    }
    return outcome;
  } catch (error) {
    throw error instanceof Faults ? refuseAll(error, headerOf) : error;
  }
}
