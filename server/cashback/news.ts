import type { LedgerStatus } from '../../contract/rewards.rules';
import { isAnyOf, lookUp } from '../db/helpers';
import type { Db } from '../db/types';
import { notify } from '../notifications/notify';
import type { CashbackNews } from '../notifications/wording/cashback';
import { merchants } from '../offers/tables';

interface Settled {
  walletId: string;
  merchantId: string;
  status: LedgerStatus;
  points: number;
}

export type News = ReturnType<typeof gatherNews>;

/** However many of their orders a change settles, each person is told once. */
export function gatherNews() {
  const byWallet = new Map<string, { onlyMerchantId: string | undefined; facts: CashbackNews }>();

  return {
    add({ walletId, merchantId, status, points }: Settled): void {
      if (points === 0) return;
      const news = byWallet.get(walletId) ?? { onlyMerchantId: merchantId, facts: {} };
      if (news.onlyMerchantId !== merchantId) news.onlyMerchantId = undefined;
      const sums = (news.facts[status] ??= { orders: 0, points: 0 });
      sums.orders++;
      sums.points += points;
      byWallet.set(walletId, news);
    },

    async tell(tx: Db): Promise<void> {
      const names = await lookUp(
        [...byWallet.values()].flatMap(news => news.onlyMerchantId ?? []),
        ids =>
          tx
            .select({ id: merchants.id, name: merchants.name })
            .from(merchants)
            .where(isAnyOf(merchants.id, ids)),
        merchant => merchant.id,
      );
      const notices = [...byWallet].map(([walletId, { onlyMerchantId = '', facts }]) => ({
        walletId,
        facts: { ...facts, merchant: names.get(onlyMerchantId)?.name },
        targetRoute: 'rewards',
      }));
      await notify(tx, 'cashback', notices);
    },
  };
}
