import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text, useLargeText } from '../components/Text';
import { radius, space } from '../components/theme';
import { Touchable } from '../components/Touchable';
import { themed } from '../components/useTheme';
import { useWords } from '../components/useWords';
import { tabRoles } from '../services/accessibility';
import type { TabScreens } from '../utils/routes';
import { TABS } from './screens';

/** The stock bar has a fixed height and marks its tab by colour alone. This one grows, and uses a shape. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useWords();
  const isLarge = useLargeText();
  const roles = tabRoles();
  return (
    <View {...roles.bar} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabScreens;
        const isCurrent = index === state.index;
        const color = isCurrent ? 'tint' : 'muted';
        const press = () => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isCurrent) navigation.navigate(name);
        };
        return (
          <Touchable
            key={route.key}
            role={roles.tab}
            testID="tab"
            aria-selected={isCurrent}
            label={t(`tab.${name}`)}
            onPress={press}
            style={[styles.tab, isLarge && styles.padded, isLarge && isCurrent && styles.current]}
          >
            {!isLarge && (
              <View style={[styles.icon, isCurrent && styles.current]}>
                <Icon name={TABS[name].icon} color={color} />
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

const useStyles = themed(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  // Each is as wide as its word, and shares what is left.
  tab: { flexGrow: 1, alignItems: 'center', gap: space.xs / 2, paddingVertical: space.s },
  padded: { paddingHorizontal: space.m },
  icon: { paddingHorizontal: space.m + 2, paddingVertical: space.xs },
  current: { borderRadius: radius.round, backgroundColor: colors.tintWash },
}));
