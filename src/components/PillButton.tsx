import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { pill, space } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './useTheme';
import { useWords } from './useWords';

interface Props {
  icon: IconName;
  text: string;
  /** What a screen reader says, where the text alone is not enough. */
  label?: string;
  /** Shown after the text, unless it is zero. */
  count?: number;
  onPress: () => void;
}

export function PillButton({ icon, count, onPress, ...props }: Props) {
  const { number } = useWords();
  const text = count ? `${props.text} · ${number(count)}` : props.text;
  return (
    <Touchable label={props.label ?? text} onPress={onPress} style={{ maxWidth: '100%' }}>
      <View style={pill(useColors())}>
        <Icon name={icon} size={space.l} />
        <Text variant="label" color="tint">
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

export const Pills = ({ children }: { children: ReactNode }) => (
  <View style={styles.pills}>{children}</View>
);

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, marginTop: space.xs },
});
