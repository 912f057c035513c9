import { eq } from 'drizzle-orm';
import type { User } from '../../contract/account';
import { ERASURE_DAYS } from '../../contract/account.rules';
import { DAY_MS } from '../../contract/calendar';
import type { Locale } from '../../contract/rules';
import { companies } from '../companies/tables';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { signInAgain } from '../errors';
import { wallets } from '../ledger/tables';
import { users } from './tables';

export const GRACE_MS = ERASURE_DAYS * DAY_MS;

export const erasureDate = (requestedAt: Date) => new Date(requestedAt.getTime() + GRACE_MS);

export interface Identity {
  userId: string;
  companyId: string;
  walletId: string;
}

export const identityColumns = {
  userId: users.id,
  companyId: users.companyId,
  walletId: users.walletId,
};

export async function findUser(db: Db, userId: string): Promise<User> {
  const [user] = await db
    .select({
      id: users.id,
      email: users.email,
      locale: users.locale,
      company: { id: companies.id, name: companies.name },
    })
    .from(users)
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(eq(users.id, userId));
  if (!user) throw signInAgain();
  return { ...user, role: 'employee' };
}

/** Finds or creates the user of a verified email. Signing in cancels a deletion request. */
export async function admitUser(
  tx: Db,
  email: string,
  companyId: string,
  locale: Locale,
): Promise<{ identity: Identity; deletionCancelled: boolean }> {
  const [known] = await tx.select().from(users).where(eq(users.email, email)).for('no key update');
  const admitted = known
    ? tx
        .update(users)
        .set({ companyId, deletionRequestedAt: null })
        .where(eq(users.id, known.id))
        .returning(identityColumns)
    : tx
        .insert(users)
        .values({
          email,
          companyId,
          locale,
          walletId: only(await tx.insert(wallets).values({}).returning()).id,
        })
        .returning(identityColumns);
  return { identity: only(await admitted), deletionCancelled: Boolean(known?.deletionRequestedAt) };
}
