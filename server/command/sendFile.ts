import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { importOutcome, type DateOrder } from '../../contract/imports';
import type { ImportTotal } from '../../contract/imports.rules';
import { MAX_FILE_BYTES, type ImportKind } from '../../contract/imports.rules';
import { CommandError, describeFailure } from '../errors';
import { FILE_TOO_LARGE } from '../limits';
import { postAsOperator } from './operator';

const TOTALS: Record<ImportTotal, string> = {
  cardsAdded: 'cards put on sale',
  cardsRemoved: 'cards taken off sale',
  orders: 'orders',
  cashbackPending: 'pending cashback',
  cashbackConfirmed: 'confirmed cashback',
  cashbackAdded: 'cashback added',
  cashbackRemoved: 'cashback removed',
};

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
  { dryRun, dates, source }: { dryRun?: boolean; dates?: DateOrder; source?: string },
): Promise<void> {
  const query = new URLSearchParams({
    name: basename(file),
    ...(dryRun && { dryRun: 'true' }),
    ...(dates && { dates }),
    ...(source && { source }),
  });
  const path = `/operator/imports/${kind}?${query.toString()}`;
  const outcome = await postAsOperator(path, importOutcome, () => readWithinLimit(file));

  const {
    added,
    updated,
    unchanged,
    skipped,
    notes = [],
    rupees = {},
    points,
    lowered = [],
    waiting,
  } = outcome;
  const figure = (value: number) => value.toLocaleString('en-IN');
  const totals = `${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped.length} skipped`;
  console.log(
    [
      dryRun ? `${kind} (dry run, nothing was changed): ${totals}` : `${kind}: ${totals}`,
      ...skipped.map(({ line, reason }) => `  line ${line}: ${reason}`),
      ...notes.map(({ line, reason }) => `  line ${line} (applied): ${reason}`),
      ...lowered.map(
        ({ line, orderId, fromPoints, toPoints }) =>
          `  line ${line} (lowered): order ${orderId}, from ${figure(fromPoints)} to ${figure(toPoints)} points`,
      ),
      ...(waiting ? [`  left for a curator: ${waiting}`] : []),
      ...(points
        ? [`  points: ${figure(points.added)} added, ${figure(points.removed)} removed`]
        : []),
      ...Object.entries(rupees).map(
        ([total, sum]) =>
          `  ${TOTALS[total as ImportTotal]}: ${sum < 0 ? '−' : ''}₹${figure(Math.abs(sum))}`,
      ),
    ].join('\n'),
  );
}
