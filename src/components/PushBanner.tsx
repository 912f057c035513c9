import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { notificationTapped, pushArrived } from '../redux/notifications/slice';
import type { Push } from '../services/pushTypes';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { themed } from './useTheme';
import { useWords } from './useWords';

const SHOWN_MS = 8000;

/** The system shows no push while the app is in front, so the app does. */
export function PushBanner({ push }: { push: Push }) {
  const styles = useStyles();
  const { t } = useWords();
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();
  const title = push.title ?? t('inbox.title');
  useAnnouncement(title, push);
  useEffect(() => {
    const timer = setTimeout(() => dispatch(pushArrived(undefined)), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, push]);

  return (
    <View style={[styles.banner, { top: top + space.s }]}>
      <Touchable
        label={title}
        onPress={() => dispatch(notificationTapped(push))}
        style={styles.news}
      >
        <Icon name="bell" />
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
      </Touchable>
      <IconButton
        label={t('common.dismiss')}
        icon="x"
        onPress={() => dispatch(pushArrived(undefined))}
      />
    </View>
  );
}

const useStyles = themed(colors => ({
  banner: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  news: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.m,
    padding: space.m,
  },
}));
