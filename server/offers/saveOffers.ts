import { daysFromToday, type Day } from '../../contract/calendar';
import { nameKey } from '../../contract/names';
import { companyDomains } from '../companies/tables';
import { inBatches, isAnyOf, upsertMany } from '../db/helpers';
import {
  distinctInputs,
  orStored,
  quote,
  RecordFault,
  tally,
  type Change,
  type Input,
} from '../records/change';
import { decideWithdrawal, type Status } from '../records/withdrawal';
import { codeKey } from '../text';
import { mergeQueuedIndexEntries, offerSearchValues, retireCachedCatalog } from './catalog';
import { merchantsByKey } from './saveMerchants';
import { offers } from './tables';

export interface OfferInput extends Input {
  ref: string;
  merchant: string;
  kind: 'corporate' | 'coupon';
  title: string;
  discountText: string;
  terms?: string | null;
  code?: string | null;
  url: string;
  startsOn?: Day | null;
  expiresOn: Day;
  verifiedOn: Day;
  /** A domain of each company that may see it. Null for all companies. */
  companies: string[] | null;
  status?: Status | null;
}

type Offer = Omit<
  typeof offers.$inferSelect,
  'id' | 'seq' | 'listedOn' | 'searchText' | 'searchGrams'
>;

/** An expiry that is moved into the past withdraws an offer. One that time has passed does not. */
function wishOf({ status, expiresOn }: OfferInput, before: Offer | undefined, today: Day) {
  const wasOpen = before && (before.expiresOn >= today || before.withdrawnBy !== null);
  return wasOpen && expiresOn < today ? 'withdrawn' : status;
}

export async function saveOffers(change: Change, inputs: OfferInput[]): Promise<void> {
  const { db, outcome } = change;
  const today = daysFromToday(0);
  const given = await distinctInputs(change, inputs, input => codeKey(input.ref), {
    ref: codeKey,
    merchant: nameKey,
  });
  const merchants = await merchantsByKey(
    db,
    inputs.map(input => nameKey(input.merchant)),
  );
  const enrolled = await db.select().from(companyDomains);
  const companyOf = new Map(enrolled.map(({ domain, companyId }) => [domain, companyId]));

  function plan(refKey: string, input: OfferInput, before: Offer | undefined) {
    const { line, kind, title, discountText, url, expiresOn, verifiedOn } = input;
    const merchant = merchants.get(nameKey(input.merchant));
    if (!merchant)
      throw new RecordFault(
        line,
        'merchant',
        `${quote(input.merchant)} is not an imported merchant`,
      );
    const companyIds = (input.companies ?? []).map(domain => {
      const companyId = companyOf.get(domain);
      if (!companyId)
        throw new RecordFault(line, 'companies', `no company has the domain ${domain}`);
      return companyId;
    });

    const state = decideWithdrawal(
      before?.withdrawnBy,
      wishOf(input, before, today),
      change.source,
    );
    if ('skip' in state) {
      outcome.skipped.push({ line, reason: state.skip });
      return [];
    }
    const offer: Offer = {
      refKey,
      merchantId: merchant.id,
      kind,
      title,
      discountText,
      terms: orStored(input.terms, before?.terms),
      code: orStored(input.code, before?.code),
      url,
      startsOn: orStored(input.startsOn, before?.startsOn),
      expiresOn,
      verifiedOn,
      companyIds: [...new Set(companyIds)].sort(),
      ...state,
    };
    if (!offer.withdrawnBy && offer.startsOn && offer.startsOn > expiresOn) {
      throw new RecordFault(
        line,
        'expiresOn',
        `the offer expires before it starts on ${offer.startsOn}`,
      );
    }
    return tally(change, offer, before) ? [{ offer, merchant }] : [];
  }

  for await (const batch of inBatches([...given])) {
    const found = await db
      .select()
      .from(offers)
      .where(
        isAnyOf(
          offers.refKey,
          batch.map(([refKey]) => refKey),
        ),
      );
    const stored = new Map(found.map(offer => [offer.refKey, offer]));
    const changed = batch.flatMap(([refKey, input]) => plan(refKey, input, stored.get(refKey)));
    change.write(tx => {
      const rows = changed.map(({ offer, merchant }) => ({
        ...offer,
        ...offerSearchValues(merchant, offer),
      }));
      return upsertMany(tx, offers, rows, { columns: [offers.refKey] });
    });
  }
  if (outcome.added + outcome.updated === 0) return;
  change.write(mergeQueuedIndexEntries);
  change.write(retireCachedCatalog);
}
