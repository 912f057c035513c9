import { and, arrayOverlaps, count, eq, gte, isNull, sql } from 'drizzle-orm';
import type { ListedRestaurant, RestaurantsQuery, Venue } from '../../contract/dining';
import { nameKey } from '../../contract/names';
import type { Position } from '../../contract/places.rules';
import type { Page } from '../../contract/shared';
import { readTable } from '../admin/table';
import type { Database, Db } from '../db/types';
import { invalidField, notFound } from '../errors';
import { chordBetween, metresOf } from '../places/columns';
import { originOf, readNearest } from '../places/nearest';
import { searchWords } from '../search/words';
import { cuisinesIn } from './saveRestaurants';
import { restaurants } from './tables';

const { id, name, cuisine, address, lat, lng, phone, hours, menuImageUrls } = restaurants;

const rated = (figure: string) =>
  sql.raw(`(select ${figure} from ratings where restaurant_id = restaurants.id and reviews > 0)`);

export const RESTAURANT_TABLE = {
  table: restaurants,
  id,
  sorts: { name: { by: sql`lower(${name})` } },
  columns: {
    ...{ id, name, cuisine, address, lat, lng, phone, hours, menuImageUrls },
    discountPct: sql<number | null>`discount_basis_points::float8 / 100`,
    rating: sql<
      number | null
    >`coalesce(${rated('round(stars::numeric / reviews, 1)::float8')}, given_rating)`,
    reviewCount: sql<number>`coalesce(${rated('reviews')}, 0)`,
  },
};

/** A booking shows its restaurant even after that is withdrawn. */
export const venueOfBooking = sql<Venue>`(select json_build_object('id', id, 'name', name, 'address', address,
  'lat', lat, 'lng', lng, 'phone', restaurants.phone) from restaurants where id = bookings.restaurant_id)`;

const isListed = isNull(restaurants.withdrawnBy);

function positionIn(query: Partial<Position>): Position | undefined {
  if (query.lat !== undefined && query.lng !== undefined) return { lat: query.lat, lng: query.lng };
  if (query.lat === query.lng) return undefined;
  throw invalidField(query.lat === undefined ? 'lat' : 'lng', 'Give both lat and lng, or neither');
}

export async function listRestaurants(
  database: Database,
  query: RestaurantsQuery,
): Promise<Page<ListedRestaurant>> {
  const cuisines = cuisinesIn(query.cuisine ?? '').map(nameKey);
  const where = and(
    isListed,
    cuisines.length > 0 ? arrayOverlaps(restaurants.cuisineKeys, cuisines) : undefined,
    query.minDiscount
      ? gte(restaurants.discountBasisPoints, Math.round(query.minDiscount * 100))
      : undefined,
  );
  const from = originOf(query.cursor, positionIn(query));
  if (!from) {
    const page = await readTable(
      database,
      { ...RESTAURANT_TABLE, where },
      { ...query, sort: 'name' },
    );
    return { ...page, items: page.items.map(row => ({ ...row, distanceM: null })) };
  }
  return readNearest(
    database.searches,
    { table: restaurants, from, where, words: searchWords(query.q) },
    query,
    (source, { chord, order }) =>
      source
        .select({ ...RESTAURANT_TABLE.columns, chord })
        .from(restaurants)
        .orderBy(order),
  );
}

export async function findRestaurant(db: Db, restaurantId: string, query: Partial<Position> = {}) {
  const from = positionIn(query);
  const [found] = await db
    .select({
      ...RESTAURANT_TABLE.columns,
      discountBasisPoints: restaurants.discountBasisPoints,
      bookingEmail: restaurants.bookingEmail,
      chord: chordBetween(restaurants, from ?? restaurants),
    })
    .from(restaurants)
    .where(and(eq(id, restaurantId), isListed));
  if (!found) throw notFound('restaurant');
  return { ...found, distanceM: from && metresOf(found.chord) };
}

export async function commonestCuisines(db: Db, limit: number): Promise<Page<{ name: string }>> {
  const lists = await db
    .select({ cuisine, places: count() })
    .from(restaurants)
    .where(isListed)
    .groupBy(cuisine)
    .orderBy(sql`2 desc, 1`);
  const totals = new Map<string, { name: string; places: number }>();
  for (const list of lists) {
    for (const each of cuisinesIn(list.cuisine)) {
      const total = totals.get(nameKey(each)) ?? { name: each, places: 0 };
      totals.set(nameKey(each), { ...total, places: total.places + list.places });
    }
  }
  return {
    items: [...totals.values()].sort((a, b) => b.places - a.places).slice(0, limit),
    nextCursor: null,
  };
}
