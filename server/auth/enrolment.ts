import { eq, inArray } from 'drizzle-orm';
import { emailDomain } from '../../contract/auth.rules';
import { companyDomains } from '../companies/tables';
import type { Db } from '../db/types';
import { storedDomain } from '../domains';
import { users } from '../people/tables';

/**
 * Whose account a typed email opens, if its company is enrolled. Mail to asha+2@ reaches asha@, so it is
 * the same person, unless that very address has an account.
 */
export async function findEnrolment(db: Db, typed: string) {
  const domain = storedDomain(emailDomain(typed));
  if (!domain) return undefined;
  const mailbox = typed.slice(0, typed.indexOf('@'));
  const [tagged, plain] = [`${mailbox}@${domain}`, `${mailbox.replace(/\.?\+.*/, '')}@${domain}`];

  const rows = await db
    .select({
      companyId: companyDomains.companyId,
      account: { email: users.email, locale: users.locale },
    })
    .from(companyDomains)
    .leftJoin(users, inArray(users.email, [tagged, plain]))
    .where(eq(companyDomains.domain, domain));
  const found = rows.find(({ account }) => account?.email === tagged) ?? rows[0];
  return found && { ...found, email: found.account?.email ?? plain };
}
