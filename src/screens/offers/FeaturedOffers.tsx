import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { OfferSummary } from '../../../contract/offers';
import { BrandMark } from '../../components/BrandMark';
import { Photo } from '../../components/Photo';
import { Strip } from '../../components/Strip';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useExclusiveMark } from '../../components/useExclusiveMark';
import { useColors } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { useNow } from '../../redux/hooks';
import { useTextScale } from '../../services/accessibility';
import { offerHasExpired } from '../../utils/expiry';
import { spoken } from '../../utils/format';

const MOST_SHOWN = 8;
const WIDTH = 316;
const PICTURE = 120;
/** The next card shows by this much, which says that there is one. */
const PEEK = 40;
/** Beside the picture, the words need this much. Without it they stand below. */
const WORDS = 140;

function Card({ offer }: { offer: OfferSummary }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const exclusive = useExclusiveMark(offer);
  const colors = useColors();
  const scale = useTextScale();
  const width = Math.min(WIDTH * scale, useWindowDimensions().width - space.l - PEEK);
  const isStacked = width - PICTURE < WORDS * scale;
  const { id, merchant, discountText, title, imageUrl } = offer;
  const picture = isStacked ? styles.above : styles.beside;
  return (
    <Touchable
      label={spoken(t('offer.featured'), merchant.name, discountText, title, exclusive)}
      isSummary
      onPress={() => navigation.navigate('Offer', { id })}
      style={[
        styles.card,
        {
          width,
          flexDirection: isStacked ? 'column' : 'row-reverse',
          backgroundColor: colors.tintSolid,
        },
      ]}
    >
      {imageUrl ? (
        <Photo url={imageUrl} style={picture} />
      ) : (
        <View style={[picture, styles.mark]}>
          <BrandMark brand={merchant} large />
        </View>
      )}
      <View style={[styles.words, !isStacked && styles.rest]}>
        <Text variant="tag" color="inverse">{`${t('offer.featured')} · ${merchant.name}`}</Text>
        <Text variant="section" color="inverse">
          {discountText}
        </Text>
        <Text variant="detail" color="inverse" numberOfLines={2}>
          {title}
        </Text>
        {exclusive && <Tag tone="tint" text={exclusive} />}
      </View>
    </Touchable>
  );
}

export function FeaturedOffers({ offers = [] }: { offers: OfferSummary[] | undefined }) {
  const now = useNow();
  const live = offers.filter(offer => !offerHasExpired(offer, now)).slice(0, MOST_SHOWN);
  return (
    live.length > 0 && (
      <Strip>
        {live.map(offer => (
          <Card key={offer.id} offer={offer} />
        ))}
      </Strip>
    )
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'stretch',
    justifyContent: 'flex-start',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  beside: { width: PICTURE },
  above: { height: PICTURE },
  mark: { alignItems: 'center', justifyContent: 'center' },
  words: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: space.xs / 2,
    padding: space.m,
  },
  rest: { flex: 1 },
});
