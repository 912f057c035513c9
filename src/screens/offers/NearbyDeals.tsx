import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { NearbyOffer } from '../../../contract/offers';
import type { Position } from '../../../contract/places.rules';
import { BrandMark } from '../../components/BrandMark';
import { IconButton } from '../../components/Button';
import { SectionTitle } from '../../components/Group';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { useNow } from '../../redux/hooks';
import { useNearbyOffers } from '../../redux/offers/endpoints';
import { offerHasExpired } from '../../utils/expiry';
import { spoken } from '../../utils/format';

const MOST_SHOWN = 8;

function Card({ offer: { id, merchant, discountText, distanceM } }: { offer: NearbyOffer }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { distance } = useWords();
  return (
    <Touchable
      label={spoken(discountText, merchant.name, distance(distanceM))}
      isSummary
      onPress={() => navigation.navigate('Offer', { id })}
      style={styles.card}
    >
      <BrandMark brand={merchant} />
      <View style={styles.words}>
        <Text variant="strong">{discountText}</Text>
        <Text variant="detail" color="muted">{`${merchant.name} · ${distance(distanceM)}`}</Text>
      </View>
    </Touchable>
  );
}

/** On Home, where there are any. */
export function NearbyDeals({ position }: { position: Position }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useWords();
  const now = useNow();
  const offers =
    useNearbyOffers(position).data?.filter(offer => !offerHasExpired(offer, now)) ?? [];
  if (offers.length === 0) return null;
  return (
    <View>
      <View style={styles.heading}>
        <SectionTitle>{t('nearby.title')}</SectionTitle>
        <IconButton
          label={t('nearby.all')}
          icon="arrow-right"
          onPress={() => navigation.navigate('Nearby')}
        />
      </View>
      <Strip>
        {offers.slice(0, MOST_SHOWN).map(offer => (
          <Card key={offer.id} offer={offer} />
        ))}
      </Strip>
    </View>
  );
}

const useStyles = themed(colors => ({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  card: {
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderRadius: radius.group,
    backgroundColor: colors.surface,
  },
  words: { flexShrink: 1 },
}));
