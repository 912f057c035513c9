import { istDay } from '../../contract/calendar';
import type { GiftCardOrder } from '../../contract/payments';

export type Card = GiftCardOrder & { code: string; expiresOn: string };

export const isCard = (order: GiftCardOrder): order is Card => order.status === 'issued';

/** Money may still move for it. */
export const isUnsettled = ({ status, isWithBank }: GiftCardOrder) =>
  status === 'pending' || isWithBank;

export const cardHasExpired = (card: Card, now: number) => card.expiresOn < istDay(now);

export const SHELVES = ['ready', 'past', 'notIssued'] as const;
export type Shelf = (typeof SHELVES)[number];

/** An order that is still open has a notice, and is on no shelf. */
export function shelfOf(order: GiftCardOrder, now: number): Shelf | undefined {
  if (!isCard(order)) return isUnsettled(order) ? undefined : 'notIssued';
  return order.usedAt || cardHasExpired(order, now) ? 'past' : 'ready';
}

const plain = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

/** By its brand and its value, on the device, so that it works offline. */
export const matchesSearch = ({ brand, denomination }: GiftCardOrder, query: string) =>
  plain(query.replace(/[₹,]/g, ''))
    .split(/\s+/)
    .every(word => plain(`${brand} ${denomination}`).includes(word));
