import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather/static';
import { useTextScale } from '../services/accessibility';
import { size as sizes, type Color } from './theme';
import { useColors } from './useTheme';

export type IconName = FeatherIconName;

const MAX_SCALE = 1.4;

interface Props {
  name: IconName;
  color?: Color;
  size?: number;
  /** Without it the icon is decoration, and the words beside it carry the meaning. */
  label?: string;
}

export function Icon({ name, color = 'tint', size = sizes.icon, label }: Props) {
  const colors = useColors();
  const scale = Math.min(useTextScale(), MAX_SCALE);
  const meaning = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return <Feather {...meaning} name={name} size={size * scale} color={colors[color]} />;
}
