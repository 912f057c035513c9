/** Every colour, size and type style. LOOK.md says what they are for. */

const light = {
  ground: '#F2F2F7',
  surface: '#FFFFFF',
  fill: '#E3E3E9',
  line: '#DCDCE2',
  outline: '#83858E',
  ink: '#111114',
  muted: '#5C5E66',
  inverse: '#FFFFFF',
  sheen: '#FFFFFF1A',
  shade: '#00000099',
  toast: '#111114',
  logoGround: '#FFFFFF',
  bars: '#000000',
  scrim: '#00000080',
  tint: '#0059D6',
  tintWash: '#E4EEFD',
  tintSolid: '#0059D6',
  good: '#13693A',
  goodWash: '#E3F4E9',
  goodSolid: '#13693A',
  waiting: '#7A4B00',
  waitingWash: '#FDF0D5',
  bad: '#B3261E',
  badWash: '#FCE9E7',
  badSolid: '#B3261E',
};

export type Palette = typeof light;
export type Color = keyof Palette;

const dark: Palette = {
  ground: '#000000',
  surface: '#1C1C1E',
  fill: '#2C2C30',
  line: '#38383C',
  outline: '#85878F',
  ink: '#F5F5F7',
  muted: '#A8AAB3',
  inverse: '#FFFFFF',
  sheen: '#FFFFFF1A',
  shade: '#00000099',
  toast: '#48484D',
  logoGround: '#FFFFFF',
  bars: '#000000',
  scrim: '#000000A6',
  tint: '#70ADFF',
  tintWash: '#12294B',
  tintSolid: '#0B5BD3',
  good: '#66D38F',
  goodWash: '#0F2E1C',
  goodSolid: '#13693A',
  waiting: '#F5C060',
  waitingWash: '#33260A',
  bad: '#FF9088',
  badWash: '#3D1512',
  badSolid: '#B9291F',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** The ground that each tone's words stand on. */
export const WASHES = {
  good: 'goodWash',
  waiting: 'waitingWash',
  bad: 'badWash',
  muted: 'fill',
  tint: 'tintWash',
} as const;
export type Tone = keyof typeof WASHES;

/** Each carries white text at 4.5:1 or better, also under the sheen. */
export const BRAND_COLORS = [
  '#B42F18',
  '#944A00',
  '#1B6B35',
  '#00676B',
  '#17589E',
  '#4A3CC2',
  '#812E9E',
  '#AD1F5B',
  '#3C4757',
  '#566112',
  '#74402B',
] as const;

export function brandColor(name: string): string {
  const hash = Array.from(name.toLowerCase()).reduce(
    (sum, letter) => (sum * 53 + letter.charCodeAt(0)) % 65_521,
    7,
  );
  return BRAND_COLORS[hash % BRAND_COLORS.length] ?? BRAND_COLORS[0];
}

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 6, group: 14, card: 18, round: 999 } as const;
export const size = {
  target: 44,
  control: 52,
  avatar: 40,
  mark: 48,
  markLarge: 64,
  icon: 20,
} as const;

export const pill = (colors: Palette) =>
  ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  }) as const;

export const focusRing = (colors: Palette) =>
  ({
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -1,
    outlineColor: colors.tint,
  }) as const;

/** `maxScale` stops type that is already large from outgrowing a narrow screen, as the platforms do. */
export const type = {
  figure: { fontSize: 44, lineHeight: 52, fontWeight: '700', maxScale: 1.15 },
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700', maxScale: 1.35 },
  section: { fontSize: 22, lineHeight: 28, fontWeight: '700', maxScale: 1.65 },
  strong: { fontSize: 17, lineHeight: 22, fontWeight: '600', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400', maxScale: 2 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600', maxScale: 2 },
  detail: { fontSize: 14, lineHeight: 19, fontWeight: '400', maxScale: 2 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600', maxScale: 2 },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600', maxScale: 2 },
} as const;

export type Variant = keyof typeof type;
