import { randomUUID } from 'node:crypto';
import { addDays, type Day } from '../../contract/calendar';
import { nameKey } from '../../contract/names';
import { VERIFIED_FOR_DAYS } from '../../contract/offers.rules';
import { companyDomains } from '../companies/tables';
import { inBatches, isAnyOf, upsertMany } from '../db/helpers';
import { positionFault } from '../places/reading';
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
import { awaitAnnouncement, dealNews } from './dealNews';
import { merchantsByKey } from './saveMerchants';
import { offers } from './tables';

export interface OfferInput extends Input {
  /** For a new offer. */
  id?: string;
  ref: string;
  merchant: string;
  kind: 'corporate' | 'coupon';
  title: string;
  discountText: string;
  terms?: string | null;
  code?: string | null;
  url: string;
  startsOn?: Day | null;
  imageUrl?: string | null;
  lat?: number | null;
  lng?: number | null;
  featured?: boolean | null;
  /** Null for an open-ended offer. */
  expiresOn: { day: Day; at: Date | null } | null;
  /** Null for one that waits for a curator. */
  verifiedOn: Day | null;
  /** A curator has just verified it. */
  isChecked?: boolean;
  /** A domain of each company that may see it. Null for all companies. */
  companies: string[] | null;
  status?: Status | null;
}

type Offer = Omit<typeof offers.$inferSelect, 'seq' | 'listedOn' | 'searchText' | 'searchGrams'>;

const hasEnded = (day: Day | null, at: Date | null, today: Day) =>
  (day !== null && day < today) || (at !== null && at.getTime() <= Date.now());

/** An expiry that a file moves into the past withdraws an offer. One that time has passed does not. */
function wishOf(
  { source }: Change,
  { status, expiresOn }: OfferInput,
  before: Offer | undefined,
  today: Day,
) {
  const wasOpen =
    before && (!hasEnded(before.expiresOn, before.expiresAt, today) || before.withdrawnBy !== null);
  return source === 'file' && wasOpen && expiresOn && hasEnded(expiresOn.day, expiresOn.at, today)
    ? 'withdrawn'
    : status;
}

/** What a curator vouches for. */
const VOUCHED = ['merchantId', 'title', 'discountText', 'terms', 'code', 'url'] as const;

/** A curator's check stands until a file changes the offer, or gives a later date. */
function verificationOf(
  { source }: Change,
  input: OfferInput,
  content: Pick<Offer, (typeof VOUCHED)[number]>,
  before: Offer | undefined,
) {
  const { verifiedOn } = input;
  if (source === 'console')
    return { verifiedOn, isChecked: input.isChecked ?? before?.isChecked ?? false };
  const stands =
    before?.isChecked &&
    (verifiedOn ?? '') <= (before.verifiedOn ?? '') &&
    VOUCHED.every(field => content[field] === before[field]);
  return stands
    ? { verifiedOn: before.verifiedOn, isChecked: true }
    : { verifiedOn, isChecked: false };
}

export async function saveOffers(change: Change, inputs: OfferInput[]): Promise<void> {
  const { db, outcome } = change;
  const { today } = change;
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
    const { line, kind, title, discountText, url, expiresOn: end } = input;
    const fault = (field: string, cause: string) =>
      change.fault(new RecordFault(line, field, cause));
    const companyIds = (input.companies ?? []).flatMap(domain => {
      if (!companyOf.has(domain)) fault('companies', `no company has the domain ${domain}`);
      return companyOf.get(domain) ?? [];
    });
    if (change.source === 'file' && input.verifiedOn && input.verifiedOn > today)
      fault('verifiedOn', `${input.verifiedOn} is in the future`);
    const merchant = merchants.get(nameKey(input.merchant));
    if (!merchant) {
      fault('merchant', `${quote(input.merchant)} is not an imported merchant`);
      return [];
    }

    const state = decideWithdrawal(
      before?.withdrawnBy,
      wishOf(change, input, before, today),
      change.source,
    );
    if ('skip' in state) {
      outcome.skipped.push({ line, reason: state.skip });
      return [];
    }
    const content = {
      merchantId: merchant.id,
      title,
      discountText,
      url,
      terms: orStored(input.terms, before?.terms),
      code: orStored(input.code, before?.code),
    };
    const { verifiedOn, isChecked } = verificationOf(change, input, content, before);
    const offer: Offer = {
      ...content,
      ...state,
      id: before?.id ?? input.id ?? randomUUID(),
      refKey,
      kind,
      imageUrl: orStored(input.imageUrl, before?.imageUrl),
      lat: orStored(input.lat, before?.lat),
      lng: orStored(input.lng, before?.lng),
      featured: orStored(input.featured, before?.featured) ?? false,
      startsOn: orStored(input.startsOn, before?.startsOn),
      expiresOn: end?.day ?? (verifiedOn && addDays(verifiedOn, VERIFIED_FOR_DAYS)),
      expiresAt: end?.at ?? null,
      isOpenEnded: !end,
      verifiedOn,
      isChecked,
      companyIds: [...new Set(companyIds)].sort(),
      merchantRetired: merchant.retired,
    };
    if (!offer.withdrawnBy && end && offer.startsOn && offer.startsOn > end.day) {
      fault('expiresOn', `the offer expires before it starts on ${offer.startsOn}`);
    }
    const misplaced = positionFault(offer.lat, offer.lng);
    if (misplaced) fault(...misplaced);
    if (!tally(change, offer, before)) return [];
    if (merchant.retired)
      outcome.notes.push({ line, reason: 'its merchant is retired, so it shows nowhere' });
    return [{ offer, merchant }];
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
    const added = changed.flatMap(({ offer }) => (stored.has(offer.refKey) ? [] : offer.id));
    change.write(async tx => {
      const rows = changed.map(({ offer, merchant }) => ({
        ...offer,
        ...offerSearchValues(merchant, offer),
      }));
      await upsertMany(tx, offers, rows, { columns: [offers.refKey] });
      await awaitAnnouncement(tx, added);
    });
  }
  if (outcome.added + outcome.updated === 0) return;
  change.write(mergeQueuedIndexEntries);
  change.write(retireCachedCatalog);
  change.write(tx => change.jobs.enqueue(tx, dealNews, {}));
}
