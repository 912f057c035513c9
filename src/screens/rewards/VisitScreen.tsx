import { TRACKING_MS } from '../../../contract/cashback.rules';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PushOffer } from '../../components/PushOffer';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness, MissingScreen } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useIsReadOnly, useNow } from '../../redux/hooks';
import { useVisit } from '../../redux/rewards/endpoints';
import type { ScreenProps } from '../../utils/routes';
import { canClaim, visitState } from '../../utils/visits';
import { VISIT_LOOKS } from './VisitRow';

export function VisitScreen({ navigation, route: { params } }: ScreenProps<'Visit'>) {
  const { t, moment, day, percent, rupees, points } = useWords();
  const [now, isReadOnly] = [useNow(), useIsReadOnly()];
  const query = useVisit(params.id);
  const visit = query.data;
  if (!visit) return <MissingScreen query={query} />;

  const { merchant, createdAt, claim } = visit;
  const state = visitState(visit, now);
  const due = moment(new Date(Date.parse(createdAt) + TRACKING_MS).toISOString());
  const isFirst = state === 'claimable';
  const claimButton = !isReadOnly && canClaim(visit, now) && (
    <Button
      look={isFirst ? 'primary' : 'secondary'}
      label={t(isFirst ? 'claim.make' : 'claim.another')}
      onPress={() => navigation.navigate('Claim', params)}
    />
  );
  return (
    <Screen>
      <Page actions={claimButton}>
        <Title detail={moment(createdAt)}>{merchant.name}</Title>
        <Freshness queries={[query]} />
        <Notice
          {...VISIT_LOOKS[state]}
          text={t(`visit.${state}`)}
          hint={t(`visitHint.${state}`, { due })}
        />
        {claim && (
          <Group title={t('claim.yours')}>
            {claim.reason ? (
              <TextRow icon="message-square" title={t('entry.reason')} detail={claim.reason} />
            ) : null}
            <TextRow title={t('entry.orderId')} value={claim.orderId} />
            <TextRow title={t('entry.orderedOn')} value={day(claim.orderedOn)} />
            <TextRow title={t('entry.amount')} value={rupees(claim.amount)} />
            {(state === 'open' || state === 'approved') && (
              <TextRow title={t('tab.Cashback')} value={points(claim.points)} />
            )}
          </Group>
        )}
        {state === 'open' && <PushOffer reason={t('claim.push')} />}
        <Group>
          <TextRow title={t('entry.rate')} value={percent(visit.cashbackRatePct)} />
          {visit.tracked && (
            <TextRow
              icon="gift"
              title={t('visit.seeHistory')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Rewards' })}
            />
          )}
        </Group>
      </Page>
    </Screen>
  );
}
