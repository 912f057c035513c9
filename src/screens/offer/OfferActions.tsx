import { useDispatch } from 'react-redux';
import type { Offer } from '../../../contract/schemas';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/Notice';
import { Footnote } from '../../components/Page';
import { useWords } from '../../components/useWords';
import { useWrite } from '../../redux/hooks';
import { offerTaken } from '../../redux/intents';
import { isRefusal } from '../../services/failure';

interface Props {
  id: string;
  /** Undefined until the code and the link have arrived. */
  offer: Offer | undefined;
  hasExpired: boolean;
}

export function OfferActions({ id, offer, hasExpired }: Props) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { isBusy, failure } = useWrite(`click ${id}`);

  if (hasExpired || isRefusal(failure, 'offer_expired')) {
    return <Button label={t('offer.expired')} disabled />;
  }
  if (!offer) return <Button label={t('offer.getIt')} disabled />;

  const take = (withCashback: boolean) => () => dispatch(offerTaken({ offer, withCashback }));
  return (
    <>
      <FailureNotice failure={failure} title={t('offer.clickFailed')} />
      <Button label={t('offer.getIt')} onPress={take(offer.earnsCashback)} isBusy={isBusy} />
      {failure ? (
        <Button look="secondary" label={t('offer.goOn')} onPress={take(false)} />
      ) : (
        <Footnote>
          {t(offer.code ? 'offer.copiesAndOpens' : 'offer.opens', { brand: offer.merchant.name })}
        </Footnote>
      )}
    </>
  );
}
