import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, space, WASHES, type Tone } from './theme';
import { useColors } from './useTheme';

export function Tag({ text, tone, icon }: { text: string; tone: Tone; icon?: IconName }) {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors[WASHES[tone]] }]}>
      {icon && <Icon name={icon} color={tone} size={space.m} />}
      <Text variant="tag" color={tone}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: space.xs / 2,
    borderRadius: radius.small,
  },
});
