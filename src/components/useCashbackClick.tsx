import { useState } from 'react';
import { useDispatch } from 'react-redux';
import type { Merchant } from '../../contract/offers';
import { linkOpened } from '../redux/device/saga';
import { useWrite } from '../redux/writes/useWrite';
import { isRefusal } from '../services/failure';
import { FailureNotice, News } from './Notice';
import { PushOffer } from './PushOffer';
import { useWords } from './useWords';

/** With neither id, it is the shop's front page. A code is copied on the way. */
interface Destination {
  offerId?: string;
  quoteId?: string;
  code?: string | null;
}

/** Opens a shop through its tracking link, but only at the rate that the screen shows. */
export function useCashbackClick({ id: merchantId, cashbackRatePct: ratePct }: Merchant) {
  const { t, percent } = useWords();
  const dispatch = useDispatch();
  const { send, isBusy, failure } = useWrite('POST /cashback-clicks');
  const [promisedPct, setPromisedPct] = useState(ratePct);
  const [hasGone, setGone] = useState(false);

  async function go({ code, ...leadsTo }: Destination = {}) {
    setPromisedPct(ratePct);
    const answer = await send({
      body: { merchantId, ...leadsTo, expectedRatePct: ratePct ?? undefined },
    });
    setGone(answer?.data !== undefined);
    if (answer?.data) dispatch(linkOpened({ url: answer.data.url, code }));
  }

  const notice =
    isRefusal(failure, 'rate_changed') && ratePct !== null && ratePct !== promisedPct ? (
      <News
        tone="waiting"
        icon="percent"
        text={t('cashback.newRate', { rate: percent(ratePct) })}
        hint={t('cashback.newRateHint')}
      />
    ) : hasGone ? (
      <PushOffer reason={t('push.cashback')} />
    ) : (
      <FailureNotice failure={failure} title={t('offer.clickFailed')} />
    );
  return { go, isBusy, failure, notice };
}
