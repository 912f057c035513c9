import { and, lte, ne, sql } from 'drizzle-orm';
import { claims, corrections } from '../cashback/tables';
import { isAnyOf } from '../db/helpers';
import { instance } from '../db/tables';
import type { Database } from '../db/types';
import { releaseTables } from '../dining/restaurantMail';
import { giftCardOrders } from '../giftcards/tables';
import { ledgerEntries } from '../ledger/tables';
import { users } from '../people/tables';
import { GRACE_MS } from '../people/users';

/** The user's row is the only link to their wallet, and all else of theirs hangs from it. */
export async function eraseDueAccounts({ exclusively }: Database): Promise<void> {
  await exclusively(async tx => {
    const isDue = lte(users.deletionRequestedAt, new Date(Date.now() - GRACE_MS));
    await releaseTables(tx, sql`select id from ${users} where ${isDue}`);
    const erased = await tx.delete(users).where(isDue).returning({ walletId: users.walletId });
    if (erased.length === 0) return;
    const walletIds = erased.map(({ walletId }) => walletId);
    // Someone may have written their name in a reason.
    for (const table of [ledgerEntries, giftCardOrders, corrections]) {
      await tx
        .update(table)
        .set({ reason: '' })
        .where(and(isAnyOf(table.walletId, walletIds), ne(table.reason, '')));
    }
    await tx.delete(claims).where(isAnyOf(claims.walletId, walletIds));
    await tx.update(instance).set({ needsScrub: true });
  });
}
