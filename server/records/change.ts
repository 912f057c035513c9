/**
 * How records are saved, from a file or from a form. A record's rules are one function, such as
 * `saveOffers(change, inputs)`, which reads and decides. Its writes run afterwards, in one transaction.
 * So a refusal changes nothing, a dry run writes nothing, and no row is locked while rules are weighed.
 */
import { isDeepStrictEqual } from 'node:util';
import type { ImportOutcome } from '../../contract/imports';
import type { Context } from '../context';
import { inBatches } from '../db/helpers';
import type { Db } from '../db/types';
import type { Keys } from '../keys';

export type Source = 'file' | 'console';

/** An input knows its place, so that a fault can name it. */
export interface Input {
  line: number;
}

export interface Change {
  /** For reading. It does not show this change's own writes. */
  db: Db;
  keys: Keys;
  source: Source;
  outcome: Required<ImportOutcome>;
  write: (step: (tx: Db) => Promise<unknown>) => void;
}

/** A rule that one input breaks, which refuses the whole change. */
export class RecordFault extends Error {
  constructor(
    readonly line: number,
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

/** Changes run one at a time, across all servers. */
export async function applyChange(
  { database, keys }: Pick<Context, 'database' | 'keys'>,
  { source, dryRun = false }: { source: Source; dryRun?: boolean },
  save: (change: Change) => Promise<void>,
): Promise<ImportOutcome> {
  const outcome: Change['outcome'] = { added: 0, updated: 0, unchanged: 0, skipped: [], notes: [] };
  const steps: Parameters<Change['write']>[0][] = [];
  const plan = (db: Db) =>
    save({ db, keys, source, outcome, write: step => void steps.push(step) });

  if (dryRun) await plan(database.db);
  else {
    await database.exclusively(async tx => {
      for (let step; (step = steps.shift());) await step(tx);
    }, plan);
  }

  const { notes, ...counts } = outcome;
  for (const list of [counts.skipped, notes]) list.sort((a, b) => a.line - b.line);
  return notes.length > 0 ? outcome : counts;
}

/** An input that is undefined keeps what is stored, and null clears it. */
export function orStored<Value>(given: Value | null | undefined, stored: Value | null | undefined) {
  return given === undefined ? (stored ?? null) : given;
}

/**
 * The first input of each identity. A repeat counts as unchanged, and one that contradicts the first
 * is a fault. `matchers` give the form in which a field is compared, if not as written.
 */
export async function distinctInputs<Item extends Input>(
  { outcome }: Change,
  inputs: Item[],
  identity: (input: Item) => string,
  matchers: { [Name in keyof Item]?: (value: Item[Name]) => string },
): Promise<Map<string, Item>> {
  const distinct = new Map<string, Item>();
  for await (const batch of inBatches(inputs)) {
    for (const input of batch) {
      const key = identity(input);
      const first = distinct.get(key);
      if (!first) {
        distinct.set(key, input);
        continue;
      }
      for (const name of Object.keys(input) as (keyof Item & string)[]) {
        const comparable = (item: Item) => matchers[name]?.(item[name]) ?? item[name];
        if (name !== 'line' && !isDeepStrictEqual(comparable(input), comparable(first))) {
          throw new RecordFault(
            input.line,
            name,
            `this row repeats line ${first.line} with another value here`,
          );
        }
      }
      outcome.unchanged++;
    }
  }
  return distinct;
}

/** Counts a record as added, updated or unchanged, and says whether it must be written. */
export function tally<Fields extends object>(
  { outcome }: Change,
  record: Fields,
  stored: Fields | undefined,
): boolean {
  const fields = Object.keys(record) as (keyof Fields)[];
  const isSame = stored && fields.every(field => isDeepStrictEqual(record[field], stored[field]));
  outcome[isSame ? 'unchanged' : stored ? 'updated' : 'added']++;
  return !isSame;
}

/** An input's text inside a message: short, on one line, and with no terminal escapes. */
export function quote(text: string): string {
  const shown = text.length > 60 ? `${text.slice(0, 60)}…` : text;
  return `"${shown.replace(/\p{Cc}/gu, ' ')}"`;
}
