import { and, eq, sql } from 'drizzle-orm';
import type { User } from '../../contract/account';
import { ERASURE_DAYS } from '../../contract/account.rules';
import { DAY_MS, daysFromToday } from '../../contract/calendar';
import { togglesOf } from '../../contract/notifications.rules';
import { nameFromEmail } from '../../contract/people.rules';
import type { Locale } from '../../contract/rules';
import { companies } from '../companies/tables';
import { isAnyOf, only, updateMany } from '../db/helpers';
import type { Db } from '../db/types';
import { signInAgain } from '../errors';
import { wallets } from '../ledger/tables';
import { searchValues } from '../search/columns';
import { roleOfUser, users } from './tables';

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

export const personSearchValues = (person: {
  name: string;
  email: string;
  employeeId?: string | null;
}) => searchValues(person.name, person.email, person.employeeId ?? '');

export async function findUser(db: Db, userId: string): Promise<User> {
  const [user] = await db
    .select({
      id: users.id,
      email: sql<string>`coalesce(${users.personalEmail}, ${users.email})`,
      name: users.name,
      canRename: sql<boolean>`not ${users.isOnRoster}`,
      role: roleOfUser,
      status: users.status,
      locale: users.locale,
      emailAlerts: users.emailAlerts,
      mutedTypes: users.mutedTypes,
      company: { id: companies.id, name: companies.name, logoUrl: companies.logoUrl },
    })
    .from(users)
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(eq(users.id, userId));
  if (!user) throw signInAgain();
  const { mutedTypes, ...rest } = user;
  return { ...rest, notifications: togglesOf(mutedTypes) };
}

/** In the app and in the console. The table is named, because auth/ builds on this folder. */
export async function endSessionsOf(tx: Db, userIds: string[]): Promise<void> {
  await tx.execute(sql`delete from sessions where user_id = any(${sql.param(userIds)})`);
}

/** What one company said of a person does not follow them to another. */
export async function clearPlaceInCompany(tx: Db, userIds: string[]): Promise<void> {
  await tx.update(users).set({ managerId: null }).where(isAnyOf(users.managerId, userIds));
  await tx
    .update(users)
    .set({
      isOnRoster: false,
      employeeId: null,
      employeeKey: null,
      managerId: null,
      assignedRole: null,
    })
    .where(isAnyOf(users.id, userIds));
}

/** Signing in, to the app or the console, cancels a deletion request. Resolves to whether there was one. */
export async function cancelDeletion(tx: Db, userId: string): Promise<boolean> {
  const cancelled = await tx
    .update(users)
    .set({ deletionRequestedAt: null })
    .where(and(eq(users.id, userId), sql`${users.deletionRequestedAt} is not null`))
    .returning({ id: users.id });
  return cancelled.length > 0;
}

/** Finds or creates the user who has proved an email. */
export async function admitUser(
  tx: Db,
  { email, companyId, userId }: { email: string; companyId: string; userId: string | undefined },
  locale: Locale,
): Promise<Identity> {
  const joinedOn = daysFromToday(0);
  // By email too, since a roster may have added them a moment ago.
  const [known] = await tx
    .select()
    .from(users)
    .where(userId ? eq(users.id, userId) : eq(users.email, email))
    .for('no key update');
  // Or it may have changed their address, or said that they have left.
  if (known && (known.status === 'left' ? known.personalEmail : known.email) !== email)
    throw signInAgain();
  if (!known) {
    const person = { email, name: nameFromEmail(email) };
    const wallet = only(await tx.insert(wallets).values({}).returning());
    const values = {
      ...person,
      ...personSearchValues(person),
      companyId,
      locale,
      joinedOn,
      walletId: wallet.id,
    };
    return only(await tx.insert(users).values(values).returning(identityColumns));
  }

  const isThem = eq(users.id, known.id);
  if (known.companyId !== companyId) {
    await clearPlaceInCompany(tx, [known.id]);
    await tx.update(users).set({ companyId }).where(isThem);
  }
  // Someone from a roster has no language of their own until now.
  if (!known.joinedOn) await tx.update(users).set({ joinedOn, locale }).where(isThem);
  return { userId: known.id, companyId, walletId: known.walletId };
}

/** 0.1.0 had no names. */
export async function nameEveryone(tx: Db): Promise<void> {
  const people = await tx.select({ id: users.id, email: users.email }).from(users);
  await updateMany(tx, users, people, ({ id, email }) => {
    const name = nameFromEmail(email);
    return { id, name, ...personSearchValues({ name, email }) };
  });
}
