/** The app's look, as LOOK.md gives it, in Mantine's terms. */
import { createTheme, type CSSVariablesResolver } from '@mantine/core';

export const theme = createTheme({
  defaultRadius: 'md',
  primaryShade: 7,
  headings: { sizes: { h1: { fontSize: '1.75rem' }, h2: { fontSize: '1.15rem' } } },
  colors: {
    // prettier-ignore
    blue: ['#E4EEFD', '#CFE1FC', '#A6C8FA', '#86B8FF', '#70ADFF', '#3D86F0', '#1668E3', '#0059D6', '#004CB8', '#003E96'],
  },
});

export type Tone = 'good' | 'waiting' | 'bad' | 'muted';

type Tones = Record<Tone, [ink: string, wash: string]>;

function palette(ground: string, surface: string, ink: string, tint: string, tones: Tones) {
  return {
    '--ground': ground,
    '--mantine-color-body': surface,
    '--mantine-color-text': ink,
    '--mantine-color-anchor': tint,
    '--mantine-color-dimmed': tones.muted[0],
    '--mantine-color-placeholder': tones.muted[0],
    '--mantine-color-error': tones.bad[0],
    ...Object.fromEntries(
      Object.entries(tones).flatMap(([tone, [color, wash]]) => [
        [`--${tone}`, color],
        [`--${tone}-wash`, wash],
      ]),
    ),
  };
}

export const cssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: palette('#F2F2F7', '#FFFFFF', '#111114', '#0059D6', {
    good: ['#13693A', '#E3F4E9'],
    waiting: ['#7A4B00', '#FDF0D5'],
    bad: ['#B3261E', '#FCE9E7'],
    muted: ['#5C5E66', '#E3E3E9'],
  }),
  dark: palette('#000000', '#1C1C1E', '#F5F5F7', '#70ADFF', {
    good: ['#66D38F', '#0F2E1C'],
    waiting: ['#F5C060', '#33260A'],
    bad: ['#FF9088', '#3D1512'],
    muted: ['#A8AAB3', '#2C2C30'],
  }),
});

export const toned = (tone: Tone) => ({ c: `var(--${tone})`, bg: `var(--${tone}-wash)` });
