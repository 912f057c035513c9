import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../redux/hooks';
import { Icon } from './Icon';
import { Text } from './Text';
import { space } from './theme';
import { Touchable } from './Touchable';
import { InFrontContext } from './useTapGuard';
import { themed } from './useTheme';
import { useWords } from './useWords';

function OfflineBanner() {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <View style={styles.banner}>
      <Icon name="wifi-off" color="waiting" size={space.l} />
      <Text variant="label" color="waiting">
        {t('error.offline')}
      </Text>
    </View>
  );
}

function BackButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useWords();
  return (
    <Touchable label={t('common.back')} onPress={() => navigation.goBack()} style={styles.back}>
      <Icon name="chevron-left" size={space.xl} />
      <Text color="tint">{t('common.back')}</Text>
    </Touchable>
  );
}

/** A first screen has no way back. A tab also has the tab bar between it and the home bar. */
export type Place = 'tab' | 'first' | 'pushed';

interface Props {
  place?: Place;
  children: ReactNode;
}

/** The frame of every screen. It keeps content clear of the phone's own bars. */
export function Screen({ place = 'pushed', children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isInFront = useIsFocused();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: place === 'tab' ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, padding]}>
      {!isOnline && <OfflineBanner />}
      {place === 'pushed' ? <BackButton /> : <View style={styles.lead} />}
      <InFrontContext value={isInFront}>{children}</InFrontContext>
    </View>
  );
}

export function Title({ children, detail }: { children: string; detail?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.title}>
      <Text variant="title" heading={1}>
        {children}
      </Text>
      {detail && <Text color="muted">{detail}</Text>}
    </View>
  );
}

const useStyles = themed(colors => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.s,
    backgroundColor: colors.waitingWash,
  },
  back: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.s,
    paddingEnd: space.l,
  },
  lead: { height: space.m },
  title: { flexShrink: 1, gap: space.xs / 2 },
}));
