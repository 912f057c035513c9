import { sql } from 'drizzle-orm';
import type { DateOrder, ImportOutcome } from '../../contract/imports';
import type { Context } from '../context';
import { applyChange } from '../records/change';
import type { Kind } from './kind';

const LARGE_IMPORT_ROWS = 1000;

export async function importFile(
  context: Context,
  { table, read }: Kind,
  bytes: Buffer,
  { dryRun, dates }: { dryRun?: boolean; dates?: DateOrder } = {},
): Promise<ImportOutcome> {
  const { database, allowLoopbackLinks } = context;
  const save = await read(bytes, { dateOrder: dates, allowLoopbackLinks });
  const outcome = await applyChange(context, { source: 'file', dryRun }, save);
  if (!dryRun && outcome.added >= LARGE_IMPORT_ROWS) {
    await database.exclusively(tx => tx.execute(sql`analyze ${table}`));
  }
  return outcome;
}
