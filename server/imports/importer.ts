import { sql, TransactionRollbackError } from 'drizzle-orm';
import type { DateOrder, ImportOutcome } from '../../contract/imports';
import type { Context } from '../context';
import type { Kind } from './kind';

const LARGE_IMPORT_ROWS = 1000;

/** Applies a file in one transaction, so a refusal at any line changes nothing. */
export async function importFile(
  { database, keys, allowLoopbackLinks }: Context,
  { table, read }: Kind,
  bytes: Buffer,
  { dryRun = false, dates }: { dryRun?: boolean; dates?: DateOrder } = {},
): Promise<ImportOutcome> {
  const apply = await read(bytes, { dateOrder: dates, allowLoopbackLinks });
  const outcome: ImportOutcome = { added: 0, updated: 0, unchanged: 0, skipped: [] };
  try {
    await database.exclusively(async tx => {
      await apply({ tx, keys, outcome });
      if (dryRun) throw new TransactionRollbackError();
      if (outcome.added >= LARGE_IMPORT_ROWS) await tx.execute(sql`analyze ${table}`);
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  outcome.skipped.sort((a, b) => a.line - b.line);
  return outcome;
}
