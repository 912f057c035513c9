import type { Position } from '../../contract/places.rules';

/** No finer than the position that it was measured from. */
export function distance(metres: number, number: (value: number) => string): string {
  const tenths = Math.max(1, Math.round(metres / 100));
  if (tenths < 10) return `${number(tenths * 100)}\u00a0m`;
  return `${number(tenths < 100 ? tenths / 10 : Math.round(metres / 1000))}\u00a0km`;
}

/** It opens the maps app where there is one, and a page elsewhere. */
export const directionsTo = ({ lat, lng }: Position) =>
  `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`;
