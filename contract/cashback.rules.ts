import { DAY_MS, HOUR_MS } from './calendar';

/** These words are stored. `tracked`: the merchant's own report has since named the order. */
export const CLAIM_STATUSES = ['open', 'approved', 'rejected', 'tracked'] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

/** How long a merchant has to report an order. */
export const TRACKING_MS = 72 * HOUR_MS;
export const CLAIM_WITHIN_MS = 60 * DAY_MS;
/** For a merchant that has none of its own. */
export const RETURN_WINDOW_DAYS = 30;
/** An order that is worth more waits for a curator, whatever its report says. */
export const LARGE_ORDER_POINTS = 50_000;
export const MAX_ORDER_ID_LENGTH = 100;
export const MAX_CLAIM_RUPEES = 10_000_000;
export const MAX_REASON_LENGTH = 300;

/** Why a click cannot be claimed at this time, if it cannot. */
export const claimFault = (clickedMs: number, now: number) =>
  now < clickedMs + TRACKING_MS
    ? 'too_early'
    : now > clickedMs + CLAIM_WITHIN_MS
      ? 'too_late'
      : undefined;

/** An order's number with none of the marks that a person might add or leave out. */
export const bareOrderId = (typed: string) =>
  typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .replace(/^0+(?=.)/, '');
