import { sql, TransactionRollbackError } from 'drizzle-orm';
import type { DateOrder, ImportKind, ImportOutcome } from '../../contract/schemas';
import type { Context } from '../context';
import type { Kind } from './kind';
import { companiesKind } from './kinds/companies';
import { giftCardsKind } from './kinds/giftcards';
import { merchantsKind } from './kinds/merchants';
import { offersKind } from './kinds/offers';
import { ordersKind } from './kinds/orders';

const KINDS: Record<ImportKind, Kind> = {
  companies: companiesKind,
  merchants: merchantsKind,
  offers: offersKind,
  giftcards: giftCardsKind,
  orders: ordersKind,
};

const LARGE_IMPORT_ROWS = 1000;

/** Applies a file in one transaction, so a refusal at any line changes nothing. */
export async function importFile(
  { database, keys, allowLoopbackLinks }: Context,
  kind: ImportKind,
  bytes: Buffer,
  { dryRun = false, dates }: { dryRun?: boolean; dates?: DateOrder } = {},
): Promise<ImportOutcome> {
  const { table, read } = KINDS[kind];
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
