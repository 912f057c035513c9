import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Bell } from '../../components/Bell';
import { BrandMark } from '../../components/BrandMark';
import { PillButton } from '../../components/PillButton';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useWords } from '../../components/useWords';
import { useAppSelector } from '../../redux/hooks';

/** Whose perks these are, and what the reader has to spend. */
export function Masthead({ balance }: { balance: number | undefined }) {
  const navigation = useNavigation();
  const { t, points } = useWords();
  const company = useAppSelector(state => state.session.user?.company);
  return (
    <View style={styles.masthead}>
      <View style={styles.employer}>
        {company && <BrandMark brand={company} />}
        <View style={styles.names}>
          <Text variant="section" heading={1}>
            {t('home.title')}
          </Text>
          <Text variant="detail" color="muted">
            {company?.name}
          </Text>
        </View>
      </View>
      <View style={styles.own}>
        {balance !== undefined && (
          <PillButton
            icon="star"
            text={points(balance)}
            label={t('home.balance', { points: points(balance) })}
            onPress={() => navigation.navigate('Tabs', { screen: 'Rewards' })}
          />
        )}
        <Bell />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.xs,
  },
  employer: { flexDirection: 'row', alignItems: 'center', gap: space.s, maxWidth: '100%' },
  names: { flexShrink: 1 },
  own: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%' },
});
