import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../redux/hooks';
import { toastHidden } from '../redux/toast/slice';
import { Text } from './Text';
import { radius, space } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { themed } from './useTheme';
import { useWords } from './useWords';

const SHOWN_MS = 4000;

/** At the top, where it covers neither a screen's button nor the keyboard. Taps pass through it. */
export function Toast() {
  const styles = useStyles();
  const { t } = useWords();
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();
  const { message, values, serial } = useAppSelector(state => state.toast);
  const text = message && t(message as string, message, values ?? {});
  useAnnouncement(text, serial);
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => dispatch(toastHidden()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, message, serial]);

  if (!text) return null;
  return (
    <View style={[styles.place, { top: top + space.s }]}>
      <View testID="toast" style={styles.toast}>
        <Text variant="label" color="inverse" centered>
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themed(colors => ({
  place: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
  },
}));
