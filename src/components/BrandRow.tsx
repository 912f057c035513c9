import { useNavigation } from '@react-navigation/native';
import type { RankedMerchant } from '../../contract/offers';
import { spoken } from '../utils/format';
import { BrandMark } from './BrandMark';
import { Row } from './Row';
import { Text } from './Text';
import { useWords } from './useWords';

/** A brand with its cashback or, where it gives none, its number of offers. */
export function BrandRow({ brand }: { brand: RankedMerchant }) {
  const navigation = useNavigation();
  const { t, number, percent } = useWords();
  const { id, name, cashbackRatePct: ratePct, liveOffers: count } = brand;
  const detail =
    ratePct === null
      ? t('home.offerCount', { count, number: number(count) })
      : t('cashback.rate', { rate: percent(ratePct) });
  return (
    <Row
      label={spoken(name, detail)}
      leading={<BrandMark brand={brand} />}
      onPress={() => navigation.navigate('Brand', { id })}
    >
      <Text variant="strong">{name}</Text>
      <Text variant="label" color={ratePct === null ? 'muted' : 'good'}>
        {detail}
      </Text>
    </Row>
  );
}
