import { DAY_MS, HOUR_MS, MINUTE_MS, startOfDay, type Day } from './calendar';
import { isOpenAt, type Week } from './hours.rules';

/** These words are stored. */
export const BOOKING_STATUSES = ['requested', 'confirmed', 'declined', 'cancelled'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const MAX_PARTY_SIZE = 20;
export const MIN_NOTICE_MINUTES = 30;
export const MAX_DAYS_AHEAD = 60;
/** A booking counts as upcoming for as long as the meal may last. */
export const MEAL_MS = 3 * HOUR_MS;
export const MAX_STARS = 5;
export const MAX_REVIEW_LENGTH = 2000;
export const MAX_MENU_PAGES = 12;
export const MAX_PHONE_LENGTH = 30;

const SLOT_MS = 30 * MINUTE_MS;

/** Why a table cannot be booked for that instant, if it cannot. */
export function slotFault(slotMs: number, week: Week, now: number) {
  if (slotMs < now + MIN_NOTICE_MINUTES * MINUTE_MS) return 'tooSoon';
  if (slotMs > now + MAX_DAYS_AHEAD * DAY_MS) return 'tooFar';
  return isOpenAt(week, slotMs) ? undefined : 'closed';
}

/** The half hours of an Indian day. */
export const slotsOf = (day: Day) =>
  Array.from({ length: DAY_MS / SLOT_MS }, (_, n) => startOfDay(day).getTime() + n * SLOT_MS);

export const isHeld = (status: BookingStatus): status is 'requested' | 'confirmed' =>
  status === 'requested' || status === 'confirmed';

/** A request that is still unanswered at its time is declined, whether or not that has been written down yet. */
export const statusAt = (status: BookingStatus, slotMs: number, now: number): BookingStatus =>
  status === 'requested' && slotMs <= now ? 'declined' : status;

/** What the diner and the restaurant both call a booking. */
export const referenceOf = (bookingId: string) => bookingId.slice(0, 6).toUpperCase();

export const dialled = (phone: string) => phone.replace(/[^+\d]/g, '');

export const isPhone = (typed: string) =>
  /^\(?\+?[\d ().\u00a0–-]+$/.test(typed) && /^\+?\d{6,15}$/.test(dialled(typed));
