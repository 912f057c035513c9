import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { OfferSummary } from '../../contract/offers';
import { spoken } from '../utils/format';
import { BrandMark } from './BrandMark';
import { Row } from './Row';
import { Tag } from './Tag';
import { Text } from './Text';
import { space } from './theme';
import { useExclusiveMark } from './useExclusiveMark';
import { useWords } from './useWords';

export function OfferRow({ offer }: { offer: OfferSummary & { distanceM?: number } }) {
  const navigation = useNavigation();
  const { t, deadline, percent, distance } = useWords();
  const { id, merchant, discountText, title } = offer;
  const where =
    offer.distanceM === undefined
      ? merchant.name
      : `${merchant.name} · ${distance(offer.distanceM)}`;
  const ends = t('offer.ends', { date: deadline(offer.expiresAt) });
  const featured = offer.featured && t('offer.featured');
  const exclusive = useExclusiveMark(offer);
  const cashback =
    offer.earnsCashback &&
    merchant.cashbackRatePct !== null &&
    t('offer.plusCashback', { rate: percent(merchant.cashbackRatePct) });

  return (
    <Row
      label={spoken(where, discountText, title, featured, exclusive, cashback, ends)}
      leading={<BrandMark brand={merchant} />}
      onPress={() => navigation.navigate('Offer', { id })}
    >
      <Text variant="detail" color="muted">
        {where}
      </Text>
      <Text variant="strong">{discountText}</Text>
      <Text variant="detail">{title}</Text>
      <View style={styles.facts}>
        {featured && <Tag tone="waiting" text={featured} />}
        {exclusive && <Tag tone="tint" text={exclusive} />}
        {cashback && <Tag tone="good" text={cashback} />}
        <Text variant="tag" color="muted" style={styles.ends}>
          {ends}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    rowGap: space.xs,
    marginTop: space.xs,
  },
  ends: { fontWeight: '400' },
});
