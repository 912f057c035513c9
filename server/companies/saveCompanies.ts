import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { nameKey } from '../../contract/names';
import { isAnyOf, upsertMany } from '../db/helpers';
import type { Db } from '../db/types';
import {
  distinctInputs,
  orStored,
  quote,
  RecordFault,
  tally,
  type Change,
  type Input,
} from '../records/change';
import { isPublicMailDomain } from './publicMail';
import { companies, companyDomains } from './tables';

export interface CompanyInput extends Input {
  name: string;
  /** Sorted, and each in its stored form. */
  emailDomains: string[];
  country?: string | null;
}

async function storedCompanies(db: Db) {
  const rows = await db.select().from(companies);
  const byId = new Map(rows.map(row => [row.id, { ...row, domains: [] as string[] }]));
  for (const { domain, companyId } of await db.select().from(companyDomains)) {
    byId.get(companyId)?.domains.push(domain);
  }
  for (const company of byId.values()) company.domains.sort();
  return new Map([...byId.values()].map(company => [company.nameKey, company]));
}

/** Someone whose domain has left their company may no longer see that company's offers. */
const endStraySessions = sql`
  delete from sessions using users
  where users.id = sessions.user_id and not exists (
    select from company_domains
    where domain = split_part(users.email, '@', 2) and company_id = users.company_id)`;

export async function saveCompanies(change: Change, inputs: CompanyInput[]): Promise<void> {
  const given = await distinctInputs(change, inputs, input => nameKey(input.name), {
    name: nameKey,
  });
  const stored = await storedCompanies(change.db);

  const owners = new Map<string, string>();
  for (const [key, { name, domains }] of stored) {
    if (!given.has(key)) for (const domain of domains) owners.set(domain, name);
  }

  const changed: (typeof companies.$inferSelect)[] = [];
  const claims: (typeof companyDomains.$inferSelect)[] = [];
  for (const [key, { line, name, emailDomains, country }] of given) {
    for (const domain of emailDomains) {
      const fault = (cause: string) => new RecordFault(line, 'emailDomains', `${domain} ${cause}`);
      if (isPublicMailDomain(domain))
        throw fault('is a public mail service, so anyone could sign in with it');
      const owner = owners.get(domain);
      if (owner) throw fault(`belongs to ${quote(owner)}`);
      owners.set(domain, name);
    }
    const before = stored.get(key);
    const id = before?.id ?? randomUUID();
    const company = { id, nameKey: key, name, country: orStored(country, before?.country) };
    if (!tally(change, { ...company, domains: emailDomains }, before)) continue;
    changed.push(company);
    for (const domain of emailDomains) claims.push({ domain, companyId: id });
  }

  change.write(async tx => {
    await upsertMany(tx, companies, changed, { columns: [companies.id] });
    await tx.delete(companyDomains).where(
      isAnyOf(
        companyDomains.companyId,
        changed.map(({ id }) => id),
      ),
    );
    await upsertMany(tx, companyDomains, claims, { columns: [companyDomains.domain] });
    if (change.outcome.updated > 0) await tx.execute(endStraySessions);
  });
}
