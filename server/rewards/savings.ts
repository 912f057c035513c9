import { eq, sql } from 'drizzle-orm';
import { pointsInPaise } from '../../contract/points';
import type { Savings } from '../../contract/rewards';
import { only } from '../db/helpers';
import type { Db } from '../db/types';
import { wallets } from '../ledger/tables';

const total = (query: string) => sql.raw(`coalesce((${query}), 0)`).mapWith(Number);

/** Confirmed cashback after its corrections, and what the cards that were bought cost less than their value. */
export async function savingsOf(db: Db, walletId: string): Promise<Savings> {
  const { earned, corrected, cardsPaise } = only(
    await db
      .select({
        earned: total('select confirmed_points from earnings where wallet_id = wallets.id'),
        corrected: total(
          "select sum(points) from corrections where wallet_id = wallets.id and state = 'accepted'",
        ),
        cardsPaise:
          total(`select sum(denomination * 100 - points_used * ${pointsInPaise(1)} - price_paise) from gift_card_orders
          where wallet_id = wallets.id and status = 'issued' and price_paise > 0`),
      })
      .from(wallets)
      .where(eq(wallets.id, walletId)),
  );
  const cashbackPaise = pointsInPaise(earned + corrected);
  return {
    cashback: cashbackPaise / 100,
    giftCards: cardsPaise / 100,
    total: (cashbackPaise + cardsPaise) / 100,
  };
}
