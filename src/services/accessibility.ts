import { AccessibilityInfo, Platform, useWindowDimensions } from 'react-native';

export { useReducedMotion } from 'react-native-reanimated';

/** How much larger than usual the user wants text. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** The part of that scale that the app must apply itself. A phone applies all of it. */
export const OWN_TEXT_SCALE: number = 1;

/** A phone would read out a row's monogram and icon glyphs too, so it is given a summary. */
export const READS_ROWS_ITSELF: boolean = false;

/** iOS has no trait for a tab. VoiceOver calls a button a tab when it lies in a tab bar. */
export const tabRoles = () =>
  Platform.OS === 'ios'
    ? ({ bar: { accessibilityRole: 'tabbar' }, tab: 'button' } as const)
    : ({ bar: { role: 'tablist' }, tab: 'tab' } as const);

export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
