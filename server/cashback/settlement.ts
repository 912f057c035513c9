/** What a merchant's report means for one order. Pure rules: no database and no file. */
import type { LedgerStatus } from '../../contract/rewards.rules';
import { MAX_ORDER_PAISE } from '../limits';

/** One line of a report, or a whole order. */
export interface Standing {
  status: LedgerStatus;
  amountPaise: number;
}

export type Settlement = { write: Standing } | { skip: string } | 'unchanged';

function sumLines(lines: Standing[]): Standing {
  const kept = lines.filter(line => line.status !== 'rejected');
  const sum = (some: Standing[]) => some.reduce((total, line) => total + line.amountPaise, 0);
  if (kept.length === 0) return { status: 'rejected', amountPaise: sum(lines) };
  const isPending = kept.some(line => line.status === 'pending');
  return { status: isPending ? 'pending' : 'confirmed', amountPaise: sum(kept) };
}

/** Confirmed and rejected are final, so an order that looks incomplete is skipped, not guessed at. */
export function settleOrder(lines: Standing[], stored: Standing | undefined): Settlement {
  if (lines.some(line => line.status === 'rejected' && line.amountPaise < 0)) {
    return { skip: 'a rejected line has a negative amount, which may or may not be a return' };
  }
  const { status, amountPaise: total } = sumLines(lines);
  if (total < 0) return { skip: "the order's total is below zero, so a line of it is missing" };
  if (total > MAX_ORDER_PAISE) return { skip: "the order's total is above ₹10 crore" };
  if (!stored) return { write: { status, amountPaise: total } };

  // Merchants often report a cancelled order as zero. The user still sees what it was.
  const amountPaise = status === 'rejected' && total === 0 ? stored.amountPaise : total;
  if (status === stored.status && amountPaise === stored.amountPaise) return 'unchanged';
  if (stored.status !== 'pending') {
    return { skip: `the order is already final: ${stored.status} at ₹${stored.amountPaise / 100}` };
  }
  if (status === 'rejected' && amountPaise < stored.amountPaise) {
    return {
      skip: `the rejection is for less than the pending ₹${stored.amountPaise / 100}, so a line of the order is missing`,
    };
  }
  return { write: { status, amountPaise } };
}
