import { AccessibilityInfo, useWindowDimensions } from 'react-native';

/** How much larger than usual the user wants text. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** The part of that scale that the app must apply itself. A phone applies all of it. */
export const OWN_TEXT_SCALE: number = 1;

/** A phone would read out a row's monogram and icon glyphs too, so it is given a summary. */
export const READS_ROWS_ITSELF: boolean = false;

export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
