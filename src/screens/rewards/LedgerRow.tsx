import { StyleSheet } from 'react-native';
import { pointsInRupees } from '../../../contract/points';
import type { LedgerEntry } from '../../../contract/rewards';
import { BrandMark } from '../../components/BrandMark';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useWords } from '../../components/useWords';
import { spoken } from '../../utils/format';

const STATUS_LOOKS = {
  pending: { tone: 'waiting', icon: 'clock' },
  confirmed: { tone: 'good', icon: 'check' },
  rejected: { tone: 'bad', icon: 'x' },
} as const;

export function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const { t, day, number, percent, points, rupees } = useWords();
  const brand = entry.merchant ?? { name: entry.brand ?? '' };
  const isEarned = entry.type === 'earn';
  const size = Math.abs(entry.points);
  const sign = isEarned ? '+' : '−';
  const sum = isEarned
    ? t('rewards.order', {
        amount: rupees(entry.orderAmount ?? 0),
        rate: percent(entry.cashbackRatePct ?? 0),
      })
    : t('rewards.card', { amount: rupees(pointsInRupees(size)) });
  const status = t(`status.${entry.status}`);

  return (
    <Row
      label={spoken(brand.name, sum, day(entry.createdAt), sign + points(size), status)}
      leading={<BrandMark brand={brand} />}
      trailing={
        <>
          <Text variant="strong" style={entry.status === 'rejected' && styles.void}>
            {sign + number(size)}
          </Text>
          <Tag text={status} {...STATUS_LOOKS[entry.status]} />
        </>
      }
    >
      <Text variant="strong">{brand.name}</Text>
      <Text variant="detail">{sum}</Text>
      <Text variant="detail" color="muted">
        {day(entry.createdAt)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ void: { textDecorationLine: 'line-through' } });
