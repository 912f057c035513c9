import { or, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { nameKey } from '../../contract/names';
import { inBatches, isAnyOf, upsertMany } from '../db/helpers';
import type { Db } from '../db/types';
import { isUploaded } from '../logos/logos';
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
import { indexOffersAgain, retireCachedCatalog } from './catalog';
import { merchants, offers } from './tables';
import { otherPlaceholders } from './trackingLink';

export interface MerchantInput extends Input {
  /** A form names its merchant, which may be a new one. A file's row goes by its name. */
  id?: string;
  name: string;
  retired?: boolean;
  category: string;
  url?: string | null;
  logoUrl?: string | null;
  rateBasisPoints?: number | null;
  trackingUrlTemplate?: string | null;
  returnWindowDays?: number | null;
  cashbackTerms?: string | null;
  priceFeedUrl?: string | null;
}

type Stored = typeof merchants.$inferSelect;
type Merchant = Omit<Stored, 'searchText' | 'searchGrams'>;

/** By their names' keys, former names included. */
export async function merchantsByKey(db: Db, keys: Iterable<string>): Promise<Map<string, Stored>> {
  const found = new Map<string, Stored>();
  for await (const batch of inBatches([...new Set(keys)])) {
    const isNamed = or(
      isAnyOf(merchants.nameKey, batch),
      sql`${merchants.formerKeys} && ${sql.param(batch)}`,
    );
    for (const merchant of await db.select().from(merchants).where(isNamed)) {
      for (const key of [merchant.nameKey, ...merchant.formerKeys]) found.set(key, merchant);
    }
  }
  return found;
}

function trackingFault(
  line: number,
  { trackingUrlTemplate: template, rateBasisPoints, url }: Merchant,
): RecordFault | undefined {
  const fault = (cause: string) => new RecordFault(line, 'trackingUrlTemplate', cause);
  const misspelt = otherPlaceholders(template).find(name =>
    /^\{(click[_-]?ref|url)?\}$/i.test(name),
  );
  if (misspelt) return fault(`${quote(misspelt)} is neither {clickRef} nor {url}`);
  if (rateBasisPoints === null) return undefined;
  if (!template?.includes('{clickRef}'))
    return fault('a merchant with a cashback rate needs a template that holds {clickRef}');
  if (!template.includes('{url}') || url !== null) return undefined;
  return new RecordFault(line, 'url', "the template holds {url}, so the merchant's url is needed");
}

function planMerchant(
  { source }: Change,
  input: MerchantInput,
  before: Stored | undefined,
): Merchant {
  // A file that still uses a former name does not bring it back, and has no way to name an upload.
  const isFile = source === 'file';
  const name =
    isFile && before && before.nameKey !== nameKey(input.name) ? before.name : input.name;
  const keepsLogo = isFile && !input.logoUrl && isUploaded(before?.logoUrl);
  return {
    id: before?.id ?? input.id ?? randomUUID(),
    nameKey: nameKey(name),
    formerKeys: before
      ? [...before.formerKeys, before.nameKey].filter(key => key !== nameKey(name))
      : [],
    name,
    category: input.category,
    categoryKey: nameKey(input.category),
    url: orStored(input.url, before?.url),
    logoUrl: orStored(keepsLogo ? undefined : input.logoUrl, before?.logoUrl),
    rateBasisPoints: orStored(input.rateBasisPoints, before?.rateBasisPoints),
    trackingUrlTemplate: orStored(input.trackingUrlTemplate, before?.trackingUrlTemplate),
    returnWindowDays: orStored(input.returnWindowDays, before?.returnWindowDays),
    cashbackTerms: orStored(input.cashbackTerms, before?.cashbackTerms),
    priceFeedUrl: orStored(input.priceFeedUrl, before?.priceFeedUrl),
    retired: input.retired ?? before?.retired ?? false,
  };
}

export async function saveMerchants(change: Change, inputs: MerchantInput[]): Promise<void> {
  const { db } = change;
  const given = await distinctInputs(change, inputs, input => nameKey(input.name), {
    name: nameKey,
    category: nameKey,
  });
  const byKey = await merchantsByKey(db, given.keys());
  const edited = await db
    .select()
    .from(merchants)
    .where(
      isAnyOf(
        merchants.id,
        inputs.flatMap(input => input.id ?? []),
      ),
    );

  const changed = new Map<string, Merchant>();
  const [reworded, flipped]: [string[], string[]] = [[], []];
  for (const [key, input] of given) {
    const before = input.id ? edited.find(({ id }) => id === input.id) : byKey.get(key);
    const merchant = planMerchant(change, input, before);
    const isTaken = (byKey.get(key) ?? merchant).id !== merchant.id || changed.has(merchant.id);
    const fault = isTaken
      ? new RecordFault(input.line, 'name', 'another merchant has or had this name')
      : trackingFault(input.line, merchant);
    if (fault) change.fault(fault);
    const passed = otherPlaceholders(input.trackingUrlTemplate).join(', ');
    if (passed)
      change.outcome.notes.push({
        line: input.line,
        reason: `${quote(passed)} stays in the link as it is, for the network to fill`,
      });
    if (tally(change, merchant, before)) changed.set(merchant.id, merchant);
    if (before && (before.name !== merchant.name || before.category !== merchant.category))
      reworded.push(before.id);
    if (before && before.retired !== merchant.retired) flipped.push(before.id);
  }

  if (changed.size === 0) return;
  change.write(async tx => {
    const rows = [...changed.values()].map(merchant => ({
      ...merchant,
      ...searchValues(merchant.name, merchant.category),
    }));
    await upsertMany(tx, merchants, rows, { columns: [merchants.id] });
    await mergeQueuedEntries(tx, 'merchants_search', 'merchants_former');
    if (reworded.length > 0) await indexOffersAgain(tx, isAnyOf(offers.merchantId, reworded));
    await tx
      .update(offers)
      .set({ merchantRetired: sql`not ${offers.merchantRetired}` })
      .where(isAnyOf(offers.merchantId, flipped));
    await retireCachedCatalog(tx);
  });
}
