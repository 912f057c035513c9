/** The console's tables of what waits for a curator. */
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { daysFromToday } from '../../contract/calendar';
import { LARGE_ORDER_POINTS } from '../../contract/cashback.rules';
import { iso } from '../admin/table';
import { confirmsOn } from '../ledger/entries';
import { ledgerEntries as entries } from '../ledger/tables';
import { CLAIM_COLUMNS } from './claims';
import type { Standing } from './settlement';
import { claims, corrections, unmatchedOrders } from './tables';

const owned = (table: string, orderId: SQL<string>) => {
  const email = sql<
    string | null
  >`(select email from users where wallet_id = ${sql.raw(table)}.wallet_id)`;
  const merchant = sql<string>`(select name from merchants where id = ${sql.raw(table)}.merchant_id)`;
  return { email, merchant, orderId };
};

/** As a search's words are folded. */
const textOf = (...parts: SQL[]) =>
  sql`translate(lower(concat_ws(' ', ${sql.join(parts, sql`, `)})), '-.', '') || ' ' || lower(concat_ws(' ', ${sql.join(parts, sql`, `)}))`;

const ofEntry = owned('ledger_entries', sql<string>`coalesce(ledger_entries.order_id, order_key)`);

export function pendingOrders(show: 'due' | 'large' | 'all') {
  const isLarge = sql`(is_held or points > ${sql.raw(String(LARGE_ORDER_POINTS))})`;
  return {
    table: entries,
    id: entries.id,
    sorts: { createdAt: { by: entries.id } },
    scope: and(sql`status = 'pending'`, show === 'large' ? isLarge : undefined),
    where:
      show === 'due' ? sql`not ${isLarge} and ${confirmsOn} <= ${daysFromToday(0)}` : undefined,
    searchIn: textOf(...Object.values(ofEntry)),
    columns: {
      ...ofEntry,
      id: sql<string>`ledger_entries.id::text`,
      amount: sql<number>`amount_paise::float8 / 100`,
      points: entries.points,
      confirmsOn: sql<string>`${confirmsOn}::text`,
      isHeld: entries.isHeld,
      createdAt: iso(entries.createdAt),
    },
  };
}

const ofClaim = owned('claims', sql<string>`claims.order_id`);

export const claimsThatAre = (status: (typeof claims.$inferSelect)['status']) => ({
  table: claims,
  id: claims.seq,
  sorts: { createdAt: { by: claims.seq } },
  scope: eq(claims.status, status),
  searchIn: textOf(...Object.values(ofClaim)),
  columns: {
    ...CLAIM_COLUMNS,
    ...ofClaim,
    clickRef: claims.clickRef,
    clickedAt: iso(sql`(select created_at from clicks where ref = claims.click_ref)`),
    isContested: sql<boolean>`(select true from claims other where other.bare_id = claims.bare_id and other.merchant_id = claims.merchant_id
        and other.wallet_id <> claims.wallet_id and other.status <> 'rejected'
      union all select true from ledger_entries entry where entry.merchant_id = claims.merchant_id
        and order_key in (lower(claims.order_id), bare_id) and entry.wallet_id <> claims.wallet_id limit 1) is not null`,
  },
});

const ofCorrected = <Value>(value: SQL<Value>) =>
  sql<Value>`(select ${value} from ledger_entries where ledger_entries.id = corrections.entry_id)`;

type Shown = Pick<Standing, 'status'> & { amount: number };
const standingOf = (table: string) =>
  sql<Shown>`json_build_object('status', ${sql.raw(table)}.status, 'amount', ${sql.raw(table)}.amount_paise::float8 / 100)`;

export const WAITING_CORRECTIONS = {
  table: corrections,
  id: corrections.seq,
  sorts: { createdAt: { by: corrections.seq } },
  scope: sql`state = 'waiting'`,
  searchIn: ofCorrected(textOf(...Object.values(ofEntry))),
  columns: {
    id: corrections.id,
    email: ofCorrected(ofEntry.email),
    merchant: ofCorrected(ofEntry.merchant),
    orderId: ofCorrected(ofEntry.orderId),
    was: sql<Shown>`coalesce((select ${standingOf('earlier')} from corrections earlier where earlier.entry_id = corrections.entry_id
      and earlier.state = 'accepted' order by earlier.seq desc limit 1), ${ofCorrected(standingOf('ledger_entries'))})`,
    reported: standingOf('corrections'),
    points: corrections.points,
    createdAt: iso(corrections.createdAt),
  },
};

const { id, orderId, reportedRef, orderedOn, source, lines, createdAt } = unmatchedOrders;

export const UNMATCHED = {
  table: unmatchedOrders,
  id,
  sorts: { createdAt: { by: createdAt } },
  scope: eq(unmatchedOrders.state, 'waiting'),
  searchIn: textOf(sql`${orderId}`, sql`${reportedRef}`, sql`${source}`),
  columns: {
    id,
    orderId,
    clickRef: reportedRef,
    orderedOn,
    source,
    lines,
    createdAt: iso(createdAt),
  },
};
