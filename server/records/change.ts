/**
 * How records are saved, from a file or from a form. A record's rules are one function, such as
 * `saveOffers(change, inputs)`, which reads and decides. Its writes run afterwards, in one transaction.
 * So a refusal changes nothing, a dry run writes nothing, and no row is locked while rules are weighed.
 */
import { isDeepStrictEqual } from 'node:util';
import { daysFromToday, type Day } from '../../contract/calendar';
import type { ImportOutcome, Progress } from '../../contract/imports';
import type { ImportTotal } from '../../contract/imports.rules';
import { pointsInPaise } from '../../contract/points';
import { logDeeds, type Actor, type Deed } from '../audit/log';
import type { Context } from '../context';
import { inBatches } from '../db/helpers';
import type { Db } from '../db/types';

export type Source = 'file' | 'console';

/** An input knows its place, so that a fault can name it. */
export interface Input {
  line: number;
}

export interface Change extends Pick<Context, 'keys' | 'jobs'> {
  /** For reading. It does not show this change's own writes. */
  db: Db;
  actor: Actor;
  source: Source;
  /** The Indian day on which it began. */
  today: Day;
  outcome: Required<Omit<ImportOutcome, 'rupees' | 'points'>>;
  /** The saved layout that a file is read through. Empty for none. */
  sourceName: string;
  /** Refuses the change. The rules go on, so that all its faults are told at once. */
  fault: (fault: RecordFault) => void;
  write: (step: (tx: Db) => unknown) => void;
  log: (deed: Deed) => void;
  count: (total: ImportTotal, paise: number) => void;
  rupees: () => ImportOutcome['rupees'];
}

/** A rule that one input breaks. */
export class RecordFault extends Error {
  constructor(
    readonly line: number,
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

export const MAX_FAULTS = 100;

export class Faults extends Error {
  readonly all: RecordFault[];
  constructor(
    readonly first: RecordFault,
    ...others: RecordFault[]
  ) {
    super(first.message);
    this.all = [first, ...others].sort((a, b) => a.line - b.line);
  }
}

export function collectFaults() {
  const found: RecordFault[] = [];
  const throwAny = () => {
    const [first, ...others] = found;
    if (first) throw new Faults(first, ...others);
  };
  return {
    throwAny,
    add(fault: RecordFault): void {
      if (found.push(fault) === MAX_FAULTS) throwAny();
    },
  };
}

interface Options extends Pick<Change, 'actor' | 'source'> {
  sourceName?: string;
  dryRun?: boolean;
  onProgress?: (progress: Progress) => void;
}

/** Changes run one at a time, across all servers. It throws `Faults` when rules are broken. */
export async function applyChange(
  { database, keys, jobs }: Context,
  { actor, source, sourceName = '', dryRun, onProgress }: Options,
  save: (change: Change) => Promise<void>,
): Promise<ImportOutcome> {
  const outcome: Change['outcome'] = {
    added: 0,
    updated: 0,
    unchanged: 0,
    skipped: [],
    notes: [],
    lowered: [],
    waiting: 0,
  };
  const steps: Parameters<Change['write']>[0][] = [];
  const deeds: Deed[] = [];
  const faults = collectFaults();
  const paise = new Map<ImportTotal, number>();
  function rupees() {
    const totals = [...paise]
      .filter(([, sum]) => sum !== 0)
      .map(([total, sum]) => [total, sum / 100] as const);
    return totals.length > 0 ? Object.fromEntries(totals) : undefined;
  }

  async function plan(db: Db) {
    onProgress?.({ phase: 'checking' });
    await save({
      ...{ db, keys, jobs, actor, source, sourceName, outcome, rupees },
      today: daysFromToday(0),
      fault: faults.add,
      write: step => void steps.push(step),
      log: deed => void deeds.push(deed),
      count: (total, sum) => void paise.set(total, (paise.get(total) ?? 0) + sum),
    });
    faults.throwAny();
  }

  async function write(tx: Db) {
    const count = steps.length;
    for (let step; (step = steps.shift());) {
      onProgress?.({ phase: 'writing', share: 1 - (steps.length + 1) / count });
      await step(tx);
    }
    await logDeeds(tx, actor, deeds);
  }

  await (dryRun ? plan(database.db) : database.exclusively(write, plan));
  const { notes, lowered, waiting, ...counts } = outcome;
  for (const list of [counts.skipped, notes, lowered]) list.sort((a, b) => a.line - b.line);
  const [added = 0, removed = 0] = (['cashbackAdded', 'cashbackRemoved'] as const).map(
    total => (paise.get(total) ?? 0) / pointsInPaise(1),
  );
  return {
    ...counts,
    notes: notes.length > 0 ? notes : undefined,
    rupees: rupees(),
    points: added + removed > 0 ? { added, removed } : undefined,
    lowered: lowered.length > 0 ? lowered : undefined,
    waiting: waiting || undefined,
  };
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
  { outcome, fault }: Change,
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
          fault(
            new RecordFault(
              input.line,
              name,
              `this row repeats line ${first.line} with another value here`,
            ),
          );
          break;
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
