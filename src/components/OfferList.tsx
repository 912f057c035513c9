import type { OfferSummary } from '../../contract/offers';
import { useNow } from '../redux/hooks';
import { offerHasExpired } from '../utils/expiry';
import { PagedList, type PagedProps } from './List';
import { OfferRow } from './OfferRow';

/** A cached offer leaves the list when it expires, whether or not the server can be reached. */
export function OfferList(props: Omit<PagedProps<OfferSummary>, 'keep' | 'renderItem'>) {
  const now = useNow();
  return (
    <PagedList
      {...props}
      keep={offer => !offerHasExpired(offer, now)}
      renderItem={offer => <OfferRow offer={offer} />}
    />
  );
}
