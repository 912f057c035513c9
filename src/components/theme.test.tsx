import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { device, launch, see } from '../../testing/app/phone';
import { BRAND_COLORS, PALETTES, WASHES } from './theme';

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map(part => {
    const share = parseInt(part, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [low, high] = [luminance(a), luminance(b)].sort();
  return (high + 0.05) / (low + 0.05);
}

test.each(['light', 'dark'])('in %s, all text has a contrast of 4.5 on its grounds', scheme => {
  const colors = PALETTES[scheme];
  const pairs = [
    ...['ink', 'muted', 'tint', 'good', 'waiting', 'bad'].flatMap(ink => [
      [ink, 'ground'],
      [ink, 'surface'],
    ]),
    ...Object.entries(WASHES).flatMap(([tone, wash]) =>
      [tone, 'ink', 'tint', 'muted'].map(ink => [ink, wash]),
    ),
    ['tint', 'tintWash'],
    ...['tintSolid', 'goodSolid', 'badSolid', 'toast', ...BRAND_COLORS].map(ground => [
      'inverse',
      ground,
    ]),
  ];
  expect(
    pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground] ?? ground) < 4.5),
  ).toEqual([]);
});

test.each(['light', 'dark'])('in %s, a card whose artwork is white can be read', scheme => {
  const { inverse, shade, sheen } = PALETTES[scheme];
  const opacity = color => parseInt(color.slice(7), 16) / 255;
  const grey = 255 * (1 - opacity(shade) * (1 - opacity(sheen)));
  expect(contrast(inverse, Math.ceil(grey).toString(16).repeat(3))).toBeGreaterThanOrEqual(4.5);
});

test.each([
  ['light', 'dark-content'],
  ['dark', 'light-content'],
])("the app follows the system's %s look", async (scheme, barStyle) => {
  device.scheme = scheme;
  launch();
  const [title] = await see('Employee Perks');
  expect(title).toHaveStyle({ color: PALETTES[scheme].ink });
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(barStyle);
});
