import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { radius, size, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { useTextScale } from '../../services/accessibility';

const PARTS = [
  ['GiftCards', 'gift', 'home.giftCards'],
  ['Prices', 'tag', 'prices.title'],
  ['Dining', 'coffee', 'dining.title'],
  ['Ads', 'package', 'ads.title'],
  ['Work', 'briefcase', 'work.title'],
] as const;

/** The longest word of any name fits in this. */
const NARROWEST = 70;

/** The parts of the app that have no tab. They share the width, and scroll where it is too little. */
export function Shortcuts() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useWords();
  const share = (useWindowDimensions().width - 2 * space.l) / PARTS.length;
  const width = Math.max(share, NARROWEST * useTextScale());
  return (
    <Strip>
      <View style={styles.tiles}>
        {PARTS.map(([screen, icon, name]) => (
          <Touchable
            key={screen}
            label={t(name)}
            onPress={() => navigation.navigate(screen)}
            style={[styles.tile, { width }]}
          >
            <View style={styles.icon}>
              <Icon name={icon} />
            </View>
            <Text variant="tab" centered>
              {t(name)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Strip>
  );
}

const useStyles = themed(colors => ({
  tiles: { flexDirection: 'row', alignItems: 'flex-start' },
  tile: { alignItems: 'center', gap: space.xs },
  icon: {
    width: size.control,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.group,
    backgroundColor: colors.tintWash,
  },
}));
