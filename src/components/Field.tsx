import { useState, type ComponentRef, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './Icon';
import { Text, textStyle } from './Text';
import { focusRing, radius, size, space, type, type Variant } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { themed, useColors } from './useTheme';

export type FieldHandle = ComponentRef<typeof TextInput>;

interface Props extends TextInputProps {
  label: string;
  error: string | undefined;
  variant?: Variant;
  /** Where the place says what it is for. A screen reader still says the label. */
  isLabelHidden?: boolean;
  ref?: Ref<FieldHandle>;
}

export function Field({ label, error, variant = 'body', isLabelHidden, style, ...input }: Props) {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const borderColor = isFocused ? colors.tint : error ? colors.bad : colors.outline;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={type[variant].maxScale}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          { fontSize: textStyle(variant).fontSize, borderColor },
          isFocused && focusRing(colors),
          style,
        ]}
        {...input}
      />
      <FieldError error={error} />
    </View>
  );
}

export function FieldError({ error }: Pick<Props, 'error'>) {
  const styles = useStyles();
  useAnnouncement(error);
  if (!error) return null;
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" color="bad" size={space.l} />
      <Text variant="detail" color="bad">
        {error}
      </Text>
    </View>
  );
}

const useStyles = themed(colors => ({
  field: { gap: space.s },
  input: {
    minHeight: size.control,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.group,
    borderWidth: 1,
    backgroundColor: colors.surface,
    color: colors.ink,
  },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.s },
}));
