import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { nameKey } from '../../contract/names';
import { isAnyOf, updateMany, upsertMany } from '../db/helpers';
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
import { mergeQueuedEntries, searchValues } from '../search/columns';
import { isPublicMailDomain } from './publicMail';
import { companies, companyDomains } from './tables';

export interface CompanyInput extends Input {
  /** A form names its company, which may be a new one. A file's row goes by its name. */
  id?: string;
  name: string;
  logoUrl?: string | null;
  /** Sorted, and each in its stored form. */
  emailDomains: string[];
  country?: string | null;
}

export const domainsOfCompany = sql<
  string[]
>`array(select domain from company_domains where company_id = companies.id order by domain collate "C")`;

async function storedCompanies(db: Db, which?: SQL) {
  const rows = await db
    .select({ ...getTableColumns(companies), domains: domainsOfCompany })
    .from(companies)
    .where(which);
  return new Map(rows.map(row => [row.nameKey, row]));
}

/** The companies that these name, or whose domains they claim. */
function concernedBy(given: Map<string, CompanyInput>): SQL {
  const inputs = [...given.values()];
  return sql`${companies.id} in (
    select unnest(${sql.param(inputs.flatMap(({ id }) => id ?? []))}::uuid[])
    union all select id from companies named where name_key = any(${sql.param([...given.keys()])})
    union all select company_id from company_domains where domain = any(${sql.param(inputs.flatMap(input => input.emailDomains))}))`;
}

/** Someone whose domain has left their company may no longer see that company's offers. */
const endStraySessions = (companyIds: string[]) => sql`
  delete from sessions using users
  where users.id = sessions.user_id and users.status = 'active' and users.company_id = any(${sql.param(companyIds)})
    and not exists (
      select from company_domains
      where domain = split_part(users.email, '@', 2) and company_id = users.company_id)`;

export async function saveCompanies(change: Change, inputs: CompanyInput[]): Promise<void> {
  const given = await distinctInputs(change, inputs, input => nameKey(input.name), {
    name: nameKey,
  });
  const stored = await storedCompanies(change.db, concernedBy(given));

  const byId = new Map([...stored.values()].map(company => [company.id, company]));
  const storedAs = (key: string, { id }: CompanyInput) => (id ? byId.get(id) : stored.get(key));

  const replaced = new Set([...given].map(([key, input]) => storedAs(key, input)));
  const owners = new Map<string, string>();
  for (const company of stored.values()) {
    if (!replaced.has(company))
      for (const domain of company.domains) owners.set(domain, company.name);
  }

  const changed: (typeof companies.$inferSelect)[] = [];
  const claims: (typeof companyDomains.$inferSelect)[] = [];
  const narrowed: string[] = [];
  for (const [key, input] of given) {
    const { line, name, emailDomains } = input;
    const before = storedAs(key, input);
    if (stored.has(key) && stored.get(key) !== before)
      change.fault(new RecordFault(line, 'name', 'another company has this name'));
    for (const domain of emailDomains) {
      const fault = (cause: string) =>
        change.fault(new RecordFault(line, 'emailDomains', `${domain} ${cause}`));
      if (isPublicMailDomain(domain))
        fault('is a public mail service, so anyone could sign in with it');
      const owner = owners.get(domain);
      if (owner) fault(`belongs to ${quote(owner)}`);
      owners.set(domain, name);
    }
    const id = before?.id ?? input.id ?? randomUUID();
    const company = {
      id,
      nameKey: key,
      name,
      country: orStored(input.country, before?.country),
      logoUrl: orStored(input.logoUrl, before?.logoUrl),
    };
    const record = { ...company, domains: emailDomains };
    if (!tally<typeof record>(change, record, before)) continue;
    changed.push({ ...company, ...searchValues(name, ...emailDomains) });
    for (const domain of emailDomains) claims.push({ domain, companyId: id });
    if (before?.domains.some(domain => !emailDomains.includes(domain))) narrowed.push(id);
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
    await mergeQueuedEntries(tx, 'companies_search');
    if (narrowed.length > 0) await tx.execute(endStraySessions(narrowed));
  });
}

export async function indexCompanies(tx: Db): Promise<void> {
  const stored = [...(await storedCompanies(tx)).values()];
  await updateMany(tx, companies, stored, ({ id, name, domains }) => ({
    id,
    ...searchValues(name, ...domains),
  }));
}
