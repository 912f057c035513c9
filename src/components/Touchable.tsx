import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { READS_ROWS_ITSELF } from '../services/accessibility';
import { size } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  /** What a screen reader says. */
  label: string;
  /** The label only strings together the several texts inside. */
  isSummary?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The one way to make something tappable: named, big enough for a thumb, and dimmed when pressed. */
export function Touchable({ label, isSummary, role = 'button', style, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={isSummary && READS_ROWS_ITSELF ? undefined : label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
