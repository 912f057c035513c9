import { StyleSheet, View } from 'react-native';
import type { Failure } from '../services/failure';
import { Icon, type IconName } from './Icon';
import { Text, useLargeText } from './Text';
import { radius, space, washes, type Tone } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useWords } from './useWords';

interface Props {
  tone: Tone;
  icon: IconName;
  text: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, icon, text, hint, action }: Props) {
  const direction = useLargeText() ? 'column' : 'row';
  return (
    <View style={[styles.notice, { backgroundColor: washes[tone], flexDirection: direction }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.words}>
        <Text variant="label" color={tone}>
          {text}
        </Text>
        {hint && <Text variant="detail">{hint}</Text>}
        {action && (
          <Touchable {...action} style={styles.action}>
            <Text variant="label" color="tint">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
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
  useAnnouncement(cause && (title ?? cause));
  if (!cause) return null;
  return <Notice tone="bad" icon="alert-circle" text={title ?? cause} hint={title && cause} />;
}

const styles = StyleSheet.create({
  notice: { gap: space.m, padding: space.m, borderRadius: radius.group },
  words: { flexShrink: 1, gap: space.xs / 2 },
  action: { alignSelf: 'flex-start', marginBottom: -space.m },
});
