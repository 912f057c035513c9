import type { Position } from '../../contract/places.rules';

/** `blocked` can be undone only in the system's settings. */
export type LocationPermission = 'granted' | 'askable' | 'refused' | 'blocked';

/** `noFix`: it is allowed, and location is switched off or gave no answer in time. */
export type Located = Position | 'refused' | 'blocked' | 'noFix';

/** The phone's library would otherwise wait ten minutes. */
export const FIX_OPTIONS = { timeout: 10_000, maximumAge: 120_000, enableHighAccuracy: false };
