import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { pointsInRupees } from '../../../contract/points';
import type { Points } from '../../../contract/rewards';
import { LEDGER_STATUSES, type LedgerStatus } from '../../../contract/rewards.rules';
import { Chips } from '../../components/Chips';
import { Group, SectionTitle } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { PagedList } from '../../components/List';
import { Notice } from '../../components/Notice';
import { OrderNotice } from '../../components/OrderNotice';
import { Footnote } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness, Placeholder } from '../../components/states';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useColors } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { useAppSelector, useHasLeft, useIsReadOnly } from '../../redux/hooks';
import { useLedger, usePoints, useSavings } from '../../redux/rewards/endpoints';
import { spoken } from '../../utils/format';
import { isCard } from '../../utils/orders';
import { LedgerRow } from './LedgerRow';
import { OpenVisits } from './OpenVisits';

function Balance({ balance, pending, saved = 0 }: Points & { saved?: number }) {
  const colors = useColors();
  const { t, number, rupees } = useWords();
  const worth = t('rewards.worth', { amount: rupees(pointsInRupees(balance)) });
  const waiting = t('rewards.pending', { count: pending, number: number(pending) });
  const soFar = saved > 0 && t('rewards.saved', { amount: rupees(saved) });
  return (
    <View
      accessible
      role="group"
      aria-label={spoken(t('rewards.balance'), number(balance), worth, waiting, soFar)}
    >
      <Panel color={colors.tintSolid}>
        <Text variant="label" color="inverse">
          {t('rewards.balance')}
        </Text>
        <Text variant="figure" color="inverse">
          {number(balance)}
        </Text>
        <Text color="inverse">{worth}</Text>
        <View style={[styles.fact, styles.apart]}>
          <Icon name="clock" color="inverse" size={space.l} />
          <Text variant="label" color="inverse">
            {waiting}
          </Text>
        </View>
        {soFar && (
          <View style={styles.fact}>
            <Icon name="trending-up" color="inverse" size={space.l} />
            <Text variant="label" color="inverse">
              {soFar}
            </Text>
          </View>
        )}
      </Panel>
    </View>
  );
}

export function RewardsScreen() {
  const navigation = useNavigation();
  const { t, number, points: inWords } = useWords();
  const [status, setStatus] = useState<LedgerStatus | ''>('');
  const cardCount = useAppSelector(state => state.wallet.orders?.filter(isCard).length);
  const [hasLeft, isReadOnly] = [useHasLeft(), useIsReadOnly()];
  const ledger = useLedger({ query: { status } });
  const points = usePoints({}, { follows: ledger });
  const savings = useSavings({}, { follows: ledger });

  const owed = points.data?.owed ?? 0;

  const header = (
    <>
      <Title>{t('tab.Rewards')}</Title>
      <Freshness queries={[points, ledger]} />
      {hasLeft && (
        <Notice
          tone="waiting"
          icon="briefcase"
          text={t('error.left_company')}
          hint={t('role.leftHint')}
        />
      )}
      <OrderNotice />
      {points.data ? (
        <Balance {...points.data} saved={savings.data?.total} />
      ) : (
        <Placeholder query={points} />
      )}
      <Footnote>{t('rewards.rule')}</Footnote>
      {owed > 0 && (
        <Notice
          tone="waiting"
          icon="corner-up-left"
          text={t('rewards.owed', { points: inWords(owed) })}
          hint={t('rewards.owedHint')}
        />
      )}
      <Group>
        <TextRow
          icon="gift"
          title={t('rewards.redeem')}
          onPress={() => navigation.navigate('GiftCards')}
        />
        <TextRow
          icon="credit-card"
          title={t('cards.mine')}
          value={cardCount ? number(cardCount) : undefined}
          onPress={() => navigation.navigate('MyCards')}
        />
      </Group>
      {!hasLeft && <OpenVisits />}
      <View style={styles.history}>
        <SectionTitle>{t('rewards.history')}</SectionTitle>
        <Chips
          label={t('rewards.filter')}
          options={[
            { value: '', label: t('common.all') },
            ...LEDGER_STATUSES.map(value => ({ value, label: t(`status.${value}`) })),
          ]}
          selected={status}
          onSelect={setStatus}
        />
      </View>
    </>
  );
  const findCashback = {
    label: t('rewards.findCashback'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Cashback' }),
  };

  return (
    <Screen place="tab">
      <PagedList
        query={ledger}
        also={[points]}
        header={header}
        renderItem={entry => <LedgerRow entry={entry} />}
        empty={
          status
            ? { icon: 'filter', title: t('rewards.noMatch') }
            : {
                icon: 'star',
                title: t('rewards.empty'),
                ...(!hasLeft &&
                  !isReadOnly && { hint: t('rewards.emptyHint'), action: findCashback }),
              }
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  apart: { marginTop: space.m },
  history: { gap: space.xs },
});
