import { istDay } from './calendar';

export const ANNOUNCEMENT_KINDS = ['news', 'reward'] as const;

export const MAX_AWARDS = 5000;
/** ₹1 lakh, for one person in one announcement. */
export const MAX_AWARD_POINTS = 1_000_000;

/** India's runs from April to March, and is named here by the year that it starts in. */
export function financialYear(epochMs: number): number {
  const [year = 0, month = 0] = istDay(epochMs).split('-').map(Number);
  return month < 4 ? year - 1 : year;
}
