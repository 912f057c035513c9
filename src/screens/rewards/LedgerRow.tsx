import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { pointsInRupees } from '../../../contract/points';
import type { LedgerEntry } from '../../../contract/rewards';
import { BrandMark } from '../../components/BrandMark';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { size } from '../../components/theme';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { spoken } from '../../utils/format';

export const signOf = (points: number) => (points < 0 ? '−' : '+');

export const STATUS_LOOKS = {
  pending: { tone: 'waiting', icon: 'clock' },
  confirmed: { tone: 'good', icon: 'check' },
  rejected: { tone: 'bad', icon: 'x' },
} as const;

/** What each type of entry is called. One with no brand has an icon in the brand's place. */
export function describeEntry(
  entry: LedgerEntry,
  { t, percent, rupees }: ReturnType<typeof useWords>,
): { title: string; detail?: string; icon?: IconName } {
  const brand = entry.merchant?.name ?? entry.brand;
  switch (entry.type) {
    case 'earn': {
      const order = {
        amount: rupees(entry.orderAmount ?? 0),
        rate: percent(entry.cashbackRatePct ?? 0),
      };
      return { title: brand ?? '', detail: t('rewards.order', order) };
    }
    case 'redeem':
      return {
        title: brand ?? '',
        detail: t(entry.isPartPayment ? 'rewards.towardCard' : 'rewards.card', {
          amount: rupees(pointsInRupees(-entry.points)),
        }),
      };
    case 'reversal': {
      const what = t(entry.points > 0 ? 'rewards.returned' : 'rewards.takenBack');
      return brand ? { title: brand, detail: what } : { title: what, icon: 'corner-up-left' };
    }
    case 'award':
      return { title: t('rewards.award'), icon: 'award' };
    // Also a type that only a newer server knows.
    default:
      return { title: t('rewards.adjustment'), icon: 'sliders' };
  }
}

export function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const words = useWords();
  const { t, day, number, points } = words;
  const { title, detail, icon } = describeEntry(entry, words);
  const count = Math.abs(entry.points);
  const sign = signOf(entry.points);
  const status = t(`status.${entry.status}`);

  return (
    <Row
      label={spoken(
        title,
        detail,
        entry.reason,
        day(entry.createdAt),
        sign + points(count),
        status,
      )}
      onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
      cue={null}
      leading={
        icon ? (
          <View style={styles.mark}>
            <Icon name={icon} color="ink" />
          </View>
        ) : (
          <BrandMark brand={entry.merchant ?? { name: title }} />
        )
      }
      trailing={
        <>
          <Text variant="strong" style={entry.status === 'rejected' && styles.void}>
            {sign + number(count)}
          </Text>
          <Tag text={status} {...STATUS_LOOKS[entry.status]} />
        </>
      }
    >
      <Text variant="strong">{title}</Text>
      {detail && <Text variant="detail">{detail}</Text>}
      {Boolean(entry.reason) && <Text variant="detail">{entry.reason}</Text>}
      <Text variant="detail" color="muted">
        {day(entry.createdAt)}
      </Text>
    </Row>
  );
}

const useStyles = themed(colors => ({
  void: { textDecorationLine: 'line-through' },
  mark: {
    width: size.mark,
    height: size.mark,
    borderRadius: size.mark / 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
}));
