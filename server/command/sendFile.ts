import { readFile, stat } from 'node:fs/promises';
import {
  importOutcome,
  MAX_FILE_BYTES,
  type DateOrder,
  type ImportKind,
} from '../../contract/imports';
import { errorBody } from '../../contract/shared';
import { CommandError, describeFailure } from '../errors';
import { FILE_TOO_LARGE } from '../limits';
import { importVariables, readEnvironment } from './environment';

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
  const env = readEnvironment(importVariables);
  const url = new URL(`${env.PERKS_URL.replace(/\/+$/, '')}/operator/imports/${kind}`);
  if (dryRun) url.searchParams.set('dryRun', 'true');
  if (dates) url.searchParams.set('dates', dates);

  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${env.PERKS_OPERATOR_TOKEN}`, 'content-type': 'text/csv' },
    body: await readWithinLimit(file),
    redirect: 'manual',
  }).catch((error: unknown) => {
    throw new CommandError(
      `No answer from ${url.origin} (${describeFailure(error)}). Check PERKS_URL. Sending the file again is safe.`,
    );
  });
  const body: unknown = await response.json().catch(() => undefined);

  const outcome = importOutcome.safeParse(body).data;
  if (!outcome) {
    const message = errorBody.safeParse(body).data?.message;
    throw new CommandError(
      message && response.status < 500
        ? `Refused, and nothing was changed. ${message}`
        : `${message ?? `${url.origin} answered HTTP ${response.status}.`} Sending the file again is safe.`,
    );
  }

  const { added, updated, unchanged, skipped } = outcome;
  const totals = `${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped.length} skipped`;
  console.log(
    [
      dryRun ? `${kind} (dry run, nothing was changed): ${totals}` : `${kind}: ${totals}`,
      ...skipped.map(({ line, reason }) => `  line ${line}: ${reason}`),
    ].join('\n'),
  );
}
