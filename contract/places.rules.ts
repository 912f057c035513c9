export interface Position {
  lat: number;
  lng: number;
}

export const NEARBY_METRES = 10_000;

const rounded = ({ lat, lng }: Position, decimals: number): Position => ({
  lat: Number(lat.toFixed(decimals)),
  lng: Number(lng.toFixed(decimals)),
});

/** All that leaves the phone: about 100 m. */
export const blockOf = (position: Position) => rounded(position, 3);

/** All that the server keeps: about 1 km. */
export const areaOf = (position: Position) => rounded(position, 2);
