import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, size, space, type Color } from './theme';
import { Touchable } from './Touchable';
import { useTapGuard } from './useTapGuard';
import { useColors } from './useTheme';

const LOOKS = {
  primary: { ground: 'tintSolid', ink: 'inverse' },
  secondary: { ground: 'tintWash', ink: 'tint' },
  danger: { ground: 'badSolid', ink: 'inverse' },
  disabled: { ground: 'fill', ink: 'muted' },
} as const;

interface Props {
  label: string;
  onPress?: () => void;
  look?: 'primary' | 'secondary' | 'danger';
  disabled?: boolean;
  isBusy?: boolean;
}

export function Button({ label, onPress, look = 'primary', disabled, isBusy }: Props) {
  const colors = useColors();
  const guard = useTapGuard(onPress, isBusy);
  const { ground, ink } = LOOKS[disabled && !isBusy ? 'disabled' : look];
  return (
    <Touchable
      label={label}
      onPress={guard.onPress}
      disabled={Boolean(disabled) || guard.disabled}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[ground] }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      <Text variant="strong" color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
  color?: Color;
}

export function IconButton({ icon, color = 'tint', ...rest }: IconButtonProps) {
  return (
    <Touchable style={styles.icon} {...rest}>
      <Icon name={icon} size={space.xl} color={rest.disabled ? 'outline' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.group,
  },
  icon: { alignItems: 'center' },
});
