import { sql } from 'drizzle-orm';
import { nameKey } from '../../contract/names';
import { companyDomains } from '../companies/tables';
import { inBatches, isAnyOf, lookUp, upsertMany } from '../db/helpers';
import { readDate } from '../imports/cells/dates';
import { link } from '../imports/cells/links';
import { code, domains, oneOf, paragraphs, text } from '../imports/cells/text';
import { mayBeEmpty, optional, orStored, required } from '../imports/columns';
import { defineKind, distinctRows, retireCachedCatalog, tally } from '../imports/kind';
import { quote, refuse } from '../imports/refusal';
import { codeKey } from '../text';
import { merchantsByKey } from './merchantsFile';
import { searchColumns } from './search';
import { offers } from './tables';

const columns = {
  ref: required(code(100)),
  merchant: required(text(120)),
  kind: required(oneOf({ corporate: 'corporate', coupon: 'coupon' } as const)),
  title: required(text(200)),
  discount_text: required(text(100)),
  terms: optional(paragraphs(5000)),
  code: optional(code(100)),
  url: required(link),
  starts_on: optional(readDate),
  expires_on: required(readDate),
  verified_on: required(readDate),
  companies: mayBeEmpty(domains),
};

/** GIN indexes queue new entries, which suits an import, but every search would then scan the queue. */
const mergeQueuedIndexEntries = sql`
  select gin_clean_pending_list(name::regclass)
  from unnest(array['offers_by_company', 'offers_search', 'offers_short_search']) name`;

export const offersFile = defineKind(offers, columns, async (rows, job) => {
  const { tx } = job;
  const inFile = await distinctRows(rows, job, row => codeKey(row.ref), {
    ref: codeKey,
    merchant: nameKey,
  });
  const merchants = await merchantsByKey(
    tx,
    rows.map(row => nameKey(row.merchant)),
  );
  const enrolled = await tx.select().from(companyDomains);
  const companyOf = new Map(enrolled.map(({ domain, companyId }) => [domain, companyId]));

  for await (const batch of inBatches([...inFile])) {
    const stored = await lookUp(
      batch.map(([refKey]) => refKey),
      keys => tx.select().from(offers).where(isAnyOf(offers.refKey, keys)),
      offer => offer.refKey,
    );

    const changed = [];
    for (const [refKey, row] of batch) {
      const merchant = merchants.get(nameKey(row.merchant));
      if (!merchant) {
        throw refuse(row.line, 'merchant', `${quote(row.merchant)} is not an imported merchant`);
      }
      const companyIds = (row.companies ?? []).map(domain => {
        const companyId = companyOf.get(domain);
        if (!companyId) throw refuse(row.line, 'companies', `no company has the domain ${domain}`);
        return companyId;
      });
      const before = stored.get(refKey);
      const offer = {
        refKey,
        merchantId: merchant.id,
        kind: row.kind,
        title: row.title,
        discountText: row.discount_text,
        terms: orStored(row.terms, before?.terms),
        code: orStored(row.code, before?.code),
        url: row.url,
        startsOn: orStored(row.starts_on, before?.startsOn),
        expiresOn: row.expires_on,
        verifiedOn: row.verified_on,
        companyIds: [...new Set(companyIds)].sort(),
      };
      if (offer.startsOn && offer.startsOn > offer.expiresOn) {
        throw refuse(
          row.line,
          'expires_on',
          `the offer expires before it starts on ${offer.startsOn}`,
        );
      }
      if (tally(job, offer, before)) {
        changed.push({
          ...offer,
          ...searchColumns(`${merchant.name} ${offer.title} ${offer.discountText}`),
        });
      }
    }
    await upsertMany(tx, offers, changed, { columns: [offers.refKey] });
  }
  await tx.execute(mergeQueuedIndexEntries);
  await retireCachedCatalog(job);
});
