import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, space, washes, type Tone } from './theme';

export function Tag({ text, tone, icon }: { text: string; tone: Tone; icon?: IconName }) {
  return (
    <View style={[styles.tag, { backgroundColor: washes[tone] }]}>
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
