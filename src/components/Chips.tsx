import { View } from 'react-native';
import { Icon } from './Icon';
import { Strip } from './Strip';
import { Text } from './Text';
import { pill, space } from './theme';
import { Touchable } from './Touchable';
import { themed } from './useTheme';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selected: Value;
  onSelect: (value: Value) => void;
  /** All are in view, on as many lines as that takes. */
  isWrapped?: boolean;
}

export function Chips<Value extends string>({
  label,
  options,
  selected,
  onSelect,
  isWrapped,
}: Props<Value>) {
  const styles = useStyles();
  const chips = (
    <View role="radiogroup" aria-label={label} style={isWrapped ? styles.wrapped : styles.chips}>
      {options.map(option => {
        const isOn = option.value === selected;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isOn}
            label={option.label}
            onPress={() => onSelect(option.value)}
          >
            <View style={[styles.pill, isOn && styles.on]}>
              {isOn && <Icon name="check" color="inverse" size={space.l} />}
              <Text variant="label" color={isOn ? 'inverse' : 'ink'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (isWrapped) return chips;
  return <Strip>{chips}</Strip>;
}

const useStyles = themed(colors => ({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  chips: { flexDirection: 'row', gap: space.s },
  pill: pill(colors),
  on: { backgroundColor: colors.tintSolid },
}));
