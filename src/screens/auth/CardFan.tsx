import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { space } from '../../components/theme';
import { themed, useColors } from '../../components/useTheme';

const CARD = { width: 132, height: 88 };

const CARDS = [
  { icon: 'tag', color: 'badSolid', x: -72, y: 12, turn: '-14deg' },
  { icon: 'percent', color: 'goodSolid', x: 72, y: 12, turn: '14deg' },
  { icon: 'gift', color: 'tintSolid', x: 0, y: -6, turn: '0deg' },
] as const;

/** Offers, cashback and gift cards, as a hand of three cards. */
export function CardFan() {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.fan}>
      {CARDS.map(({ icon, color, x, y, turn }) => (
        <Panel
          key={icon}
          color={colors[color]}
          style={[
            styles.card,
            { alignItems: x < 0 ? 'flex-start' : x > 0 ? 'flex-end' : 'center' },
            { transform: [{ translateX: x }, { translateY: y }, { rotate: turn }] },
          ]}
        >
          <Icon name={icon} color="inverse" size={x === 0 ? space.xxl + space.s : space.xl} />
        </Panel>
      ))}
    </View>
  );
}

const useStyles = themed(colors => ({
  fan: { height: CARD.height * 2, alignItems: 'center', justifyContent: 'center' },
  card: {
    ...CARD,
    position: 'absolute',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.ground,
  },
}));
