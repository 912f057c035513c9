/** Money is integer paise and rates are integer basis points, so no sum meets floating point. */

const POINTS_PER_RUPEE = 10;

export function cashbackPoints(amountPaise: number, rateBasisPoints: number): number {
  return Math.floor((amountPaise * rateBasisPoints) / 100_000);
}

export function giftCardPoints(denominationRupees: number): number {
  return denominationRupees * POINTS_PER_RUPEE;
}

export function pointsInRupees(points: number): number {
  return points / POINTS_PER_RUPEE;
}

export const pointsInPaise = (points: number): number => (points * 100) / POINTS_PER_RUPEE;
