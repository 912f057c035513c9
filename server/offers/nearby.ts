/** Offers around a person: the list, and the news of new ones. */
import { and, eq, sql } from 'drizzle-orm';
import { startOfDay, type Day } from '../../contract/calendar';
import { areaOf, NEARBY_METRES, type Position } from '../../contract/places.rules';
import { isAnyOf } from '../db/helpers';
import type { Db } from '../db/types';
import { notify } from '../notifications/notify';
import { users } from '../people/tables';
import { chordBetween, isWithin } from '../places/columns';
import { merchants, offers } from './tables';

const MAX_ALERTS_A_DAY = 3;
const AREAS_AT_ONCE = 100;

/** One statement, so that no area is kept of someone who is turning the alerts off just then. */
export async function rememberArea(db: Db, userId: string, position: Position): Promise<void> {
  const { lat, lng } = areaOf(position);
  await db
    .update(users)
    .set({ areaLat: lat, areaLng: lng })
    .where(
      and(
        eq(users.id, userId),
        sql`'nearby' <> all(${users.mutedTypes}) and ${users.deletionRequestedAt} is null`,
        sql`(${users.areaLat}, ${users.areaLng}) is distinct from (${lat}::float8, ${lng}::float8)`,
      ),
    );
}

interface Found {
  at: number;
  id: string;
  merchant: string;
  discount: string;
  count: number;
}

/**
 * Tells each person of the nearest of these new offers, with a count of the others around them. Resolves to
 * how many offers each has so been told of.
 */
export async function announceNearby(db: Db, offerIds: string[], today: Day) {
  const told = new Map<string, number>();
  if (offerIds.length === 0) return told;
  const areas = await db
    .select({
      companyId: users.companyId,
      lat: users.areaLat,
      lng: users.areaLng,
      people: sql<string[]>`array_agg(${users.id} order by ${users.id})`,
    })
    .from(users)
    .where(
      sql`${users.areaLat} is not null and ${users.status} = 'active' and ${MAX_ALERTS_A_DAY} > (select count(*)
        from notifications where user_id = users.id and type = 'nearby' and created_at >= ${startOfDay(today)})`,
    )
    .groupBy(users.companyId, users.areaLat, users.areaLng);

  const area = { lat: sql`area.lat`, lng: sql`area.lng` };
  for (let from = 0; from < areas.length; from += AREAS_AT_ONCE) {
    const some = areas.slice(from, from + AREAS_AT_ONCE);
    const given = some.map(({ companyId, lat, lng }, at) => ({ at, companyId, lat, lng }));
    const { rows } = await db.execute(sql`
      select at, nearest.*, ${merchants.name} as merchant
      from json_to_recordset(${JSON.stringify(given)}::text::json) as area(at int, "companyId" uuid, lat float8, lng float8),
      lateral (select id, merchant_id, discount_text as discount, count(*) over ()::int from ${offers}
        where ${isAnyOf(offers.id, offerIds)} and (company_ids = '{}' or "companyId" = any(company_ids))
          and ${isWithin(NEARBY_METRES, offers, area)}
        order by ${chordBetween(offers, area)}, id limit 1) nearest
      join ${merchants} on ${merchants.id} = merchant_id`);
    const notices = (rows as unknown as Found[]).flatMap(({ at, id, merchant, discount, count }) =>
      (some[at]?.people ?? []).map(userId => ({
        userId,
        facts: { merchant, discount, others: count - 1 },
        targetRoute: count > 1 ? 'nearby' : `offers/${id}`,
        onceKey: `nearby ${id}`,
      })),
    );
    await notify(db, 'nearbyDeals', notices, { isBulk: true });
    for (const { userId, facts } of notices) told.set(userId, facts.others + 1);
  }
  return told;
}
