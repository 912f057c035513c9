import { getTableColumns } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { MAX_MENU_PAGES } from '../../contract/dining.rules';
import { nameKey } from '../../contract/names';
import { inBatches, isAnyOf, lookUp, upsertMany } from '../db/helpers';
import { retireCachedCatalog } from '../offers/catalog';
import { positionFault } from '../places/reading';
import {
  distinctInputs,
  orStored,
  RecordFault,
  tally,
  type Change,
  type Input,
} from '../records/change';
import { decideWithdrawal, type Status } from '../records/withdrawal';
import { mergeQueuedEntries, searchValues } from '../search/columns';
import { codeKey } from '../text';
import { discountNews } from './discountNews';
import { isUploadedMenu } from './menus';
import { restaurants } from './tables';

export interface RestaurantInput extends Input {
  /** For a new restaurant. */
  id?: string;
  ref: string;
  name: string;
  cuisine: string;
  address: string;
  lat: number;
  lng: number;
  phone?: string | null;
  bookingEmail?: string | null;
  hours?: string | null;
  /** In basis points. */
  discountPct?: number | null;
  rating?: number | null;
  menuImageUrls?: string[] | null;
  status?: Status | null;
}

type Stored = typeof restaurants.$inferSelect;

export const cuisinesIn = (list: string) =>
  list
    .split(/[,;|/]/)
    .map(name => name.trim())
    .filter(Boolean);

/** A file has no way to name an upload, so it leaves those in place. */
function menuOf(
  { source }: Change,
  given: RestaurantInput['menuImageUrls'],
  stored: string[] = [],
) {
  if (given === undefined) return stored;
  const uploads = source === 'file' ? stored.filter(isUploadedMenu) : [];
  return [...new Set([...uploads, ...(given ?? [])])].slice(0, MAX_MENU_PAGES);
}

function plan(change: Change, refKey: string, input: RestaurantInput, before: Stored | undefined) {
  const { line, name, cuisine, address, lat, lng } = input;
  const fault = positionFault(lat, lng);
  if (fault) change.fault(new RecordFault(line, ...fault));
  const state = decideWithdrawal(before?.withdrawnBy, input.status, change.source);
  if ('skip' in state) {
    change.outcome.skipped.push({ line, reason: state.skip });
    return [];
  }
  const restaurant = {
    ...{ refKey, name, cuisine, address, lat, lng, ...state },
    id: before?.id ?? input.id ?? randomUUID(),
    cuisineKeys: cuisinesIn(cuisine).map(nameKey),
    phone: orStored(input.phone, before?.phone),
    bookingEmail: orStored(input.bookingEmail, before?.bookingEmail),
    hours: orStored(input.hours, before?.hours),
    discountBasisPoints: orStored(input.discountPct, before?.discountBasisPoints),
    givenRating: orStored(input.rating, before?.givenRating),
    menuImageUrls: menuOf(change, input.menuImageUrls, before?.menuImageUrls),
  };
  return tally(change, restaurant, before) ? [restaurant] : [];
}

export async function saveRestaurants(change: Change, inputs: RestaurantInput[]): Promise<void> {
  const given = await distinctInputs(change, inputs, ({ ref }) => codeKey(ref), { ref: codeKey });
  for await (const batch of inBatches([...given])) {
    const stored = await lookUp(
      batch.map(([refKey]) => refKey),
      keys => change.db.select().from(restaurants).where(isAnyOf(restaurants.refKey, keys)),
      ({ refKey }) => refKey,
    );
    const changed = batch.flatMap(([key, input]) => plan(change, key, input, stored.get(key)));
    change.write(tx => {
      const rows = changed.map(row => ({
        ...row,
        ...searchValues(row.name, row.cuisine, row.address),
      }));
      return upsertMany(tx, restaurants, rows, { columns: [restaurants.id], overwrite: EDITABLE });
    });
  }
  if (change.outcome.added + change.outcome.updated === 0) return;
  change.write(tx => mergeQueuedEntries(tx, 'restaurants_search', 'restaurants_by_cuisine'));
  change.write(retireCachedCatalog);
  change.write(tx => change.jobs.enqueue(tx, discountNews, {}));
}

/** With no key among them, an import takes no lock that a booking would wait for. */
const EDITABLE = Object.values(getTableColumns(restaurants)).filter(
  ({ name }) => !['id', 'ref_key', 'announced_basis_points'].includes(name),
);
