import { mayUse, type ConsoleAccess, type ConsoleRole } from './access';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;

/** Each kind of file, and who may import it. */
const KIND_ACCESS = {
  companies: 'operator',
  people: 'admin',
  staff: 'operator',
  merchants: 'curator',
  offers: 'curator',
  restaurants: 'curator',
  prices: 'curator',
  giftcards: 'operator',
  'giftcard-brands': 'operator',
  orders: 'curator',
} as const satisfies Record<string, ConsoleAccess>;

export type ImportKind = keyof typeof KIND_ACCESS;
export const IMPORT_KINDS = Object.keys(KIND_ACCESS) as ImportKind[];

export const kindsFor = (role: ConsoleRole) =>
  IMPORT_KINDS.filter(kind => mayUse(role, KIND_ACCESS[kind]));

/** The sums of money that an import can move. */
export const IMPORT_TOTALS = [
  'cardsAdded',
  'cardsRemoved',
  'orders',
  'cashbackPending',
  'cashbackConfirmed',
] as const;
export type ImportTotal = (typeof IMPORT_TOTALS)[number];
