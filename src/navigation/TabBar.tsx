import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text, useLargeText } from '../components/Text';
import { colors, radius, space } from '../components/theme';
import { Touchable } from '../components/Touchable';
import { useWords } from '../components/useWords';
import type { TabParams } from '../utils/routes';

const ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home',
  Cashback: 'percent',
  Rewards: 'gift',
  More: 'more-horizontal',
};

/** The stock bar has a fixed height and marks its tab by colour alone. This one grows, and uses a shape. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useWords();
  const isLarge = useLargeText();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isCurrent = index === state.index;
        const color = isCurrent ? 'tint' : 'muted';
        const press = () => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isCurrent) navigation.navigate(name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isCurrent}
            label={t(`tab.${name}`)}
            onPress={press}
            style={[styles.tab, isLarge && styles.half, isLarge && isCurrent && styles.current]}
          >
            {!isLarge && (
              <View style={[styles.icon, isCurrent && styles.current]}>
                <Icon name={ICONS[name]} color={color} />
              </View>
            )}
            <Text variant="tab" color={color} centered>
              {t(`tab.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tab: { width: '25%', alignItems: 'center', gap: space.xs / 2, paddingVertical: space.s },
  half: { width: '50%' },
  icon: { paddingHorizontal: space.l, paddingVertical: space.xs },
  current: { borderRadius: radius.round, backgroundColor: colors.tintWash },
});
