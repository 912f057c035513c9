/**
 * What a merchant's report means for one order. Pure rules: no database and no file.
 *
 * An order is one ledger entry, which is its first part. A final entry is never edited, so lines that come
 * after that make a further part.
 */
import type { LedgerStatus } from '../../contract/rewards.rules';
import { MAX_ORDER_PAISE } from '../limits';

export interface Standing {
  status: LedgerStatus;
  amountPaise: number;
}

/** With an empty id, it is all or some of an order that is reported whole. This is a stored format. */
export interface OrderLine extends Standing {
  id: string;
}

/** Its standing is the last that a report, a curator or an accepted correction gave it. */
export interface Part extends Standing {
  isFinal: boolean;
  /** Its entry's, before any correction. */
  firstPaise: number;
  /** Null where it was never reported by line. */
  lines: OrderLine[] | null;
}

export type Settlement =
  { write: Standing } | { skip: string; correction?: Standing } | 'unchanged';

export interface Step {
  part: number;
  lines: OrderLine[] | null;
  settlement: Settlement;
}

const sum = (some: Standing[]) => some.reduce((total, line) => total + line.amountPaise, 0);
const isKept = ({ status }: Standing) => status !== 'rejected';

export function sumLines(lines: Standing[]): Standing {
  const kept = lines.filter(isKept);
  if (kept.length === 0) return { status: 'rejected', amountPaise: sum(lines) };
  const isPending = kept.some(line => line.status === 'pending');
  return { status: isPending ? 'pending' : 'confirmed', amountPaise: sum(kept) };
}

/** The paise that an order's first parts have earned on. */
export const earnedOn = (parts: Part[]) => sum(parts.filter(isKept));

/** What a curator is asked to make of a final order. Only a final word can raise one. */
function correctionOf(reported: Standing, stored: Part, isWhole: boolean): Standing | undefined {
  const { status, amountPaise: total } = reported;
  const isReturn =
    isWhole && (total < 0 || (status === 'rejected' && total > 0 && total < stored.amountPaise));
  const left = isReturn ? stored.firstPaise - Math.abs(total) : status === 'rejected' ? 0 : total;
  const was = earnedOn([stored]);
  if (Math.max(left, 0) === was || (left > was && (isReturn || status === 'pending')))
    return undefined;
  return left > 0
    ? { status: 'confirmed', amountPaise: left }
    : { status: 'rejected', amountPaise: stored.amountPaise };
}

/** Confirmed and rejected are final, so an order that looks incomplete is skipped, not guessed at. */
function settlePart(lines: Standing[], stored: Part | undefined, isWhole: boolean): Settlement {
  const reported = sumLines(lines);
  const { status, amountPaise: total } = reported;
  if (total > MAX_ORDER_PAISE) return { skip: "the order's total is above ₹10 crore" };
  // Merchants often report a cancelled order as zero. The user still sees what it was.
  const amountPaise =
    stored && status === 'rejected' && (total === 0 || !isWhole) ? stored.amountPaise : total;
  const isUnclear = lines.some(line => line.status === 'rejected' && line.amountPaise < 0);
  if (!isUnclear && status === stored?.status && amountPaise === stored.amountPaise)
    return 'unchanged';

  if (stored?.isFinal) {
    const skip = `the order is already final: ${stored.status} at ₹${stored.amountPaise / 100}`;
    return { skip, correction: correctionOf(reported, stored, isWhole) };
  }
  if (isUnclear)
    return { skip: 'a rejected line has a negative amount, which may or may not be a return' };
  if (total < 0) return { skip: "the order's total is below zero, so a line of it is missing" };
  if (stored && status === 'rejected' && amountPaise < stored.amountPaise)
    return {
      skip: `the rejection is for less than the pending ₹${stored.amountPaise / 100}, so a line of the order is missing`,
    };
  return { write: { status, amountPaise } };
}

/** A file that names an order with no line ids carries all of it. */
function settleWhole(lines: Standing[], parts: Part[]): Step[] {
  const { status, amountPaise } = sumLines(lines);
  const step = (part: number, given: Standing[]) => ({
    part,
    lines: null,
    settlement: settlePart(given, parts[part], true),
  });
  if (parts.length <= 1) return [step(0, lines)];
  if (status !== 'rejected')
    return [
      step(parts.length - 1, [{ status, amountPaise: amountPaise - earnedOn(parts.slice(0, -1)) }]),
    ];
  const isAll = amountPaise === 0 || amountPaise >= earnedOn(parts);
  return isAll
    ? parts.map((_, part) => step(part, [{ status, amountPaise: 0 }]))
    : [step(0, lines)];
}

/** A return often carries the id of the line that it returns, and must not replace it. */
const keyOf = ({ id, amountPaise }: OrderLine) => (amountPaise < 0 ? `${id} return` : id);

export function mergeLines(stored: OrderLine[], given: OrderLine[]): OrderLine[] {
  const replaced = new Set(given.map(keyOf));
  const order = (line: OrderLine) => `${keyOf(line)} ${line.status} ${line.amountPaise}`;
  return [...stored.filter(line => !replaced.has(keyOf(line))), ...given].sort(
    (a, b) => Number(order(a) > order(b)) - Number(order(a) < order(b)),
  );
}

/** Of a total that came with no line ids, what no line has yet accounted for stands as it was. */
function withRemainder(lines: OrderLine[]): Standing[] {
  const named = lines.filter(({ id }) => id !== '');
  const total = lines.find(({ id }) => id === '');
  const amountPaise = (total?.amountPaise ?? 0) - sum(named.filter(line => line.amountPaise > 0));
  return total && amountPaise > 0 ? [...named, { ...total, amountPaise }] : named;
}

function settleByLine(given: OrderLine[], parts: Part[]): Step[] {
  const known = parts.map(
    ({ lines, status, amountPaise }) => lines ?? [{ id: '', status, amountPaise }],
  );
  const homes = new Map(known.flatMap((lines, part) => lines.map(({ id }) => [id, part] as const)));
  const last = parts.length - 1;
  // A total that was paid whole, as a claim is, may already hold any new line.
  const newcomers = parts[last] && !parts[last].isFinal ? last : (homes.get('') ?? last + 1);
  const byPart = new Map<number, OrderLine[]>();
  for (const line of given) {
    const part = homes.get(line.id) ?? (line.amountPaise < 0 ? Math.max(last, 0) : newcomers);
    if (!byPart.get(part)?.push(line)) byPart.set(part, [line]);
  }
  return [...byPart].map(([part, some]) => {
    const lines = mergeLines(known[part] ?? [], some);
    return { part, lines, settlement: settlePart(withRemainder(lines), parts[part], false) };
  });
}

/** What becomes of each part that these lines touch. */
export function settleOrder(lines: OrderLine[], parts: Part[]): Step[] {
  const named = lines.filter(({ id }) => id !== '').length;
  if (named === 0) return settleWhole(lines, parts);
  if (named === lines.length) return settleByLine(lines, parts);
  return [
    { part: 0, lines: null, settlement: { skip: 'only some lines of the order have a line id' } },
  ];
}
