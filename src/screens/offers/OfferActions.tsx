import { useDispatch } from 'react-redux';
import type { Offer, OfferSummary } from '../../../contract/offers';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Page';
import { useCashbackClick } from '../../components/useCashbackClick';
import { useWords } from '../../components/useWords';
import { linkOpened } from '../../redux/device/saga';
import { useIsReadOnly } from '../../redux/hooks';
import { isRefusal } from '../../services/failure';
import type { LiveOffer } from './useLiveOffer';

interface Props {
  summary: OfferSummary;
  /** Undefined until the code and the link have arrived. */
  offer: Offer | undefined;
  live: LiveOffer;
  hasExpired: boolean;
}

export function OfferActions({ summary, offer, live, hasExpired }: Props) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const click = useCashbackClick(summary.merchant);
  const isReadOnly = useIsReadOnly();

  if (hasExpired || isRefusal(click.failure, 'offer_expired')) {
    return <Button label={t('offer.expired')} disabled />;
  }
  if (!offer) return <Button label={t('offer.getIt')} disabled />;

  const openPlainly = ({ url, code }: Offer) => dispatch(linkOpened({ url, code }));
  // Cashback that was promised is not dropped in silence: the server's refusal says why it is gone.
  const take = (latest: Offer) =>
    !isReadOnly && (offer.earnsCashback || latest.earnsCashback)
      ? click.go({ offerId: latest.id, code: latest.code })
      : openPlainly(latest);
  const canGoOn = click.failure && !isRefusal(click.failure, 'rate_changed');
  return (
    <>
      {click.notice}
      <Button
        label={t('offer.getIt')}
        onPress={() => live.ifLive(take)}
        isBusy={live.isBusy || click.isBusy}
      />
      {canGoOn ? (
        <Button look="secondary" label={t('offer.goOn')} onPress={() => live.ifLive(openPlainly)} />
      ) : (
        <Footnote>
          {t(offer.code ? 'offer.copiesAndOpens' : 'offer.opens', { brand: offer.merchant.name })}
        </Footnote>
      )}
    </>
  );
}
