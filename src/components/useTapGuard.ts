import { createContext, use, useEffect, useState } from 'react';

/** Longer than any platform's double tap, and shorter than it takes to read a screen. */
const GUARD_MS = 600;

/** Whether the screen around is the one in front. */
export const InFrontContext = createContext(true);

/**
 * Keeps the second half of a double tap from a control: for a moment after it comes into view, after
 * it was busy and after its own last tap, it is disabled without looking so.
 */
export function useTapGuard(onPress: (() => void) | undefined, isBusy = false) {
  const isLive = use(InFrontContext) && !isBusy;
  const [isArmed, setArmed] = useState(false);
  if (isArmed && !isLive) setArmed(false);
  useEffect(() => {
    if (isArmed || !isLive) return undefined;
    const timer = setTimeout(() => setArmed(true), GUARD_MS);
    return () => clearTimeout(timer);
  }, [isArmed, isLive]);

  return {
    disabled: !isArmed,
    onPress() {
      setArmed(false);
      onPress?.();
    },
  };
}
