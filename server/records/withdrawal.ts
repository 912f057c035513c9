/** Withdrawal is a state, of offers and of cards in stock, so an older file cannot undo it by accident. */
import { sql } from 'drizzle-orm';
import { check, text, type AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Source } from './change';

export type Status = 'active' | 'withdrawn';

/** Who withdrew the record. Null while it is on offer. */
export const withdrawnBy = () => text('withdrawn_by').$type<Source>();

export const isWithdrawer = (name: string, column: AnyPgColumn) =>
  check(name, sql`${column} in ('file', 'console')`);

/** The state that an input leaves a record in, or why the input is skipped. */
export function decideWithdrawal(
  stored: Source | null | undefined,
  wish: Status | null | undefined,
  source: Source,
): { withdrawnBy: Source | null } | { skip: string } {
  if (wish === 'withdrawn') return { withdrawnBy: stored === 'console' ? stored : source };
  if (!stored) return { withdrawnBy: null };
  if (source === 'console') return { withdrawnBy: wish === 'active' ? null : stored };
  if (stored === 'console')
    return { skip: 'it was withdrawn in the console, and only the console restores it' };
  return wish === 'active'
    ? { withdrawnBy: null }
    : { skip: 'it was withdrawn. Give it the status active to restore it' };
}
