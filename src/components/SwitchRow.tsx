import { View } from 'react-native';
import { Icon } from './Icon';
import { RowText } from './Row';
import { radius, size, space } from './theme';
import { Touchable } from './Touchable';
import { themed } from './useTheme';

const THUMB = 26;

interface Props {
  title: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ title, detail, isOn, onChange }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={title}
      accessibilityHint={detail}
      isSummary
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.words}>
        <RowText title={title} detail={detail} />
      </View>
      <View aria-hidden style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb}>
          {isOn && <Icon name="check" color="tintSolid" size={space.l} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themed(colors => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  words: { flex: 1, gap: space.xs / 2 },
  track: {
    width: 2 * THUMB,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.tintSolid },
  thumb: {
    width: THUMB,
    height: THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.inverse,
  },
}));
