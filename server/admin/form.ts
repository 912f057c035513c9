/** A console form is a one-row file: its fields go through the same readers, and then the same rules. */
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Deed } from '../audit/log';
import { auditLog } from '../audit/tables';
import type { Context } from '../context';
import { ApiError, invalidField, keyReused } from '../errors';
import { readCell, type Columns, type Row } from '../imports/columns';
import { BadCell } from '../imports/refusal';
import { applyChange, Faults, type Change } from '../records/change';

/** A field that is left out is left out of the result too. */
export function readForm<Of extends Columns>(
  { allowLoopbackLinks }: Context,
  columns: Of,
  form: { [Field in keyof Of]?: string | boolean },
): Partial<Row<Of>> {
  const row: Record<string, unknown> = {};
  const faults: Record<string, string> = {};
  for (const [field, column] of Object.entries(columns)) {
    const value = form[field];
    if (value === undefined) continue;
    try {
      const cell = String(value).replace(/\r\n?/g, '\n').trim();
      row[field] = readCell(column, cell, { allowLoopbackLinks, dateOrder: undefined });
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      faults[column.formField ?? field] = error.message;
    }
  }
  if (Object.keys(faults).length === 0) return row as Partial<Row<Of>>;
  const message = Object.entries(faults)
    .map(fault => fault.join(': '))
    .join('; ');
  throw new ApiError('invalid_input', message, { fields: faults });
}

/**
 * Applies and logs one console write, and resolves to its subject's id. A repeat of a request's
 * idempotency key changes nothing, and gives the same id.
 */
export async function saveForm(
  context: Context,
  { actor, headers, url, body }: Pick<FastifyRequest, 'actor' | 'headers' | 'url' | 'body'>,
  save: (change: Change) => Promise<Deed & { subjectId: string }>,
): Promise<{ ok: true; id: string }> {
  const hash = (...parts: unknown[]) => context.keys.hashRequest(JSON.stringify(parts));
  const key = headers['idempotency-key'];
  const hashes = key ? { keyHash: hash(actor, key), bodyHash: hash(key, url, body) } : undefined;
  let id = '';

  await applyChange(context, { actor, source: 'console' }, async change => {
    const [earlier] = hashes
      ? await change.db.select().from(auditLog).where(eq(auditLog.keyHash, hashes.keyHash))
      : [];
    if (earlier) {
      if (earlier.bodyHash !== hashes?.bodyHash) throw keyReused();
      id = earlier.subjectId ?? '';
      return;
    }
    const deed = await save(change);
    const [skipped] = change.outcome.skipped;
    if (skipped) throw invalidField('body', skipped.reason);
    id = deed.subjectId;
    change.log({ fields: Object.keys(body ?? {}), ...deed, ...hashes });
  }).catch((error: unknown) => {
    throw error instanceof Faults ? invalidField(error.first.field, error.first.message) : error;
  });
  return { ok: true, id };
}

/** A record's name for the log, which shows a change of it. */
export const renamed = (before: string, now: string) =>
  before === now ? now : `${before} → ${now}`;
