/**
 * A place is indexed as a point on a sphere of radius 1. The chord between two points grows with the
 * distance over the ground, so the index gives the nearest rows in order, from anywhere on earth.
 */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const EARTH_RADIUS_M = 6_371_008.8;

export interface Located {
  lat: SQLWrapper | number;
  lng: SQLWrapper | number;
}

export function pointOf(place: Located): SQL {
  const [lat, lng] = [place.lat, place.lng].map(degrees => sql`radians(${degrees})`);
  return sql`cube(array[cos(${lat}) * cos(${lng}), cos(${lat}) * sin(${lng}), sin(${lat})])`;
}

export const chordBetween = (place: Located, from: Located) =>
  sql<number>`(${pointOf(place)} <-> ${pointOf(from)})`;

export const metresOf = (chord: number) =>
  Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, chord / 2)));

export const chordOf = (metres: number) => 2 * Math.sin(metres / EARTH_RADIUS_M / 2);

export function isWithin(metres: number, place: Located, from: Located): SQL {
  const chord = chordOf(metres);
  return sql`${place.lat} is not null and ${pointOf(place)} <@ cube_enlarge(${pointOf(from)}, ${chord}, 3)
    and ${chordBetween(place, from)} <= ${chord}`;
}
