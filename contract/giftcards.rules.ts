import { pointsInPaise } from './points';

/** A card is issued only while it has this many days left. */
export const MIN_CARD_DAYS = 30;

/** These words are stored. */
export const ORDER_STATUSES = ['pending', 'issued', 'failed', 'refunded'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Why an order failed, or was refunded. */
export const ORDER_CAUSES = [
  'declined',
  'cancelled',
  'lapsed',
  'unfilled',
  'voided',
  'returned',
] as const;
export type OrderCause = (typeof ORDER_CAUSES)[number];

export const CARD_USES = ['online', 'store', 'both'] as const;
export type CardUse = (typeof CARD_USES)[number];

export const HOLD_MINUTES = 15;
export const MAX_HOLDS = 3;
/** By the cards' face value. */
export const DAILY_RUPEES = 50_000;
export const MIN_PAISE = 100;
/** Points go toward a price in whole rupees. */
export const POINTS_STEP = 10;

/** The discount is on what points do not cover. It rounds half up. */
export function pricePaise(denomination: number, discountBasisPoints: number, points = 0): number {
  const undiscounted = denomination * 100 - pointsInPaise(points);
  return Math.floor((undiscounted * (10_000 - discountBasisPoints) + 5000) / 10_000);
}

/** The most of a balance that can go toward a card. */
export function mostPoints(
  denomination: number,
  discountBasisPoints: number,
  balance: number,
): number {
  // The fewest whole rupees that still cost ₹1 after the discount and its rounding.
  const rest = Math.ceil((MIN_PAISE * 10_000 - 5000) / (10_000 - discountBasisPoints) / 100);
  return (
    Math.max(0, Math.min(denomination - rest, Math.floor(balance / POINTS_STEP))) * POINTS_STEP
  );
}
