import { StyleSheet, View } from 'react-native';
import type { Failure } from '../services/failure';
import { Icon, type IconName } from './Icon';
import { Text, useLargeText } from './Text';
import { radius, space, WASHES, type Tone } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useColors } from './useTheme';
import { useWords } from './useWords';

/** Without `onPress`, it is under way. */
interface Action {
  label: string;
  onPress?: () => void;
}

interface Props {
  tone: Tone;
  icon: IconName;
  text: string;
  hint?: string;
  action?: Action;
  otherAction?: Action;
}

function NoticeAction(action: Action) {
  return (
    <Touchable {...action} disabled={!action.onPress}>
      <Text variant="label" color={action.onPress ? 'tint' : 'muted'}>
        {action.label}
      </Text>
    </Touchable>
  );
}

export function Notice({ tone, icon, text, hint, action, otherAction }: Props) {
  const colors = useColors();
  const direction = useLargeText() ? 'column' : 'row';
  return (
    <View
      style={[styles.notice, { backgroundColor: colors[WASHES[tone]], flexDirection: direction }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.words}>
        <Text variant="label" color={tone}>
          {text}
        </Text>
        {hint && <Text variant="detail">{hint}</Text>}
        {action && (
          <View style={styles.actions}>
            <NoticeAction {...action} />
            {otherAction && <NoticeAction {...otherAction} />}
          </View>
        )}
      </View>
    </View>
  );
}

/** A notice of something that has just happened, which a screen reader also says. */
export function News(props: Props) {
  useAnnouncement(props.text);
  return <Notice {...props} />;
}

/** It stands in place of a control that an admin cannot use. */
export function ReadOnlyNotice() {
  const { t } = useWords();
  return (
    <Notice tone="muted" icon="eye" text={t('error.read_only')} hint={t('role.readOnlyHint')} />
  );
}

/** Why a write failed. Being offline is left to the banner and the toast. */
export function FailureNotice({
  failure,
  title,
}: {
  failure: Failure | undefined;
  title?: string;
}) {
  const words = useWords();
  const cause = failure && failure.kind !== 'offline' ? words.failure(failure) : undefined;
  if (!cause) return null;
  return <News tone="bad" icon="alert-circle" text={title ?? cause} hint={title && cause} />;
}

const styles = StyleSheet.create({
  notice: { gap: space.m, padding: space.m, borderRadius: radius.group },
  words: { flexShrink: 1, gap: space.xs / 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, marginBottom: -space.m },
});
