import { StyleSheet, View } from 'react-native';
import CheckBox from 'react-native-check-box';
import { Icon } from './Icon';
import { Text } from './Text';
import { space } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
}

/** The library's box has no role, label or keys, so it is only the picture in a control that has. */
export function CheckRow({ label, isChecked, onToggle }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={label}
      onPress={onToggle}
      style={styles.row}
    >
      <View aria-hidden style={styles.picture}>
        <CheckBox
          disabled
          isChecked={isChecked}
          onClick={onToggle}
          checkedImage={<Icon name="check-square" />}
          unCheckedImage={<Icon name="square" color="outline" />}
        />
      </View>
      <Text>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.m,
    paddingHorizontal: space.l,
  },
  picture: { pointerEvents: 'none' },
});
