import { eq } from 'drizzle-orm';
import type { Merchant } from '../../contract/offers';
import type { Db } from '../db/types';
import { notFound } from '../errors';
import { merchants } from './tables';

/** What a list needs of a merchant. */
export const merchantColumns = {
  id: merchants.id,
  name: merchants.name,
  category: merchants.category,
  logoUrl: merchants.logoUrl,
  rateBasisPoints: merchants.rateBasisPoints,
  trackingUrlTemplate: merchants.trackingUrlTemplate,
};

type FullMerchantRow = typeof merchants.$inferSelect;
export type MerchantRow = Pick<FullMerchantRow, keyof typeof merchantColumns>;

/** Paise to rupees, and basis points to percent. */
export const fromHundredths = (value: number | null) => (value === null ? null : value / 100);

export function toMerchant(row: MerchantRow): Merchant {
  const { id, name, category, logoUrl, rateBasisPoints } = row;
  return { id, name, category, logoUrl, cashbackRatePct: fromHundredths(rateBasisPoints) };
}

export async function findMerchant(db: Db, id: string): Promise<FullMerchantRow> {
  const [row] = await db.select().from(merchants).where(eq(merchants.id, id));
  if (!row || row.retired) throw notFound('merchant');
  return row;
}
