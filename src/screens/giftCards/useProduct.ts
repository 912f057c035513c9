import type { GiftCardProduct } from '../../../contract/schemas';
import { useFresh } from '../../components/query';
import { isGone } from '../../components/states';
import { usePointsQuery, useProductQuery } from '../../redux/api';
import { useListed } from '../../redux/hooks';

type Denomination = GiftCardProduct['denominations'][number];

/** A brand's cards and the user's balance, which together say what can be redeemed. */
export function useProduct(id: string) {
  const query = useFresh('money', useProductQuery(id));
  const wallet = useFresh('money', usePointsQuery(undefined));
  const listed = useListed('products', id);
  const balance = wallet.currentData?.balance;

  /** The server has the last word, so an unknown balance is no obstacle. */
  function obstacleTo(card: Denomination | undefined) {
    if (!card?.inStock) return 'cards.outOfStock';
    return balance !== undefined && balance < card.points ? 'cards.notEnough' : undefined;
  }

  const product = isGone(query) ? undefined : (query.currentData ?? listed);
  return { query, wallet, product, balance, obstacleTo };
}
