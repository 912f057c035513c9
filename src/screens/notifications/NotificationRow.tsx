import { View } from 'react-native';
import type { Notification } from '../../../contract/notifications';
import type { NotificationType } from '../../../contract/notifications.rules';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { radius, size } from '../../components/theme';
import { useAgo } from '../../components/useAgo';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { spoken } from '../../utils/format';

const ICONS: Record<NotificationType, IconName> = {
  transaction: 'credit-card',
  deal: 'tag',
  nearby: 'map-pin',
  dining: 'coffee',
  reward: 'award',
  news: 'briefcase',
  mention: 'at-sign',
  comment: 'message-circle',
  ad_interest: 'shopping-bag',
};

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}) {
  const styles = useStyles();
  const { t } = useWords();
  const { type, title, readAt, createdAt } = notification;
  const when = useAgo(createdAt);
  const isNew = readAt === null;
  // A newer server may have a type that this version lacks.
  const icon = type in ICONS ? ICONS[type] : 'bell';
  return (
    <Row
      label={spoken(title, isNew && t('inbox.unread'), when)}
      onPress={onPress}
      leading={
        <View style={[styles.disc, isNew && styles.new]}>
          <Icon name={icon} color={isNew ? 'inverse' : 'muted'} />
        </View>
      }
    >
      <Text style={isNew && styles.bold}>{title}</Text>
      <Text variant="detail" color="muted">
        {isNew ? `${t('inbox.unread')} · ${when}` : when}
      </Text>
    </Row>
  );
}

const useStyles = themed(colors => ({
  disc: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  new: { backgroundColor: colors.tintSolid },
  bold: { fontWeight: '600' },
}));
