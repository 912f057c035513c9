import { nameKey } from '../../contract/names';
import { MAX_CATEGORY_LENGTH } from '../../contract/rules';
import { isAnyOf, lookUp, upsertMany } from '../db/helpers';
import type { Db } from '../db/types';
import { link, linkText, openable, parseLink, type LinkSettings } from '../imports/cells/links';
import { rate } from '../imports/cells/numbers';
import { text } from '../imports/cells/text';
import { optional, orStored, required } from '../imports/columns';
import { defineKind, distinctRows, retireCachedCatalog, tally } from '../imports/kind';
import { BadCell, quote, refuse } from '../imports/refusal';
import { merchants } from './tables';
import { fillTemplate } from './trackingLink';

function trackingTemplate(cell: string, settings: LinkSettings): string {
  const template = linkText(cell);
  const sample = fillTemplate(template, 'ref', 'https://shop.example/');
  const unknown = /\{\w*\}/.exec(sample)?.[0];
  if (unknown) throw new BadCell(`${quote(unknown)} is neither {clickRef} nor {url}`);
  parseLink(sample, cell, settings);
  return openable(template);
}

const columns = {
  name: required(text(120)),
  category: required(text(MAX_CATEGORY_LENGTH)),
  url: optional(link),
  logo_url: optional(link),
  cashback_rate_pct: optional(rate),
  tracking_url_template: optional(trackingTemplate),
};

export const merchantsByKey = (tx: Db, keys: Iterable<string>) =>
  lookUp(
    keys,
    batch => tx.select().from(merchants).where(isAnyOf(merchants.nameKey, batch)),
    merchant => merchant.nameKey,
  );

export const merchantsFile = defineKind(merchants, columns, async (rows, job) => {
  const inFile = await distinctRows(rows, job, row => nameKey(row.name), {
    name: nameKey,
    category: nameKey,
  });
  const stored = await merchantsByKey(job.tx, inFile.keys());

  const changed = [];
  for (const [key, row] of inFile) {
    const before = stored.get(key);
    const merchant = {
      nameKey: key,
      name: row.name,
      category: row.category,
      categoryKey: nameKey(row.category),
      url: orStored(row.url, before?.url),
      logoUrl: orStored(row.logo_url, before?.logoUrl),
      rateBasisPoints: orStored(row.cashback_rate_pct, before?.rateBasisPoints),
      trackingUrlTemplate: orStored(row.tracking_url_template, before?.trackingUrlTemplate),
    };
    if (merchant.rateBasisPoints !== null) {
      if (!merchant.trackingUrlTemplate?.includes('{clickRef}')) {
        const cause = 'a merchant with a cashback rate needs a template that holds {clickRef}';
        throw refuse(row.line, 'tracking_url_template', cause);
      }
      if (merchant.trackingUrlTemplate.includes('{url}') && merchant.url === null) {
        throw refuse(row.line, 'url', "the template holds {url}, so the merchant's url is needed");
      }
    }
    if (tally(job, merchant, before)) changed.push(merchant);
  }

  await upsertMany(job.tx, merchants, changed, { columns: [merchants.nameKey] });
  await retireCachedCatalog(job);
});
