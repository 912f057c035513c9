import type { GiftCardProduct } from '../../../contract/giftcards';
import { useProduct } from '../../redux/giftcards/endpoints';
import { usePoints } from '../../redux/rewards/endpoints';

type Denomination = GiftCardProduct['denominations'][number];

/** A brand's cards and the user's balance, which together say what can be redeemed. */
export function useRedeemable(id: string) {
  const query = useProduct(id);
  const wallet = usePoints({});
  const balance = wallet.data?.balance;

  /** The server has the last word, so an unknown balance is no obstacle. */
  function obstacleTo(card: Denomination | undefined) {
    if (!card?.inStock) return 'cards.outOfStock';
    return balance !== undefined && balance < card.points ? 'cards.notEnough' : undefined;
  }

  return { query, wallet, product: query.data, balance, obstacleTo };
}
