import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useUnread } from '../redux/notifications/endpoints';
import { spoken } from '../utils/format';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space } from './theme';
import { Touchable } from './Touchable';
import { themed } from './useTheme';
import { useWords } from './useWords';

const MAX_SHOWN = 99;

export function Bell() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useWords();
  const count = useUnread().data?.unread ?? 0;
  return (
    <Touchable
      label={spoken(t('inbox.title'), count > 0 && t('inbox.unreadCount', { count }))}
      onPress={() => navigation.navigate('Notifications')}
      style={styles.bell}
    >
      <Icon name="bell" size={space.xl} />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tag" color="inverse" allowFontScaling={false} style={styles.count}>
            {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themed(colors => ({
  bell: { alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: 2,
    end: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.badSolid,
  },
  count: { fontSize: 12, lineHeight: 20 },
}));
