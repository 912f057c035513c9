import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { pill, space } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './useTheme';

interface Props {
  icon: IconName;
  text: string;
  /** What a screen reader says, where the text alone is not enough. */
  label?: string;
  onPress: () => void;
}

export function PillButton({ icon, text, label = text, onPress }: Props) {
  return (
    <Touchable label={label} onPress={onPress} style={{ maxWidth: '100%' }}>
      <View style={pill(useColors())}>
        <Icon name={icon} size={space.l} />
        <Text variant="label" color="tint">
          {text}
        </Text>
      </View>
    </Touchable>
  );
}
