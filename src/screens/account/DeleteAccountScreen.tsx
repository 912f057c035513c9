import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ERASURE_DAYS } from '../../../contract/account.rules';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { FailureNotice, News, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness, Placeholder } from '../../components/states';
import { Text } from '../../components/Text';
import { useWords } from '../../components/useWords';
import { sessionEnded } from '../../redux/auth/slice';
import { useMyOrders } from '../../redux/giftcards/endpoints';
import { usePoints } from '../../redux/rewards/endpoints';
import { useStep } from '../../redux/writes/useStep';
import { useWrite } from '../../redux/writes/useWrite';
import { isTransient } from '../../services/failure';
import { isCard } from '../../utils/orders';
import type { ScreenProps } from '../../utils/routes';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t, number } = useWords();
  const dispatch = useDispatch();
  const { send, isBusy, failure } = useWrite('POST /me/deletion-request');
  const points = usePoints({});
  const cardsQuery = useMyOrders();
  const cards = cardsQuery.data?.filter(isCard);
  const [isUnsure, setUnsure] = useState(false);
  const keeping = useStep();

  async function requestDeletion() {
    const answer = await send({});
    if (answer?.data) dispatch(sessionEnded({ by: 'server', ...answer.data }));
    else if (isTransient(answer?.error)) setUnsure(true);
  }

  // A request that did arrive has ended the session, so any read that works shows that it did not.
  async function keep() {
    if (!isUnsure || (await keeping.run(points.refetch))?.data) navigation.goBack();
  }

  // Not pinned, so that the whole warning is passed on the way to the button.
  const actions = (
    <>
      {isUnsure ? (
        <News
          tone="waiting"
          icon="help-circle"
          text={t('deletion.unsure')}
          hint={t('deletion.unsureHint')}
        />
      ) : (
        <FailureNotice failure={failure} />
      )}
      <Button
        look="danger"
        label={t('deletion.confirm')}
        isBusy={isBusy}
        onPress={() => void requestDeletion()}
      />
      <Button
        look="secondary"
        label={t('deletion.keep')}
        disabled={isBusy}
        isBusy={keeping.isBusy}
        onPress={() => void keep()}
      />
    </>
  );

  return (
    <Screen>
      <Page>
        <Title>{t('more.delete')}</Title>
        <Notice
          tone="bad"
          icon="alert-triangle"
          text={t('deletion.warning')}
          hint={t('deletion.warningHint')}
        />
        <Freshness queries={[points, cardsQuery]} />
        {points.data ? (
          <Group title={t('deletion.lose')}>
            <TextRow title={t('rewards.balance')} value={number(points.data.balance)} />
            <TextRow title={t('deletion.pending')} value={number(points.data.pending)} />
            <TextRow
              title={t('cards.mine')}
              value={cards && number(cards.length)}
              onPress={() => navigation.navigate('MyCards')}
            />
          </Group>
        ) : (
          <Placeholder query={points} />
        )}
        <Text>{t('deletion.how', { days: ERASURE_DAYS })}</Text>
        {actions}
      </Page>
    </Screen>
  );
}
