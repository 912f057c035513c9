/** Every colour, size and type style. LOOK.md says what they are for. */

export const colors = {
  ground: '#F2F2F7',
  surface: '#FFFFFF',
  fill: '#E3E3E9',
  line: '#DCDCE2',
  outline: '#83858E',
  ink: '#111114',
  muted: '#5C5E66',
  inverse: '#FFFFFF',
  sheen: '#FFFFFF1A',
  tint: '#0059D6',
  tintWash: '#E4EEFD',
  good: '#13693A',
  goodWash: '#E3F4E9',
  waiting: '#7A4B00',
  waitingWash: '#FDF0D5',
  bad: '#B3261E',
  badWash: '#FCE9E7',
} as const;

export type Color = keyof typeof colors;

export const washes = {
  good: colors.goodWash,
  waiting: colors.waitingWash,
  bad: colors.badWash,
  muted: colors.fill,
} as const;

export type Tone = keyof typeof washes;

/** Each carries white text at 4.5:1 or better, also under the sheen. */
const BRAND_COLORS = [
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
  return BRAND_COLORS[hash % BRAND_COLORS.length] ?? colors.tint;
}

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 6, group: 14, card: 18, round: 999 } as const;
export const size = { target: 44, control: 52, mark: 48, markLarge: 64, icon: 20 } as const;

export const pill = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.xs,
  paddingHorizontal: space.m,
  paddingVertical: space.s,
  borderRadius: radius.round,
  backgroundColor: colors.surface,
} as const;

export const focusRing = {
  outlineStyle: 'solid',
  outlineWidth: 2,
  outlineOffset: -1,
  outlineColor: colors.tint,
} as const;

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
