import { useState } from 'react';
import { offerFault } from '../../../contract/ads.rules';
import { AmountField } from '../../components/AmountField';
import { Button } from '../../components/Button';
import { Form } from '../../components/Form';
import { FailureNotice } from '../../components/Notice';
import { Screen, Title } from '../../components/Screen';
import { MissingScreen } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useAd } from '../../redux/ads/endpoints';
import { useWrite } from '../../redux/writes/useWrite';
import { readRupees } from '../../utils/amounts';
import type { ScreenProps } from '../../utils/routes';

export function MakeOfferScreen({ navigation, route: { params } }: ScreenProps<'MakeOffer'>) {
  const { t, rupees } = useWords();
  const query = useAd(params.id);
  const { send, isBusy, failure } = useWrite('POST /ads/:id/threads');
  const [typed, setTyped] = useState('');
  const [isTried, setTried] = useState(false);
  const ad = query.data;
  if (!ad) return <MissingScreen query={query} />;

  // A refusal has the ad read again, so its cause shows here too.
  const amount = readRupees(typed);
  const fault = typeof amount === 'string' ? undefined : offerFault(amount, ad);
  const error =
    typeof amount === 'string'
      ? t(`amount.${amount}`)
      : fault && t(`bid.${fault}`, { price: rupees(ad.price) });

  async function submit() {
    setTried(true);
    if (typeof amount === 'string' || fault) return;
    const answer = await send({ params, body: { offerAmount: amount } });
    if (answer?.data) navigation.popTo('Thread', answer.data);
  }
  return (
    <Screen>
      <Form>
        <Title detail={t('bid.for', { title: ad.title, price: rupees(ad.price) })}>
          {t('ad.makeOffer')}
        </Title>
        <AmountField
          label={t('bid.amount')}
          error={isTried ? error : undefined}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => void submit()}
          autoFocus
        />
        {!error && <FailureNotice failure={failure} />}
        <Button
          label={
            typeof amount === 'number' && !fault
              ? t('bid.sendAmount', { amount: rupees(amount) })
              : t('bid.send')
          }
          isBusy={isBusy}
          onPress={() => void submit()}
        />
      </Form>
    </Screen>
  );
}
