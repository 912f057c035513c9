export const LEDGER_STATUSES = ['pending', 'confirmed', 'rejected'] as const;
export type LedgerStatus = (typeof LEDGER_STATUSES)[number];

export const LEDGER_TYPES = ['earn', 'redeem', 'reversal', 'adjustment', 'award'] as const;
export type LedgerType = (typeof LEDGER_TYPES)[number];
