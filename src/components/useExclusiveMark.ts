import type { OfferSummary } from '../../contract/offers';
import { useAppSelector } from '../redux/hooks';
import { useWords } from './useWords';

/** The words for an offer that no other company has. */
export function useExclusiveMark(offer: OfferSummary | undefined): string | undefined {
  const { t } = useWords();
  const company = useAppSelector(state => state.session.user?.company.name ?? '');
  return offer?.exclusive ? t('offer.exclusive', { company }) : undefined;
}
