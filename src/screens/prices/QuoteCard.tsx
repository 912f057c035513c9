import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import type { Quote, Saving } from '../../../contract/prices';
import { FRESH_FOR_MS } from '../../../contract/prices.rules';
import { BrandMark } from '../../components/BrandMark';
import { Group } from '../../components/Group';
import { Row, TextRow } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useAgo } from '../../components/useAgo';
import { useCashbackClick } from '../../components/useCashbackClick';
import { useTapGuard } from '../../components/useTapGuard';
import { useWords } from '../../components/useWords';
import { linkOpened } from '../../redux/device/saga';
import { useIsReadOnly, useNow } from '../../redux/hooks';
import { spoken } from '../../utils/format';

interface Props {
  quote: Quote;
  saving: Saving | undefined;
  /** Cashback makes another merchant the cheapest. */
  isUpset: boolean;
}

export function QuoteCard({ quote, saving, isUpset }: Props) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { t, rupees, percent, number } = useWords();
  const { id, merchant, price, url, fetchedAt } = quote;
  const click = useCashbackClick(merchant);
  const isTracked = !useIsReadOnly() && quote.earnsCashback;
  const guard = useTapGuard(
    () => (isTracked ? void click.go({ quoteId: id }) : dispatch(linkOpened({ url }))),
    click.isBusy,
  );

  const checked = t('prices.checked', { when: useAgo(fetchedAt).toLowerCase() });
  const isOld = useNow() - Date.parse(fetchedAt) > FRESH_FOR_MS;
  const best = quote.best && t('prices.best');
  const bestNet = isUpset && quote.bestAfterCashback && t('prices.bestAfterCashback');
  const net =
    quote.earnsCashback && t('prices.afterCashback', { price: rupees(quote.priceAfterCashback) });
  const { liveOffers: count = 0, giftCard } = saving ?? {};

  return (
    <View style={styles.card}>
      <Group>
        <Row
          label={spoken(merchant.name, rupees(price), best, net, bestNet, checked)}
          leading={<BrandMark brand={merchant} />}
          cue="external-link"
          {...guard}
        >
          <Text>{merchant.name}</Text>
          <Text variant="section">{rupees(price)}</Text>
          {net && (
            <Text variant="label" color="good">
              {net}
            </Text>
          )}
          <View style={styles.tags}>
            {best && <Tag tone="good" icon="award" text={best} />}
            {bestNet && <Tag tone="good" icon="trending-down" text={bestNet} />}
            <Tag
              tone={isOld ? 'waiting' : 'muted'}
              icon={isOld ? 'clock' : undefined}
              text={checked}
            />
          </View>
        </Row>
        {(count > 0 || quote.earnsCashback) && (
          <TextRow
            icon="tag"
            title={[
              count > 0 && t('home.offerCount', { count, number: number(count) }),
              quote.earnsCashback && t('cashback.terms'),
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => navigation.navigate('Brand', { id: merchant.id })}
          />
        )}
        {giftCard && (
          <TextRow
            icon="gift"
            title={t('prices.giftCard', { rate: percent(giftCard.discountPct) })}
            onPress={() => navigation.navigate('GiftCard', { id: giftCard.productId })}
          />
        )}
      </Group>
      {click.notice}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
