import { eq, sql } from 'drizzle-orm';
import { companies } from '../companies/tables';
import { violates } from '../db/errors';
import type { Db } from '../db/types';
import { ApiError, notFound } from '../errors';
import { pools } from './tables';

export async function poolOf(db: Db, companyId: string): Promise<number> {
  const [pool] = await db.select().from(pools).where(eq(pools.companyId, companyId));
  return pool?.points ?? 0;
}

export async function nameOfCompany(db: Db, companyId: string): Promise<string> {
  const [company] = await db
    .select({ name: companies.name })
    .from(companies)
    .where(eq(companies.id, companyId));
  if (!company) throw notFound('company');
  return company.name;
}

/** The database refuses to overdraw it, which undoes the whole transaction. */
export async function movePool(tx: Db, companyId: string, points: number): Promise<void> {
  await tx.insert(pools).values({ companyId, points: 0 }).onConflictDoNothing();
  await tx
    .update(pools)
    .set({ points: sql`${pools.points} + ${points}` })
    .where(eq(pools.companyId, companyId))
    .catch((error: unknown) => {
      throw violates(error, 'pools_not_overdrawn')
        ? new ApiError('not_enough_budget', "The company's pool does not hold that many points.")
        : error;
    });
}
