import { nameKey } from '../../contract/names';
import { isAnyOf, lookUp, upsertMany } from '../db/helpers';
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
import { indexOffersAgain, retireCachedCatalog } from './catalog';
import { merchants, offers } from './tables';
import { sampleLink } from './trackingLink';

export interface MerchantInput extends Input {
  name: string;
  category: string;
  url?: string | null;
  logoUrl?: string | null;
  rateBasisPoints?: number | null;
  trackingUrlTemplate?: string | null;
}

type Merchant = Omit<typeof merchants.$inferSelect, 'id'>;

export const merchantsByKey = (db: Db, keys: Iterable<string>) =>
  lookUp(
    keys,
    batch => db.select().from(merchants).where(isAnyOf(merchants.nameKey, batch)),
    merchant => merchant.nameKey,
  );

function checkTracking(
  line: number,
  { trackingUrlTemplate: template, rateBasisPoints, url }: Merchant,
): void {
  const fault = (cause: string) => new RecordFault(line, 'trackingUrlTemplate', cause);
  const unknown = /\{\w*\}/.exec(sampleLink(template ?? ''))?.[0];
  if (unknown) throw fault(`${quote(unknown)} is neither {clickRef} nor {url}`);
  if (rateBasisPoints === null) return;
  if (!template?.includes('{clickRef}')) {
    throw fault('a merchant with a cashback rate needs a template that holds {clickRef}');
  }
  if (template.includes('{url}') && url === null) {
    throw new RecordFault(line, 'url', "the template holds {url}, so the merchant's url is needed");
  }
}

export async function saveMerchants(change: Change, inputs: MerchantInput[]): Promise<void> {
  const given = await distinctInputs(change, inputs, input => nameKey(input.name), {
    name: nameKey,
    category: nameKey,
  });
  const stored = await merchantsByKey(change.db, given.keys());

  const changed: Merchant[] = [];
  const reworded: string[] = [];
  for (const [key, input] of given) {
    const before = stored.get(key);
    const { name, category } = input;
    const merchant = {
      nameKey: key,
      name,
      category,
      categoryKey: nameKey(category),
      url: orStored(input.url, before?.url),
      logoUrl: orStored(input.logoUrl, before?.logoUrl),
      rateBasisPoints: orStored(input.rateBasisPoints, before?.rateBasisPoints),
      trackingUrlTemplate: orStored(input.trackingUrlTemplate, before?.trackingUrlTemplate),
    };
    checkTracking(input.line, merchant);
    if (tally(change, merchant, before)) changed.push(merchant);
    if (before && (before.name !== name || before.category !== category)) reworded.push(before.id);
  }

  if (changed.length === 0) return;
  change.write(async tx => {
    await upsertMany(tx, merchants, changed, { columns: [merchants.nameKey] });
    if (reworded.length > 0) await indexOffersAgain(tx, isAnyOf(offers.merchantId, reworded));
    await retireCachedCatalog(tx);
  });
}
