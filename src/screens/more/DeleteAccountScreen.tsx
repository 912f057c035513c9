import { useDispatch } from 'react-redux';
import { ERASURE_DAYS } from '../../../contract/rules';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { FailureNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useFresh } from '../../components/query';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness, Placeholder } from '../../components/states';
import { Text } from '../../components/Text';
import { useWords } from '../../components/useWords';
import { useMyCardsQuery, usePointsQuery } from '../../redux/api';
import { useAppSelector, useWrite } from '../../redux/hooks';
import { deletionRequested } from '../../redux/intents';
import type { ScreenProps } from '../../utils/routes';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t, number } = useWords();
  const dispatch = useDispatch();
  const { isBusy, failure } = useWrite('deletion');
  const points = useFresh('money', usePointsQuery(undefined));
  const cardsQuery = useFresh('money', useMyCardsQuery(undefined));
  const cards = useAppSelector(state => state.wallet.cards);

  // Not pinned, so that the whole warning is passed on the way to the button.
  const actions = (
    <>
      <FailureNotice failure={failure} />
      <Button
        look="danger"
        label={t('deletion.confirm')}
        isBusy={isBusy}
        onPress={() => dispatch(deletionRequested())}
      />
      <Button
        look="secondary"
        label={t('deletion.keep')}
        disabled={isBusy}
        onPress={() => navigation.goBack()}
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
        {points.currentData ? (
          <Group title={t('deletion.lose')}>
            <TextRow title={t('rewards.balance')} value={number(points.currentData.balance)} />
            <TextRow title={t('deletion.pending')} value={number(points.currentData.pending)} />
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
