import { and, eq, inArray, or } from 'drizzle-orm';
import { emailDomain } from '../../contract/auth.rules';
import type { Locale } from '../../contract/rules';
import { companyDomains } from '../companies/tables';
import type { Db } from '../db/types';
import { storedDomain } from '../domains';
import { users } from '../people/tables';
import { staff } from '../staff/tables';

/** Whom a typed email signs in. */
export type Enrolment = {
  /** Where the code goes. */
  email: string;
  /** Theirs, once they have one. */
  locale?: Locale;
} & ({ staffId: string } | { companyId: string; userId: string | undefined });

/**
 * Mail to asha+2@ reaches asha@, so it is the same person, unless that very address has an account. The
 * console is for staff and admins. A leaver has only their personal email.
 */
export async function findEnrolment(
  db: Db,
  typed: string,
  forConsole = false,
): Promise<Enrolment | undefined> {
  const domain = storedDomain(emailDomain(typed));
  if (!domain) return undefined;
  const mailbox = typed.slice(0, typed.indexOf('@'));
  const [tagged, plain] = [`${mailbox}@${domain}`, `${mailbox.replace(/\.?\+.*/, '')}@${domain}`];
  const either = [tagged, plain];

  const members = forConsole
    ? await db
        .select()
        .from(staff)
        .where(and(inArray(staff.email, either), eq(staff.status, 'active')))
    : [];
  const accounts = await db
    .select()
    .from(users)
    .where(or(inArray(users.email, either), inArray(users.personalEmail, either)));
  const email =
    [...members, ...accounts].some(each => each.email === tagged) ||
    accounts.some(each => each.personalEmail === tagged)
      ? tagged
      : plain;

  const member = members.find(each => each.email === email);
  if (member) return { email, staffId: member.id };

  const account =
    accounts.find(each => each.email === email) ??
    accounts.find(each => each.personalEmail === email);
  const own = {
    email,
    userId: account?.id,
    locale: account?.joinedOn ? account.locale : undefined,
  };
  if (account?.status === 'left') {
    return account.personalEmail === email && !forConsole
      ? { ...own, companyId: account.companyId }
      : undefined;
  }

  const [{ companyId } = {}] = await db
    .select()
    .from(companyDomains)
    .where(eq(companyDomains.domain, domain));
  const isAdmin = account?.assignedRole === 'admin' && account.companyId === companyId;
  return companyId && (isAdmin || !forConsole) ? { ...own, companyId } : undefined;
}
