/** A position as a file or a form gives it. */
import { BadCell } from '../imports/refusal';
import { quote } from '../records/change';

/** Decimal degrees, with a sign or with the letter of one of two sides. */
const degrees = (positive: string, negative: string) => {
  const form = new RegExp(
    `^([-−+]?)(\\d{1,3}(?:[.,]\\d{1,20})?) ?°? ?([${positive}${negative}]?)$`,
  );
  return (cell: string): number => {
    const [, sign, digits = '', side] = form.exec(cell.toUpperCase().replace(/^'/, '')) ?? [];
    const value = Number(digits.replace(',', '.'));
    if (!digits || value > 180 || (sign && side))
      throw new BadCell(`${quote(cell)} is not in decimal degrees, such as 12.9716`);
    return side === negative || (sign && sign !== '+') ? 0 - value : value;
  };
};

export const [latitude, longitude] = [degrees('N', 'S'), degrees('E', 'W')];

const isInIndia = (lat: number, lng: number) => lat >= 6 && lat <= 38 && lng >= 68 && lng <= 98;

/** The field at fault, and why. */
export function positionFault(
  lat: number | null,
  lng: number | null,
): [string, string] | undefined {
  if (lat === null && lng === null) return undefined;
  if (lat === null || lng === null)
    return [lat === null ? 'lat' : 'lng', 'a position needs both lat and lng'];
  if (lat === 0 || lng === 0)
    return [lat === 0 ? 'lat' : 'lng', 'it is 0, so the position is probably missing'];
  if (isInIndia(lng, lat) || Math.abs(lat) > 90)
    return ['lat', `lat ${lat} and lng ${lng} are probably swapped`];
  return undefined;
}
