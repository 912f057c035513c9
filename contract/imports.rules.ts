import { mayUse, STATUSES, type ConsoleAccess, type ConsoleRole } from './access';
import { LEDGER_STATUSES } from './rewards.rules';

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

const ACTIVE_OR_LEFT: ImportKind[] = ['people', 'staff'];

/** What a source's own status words can stand for. */
export const statusesOf = (kind: ImportKind): readonly string[] =>
  kind === 'orders'
    ? LEDGER_STATUSES
    : ACTIVE_OR_LEFT.includes(kind)
      ? STATUSES
      : ['active', 'withdrawn'];

/** The sums of money that an import can move. */
export const IMPORT_TOTALS = [
  'cardsAdded',
  'cardsRemoved',
  'orders',
  'cashbackPending',
  'cashbackConfirmed',
  'cashbackAdded',
  'cashbackRemoved',
] as const;
export type ImportTotal = (typeof IMPORT_TOTALS)[number];
