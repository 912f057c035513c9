import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Visit } from '../../../contract/cashback';
import { BrandMark } from '../../components/BrandMark';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAgo } from '../../components/useAgo';
import { useWords } from '../../components/useWords';
import { useNow } from '../../redux/hooks';
import { spoken } from '../../utils/format';
import { visitState } from '../../utils/visits';

export const VISIT_LOOKS = {
  waiting: { tone: 'waiting', icon: 'clock' },
  claimable: { tone: 'muted', icon: 'help-circle' },
  closed: { tone: 'muted', icon: 'minus-circle' },
  tracked: { tone: 'good', icon: 'check' },
  open: { tone: 'waiting', icon: 'inbox' },
  approved: { tone: 'good', icon: 'check' },
  rejected: { tone: 'bad', icon: 'x' },
} as const;

export function VisitRow({ visit }: { visit: Visit }) {
  const navigation = useNavigation();
  const { t, percent } = useWords();
  const { id, merchant, createdAt, cashbackRatePct } = visit;
  const state = visitState(visit, useNow());
  const detail = `${useAgo(createdAt)} · ${percent(cashbackRatePct)}`;
  return (
    <Row
      label={spoken(merchant.name, detail, t(`visit.${state}`))}
      leading={<BrandMark brand={merchant} />}
      onPress={() => navigation.navigate('Visit', { id })}
    >
      <Text variant="strong">{merchant.name}</Text>
      <Text variant="detail" color="muted">
        {detail}
      </Text>
      <View style={styles.state}>
        <Tag {...VISIT_LOOKS[state]} text={t(`visit.${state}`)} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ state: { alignItems: 'flex-start' } });
