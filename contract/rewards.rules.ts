export const LEDGER_STATUSES = ['pending', 'confirmed', 'rejected'] as const;
export type LedgerStatus = (typeof LEDGER_STATUSES)[number];
