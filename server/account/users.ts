import { eq } from 'drizzle-orm';
import type { Locale } from '../../contract/rules';
import type { User } from '../../contract/schemas';
import { identityColumns, signInAgain, type Identity } from '../auth/sessions';
import { only } from '../db/helpers';
import { companies, users, wallets } from '../db/schema';
import type { Db } from '../db/types';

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
): Promise<Identity> {
  const [known] = await tx
    .update(users)
    .set({ companyId, deletionRequestedAt: null })
    .where(eq(users.email, email))
    .returning(identityColumns);
  if (known) return known;

  const wallet = only(await tx.insert(wallets).values({}).returning());
  return only(
    await tx
      .insert(users)
      .values({ email, companyId, locale, walletId: wallet.id })
      .returning(identityColumns),
  );
}
