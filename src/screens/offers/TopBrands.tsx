import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { RankedMerchant } from '../../../contract/offers';
import { BrandMark } from '../../components/BrandMark';
import { IconButton } from '../../components/Button';
import { SectionTitle } from '../../components/Group';
import { Text } from '../../components/Text';
import { size, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useWords } from '../../components/useWords';
import { useTextScale } from '../../services/accessibility';
import { Pages } from '../../services/pages';
import { spoken } from '../../utils/format';

const MOST_BRANDS = 12;
const TILE_WIDTH = 84;

interface TileProps {
  brand: RankedMerchant;
  width: number;
  isShown: boolean;
  onPress: () => void;
}

function Tile({ brand, width, isShown, onPress }: TileProps) {
  const { t, percent } = useWords();
  const rate =
    brand.cashbackRatePct !== null &&
    t('cashback.rateShort', { rate: percent(brand.cashbackRatePct) });
  return (
    <Touchable
      label={spoken(brand.name, rate)}
      isSummary
      tabIndex={isShown ? 0 : -1}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <BrandMark brand={brand} />
      <Text variant="tag" centered numberOfLines={3} style={styles.name}>
        {brand.name}
      </Text>
      {rate && (
        <Text variant="tag" color="good" centered>
          {rate}
        </Text>
      )}
    </Touchable>
  );
}

/** The carousel hides all but its current slide from screen readers, so a slide is a whole page. */
export function TopBrands({ brands }: { brands: RankedMerchant[] }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * space.l);
  const [height, setHeight] = useState(size.mark + size.target);
  const [wanted, setPage] = useState(0);

  // A tile travels with the pointer, so in a browser the end of a drag is also a click on it.
  const [isMoving, setMoving] = useState(false);
  const open = (id: string) => {
    if (!isMoving) navigation.navigate('Brand', { id });
  };

  const perPage = Math.max(2, Math.floor(width / (TILE_WIDTH * useTextScale())));
  const top = brands.slice(0, MOST_BRANDS);
  const pages = Array.from({ length: Math.ceil(top.length / perPage) }, (_, page) =>
    top.slice(page * perPage, (page + 1) * perPage),
  );
  const current = Math.min(wanted, pages.length - 1);

  return (
    <View
      onStartShouldSetResponderCapture={() => {
        setMoving(false);
        return false;
      }}
      onLayout={({ nativeEvent }) => setWidth(known => nativeEvent.layout.width || known)}
    >
      <View style={styles.heading}>
        <SectionTitle>{t('home.topBrands')}</SectionTitle>
        {pages.length > 1 && (
          <View style={styles.page}>
            <IconButton
              label={t('home.previousBrands')}
              icon="chevron-left"
              disabled={current === 0}
              onPress={() => setPage(current - 1)}
            />
            <IconButton
              label={t('home.nextBrands')}
              icon="chevron-right"
              disabled={current === pages.length - 1}
              onPress={() => setPage(current + 1)}
            />
          </View>
        )}
      </View>
      <Pages
        current={current}
        size={{ width, height }}
        onMove={() => setMoving(true)}
        onSettle={page => {
          setPage(page);
          setMoving(false);
        }}
        pages={pages.map((some, index) => (
          <View
            key={index}
            style={styles.page}
            onLayout={({ nativeEvent }) =>
              setHeight(known => Math.max(known, nativeEvent.layout.height))
            }
          >
            {some.map(brand => (
              <Tile
                key={brand.id}
                brand={brand}
                width={width / perPage}
                isShown={index === current}
                onPress={() => open(brand.id)}
              />
            ))}
          </View>
        ))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  page: { flexDirection: 'row', alignItems: 'flex-start' },
  tile: { alignItems: 'center', paddingTop: space.xs, paddingHorizontal: space.xs / 2 },
  name: { marginTop: space.s },
});
