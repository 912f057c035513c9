/**
 * The points that companies' people hold: the sums as last counted, put right for the wallets that have
 * changed since. So they are exact at any moment, and cost what has changed and not what there is.
 */
import { sql, type SQL } from 'drizzle-orm';
import { pointsInRupees } from '../../contract/points';
import type { Points } from '../../contract/rewards';
import { BATCH_SIZE, only } from '../db/helpers';
import type { Db } from '../db/types';
import { walletTotals } from '../ledger/entries';
import { changedWallets, companyPoints, countedWallets } from './tables';

/** An erased person's wallet is nobody's, and is left out. */
const walletsNow = (which: SQL) => sql`
  select wallet_id, company_id,
    ${walletTotals.balance} as balance, ${walletTotals.pending} as pending, ${walletTotals.owed} as owed
  from users join wallets on wallets.id = users.wallet_id where ${which}`;

const AS_IT_IS = sql`company_id, balance, pending, owed`;
const TAKEN_OFF = sql`company_id, -balance as balance, -pending as pending, -owed as owed`;

/** As an array, so that the planner looks each one up and reads no table whole. */
const hasChanged = sql`wallet_id = any(array(select distinct wallet_id from ${changedWallets}))`;
const PARTS = sql`(
  select ${AS_IT_IS} from ${companyPoints}
  union all select ${TAKEN_OFF} from ${countedWallets} where ${hasChanged}
  union all select ${AS_IT_IS} from (${walletsNow(hasChanged)}) changed) parts`;

const rupees = (total: keyof Points) =>
  sql`coalesce(sum(${sql.identifier(total)}), 0)`.mapWith(sum => pointsInRupees(Number(sum)));
const IN_RUPEES = { balance: rupees('balance'), pending: rupees('pending'), owed: rupees('owed') };

export const allOutstanding = async (db: Db) => only(await db.select(IN_RUPEES).from(PARTS));

export async function withOutstanding<Company extends { id: string }>(db: Db, all: Company[]) {
  const rows = await db
    .select({ id: sql<string>`company_id`, outstanding: IN_RUPEES })
    .from(PARTS)
    .where(sql`company_id = any(${sql.param(all.map(({ id }) => id))})`)
    .groupBy(sql`company_id`);
  const found = new Map(rows.map(({ id, outstanding }) => [id, outstanding]));
  return all.map(company => ({
    ...company,
    outstanding: found.get(company.id) ?? { balance: 0, pending: 0, owed: 0 },
  }));
}

const addToCompanies = (change: SQL) => sql`
  with change as (${change})
  insert into ${companyPoints} (${AS_IT_IS})
  select company_id, sum(balance), sum(pending), sum(owed) from change group by company_id
  on conflict (company_id) do update set balance = company_points.balance + excluded.balance,
    pending = company_points.pending + excluded.pending, owed = company_points.owed + excluded.owed`;

/** Counts a batch of changed wallets again, and resolves to whether more may be waiting. Callers take turns. */
export async function recountWallets(tx: Db): Promise<boolean> {
  const changed = await tx
    .delete(changedWallets)
    .where(sql`ctid = any(array(select ctid from ${changedWallets} limit ${BATCH_SIZE}))`)
    .returning();
  if (changed.length === 0) return false;
  const isOne = sql`wallet_id = any(${sql.param(changed.map(({ walletId }) => walletId))})`;
  await tx.execute(
    addToCompanies(sql`delete from ${countedWallets} where ${isOne} returning ${TAKEN_OFF}`),
  );
  await tx.execute(
    addToCompanies(
      sql`insert into ${countedWallets} (wallet_id, ${AS_IT_IS}) ${walletsNow(isOne)} returning ${AS_IT_IS}`,
    ),
  );
  return changed.length === BATCH_SIZE;
}
