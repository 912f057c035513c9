import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { nameKey } from '../../contract/names';
import { isAnyOf, upsertMany } from '../db/helpers';
import type { Db } from '../db/types';
import { domains, text } from '../imports/cells/text';
import { optional, orStored, required } from '../imports/columns';
import { defineKind, distinctRows, tally } from '../imports/kind';
import { BadCell, quote, refuse } from '../imports/refusal';
import { isPublicMailDomain } from './publicMail';
import { companies, companyDomains } from './tables';

function workDomains(cell: string): string[] {
  const names = domains(cell);
  const open = names.find(isPublicMailDomain);
  if (open) throw new BadCell(`${open} is a public mail service, so anyone could sign in with it`);
  return names;
}

const columns = {
  name: required(text(120)),
  email_domains: required(workDomains),
  country: optional(text(60)),
};

async function storedCompanies(tx: Db) {
  const rows = await tx.select().from(companies);
  const byId = new Map(rows.map(row => [row.id, { ...row, domains: [] as string[] }]));
  for (const { domain, companyId } of await tx.select().from(companyDomains)) {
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

export const companiesFile = defineKind(companies, columns, async (rows, job) => {
  const { tx } = job;
  const inFile = await distinctRows(rows, job, row => nameKey(row.name), { name: nameKey });
  const stored = await storedCompanies(tx);

  const owners = new Map<string, string>();
  for (const [key, { name, domains: owned }] of stored) {
    if (!inFile.has(key)) for (const domain of owned) owners.set(domain, name);
  }

  const changed = [];
  const claims = [];
  for (const [key, row] of inFile) {
    for (const domain of row.email_domains) {
      const owner = owners.get(domain);
      if (owner) throw refuse(row.line, 'email_domains', `${domain} belongs to ${quote(owner)}`);
      owners.set(domain, row.name);
    }
    const before = stored.get(key);
    const id = before?.id ?? randomUUID();
    const country = orStored(row.country, before?.country);
    const company = { id, nameKey: key, name: row.name, country };
    if (!tally(job, { ...company, domains: row.email_domains }, before)) continue;
    changed.push(company);
    for (const domain of row.email_domains) claims.push({ domain, companyId: id });
  }

  await upsertMany(tx, companies, changed, { columns: [companies.id] });
  const changedIds = changed.map(({ id }) => id);
  await tx.delete(companyDomains).where(isAnyOf(companyDomains.companyId, changedIds));
  await upsertMany(tx, companyDomains, claims, { columns: [companyDomains.domain] });
  if (job.outcome.updated > 0) await tx.execute(endStraySessions);
});
