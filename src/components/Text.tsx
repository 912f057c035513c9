import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { OWN_TEXT_SCALE, useTextScale } from '../services/accessibility';
import { type, type Color, type Variant } from './theme';
import { useColors } from './useTheme';

export function textStyle(variant: Variant): TextStyle {
  const { fontSize, lineHeight, fontWeight, maxScale } = type[variant];
  const scale = Math.min(OWN_TEXT_SCALE, maxScale);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale, fontWeight };
}

/** Whether text is so large that things side by side must stack instead. */
export const useLargeText = () => useTextScale() > 1.25;

interface Props extends TextProps {
  variant?: Variant;
  color?: Color;
  centered?: boolean;
  heading?: 1 | 2;
}

export function Text({
  variant = 'body',
  color = 'ink',
  centered,
  heading,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={type[variant].maxScale}
      style={[
        textStyle(variant),
        { color: colors[color], flexShrink: 1, maxWidth: '100%' },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
    />
  );
}
