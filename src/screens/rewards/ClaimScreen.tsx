import { useState } from 'react';
import { toPaise } from '../../../contract/amounts';
import { addDays, istDay } from '../../../contract/calendar';
import {
  bareOrderId,
  MAX_CLAIM_RUPEES,
  MAX_ORDER_ID_LENGTH,
} from '../../../contract/cashback.rules';
import { cashbackPoints } from '../../../contract/points';
import { asMeant } from '../../../contract/typed';
import { AmountField } from '../../components/AmountField';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Field } from '../../components/Field';
import { Form } from '../../components/Form';
import { FailureNotice } from '../../components/Notice';
import { Footnote } from '../../components/Page';
import { Question } from '../../components/Question';
import { Screen, Title } from '../../components/Screen';
import { MissingScreen } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useDraft } from '../../redux/drafts/hooks';
import { useNow } from '../../redux/hooks';
import { useVisit } from '../../redux/rewards/endpoints';
import { useWrite } from '../../redux/writes/useWrite';
import { readRupees } from '../../utils/amounts';
import type { ScreenProps } from '../../utils/routes';

/** It is a draft, since people leave the app to look the order up. */
const BLANK = { orderId: '', amount: '', orderedOn: '' };

export function ClaimScreen({ navigation, route: { params } }: ScreenProps<'Claim'>) {
  const { t, shortDay, percent, points, rupees } = useWords();
  const today = istDay(useNow());
  const query = useVisit(params.id);
  const { draft, change, sending } = useDraft(`claim ${params.id}`, BLANK);
  const { send, isBusy, failure } = useWrite('POST /cashback-claims');
  const [isTried, setTried] = useState(false);
  if (!query.data) return <MissingScreen query={query} />;

  const { clickRef, merchant, createdAt, cashbackRatePct } = query.data;
  const clickedOn = istDay(Date.parse(createdAt));
  const days = [clickedOn];
  for (let next = addDays(clickedOn, 1); next <= today; next = addDays(next, 1)) days.push(next);
  const [{ orderId }, orderedOn, amount] = [
    draft,
    draft.orderedOn || clickedOn,
    readRupees(draft.amount),
  ];
  const idError = bareOrderId(asMeant(orderId)) ? undefined : t('claim.needOrderId');
  const amountError =
    typeof amount === 'string'
      ? t(`amount.${amount}`)
      : amount <= 0 || amount > MAX_CLAIM_RUPEES
        ? t('claim.amountRange', { most: rupees(MAX_CLAIM_RUPEES) })
        : undefined;

  async function submit() {
    setTried(true);
    if (typeof amount === 'string' || idError || amountError) return;
    if ((await send({ body: { clickRef, orderId, amount, orderedOn } }, sending))?.data)
      navigation.popTo('Visit', params);
  }
  return (
    <Screen>
      <Form>
        <Title detail={merchant.name}>{t('claim.make')}</Title>
        <Field
          label={t('entry.orderId')}
          error={isTried ? idError : undefined}
          value={orderId}
          onChangeText={typed => change({ orderId: typed })}
          maxLength={MAX_ORDER_ID_LENGTH}
        />
        <AmountField
          label={t('claim.amount')}
          error={isTried ? amountError : undefined}
          value={draft.amount}
          onChangeText={typed => change({ amount: typed })}
        />
        <Question label={t('entry.orderedOn')}>
          <Chips
            label={t('entry.orderedOn')}
            options={days.map(value => ({ value, label: shortDay(value) }))}
            selected={orderedOn}
            onSelect={day => change({ orderedOn: day })}
          />
        </Question>
        <FailureNotice failure={failure} />
        <Button label={t('claim.send')} isBusy={isBusy} onPress={() => void submit()} />
        <Footnote>
          {typeof amount === 'number' && !amountError
            ? t('claim.worth', {
                rate: percent(cashbackRatePct),
                points: points(cashbackPoints(toPaise(amount), Math.round(cashbackRatePct * 100))),
              })
            : t('claim.where')}
        </Footnote>
      </Form>
    </Screen>
  );
}
